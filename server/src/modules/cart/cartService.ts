import type {Discount} from '@dueback/domain/api/promotions';
import {
  assertAffiliateActive,
  assertCouponRedeemable,
  getAffiliateTerms,
  getCouponTerms,
  getDiscountState,
} from '@dueback/domain/pricing/promotions';
import type {AffiliateTerms, CouponTerms} from '@dueback/domain/pricing/totals';

import type {BusinessContext} from '../../context';
import {findAffiliateByCode} from '../promotions/affiliateRepository';
import {findCouponByCode} from '../promotions/couponRepository';
import {findActiveDiscounts} from '../promotions/discountRepository';

/** Includes scheduled discounts, so that an open cart applies one from the minute it starts. */
export async function listCartDiscounts(
  context: BusinessContext,
): Promise<{data: Discount[]}> {
  const discounts = await findActiveDiscounts(context);
  const now = context.getCurrentTime();
  return {
    data: discounts.filter(
      discount => getDiscountState(discount, now) !== 'expired',
    ),
  };
}

export async function lookUpCoupon(
  context: BusinessContext,
  code: string,
): Promise<CouponTerms> {
  const coupon = await findCouponByCode(context, code);
  assertCouponRedeemable(coupon, context.getCurrentTime());
  return getCouponTerms(coupon);
}

export async function lookUpAffiliate(
  context: BusinessContext,
  code: string,
): Promise<AffiliateTerms> {
  const affiliate = await findAffiliateByCode(context, code);
  assertAffiliateActive(affiliate);
  return getAffiliateTerms(affiliate);
}
