import type {CreateOrderInput} from '@dueback/domain/api/orderInputs';
import type {Order} from '@dueback/domain/api/orders';
import {findPendingPaymentTender} from '@dueback/domain/orders/status';
import type {RentalPeriod} from '@dueback/domain/time/rentalPeriod';

import type {Cart} from '../../features/cart';
import {useAppDispatch} from '../../hooks/storeHooks';
import {useEditOrderMutation} from '../../services/orderActionsApi';
import {ordersApi, useCreateOrderMutation} from '../../services/ordersApi';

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

  return async function prepareDraft(request) {
    const {cart, locationId, rentalPeriod} = request;
    if (cart.draftOrderId) {
      const order = await dispatch(
        ordersApi.endpoints.getOrder.initiate(cart.draftOrderId, {
          subscribe: false,
          forceRefetch: true,
        }),
      ).unwrap();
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
