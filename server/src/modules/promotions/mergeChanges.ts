import {parseInput} from '@dueback/domain/api/parseInput';
import type {z} from 'zod';

/** Returns `stored` with `changes`, or throws `invalid_input` when the result breaks a rule of `createSchema`. */
export function mergeChanges<Resource extends object>(
  createSchema: z.ZodObject,
  stored: Resource,
  changes: Partial<NoInfer<Resource>>,
): Resource {
  const mergedValues = {...stored, ...changes};
  const inputEntries = Object.entries(mergedValues).filter(
    ([field]) => field in createSchema.shape,
  );
  parseInput(createSchema, Object.fromEntries(inputEntries));
  return mergedValues;
}
