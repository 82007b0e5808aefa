import {z} from 'zod';

import {MAX_CODE_LENGTH} from '../limits';
import {createNullableTextSchema, createTextSchema} from './fields';

const codeSchema = createTextSchema(MAX_CODE_LENGTH);

/** A null or blank `readerId` unpairs the location's reader. */
export const pairReaderSchema = z.strictObject({
  readerId: createNullableTextSchema(codeSchema),
});

export const testReaderSchema = z.strictObject({
  readerId: codeSchema.min(1, 'Enter the reader ID'),
});

export const settleOutcomeSchema = z.strictObject({
  outcome: z.enum(['succeeded', 'failed'], 'Choose what your provider shows'),
  providerRef: createNullableTextSchema(codeSchema).optional(),
});

export type PairReaderInput = z.output<typeof pairReaderSchema>;
export type TestReaderInput = z.output<typeof testReaderSchema>;
export type SettleOutcomeInput = z.output<typeof settleOutcomeSchema>;

export interface ReaderStatus {
  isReady: boolean;
  /** Worded for staff. Names the cause when `isReady` is false. */
  message: string;
}
