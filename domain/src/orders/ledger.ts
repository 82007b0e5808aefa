/** Derives what a change to an order adds to the sales ledger and the tender journal. */
import {negateAmount} from '../money/arithmetic';
import type {OrderContext} from './context';
import {isOutgoingTender} from './tenders';
import type {Adjustment, AdjustmentKind, OrderRecord, Tender} from './types';

export type LedgerEntryKind = 'sale' | 'edit' | AdjustmentKind;

/** Every amount is a signed change. */
export interface LedgerEntry {
  kind: LedgerEntryKind;
  orderCount: number;
  /** Includes fees and excludes tax. */
  netSales: number;
  tax: number;
  commission: number;
  discountTotal: number;
  automaticDiscountAmount: number;
  couponDiscountAmount: number;
  manualDiscountAmount: number;
  waivedAmount: number;
}

/** Money that moved; the amounts are negative when it left the store. */
export interface TenderEntry {
  tender: Tender;
  amount: number;
  tipAmount: number;
}

/** Returns the sale of `minuend` minus the sale of `subtrahend`; null counts as no sale. */
function subtractSales(
  minuend: OrderRecord | null,
  subtrahend: OrderRecord | null,
): Omit<LedgerEntry, 'kind'> {
  const subtractValues = (getValue: (order: OrderRecord) => number): number =>
    (minuend ? getValue(minuend) : 0) - (subtrahend ? getValue(subtrahend) : 0);
  return {
    orderCount: subtractValues(() => 1),
    netSales: subtractValues(order => order.total - order.tax),
    tax: subtractValues(order => order.tax),
    commission: subtractValues(order => order.commission),
    discountTotal: subtractValues(order => order.discountTotal),
    automaticDiscountAmount: subtractValues(
      order => order.automaticDiscountAmount,
    ),
    couponDiscountAmount: subtractValues(order => order.couponDiscountAmount),
    manualDiscountAmount: subtractValues(order => order.manualDiscountAmount),
    waivedAmount: 0,
  };
}

function createAdjustmentEntry(
  order: OrderRecord,
  adjustment: Adjustment,
): LedgerEntry {
  const reversedSale = adjustment.kind === 'cancellation' ? order : null;
  return {
    ...subtractSales(null, reversedSale),
    kind: adjustment.kind,
    netSales: adjustment.amount - adjustment.tax,
    tax: adjustment.tax,
    commission: adjustment.commission,
    waivedAmount: adjustment.waivedAmount,
  };
}

/** An order that was never confirmed has no entries, even when it is cancelled. */
export function deriveLedgerEntries(
  previous: OrderRecord | null,
  current: OrderRecord,
): LedgerEntry[] {
  if (!current.confirmedAt) {
    return [];
  }
  const recordedOrder = previous?.confirmedAt ? previous : null;
  const saleChange = subtractSales(current, recordedOrder);
  const saleEntries: LedgerEntry[] = Object.values(saleChange).some(
    value => value !== 0,
  )
    ? [{kind: recordedOrder ? 'edit' : 'sale', ...saleChange}]
    : [];
  const adjustmentEntries = current.adjustments
    .slice(recordedOrder?.adjustments.length ?? 0)
    .map(adjustment => createAdjustmentEntry(current, adjustment));
  return [...saleEntries, ...adjustmentEntries];
}

/** A sale belongs to whoever priced it, even when the reader or a colleague confirms it. */
export function getLedgerUserId(
  order: OrderRecord,
  entry: LedgerEntry,
  context: OrderContext,
): string | null {
  if (entry.kind !== 'sale') {
    return context.user?.id ?? null;
  }
  return order.channel === 'in_store' ? order.createdBy : null;
}

function getMovedAmount(
  tender: Tender | undefined,
  field: 'amount' | 'tipAmount',
): number {
  if (tender?.status !== 'succeeded') {
    return 0;
  }
  return isOutgoingTender(tender) ? negateAmount(tender[field]) : tender[field];
}

/** A refund that fails after it was accepted gets an offsetting entry, so a past day never changes. */
export function deriveTenderEntries(
  previous: OrderRecord | null,
  current: OrderRecord,
): TenderEntry[] {
  return current.tenders
    .map((tender, index) => {
      const getChange = (field: 'amount' | 'tipAmount'): number =>
        getMovedAmount(tender, field) -
        getMovedAmount(previous?.tenders[index], field);
      return {
        tender,
        amount: getChange('amount'),
        tipAmount: getChange('tipAmount'),
      };
    })
    .filter(entry => entry.amount !== 0);
}
