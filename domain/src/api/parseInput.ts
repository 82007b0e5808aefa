import type {z} from 'zod';

import {createInputError} from './errors';

/** Returns `input` parsed by `schema`, or throws `invalid_input` naming the first invalid field. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): Output {
  const result = schema.safeParse(input ?? {});
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues as [z.core.$ZodIssue];
  const path =
    issue.code === 'unrecognized_keys'
      ? [...issue.path, issue.keys[0]]
      : issue.path;
  const field = path.join('.') || 'body';
  throw createInputError(field, `${field}: ${issue.message}`);
}
