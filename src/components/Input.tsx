import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useEffect,
  useState,
} from 'react';
import {
  type StyleProp,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import {useTheme} from '../context/ThemeContext';
import {createStyleHook} from '../theme/createStyleHook';
import {
  fonts,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  type Theme,
  typography,
} from '../theme/theme';
import {useInputFocus} from './inputFocus';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  /** Read by screen readers. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** A bordered text input with no visible label. */
export function Input({
  label,
  value,
  onChangeText,
  isInvalid,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...textInputProps
}: InputProps): ReactElement {
  const {colors, isDark} = useTheme();
  const styles = useStyles();
  const {isFocused, setIsFocused} = useInputFocus();

  // Inside an `Overlay`, `value` arrives one commit after the keystroke, which would move the caret.
  const [pendingText, setPendingText] = useState<string | null>(null);
  useEffect(() => setPendingText(null), [pendingText]);

  return (
    <View
      style={[
        styles.box,
        style,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        textInputProps.editable === false && styles.readOnly,
      ]}>
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accentText}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        disableFullscreenUI
        {...textInputProps}
        value={pendingText ?? value}
        onChangeText={text => {
          setPendingText(text);
          onChangeText(text);
        }}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, textInputProps.multiline && styles.multiline]}
      />
      {trailing}
    </View>
  );
}

export function createInputBoxStyle(colors: Theme['colors']): ViewStyle {
  return {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  };
}

const useStyles = createStyleHook(({colors}) => ({
  box: {...createInputBoxStyle(colors), paddingHorizontal: spacing.xs},
  focused: {borderColor: colors.accentText},
  invalid: {borderColor: colors.error},
  readOnly: {opacity: 0.6},
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.md,
    paddingVertical: 0,
    color: colors.textPrimary,
    fontFamily: fonts.medium,
    fontSize: typography.body.fontSize,
  },
  multiline: {
    minHeight: 112,
    maxHeight: 240,
    paddingTop: spacing.lg,
    paddingBottom: spacing.lg,
    textAlignVertical: 'top',
  },
}));
