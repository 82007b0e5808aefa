import {requireFound} from '../api/errors';
import {sumBy} from '../collections';
import type {OrderContext} from './context';
import type {OrderRecord, PaymentKind, PaymentRecord, Tender} from './types';

export interface TenderPart {
  kind: PaymentKind;
  amount: number;
}

type TenderFields = Pick<Tender, 'id' | 'type' | 'processor'> & Partial<Tender>;

export function isOutgoingTender(tender: Pick<Tender, 'type'>): boolean {
  return tender.type === 'refund' || tender.type === 'void';
}

export function requireTender(order: OrderRecord, tenderId: string): Tender {
  return requireFound(
    order.tenders.find(tender => tender.id === tenderId),
    'Payment',
  );
}

export function requirePaymentTender(
  order: OrderRecord,
  paymentId: string,
): Tender {
  const payment = order.payments.find(candidate => candidate.id === paymentId);
  return requireTender(order, requireFound(payment?.tenderId, 'Payment'));
}

export function replaceTender(
  order: OrderRecord,
  replacement: Tender,
): OrderRecord {
  return {
    ...order,
    tenders: order.tenders.map(tender =>
      tender.id === replacement.id ? replacement : tender,
    ),
  };
}

/** Appends a pending tender, with one payment for each non-zero part. */
export function appendPendingTender(
  order: OrderRecord,
  fields: TenderFields,
  parts: readonly TenderPart[],
  context: OrderContext,
): OrderRecord {
  const tender: Tender = {
    method: fields.processor === 'cash' ? 'cash' : 'card',
    status: 'pending',
    amount: sumBy(parts, part => part.amount),
    tipAmount: 0,
    tenderedAmount: null,
    sourceTenderId: null,
    readerId: null,
    providerRef: null,
    providerTimestamp: null,
    cardBrand: null,
    cardLastDigits: null,
    receiptLines: [],
    failureReason: null,
    isOutcomeUnknown: false,
    createdBy: context.user?.id ?? null,
    createdAt: context.now.toISOString(),
    settledAt: null,
    ...fields,
  };
  const payments = parts
    .filter(part => part.amount > 0)
    .map((part): PaymentRecord => ({
      ...part,
      id: context.createId(),
      orderId: order.id,
      tenderId: tender.id,
      sourceTenderId: isOutgoingTender(tender) ? tender.sourceTenderId : null,
      method: tender.method,
      status: 'pending',
      createdAt: tender.createdAt,
    }));
  return {
    ...order,
    tenders: [...order.tenders, tender],
    payments: [...order.payments, ...payments],
  };
}
