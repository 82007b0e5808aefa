import type {PricingTerms, Totals} from '../pricing/totals';
import type {PriceTiers} from '../pricing/unitPrice';
import type {RentalPeriod} from '../time/rentalPeriod';

export type OrderStatus =
  'draft' | 'confirmed' | 'out' | 'returned' | 'cancelled';
export type OrderChannel = 'in_store' | 'online';

export const RETURN_CONDITIONS = ['ok', 'damaged', 'missing'] as const;
export type ReturnCondition = (typeof RETURN_CONDITIONS)[number];

/** The catalogue values that a line keeps, so later catalogue changes never alter the order. */
export interface ItemSnapshot {
  itemId: string;
  name: string;
  sku: string;
  priceTiers: PriceTiers;
  depositAmount: number;
  bufferMinutes: number;
}

export interface OrderLine extends ItemSnapshot {
  id: string;
  orderId: string;
  qty: number;
  /** For all units, before discounts. */
  price: number;
  returnedQty: number;
  refundedQty: number;
  /** The worst condition among the returned units. */
  condition: ReturnCondition | null;
}

/** Units that came back at one time in one condition. */
export interface UnitReturn {
  id: string;
  orderLineId: string;
  itemId: string;
  qty: number;
  condition: ReturnCondition;
  bufferMinutes: number;
  /** The item that the customer took instead, when the return was a swap. */
  replacementItemId: string | null;
  returnedAt: string;
}

export type AdjustmentKind =
  | 'late_fee'
  | 'damage_fee'
  | 'cancellation_fee'
  | 'cancellation'
  | 'refund'
  | 'write_off'
  | 'storefront_difference';

/** A fee (positive) or a credit (negative) on top of the order's total. */
export interface Adjustment {
  id: string;
  kind: AdjustmentKind;
  /** Includes `tax`. */
  amount: number;
  tax: number;
  commission: number;
  /** The part of `amount` that is a damage or cancellation fee, or gives one back. */
  untaxedAmount: number;
  /** The part of a proposed late fee that staff did not charge. */
  waivedAmount: number;
  reason: string | null;
  createdAt: string;
}

export const PAYMENT_METHODS = ['card', 'cash'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];
export type PaymentStatus = 'pending' | 'succeeded' | 'failed';

/**
 * `payment` and `late_approval` bring money in; `refund` and `void` take it out.
 * A late approval is a card charge that went through after its tender had failed.
 */
export type TenderType = 'payment' | 'late_approval' | 'refund' | 'void';

/** What moves the money. `external` is a repayment outside Dueback, such as a bank transfer. */
export type TenderProcessor =
  'cash' | 'standalone' | 'nexo' | 'storefront' | 'external';

/** What a processor reports about a transaction. */
export interface ProcessorDetails {
  providerRef: string | null;
  /** The reader's own timestamp, verbatim. A reversal must repeat it. */
  providerTimestamp: string | null;
  cardBrand: string | null;
  cardLastDigits: string | null;
  /** Lines that the card scheme requires on the customer's receipt. */
  receiptLines: string[];
  /** Charged on top of the tender's `amount`. A tip is not a sale. */
  tipAmount: number;
}

/** One movement of money. */
export interface Tender extends ProcessorDetails {
  id: string;
  type: TenderType;
  method: PaymentMethod;
  processor: TenderProcessor;
  status: PaymentStatus;
  amount: number;
  /** Cash handed over by the customer, before change. */
  tenderedAmount: number | null;
  /** The tender whose money a refund or void returns, or the attempt behind a late approval. */
  sourceTenderId: string | null;
  readerId: string | null;
  failureReason: string | null;
  /** True while the reader has not confirmed whether money moved. */
  isOutcomeUnknown: boolean;
  createdBy: string | null;
  createdAt: string;
  /** When `status` last changed to succeeded or failed. */
  settledAt: string | null;
}

export type PaymentKind =
  | 'charge'
  | 'late_fee'
  | 'refund'
  | 'deposit'
  | 'deposit_refund'
  | 'deposit_applied';

/** The part of a tender with one `kind`. `amount` is always positive. */
export interface PaymentRecord {
  id: string;
  orderId: string;
  /** Null for `deposit_applied`, which moves no money. */
  tenderId: string | null;
  /** The tender that brought in the money which this payment returns or applies. */
  sourceTenderId: string | null;
  method: PaymentMethod;
  kind: PaymentKind;
  amount: number;
  status: PaymentStatus;
  createdAt: string;
}

export type HistoryType =
  | 'created'
  | 'confirmed'
  | 'edited'
  | 'extended'
  | 'deposit_lowered'
  | 'paid_by_card'
  | 'paid_in_cash'
  | 'paid_online'
  | 'payment_failed'
  | 'payment_approved_late'
  | 'payment_voided'
  | 'agreement_signed'
  | 'handed_over'
  | 'handover_undone'
  | 'unit_swapped'
  | 'checked_in'
  | 'return_time_set'
  | 'late_fee_charged'
  | 'late_fee_waived'
  | 'damage_fee_charged'
  | 'deposit_applied'
  | 'refunded'
  | 'refund_failed'
  | 'balance_written_off'
  | 'cancelled';

export interface HistoryEntry {
  id: string;
  type: HistoryType;
  amount: number | null;
  detail: string | null;
  /** Null when the storefront or the reader acted. */
  userId: string | null;
  userName: string | null;
  createdAt: string;
}

/**
 * An order as it is stored. Every rule is a pure function from one record to
 * the next. Except for `lines`, the arrays only grow.
 */
export interface OrderRecord extends RentalPeriod, Totals {
  id: string;
  businessId: string;
  locationId: string;
  /** Empty until the order is first stored. */
  number: string;
  /** 0 until the order is first stored; incremented by every stored change. */
  version: number;
  channel: OrderChannel;
  externalRef: string | null;
  customerId: string | null;
  status: OrderStatus;
  terms: PricingTerms;
  deposit: number;
  /** How far staff lowered `deposit`. Negative when a storefront took more than the lines' deposits. */
  depositReduction: number;
  notes: string | null;
  /** Irregularities in a storefront order that was accepted anyway, worded for staff. */
  warnings: string[];
  /** A user id, or an API key id for an online order. */
  createdBy: string;
  createdAt: string;
  updatedAt: string;
  confirmedAt: string | null;
  handedOverAt: string | null;
  /** When the order became returned or cancelled. */
  closedAt: string | null;
  lines: OrderLine[];
  returns: UnitReturn[];
  adjustments: Adjustment[];
  tenders: Tender[];
  payments: PaymentRecord[];
  history: HistoryEntry[];
}
