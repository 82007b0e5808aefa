import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type {z} from 'zod';

import {useAsyncAction} from '../../hooks/useAsyncAction';
import {convertToRequestError} from '../../services/requestError';
import type {FieldOwner} from './useFormField';

interface ApiFormOptions<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  /** Receives the parsed values. Whatever it throws is displayed, and the form keeps its values. */
  onSubmit(values: Output): unknown;
}

export interface FormSubmission {
  submit(): Promise<void>;
  isSubmitting: boolean;
  isDirty: boolean;
  /** An error that belongs to no mounted field. */
  errorMessage: string | null;
}

export type ApiForm<
  Values extends FieldValues,
  Output = Values,
> = UseFormReturn<Values, unknown, Output> &
  FieldOwner<Values> &
  FormSubmission;

/** Connects a form to a domain schema and a mutation. */
export function useApiForm<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
}: ApiFormOptions<Values, Output>): ApiForm<Values, Output> {
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const [mountedFieldNames] = useState(() => new Set<string>());
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function showSubmitError(error: unknown): void {
    const {field, message} = convertToRequestError(error);
    // The server prefixes a validation message with the field's path, for API clients.
    const userMessage = field ? message.replace(`${field}: `, '') : message;
    if (field && mountedFieldNames.has(field)) {
      form.setError(
        field as FieldPath<Values>,
        {message: userMessage},
        {shouldFocus: true},
      );
    } else {
      setErrorMessage(userMessage);
    }
  }

  function showIssueWithoutField(): void {
    const issues = schema.safeParse(form.getValues()).error?.issues;
    const issue = issues?.find(
      ({path}) => !mountedFieldNames.has(path.join('.')),
    );
    setErrorMessage(issue?.message ?? null);
  }

  const submission = useAsyncAction(() => {
    setErrorMessage(null);
    return form.handleSubmit(
      values => onSubmit(values),
      showIssueWithoutField,
    )();
  }, showSubmitError);

  return {
    ...form,
    // Fields never see the parsed output, so their props need no type parameter for it.
    fieldControl: form.control as unknown as Control<Values>,
    mountedFieldNames,
    submit: () => submission.run(),
    isSubmitting: submission.isRunning,
    isDirty: form.formState.isDirty,
    errorMessage,
  };
}
