import {randomUUID} from 'node:crypto';

import {HOUR_MS} from '@dueback/domain/time/constants';

import {ApiClient} from '../../dev/apiClient';
import {SETUP_CODE} from '../../dev/serverEnvironment';

export const PASSWORD = 'correct horse battery';
const DEFAULT_PRICE_TIERS = {hour: 500, day: 2000, week: 10000};

export function createEmailAddress() {
  return `${randomUUID()}@example.com`;
}

/** Creates a business that has only its Admin. */
export async function createEmptyBusiness(apiUrl, fields = {}) {
  const login = await new ApiClient(apiUrl).post('/businesses', {
    setupCode: SETUP_CODE,
    name: 'Lakeside Rentals',
    currency: 'USD',
    admin: {
      email: createEmailAddress(),
      password: PASSWORD,
      displayName: 'Ada Admin',
    },
    ...fields,
  });
  return {login, api: new ApiClient(apiUrl, login.accessToken)};
}

/**
 * Creates a business with one location in UTC without tax, one category and a
 * standalone merchant account. Its functions act as the Admin, over HTTP.
 */
export async function createStore(
  apiUrl,
  locationFields = {},
  businessFields = {},
) {
  const {api, login} = await createEmptyBusiness(apiUrl, businessFields);
  const creationMs = Date.parse(login.business.createdAt);

  const createLocation = fields =>
    api.post('/locations', {
      name: 'Harbor Street',
      timezone: 'UTC',
      readerId: `reader-${randomUUID()}`,
      ...fields,
    });
  const location = await createLocation(locationFields);
  const category = await api.post('/categories', {
    name: 'Bikes',
    icon: 'bicycle',
  });
  await api.put('/merchant-account', {
    type: 'standalone',
    merchantAccountId: 'MID-1',
  });

  /** Returns the instant `hours` after the store was created, by the server's clock. */
  const getInstant = hours =>
    new Date(creationMs + hours * HOUR_MS).toISOString();

  async function createItem({
    units = 3,
    priceTiers = DEFAULT_PRICE_TIERS,
    ...fields
  } = {}) {
    const {id} = await api.post('/items', {
      categoryId: category.id,
      name: 'City bike',
      sku: randomUUID().slice(0, 8),
      ...fields,
    });
    await api.put(`/items/${id}/stock`, {
      stock: [{locationId: location.id, units}],
    });
    return api.put(`/items/${id}/price-tiers`, {
      priceTiers: Object.entries(priceTiers).map(([unit, amount]) => ({
        locationId: null,
        unit,
        amount,
      })),
    });
  }

  const buildDraft = (
    item,
    {qty = 1, startHours = 0, endHours = startHours + 24, ...fields} = {},
  ) => ({
    locationId: location.id,
    startAt: getInstant(startHours),
    endAt: getInstant(endHours),
    lines: [{itemId: item.id, qty}],
    ...fields,
  });

  const createDraft = (item, options) =>
    api.post('/orders', buildDraft(item, options));

  const payOrder = (order, fields = {}) =>
    api.post('/payments', buildPayment(order, fields));

  const createConfirmedOrder = async (item, options) =>
    payOrder(await createDraft(item, options));

  async function createOutOrder(item, options) {
    const order = await createConfirmedOrder(item, options);
    return api.post(`/orders/${order.id}/handover`);
  }

  const checkInOrder = (order, fields = {}) =>
    api.post(`/orders/${order.id}/checkin`, buildCheckin(order, fields));

  async function getAvailableUnits(
    item,
    startHours = 0,
    endHours = startHours + 24,
  ) {
    const {data} = await api.get('/availability', {
      locationId: location.id,
      itemId: item.id,
      from: getInstant(startHours),
      to: getInstant(endHours),
    });
    return data[0].availableUnits;
  }

  return {
    api,
    login,
    location,
    category,
    getInstant,
    createLocation,
    createItem,
    buildDraft,
    createDraft,
    payOrder,
    createConfirmedOrder,
    createOutOrder,
    checkInOrder,
    getAvailableUnits,
    getOrder: order => api.get(`/orders/${order.id}`),
    createCustomer: fields =>
      api.post('/customers', {name: 'Maya Chen', ...fields}),
  };
}

/** Returns the body that pays all that is due on `order`, by default in cash. */
export function buildPayment(order, fields = {}) {
  return {
    orderId: order.id,
    method: 'cash',
    amount: order.amountDue,
    ...fields,
  };
}

/** Returns the body that checks in `qty` units of each line, by default all that are out. */
export function buildCheckin(order, {qty, condition = 'ok', ...fields} = {}) {
  const lines = order.lines.map(line => ({
    orderLineId: line.id,
    qty: qty ?? line.qty - line.returnedQty,
    condition,
  }));
  return {lines, ...fields};
}
