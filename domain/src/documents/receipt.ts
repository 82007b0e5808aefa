import {calculateOrderBalance} from '../orders/balance';
import type {OrderRecord, OrderStatus} from '../orders/types';
import {
  listAdjustmentRows,
  listBalanceRows,
  listDepositRows,
  listTenderRows,
} from './receiptRows';
import {
  buildRentalSummary,
  type DocumentIssuer,
  type DocumentRow,
  type DocumentSection,
  type RentalSummary,
} from './rentalSummary';

/** The single model behind the e-mailed, the PDF and the printed receipt. */
export interface Receipt extends RentalSummary {
  issuedAt: string;
  customerName: string | null;
  /** Null while the rental is booked or out. */
  statusNotice: string | null;
  adjustmentRows: DocumentRow[];
  tenderRows: DocumentRow[];
  depositRows: DocumentRow[];
  balanceRows: DocumentRow[];
  /** For each card transaction, the lines that the card scheme requires. */
  cardReceipts: string[][];
  /** Encoded as Code 128. Scanning it finds the order. */
  barcodeText: string;
}

const NOTICE_BY_STATUS: Record<OrderStatus, string | null> = {
  draft: 'Not confirmed',
  confirmed: null,
  out: null,
  returned: 'Rental completed',
  cancelled: 'Order cancelled',
};

export function buildReceipt(
  order: OrderRecord & {customer?: {name: string} | null},
  issuer: DocumentIssuer,
  now: Date,
): Receipt {
  const balance = calculateOrderBalance(order);
  const succeededTenders = order.tenders.filter(
    tender => tender.status === 'succeeded',
  );
  return {
    ...buildRentalSummary(order, issuer),
    issuedAt: now.toISOString(),
    customerName: order.customer?.name ?? null,
    statusNotice: NOTICE_BY_STATUS[order.status],
    adjustmentRows: listAdjustmentRows(order),
    tenderRows: succeededTenders.flatMap(tender =>
      listTenderRows(tender, issuer.location.timezone),
    ),
    depositRows: listDepositRows(order, balance),
    balanceRows: listBalanceRows(balance),
    cardReceipts: succeededTenders
      .map(tender => tender.receiptLines)
      .filter(lines => lines.length > 0),
    barcodeText: `#${order.number}`,
  };
}

/** Returns the sections that have rows, in the order that every renderer shows them. */
export function listReceiptSections(receipt: Receipt): DocumentSection[] {
  return [
    {title: 'Items', rows: receipt.lineRows},
    {rows: receipt.totalsRows},
    {title: 'Fees and credits', rows: receipt.adjustmentRows},
    {title: 'Refundable deposit', rows: receipt.depositRows},
    {title: 'Payments', rows: receipt.tenderRows},
    {rows: receipt.balanceRows},
  ].filter(section => section.rows.length > 0);
}
