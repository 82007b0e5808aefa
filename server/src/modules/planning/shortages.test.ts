import {HOUR_MS} from '@dueback/domain/time/constants';
import {beforeEach, describe, expect, it} from 'vitest';

import {
  createDowntime,
  createStockedLocation,
  setUnits,
} from '../../../../test/api/planningFixture';
import {createStore} from '../../../../test/api/storeFixture';
import {createStorefront} from '../../../../test/api/storefrontFixture';
import {setUpTestServer} from '../../../test/testServer';

const server = setUpTestServer();
let store;
let item;
let order;

beforeEach(async () => {
  store = await createStore(server.apiUrl);
  item = await store.createItem({units: 2, depositAmount: 5000});
  order = await store.createConfirmedOrder(item, {qty: 2, startHours: 1});
});

const listShortOrders = async filter =>
  (
    await store.api.get('/shortages', {
      locationId: store.location.id,
      ...filter,
    })
  ).data;
const getCauses = async () => (await listShortOrders())[0].shortages[0].causes;
const getFixes = () =>
  store.api.get(`/orders/${order.id}/shortage-fixes`, {itemId: item.id});
const sendSubstitution = replacement =>
  store.api.send('POST', `/orders/${order.id}/substitutions`, {
    itemId: item.id,
    replacementItemId: replacement.id,
    qty: 1,
  });

describe('causes', () => {
  it('lists nothing while every booking is covered', async () => {
    await store.createConfirmedOrder(item, {startHours: 48});

    expect(await listShortOrders()).toEqual([]);
  });

  it('names a unit that is out of service', async () => {
    await createDowntime(store, item);

    expect(await listShortOrders()).toMatchObject([
      {
        number: '1001',
        shortages: [
          {itemName: 'City bike', shortQty: 1, causes: ['out_of_service']},
        ],
      },
    ]);
  });

  it('lists the order that an overdue order leaves short', async () => {
    const {id} = await store.createOutOrder(item, {
      startHours: -2,
      endHours: 0.05,
    });

    server.advanceClock(0.1 * HOUR_MS);

    expect(await listShortOrders({orderId: id})).toMatchObject([
      {
        number: '1001',
        shortages: [{causes: ['overdue'], overdueOrders: [{number: '1002'}]}],
      },
    ]);
  });

  it('names a paid online order without stock', async () => {
    await (await createStorefront(store, item)).postOrder();

    expect(await getCauses()).toEqual(['oversold_online']);
  });

  it('names a reduction that followed an online order', async () => {
    await setUnits(store, item, 3);
    await (await createStorefront(store, item)).postOrder();

    await setUnits(store, item, 2);

    expect(await getCauses()).toEqual(['stock_reduced']);
  });
});

describe('fixes', () => {
  beforeEach(() => createDowntime(store, item));

  it('offers the free, priced items of the category, closest price first', async () => {
    await store.createItem({name: 'Cargo bike', priceTiers: {day: 9000}});
    await store.createItem({name: 'Road bike', priceTiers: {day: 2500}});
    await store.createItem({name: 'Sold-out bike', units: 0});
    await store.createItem({name: 'Unpriced bike', priceTiers: {}});

    expect((await getFixes()).substitutes).toMatchObject([
      {itemName: 'Road bike', qty: 1},
      {itemName: 'Cargo bike', qty: 1},
    ]);
  });

  it('offers only the units that another location never needs', async () => {
    const {id} = await createStockedLocation(store, item, 5);
    await store.createConfirmedOrder(item, {
      locationId: id,
      qty: 3,
      startHours: 500,
    });

    expect((await getFixes()).transfers).toMatchObject([
      {locationName: 'Lakeside', transferableUnits: 2, qty: 1},
    ]);
  });

  it('substitutes at the booked price', async () => {
    const replacement = await store.createItem({
      name: 'E-bike',
      priceTiers: {day: 9000},
      depositAmount: 20000,
    });

    const {body} = await sendSubstitution(replacement);

    expect(body).toMatchObject({
      hasShortage: false,
      total: 4000,
      deposit: 10000,
      amountDue: 0,
      lineSummary: '1 × City bike, 1 × E-bike',
    });
  });

  it('leaves the total unchanged by a later edit of the same lines', async () => {
    const {body} = await sendSubstitution(
      await store.createItem({priceTiers: {day: 9000}}),
    );
    const lines = body.lines.map(({itemId, qty}) => ({itemId, qty}));

    const editedOrder = await store.api.patch(`/orders/${order.id}`, {
      version: body.version,
      lines,
    });

    expect(editedOrder).toMatchObject({total: 4000, amountDue: 0});
  });

  it('keeps one line per item after a second substitution', async () => {
    const replacement = await store.createItem({name: 'E-bike'});
    await sendSubstitution(replacement);
    await createDowntime(store, item);

    await sendSubstitution(replacement);

    expect((await store.getOrder(order)).lines).toMatchObject([
      {name: 'E-bike', qty: 2, price: 4000},
    ]);
  });

  it('refuses a substitution once the shortage has cleared', async () => {
    const replacement = await store.createItem();
    await sendSubstitution(replacement);

    expect((await sendSubstitution(replacement)).body.error.code).toBe(
      'conflict',
    );
  });

  it('refuses a substitute that is not free', async () => {
    const {body} = await sendSubstitution(await store.createItem({units: 0}));

    expect(body.error.code).toBe('insufficient_availability');
  });
});
