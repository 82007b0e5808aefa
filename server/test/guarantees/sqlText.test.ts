import {beforeAll, describe, expect, it} from 'vitest';

import {createStore} from '../../../test/api/storeFixture';
import {setUpTestServer} from '../testServer';

const server = setUpTestServer();

it.each([
  "Robert'); DROP TABLE customers; --",
  "\\' OR 1=1 #",
  '? ?? :id `name` "x"',
  'NUL\u0000 SUB\u001a end',
  '𠮷田 🚲',
])('reads the name %j back unchanged', async name => {
  const store = await createStore(server.apiUrl);
  const {id} = await store.createCustomer({name});

  const customer = await store.api.get(`/customers/${id}`);

  expect(customer.name).toBe(name);
});

describe('a search', () => {
  let store;

  beforeAll(async () => {
    store = await createStore(server.apiUrl);
    const customer = await store.createCustomer({name: 'Maya'});
    await store.createConfirmedOrder(await store.createItem({name: 'Maya'}), {
      customerId: customer.id,
    });
    await store.api.post('/discounts', {
      name: 'Maya',
      type: 'percent',
      value: 5,
    });
    await store.api.post('/coupons', {code: 'MAYA', type: 'percent', value: 5});
    await store.api.post('/affiliates', {name: 'Maya', code: 'MAYA'});
  });

  describe.each([
    '/items',
    '/customers',
    '/orders',
    '/discounts',
    '/coupons',
    '/affiliates',
  ])('of %s', path => {
    const findRows = async search =>
      (await store.api.get(path, {locationId: store.location.id, search})).data;

    it('finds plain text', async () => {
      expect(await findRows('Maya')).toHaveLength(1);
    });

    it.each(['M%ya', 'M_ya', 'M\\aya', "x' OR 'x'='x"])(
      'matches %j literally',
      async search => {
        expect(await findRows(search)).toEqual([]);
      },
    );
  });
});
