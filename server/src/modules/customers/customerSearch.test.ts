import {beforeAll, describe, expect, it} from 'vitest';

import {createStore} from '../../../../test/api/storeFixture';
import {setUpTestServer} from '../../../test/testServer';
import {createId} from '../../database/ids';
import {insertCustomers} from './customerRepository';

const server = setUpTestServer();
let store;

async function listNames(path, query) {
  const {data} = await store.api.get(path, query);
  return data.map(customer => customer.name);
}

describe('customers', () => {
  beforeAll(async () => {
    store = await createStore(server.apiUrl);
    await store.createCustomer({
      name: 'Zoë Chen',
      email: 'zoe@gmail.com',
      phone: '+44 (0)20 7946 0018',
    });
    await store.createCustomer({
      name: 'Maya Chen',
      email: 'maya.chen@gmail.com',
      phone: '(415) 555-0134',
    });
    await store.createCustomer({name: 'Mark Mason'});
    await store.createCustomer({name: 'Colin O’Brien'});
    const otherStore = await createStore(server.apiUrl);
    await otherStore.createCustomer({name: 'Mia Chen', email: 'zoe@gmail.com'});
  });

  it.each([
    {search: 'chen', expectedNames: ['Maya Chen', 'Zoë Chen']},
    {search: 'm', expectedNames: ['Mark Mason', 'Maya Chen']},
    {search: 'chen ZOE', expectedNames: ['Zoë Chen']},
    {search: "o'brien", expectedNames: ['Colin O’Brien']},
    {search: 'co', expectedNames: ['Colin O’Brien']},
    {search: 'Maya.Chen@Gmail.com', expectedNames: ['Maya Chen']},
    {search: 'maya.chen@', expectedNames: ['Maya Chen']},
    {search: '@gmail', expectedNames: ['Maya Chen', 'Zoë Chen']},
    {search: '+1 415.555.0134', expectedNames: ['Maya Chen']},
    {
      search: '\u202a415\u2011555\u20110134\u202c',
      expectedNames: ['Maya Chen'],
    },
    {search: 'ma 0134', expectedNames: ['Maya Chen']},
    {search: '0134', expectedNames: ['Maya Chen']},
    {search: '020 7946 0018', expectedNames: ['Zoë Chen']},
    {search: '%', expectedNames: []},
  ])('matching $search are $expectedNames', async ({search, expectedNames}) => {
    expect(await listNames('/customers', {search})).toEqual(expectedNames);
  });

  it('are not repeated on the next page of a search', async () => {
    const {nextCursor} = await store.api.get('/customers', {
      search: 'ma',
      limit: 1,
    });

    expect(
      await listNames('/customers', {search: 'ma', cursor: nextCursor}),
    ).toEqual(['Maya Chen']);
  });

  it.each([
    {contact: {email: 'ZOE@gmail.com'}, expectedNames: ['Zoë Chen']},
    {contact: {phone: '+1 415 555 0134'}, expectedNames: ['Maya Chen']},
    {
      contact: {email: 'zoe@gmail.com', phone: '02079460018'},
      expectedNames: ['Zoë Chen'],
    },
    {contact: {phone: '205 555 0134'}, expectedNames: []},
  ])(
    'with the contact $contact are $expectedNames',
    async ({contact, expectedNames}) => {
      expect(await listNames('/customers/matches', contact)).toEqual(
        expectedNames,
      );
    },
  );

  it('are created once by a repeated request', async () => {
    const sendCustomer = () =>
      store.api.send(
        'POST',
        '/customers',
        {name: 'Ravi Rao'},
        {'Idempotency-Key': 'customer-1'},
      );

    await Promise.all([sendCustomer(), sendCustomer()]);

    expect(await listNames('/customers', {search: 'ravi'})).toEqual([
      'Ravi Rao',
    ]);
  });

  it('are not found by a former name', async () => {
    const {id} = await store.createCustomer({name: 'Tess Young'});

    await store.api.patch(`/customers/${id}`, {name: 'Tess Webb'});

    expect(await listNames('/customers', {search: 'young'})).toEqual([]);
  });
});

it.each([1100, 8100])(
  'finds an order among %i matching customers',
  async customerCount => {
    store = await createStore(server.apiUrl);
    const customer = await store.createCustomer();
    const item = await store.createItem();
    await store.createConfirmedOrder(item, {customerId: customer.id});
    await store.createConfirmedOrder(item);
    await insertCustomers(
      {...server.context, businessId: customer.businessId},
      Array.from({length: customerCount}, () => ({
        ...customer,
        id: createId(),
      })),
    );

    const {data} = await store.api.get('/orders', {
      locationId: store.location.id,
      search: 'maya ch',
    });

    expect(data).toMatchObject([{number: '1001'}]);
  },
);
