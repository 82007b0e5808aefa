import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';

import {Column} from '../Stack';
import {Switch} from '../Switch';
import {FieldError} from './Field';
import {type FormFieldProps, useFormField} from './useFormField';

export function SwitchField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  flex,
  isDisabled,
}: FormFieldProps<Values> & {isDisabled?: boolean}): ReactElement {
  const {field, error} = useFormField(form, name);
  return (
    <Column gap="xs" flex={flex}>
      <Switch
        label={label}
        description={hint}
        value={Boolean(field.value)}
        onChange={field.onChange}
        isDisabled={isDisabled}
      />
      <FieldError error={error} />
    </Column>
  );
}
