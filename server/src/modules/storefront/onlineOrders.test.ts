import {beforeEach, describe, expect, it} from 'vitest';

import {createStore} from '../../../../test/api/storeFixture';
import {createStorefront} from '../../../../test/api/storefrontFixture';
import {setUpTestServer} from '../../../test/testServer';

const server = setUpTestServer();
let store;
let item;
let storefront;

beforeEach(async () => {
  store = await createStore(server.apiUrl);
  item = await store.createItem({sku: 'BIKE'});
  storefront = await createStorefront(store, item);
});

const listOrders = async () =>
  (await store.api.get('/orders', {locationId: store.location.id})).data;
const listCustomers = async () => (await store.api.get('/customers')).data;
const listRejections = async () =>
  (await store.api.get('/rejected-online-orders')).data;
const sendConcurrently = (length, fields) =>
  Promise.all(Array.from({length}, () => storefront.sendOrder(fields)));

describe('a repeated externalRef', () => {
  it('creates one order with one customer from 50 concurrent posts', async () => {
    const responses = await sendConcurrently(50, {externalRef: 'WEB-1'});

    expect(responses.filter(({status}) => status === 201)).toHaveLength(1);
    expect(responses.filter(({status}) => status === 200)).toHaveLength(49);
    expect(await listOrders()).toHaveLength(1);
    expect(await listCustomers()).toHaveLength(1);
  });

  it('returns the first order unchanged', async () => {
    const order = await storefront.postOrder({externalRef: 'WEB-1'});

    const repeatedOrder = await storefront.postOrder({
      externalRef: 'WEB-1',
      lines: [{sku: 'OTHER', qty: 2}],
    });

    expect(repeatedOrder).toEqual(order);
  });

  it('is case-sensitive', async () => {
    await storefront.postOrder({externalRef: 'WEB-1'});

    expect((await storefront.sendOrder({externalRef: 'web-1'})).status).toBe(
      201,
    );
  });
});

describe('customers', () => {
  it('matches an e-mail address in any case', async () => {
    const customer = await store.createCustomer({email: 'maya@example.com'});

    const order = await storefront.postOrder({
      customer: {name: 'M', email: 'MAYA@example.com'},
    });

    expect(order.customerId).toBe(customer.id);
  });

  it.each([
    [{phone: 'n/a'}, {phone: null, notes: 'Phone entered online: n/a'}],
    [
      {email: 'maya@gmail'},
      {email: null, notes: 'E-mail entered online: maya@gmail'},
    ],
  ])(
    'moves the unusable %j of a paid order to the notes',
    async (contact, expectedFields) => {
      await storefront.postOrder({customer: {name: 'Maya', ...contact}});

      expect(await listCustomers()).toMatchObject([expectedFields]);
    },
  );

  it('refuses an unusable phone number on an unpaid order', async () => {
    const {body} = await storefront.sendOrder({
      customer: {name: 'Maya', phone: 'n/a'},
      payment: null,
    });

    expect(body.error.details.field).toBe('customer.phone');
  });

  it('creates one customer for concurrent orders with one address', async () => {
    await sendConcurrently(10);

    expect(await listCustomers()).toHaveLength(1);
  });
});

describe('4 units when 3 exist', () => {
  const lines = [
    {sku: 'BIKE', qty: 2},
    {sku: 'bike', qty: 2},
  ];

  it.each([8000, 0])(
    'keeps an order paid with %i, showing its shortage',
    async amount => {
      const order = await storefront.postOrder({lines, payment: {amount}});

      expect(await store.getOrder(order)).toMatchObject({
        status: 'confirmed',
        balanceDue: 0,
        hasShortage: true,
        shortages: [{itemId: item.id, shortQty: 1}],
      });
    },
  );

  it('confirms a draft once its payment arrives', async () => {
    await storefront.postOrder({externalRef: '#1/A', lines, payment: null});

    const order = await storefront.api.post('/online-orders/%231%2FA/payment', {
      amount: 8000,
    });

    expect(order).toMatchObject({status: 'confirmed', hasShortage: true});
  });

  it('refuses a deferred payment', async () => {
    const {body} = await storefront.sendOrder({
      lines,
      payment: null,
      deferPayment: true,
    });

    expect(body.error.code).toBe('insufficient_availability');
  });
});

