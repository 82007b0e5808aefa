import {readFileSync} from 'node:fs';

import {beforeEach, describe, expect, it} from 'vitest';
import {z} from 'zod';

import {appendQuery} from '../../../../dev/apiClient';
import {
  buildOpenApiDocument,
  DOCUMENT_PATH,
} from '../../../../dev/openApi/buildDocument';
import {createStore} from '../../../../test/api/storeFixture';
import {createStorefront} from '../../../../test/api/storefrontFixture';
import {setUpTestServer} from '../../../test/testServer';

const server = setUpTestServer();
let store;
let item;
let storefront;

beforeEach(async () => {
  store = await createStore(server.apiUrl);
  item = await store.createItem({sku: 'BIKE'});
  storefront = await createStorefront(store, item);
});

const requestQuote = fields =>
  storefront.api.post('/storefront/quote', storefront.buildCart(fields));
const buildPeriodQuery = () => ({
  locationId: store.location.id,
  from: store.getInstant(24),
  to: store.getInstant(48),
});

it('lists only active locations', async () => {
  await store.createLocation({name: 'Closed', active: false});

  const {data} = await storefront.api.get('/storefront/locations');

  expect(data).toMatchObject([{name: 'Harbor Street', currency: 'USD'}]);
});

it('lists items with the stock that counter sales left', async () => {
  await store.createConfirmedOrder(item, {startHours: 24});

  const {data} = await storefront.api.get(
    '/storefront/items',
    buildPeriodQuery(),
  );

  expect(data).toMatchObject([
    {sku: 'BIKE', availableUnits: 2, unitPrice: 2000},
  ]);
});

describe('a quote', () => {
  it('applies a coupon', async () => {
    await store.api.post('/coupons', {
      code: 'SAVE10',
      type: 'percent',
      value: 10,
    });

    expect(await requestQuote({couponCode: 'save10'})).toMatchObject({
      discountTotal: 200,
      total: 1800,
    });
  });

  it('reports a line beyond stock', async () => {
    const quote = await requestQuote({lines: [{sku: 'BIKE', qty: 4}]});

    expect(quote).toMatchObject({
      isAvailable: false,
      lines: [{availableUnits: 3}],
    });
  });
});

it('sends nothing that staff wrote about an order or its customer', async () => {
  await store.createCustomer({
    name: 'Private name',
    email: 'jordan@example.com',
  });
  const {id} = await storefront.postOrder({externalRef: 'WEB-1'});
  await store.api.put(`/orders/${id}/notes`, {notes: 'Private note'});
  await store.api.post(`/orders/${id}/cancel`, {reason: 'Private reason'});

  const order = await storefront.api.get('/online-orders/WEB-1');

  expect(JSON.stringify(order)).not.toMatch(/Private|Ada Admin/);
});

describe('the OpenAPI document', () => {
  const document = JSON.parse(readFileSync(DOCUMENT_PATH, 'utf8'));

  function getDocumentedSchema(method, path, status) {
    const {responses} = document.paths[path][method];
    const {schema} = (responses[status] ?? responses.default).content[
      'application/json'
    ];
    return z.fromJSONSchema(
      document.components.schemas[schema.$ref?.split('/').at(-1)] ?? schema,
    );
  }

  it('equals the output of npm run docs:openapi', () => {
    expect(document).toEqual(buildOpenApiDocument());
  });

  it.each([
    ['get', '/storefront/locations', 200, () => undefined],
    ['get', '/storefront/categories', 200, () => undefined],
    ['get', '/storefront/items', 200, () => undefined],
    ['get', '/storefront/availability', 200, () => undefined],
    ['post', '/storefront/quote', 200, () => storefront.buildCart()],
    [
      'post',
      '/online-orders',
      201,
      () => storefront.buildOrder({lines: [{sku: 'BIKE', qty: 4}]}),
    ],
    [
      'post',
      '/online-orders',
      200,
      () => storefront.buildOrder({externalRef: 'WEB-1'}),
    ],
    ['post', '/online-orders', 422, () => ({})],
    ['get', '/online-orders/{externalRef}', 200, () => undefined],
    [
      'post',
      '/online-orders/{externalRef}/payment',
      200,
      () => ({amount: 500}),
    ],
    ['post', '/online-orders/{externalRef}/cancel', 200, () => ({})],
  ])(
    'describes the response to %s %s with status %i',
    async (method, path, status, buildBody) => {
      await storefront.postOrder({externalRef: 'WEB-1'});
      const url = appendQuery(
        path.replace('{externalRef}', 'WEB-1'),
        buildPeriodQuery(),
      );

      const response = await storefront.api.send(method, url, buildBody());

      expect(response.status).toBe(status);
      expect(
        getDocumentedSchema(method, path, status).parse(response.body),
      ).toEqual(response.body);
    },
  );
});
