import type {PaymentInput} from '@dueback/domain/api/orderInputs';
import type {Order} from '@dueback/domain/api/orders';
import {useState} from 'react';

import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useIsOffline} from '../../hooks/useIsOffline';
import {
  useConfirmOrderMutation,
  useEditOrderMutation,
} from '../../services/orderActionsApi';
import {useCreatePaymentMutation} from '../../services/paymentsApi';

export interface CheckoutActions {
  takePayment(input: PaymentInput): void;
  /** For a draft on which nothing is due. */
  confirmOrder(): void;
  /** Confirms for payment at pickup, with `customerId` as the order's customer. */
  deferPayment(customerId: string): void;
  removeCoupon(): void;
  isRunning: boolean;
  isDisabled: boolean;
  /** Why the last action failed. */
  error: unknown;
}

/** The actions share one guard, so no two of them can run at once. */
export function useCheckoutActions(
  order: Order,
  onDeferred: () => void,
): CheckoutActions {
  const {id: orderId, version} = order;
  const isOffline = useIsOffline();
  const [createPayment] = useCreatePaymentMutation();
  const [confirmOrder] = useConfirmOrderMutation();
  const [editOrder] = useEditOrderMutation();
  const [error, setError] = useState<unknown>();
  const {run, isRunning} = useAsyncAction(
    (sendRequest: () => Promise<unknown>) => {
      setError(undefined);
      return sendRequest();
    },
    setError,
  );

  async function deferPayment(customerId: string): Promise<void> {
    if (customerId !== order.customerId) {
      await editOrder({orderId, version, customerId}).unwrap();
    }
    await confirmOrder({orderId, deferPayment: true}).unwrap();
    onDeferred();
  }

  return {
    takePayment: input =>
      run(() =>
        createPayment({orderId, orderVersion: version, ...input}).unwrap(),
      ),
    confirmOrder: () => run(() => confirmOrder({orderId}).unwrap()),
    deferPayment: customerId => run(() => deferPayment(customerId)),
    removeCoupon: () =>
      run(() => editOrder({orderId, version, removeCoupon: true}).unwrap()),
    isRunning,
    isDisabled: isRunning || isOffline,
    error,
  };
}
