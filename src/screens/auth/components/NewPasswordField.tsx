import {MIN_PASSWORD_LENGTH} from '@dueback/domain/limits';
import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';

import {PasswordField} from '../../../components/form/TextField';
import type {FormFieldProps} from '../../../components/form/useFormField';

interface NewPasswordFieldProps<Values extends FieldValues> extends Pick<
  FormFieldProps<Values>,
  'form' | 'name'
> {
  onSubmit(): void;
}

export function NewPasswordField<Values extends FieldValues>({
  onSubmit,
  ...fieldProps
}: NewPasswordFieldProps<Values>): ReactElement {
  return (
    <PasswordField
      {...fieldProps}
      label="New password"
      hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
      autoComplete="new-password"
      returnKeyType="go"
      onSubmitEditing={onSubmit}
    />
  );
}
