import {requireFound} from '@dueback/domain/api/errors';
import type {
  CompletePaymentInput,
  CreatePaymentInput,
} from '@dueback/domain/api/orderInputs';
import type {Order} from '@dueback/domain/api/orders';
import type {SettleOutcomeInput} from '@dueback/domain/api/readers';
import {voidPayment} from '@dueback/domain/orders/corrections';
import {
  cancelManualPayment,
  completeManualPayment,
  takePayment,
} from '@dueback/domain/orders/payments';
import {settleUnknownOutcome} from '@dueback/domain/orders/readerOutcome';
import {requirePaymentTender} from '@dueback/domain/orders/tenders';

import type {StaffContext} from '../../context';
import {findPaymentOrderId} from '../orders/orderRepository';
import {changeOrder, type OrderRule} from '../orders/orderService';
import {cancelReaderTender} from '../readers/readerCancellation';

async function changePaymentOrder(
  context: StaffContext,
  paymentId: string,
  applyRule: OrderRule<StaffContext>,
): Promise<Order> {
  const orderId = requireFound(
    await findPaymentOrderId(context, paymentId),
    'Payment',
  );
  return changeOrder(context, orderId, applyRule);
}

export function createPayment(
  context: StaffContext,
  input: CreatePaymentInput,
): Promise<Order> {
  return changeOrder(context, input.orderId, (order, orderContext) =>
    takePayment(order, input, orderContext),
  );
}

export function completePayment(
  context: StaffContext,
  paymentId: string,
  input: CompletePaymentInput,
): Promise<Order> {
  return changePaymentOrder(context, paymentId, (order, orderContext) =>
    completeManualPayment(order, {...input, paymentId}, orderContext),
  );
}

export function cancelPayment(
  context: StaffContext,
  paymentId: string,
): Promise<Order> {
  return changePaymentOrder(
    context,
    paymentId,
    (order, orderContext, transaction) => {
      const tender = requirePaymentTender(order, paymentId);
      return tender.processor === 'nexo'
        ? cancelReaderTender(transaction, order, tender, orderContext)
        : cancelManualPayment(order, {paymentId}, orderContext);
    },
  );
}

export function settlePayment(
  context: StaffContext,
  paymentId: string,
  input: SettleOutcomeInput,
): Promise<Order> {
  return changePaymentOrder(context, paymentId, (order, orderContext) =>
    settleUnknownOutcome(order, {...input, paymentId}, orderContext),
  );
}

export function voidRecordedPayment(
  context: StaffContext,
  paymentId: string,
): Promise<Order> {
  return changePaymentOrder(context, paymentId, (order, orderContext) =>
    voidPayment(order, {paymentId}, orderContext),
  );
}