it('lets staff find an externalRef typed in lower case', async () => {
  await storefront.postOrder({externalRef: 'WEB-1'});

  const {data} = await store.api.get('/orders', {
    locationId: store.location.id,
    search: 'web-1',
  });

  expect(data).toMatchObject([{externalRef: 'WEB-1'}]);
});

it('reserves nothing for an unpaid order', async () => {
  await storefront.postOrder({payment: null});

  expect(await store.getAvailableUnits(item, 24)).toBe(3);
});

it('records 20 concurrent copies of a payment once', async () => {
  const order = await storefront.postOrder({
    externalRef: 'WEB-1',
    payment: null,
  });

  await Promise.all(
    Array.from({length: 20}, () =>
      storefront.api.post('/online-orders/WEB-1/payment', {amount: 2000}),
    ),
  );

  expect((await store.getOrder(order)).payments).toMatchObject([
    {amount: 2000},
  ]);
});

it('warns of a coupon that became invalid before the payment arrived', async () => {
  await store.api.post('/coupons', {
    code: 'ONCE',
    type: 'fixed',
    value: 500,
    maxUses: 1,
  });
  await storefront.postOrder({
    externalRef: 'WEB-1',
    couponCode: 'ONCE',
    payment: null,
  });
  await store.createConfirmedOrder(item, {couponCode: 'ONCE'});

  const order = await storefront.api.post('/online-orders/WEB-1/payment', {
    amount: 1500,
  });

  expect(order).toMatchObject({
    status: 'confirmed',
    warnings: ['Coupon ONCE was no longer valid.'],
  });
});

it('releases the stock of a cancelled order', async () => {
  await storefront.postOrder({externalRef: 'WEB-1'});

  await storefront.api.post('/online-orders/WEB-1/cancel');

  expect(await store.getAvailableUnits(item, 24)).toBe(3);
});

describe.each([
  ['lines.0.qty', {lines: [{sku: 'BIKE', qty: 0}]}],
  ['lines.0.sku', {lines: [{sku: 'NOPE', qty: 1}]}],
  ['locationId', {locationId: 'nowhere'}],
  ['endAt', {endAt: '2020-01-01T00:00:00Z'}],
  ['payment.amount', {payment: {amount: 19.99}}],
  ['externalRef', {externalRef: ' '}],
])('an invalid %s', (field, fields) => {
  it('gets a 422 that names the field', async () => {
    expect(await storefront.sendOrder(fields)).toMatchObject({
      status: 422,
      body: {error: {details: {field}}},
    });
  });

  it('stores no order or customer', async () => {
    await storefront.sendOrder(fields);

    expect(await listOrders()).toEqual([]);
    expect(await listCustomers()).toEqual([]);
  });
});

describe('rejected orders', () => {
  const lines = [{sku: 'NOPE', qty: 1}];

  it('lists a retried order once, with its reason', async () => {
    await sendConcurrently(10, {externalRef: 'WEB-1', lines});

    expect(await listRejections()).toMatchObject([
      {
        externalRef: 'WEB-1',
        isPaid: true,
        reason: 'lines.0.sku: No item has the SKU NOPE',
      },
    ]);
  });

  it('lists a payment for an unknown order', async () => {
    await storefront.api.send('POST', '/online-orders/WEB-9/payment', {
      amount: 2000,
    });

    expect(await listRejections()).toMatchObject([
      {requestType: 'payment', externalRef: 'WEB-9'},
    ]);
  });

  it('lists a body that is not a JSON object', async () => {
    await storefront.api.send('POST', '/online-orders', 'text');

    expect(await listRejections()).toMatchObject([{externalRef: ''}]);
  });

  it('removes an order once it is accepted', async () => {
    await storefront.sendOrder({externalRef: 'WEB-1', lines});

    await storefront.postOrder({externalRef: 'WEB-1'});

    expect(await listRejections()).toEqual([]);
  });

  it('keeps the latest 50', async () => {
    await sendConcurrently(60, {lines});

    expect(await listRejections()).toHaveLength(50);
  });
});
