import type {CreateOrderInput} from '@dueback/domain/api/orderInputs';
import type {Order} from '@dueback/domain/api/orders';
import {findPendingPaymentTender} from '@dueback/domain/orders/status';
import type {RentalPeriod} from '@dueback/domain/time/rentalPeriod';

import type {Cart} from '../../features/cart';
import {useAppDispatch} from '../../hooks/storeHooks';
import {useEditOrderMutation} from '../../services/orderActionsApi';
import {ordersApi, useCreateOrderMutation} from '../../services/ordersApi';
import {hasErrorCode} from '../../services/requestError';

type DraftContent = Omit<CreateOrderInput, 'locationId' | keyof RentalPeriod>;

interface DraftRequest {
  cart: Cart;
  locationId: string;
  rentalPeriod: RentalPeriod;
  /** The total that the cart shows. */
  total: number;
}

function getDraftContent(
  source: Omit<Cart, 'periodSelection' | 'draftOrderId'>,
): DraftContent {
  const {manualDiscount} = source;
  return {
    lines: source.lines.map(({itemId, qty}) => ({itemId, qty})),
    customerId: source.customer?.id ?? null,
    couponCode: source.coupon?.code ?? null,
    affiliateCode: source.affiliate?.code ?? null,
    manualDiscount: manualDiscount && {
      type: manualDiscount.type,
      value: manualDiscount.value,
    },
    notes: source.notes,
  };
}

function isReusableDraft(order: Order, {cart, total}: DraftRequest): boolean {
  return (
    order.status === 'draft' &&
    order.total === total &&
    JSON.stringify(getDraftContent({...order, ...order.terms})) ===
      JSON.stringify(getDraftContent(cart))
  );
}

/**
 * Returns a function that resolves to the order to take to Checkout. The cart's
 * previous draft is reloaded first, because a payment whose reply was lost may
 * have confirmed it or may still be pending.
 */
export function usePrepareDraft(): (request: DraftRequest) => Promise<Order> {
  const dispatch = useAppDispatch();
  const [createOrder] = useCreateOrderMutation();
  const [editOrder] = useEditOrderMutation();

  /** Resolves to null for an order that the server no longer has, as after a restore from a backup. */
  async function reloadOrder(orderId: string): Promise<Order | null> {
    try {
      return await dispatch(
        ordersApi.endpoints.getOrder.initiate(orderId, {
          subscribe: false,
          forceRefetch: true,
        }),
      ).unwrap();
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) {
        return null;
      }
      throw error;
    }
  }

  return async function prepareDraft(request) {
    const {cart, locationId, rentalPeriod} = request;
    const order = cart.draftOrderId && (await reloadOrder(cart.draftOrderId));
    if (order) {
      if (order.confirmedAt || findPendingPaymentTender(order)) {
        return order;
      }
      if (isReusableDraft(order, request)) {
        const hasSamePeriod =
          order.startAt === rentalPeriod.startAt &&
          order.endAt === rentalPeriod.endAt;
        return hasSamePeriod
          ? order
          : editOrder({
              orderId: order.id,
              version: order.version,
              ...rentalPeriod,
            }).unwrap();
      }
    }
    return createOrder({
      locationId,
      ...rentalPeriod,
      ...getDraftContent(cart),
    }).unwrap();
  };
}
