import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';
import {StyleSheet} from 'react-native';

import {Column} from '../../../components/Stack';

export const DOUBLE_TAP_INTERVAL_MS = 350;

interface DoubleTapGuardProps extends PropsWithChildren {
  /** Changes whenever other controls replace the current ones. */
  contentKey: string;
}

/** Ignores touches just after its content appears, so the second tap of a double tap cannot press a new control. */
export function DoubleTapGuard({
  contentKey,
  children,
}: DoubleTapGuardProps): ReactElement {
  const [enabledKey, setEnabledKey] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(
      () => setEnabledKey(contentKey),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [contentKey]);
  return (
    <Column
      pointerEvents={enabledKey === contentKey ? 'auto' : 'none'}
      style={styles.content}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1}});
