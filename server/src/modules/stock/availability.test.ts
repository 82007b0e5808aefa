import {beforeEach, expect, it} from 'vitest';

import {createStore} from '../../../../test/api/storeFixture';
import {setUpTestServer} from '../../../test/testServer';

const server = setUpTestServer();
let store;

beforeEach(async () => {
  store = await createStore(server.apiUrl);
});

it('reserves nothing for an unpaid draft', async () => {
  const item = await store.createItem({units: 1});

  await store.createDraft(item);

  expect(await store.getAvailableUnits(item)).toBe(1);
});

it('does not add up bookings that never overlap', async () => {
  const item = await store.createItem({units: 3});
  await store.createConfirmedOrder(item, {qty: 2, startHours: 9, endHours: 12});
  await store.createConfirmedOrder(item, {
    qty: 2,
    startHours: 13,
    endHours: 17,
  });

  expect(await store.getAvailableUnits(item, 9, 17)).toBe(1);
});

it('blocks the buffer after a booking', async () => {
  const item = await store.createItem({units: 1, bufferMinutes: 30});
  await store.createConfirmedOrder(item, {startHours: 9, endHours: 12});

  expect(await store.getAvailableUnits(item, 12, 14)).toBe(0);
});

it('needs the buffer before the next booking', async () => {
  const item = await store.createItem({units: 1, bufferMinutes: 30});
  await store.createConfirmedOrder(item, {startHours: 9, endHours: 12});

  expect(await store.getAvailableUnits(item, 7, 9)).toBe(0);
});

it('blocks an overdue unit for the next two hours', async () => {
  const item = await store.createItem({units: 1});
  await store.createOutOrder(item, {startHours: -5, endHours: -1});

  expect(await store.getAvailableUnits(item, 1, 3)).toBe(0);
});

it('frees the units of a partial return', async () => {
  const item = await store.createItem({units: 4});
  const order = await store.createOutOrder(item, {qty: 4});

  await store.checkInOrder(order, {qty: 3});

  expect(await store.getAvailableUnits(item)).toBe(3);
});

it('blocks a returned unit until its buffer has passed', async () => {
  const item = await store.createItem({units: 1, bufferMinutes: 60});

  await store.checkInOrder(await store.createOutOrder(item));

  expect(await store.getAvailableUnits(item, 0)).toBe(0);
  expect(await store.getAvailableUnits(item, 2)).toBe(1);
});

it('keeps a damaged unit unavailable indefinitely', async () => {
  const item = await store.createItem({units: 1});

  await store.checkInOrder(await store.createOutOrder(item), {
    condition: 'damaged',
  });

  expect(await store.getAvailableUnits(item, 365 * 24)).toBe(0);
});

it('shows the shortage that a damaged return causes', async () => {
  const item = await store.createItem({units: 1});
  const nextOrder = await store.createConfirmedOrder(item, {startHours: 48});

  await store.checkInOrder(await store.createOutOrder(item), {
    condition: 'damaged',
  });

  expect(await store.getOrder(nextOrder)).toMatchObject({
    hasShortage: true,
    shortages: [{itemId: item.id, shortQty: 1}],
  });
});
