import {beforeEach, describe, expect, it, onTestFinished} from 'vitest';

import {ApiClient} from '../../../../dev/apiClient';
import {connectOrderStream} from '../../../../dev/orderStreamClient';
import {startServerProcess} from '../../../../dev/serverProcess';
import {createStore} from '../../../../test/api/storeFixture';
import {createStorefront} from '../../../../test/api/storefrontFixture';
import {createStaff} from '../../../test/staffFixture';
import {setUpTestServer} from '../../../test/testServer';

const server = setUpTestServer();
let store;
let item;
let storefront;

beforeEach(async () => {
  store = await createStore(server.apiUrl);
  // Stock that is created with its item takes no sequence number.
  item = await store.api.post('/items', {
    categoryId: store.category.id,
    name: 'City bike',
    sku: 'BIKE',
    stock: [{locationId: store.location.id, units: 3}],
    priceTiers: [{unit: 'day', amount: 2000}],
  });
  storefront = await createStorefront(store, item);
});

async function openStream(api, query, headers) {
  const stream = await connectOrderStream(
    api,
    {locationId: store.location.id, ...query},
    headers,
  );
  onTestFinished(stream.close);
  return stream;
}

async function startSecondServer() {
  const serverProcess = await startServerProcess(server.environment, 'source');
  onTestFinished(() => serverProcess.stop());
  return {
    serverProcess,
    api: new ApiClient(serverProcess.apiUrl, store.api.token),
  };
}

const listSequences = stream => stream.events.map(event => event.sequence);
const pollEvents = query =>
  store.api.get('/orders/events', {locationId: store.location.id, ...query});

it('delivers an order to a stream held by another server process', async () => {
  const stream = await openStream((await startSecondServer()).api);

  const order = await storefront.postOrder();

  await expect
    .poll(() => stream.events)
    .toMatchObject([{orderId: order.id, type: 'online_order_created'}]);
});

it('delivers a counter sale', async () => {
  const stream = await openStream(store.api);

  const order = await store.createConfirmedOrder(item);

  await expect
    .poll(() => stream.events)
    .toMatchObject([{orderId: order.id, type: 'order_changed'}]);
});

it('delivers concurrent orders once each, in sequence', async () => {
  const stream = await openStream(store.api);

  await Promise.all(Array.from({length: 6}, () => storefront.postOrder()));

  await expect.poll(() => listSequences(stream)).toEqual([1, 2, 3, 4, 5, 6]);
});

it("omits another location's orders", async () => {
  const otherLocation = await store.createLocation({name: 'Lakeside'});
  await openStream(store.api, {locationId: otherLocation.id});
  const stream = await openStream(store.api);

  await storefront.postOrder({locationId: otherLocation.id});
  const order = await storefront.postOrder();

  await expect.poll(() => stream.events).toMatchObject([{orderId: order.id}]);
});

it.each([
  ['the present', {}, {}, [3]],
  ['afterSequence', {afterSequence: 0}, {}, [1, 2, 3]],
  ['Last-Event-ID', {}, {'Last-Event-ID': '1'}, [2, 3]],
  ['the present when the client is ahead', {afterSequence: 99}, {}, [3]],
])('starts from %s', async (_name, query, headers, expectedSequences) => {
  await storefront.postOrder();
  await storefront.postOrder();
  const stream = await openStream(store.api, query, headers);

  await storefront.postOrder();

  await expect.poll(() => listSequences(stream)).toEqual(expectedSequences);
});

it('repeats the last sequence in heartbeats', async () => {
  await storefront.postOrder();

  const stream = await openStream(store.api, {controlEvents: true});

  await expect.poll(() => listSequences(stream).slice(0, 2)).toEqual([1, 1]);
});

it('returns missed events to a poll', async () => {
  await storefront.postOrder();
  const order = await storefront.postOrder();

  expect(await pollEvents({afterSequence: 1})).toMatchObject({
    data: [{orderId: order.id}],
    sequence: 2,
  });
});

it('refuses a location where the user does not work', async () => {
  const staff = await createStaff(server, store, {locationIds: []});

  expect((await openStream(staff.api)).status).toBe(403);
});

describe('the end of a stream', () => {
  it.each([
    [
      'signs out',
      ({login}) =>
        server.anonymousApi.post('/auth/logout', {
          refreshToken: login.refreshToken,
        }),
    ],
    [
      'is deactivated',
      ({user}) => store.api.patch(`/users/${user.id}`, {active: false}),
    ],
    [
      'moves to another location',
      async ({user}) =>
        store.api.patch(`/users/${user.id}`, {
          locationIds: [(await store.createLocation()).id],
        }),
    ],
  ])(
    'comes without another event when its user %s',
    async (_name, revokeAccess) => {
      const staff = await createStaff(server, store);
      const stream = await openStream(staff.api);

      await revokeAccess(staff);
      await storefront.postOrder();

      await expect.poll(stream.isClosed).toBe(true);
      expect(stream.events).toEqual([]);
    },
  );

  it('is announced when the server shuts down', async () => {
    const {api, serverProcess} = await startSecondServer();
    const response = await fetch(
      `${api.apiUrl}/orders/stream?controlEvents=true&locationId=${store.location.id}`,
      {
        headers: {Authorization: `Bearer ${api.token}`},
      },
    );

    await serverProcess.stop();

    expect(await response.text()).toContain('event:end');
  });

  it('frees its registry entry', async () => {
    const stream = await openStream(store.api);

    stream.close();

    await expect.poll(() => server.context.orderStreams.streams.size).toBe(0);
  });
});
