import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';

import {Chip} from '../Chip';
import type {Option} from '../options';
import {SegmentedControl} from '../SegmentedControl';
import {Row} from '../Stack';
import {Field} from './Field';
import {type FormFieldProps, useFormField} from './useFormField';

interface ChoiceFieldProps<
  Values extends FieldValues,
> extends FormFieldProps<Values> {
  options: readonly Option<unknown>[];
}

/** One of two to four short options. */
export function SegmentedField<Values extends FieldValues>({
  form,
  name,
  options,
  ...fieldProps
}: ChoiceFieldProps<Values>): ReactElement {
  const {field, error} = useFormField(form, name);
  return (
    <Field {...fieldProps} error={error}>
      <SegmentedControl<unknown>
        label={fieldProps.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

/** The form holds an array of the selected values. */
export function MultiSelectField<Values extends FieldValues>({
  form,
  name,
  options,
  ...fieldProps
}: ChoiceFieldProps<Values>): ReactElement {
  const {field, error} = useFormField(form, name);
  const selectedValues: unknown[] = field.value ?? [];

  function toggleValue(value: unknown): void {
    field.onChange(
      selectedValues.includes(value)
        ? selectedValues.filter(selectedValue => selectedValue !== value)
        : [...selectedValues, value],
    );
  }

  return (
    <Field {...fieldProps} error={error}>
      <Row gap="sm" isWrapping role="group" aria-label={fieldProps.label}>
        {options.map(option => (
          <Chip
            key={String(option.value)}
            {...option}
            role="checkbox"
            isSelected={selectedValues.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
