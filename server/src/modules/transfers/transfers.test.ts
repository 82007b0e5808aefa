import {sumBy} from '@dueback/domain/collections';
import {beforeEach, describe, expect, it} from 'vitest';

import {buildPayment, createStore} from '../../../../test/api/storeFixture';
import {createStaff} from '../../../test/staffFixture';
import {setUpTestServer} from '../../../test/testServer';

const server = setUpTestServer();
let store;
let item;
let lakeside;

beforeEach(async () => {
  store = await createStore(server.apiUrl);
  item = await store.createItem({units: 3});
  lakeside = await store.createLocation({name: 'Lakeside'});
});

const buildTransfer = fields => ({
  itemId: item.id,
  sourceLocationId: store.location.id,
  destinationLocationId: lakeside.id,
  qty: 1,
  ...fields,
});
const sendTransfer = (fields, headers) =>
  store.api.send('POST', '/transfers', buildTransfer(fields), headers);
const sendStock = (units, fields, location = store.location) =>
  store.api.send('PUT', `/items/${item.id}/stock`, {
    stock: [{locationId: location.id, units}],
    ...fields,
  });
const runInParallel = (length, operation) =>
  Promise.all(Array.from({length}, () => operation()));

async function getUnits() {
  const {stock} = await store.api.get(`/items/${item.id}`);
  return [store.location, lakeside].map(
    ({id}) => stock.find(entry => entry.locationId === id)?.units ?? 0,
  );
}

it('moves units to a location that had none', async () => {
  await sendTransfer({qty: 2});

  expect(await getUnits()).toEqual([1, 2]);
});

it('records the transfer in the history', async () => {
  await sendTransfer();

  expect((await store.api.get('/transfers')).data).toMatchObject([
    {
      qty: 1,
      itemName: 'City bike',
      sourceLocationName: 'Harbor Street',
      destinationLocationName: 'Lakeside',
      createdByName: 'Ada Admin',
    },
  ]);
});

it('moves once for a repeated idempotency key', async () => {
  await runInParallel(3, () => sendTransfer({}, {'Idempotency-Key': 'key-1'}));

  expect(await getUnits()).toEqual([2, 1]);
});

it('refuses units that are not in the store, even when confirmed', async () => {
  const order = await store.createOutOrder(item, {qty: 2});
  await store.checkInOrder(order, {qty: 1, condition: 'missing'});

  const {body} = await sendTransfer({qty: 2, confirmShortage: true});

  expect(body.error.message).toBe('Only 1 in the store at Harbor Street now.');
});

it('refuses the source as the destination', async () => {
  const {status} = await sendTransfer({
    destinationLocationId: store.location.id,
  });

  expect(status).toBe(422);
});

it("refuses another business's location", async () => {
  const {location} = await createStore(server.apiUrl);

  expect(
    (await sendTransfer({destinationLocationId: location.id})).status,
  ).toBe(404);
});

it('refuses staff', async () => {
  const {api} = await createStaff(server, store);

  expect((await api.send('POST', '/transfers', buildTransfer())).status).toBe(
    403,
  );
});

describe('with every unit booked', () => {
  beforeEach(async () => {
    const customer = await store.createCustomer();
    await store.createConfirmedOrder(item, {
      qty: 2,
      startHours: 24,
      customerId: customer.id,
    });
    await store.createConfirmedOrder(item, {startHours: 25});
  });

  it('names the orders that a transfer would leave short', async () => {
    const {body} = await sendTransfer();

    expect(body.error).toMatchObject({
      code: 'shortage_unconfirmed',
      message: 'This leaves 2 orders short: #1001 (Maya Chen), #1002.',
    });
    expect(await getUnits()).toEqual([3, 0]);
  });

  it('transfers once the shortage is confirmed', async () => {
    await sendTransfer({confirmShortage: true});

    expect(await getUnits()).toEqual([2, 1]);
  });

  it('asks again before a shortage grows', async () => {
    await sendTransfer({qty: 2, confirmShortage: true});

    expect((await sendTransfer()).body.error.code).toBe('shortage_unconfirmed');
  });

  it('asks before a stock reduction', async () => {
    expect((await sendStock(2)).body.error.code).toBe('shortage_unconfirmed');
  });

  it('does not ask when a shortage shrinks', async () => {
    await sendStock(1, {confirmShortage: true});

    await sendStock(2);

    expect(await getUnits()).toEqual([2, 0]);
  });
});

describe('concurrency', () => {
  it('gives each unit to exactly one payment or transfer', async () => {
    await sendStock(8);
    const drafts = await runInParallel(8, () => store.createDraft(item));

    const responses = await Promise.all(
      drafts.flatMap(draft => [
        store.api.send('POST', '/payments', buildPayment(draft)),
        sendTransfer(),
      ]),
    );

    expect(responses.filter(({status}) => status < 300)).toHaveLength(8);
    expect(responses.filter(({status}) => status === 409)).toHaveLength(8);
    expect(sumBy(await getUnits(), units => units)).toBe(8);
  });

  it('completes transfers in opposite directions', async () => {
    await sendStock(8);
    await sendStock(8, {}, lakeside);
    const reversal = {
      sourceLocationId: lakeside.id,
      destinationLocationId: store.location.id,
    };

    const responses = await runInParallel(8, () =>
      Promise.all([sendTransfer(), sendTransfer(reversal)]),
    );

    expect(responses.flat().filter(({status}) => status === 201)).toHaveLength(
      16,
    );
    expect(await getUnits()).toEqual([8, 8]);
  });
});
