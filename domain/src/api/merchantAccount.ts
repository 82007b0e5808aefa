import {z} from 'zod';

import {MAX_NAME_LENGTH} from '../limits';
import type {MerchantAccountType} from './businesses';
import {createTextSchema} from './fields';

export const merchantAccountSchema = z.strictObject({
  type: z.literal('standalone'),
  merchantAccountId: createTextSchema(MAX_NAME_LENGTH).min(
    1,
    'Enter the merchant account ID',
  ),
});

export type MerchantAccountInput = z.output<typeof merchantAccountSchema>;

export interface MerchantAccountStatus {
  connected: boolean;
  type: MerchantAccountType | null;
  merchantAccountId: string | null;
}
