import {z} from 'zod';

import type {DiscountValue} from '../pricing/totals';
import {
  amountSchema,
  createCountSchema,
  instantSchema,
  nameSchema,
  percentSchema,
  promotionCodeSchema,
  searchSchema,
} from './fields';
import {pageQuerySchema} from './pagination';

const MAX_COUPON_USE_COUNT = 1_000_000_000;

export const discountValueSchema = z.discriminatedUnion('type', [
  z.strictObject({type: z.literal('percent'), value: percentSchema}),
  z.strictObject({type: z.literal('fixed'), value: amountSchema}),
]);

/** Applies the rules of `discountValueSchema` to an object that has other fields too. */
function checkDiscountValue(
  {type, value}: DiscountValue,
  context: z.RefinementCtx,
): void {
  const issue = discountValueSchema.safeParse({type, value}).error?.issues[0];
  if (issue) {
    context.addIssue({code: 'custom', path: ['value'], message: issue.message});
  }
}

const discountValueFields = {
  type: z.enum(['percent', 'fixed'], 'Choose percent or fixed'),
  value: z.number('Enter the discount'),
};

const discountFields = {
  name: nameSchema,
  ...discountValueFields,
  minSubtotal: amountSchema,
  startsAt: instantSchema.nullable(),
  endsAt: instantSchema.nullable(),
  active: z.boolean(),
};

export const createDiscountSchema = z
  .strictObject({
    ...discountFields,
    minSubtotal: discountFields.minSubtotal.default(0),
    startsAt: discountFields.startsAt.default(null),
    endsAt: discountFields.endsAt.default(null),
    active: discountFields.active.default(true),
  })
  .superRefine(checkDiscountValue)
  .refine(({startsAt, endsAt}) => !startsAt || !endsAt || startsAt < endsAt, {
    path: ['endsAt'],
    error: 'Choose an end after the start',
  });

export const updateDiscountSchema = z.strictObject(discountFields).partial();

const couponFields = {
  code: promotionCodeSchema,
  ...discountValueFields,
  maxUses: createCountSchema(MAX_COUPON_USE_COUNT).nullable(),
  expiresAt: instantSchema.nullable(),
  active: z.boolean(),
};

export const createCouponSchema = z
  .strictObject({
    ...couponFields,
    maxUses: couponFields.maxUses.default(null),
    expiresAt: couponFields.expiresAt.default(null),
    active: couponFields.active.default(true),
  })
  .superRefine(checkDiscountValue);

/** The body of `POST /coupons`. `usedCount` carries over the uses of a code from another system. */
export const newCouponSchema = createCouponSchema.safeExtend({
  usedCount: createCountSchema(MAX_COUPON_USE_COUNT).optional(),
});

export const updateCouponSchema = z.strictObject(couponFields).partial();

const affiliateFields = {
  name: nameSchema,
  code: promotionCodeSchema,
  commissionPct: percentSchema,
  active: z.boolean(),
};

export const createAffiliateSchema = z.strictObject({
  ...affiliateFields,
  commissionPct: affiliateFields.commissionPct.default(0),
  active: affiliateFields.active.default(true),
});

export const updateAffiliateSchema = z.strictObject(affiliateFields).partial();

export const promotionListQuerySchema = pageQuerySchema.extend({
  search: searchSchema.optional(),
});

export type CreateDiscountInput = z.output<typeof createDiscountSchema>;
export type UpdateDiscountInput = z.output<typeof updateDiscountSchema>;
export type CreateCouponInput = z.output<typeof createCouponSchema>;
export type NewCouponInput = z.output<typeof newCouponSchema>;
export type UpdateCouponInput = z.output<typeof updateCouponSchema>;
export type CreateAffiliateInput = z.output<typeof createAffiliateSchema>;
export type UpdateAffiliateInput = z.output<typeof updateAffiliateSchema>;
export type PromotionListQuery = z.output<typeof promotionListQuerySchema>;

/** All-time sums of the ledger entries of the orders that used a promotion. */
export interface PromotionResults {
  orderCount: number;
  netSales: number;
  /** What the promotion itself cost: the discount that it gave, or the commission that it earned. */
  cost: number;
}

/** A promotion as its list returns it. */
export type WithResults<Promotion> = Promotion & {results: PromotionResults};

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
