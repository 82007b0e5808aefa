import {
  createAffiliateSchema,
  createCouponSchema,
  createDiscountSchema,
} from '@dueback/domain/api/promotions';

import type {StaffContext} from '../../server/src/context';
import {createAffiliate} from '../../server/src/modules/promotions/affiliateService';
import {createCoupon} from '../../server/src/modules/promotions/couponService';
import {createDiscount} from '../../server/src/modules/promotions/discountService';
import {
  COUPON_EXPIRY_DAY_OFFSET,
  getSampleDayStart,
  SAMPLE_CODES,
} from './sampleData';

/** Creates discounts, coupons and affiliates in every state. */
export async function seedPromotions(
  admin: StaffContext,
  now: Date,
): Promise<void> {
  const getInstant = (dayOffset: number): string =>
    getSampleDayStart(now, dayOffset).toISOString();
  const discounts = [
    {name: 'Group booking', type: 'percent', value: 10, minSubtotal: 30000},
    {
      name: 'Anniversary week',
      type: 'percent',
      value: 15,
      startsAt: getInstant(-24),
      endsAt: getInstant(-17),
    },
    {
      name: 'Harbor Festival',
      type: 'fixed',
      value: 1000,
      minSubtotal: 5000,
      startsAt: getInstant(12),
      endsAt: getInstant(15),
    },
    {name: 'Rainy day', type: 'percent', value: 20, active: false},
  ];
  const coupons = [
    {code: SAMPLE_CODES.percentCoupon, type: 'percent', value: 10},
    {
      code: SAMPLE_CODES.fixedCoupon,
      type: 'fixed',
      value: 500,
      maxUses: 500,
      expiresAt: getInstant(90),
    },
    {
      code: SAMPLE_CODES.expiredCoupon,
      type: 'percent',
      value: 20,
      expiresAt: getInstant(COUPON_EXPIRY_DAY_OFFSET),
    },
    {
      code: SAMPLE_CODES.singleUseCoupon,
      type: 'percent',
      value: 10,
      maxUses: 1,
    },
    {code: 'FRIENDS25', type: 'percent', value: 25, active: false},
  ];
  const affiliates = [
    {
      name: 'Harborview Hotel',
      code: SAMPLE_CODES.hotelAffiliate,
      commissionPct: 5,
    },
    {
      name: 'Trail & Tide Blog',
      code: SAMPLE_CODES.blogAffiliate,
      commissionPct: 7.5,
    },
    {
      name: 'Coastline Tours',
      code: 'COASTLINE',
      commissionPct: 10,
      active: false,
    },
  ];
  for (const discount of discounts) {
    await createDiscount(admin, createDiscountSchema.parse(discount));
  }
  for (const coupon of coupons) {
    await createCoupon(admin, createCouponSchema.parse(coupon));
  }
  for (const affiliate of affiliates) {
    await createAffiliate(admin, createAffiliateSchema.parse(affiliate));
  }
}
