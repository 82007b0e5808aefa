import {MAX_QUANTITY} from '@dueback/domain/limits';
import {type ReactElement, useState} from 'react';
import {TextInput, View} from 'react-native';

import {createStyleHook} from '../theme/createStyleHook';
import {fonts, radii, sizes, typography} from '../theme/theme';
import {IconButton} from './IconButton';
import {useInputFocus} from './inputFocus';

interface QuantityStepperProps {
  /** What is counted, such as an item's name, for screen readers. */
  label: string;
  value: number;
  onChange(value: number): void;
  min?: number;
  max?: number;
}

/** The number can also be typed. One above `max` is clamped at once, because pressing a button does not blur the input. */
export function QuantityStepper({
  label,
  value,
  onChange,
  min = 0,
  max = MAX_QUANTITY,
}: QuantityStepperProps): ReactElement {
  const styles = useStyles();
  const {setIsFocused} = useInputFocus();
  const [draftText, setDraftText] = useState<string | null>(null);

  function commitQuantity(quantity: number): void {
    const clampedQuantity = Math.max(
      min,
      Math.min(quantity, Math.max(max, value)),
    );
    setDraftText(null);
    if (clampedQuantity !== value) {
      onChange(clampedQuantity);
    }
  }

  function handleChangeText(text: string): void {
    if (!/^\d*$/.test(text)) {
      return;
    }
    setDraftText(text);
    // 0 waits for the blur, because it can remove the row that holds this input.
    const quantity = Number(text);
    if (quantity > max) {
      commitQuantity(quantity);
    } else if (quantity >= Math.max(min, 1)) {
      onChange(quantity);
    }
  }

  function handleBlur(): void {
    setIsFocused(false);
    commitQuantity(draftText ? Number(draftText) : value);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        iconSize={18}
        label={`Decrease ${label}`}
        isDisabled={value <= min}
        onPress={() => commitQuantity(value - 1)}
      />
      <TextInput
        aria-label={`Quantity of ${label}`}
        inputMode="numeric"
        selectTextOnFocus
        maxFontSizeMultiplier={1.2}
        maxLength={String(MAX_QUANTITY).length}
        value={draftText ?? String(value)}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={styles.input}
      />
      <IconButton
        icon="add"
        iconSize={18}
        label={`Increase ${label}`}
        isDisabled={value >= max}
        onPress={() => commitQuantity(value + 1)}
      />
    </View>
  );
}

const useStyles = createStyleHook(({colors, tints}) => ({
  stepper: {
    flexDirection: 'row',
    borderRadius: radii.input,
    backgroundColor: tints.accent,
  },
  input: {
    width: sizes.touchTarget,
    padding: 0,
    color: colors.textPrimary,
    fontFamily: fonts.extraBold,
    fontSize: typography.strong.fontSize,
    textAlign: 'center',
  },
}));
