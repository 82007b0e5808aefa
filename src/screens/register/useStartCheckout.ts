import {findPendingPaymentTender} from '@dueback/domain/orders/status';
import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';

import {useToast} from '../../context/ToastContext';
import type {Cart} from '../../features/cart';
import {useBusiness} from '../../hooks/sessionHooks';
import {useAppDispatch} from '../../hooks/storeHooks';
import {type AsyncAction, useAsyncAction} from '../../hooks/useAsyncAction';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsOffline} from '../../hooks/useIsOffline';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {api} from '../../services/api';
import {useGetOrderQuery} from '../../services/ordersApi';
import {useCart, useCartActions} from './cartHooks';
import {getPeriodError, isPastStart} from './periodSelection';
import type {CartQuote} from './useCartQuote';
import {useConfirmPastStart} from './useConfirmPastStart';
import {usePrepareDraft} from './usePrepareDraft';
import type {RegisterData} from './useRegisterData';

export type CheckoutStatus =
  | 'ready'
  | 'empty'
  | 'offline'
  | 'noMerchantAccount'
  | 'paymentPending'
  | 'invalidPeriod'
  | 'invalidLines';

export interface CheckoutStart extends AsyncAction<[]> {
  status: CheckoutStatus;
  isBlocked: boolean;
  /** Why the last attempt failed, until the cart changes. */
  error: unknown;
}

function useCheckoutStatus(
  data: RegisterData,
  quote: CartQuote,
): CheckoutStatus {
  const isOffline = useIsOffline();
  const {merchantAccountType} = useBusiness();
  const {currentData: draft} = useGetOrderQuery(
    useCart().draftOrderId ?? skipToken,
  );
  if (draft && findPendingPaymentTender(draft)) {
    return 'paymentPending';
  }
  if (!merchantAccountType) {
    return 'noMerchantAccount';
  }
  if (quote.lines.length === 0 || !data.itemsById) {
    return 'empty';
  }
  if (isOffline) {
    return 'offline';
  }
  if (getPeriodError(data.rentalPeriod)) {
    return 'invalidPeriod';
  }
  return quote.lines.some(line => line.errorMessage) ? 'invalidLines' : 'ready';
}

/** Turns the cart into a draft order and opens Checkout for it. */
export function useStartCheckout(
  data: RegisterData,
  quote: CartQuote,
): CheckoutStart {
  const {location, rentalPeriod, periodSelection, now} = data;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const toast = useToast();
  const {formatMoney} = useFormatters();
  const cart = useCart();
  const {updateCart} = useCartActions();
  const confirmPastStart = useConfirmPastStart();
  const prepareDraft = usePrepareDraft();
  const status = useCheckoutStatus(data, quote);
  const [failure, setFailure] = useState<{cart: Cart; error: unknown}>();

  async function confirmStart(): Promise<boolean> {
    if (
      status === 'paymentPending' ||
      periodSelection.isPastStartConfirmed ||
      !isPastStart(periodSelection.startAt, now)
    ) {
      return true;
    }
    return confirmPastStart(rentalPeriod.startAt);
  }

  async function openCheckout(): Promise<void> {
    setFailure(undefined);
    if (!(await confirmStart())) {
      return;
    }
    const {total} = quote.totals;
    const order = await prepareDraft({
      cart,
      locationId: location.id,
      rentalPeriod,
      total,
    });
    if (order.confirmedAt) {
      toast.showInfo(`This cart already became order #${order.number}.`);
    } else {
      updateCart({draftOrderId: order.id});
    }
    if (order.id !== cart.draftOrderId && order.amountDue !== quote.amountDue) {
      toast.showInfo(
        `Prices have changed. ${formatMoney(order.amountDue)} is now due.`,
      );
      dispatch(api.util.invalidateTags(['Item', 'Discount', 'Location']));
    }
    navigation.navigate('Checkout', {orderId: order.id});
  }

  const action = useAsyncAction(openCheckout, error =>
    setFailure({cart, error}),
  );
  return {
    ...action,
    status,
    isBlocked: status !== 'ready' && status !== 'paymentPending',
    error: failure?.cart === cart ? failure.error : undefined,
  };
}
