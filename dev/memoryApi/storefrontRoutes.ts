import {randomUUID} from 'node:crypto';

import {ApiError, createInputError} from '@dueback/domain/api/errors';
import {parseInput} from '@dueback/domain/api/parseInput';
import {storefrontOrderSchema} from '@dueback/domain/api/storefront';
import {
  type OnlineOrderInput,
  onlineOrderSchema,
} from '@dueback/domain/api/storefrontInputs';
import {resolveOnlineCustomer} from '@dueback/domain/customers/onlineCustomer';
import {createOnlineOrder} from '@dueback/domain/orders/onlineDraft';
import {resolveSkus} from '@dueback/domain/orders/skuLines';
import {assertStockAvailable} from '@dueback/domain/orders/stockCheck';
import type {OrderRecord} from '@dueback/domain/orders/types';
import {Router} from 'express';

import {publishOrderEvent} from './eventRoutes';
import {buildOrderResponse} from './orderQueries';
import {buildDraftSources, buildOrderContext, saveOrder} from './orderService';
import {getStockByItem} from './stock';
import type {MemoryStore} from './store';

export const STOREFRONT_API_KEY = 'dev-storefront-key';

function importOrder(
  store: MemoryStore,
  input: OnlineOrderInput,
  now: Date,
): OrderRecord {
  const location = store.locations.find(({id}) => id === input.locationId);
  if (!location) {
    throw createInputError(
      'locationId',
      `locationId: No location has the id ${input.locationId}`,
    );
  }
  const contact = resolveOnlineCustomer(input);
  const knownCustomer = store.customers.find(
    ({email}) => email && email === contact?.email,
  );
  const customer =
    knownCustomer ??
    (contact && {...contact, id: randomUUID(), businessId: store.business.id});
  const orderContext = buildOrderContext(store, location, now);
  const sources = buildDraftSources(store, location.id);
  const request = {
    ...input,
    id: randomUUID(),
    createdBy: 'storefront',
    customerId: customer?.id ?? null,
    lines: resolveSkus(input.lines, sources.items),
  };
  const order = createOnlineOrder(request, sources, orderContext);
  if (!input.payment) {
    assertStockAvailable(
      null,
      order,
      getStockByItem(store, location.id),
      orderContext,
    );
  }
  if (customer && !knownCustomer) {
    store.customers.push(customer);
  }
  publishOrderEvent(store, order, 'online_order_created');
  return saveOrder(store, order, orderContext);
}

export function createStorefrontRouter(store: MemoryStore): Router {
  return Router().post('/online-orders', (request, response) => {
    if (request.get('Authorization') !== `Bearer ${STOREFRONT_API_KEY}`) {
      throw new ApiError(
        'unauthenticated',
        `Send the header "Authorization: Bearer ${STOREFRONT_API_KEY}".`,
      );
    }
    const input = parseInput(onlineOrderSchema, request.body);
    const now = new Date();
    const existingOrder = [...store.ordersById.values()].find(
      ({externalRef}) => externalRef === input.externalRef,
    );
    const order = buildOrderResponse(
      {store, now},
      existingOrder ?? importOrder(store, input, now),
    );
    response
      .status(existingOrder ? 200 : 201)
      .json(storefrontOrderSchema.parse(order));
  });
}
