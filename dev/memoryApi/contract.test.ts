import {
  afterAll,
  beforeAll,
  describe,
  expect,
  it,
  onTestFinished,
} from 'vitest';

import {setUpTestServer} from '../../server/test/testServer';
import {signInToSampleBusiness} from '../../test/api/sampleBusinessFixture';
import {buildCheckin, buildPayment} from '../../test/api/storeFixture';
import {ApiClient} from '../apiClient';
import {startLoopbackServer} from '../loopbackServer';
import {connectOrderStream} from '../orderStreamClient';
import {TEST_LOGINS} from '../seed/logins';
import {seedSampleBusiness} from '../seed/seedBusiness';
import {createMemoryApp} from './app';
import {createMemoryStore} from './store';
import {STOREFRONT_API_KEY} from './storefrontRoutes';

function setUpMemoryApi() {
  const server = {apiKey: STOREFRONT_API_KEY};
  let httpServer;
  beforeAll(async () => {
    httpServer = await startLoopbackServer(
      createMemoryApp(createMemoryStore()),
    );
    server.apiUrl = httpServer.url;
  });
  afterAll(() => httpServer.stop());
  return server;
}

function setUpRealServer() {
  const server = setUpTestServer();
  beforeAll(async () => {
    server.apiKey = (await seedSampleBusiness(server.context)).apiKey;
  });
  return server;
}

function buildRefusal(status, code) {
  return {status, body: {error: {code}}};
}

