import type {PropsWithChildren, ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Overlay} from '../context/OverlayContext';
import {useAndroidBack} from '../hooks/useAndroidBack';
import {createStyleHook} from '../theme/createStyleHook';
import {radii, spacing} from '../theme/theme';
import {FadeInView} from './FadeInView';

interface DialogProps extends PropsWithChildren {
  /** Read by screen readers. */
  label: string;
  placement: 'bottom' | 'center';
  maxWidth?: number;
  /** Defaults to the content's height. Either shrinks to fit the window. */
  height?: number;
  /** Called for a press on the backdrop and for Android's back button. */
  onDismiss(): void;
}

/** The backdrop and surface of sheets and confirmations. It is open while mounted. */
export function Dialog({
  label,
  placement,
  maxWidth,
  height,
  onDismiss,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAndroidBack(onDismiss);
  const isCentered = placement === 'center';
  return (
    <Overlay>
      <FadeInView style={[StyleSheet.absoluteFill, styles.backdrop]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onDismiss()}
          style={StyleSheet.absoluteFill}
        />
      </FadeInView>
      <View
        style={[
          styles.frame,
          isCentered && styles.centeredFrame,
          {paddingTop: insets.top + spacing.xl},
          isCentered && {paddingBottom: insets.bottom + spacing.xl},
        ]}>
        <FadeInView
          role="dialog"
          aria-label={label}
          onAccessibilityEscape={onDismiss}
          offsetY={isCentered ? spacing.md : 2 * spacing.xxl}
          style={[
            styles.surface,
            isCentered ? styles.card : {paddingBottom: insets.bottom},
            {maxWidth, height},
          ]}>
          {children}
        </FadeInView>
      </View>
    </Overlay>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  backdrop: {backgroundColor: colors.backdrop},
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  centeredFrame: {justifyContent: 'center', paddingHorizontal: spacing.lg},
  surface: {
    width: '100%',
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  card: {borderWidth: 1, borderColor: colors.border, borderRadius: radii.sheet},
}));
