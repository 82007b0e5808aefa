import {beforeEach, expect, it} from 'vitest';

import {createStore} from '../../../../test/api/storeFixture';
import {createStorefront} from '../../../../test/api/storefrontFixture';
import {createStaff} from '../../../test/staffFixture';
import {setUpTestServer} from '../../../test/testServer';

const server = setUpTestServer({RATE_LIMIT_PER_MINUTE: '40'});
let store;
let item;
let storefront;

beforeEach(async () => {
  store = await createStore(server.apiUrl);
  item = await store.createItem({sku: 'BIKE'});
  storefront = await createStorefront(store, item);
});

const getStatus = async api =>
  (await api.send('GET', '/storefront/locations')).status;

it("hides another business's order", async () => {
  await storefront.postOrder({externalRef: 'WEB-1'});
  const {api} = await createStorefront(await createStore(server.apiUrl));

  expect((await api.send('GET', '/online-orders/WEB-1')).status).toBe(404);
});

it("refuses an order for another business's location", async () => {
  const {api} = await createStorefront(await createStore(server.apiUrl));

  const {body} = await api.send(
    'POST',
    '/online-orders',
    storefront.buildOrder(),
  );

  expect(body.error.details.field).toBe('locationId');
});

it('refuses a revoked key at once', async () => {
  await store.api.delete(`/api-keys/${storefront.apiKey.id}`);

  expect(await getStatus(storefront.api)).toBe(401);
});

it("does not revoke another business's key", async () => {
  const {api} = await createStore(server.apiUrl);

  expect(
    (await api.send('DELETE', `/api-keys/${storefront.apiKey.id}`)).status,
  ).toBe(404);
});

it('lets only an Admin create a key', async () => {
  const {api} = await createStaff(server, store);

  expect((await api.send('POST', '/api-keys', {name: 'Shop'})).status).toBe(
    403,
  );
});

it('does not store the key itself', async () => {
  const rows = await server.context.database
    .selectFrom('apiKeys')
    .selectAll()
    .execute();

  expect(JSON.stringify(rows)).not.toContain(storefront.apiKey.key.slice(-16));
});

it('lists a used key without its secret', async () => {
  const {key, ...fields} = storefront.apiKey;
  await getStatus(storefront.api);

  const {data} = await store.api.get('/api-keys');

  expect(data).toEqual([{...fields, lastUsedAt: expect.any(String)}]);
});

it('limits the request rate of each key separately', async () => {
  const otherStorefront = await createStorefront(store);
  await Promise.all(Array.from({length: 40}, () => getStatus(storefront.api)));

  expect(await getStatus(storefront.api)).toBe(429);
  expect(await getStatus(otherStorefront.api)).toBe(200);
});