// The tests share one business, so each test that counts stock has an item of its own.
describe.each([
  ['the in-memory API', setUpMemoryApi],
  ['the real server', setUpRealServer],
])('%s', (_name, setUpServer) => {
  const server = setUpServer();
  let store;
  let api;

  beforeAll(async () => {
    store = await signInToSampleBusiness(server.apiUrl);
    api = store.api;
  });

  const postOnlineOrder = externalRef =>
    new ApiClient(server.apiUrl, server.apiKey).send('POST', '/online-orders', {
      externalRef,
      locationId: store.locationId,
      ...store.getPeriod(),
      lines: [{sku: 'win-ice', qty: 1}],
      customer: {name: 'Jordan Ellis', email: 'jordan@example.com'},
      payment: {amount: 1083},
    });

  it('refuses a wrong password', async () => {
    const response = await api.send('POST', '/auth/login', {
      email: TEST_LOGINS.admin.email,
      password: 'wrong',
    });

    expect(response).toMatchObject(buildRefusal(401, 'invalid_credentials'));
  });

  it('refuses a request without a token', async () => {
    const response = await new ApiClient(server.apiUrl).send('GET', '/me');

    expect(response).toMatchObject(buildRefusal(401, 'unauthenticated'));
  });

  it('issues an access token for a refresh token', async () => {
    const {refreshToken} = store.login;
    const {accessToken} = await api.post('/auth/refresh', {refreshToken});

    expect(
      await new ApiClient(server.apiUrl, accessToken).get('/me'),
    ).toMatchObject({
      user: {displayName: 'Olivia Marsh', role: 'admin'},
      business: {name: 'Tidewater Rentals', currency: 'USD'},
    });
  });

  it('refuses staff at another location', async () => {
    const staff = await signInToSampleBusiness(
      server.apiUrl,
      TEST_LOGINS.singleLocationStaff,
    );

    const response = await staff.api.send(
      'GET',
      `/orders?locationId=${store.locations[1].id}`,
    );

    expect(response).toMatchObject(buildRefusal(403, 'location_forbidden'));
  });

  it("lists items by name with the location's stock", () => {
    expect(store.items[0]).toMatchObject({
      name: '2-person tent',
      stock: [{units: 8}],
    });
  });

  it('continues a list from its cursor', async () => {
    const {nextCursor: cursor} = await api.get('/locations', {limit: 2});

    expect(await api.get('/locations', {cursor})).toMatchObject({
      data: [{name: 'Summit Lodge'}],
      nextCursor: null,
    });
  });

  it('finds a new customer without typed accents', async () => {
    await api.post('/customers', {name: 'Renée Dubois'});

    expect(
      await store.listResources('/customers', {search: 'renee du'}),
    ).toMatchObject([{name: 'Renée Dubois'}]);
  });

  it('names the invalid field of an order', async () => {
    const response = await api.send(
      'POST',
      '/orders',
      store.buildOrder('SAF-HLM', {qty: 0}),
    );

    expect(response).toMatchObject({
      status: 422,
      body: {error: {details: {field: 'lines.0.qty'}}},
    });
  });

  it('prices a draft', async () => {
    expect(await store.createDraft('BIKE-CM')).toMatchObject({
      status: 'draft',
      tax: 165,
      total: 2165,
      amountDue: 7165,
    });
  });

  it('reprices an edited draft', async () => {
    const {id, version} = await store.createDraft('BIKE-CM');
    const lines = [{itemId: store.getItemId('BIKE-CM'), qty: 2}];

    expect(await api.patch(`/orders/${id}`, {version, lines})).toMatchObject({
      total: 4330,
      version: 2,
    });
  });

  it('reserves the units of a paid order', async () => {
    await store.createPaidOrder('WAT-K2', {qty: 2});

    expect(await store.getAvailableUnits('WAT-K2')).toBe(1);
  });

  it('refuses to confirm after another sale took the last unit', async () => {
    const [{id: customerId}] = await store.listResources('/customers');
    const {id} = await store.createDraft('BIKE-CARGO', {customerId});
    await store.createPaidOrder('BIKE-CARGO');

    const response = await api.send('POST', `/orders/${id}/confirm`, {
      deferPayment: true,
    });

    expect(response).toMatchObject(
      buildRefusal(409, 'insufficient_availability'),
    );
  });

  it('takes one payment for a repeated idempotency key', async () => {
    const payment = buildPayment(await store.createDraft('SAF-HLM'), {
      amount: 100,
    });
    const headers = {'Idempotency-Key': 'payment-1'};
    await api.send('POST', '/payments', payment, headers);

    const {body} = await api.send('POST', '/payments', payment, headers);

    expect(body.payments).toMatchObject([{amount: 100}]);
  });

  it.each([
    ['out', 0],
    ['overdue', -23],
    ['returnable', -23],
  ])(
    'lists an order under %s by its number',
    async (statusFilter, startHours) => {
      const {id, number} = await store.createOutOrder('SAF-PFD', {startHours});

      expect(
        await store.listResources('/orders', {
          statusFilter,
          search: `#${number}`,
        }),
      ).toMatchObject([{id}]);
    },
  );

  it('omits a counter draft from the list', async () => {
    const {number} = await store.createDraft('SAF-HLM');

    expect(
      await store.listResources('/orders', {search: `#${number}`}),
    ).toEqual([]);
  });

  it('proposes a late fee for a return 3 hours late', async () => {
    const order = await store.createOutOrder('BIKE-CL', {startHours: -23});

    const preview = await api.post(
      `/orders/${order.id}/checkin-preview`,
      buildCheckin(order),
    );

    expect(preview).toMatchObject({lateFee: 1500, depositRefund: 3376});
  });

  it('takes a damaged unit out of service at check-in', async () => {
    const order = await store.createOutOrder('SAF-SAT');

    await api.post(
      `/orders/${order.id}/checkin`,
      buildCheckin(order, {condition: 'damaged'}),
    );

    expect((await api.get(`/orders/${order.id}`)).status).toBe('returned');
    expect(await store.getAvailableUnits('SAF-SAT')).toBe(2);
  });

  it('releases the units of a cancelled order', async () => {
    const {id} = await store.createPaidOrder('WAT-CAN');

    await api.post(`/orders/${id}/cancel`);

    expect(await store.getAvailableUnits('WAT-CAN')).toBe(4);
  });

  it('streams a new online order', async () => {
    const stream = await connectOrderStream(api, {
      locationId: store.locationId,
    });
    onTestFinished(stream.close);

    const {body} = await postOnlineOrder('WEB-1');

    await expect
      .poll(() => stream.events)
      .toMatchObject([{orderId: body.id, type: 'online_order_created'}]);
  });

  it('returns the first order for a repeated externalRef', async () => {
    const {body} = await postOnlineOrder('WEB-2');

    expect(await postOnlineOrder('WEB-2')).toMatchObject({
      status: 200,
      body: {id: body.id, status: 'confirmed', total: 1083},
    });
  });

  it('adds a cash payment to the drawer', async () => {
    const locationId = store.locations[2].id;
    await store.createPaidOrder('BIKE-CM', {locationId});

    const {expectedAmount} = await api.get('/cash-drawer', {locationId});

    expect(expectedAmount).toBe(7130);
  });

  it("reports one location's sales by channel", async () => {
    const locationId = store.locations[1].id;
    await store.createPaidOrder('BIKE-CM', {locationId});

    const rows = await store.listResources('/reports', {
      locationId,
      from: '2020-01-01',
      to: '2099-12-31',
      groupBy: 'channel',
    });

    expect(rows).toMatchObject([
      {groupKey: 'in_store', orderCount: 1, netSales: 2000, tax: 140},
    ]);
  });
});

describe('a route that the in-memory API lacks', () => {
  const server = setUpMemoryApi();

  it('responds with 501', async () => {
    const {status, body} = await new ApiClient(server.apiUrl).send(
      'GET',
      '/users',
    );

    expect(status).toBe(501);
    expect(body.error.message).toBe(
      'The in-memory API does not implement GET /users. Run "npm run dev" for the real server.',
    );
  });
});
