import {
  formatDecimalAmount,
  getCurrencyDigits,
} from '@dueback/domain/money/currency';
import {parseAmount} from '@dueback/domain/money/parseAmount';
import {type ReactElement, useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import {useBusiness} from '../../hooks/sessionHooks';
import {spacing} from '../../theme/theme';
import {Input, type InputProps} from '../Input';
import {Text} from '../Text';
import {Field} from './Field';
import {type FormFieldProps, useFormField} from './useFormField';

/** Invalid text has the value NaN, which every schema rejects, and a message that names the cause. */
interface ParsedNumber {
  value: number | null;
  message?: string;
}

interface NumberFieldProps<Values extends FieldValues>
  extends
    FormFieldProps<Values>,
    Pick<
      InputProps,
      'placeholder' | 'autoFocus' | 'editable' | 'onSubmitEditing'
    > {
  /** The form's value while the input is blank. */
  emptyValue?: 0 | null;
  /** Shown after the number, such as "minutes". */
  unit?: string;
}

interface NumberFormat {
  inputMode: 'numeric' | 'decimal';
  parseText(text: string): ParsedNumber;
  formatValue?(value: number): string;
}

function NumberField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  flex,
  emptyValue = null,
  unit,
  parseText,
  formatValue = String,
  ...inputProps
}: NumberFieldProps<Values> & NumberFormat): ReactElement {
  const {field, error} = useFormField(form, name);
  const [draft, setDraft] = useState<(ParsedNumber & {text: string}) | null>(
    null,
  );
  // Typed text stays as typed until something else sets the form's value.
  const currentDraft =
    draft && Object.is(draft.value, field.value) ? draft : null;
  const formattedValue = Number.isFinite(field.value)
    ? formatValue(field.value)
    : '';

  function handleChangeText(text: string): void {
    const parsed =
      text.trim() === '' ? {value: emptyValue} : parseText(text.trim());
    setDraft({...parsed, text});
    field.onChange(parsed.value);
  }

  return (
    <Field
      label={label}
      hint={hint}
      error={error && (currentDraft?.message ?? error)}
      flex={flex}>
      <Input
        {...inputProps}
        ref={field.ref}
        label={label}
        selectTextOnFocus
        value={currentDraft?.text ?? formattedValue}
        onChangeText={handleChangeText}
        onBlur={field.onBlur}
        isInvalid={error !== undefined}
        trailing={
          unit ? (
            <Text
              variant="captionStrong"
              color="textSecondary"
              style={styles.unit}>
              {unit}
            </Text>
          ) : null
        }
      />
    </Field>
  );
}

function parseMoney(text: string, currency: string): ParsedNumber {
  const parsed = parseAmount(text, currency);
  return parsed.isValid
    ? {value: parsed.amount}
    : {value: NaN, message: parsed.message};
}

function parseInteger(text: string): ParsedNumber {
  return /^-?\d+$/.test(text)
    ? {value: Number(text)}
    : {value: NaN, message: 'Enter a whole number, using digits only'};
}

function parsePercent(text: string): ParsedNumber {
  const numberText = text.replace(/\s*%$/, '').replace(',', '.');
  return /^-?(\d+\.?\d*|\.\d+)$/.test(numberText)
    ? {value: Number(numberText)}
    : {value: NaN, message: 'Enter a percentage such as 8.25'};
}

/** Typed in major units; the form holds minor units. */
export function MoneyField<Values extends FieldValues>(
  props: NumberFieldProps<Values>,
): ReactElement {
  const {currency} = useBusiness();
  return (
    <NumberField
      unit={currency}
      {...props}
      inputMode={getCurrencyDigits(currency) === 0 ? 'numeric' : 'decimal'}
      parseText={text => parseMoney(text, currency)}
      formatValue={amount => formatDecimalAmount(amount, currency)}
    />
  );
}

export function IntegerField<Values extends FieldValues>(
  props: NumberFieldProps<Values>,
): ReactElement {
  return (
    <NumberField {...props} inputMode="numeric" parseText={parseInteger} />
  );
}

export function PercentField<Values extends FieldValues>(
  props: NumberFieldProps<Values>,
): ReactElement {
  return (
    <NumberField
      {...props}
      unit="%"
      inputMode="decimal"
      parseText={parsePercent}
    />
  );
}

const styles = StyleSheet.create({unit: {paddingRight: spacing.md}});
