import type {Business} from '../api/businesses';
import type {Location} from '../api/locations';
import {describeLines} from '../orders/lines';
import type {OrderRecord} from '../orders/types';
import {listTotalsRows, type TotalsRow} from '../pricing/totalsRows';
import {formatInTimezone} from '../time/format';
import type {RentalPeriod} from '../time/rentalPeriod';

export interface DocumentRow {
  /** A `note` explains the row above it and counts toward no total. */
  role: 'entry' | 'total' | 'note';
  label: string;
  amount: number;
  /** Secondary text below the label. */
  detail?: string;
}

export interface DocumentSection {
  title?: string;
  rows: DocumentRow[];
}

/** The facts that both a receipt and an agreement state. It holds no personal data. */
export interface RentalSummary extends RentalPeriod {
  businessName: string;
  locationName: string;
  locationAddress: string | null;
  timezone: string;
  currency: string;
  orderNumber: string;
  lineRows: DocumentRow[];
  totalsRows: DocumentRow[];
  deposit: number;
}

export interface DocumentIssuer {
  business: Pick<Business, 'name' | 'currency'>;
  location: Pick<Location, 'name' | 'address' | 'timezone'>;
}

const ROLE_BY_TOTALS_KIND: Record<TotalsRow['kind'], DocumentRow['role']> = {
  subtotal: 'entry',
  discount: 'entry',
  tax: 'entry',
  total: 'total',
  includedTax: 'note',
};

/** Returns "Sat 12 Jun 2027, 10:00 AM". */
export function formatDocumentTime(instant: string, timezone: string): string {
  return formatInTimezone(instant, timezone, 'EEE d MMM yyyy, h:mm a');
}

export function buildRentalSummary(
  order: OrderRecord,
  {business, location}: DocumentIssuer,
): RentalSummary {
  return {
    businessName: business.name,
    locationName: location.name,
    locationAddress: location.address,
    timezone: location.timezone,
    currency: business.currency,
    orderNumber: order.number,
    startAt: order.startAt,
    endAt: order.endAt,
    lineRows: order.lines.map(line => ({
      role: 'entry',
      label: describeLines([line]),
      amount: line.price,
    })),
    totalsRows: listTotalsRows(order, order.terms).map(({kind, ...row}) => ({
      role: ROLE_BY_TOTALS_KIND[kind],
      ...row,
    })),
    deposit: order.deposit,
  };
}
