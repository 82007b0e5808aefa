import {parseInput} from '@dueback/domain/api/parseInput';
import type {z} from 'zod';

/** Returns `stored` with `changes`, or throws `invalid_input` when the result breaks a rule of `createSchema`. */
export function mergeChanges<Resource extends object>(
  createSchema: z.ZodObject,
  stored: Resource,
  changes: Partial<NoInfer<Resource>>,
): Resource {
  const merged = {...stored, ...changes};
  const inputEntries = Object.entries(merged).filter(
    ([field]) => field in createSchema.shape,
  );
  parseInput(createSchema, Object.fromEntries(inputEntries));
  return merged;
}
