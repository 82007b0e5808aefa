import {beforeEach, expect, it} from 'vitest';

import {buildCheckin} from '../../../../test/api/storeFixture';
import {createReportStore} from '../../../test/reportFixture';
import {setUpTestServer} from '../../../test/testServer';

const server = setUpTestServer();
let store;
let order;

const getItems = query =>
  store.getRows('/reports/items', {groupBy: 'item', ...query});

// One of two bikes goes out at noon.
beforeEach(async () => {
  store = await createReportStore(server);
  order = await store.createOutOrder(await store.createItem({units: 2}));
});

it('measures a unit that is still out until now', async () => {
  await store.advanceClockTo('01-31T20:00');

  expect(await getItems()).toMatchObject([
    {revenue: 2000, rentedMinutes: 480, stockMinutes: 2400, utilizationPct: 20},
  ]);
});

it('keeps the utilization of a past day after the check-in', async () => {
  const api = await store.advanceClockTo('02-01T12:00');
  const [rowBefore] = await getItems();

  await api.post(`/orders/${order.id}/checkin`, buildCheckin(order));

  const [rowAfter] = await getItems();
  expect([rowBefore.utilizationPct, rowAfter.utilizationPct]).toEqual([25, 25]);
});

it('ignores the days before the first rental of a location', async () => {
  await store.advanceClockTo('02-01T12:00');

  expect(await getItems({from: '01-01', to: '01-31'})).toMatchObject([
    {utilizationPct: 25},
  ]);
});

it('lists an item that was never rented', async () => {
  await store.createItem({name: 'Unicycle'});

  expect((await getItems())[1]).toMatchObject({
    label: 'Unicycle',
    unitCount: 3,
    revenue: 0,
    utilizationPct: 0,
  });
});

it('weights the utilization of a category by units', async () => {
  await store.createItem({name: 'Unicycle', units: 8});
  await store.advanceClockTo('02-01T12:00');

  expect(await getItems({groupBy: 'category'})).toMatchObject([
    {label: 'Bikes', unitCount: 10, revenue: 2000, utilizationPct: 5},
  ]);
});

it('has no utilization at a location without stock', async () => {
  const {id} = await store.createLocation({name: 'Lakeside'});

  expect(await getItems({locationId: id})).toMatchObject([
    {revenue: 0, unitCount: 0, utilizationPct: null},
  ]);
});
