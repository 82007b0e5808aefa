import type {PricingTerms, Totals} from '@dueback/domain/pricing/totals';
import {
  listTotalsRows,
  type TotalsRow,
} from '@dueback/domain/pricing/totalsRows';
import type {ReactElement} from 'react';

import type {ColorName} from '../theme/theme';
import {AmountRow} from './AmountRow';
import {Column} from './Stack';

const COLOR_BY_KIND: Partial<Record<TotalsRow['kind'], ColorName>> = {
  discount: 'success',
  includedTax: 'textSecondary',
};

interface TotalsSummaryProps {
  totals: Totals & {deposit: number};
  terms: PricingTerms;
}

/** The rows from the subtotal to the deposit. A discount, tax or deposit of 0 has no row. */
export function TotalsSummary({
  totals,
  terms,
}: TotalsSummaryProps): ReactElement {
  return (
    <Column gap="sm">
      {listTotalsRows(totals, terms).map(({kind, label, amount}, index) => (
        <AmountRow
          key={index}
          label={label}
          amount={amount}
          color={COLOR_BY_KIND[kind]}
        />
      ))}
      {totals.deposit > 0 && (
        <AmountRow label="Deposit (refundable)" amount={totals.deposit} />
      )}
    </Column>
  );
}
