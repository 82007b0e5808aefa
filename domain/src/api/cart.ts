import {z} from 'zod';

import {promotionCodeSchema} from './fields';

export const couponLookupSchema = z.object({couponCode: promotionCodeSchema});
export const affiliateLookupSchema = z.object({
  affiliateCode: promotionCodeSchema,
});

export type CouponLookup = z.output<typeof couponLookupSchema>;
export type AffiliateLookup = z.output<typeof affiliateLookupSchema>;
