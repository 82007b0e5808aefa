import {beforeEach, expect, it} from 'vitest';

import {createStore} from '../../../../test/api/storeFixture';
import {setUpTestServer} from '../../../test/testServer';

const server = setUpTestServer();
let store;

beforeEach(async () => {
  store = await createStore(server.apiUrl, {taxRatePct: 8.875});
});

it('reads a completed order back as it was stored', async () => {
  const item = await store.createItem({name: 'Vélo 🚲', depositAmount: 5000});
  const outOrder = await store.createOutOrder(item, {
    startHours: -27,
    endHours: -3,
  });

  const order = await store.checkInOrder(outOrder, {
    condition: 'damaged',
    damageFee: 1000,
  });

  expect(await store.getOrder(order)).toEqual(order);
});

it('removes a line that an edit drops', async () => {
  const bike = await store.createItem();
  const helmet = await store.createItem({name: 'Helmet'});
  const helmetLine = {itemId: helmet.id, qty: 1};
  const order = await store.createConfirmedOrder(bike, {
    lines: [{itemId: bike.id, qty: 1}, helmetLine],
  });

  await store.api.patch(`/orders/${order.id}`, {
    version: order.version,
    lines: [helmetLine],
  });

  expect((await store.getOrder(order)).lines).toMatchObject([{name: 'Helmet'}]);
});

it('leaves an order as it was after a refused change', async () => {
  const item = await store.createItem({units: 1});
  const order = await store.createConfirmedOrder(item);

  const response = await store.api.send('PATCH', `/orders/${order.id}`, {
    version: order.version,
    lines: [{itemId: item.id, qty: 2}],
  });

  expect(response.status).toBe(409);
  expect(await store.getOrder(order)).toEqual(order);
});

it('accepts one of two concurrent edits of the same version', async () => {
  const order = await store.createConfirmedOrder(await store.createItem());
  const extendOrder = hours =>
    store.api.send('PATCH', `/orders/${order.id}`, {
      version: order.version,
      endAt: store.getInstant(hours),
    });

  const responses = await Promise.all([extendOrder(48), extendOrder(72)]);

  expect(responses.map(({status}) => status).sort()).toEqual([200, 409]);
});

it('creates one order for a repeated idempotency key', async () => {
  const item = await store.createItem();
  const body = {
    locationId: store.location.id,
    startAt: store.getInstant(0),
    endAt: store.getInstant(1),
    lines: [{itemId: item.id, qty: 1}],
  };
  const createOrder = () =>
    store.api.send('POST', '/orders', body, {'Idempotency-Key': 'key-1'});

  const responses = await Promise.all([createOrder(), createOrder()]);

  expect(responses.map(response => response.body.number)).toEqual([
    '1001',
    '1001',
  ]);
});

it('hides an order from another business', async () => {
  const order = await store.createDraft(await store.createItem());
  const otherStore = await createStore(server.apiUrl);

  expect((await otherStore.api.send('GET', `/orders/${order.id}`)).status).toBe(
    404,
  );
});
