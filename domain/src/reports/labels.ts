import {LABEL_BY_ADJUSTMENT_KIND} from '../orders/labels';
import type {LedgerEntryKind} from '../orders/ledger';
import type {TenderProcessor, TenderType} from '../orders/types';
import {formatInTimezone} from '../time/format';
import {type DateRange, getYearStart} from './dateRanges';

/** Unlike a receipt, a report distinguishes the two card processors, because they pay out separately. */
export const REPORT_LABEL_BY_PROCESSOR: Record<TenderProcessor, string> = {
  cash: 'Cash',
  nexo: 'Card reader',
  standalone: 'Card machine',
  storefront: 'Online store',
  external: 'Other method',
};

export const LABEL_BY_TENDER_TYPE: Record<TenderType, string> = {
  payment: 'Payment',
  late_approval: 'Late charge',
  refund: 'Refund',
  void: 'Voided payment',
};

export const LABEL_BY_LEDGER_ENTRY_KIND: Record<LedgerEntryKind, string> = {
  sale: 'Sale',
  edit: 'Order change',
  ...LABEL_BY_ADJUSTMENT_KIND,
};

/** Returns "Sat 12 Jun 2027", "1 May – 12 Jun 2027" or "1 Dec 2026 – 12 Jun 2027". */
export function describeDateRange({from, to}: DateRange): string {
  if (from === to) {
    return formatInTimezone(to, 'UTC', 'EEE d MMM yyyy');
  }
  const fromPattern =
    getYearStart(from) === getYearStart(to) ? 'd MMM' : 'd MMM yyyy';
  return `${formatInTimezone(from, 'UTC', fromPattern)} – ${formatInTimezone(to, 'UTC', 'd MMM yyyy')}`;
}
