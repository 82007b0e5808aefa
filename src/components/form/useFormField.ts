import {useEffect} from 'react';
import {
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';

/** The part of `useApiForm`'s result that a field needs. */
export interface FieldOwner<Values extends FieldValues> {
  fieldControl: Control<Values>;
  mountedFieldNames: Set<string>;
}

export interface FormFieldProps<Values extends FieldValues> {
  form: FieldOwner<Values>;
  name: FieldPath<Values>;
  label: string;
  /** Shown below the field while it has no error. */
  hint?: string;
  /** For a field that shares a `Row`. */
  flex?: number;
}

interface FormField {
  field: Pick<ControllerRenderProps, 'value' | 'onChange' | 'onBlur' | 'ref'>;
  error: string | undefined;
}

/** Binds a field to its form, and registers that this field displays its own error. */
export function useFormField<Values extends FieldValues>(
  {fieldControl, mountedFieldNames}: FieldOwner<Values>,
  name: FieldPath<Values>,
): FormField {
  const {field, fieldState} = useController({control: fieldControl, name});
  useEffect(() => {
    mountedFieldNames.add(name);
    return () => {
      mountedFieldNames.delete(name);
    };
  }, [mountedFieldNames, name]);
  return {field, error: fieldState.error?.message};
}
