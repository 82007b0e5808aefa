import {beforeEach, describe, expect, it} from 'vitest';

import {createStore} from '../../../../test/api/storeFixture';
import {createStaff} from '../../../test/staffFixture';
import {setUpTestServer} from '../../../test/testServer';

const DISCOUNT = {name: 'Summer', type: 'percent', value: 10};
const COUPON = {code: 'SAVE10', type: 'percent', value: 10};
const AFFILIATE = {name: 'Hotel Miramar', code: 'HOTEL', commissionPct: 5};

const server = setUpTestServer();
let store;

beforeEach(async () => {
  store = await createStore(server.apiUrl);
});

const confirmWeekOrder = async fields =>
  store.createConfirmedOrder(await store.createItem(), {
    endHours: 168,
    ...fields,
  });
const listPromotions = async (path, query) =>
  (await store.api.get(path, query)).data;

describe.each([
  {
    path: '/discounts',
    body: DISCOUNT,
    orderFields: {},
    changes: {value: 50},
    results: {orderCount: 1, netSales: 9000, cost: 1000},
  },
  {
    path: '/coupons',
    body: COUPON,
    orderFields: {couponCode: ' save10 '},
    changes: {value: 50},
    results: {orderCount: 1, netSales: 9000, cost: 1000},
  },
  {
    path: '/affiliates',
    body: AFFILIATE,
    orderFields: {affiliateCode: ' hotel '},
    changes: {commissionPct: 50},
    results: {orderCount: 1, netSales: 10000, cost: 500},
  },
])('$path', ({path, body, orderFields, changes, results}) => {
  let promotion;
  let resourcePath;

  beforeEach(async () => {
    promotion = await store.api.post(path, body);
    resourcePath = `${path}/${promotion.id}`;
  });

  it('keeps the fields that an update omits', async () => {
    await store.api.patch(resourcePath, changes);

    expect(await listPromotions(path)).toMatchObject([
      {...promotion, ...changes},
    ]);
  });

  it('lists the results of a confirmed order', async () => {
    await confirmWeekOrder(orderFields);

    expect(await listPromotions(path)).toMatchObject([{results}]);
  });

  it('takes a cancelled order out of the results', async () => {
    const order = await confirmWeekOrder(orderFields);

    await store.api.post(`/orders/${order.id}/cancel`);

    expect(await listPromotions(path)).toMatchObject([
      {results: {orderCount: 0, netSales: 0, cost: 0}},
    ]);
  });

  it('leaves an order unchanged when the terms change', async () => {
    const order = await store.getOrder(await confirmWeekOrder(orderFields));

    await store.api.patch(resourcePath, changes);

    expect(await store.getOrder(order)).toEqual(order);
  });

  it('deletes an unused promotion', async () => {
    await store.api.delete(resourcePath);

    expect(await listPromotions(path)).toEqual([]);
  });

  it('deactivates a deleted promotion that an order used', async () => {
    await confirmWeekOrder(orderFields);

    await store.api.delete(resourcePath);

    expect(await listPromotions(path)).toMatchObject([{active: false}]);
  });

  it('matches a percent sign in a search literally', async () => {
    expect(await listPromotions(path, {search: '%'})).toEqual([]);
  });

  it('is forbidden to staff', async () => {
    const staff = await createStaff(server, store);

    expect((await staff.api.send('GET', path)).status).toBe(403);
  });

  it.each(['PATCH', 'DELETE'])(
    "answers another business's %s with 404",
    async method => {
      const otherStore = await createStore(server.apiUrl);

      expect((await otherStore.api.send(method, resourcePath, {})).status).toBe(
        404,
      );
    },
  );
});

it('credits each stacked promotion with only its own discount', async () => {
  await store.api.post('/discounts', DISCOUNT);
  await store.api.post('/coupons', COUPON);

  await confirmWeekOrder({couponCode: 'SAVE10'});

  expect(await listPromotions('/discounts')).toMatchObject([
    {results: {cost: 1000}},
  ]);
  expect(await listPromotions('/coupons')).toMatchObject([
    {results: {cost: 900}},
  ]);
});

it('pages through coupons by code', async () => {
  await store.api.post('/coupons', {...COUPON, code: 'B'});
  await store.api.post('/coupons', {...COUPON, code: 'A'});

  const {nextCursor} = await store.api.get('/coupons', {limit: 1});

  expect(await listPromotions('/coupons', {cursor: nextCursor})).toMatchObject([
    {code: 'B'},
  ]);
});

describe.each([
  ['/coupons', COUPON],
  ['/affiliates', AFFILIATE],
])('a code of %s', (path, body) => {
  it('is stored trimmed, in upper case', async () => {
    const promotion = await store.api.post(path, {...body, code: ' spring '});

    expect(promotion.code).toBe('SPRING');
  });

  it('is refused when it differs from another only in case', async () => {
    await store.api.post(path, {...body, code: 'SPRING'});

    const response = await store.api.send('POST', path, {
      ...body,
      code: 'spring',
    });

    expect(response.body.error).toMatchObject({
      code: 'duplicate_value',
      details: {field: 'code'},
    });
  });

  it("may equal another business's code", async () => {
    const otherStore = await createStore(server.apiUrl);
    await otherStore.api.post(path, body);

    expect((await store.api.send('POST', path, body)).status).toBe(201);
  });
});

it.each([
  [
    'a percentage above 100',
    '/coupons',
    {...COUPON, type: 'fixed', value: 5000},
    {type: 'percent'},
    'value',
  ],
  [
    'a fraction of a minor unit',
    '/discounts',
    {...DISCOUNT, value: 7.5},
    {type: 'fixed'},
    'value',
  ],
  [
    'an end before the start',
    '/discounts',
    {...DISCOUNT, endsAt: '2027-06-01T00:00:00Z'},
    {startsAt: '2027-07-01T00:00:00Z'},
    'endsAt',
  ],
])(
  'refuses an update that results in %s',
  async (_name, path, body, changes, field) => {
    const {id} = await store.api.post(path, body);

    const response = await store.api.send('PATCH', `${path}/${id}`, changes);

    expect(response.body.error).toMatchObject({
      code: 'invalid_input',
      details: {field},
    });
  },
);
