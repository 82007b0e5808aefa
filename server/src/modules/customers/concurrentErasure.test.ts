import {beforeEach, expect, it} from 'vitest';

import {createStore} from '../../../../test/api/storeFixture';
import {createStorefront} from '../../../../test/api/storefrontFixture';
import {countRunningStatements} from '../../../test/databaseLocks';
import {setUpTestServer} from '../../../test/testServer';
import {runTransaction} from '../../database/transaction';
import {eraseCustomerRow} from './customerRepository';

const server = setUpTestServer();
let store;
let item;
let customer;

beforeEach(async () => {
  store = await createStore(server.apiUrl);
  item = await store.createItem();
  customer = await store.createCustomer({email: 'maya@example.com'});
});

/** Commits the customer's erasure while the request waits for the customer's row. */
async function sendDuringErasure(sendRequest) {
  const {database} = server.context;
  let response;
  await runTransaction(
    {database, businessId: customer.businessId},
    async transaction => {
      await eraseCustomerRow(transaction, customer.id, new Date());
      response = sendRequest();
      await expect
        .poll(() => countRunningStatements(database, customer.id), {
          timeout: 20_000,
        })
        .toBe(1);
    },
  );
  return response;
}

it('refuses a draft for a customer who is being erased', async () => {
  const {status} = await sendDuringErasure(() =>
    store.api.send(
      'POST',
      '/orders',
      store.buildDraft(item, {customerId: customer.id}),
    ),
  );

  expect(status).toBe(404);
});

it('refuses to attach a customer who is being erased', async () => {
  const {id, version} = await store.createConfirmedOrder(item);

  const {status} = await sendDuringErasure(() =>
    store.api.send('PATCH', `/orders/${id}`, {
      version,
      customerId: customer.id,
    }),
  );

  expect(status).toBe(404);
});

it('gives an online order a new customer when its match is being erased', async () => {
  const storefront = await createStorefront(store, item);

  const order = await sendDuringErasure(() =>
    storefront.postOrder({customer: {name: 'Maya C.', email: customer.email}}),
  );

  expect((await store.getOrder(order)).customer.name).toBe('Maya C.');
});
