import {beforeEach, expect, it} from 'vitest';

import {createStore} from '../../../../test/api/storeFixture';
import {setUpTestServer} from '../../../test/testServer';

const server = setUpTestServer();
let store;
let body;

beforeEach(async () => {
  store = await createStore(server.apiUrl);
  body = {
    categoryId: store.category.id,
    name: 'Tandem',
    sku: 'TANDEM',
    stock: [{locationId: store.location.id, units: 3}],
    priceTiers: [{unit: 'day', amount: 2000}],
  };
});

it('makes an item rentable in one request', async () => {
  const item = await store.api.post('/items', body);

  expect(await store.createConfirmedOrder(item, {qty: 3})).toMatchObject({
    status: 'confirmed',
    total: 6000,
  });
});

it("stores nothing when the stock names another business's location", async () => {
  const otherStore = await createStore(server.apiUrl);

  const response = await store.api.send('POST', '/items', {
    ...body,
    stock: [{locationId: otherStore.location.id, units: 3}],
  });

  expect(response.status).toBe(404);
  expect((await store.api.get('/items')).data).toEqual([]);
});

it('returns the first item for a repeated idempotency key', async () => {
  const headers = {'Idempotency-Key': 'key-1'};
  const firstResponse = await store.api.send('POST', '/items', body, headers);

  const secondResponse = await store.api.send('POST', '/items', body, headers);

  expect(secondResponse.body).toEqual(firstResponse.body);
});
