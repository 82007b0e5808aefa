import type {PropsWithChildren, ReactElement} from 'react';

import {Column} from '../Stack';
import {Text} from '../Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  flex?: number;
}

export function FieldError({
  error,
}: Pick<FieldProps, 'error'>): ReactElement | null {
  return error ? (
    <Text role="alert" variant="captionStrong" color="error">
      {error}
    </Text>
  ) : null;
}

/** Puts a label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  flex,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  return (
    <Column gap="sm" flex={flex}>
      <Text variant="label">{label}</Text>
      {children}
      <FieldError error={error} />
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </Column>
  );
}
