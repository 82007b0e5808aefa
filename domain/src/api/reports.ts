import {z} from 'zod';

import type {LedgerEntry} from '../orders/ledger';
import type {OrderChannel, OrderStatus, Tender} from '../orders/types';
import type {Instant} from '../time/zones';
import {businessDateSchema, idSchema} from './fields';
import {pageQuerySchema} from './pagination';

export const dateRangeSchema = z
  .object({from: businessDateSchema, to: businessDateSchema})
  .refine(({from, to}) => from <= to, {
    path: ['to'],
    error: 'The last day cannot be before the first',
  });

export const reportQuerySchema = dateRangeSchema.safeExtend({
  locationId: idSchema.optional(),
});

export const salesReportQuerySchema = reportQuerySchema.safeExtend({
  groupBy: z.enum(['day', 'channel', 'coupon', 'affiliate']),
});

export const itemReportQuerySchema = reportQuerySchema.safeExtend({
  groupBy: z.enum(['item', 'category']),
});

export const journalQuerySchema = reportQuerySchema.safeExtend(
  pageQuerySchema.shape,
);

export const commissionQuerySchema = journalQuerySchema.safeExtend({
  affiliateId: idSchema,
});

export const heldDepositQuerySchema = pageQuerySchema.extend({
  locationId: idSchema,
});

export type ReportQuery = z.output<typeof reportQuerySchema>;
export type SalesReportQuery = z.output<typeof salesReportQuerySchema>;
export type ItemReportQuery = z.output<typeof itemReportQuerySchema>;
export type JournalQuery = z.output<typeof journalQuerySchema>;
export type HeldDepositQuery = z.output<typeof heldDepositQuerySchema>;
export type SalesGrouping = SalesReportQuery['groupBy'];
export type ItemGrouping = ItemReportQuery['groupBy'];

export interface Report<Row> {
  data: Row[];
}

export interface ReportRow {
  groupKey: string;
  label: string;
}

export interface SalesReportRow extends ReportRow {
  /** The coupon's or affiliate's id in those groupings. */
  promotionId?: string;
  orderCount: number;
  netSales: number;
  discountTotal: number;
  tax: number;
  commission: number;
}

export interface ItemReportRow extends ReportRow {
  /** Null for a category. */
  sku: string | null;
  categoryName: string;
  /** The units in stock now. */
  unitCount: number;
  rentedUnitCount: number;
  revenue: number;
  rentedMinutes: number;
  /** `unitCount` times the elapsed minutes of the date range. */
  stockMinutes: number;
  utilizationPct: number | null;
}

/** One tax rate at the location that `label` names. */
export interface TaxReportRow extends ReportRow {
  taxRatePct: number;
  netSales: number;
  tax: number;
}

/** Amounts include deposits and exclude `tipAmount`. */
export interface PaymentReportRow extends ReportRow {
  receivedAmount: number;
  refundedAmount: number;
  netAmount: number;
  tipAmount: number;
}

/** `groupKey` is a location's id. */
export interface DepositReportRow extends ReportRow {
  openingAmount: number;
  receivedAmount: number;
  /** Given back, or kept toward a balance. */
  releasedAmount: number;
  closingAmount: number;
}

export interface EmployeeReportRow extends ReportRow {
  orderCount: number;
  /** Money given back for a refund, edit or cancellation, without deposits. */
  refundedAmount: number;
  manualDiscountAmount: number;
  waivedAmount: number;
  writtenOffAmount: number;
}

export interface JournalRow {
  id: string;
  businessDate: string;
  createdAt: Instant;
  timezone: string;
  locationName: string;
  orderId: string;
  orderNumber: string;
  externalRef: string | null;
  userName: string | null;
}

export interface LedgerRow
  extends
    JournalRow,
    Omit<
      LedgerEntry,
      'orderCount' | 'automaticDiscountAmount' | 'couponDiscountAmount'
    > {
  channel: OrderChannel;
  couponCode: string | null;
  affiliateCode: string | null;
}

/** The amounts are negative when money left the store. */
export type TenderRow = JournalRow &
  Pick<Tender, 'type' | 'processor' | 'amount' | 'tipAmount' | 'providerRef'>;

/** `id` is the order's. */
export interface HeldDepositRow {
  id: string;
  orderNumber: string;
  customerName: string | null;
  status: OrderStatus;
  endDate: string;
  depositHeld: number;
}
