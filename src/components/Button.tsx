import type {ReactElement} from 'react';
import {ActivityIndicator, type StyleProp, type ViewStyle} from 'react-native';

import {useTheme} from '../context/ThemeContext';
import {createStyleHook} from '../theme/createStyleHook';
import {type ColorName, radii, sizes, spacing} from '../theme/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const COLOR_BY_VARIANT = {
  primary: 'onAccent',
  outline: 'accentText',
  tinted: 'accentText',
  text: 'accentText',
  danger: 'onAccent',
  dangerOutline: 'error',
} as const satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof COLOR_BY_VARIANT;
  /** Defaults to `small` for the `text` variant, and otherwise to `large`. */
  size?: 'large' | 'small';
  icon?: IconName;
  trailingIcon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where it alone would be ambiguous. */
  accessibilityLabel?: string;
  flex?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = variant === 'text' ? 'small' : 'large',
  icon,
  trailingIcon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  flex,
  style,
}: ButtonProps): ReactElement {
  const {colors} = useTheme();
  const styles = useStyles();
  const color = COLOR_BY_VARIANT[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        styles[variant],
        isLoading && styles.loading,
        {flex},
        style,
      ]}>
      {isLoading && <ActivityIndicator color={colors[color]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} size={20} color={color} />}
      <Text
        variant={size === 'large' ? 'button' : 'strong'}
        color={color}
        align="center"
        numberOfLines={2}
        style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={20} color={color} />}
    </Touchable>
  );
}

const useStyles = createStyleHook(({colors, tints}) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  large: {minHeight: sizes.control, borderRadius: radii.button},
  small: {minHeight: sizes.touchTarget, borderRadius: radii.input},
  primary: {backgroundColor: colors.accent},
  outline: {borderWidth: 1, borderColor: colors.border},
  tinted: {backgroundColor: tints.accent},
  text: {minWidth: sizes.touchTarget, paddingHorizontal: spacing.sm},
  danger: {backgroundColor: colors.danger},
  dangerOutline: {borderWidth: 1, borderColor: colors.border},
  loading: {opacity: 0.8},
  label: {flexShrink: 1},
}));
