import {negateAmount} from '../money/arithmetic';
import type {PricingTerms, Totals} from './totals';

export interface TotalsRow {
  kind: 'subtotal' | 'discount' | 'tax' | 'total' | 'includedTax';
  label: string;
  /** Negative for a discount. */
  amount: number;
}

function listDiscountRows(totals: Totals, terms: PricingTerms): TotalsRow[] {
  const {automaticDiscount, coupon, manualDiscount} = terms;
  const discounts = [
    {
      label: automaticDiscount?.name ?? 'Discount',
      amount: totals.automaticDiscountAmount,
    },
    {
      label: coupon ? `Coupon ${coupon.code}` : 'Coupon',
      amount: totals.couponDiscountAmount,
    },
    {
      label:
        manualDiscount?.type === 'percent'
          ? `Discount ${manualDiscount.value}%`
          : 'Discount',
      amount: totals.manualDiscountAmount,
    },
  ];
  return discounts
    .filter(({amount}) => amount > 0)
    .map(({label, amount}) => ({
      kind: 'discount',
      label,
      amount: negateAmount(amount),
    }));
}

/** Returns the labelled steps from subtotal to total. Included tax follows the total, because it is not added. */
export function listTotalsRows(
  totals: Totals,
  terms: PricingTerms,
): TotalsRow[] {
  const rows: TotalsRow[] = [
    {kind: 'subtotal', label: 'Subtotal', amount: totals.subtotal},
    ...listDiscountRows(totals, terms),
  ];
  const totalRow: TotalsRow = {
    kind: 'total',
    label: 'Total',
    amount: totals.total,
  };
  if (totals.tax === 0) {
    return [...rows, totalRow];
  }
  // A storefront can charge tax at a location whose own rate is 0.
  const rateSuffix = terms.taxRatePct > 0 ? ` ${terms.taxRatePct}%` : '';
  return terms.pricesIncludeTax
    ? [
        ...rows,
        totalRow,
        {
          kind: 'includedTax',
          label: `Includes tax${rateSuffix}`,
          amount: totals.tax,
        },
      ]
    : [
        ...rows,
        {kind: 'tax', label: `Tax${rateSuffix}`, amount: totals.tax},
        totalRow,
      ];
}
