import type {Affiliate, Coupon, Discount} from '@dueback/domain/api/promotions';
import {
  getCouponState,
  getDiscountState,
  type PromotionState,
} from '@dueback/domain/pricing/promotions';
import type {DiscountValue} from '@dueback/domain/pricing/totals';

import type {Formatters} from '../../hooks/useFormatters';

const DATE_PATTERN = 'd MMM yyyy';

/** What a row displays of a discount, coupon or affiliate. */
export interface PromotionSummary {
  id: string;
  name: string;
  termsText: string;
  state: PromotionState;
}

function describeDiscountValue(
  {type, value}: DiscountValue,
  {formatMoney}: Formatters,
): string {
  return type === 'percent' ? `${value}% off` : `${formatMoney(value)} off`;
}

export function summarizeDiscount(
  discount: Discount,
  formatters: Formatters,
  now: Date,
): PromotionSummary {
  const {id, name, minSubtotal, startsAt, endsAt} = discount;
  const terms = [
    describeDiscountValue(discount, formatters),
    minSubtotal > 0 && `orders from ${formatters.formatMoney(minSubtotal)}`,
    startsAt && `from ${formatters.formatDate(startsAt, DATE_PATTERN)}`,
    endsAt && `until ${formatters.formatDate(endsAt, DATE_PATTERN)}`,
  ];
  return {
    id,
    name,
    termsText: terms.filter(Boolean).join(' · '),
    state: getDiscountState(discount, now),
  };
}

export function summarizeCoupon(
  coupon: Coupon,
  formatters: Formatters,
  now: Date,
): PromotionSummary {
  const {id, code, usedCount, maxUses, expiresAt} = coupon;
  const terms = [
    describeDiscountValue(coupon, formatters),
    maxUses !== null && `${usedCount} of ${maxUses} used`,
    expiresAt && `until ${formatters.formatDate(expiresAt, DATE_PATTERN)}`,
  ];
  return {
    id,
    name: code,
    termsText: terms.filter(Boolean).join(' · '),
    state: getCouponState(coupon, now),
  };
}

export function summarizeAffiliate({
  id,
  name,
  code,
  commissionPct,
  active,
}: Affiliate): PromotionSummary {
  return {
    id,
    name,
    termsText: `${code} · ${commissionPct}% commission`,
    state: active ? 'active' : 'inactive',
  };
}
