import {requireFound} from '@dueback/domain/api/errors';
import type {Order} from '@dueback/domain/api/orders';
import {calculateChange} from '@dueback/domain/orders/payments';
import type {Tender} from '@dueback/domain/orders/types';

/** Returns the most recent attempt to pay, whatever its status. */
export function findLatestPaymentTender(order: Order): Tender | undefined {
  return order.tenders.filter(({type}) => type === 'payment').at(-1);
}

/** The API addresses a tender through any one of its payments. */
export function getTenderPaymentId(order: Order, tender: Tender): string {
  return requireFound(
    order.payments.find(({tenderId}) => tenderId === tender.id),
    'Payment',
  ).id;
}

export function getTenderChange(tender: Tender | undefined): number {
  return tender?.tenderedAmount
    ? calculateChange(tender.amount, tender.tenderedAmount)
    : 0;
}
