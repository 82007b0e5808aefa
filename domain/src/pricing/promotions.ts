import {ApiError, createInputError} from '../api/errors';
import type {Affiliate, Coupon, Discount} from '../api/promotions';
import {getEpochMs} from '../time/zones';
import {
  type AffiliateTerms,
  type AutomaticDiscountTerms,
  calculateDiscountAmount,
  type CouponTerms,
} from './totals';

export type PromotionState =
  'inactive' | 'scheduled' | 'active' | 'expired' | 'used_up';

type CouponLimits = Pick<
  Coupon,
  'active' | 'expiresAt' | 'maxUses' | 'usedCount' | 'pendingCount'
>;

function hasPassed(instant: string | null, now: Date): boolean {
  return instant !== null && getEpochMs(instant) <= now.getTime();
}

export function getDiscountState(
  discount: Discount,
  now: Date,
): PromotionState {
  if (!discount.active) {
    return 'inactive';
  }
  if (hasPassed(discount.endsAt, now)) {
    return 'expired';
  }
  const hasStarted =
    discount.startsAt === null || hasPassed(discount.startsAt, now);
  return hasStarted ? 'active' : 'scheduled';
}

export function getCouponState(
  coupon: CouponLimits,
  now: Date,
): PromotionState {
  if (!coupon.active) {
    return 'inactive';
  }
  if (hasPassed(coupon.expiresAt, now)) {
    return 'expired';
  }
  const useCount = coupon.usedCount + coupon.pendingCount;
  return useCount >= (coupon.maxUses ?? Infinity) ? 'used_up' : 'active';
}

/** Rejects an unknown, inactive, expired or used-up coupon with one message. */
export function assertCouponRedeemable<Candidate extends CouponLimits>(
  coupon: Candidate | undefined,
  now: Date,
): asserts coupon is Candidate {
  if (!coupon || getCouponState(coupon, now) !== 'active') {
    throw new ApiError('coupon_invalid', 'Coupon no longer valid', {
      field: 'couponCode',
    });
  }
}

export function assertAffiliateActive(
  affiliate: Affiliate | undefined,
): asserts affiliate is Affiliate {
  if (!affiliate?.active) {
    throw createInputError('affiliateCode', 'Affiliate code not recognized');
  }
}

export function getCouponTerms({id, code, type, value}: Coupon): CouponTerms {
  return {id, code, type, value};
}

export function getAffiliateTerms({
  id,
  code,
  commissionPct,
}: Affiliate): AffiliateTerms {
  return {id, code, commissionPct};
}

/** Returns the active discount with the largest amount for `subtotal`; the first one on a tie. */
export function selectAutomaticDiscount(
  discounts: readonly Discount[],
  subtotal: number,
  now: Date,
): AutomaticDiscountTerms | null {
  let bestTerms: AutomaticDiscountTerms | null = null;
  for (const discount of discounts) {
    const isApplicable =
      getDiscountState(discount, now) === 'active' &&
      subtotal >= discount.minSubtotal;
    const isLarger =
      calculateDiscountAmount(subtotal, discount) >
      calculateDiscountAmount(subtotal, bestTerms);
    if (isApplicable && isLarger) {
      const {id, name, type, value, minSubtotal} = discount;
      bestTerms = {id, name, type, value, minSubtotal};
    }
  }
  return bestTerms;
}
