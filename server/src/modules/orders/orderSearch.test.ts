import {beforeAll, describe, expect, it} from 'vitest';

import {createStore} from '../../../../test/api/storeFixture';
import {setUpTestServer} from '../../../test/testServer';
import {createId} from '../../database/ids';
import {insertCustomers} from '../customers/customerRepository';

const server = setUpTestServer();

/** Each has 30 terms that start with "ma", and no order. */
function insertMatchingCustomers(businessId, customerCount) {
  const name = Array.from({length: 30}, (_, index) => `ma${index}`).join(' ');
  return insertCustomers(
    {database: server.context.database, businessId},
    Array.from({length: customerCount}, () => ({
      id: createId(),
      businessId,
      name,
    })),
  );
}

// The number of matching terms selects the query plan.
describe.each([
  {termCount: 30, customerCount: 1},
  {termCount: 3000, customerCount: 100},
  {termCount: 9000, customerCount: 300},
])('a search that matches $termCount other terms', ({customerCount}) => {
  let store;
  let kayak;

  beforeAll(async () => {
    store = await createStore(server.apiUrl);
    await insertMatchingCustomers(store.login.business.id, customerCount);
    const bike = await store.createItem({units: 10});
    kayak = await store.createItem({units: 10});
    const {id: customerId} = await store.createCustomer({name: 'Maya Chen'});
    const otherCustomer = await store.createCustomer({name: 'Ben Olsen'});
    await store.createOutOrder(kayak, {endHours: 1, customerId}); // 1001
    await store.createConfirmedOrder(bike, {startHours: 2, customerId}); // 1002
    await store.createConfirmedOrder(bike, {startHours: 3, customerId}); // 1003
    await store.createConfirmedOrder(bike, {customerId: otherCustomer.id});
    await store.createDraft(bike, {startHours: 4, customerId});
  });

  const searchOrders = query =>
    store.api.get('/orders', {
      locationId: store.location.id,
      search: 'ma',
      ...query,
    });

  const listOrderNumbers = async query =>
    (await searchOrders(query)).data.map(order => order.number);

  it('lists the matching orders, latest first', async () => {
    expect(await listOrderNumbers()).toEqual(['1003', '1002', '1001']);
  });

  it('continues from the cursor', async () => {
    const {nextCursor} = await searchOrders({limit: 2});

    expect(await listOrderNumbers({limit: 1, cursor: nextCursor})).toEqual([
      '1001',
    ]);
  });

  it('lists the matches of the Upcoming tab earliest first', async () => {
    expect(await listOrderNumbers({statusFilter: 'upcoming'})).toEqual([
      '1002',
      '1003',
    ]);
  });

  it('applies the item filter before the limit', async () => {
    expect(await listOrderNumbers({limit: 1, itemId: kayak.id})).toEqual([
      '1001',
    ]);
  });
});

it("does not find another business's order by its number", async () => {
  const otherStore = await createStore(server.apiUrl);
  await otherStore.createConfirmedOrder(await otherStore.createItem());
  const {api, location} = await createStore(server.apiUrl);

  const page = await api.get('/orders', {
    locationId: location.id,
    search: '1001',
  });

  expect(page.data).toEqual([]);
});
