/** The text that users see for an order's enumerated values, on screens, receipts and exports. */
import type {
  AdjustmentKind,
  HistoryType,
  OrderChannel,
  OrderStatus,
  ReturnCondition,
  Tender,
  TenderProcessor,
  TenderType,
} from './types';

export const LABEL_BY_STATUS: Record<OrderStatus, string> = {
  draft: 'Draft',
  confirmed: 'Confirmed',
  out: 'Out',
  returned: 'Completed',
  cancelled: 'Cancelled',
};

export const LABEL_BY_CHANNEL: Record<OrderChannel, string> = {
  in_store: 'In-store',
  online: 'Online',
};

export const LABEL_BY_CONDITION: Record<ReturnCondition, string> = {
  ok: 'OK',
  damaged: 'Damaged',
  missing: 'Missing',
};

export const LABEL_BY_ADJUSTMENT_KIND: Record<AdjustmentKind, string> = {
  late_fee: 'Late fee',
  damage_fee: 'Damage or loss fee',
  cancellation_fee: 'Cancellation fee',
  cancellation: 'Cancellation',
  refund: 'Refund',
  write_off: 'Written off',
  storefront_difference: 'Online price difference',
};

export const LABEL_BY_HISTORY_TYPE: Record<HistoryType, string> = {
  created: 'Created',
  confirmed: 'Confirmed',
  edited: 'Edited',
  extended: 'Extended',
  deposit_lowered: 'Deposit lowered',
  paid_by_card: 'Paid by card',
  paid_in_cash: 'Paid in cash',
  paid_online: 'Paid online',
  payment_failed: 'Payment failed',
  payment_approved_late: 'Card charged late',
  payment_voided: 'Payment voided',
  agreement_signed: 'Agreement signed',
  handed_over: 'Checked out',
  handover_undone: 'Check-out undone',
  unit_swapped: 'Swapped',
  checked_in: 'Checked in',
  return_time_set: 'Return time set',
  late_fee_charged: 'Late fee charged',
  late_fee_waived: 'Late fee waived',
  damage_fee_charged: 'Damage or loss fee charged',
  deposit_applied: 'Kept from deposit',
  refunded: 'Refunded',
  refund_failed: 'Refund failed',
  balance_written_off: 'Balance written off',
  cancelled: 'Cancelled',
};

const LABEL_BY_PROCESSOR: Record<TenderProcessor, string> = {
  cash: 'Cash',
  standalone: 'Card',
  nexo: 'Card',
  storefront: 'Online store',
  external: 'Other method',
};

const PREFIX_BY_TENDER_TYPE: Record<TenderType, string> = {
  payment: '',
  late_approval: 'Late charge · ',
  refund: 'Refund · ',
  void: 'Voided · ',
};

type TenderMethod = Pick<Tender, 'processor' | 'cardBrand' | 'cardLastDigits'>;

/** Returns "Cash", "Card" or "Visa •••• 4242". */
export function describeTenderMethod(tender: TenderMethod): string {
  const name = tender.cardBrand || LABEL_BY_PROCESSOR[tender.processor];
  const label = name.charAt(0).toUpperCase() + name.slice(1);
  return tender.cardLastDigits
    ? `${label} •••• ${tender.cardLastDigits}`
    : label;
}

/** Returns "Visa •••• 4242" for a payment and "Refund · Visa •••• 4242" for its refund. */
export function describeTender(
  tender: TenderMethod & Pick<Tender, 'type'>,
): string {
  return PREFIX_BY_TENDER_TYPE[tender.type] + describeTenderMethod(tender);
}
