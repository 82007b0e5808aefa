import {type ReactElement, useState} from 'react';
import type {FieldValues} from 'react-hook-form';

import type {Option} from '../options';
import {SelectSheet} from '../SelectSheet';
import {Field} from './Field';
import {PickerButton} from './PickerButton';
import {type FormFieldProps, useFormField} from './useFormField';

interface SelectFieldProps<
  Values extends FieldValues,
> extends FormFieldProps<Values> {
  options: readonly Option<unknown>[];
  placeholder?: string;
  isDisabled?: boolean;
}

export function SelectField<Values extends FieldValues>({
  form,
  name,
  options,
  placeholder = 'Choose',
  isDisabled,
  ...fieldProps
}: SelectFieldProps<Values>): ReactElement {
  const {field, error} = useFormField(form, name);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field {...fieldProps} error={error}>
      <PickerButton
        label={fieldProps.label}
        valueText={options.find(option => option.value === field.value)?.label}
        placeholder={placeholder}
        icon="chevron-down"
        isInvalid={error !== undefined}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet<unknown>
          title={fieldProps.label}
          options={options}
          value={field.value}
          onSelect={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
