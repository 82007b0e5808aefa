import {type ReactElement, useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import type {TextInputProps} from 'react-native';

import {IconButton} from '../IconButton';
import {Input, type InputProps} from '../Input';
import {Field} from './Field';
import {type FormFieldProps, useFormField} from './useFormField';

const KEYBOARD_PROPS_BY_KIND = {
  text: {autoCapitalize: 'sentences'},
  name: {autoCapitalize: 'words', autoCorrect: false},
  email: {autoCapitalize: 'none', autoCorrect: false, inputMode: 'email'},
  phone: {inputMode: 'tel'},
  url: {autoCapitalize: 'none', autoCorrect: false, inputMode: 'url'},
  code: {autoCapitalize: 'characters', autoCorrect: false},
  verbatim: {autoCapitalize: 'none', autoCorrect: false},
} as const satisfies Record<string, TextInputProps>;

interface TextFieldProps<Values extends FieldValues>
  extends
    FormFieldProps<Values>,
    Omit<InputProps, 'value' | 'onChangeText' | 'onBlur' | 'ref'> {
  /** Selects the keyboard, capitalization and autocorrection. */
  kind?: keyof typeof KEYBOARD_PROPS_BY_KIND;
}

export function TextField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  flex,
  kind = 'text',
  ...inputProps
}: TextFieldProps<Values>): ReactElement {
  const {field, error} = useFormField(form, name);
  return (
    <Field label={label} hint={hint} error={error} flex={flex}>
      <Input
        {...KEYBOARD_PROPS_BY_KIND[kind]}
        {...inputProps}
        ref={field.ref}
        label={label}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        isInvalid={error !== undefined}
      />
    </Field>
  );
}

export function PasswordField<Values extends FieldValues>(
  props: TextFieldProps<Values>,
): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      {...props}
      kind="verbatim"
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide characters' : 'Show characters'}
          color="textSecondary"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
