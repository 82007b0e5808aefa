import type {ReactElement} from 'react';

import {createStyleHook} from '../../theme/createStyleHook';
import {spacing} from '../../theme/theme';
import {Icon, type IconName} from '../Icon';
import {createInputBoxStyle} from '../Input';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

interface PickerButtonProps {
  label: string;
  valueText: string | undefined;
  placeholder: string;
  icon: IconName;
  isInvalid?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon,
  isInvalid,
  isDisabled,
  onPress,
}: PickerButtonProps): ReactElement {
  const styles = useStyles();
  const text = valueText ?? placeholder;
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={text}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.box, isInvalid && styles.invalid]}>
      <Text
        color={valueText ? 'textPrimary' : 'textSecondary'}
        numberOfLines={2}
        style={styles.text}>
        {text}
      </Text>
      <Icon name={icon} size={20} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  box: {
    ...createInputBoxStyle(colors),
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  invalid: {borderColor: colors.error},
  text: {flex: 1},
}));
