import {beforeAll, describe, expect, it} from 'vitest';

import {createStore} from '../../../../test/api/storeFixture';
import {setUpTestServer} from '../../../test/testServer';

const server = setUpTestServer();
let store;

beforeAll(async () => {
  store = await createStore(server.apiUrl);
  const item = await store.createItem({units: 10});
  const customer = await store.createCustomer({
    name: 'Zoë O’Brien',
    email: 'zoe.ob@example.com',
    phone: '(202) 555-0101',
  });
  await store.createConfirmedOrder(item, {
    startHours: 24,
    customerId: customer.id,
  }); // 1001
  await store.createOutOrder(item); // 1002
  await store.createOutOrder(item, {startHours: -9, endHours: -1}); // 1003
  await store.createConfirmedOrder(item, {startHours: -9, endHours: -2}); // 1004
  await store.checkInOrder(await store.createOutOrder(item)); // 1005
  await store.api.post(
    `/orders/${(await store.createConfirmedOrder(item)).id}/cancel`,
  ); // 1006
  await store.createDraft(item); // 1007
  await store.payOrder(await store.createDraft(item), {method: 'card'}); // 1008
});

async function listOrderNumbers(query) {
  const {data} = await store.api.get('/orders', {
    locationId: store.location.id,
    ...query,
  });
  return data.map(order => order.number);
}

describe('tabs', () => {
  it.each([
    {statusFilter: 'upcoming', expected: ['1008', '1001']},
    {statusFilter: 'out', expected: ['1002']},
    {statusFilter: 'overdue', expected: ['1004', '1003']},
    {statusFilter: 'completed', expected: ['1005']},
    {statusFilter: 'cancelled', expected: ['1006']},
    {statusFilter: 'returnable', expected: ['1003', '1002']},
    {statusFilter: 'unsettled', expected: ['1008']},
  ])('lists $expected as $statusFilter', async ({statusFilter, expected}) => {
    expect(await listOrderNumbers({statusFilter})).toEqual(expected);
  });

  it('counts the active tabs', async () => {
    const counts = await store.api.get('/orders/counts', {
      locationId: store.location.id,
    });

    expect(counts).toEqual({upcoming: 2, out: 1, overdue: 2});
  });

  it('continues from the cursor', async () => {
    const query = {
      locationId: store.location.id,
      statusFilter: 'upcoming',
      limit: 1,
    };
    const {nextCursor} = await store.api.get('/orders', query);

    expect(await listOrderNumbers({...query, cursor: nextCursor})).toEqual([
      '1001',
    ]);
  });
});

it('flags only the short orders among several for one item', async () => {
  const {api, location, createItem, createConfirmedOrder} = await createStore(
    server.apiUrl,
  );
  const item = await createItem({units: 2});
  await createConfirmedOrder(item, {startHours: 24});
  await createConfirmedOrder(item, {startHours: 72, qty: 2});
  await api.put(`/items/${item.id}/stock`, {
    stock: [{locationId: location.id, units: 1}],
    confirmShortage: true,
  });

  const {data} = await api.get('/orders', {
    locationId: location.id,
    statusFilter: 'upcoming',
  });

  expect(data.map(order => order.hasShortage)).toEqual([false, true]);
});

describe('search', () => {
  it.each([
    '1001',
    '#1001',
    'zoe',
    "o'brien zo",
    'ZOE.OB@example.com',
    '+1 202 555 0101',
    '555-01',
  ])('finds the order by %s', async search => {
    expect(await listOrderNumbers({search})).toEqual(['1001']);
  });

  it('does not treat a percent sign as a wildcard', async () => {
    expect(await listOrderNumbers({search: '%'})).toEqual([]);
  });
});
