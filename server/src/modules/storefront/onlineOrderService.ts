import type {CreateCustomerInput} from '@dueback/domain/api/customers';
import {
  ApiError,
  createInputError,
  requireFound,
} from '@dueback/domain/api/errors';
import type {Order} from '@dueback/domain/api/orders';
import type {
  OnlineCancellationInput,
  OnlineOrderInput,
  OnlinePaymentInput,
} from '@dueback/domain/api/storefrontInputs';
import {resolveOnlineCustomer} from '@dueback/domain/customers/onlineCustomer';
import type {OrderContext} from '@dueback/domain/orders/context';
import {cancelOnlineOrder} from '@dueback/domain/orders/onlineCancellation';
import {createOnlineOrder} from '@dueback/domain/orders/onlineDraft';
import {
  appendCouponWarning,
  recordOnlinePayment,
} from '@dueback/domain/orders/onlinePayment';
import {resolveSkus} from '@dueback/domain/orders/skuLines';
import type {OrderRecord} from '@dueback/domain/orders/types';

import type {BusinessScope} from '../../context';
import {createId} from '../../database/ids';
import {runTransaction} from '../../database/transaction';
import {lockOldestApiKey} from '../apiKeys/apiKeyRepository';
import type {StorefrontContext} from '../apiKeys/apiKeyService';
import {
  findCustomersByContact,
  insertCustomers,
  lockCustomer,
} from '../customers/customerRepository';
import {loadOrderContext} from '../orders/orderContext';
import {buildOrderResponse, getOrder} from '../orders/orderQueryService';
import {changeOrder, loadDraftSources} from '../orders/orderService';
import {type OrderChange, saveOrder} from '../orders/saveOrder';
import {findCouponByCode} from '../promotions/couponRepository';
import {deleteRejection} from './rejectionRepository';
import {
  findItemIdsBySku,
  findOrderIdByExternalRef,
} from './storefrontRepository';

async function loadRequestedOrderContext(
  context: StorefrontContext,
  locationId: string,
): Promise<OrderContext> {
  try {
    return await loadOrderContext(context, locationId);
  } catch (error) {
    throw error instanceof ApiError && error.code === 'not_found'
      ? createInputError(
          'locationId',
          `locationId: No location has the id ${locationId}`,
        )
      : error;
  }
}

/** Prices a storefront's order without storing it. */
export async function buildOnlineOrder(
  context: StorefrontContext,
  input: Omit<OnlineOrderInput, 'externalRef'> &
    Pick<OrderRecord, 'externalRef' | 'customerId'>,
): Promise<OrderChange> {
  const orderContext = await loadRequestedOrderContext(
    context,
    input.locationId,
  );
  const matches = await findItemIdsBySku(
    context,
    input.lines.map(line => line.sku),
  );
  const sources = await loadDraftSources(context, {
    ...input,
    lines: matches.map(({itemId}) => ({itemId, qty: 1})),
  });
  const request = {
    ...input,
    id: createId(),
    createdBy: context.apiKeyId,
    lines: resolveSkus(input.lines, sources.items),
  };
  const current = createOnlineOrder(request, sources, orderContext);
  return {previous: null, current, orderContext};
}

/** An existing customer keeps the name and phone number that staff have on record. */
async function findOrCreateCustomerId(
  transaction: BusinessScope,
  customer: CreateCustomerInput,
): Promise<string> {
  const [match] = await findCustomersByContact(transaction, {
    email: customer.email,
    phone: null,
  });
  if (match && (await lockCustomer(transaction, match.id))) {
    return match.id;
  }
  const id = createId();
  await insertCustomers(transaction, [
    {...customer, id, businessId: transaction.businessId},
  ]);
  return id;
}

/** Resolves to undefined when an order already has the `externalRef`. */
async function insertOnlineOrder(
  transaction: StorefrontContext,
  input: OnlineOrderInput,
): Promise<OrderRecord | undefined> {
  const {externalRef} = input;
  // Concurrent posts would otherwise each find no order and no customer, and create both.
  await lockOldestApiKey(transaction);
  await deleteRejection(transaction, {requestType: 'order', externalRef});
  if (await findOrderIdByExternalRef(transaction, externalRef)) {
    return undefined;
  }
  const customer = resolveOnlineCustomer(input);
  const customerId = customer
    ? await findOrCreateCustomerId(transaction, customer)
    : null;
  const change = await buildOnlineOrder(transaction, {...input, customerId});
  return saveOrder(transaction, change);
}

async function requireOrderId(
  scope: BusinessScope,
  externalRef: string,
): Promise<string> {
  return requireFound(
    await findOrderIdByExternalRef(scope, externalRef),
    'Order',
  );
}

export async function getOnlineOrder(
  context: StorefrontContext,
  externalRef: string,
): Promise<Order> {
  return getOrder(context, await requireOrderId(context, externalRef));
}

export async function importOnlineOrder(
  context: StorefrontContext,
  input: OnlineOrderInput,
): Promise<{order: Order; isRepeat: boolean}> {
  const record = await runTransaction(context, transaction =>
    insertOnlineOrder(transaction, input),
  );
  return record
    ? {order: await buildOrderResponse(context, record), isRepeat: false}
    : {order: await getOnlineOrder(context, input.externalRef), isRepeat: true};
}

export async function importOnlinePayment(
  context: StorefrontContext,
  externalRef: string,
  input: OnlinePaymentInput,
): Promise<Order> {
  const id = await requireOrderId(context, externalRef);
  return changeOrder(context, id, async (order, orderContext, transaction) => {
    await deleteRejection(transaction, {requestType: 'payment', externalRef});
    const coupon = order.terms.coupon
      ? await findCouponByCode(transaction, order.terms.coupon.code)
      : undefined;
    return recordOnlinePayment(
      appendCouponWarning(order, coupon, orderContext.now),
      input,
      orderContext,
    );
  });
}

export async function importOnlineCancellation(
  context: StorefrontContext,
  externalRef: string,
  input: OnlineCancellationInput,
): Promise<Order> {
  const id = await requireOrderId(context, externalRef);
  return changeOrder(context, id, async (order, orderContext, transaction) => {
    await deleteRejection(transaction, {
      requestType: 'cancellation',
      externalRef,
    });
    return cancelOnlineOrder(order, input, orderContext);
  });
}
