import {randomUUID} from 'node:crypto';

import type {Location} from '@dueback/domain/api/locations';
import {
  checkinSchema,
  type CreateOrderInput,
  type EditOrderInput,
} from '@dueback/domain/api/orderInputs';
import {parseInput} from '@dueback/domain/api/parseInput';
import {
  type CheckinPreview,
  previewCheckin,
} from '@dueback/domain/orders/checkin';
import type {
  OrderContext,
  StaffOrderContext,
} from '@dueback/domain/orders/context';
import {
  createCounterOrder,
  type DraftSources,
} from '@dueback/domain/orders/draft';
import {editOrder} from '@dueback/domain/orders/edit';
import {convertToRentableItem} from '@dueback/domain/orders/lines';
import {assertStockAvailable} from '@dueback/domain/orders/stockCheck';
import type {OrderRecord} from '@dueback/domain/orders/types';
import {
  formatOrderNumber,
  incrementVersion,
} from '@dueback/domain/orders/versioning';
import {deriveTotalsChanges} from '@dueback/domain/reports/totalsChanges';

import {publishOrderEvent} from './eventRoutes';
import {requireOrder} from './orderQueries';
import {type RequestContext, requireById, requireLocation} from './route';
import {getStockByItem} from './stock';
import type {MemoryStore} from './store';

export function buildOrderContext(
  store: MemoryStore,
  location: Location,
  now: Date,
): OrderContext {
  const {currency, merchantAccountType, rentalTerms} = store.business;
  return {
    now,
    user: null,
    location,
    currency,
    merchantAccountType,
    hasRentalTerms: rentalTerms !== null,
    createId: randomUUID,
  };
}

function buildStaffContext(
  context: RequestContext,
  locationId: string,
): StaffOrderContext {
  const {store, now, user} = context;
  return {
    ...buildOrderContext(store, requireLocation(context, locationId), now),
    user,
  };
}

function assertCustomerExists(
  store: MemoryStore,
  customerId: string | null | undefined,
): void {
  if (customerId) {
    requireById(store.customers, customerId, 'Customer');
  }
}

export function buildDraftSources(
  store: MemoryStore,
  locationId: string,
): DraftSources {
  const items = store.items.map(item =>
    convertToRentableItem(item, locationId),
  );
  return {items, discounts: [], coupon: undefined, affiliate: undefined};
}

export function saveOrder(
  store: MemoryStore,
  current: OrderRecord,
  orderContext: OrderContext,
): OrderRecord {
  const {id, locationId} = current;
  const previous = store.ordersById.get(id) ?? null;
  const number =
    previous?.number ?? formatOrderNumber(store.ordersById.size + 1);
  const savedOrder = incrementVersion({...current, number}, orderContext.now);
  store.ordersById.set(id, savedOrder);
  for (const change of deriveTotalsChanges(previous, current, orderContext)) {
    store.totalsChanges.push({...change, locationId});
  }
  return savedOrder;
}

export function createOrder(
  context: RequestContext,
  input: CreateOrderInput,
): OrderRecord {
  const {store} = context;
  const orderContext = buildStaffContext(context, input.locationId);
  assertCustomerExists(store, input.customerId);
  const sources = buildDraftSources(store, input.locationId);
  const order = createCounterOrder(randomUUID(), input, sources, orderContext);
  return saveOrder(store, order, orderContext);
}

/** Synchronous, so concurrent requests need no lock. */
export function changeOrder(
  context: RequestContext,
  orderId: string,
  applyRule: (
    order: OrderRecord,
    orderContext: StaffOrderContext,
  ) => OrderRecord,
): OrderRecord {
  const {store} = context;
  const previous = requireOrder(context, orderId);
  const orderContext = buildStaffContext(context, previous.locationId);
  const current = applyRule(previous, orderContext);
  if (current === previous) {
    return previous;
  }
  assertStockAvailable(
    previous,
    current,
    getStockByItem(store, current.locationId),
    orderContext,
  );
  publishOrderEvent(store, current, 'order_changed');
  return saveOrder(store, current, orderContext);
}

export function updateOrder(
  context: RequestContext,
  input: EditOrderInput,
): OrderRecord {
  const {store} = context;
  assertCustomerExists(store, input.customerId);
  return changeOrder(context, context.id, (order, orderContext) =>
    editOrder(
      order,
      input,
      buildDraftSources(store, order.locationId).items,
      orderContext,
    ),
  );
}

export function getCheckinPreview(context: RequestContext): CheckinPreview {
  const input = parseInput(checkinSchema, context.request.body);
  const order = requireOrder(context, context.id);
  return previewCheckin(
    order,
    input,
    buildStaffContext(context, order.locationId),
  );
}
