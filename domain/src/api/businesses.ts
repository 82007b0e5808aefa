import {z} from 'zod';

import {MAX_TERMS_LENGTH} from '../limits';
import {isCurrencyCode} from '../money/currency';
import {createNullableTextSchema, createTextSchema, nameSchema} from './fields';

export type MerchantAccountType = 'nexo' | 'standalone';

export interface Business {
  id: string;
  name: string;
  currency: string;
  /** Null until an Admin connects a merchant account. */
  merchantAccountId: string | null;
  merchantAccountType: MerchantAccountType | null;
  /** The rental agreement that customers sign at handover, or null for none. */
  rentalTerms: string | null;
  createdAt: string;
}

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine(isCurrencyCode, 'Choose a currency');

export const updateBusinessSchema = z
  .strictObject({
    name: nameSchema,
    currency: currencySchema,
    rentalTerms: createNullableTextSchema(createTextSchema(MAX_TERMS_LENGTH)),
  })
  .partial();

export type UpdateBusinessInput = z.output<typeof updateBusinessSchema>;
