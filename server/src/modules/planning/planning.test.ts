import {DAY_MS, HOUR_MS} from '@dueback/domain/time/constants';
import {beforeEach, describe, expect, it} from 'vitest';

import {connectOrderStream} from '../../../../dev/orderStreamClient';
import {
  createDowntime,
  createStockedLocation,
  setUnits,
} from '../../../../test/api/planningFixture';
import {createStore} from '../../../../test/api/storeFixture';
import {createStorefront} from '../../../../test/api/storefrontFixture';
import {createStaff} from '../../../test/staffFixture';
import {setUpTestServer} from '../../../test/testServer';

const server = setUpTestServer();
let store;
let item;
let locationId;

// Each test starts at 10:00 UTC, so tomorrow is hours 14 to 38.
beforeEach(async () => {
  server.advanceClock(
    DAY_MS + 10 * HOUR_MS - (server.context.getCurrentTime() % DAY_MS),
  );
  store = await createStore(server.apiUrl);
  item = await store.createItem({units: 5, bufferMinutes: 30});
  locationId = store.location.id;
});

const buildTomorrowQuery = () => ({
  locationId,
  from: store.getInstant(14),
  to: store.getInstant(38),
});
const getToday = () => store.api.get('/today', {locationId});

async function getCalendarCounts(view) {
  const {data} = await store.api.get('/calendar', {
    locationId,
    view,
    date: store.getInstant(0).slice(0, 10),
  });
  return data[0].availableUnits;
}

describe.each([
  {units: 5, availableUnits: 2, shortQuantities: []},
  {units: 3, availableUnits: 0, shortQuantities: []},
  {units: 2, availableUnits: 0, shortQuantities: [1]},
])(
  "tomorrow's count with $units units",
  ({units, availableUnits, shortQuantities}) => {
    let order;

    beforeEach(async () => {
      order = await store.createConfirmedOrder(item, {qty: 2, startHours: 24});
      await createDowntime(store, item);
      await setUnits(store, item, units);
    });

    it('appears in the availability', async () => {
      expect(await store.getAvailableUnits(item, 14, 38)).toBe(availableUnits);
    });

    it('appears in the calendar', async () => {
      expect((await getCalendarCounts('days'))[1]).toBe(availableUnits);
    });

    it('appears in the calendar cell', async () => {
      const cell = await store.api.get('/calendar/cell', {
        ...buildTomorrowQuery(),
        itemId: item.id,
      });

      expect(cell.availableUnits).toBe(availableUnits);
    });

    it("appears in the storefront's availability", async () => {
      const storefront = await createStorefront(store, item);

      const {data} = await storefront.api.get(
        '/storefront/availability',
        buildTomorrowQuery(),
      );

      expect(data[0].availableUnits).toBe(availableUnits);
    });

    it("determines Today's shortages", async () => {
      const {shortOrders} = await getToday();

      const shortages = shortOrders.data.flatMap(row => row.shortages);
      expect(shortages.map(({shortQty}) => shortQty)).toEqual(shortQuantities);
    });

    it("determines the order's shortages", async () => {
      const {shortages} = await store.getOrder(order);

      expect(shortages.map(({shortQty}) => shortQty)).toEqual(shortQuantities);
    });
  },
);

describe('calendar', () => {
  it('counts hours from now, with the buffer on both sides of a booking', async () => {
    await store.createConfirmedOrder(item, {startHours: 2, endHours: 3});

    expect((await getCalendarCounts('hours')).slice(9, 15)).toEqual([
      null,
      5,
      4,
      4,
      4,
      5,
    ]);
  });

  it('lists what occupies a cell', async () => {
    await createDowntime(store, item);
    await store.createConfirmedOrder(item, {qty: 2, startHours: 24});
    await store.createConfirmedOrder(item, {startHours: 100});

    const {entries} = await store.api.get('/calendar/cell', {
      ...buildTomorrowQuery(),
      itemId: item.id,
    });

    expect(entries).toMatchObject([
      {state: 'downtime', endAt: null, order: null},
      {state: 'booked', qty: 2, order: {number: '1001'}},
    ]);
  });
});

describe('today', () => {
  it('puts each order that is due in one list', async () => {
    await store.createConfirmedOrder(item, {startHours: 2});
    await store.createOutOrder(item, {endHours: 4});
    await store.createOutOrder(item, {startHours: -5, endHours: -1});
    await store.createConfirmedOrder(item, {startHours: 14});
    await store.createOutOrder(item, {endHours: 15});

    expect(await getToday()).toMatchObject({
      pickups: {count: 1, data: [{number: '1001'}]},
      returns: {count: 1, data: [{number: '1002'}]},
      overdue: {count: 1, data: [{number: '1003'}]},
      sales: {orderCount: 5, netSales: 10000},
    });
  });

  it('sums money owed beyond the rows that it returns', async () => {
    await setUnits(store, item, 6);
    const {id: customerId} = await store.createCustomer();
    const drafts = await Promise.all(
      Array.from({length: 6}, () => store.createDraft(item, {customerId})),
    );
    await Promise.all(
      drafts.map(({id}) =>
        store.api.post(`/orders/${id}/confirm`, {deferPayment: true}),
      ),
    );

    const {unsettled} = await getToday();

    expect(unsettled).toMatchObject({
      count: 6,
      amountToCollect: 12000,
      amountToRefund: 0,
    });
    expect(unsettled.data).toHaveLength(5);
  });
});

describe('alternatives', () => {
  const getAlternatives = async (api = store.api) =>
    (
      await api.get('/availability/alternatives', {
        ...buildTomorrowQuery(),
        itemIds: item.id,
      })
    ).data[0];

  it('skips a gap that is shorter than the duration', async () => {
    await store.createConfirmedOrder(item, {
      qty: 5,
      startHours: 24,
      endHours: 30,
    });
    const order = await store.createConfirmedOrder(item, {
      qty: 5,
      startHours: 40,
      endHours: 50,
    });

    const {nextFreeAt} = await getAlternatives();

    expect(Date.parse(nextFreeAt) - Date.parse(order.endAt)).toBe(
      0.5 * HOUR_MS,
    );
  });

  it('has no next start during open-ended downtime', async () => {
    await createDowntime(store, item, {qty: 5});

    expect((await getAlternatives()).nextFreeAt).toBeNull();
  });

  it("names only the user's own locations", async () => {
    await createStockedLocation(store, item, 2);
    const staff = await createStaff(server, store);

    expect((await getAlternatives()).otherLocations).toMatchObject([
      {locationName: 'Lakeside', availableUnits: 2},
    ]);
    expect((await getAlternatives(staff.api)).otherLocations).toEqual([]);
  });
});

describe('a stock change', () => {
  it('advances the sequence that tablets poll', async () => {
    const {sequence} = await store.api.get('/orders/events', {locationId});

    await createDowntime(store, item);

    expect(
      await store.api.get('/orders/events', {
        locationId,
        afterSequence: sequence,
      }),
    ).toEqual({data: [], sequence: sequence + 1});
  });

  it('adds no event without an order to a plain stream', async () => {
    const stream = await connectOrderStream(store.api, {locationId});

    await createDowntime(store, item);
    const order = await store.createConfirmedOrder(item);

    await expect
      .poll(() => stream.events, {timeout: 5000})
      .toMatchObject([{orderId: order.id}]);
    stream.close();
  });
});
