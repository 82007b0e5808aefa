import {expect, it} from 'vitest';

import {createStore} from '../../../../test/api/storeFixture';
import {createStaff} from '../../../test/staffFixture';
import {setUpTestServer} from '../../../test/testServer';

const server = setUpTestServer();

it('lists only their own locations to staff', async () => {
  const store = await createStore(server.apiUrl);
  await store.createLocation({name: 'Airport'});
  const staff = await createStaff(server, store);

  expect((await staff.api.get('/locations')).data).toEqual([store.location]);
});

it('refuses staff the orders of a location where they do not work', async () => {
  const store = await createStore(server.apiUrl);
  const otherLocation = await store.createLocation({name: 'Airport'});
  const staff = await createStaff(server, store);

  const response = await staff.api.send(
    'GET',
    `/orders?locationId=${otherLocation.id}`,
  );

  expect(response).toMatchObject({
    status: 403,
    body: {error: {code: 'location_forbidden'}},
  });
});

it('stores a tax rate with four decimals', async () => {
  const store = await createStore(server.apiUrl, {taxRatePct: 8.8755});

  expect((await store.api.get('/locations')).data[0].taxRatePct).toBe(8.8755);
});

it('names the field of an unknown time zone', async () => {
  const store = await createStore(server.apiUrl);

  const response = await store.api.send('POST', '/locations', {
    name: 'Base',
    timezone: 'Mars/Olympus',
  });

  expect(response).toMatchObject({
    status: 422,
    body: {error: {details: {field: 'timezone'}}},
  });
});

it('still takes returns at a deleted location', async () => {
  const store = await createStore(server.apiUrl);
  const order = await store.createOutOrder(await store.createItem());
  await store.api.delete(`/locations/${store.location.id}`);

  expect((await store.checkInOrder(order)).status).toBe('returned');
});

it('lists an inactive location to staff while a rental is out', async () => {
  const store = await createStore(server.apiUrl);
  const staff = await createStaff(server, store);
  await store.createOutOrder(await store.createItem());

  await store.api.delete(`/locations/${store.location.id}`);

  expect((await staff.api.get('/locations')).data).toMatchObject([
    {active: false, hasOpenOrders: true},
  ]);
});

it('hides an inactive location from staff after its last return', async () => {
  const store = await createStore(server.apiUrl);
  const staff = await createStaff(server, store);
  const order = await store.createOutOrder(await store.createItem());
  await store.api.delete(`/locations/${store.location.id}`);

  await store.checkInOrder(order);

  expect((await staff.api.get('/locations')).data).toEqual([]);
});
