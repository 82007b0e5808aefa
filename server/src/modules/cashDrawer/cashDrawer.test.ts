import {beforeEach, describe, expect, it} from 'vitest';

import {createStore} from '../../../../test/api/storeFixture';
import {createStaff} from '../../../test/staffFixture';
import {setUpTestServer} from '../../../test/testServer';

const server = setUpTestServer();
const REPEATED_KEY = {'Idempotency-Key': 'request-1'};
let store;
let item;
let locationId;

beforeEach(async () => {
  store = await createStore(server.apiUrl);
  item = await store.createItem({units: 50});
  locationId = store.location.id;
});

const getDrawer = () => store.api.get('/cash-drawer', {locationId});
const sendMovement = (fields, headers) =>
  store.api.send(
    'POST',
    '/cash-movements',
    {locationId, type: 'paid_in', amount: 10000, reason: 'Float', ...fields},
    headers,
  );
const sendCount = (fields, headers) =>
  store.api.send(
    'POST',
    '/cash-counts',
    {
      locationId,
      previousCountId: null,
      countedAmount: 1900,
      floatAmount: 500,
      ...fields,
    },
    headers,
  );

describe('expected cash', () => {
  it('includes the amount due, not the amount tendered', async () => {
    await store.payOrder(await store.createDraft(item), {tenderedAmount: 5000});

    expect((await getDrawer()).expectedAmount).toBe(2000);
  });

  it('excludes card payments', async () => {
    const order = await store.payOrder(await store.createDraft(item), {
      method: 'card',
    });
    await store.api.post(`/payments/${order.payments[0].id}/complete`, {
      approvalCode: 'A1',
    });

    expect((await getDrawer()).expectedAmount).toBe(0);
  });

  it('falls by a returned deposit', async () => {
    await store.checkInOrder(
      await store.createOutOrder(await store.createItem({depositAmount: 5000})),
    );

    expect(await getDrawer()).toMatchObject({
      receivedAmount: 7000,
      refundedAmount: 5000,
      expectedAmount: 2000,
    });
  });

  it('follows movements in either direction', async () => {
    await sendMovement();
    await sendMovement({type: 'paid_out', amount: 1250});

    expect(await getDrawer()).toMatchObject({
      paidInAmount: 10000,
      paidOutAmount: 1250,
      expectedAmount: 8750,
    });
  });

  it('includes a repeated movement once', async () => {
    await Promise.all([
      sendMovement({}, REPEATED_KEY),
      sendMovement({}, REPEATED_KEY),
    ]);

    expect((await getDrawer()).expectedAmount).toBe(10000);
  });

  it("excludes another location's cash", async () => {
    await store.createConfirmedOrder(item);
    await sendMovement();
    const {id} = await store.createLocation({name: 'Lakeside'});

    expect(
      (await store.api.get('/cash-drawer', {locationId: id})).expectedAmount,
    ).toBe(0);
  });
});

describe('a cash count', () => {
  beforeEach(async () => {
    await store.createConfirmedOrder(item);
  });

  it('records the difference', async () => {
    await sendCount();

    expect(
      (await store.api.get('/cash-counts', {locationId})).data,
    ).toMatchObject([
      {
        expectedAmount: 2000,
        countedAmount: 1900,
        difference: -100,
        floatAmount: 500,
        userName: 'Ada Admin',
      },
    ]);
  });

  it('starts the next period from its float', async () => {
    await sendMovement();
    await sendCount();
    await store.createConfirmedOrder(item);

    expect(await getDrawer()).toMatchObject({
      openingFloat: 500,
      expectedAmount: 2500,
      movements: [],
    });
  });

  it('follows the previous count', async () => {
    const firstCount = (await sendCount()).body;

    expect(
      (await sendCount({previousCountId: firstCount.id, countedAmount: 600}))
        .body.difference,
    ).toBe(100);
  });

  it('keeps the movements that it included', async () => {
    await sendMovement();
    const {id} = (await sendCount()).body;
    await sendMovement({reason: 'Coins'});

    expect((await store.api.get(`/cash-counts/${id}`)).movements).toMatchObject(
      [{reason: 'Float'}],
    );
  });

  it('is returned again for a repeated request', async () => {
    const {body} = await sendCount({}, REPEATED_KEY);

    expect(await sendCount({}, REPEATED_KEY)).toMatchObject({
      status: 201,
      body,
    });
  });

  it('succeeds on one of two tablets', async () => {
    const responses = await Promise.all([sendCount(), sendCount()]);

    expect(responses.map(({status}) => status).sort()).toEqual([201, 409]);
  });

  it('changes nothing when the expected cash is stale', async () => {
    const response = await sendCount({expectedAmount: 0});

    expect(response.body.error.code).toBe('stale_version');
    expect(await getDrawer()).toMatchObject({
      expectedAmount: 2000,
      lastCount: null,
    });
  });

  it('refuses a float above the counted cash', async () => {
    expect(
      (await sendCount({floatAmount: 1901})).body.error.details.field,
    ).toBe('floatAmount');
  });

  it('shares 20 racing sales with the next period exactly once', async () => {
    const drafts = await Promise.all(
      Array.from({length: 20}, () => store.createDraft(item)),
    );
    const payments = drafts.map(draft => store.payOrder(draft));

    const count = (await sendCount()).body;
    await Promise.all(payments);

    expect(count.receivedAmount + (await getDrawer()).receivedAmount).toBe(
      42000,
    );
  });

  it('is hidden from staff of another location', async () => {
    const {id} = (await sendCount()).body;
    const location = await store.createLocation({name: 'Lakeside'});
    const {api} = await createStaff(server, store, {
      locationIds: [location.id],
    });

    expect((await api.send('GET', `/cash-counts/${id}`)).status).toBe(403);
  });
});
