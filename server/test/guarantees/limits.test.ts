import {gzipSync} from 'node:zlib';

import {beforeEach, describe, expect, it} from 'vitest';

import {createStore} from '../../../test/api/storeFixture';
import {createStorefront} from '../../../test/api/storefrontFixture';
import {setUpTestServer} from '../testServer';

const MAX_AMOUNT = 999_999_999_999;
const MAX_RENTAL_HOURS = 1096 * 24;

const server = setUpTestServer();
let store;
let item;

beforeEach(async () => {
  store = await createStore(server.apiUrl);
  item = await store.createItem({units: 100_000});
});

const buildOrder = ({qty = 1, lineCount = 1, endHours = 24, ...fields}) => ({
  locationId: store.location.id,
  startAt: store.getInstant(0),
  endAt: store.getInstant(endHours),
  lines: Array(lineCount).fill({itemId: item.id, qty}),
  ...fields,
});

const sendOrder = fields =>
  store.api.send('POST', '/orders', buildOrder(fields));

const createMaxPriceItem = () =>
  store.createItem({units: 100_000, priceTiers: {hour: MAX_AMOUNT}});

describe.each([
  {field: 'lines', atLimit: {lineCount: 200}, aboveLimit: {lineCount: 201}},
  {field: 'lines.0.qty', atLimit: {qty: 100_000}, aboveLimit: {qty: 100_001}},
  {
    field: 'endAt',
    atLimit: {endHours: MAX_RENTAL_HOURS},
    aboveLimit: {endHours: MAX_RENTAL_HOURS + 1},
  },
  {
    field: 'notes',
    atLimit: {notes: '語'.repeat(4000)},
    aboveLimit: {notes: '語'.repeat(4001)},
  },
  {
    field: 'manualDiscount.value',
    atLimit: {manualDiscount: {type: 'fixed', value: MAX_AMOUNT}},
    aboveLimit: {manualDiscount: {type: 'fixed', value: MAX_AMOUNT + 1}},
  },
])('the order field $field', ({field, atLimit, aboveLimit}) => {
  it('is accepted at its limit', async () => {
    expect(await sendOrder(atLimit)).toMatchObject({status: 201});
  });

  it('is named in a 422 above its limit', async () => {
    expect(await sendOrder(aboveLimit)).toMatchObject({
      status: 422,
      body: {error: {details: {field}}},
    });
  });
});

describe('an oversized request', () => {
  it('gets 413 for a body above 512 KB', async () => {
    const response = await sendOrder({notes: 'a'.repeat(512 * 1024)});

    expect(response.status).toBe(413);
  });

  it('gets 413 for a body above 128 KB on a public route', async () => {
    const response = await server.anonymousApi.send('POST', '/auth/login', {
      email: 'a'.repeat(128 * 1024),
    });

    expect(response.status).toBe(413);
  });

  it('gets 413 for a compressed body that expands beyond the limit', async () => {
    const response = await fetch(`${server.apiUrl}/auth/login`, {
      method: 'POST',
      headers: {'Content-Encoding': 'gzip'},
      body: gzipSync(Buffer.alloc(10 * 1024 * 1024, ' ')),
    });

    expect(response.status).toBe(413);
  });

  it('gets 413 for a photo above 10 MB', async () => {
    const form = new FormData();
    form.set(
      'file',
      new Blob([Buffer.alloc(10 * 1024 * 1024 + 1)]),
      'bike.jpg',
    );

    const response = await store.api.send(
      'PUT',
      `/items/${item.id}/photo`,
      form,
    );

    expect(response.status).toBe(413);
  });

  it('gets 422 for 150,000 invalid lines', async () => {
    const response = await sendOrder({lines: Array(150_000).fill({})});

    expect(response.status).toBe(422);
  });
});

describe('the maximum price', () => {
  it('adds up exactly over several sales', async () => {
    const maxPriceItem = await createMaxPriceItem();
    await store.createConfirmedOrder(maxPriceItem, {endHours: 1});
    await store.createConfirmedOrder(maxPriceItem, {endHours: 1});

    const report = await store.api.get('/reports', {
      from: '2000-01-01',
      to: '2199-12-31',
      groupBy: 'channel',
    });

    expect(report.data[0].netSales).toBe(1_999_999_999_998);
  });

  it('is taxed at 100%', async () => {
    await store.api.patch(`/locations/${store.location.id}`, {taxRatePct: 100});

    const order = await store.createDraft(await createMaxPriceItem(), {
      endHours: 1,
    });

    expect(order.total).toBe(1_999_999_999_998);
  });

  it('gets 422 for the maximum quantity over the longest period', async () => {
    item = await createMaxPriceItem();

    const response = await sendOrder({
      qty: 100_000,
      endHours: MAX_RENTAL_HOURS,
    });

    expect(response.status).toBe(422);
  });

  it('gets 422 for an extension to the longest period', async () => {
    const order = await store.createOutOrder(await createMaxPriceItem(), {
      endHours: 1,
    });

    const response = await store.api.send('PATCH', `/orders/${order.id}`, {
      version: order.version,
      endAt: store.getInstant(MAX_RENTAL_HOURS),
    });

    expect(response.status).toBe(422);
  });

  it('gets 422 for a quote over the longest period', async () => {
    const storefront = await createStorefront(
      store,
      await createMaxPriceItem(),
    );

    const response = await storefront.api.send(
      'POST',
      '/storefront/quote',
      storefront.buildCart({endAt: store.getInstant(MAX_RENTAL_HOURS)}),
    );

    expect(response.status).toBe(422);
  });

  it('is listed to a storefront for the longest period', async () => {
    const storefront = await createStorefront(
      store,
      await createMaxPriceItem(),
    );

    const page = await storefront.api.get('/storefront/items', {
      locationId: store.location.id,
      from: store.getInstant(0),
      to: store.getInstant(MAX_RENTAL_HOURS),
    });

    expect(page.data).toHaveLength(2);
  });

  it('caps the late fee of a return after two years', async () => {
    const order = await store.createOutOrder(await createMaxPriceItem(), {
      endHours: 1,
    });
    await server.context.database
      .updateTable('orders')
      .set({
        startAt: new Date(store.getInstant(-17_521)),
        endAt: new Date(store.getInstant(-17_520)),
      })
      .where('id', '=', order.id)
      .execute();

    const returnedOrder = await store.checkInOrder(order);

    expect(returnedOrder.balanceDue).toBe(999_999_999_999);
  });
});

it('returns an order of 200 items with the longest multi-byte names', async () => {
  const items = await Promise.all(
    Array.from({length: 200}, (_, index) =>
      store.api.post('/items', {
        categoryId: store.category.id,
        name: '語'.repeat(200),
        sku: String(index).padEnd(64, '語'),
        stock: [{locationId: store.location.id, units: 100_000}],
        priceTiers: [{unit: 'day', amount: 2000}],
      }),
    ),
  );
  const order = await store.createOutOrder(item, {
    lines: items.map(({id}) => ({itemId: id, qty: 100_000})),
  });

  const returnedOrder = await store.checkInOrder(order, {condition: 'damaged'});

  expect(returnedOrder.status).toBe('returned');
});
