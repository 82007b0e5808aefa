import type {PricingTerms, Totals} from '@dueback/domain/pricing/totals';
import type {ReactElement} from 'react';

import {AmountRow} from './AmountRow';
import {Column} from './Stack';

interface TotalsSummaryProps {
  totals: Totals & {deposit: number};
  terms: PricingTerms;
}

/** The rows from the subtotal to the deposit. A discount, tax or deposit of 0 has no row. */
export function TotalsSummary({
  totals,
  terms,
}: TotalsSummaryProps): ReactElement {
  const {automaticDiscount, coupon, manualDiscount, taxRatePct} = terms;
  const hasTax = totals.tax > 0;
  return (
    <Column gap="sm">
      <AmountRow label="Subtotal" amount={totals.subtotal} />
      {automaticDiscount && totals.automaticDiscountAmount > 0 && (
        <AmountRow
          variant="discount"
          label={automaticDiscount.name}
          amount={totals.automaticDiscountAmount}
        />
      )}
      {coupon && totals.couponDiscountAmount > 0 && (
        <AmountRow
          variant="discount"
          label={`Coupon ${coupon.code}`}
          amount={totals.couponDiscountAmount}
        />
      )}
      {totals.manualDiscountAmount > 0 && (
        <AmountRow
          variant="discount"
          label={
            manualDiscount?.type === 'percent'
              ? `Discount ${manualDiscount.value}%`
              : 'Discount'
          }
          amount={totals.manualDiscountAmount}
        />
      )}
      {hasTax && !terms.pricesIncludeTax && (
        <AmountRow label={`Tax ${taxRatePct}%`} amount={totals.tax} />
      )}
      <AmountRow label="Total" amount={totals.total} />
      {hasTax && terms.pricesIncludeTax && (
        <AmountRow
          label={`Includes tax ${taxRatePct}%`}
          amount={totals.tax}
          color="textSecondary"
        />
      )}
      {totals.deposit > 0 && (
        <AmountRow label="Deposit (refundable)" amount={totals.deposit} />
      )}
    </Column>
  );
}
