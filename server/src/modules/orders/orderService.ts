import {requireFound} from '@dueback/domain/api/errors';
import type {
  CheckinInput,
  CreateOrderInput,
  EditOrderInput,
  SwapInput,
} from '@dueback/domain/api/orderInputs';
import type {Order} from '@dueback/domain/api/orders';
import {
  type CheckinPreview,
  previewCheckin,
} from '@dueback/domain/orders/checkin';
import {
  createCounterOrder,
  type DraftSources,
} from '@dueback/domain/orders/draft';
import {editOrder} from '@dueback/domain/orders/edit';
import {swapUnits} from '@dueback/domain/orders/swap';
import type {OrderRecord} from '@dueback/domain/orders/types';

import type {BusinessContext, BusinessScope, StaffContext} from '../../context';
import {claimIdempotencyKey} from '../../database/idempotency';
import {createId} from '../../database/ids';
import {runTransaction} from '../../database/transaction';
import {lockCustomer} from '../customers/customerRepository';
import {findRentableItems} from '../items/itemRepository';
import {findAffiliateByCode} from '../promotions/affiliateRepository';
import {findCouponByCode} from '../promotions/couponRepository';
import {findActiveDiscounts} from '../promotions/discountRepository';
import {loadOrderContext, type OrderContextFor} from './orderContext';
import {buildOrderResponse, getOrder} from './orderQueryService';
import {lockOrder} from './orderRepository';
import {saveOrder} from './saveOrder';

/** Returns the next state of `order`, or `order` itself to change nothing. */
export type OrderRule<Context extends BusinessContext> = (
  order: OrderRecord,
  orderContext: OrderContextFor<Context>,
  transaction: Context,
) => OrderRecord | Promise<OrderRecord>;

/**
 * Locks an order, applies `applyRule` and stores the result in one transaction.
 * A repeated idempotency key changes nothing and returns the order as it is now.
 */
export async function changeOrder<Context extends BusinessContext>(
  context: Context,
  orderId: string,
  applyRule: OrderRule<Context>,
): Promise<Order> {
  const record = await runTransaction(context, async transaction => {
    const isRepeat = (await claimIdempotencyKey(transaction, orderId)) !== null;
    const previous = requireFound(
      await lockOrder(transaction, orderId),
      'Order',
    );
    const orderContext = await loadOrderContext(
      transaction,
      previous.locationId,
    );
    const current = isRepeat
      ? previous
      : await applyRule(previous, orderContext, transaction);
    return current === previous
      ? previous
      : saveOrder(transaction, {previous, current, orderContext});
  });
  return buildOrderResponse(context, record);
}

export async function loadDraftSources(
  scope: BusinessScope,
  input: Pick<
    CreateOrderInput,
    'locationId' | 'lines' | 'couponCode' | 'affiliateCode'
  >,
): Promise<DraftSources> {
  const {locationId, lines, couponCode, affiliateCode} = input;
  const itemIds = lines.map(line => line.itemId);
  const [items, discounts, coupon, affiliate] = await Promise.all([
    findRentableItems(scope, locationId, itemIds),
    findActiveDiscounts(scope),
    couponCode ? findCouponByCode(scope, couponCode) : undefined,
    affiliateCode ? findAffiliateByCode(scope, affiliateCode) : undefined,
  ]);
  return {items, discounts, coupon, affiliate};
}

/** Creates a draft. It reserves nothing until it is paid or confirmed. */
export async function createOrder(
  context: StaffContext,
  input: CreateOrderInput,
): Promise<Order> {
  // These reads take no lock, so they run concurrently instead of on the transaction's one connection.
  const [orderContext, sources] = await Promise.all([
    loadOrderContext(context, input.locationId),
    loadDraftSources(context, input),
  ]);
  const record = await runTransaction(context, async transaction => {
    const orderId = createId();
    const repeatedOrderId = await claimIdempotencyKey(transaction, orderId);
    if (repeatedOrderId) {
      return requireFound(
        await lockOrder(transaction, repeatedOrderId),
        'Order',
      );
    }
    if (input.customerId) {
      requireFound(
        await lockCustomer(transaction, input.customerId),
        'Customer',
      );
    }
    const current = createCounterOrder(orderId, input, sources, orderContext);
    return saveOrder(transaction, {previous: null, current, orderContext});
  });
  return buildOrderResponse(context, record);
}

export function updateOrder(
  context: StaffContext,
  id: string,
  input: EditOrderInput,
): Promise<Order> {
  return changeOrder(context, id, async (order, orderContext, transaction) => {
    if (input.customerId && input.customerId !== order.customerId) {
      requireFound(
        await lockCustomer(transaction, input.customerId),
        'Customer',
      );
    }
    const itemIds = (input.lines ?? []).map(line => line.itemId);
    return editOrder(
      order,
      input,
      await findRentableItems(transaction, order.locationId, itemIds),
      orderContext,
    );
  });
}

export function swapOrderUnits(
  context: StaffContext,
  id: string,
  input: SwapInput,
): Promise<Order> {
  return changeOrder(context, id, async (order, orderContext, transaction) =>
    swapUnits(
      order,
      input,
      await findRentableItems(transaction, order.locationId, [input.itemId]),
      orderContext,
    ),
  );
}

export async function getCheckinPreview(
  context: StaffContext,
  id: string,
  input: CheckinInput,
): Promise<CheckinPreview> {
  const order = await getOrder(context, id);
  return previewCheckin(
    order,
    input,
    await loadOrderContext(context, order.locationId),
  );
}
