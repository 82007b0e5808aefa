import {beforeEach, describe, expect, it} from 'vitest';

import {buildPayment, createStore} from '../../../../test/api/storeFixture';
import {setUpTestServer} from '../../../test/testServer';

const server = setUpTestServer();
let store;
let item;

beforeEach(async () => {
  store = await createStore(server.apiUrl);
  item = await store.createItem({units: 1});
});

const sendPayment = (order, fields, headers) =>
  store.api.send('POST', '/payments', buildPayment(order, fields), headers);

describe('a race for the last unit', () => {
  it('has one paid winner among 200 parallel payments', async () => {
    const drafts = await Promise.all(
      Array.from({length: 200}, () => store.createDraft(item)),
    );

    const responses = await Promise.all(
      drafts.map(draft => sendPayment(draft)),
    );

    const orders = await Promise.all(drafts.map(store.getOrder));
    expect(responses.filter(({status}) => status === 409)).toHaveLength(199);
    expect(orders.filter(({status}) => status === 'confirmed')).toHaveLength(1);
    expect(orders.flatMap(({payments}) => payments)).toHaveLength(1);
  });

  it('tells the loser what is left of the item', async () => {
    const draft = await store.createDraft(item);
    await store.createConfirmedOrder(item);

    expect((await sendPayment(draft)).body.error).toEqual({
      code: 'insufficient_availability',
      message: 'Only 0 of City bike left for these dates.',
      details: {itemId: item.id, availableUnits: 0},
    });
  });
});

describe('a standalone card payment', () => {
  const startCardPayment = async () =>
    store.payOrder(await store.createDraft(item), {method: 'card'});

  it('reserves the stock while it is pending', async () => {
    await startCardPayment();

    expect(await store.getAvailableUnits(item)).toBe(0);
  });

  it('confirms the order when staff record the approval', async () => {
    const {payments} = await startCardPayment();

    const order = await store.api.post(`/payments/${payments[0].id}/complete`, {
      approvalCode: 'A1B2',
    });

    expect(await store.getOrder(order)).toMatchObject({
      status: 'confirmed',
      payments: [{status: 'succeeded', providerRef: 'A1B2'}],
    });
  });

  it('releases the stock when staff cancel it', async () => {
    const {payments} = await startCardPayment();

    await store.api.post(`/payments/${payments[0].id}/cancel`);

    expect(await store.getAvailableUnits(item)).toBe(1);
  });
});

describe('an idempotency key', () => {
  const headers = {'Idempotency-Key': 'key-1'};

  it('is required', async () => {
    const response = await sendPayment(await store.createDraft(item), {}, {});

    expect(response).toMatchObject({
      status: 422,
      body: {error: {details: {field: 'Idempotency-Key'}}},
    });
  });

  it('gives concurrent repeats of a part payment one effect', async () => {
    const draft = await store.createDraft(item);

    const responses = await Promise.all(
      Array.from({length: 3}, () => sendPayment(draft, {amount: 500}, headers)),
    );

    expect(responses.map(({body}) => body.balanceDue)).toEqual([
      1500, 1500, 1500,
    ]);
  });

  it('cannot be reused for another body', async () => {
    const draft = await store.createDraft(item);
    await sendPayment(draft, {amount: 500}, headers);

    const response = await sendPayment(draft, {amount: 600}, headers);

    expect(response).toMatchObject({
      status: 422,
      body: {error: {code: 'idempotency_key_reused'}},
    });
  });

  it('is not consumed by a refused request', async () => {
    const draft = await store.createDraft(item);
    await sendPayment(draft, {amount: 9000}, headers);

    expect((await sendPayment(draft, {}, headers)).body.status).toBe(
      'confirmed',
    );
  });
});
