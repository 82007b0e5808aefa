import {type ReactElement, useState} from 'react';
import type {FieldValues} from 'react-hook-form';

import {useFormatters} from '../../hooks/useFormatters';
import {IconButton} from '../IconButton';
import {Column, Row} from '../Stack';
import {ZonedDateTimePicker} from '../ZonedDateTimePicker';
import {Field} from './Field';
import {PickerButton} from './PickerButton';
import {type FormFieldProps, useFormField} from './useFormField';

interface DateTimeFieldProps<
  Values extends FieldValues,
> extends FormFieldProps<Values> {
  /** The form holds an ISO 8601 instant in `datetime` mode, and `YYYY-MM-DD` in `date` mode. */
  mode?: 'date' | 'datetime';
  placeholder?: string;
  /** Adds a button that sets the value to null. */
  isClearable?: boolean;
  isDisabled?: boolean;
}

export function DateTimeField<Values extends FieldValues>({
  form,
  name,
  mode = 'datetime',
  placeholder = 'Choose a date',
  isClearable,
  isDisabled,
  ...fieldProps
}: DateTimeFieldProps<Values>): ReactElement {
  const {field, error} = useFormField(form, name);
  const {formatBusinessDate, formatDate, formatTime} = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const {label} = fieldProps;
  const value: string | null = field.value || null;

  function formatValue(selectedValue: string): string {
    return mode === 'date'
      ? formatBusinessDate(selectedValue)
      : `${formatDate(selectedValue)}, ${formatTime(selectedValue)}`;
  }

  function handleConfirm(selectedValue: string): void {
    setIsOpen(false);
    field.onChange(selectedValue);
  }

  return (
    <Field {...fieldProps} error={error}>
      <Row gap="xs">
        <Column flex={1}>
          <PickerButton
            label={label}
            valueText={value ? formatValue(value) : undefined}
            placeholder={placeholder}
            icon="calendar-outline"
            isInvalid={error !== undefined}
            isDisabled={isDisabled}
            onPress={() => setIsOpen(true)}
          />
        </Column>
        {isClearable && value !== null && (
          <IconButton
            icon="close-circle"
            label={`Clear ${label}`}
            color="textSecondary"
            isDisabled={isDisabled}
            onPress={() => field.onChange(null)}
          />
        )}
      </Row>
      {isOpen && (
        <ZonedDateTimePicker
          title={label}
          mode={mode}
          value={value}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
