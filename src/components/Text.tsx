import type {ReactElement} from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import {useTheme} from '../context/ThemeContext';
import {
  type ColorName,
  MAX_FONT_SCALE,
  type TextVariant,
  typography,
} from '../theme/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for captions and labels, and otherwise to `textPrimary`. */
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives all digits the same width. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color,
  align,
  isTabular,
  style,
  ...textProps
}: TextProps): ReactElement {
  const {colors} = useTheme();
  const defaultColor =
    variant === 'caption' || variant === 'label'
      ? 'textSecondary'
      : 'textPrimary';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles[variant],
        {color: colors[color ?? defaultColor], textAlign: align},
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  tabular: {fontVariant: ['tabular-nums']},
});
