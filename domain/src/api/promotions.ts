import {z} from 'zod';

import type {DiscountValue} from '../pricing/totals';
import {amountSchema, percentSchema} from './fields';

export const discountValueSchema = z.discriminatedUnion('type', [
  z.strictObject({type: z.literal('percent'), value: percentSchema}),
  z.strictObject({type: z.literal('fixed'), value: amountSchema}),
]);

export interface Discount extends DiscountValue {
  id: string;
  businessId: string;
  name: string;
  minSubtotal: number;
  startsAt: string | null;
  endsAt: string | null;
  active: boolean;
}

export interface Coupon extends DiscountValue {
  id: string;
  businessId: string;
  code: string;
  maxUses: number | null;
  usedCount: number;
  /** Uses reserved by card payments in progress. They count toward `maxUses`. */
  pendingCount: number;
  expiresAt: string | null;
  active: boolean;
}

export interface Affiliate {
  id: string;
  businessId: string;
  name: string;
  code: string;
  commissionPct: number;
  active: boolean;
}
