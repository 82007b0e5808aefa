import {calculateIncludedTax, calculatePercentage} from '../money/arithmetic';

/** `value` is a percentage for `percent` and minor units for `fixed`. */
export interface DiscountValue {
  type: 'percent' | 'fixed';
  value: number;
}

/** `maxAmount` is set at confirmation, so that an edit cannot increase the discount. */
interface CappedDiscount extends DiscountValue {
  maxAmount?: number;
}

export interface AutomaticDiscountTerms extends DiscountValue {
  id: string;
  name: string;
  minSubtotal: number;
}

export interface CouponTerms extends CappedDiscount {
  id: string;
  code: string;
}

export interface AffiliateTerms {
  id: string;
  code: string;
  commissionPct: number;
}

export interface TaxTerms {
  taxRatePct: number;
  pricesIncludeTax: boolean;
}

/** Everything besides the subtotal that determines an order's totals. */
export interface PricingTerms extends TaxTerms {
  automaticDiscount: AutomaticDiscountTerms | null;
  coupon: CouponTerms | null;
  manualDiscount: CappedDiscount | null;
  affiliate: AffiliateTerms | null;
}

export interface Totals {
  subtotal: number;
  automaticDiscountAmount: number;
  couponDiscountAmount: number;
  manualDiscountAmount: number;
  discountTotal: number;
  tax: number;
  /** Includes tax and excludes the deposit. */
  total: number;
  commission: number;
}

export function calculateDiscountAmount(
  baseAmount: number,
  discount: CappedDiscount | null,
): number {
  if (!discount) {
    return 0;
  }
  const amount =
    discount.type === 'percent'
      ? calculatePercentage(baseAmount, discount.value)
      : discount.value;
  return Math.min(amount, baseAmount, discount.maxAmount ?? Infinity);
}

export function calculateTax(price: number, terms: TaxTerms): number {
  return terms.pricesIncludeTax
    ? calculateIncludedTax(price, terms.taxRatePct)
    : calculatePercentage(price, terms.taxRatePct);
}

/** Returns what the customer pays for `price` with `tax`. */
export function calculateGrossAmount(
  price: number,
  tax: number,
  terms: TaxTerms,
): number {
  return terms.pricesIncludeTax ? price : price + tax;
}

/**
 * Applies the automatic, coupon and manual discounts in that order, then tax.
 * `taxOverride` replaces the calculated tax with the amount that a storefront charged.
 */
export function calculateTotals(
  subtotal: number,
  terms: PricingTerms,
  taxOverride?: number,
): Totals {
  const isMinSubtotalMet =
    subtotal >= (terms.automaticDiscount?.minSubtotal ?? 0);
  const automaticDiscountAmount = isMinSubtotalMet
    ? calculateDiscountAmount(subtotal, terms.automaticDiscount)
    : 0;
  const couponBase = subtotal - automaticDiscountAmount;
  const couponDiscountAmount = calculateDiscountAmount(
    couponBase,
    terms.coupon,
  );
  const manualBase = couponBase - couponDiscountAmount;
  const manualDiscountAmount = calculateDiscountAmount(
    manualBase,
    terms.manualDiscount,
  );
  const discountedPrice = manualBase - manualDiscountAmount;

  const maxTax = terms.pricesIncludeTax ? discountedPrice : Infinity;
  const tax = Math.min(
    taxOverride ?? calculateTax(discountedPrice, terms),
    maxTax,
  );
  const total = calculateGrossAmount(discountedPrice, tax, terms);
  return {
    subtotal,
    automaticDiscountAmount,
    couponDiscountAmount,
    manualDiscountAmount,
    discountTotal: subtotal - discountedPrice,
    tax,
    total,
    commission: calculatePercentage(
      total - tax,
      terms.affiliate?.commissionPct ?? 0,
    ),
  };
}
