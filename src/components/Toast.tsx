import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useTheme} from '../context/ThemeContext';
import {createStyleHook} from '../theme/createStyleHook';
import {
  COLOR_BY_TONE,
  FLOATING_SHADOW,
  radii,
  spacing,
  type Tone,
} from '../theme/theme';
import {FadeInView} from './FadeInView';
import {Icon, ICON_BY_TONE} from './Icon';
import {Text} from './Text';

export interface ToastMessage {
  tone: Tone;
  text: string;
}

/** Does not intercept touches, so that it never delays the next action. */
export function Toast({
  message: {tone, text},
}: {
  message: ToastMessage;
}): ReactElement {
  const {colors} = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const color = COLOR_BY_TONE[tone];
  return (
    <View style={[styles.container, {top: insets.top + spacing.sm}]}>
      <FadeInView
        offsetY={-spacing.lg}
        role="status"
        style={[styles.toast, {borderLeftColor: colors[color]}]}>
        <Icon name={ICON_BY_TONE[tone]} color={color} />
        <Text style={styles.text}>{text}</Text>
      </FadeInView>
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: 400,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderLeftWidth: 5,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  text: {flex: 1, minWidth: 0},
}));
