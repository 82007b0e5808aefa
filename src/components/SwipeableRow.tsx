import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useRef,
  useState,
} from 'react';
import {StyleSheet, View} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import {radii, spacing} from '../theme/theme';
import {Button} from './Button';

interface SwipeableRowProps extends PropsWithChildren {
  /** Names the row in the actions' accessibility labels. */
  label: string;
  onEdit?(): void;
  onDelete?(): void;
  deleteLabel?: string;
}

/** Swiping is a shortcut, so each action must also be on the row's detail. */
export function SwipeableRow({
  label,
  onEdit,
  onDelete,
  deleteLabel = 'Delete',
  children,
}: SwipeableRowProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);

  // FlashList recycles this component for another row.
  useEffect(() => {
    swipeableRef.current?.reset();
    setIsOpen(false);
  }, [label]);

  function runAction(action: () => void): void {
    swipeableRef.current?.close();
    action();
  }

  function renderActions(): ReactElement {
    return (
      <View
        aria-hidden={!isOpen}
        style={[styles.actions, !isOpen && styles.hidden]}>
        {onEdit && (
          <Button
            label="Edit"
            accessibilityLabel={`Edit ${label}`}
            size="small"
            onPress={() => runAction(onEdit)}
            style={styles.action}
          />
        )}
        {onDelete && (
          <Button
            label={deleteLabel}
            accessibilityLabel={`${deleteLabel} ${label}`}
            variant="danger"
            size="small"
            onPress={() => runAction(onDelete)}
            style={styles.action}
          />
        )}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableClose={() => setIsOpen(false)}
      renderRightActions={renderActions}>
      <View collapsable={false} style={isOpen && styles.inert}>
        {children}
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', gap: spacing.sm, paddingLeft: spacing.sm},
  hidden: {opacity: 0},
  inert: {pointerEvents: 'box-only'},
  action: {minWidth: 80, borderRadius: radii.tile},
});
