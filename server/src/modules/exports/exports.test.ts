import Papa from 'papaparse';
import {beforeEach, describe, expect, it} from 'vitest';

import {createImportStore} from '../../../test/importFixture';
import {setUpTestServer} from '../../../test/testServer';

const server = setUpTestServer();
let store;

beforeEach(async () => {
  store = await createImportStore(server);
});

const exportFile = (resource, query) =>
  store.api.get(`/exports/${resource}.csv`, query);
const exportRecords = async (resource, query) =>
  Papa.parse(String(await exportFile(resource, query)), {
    header: true,
    skipEmptyLines: true,
  }).data;

describe('an item export', () => {
  beforeEach(async () => {
    const lakeside = await store.createLocation({name: 'Lakeside'});
    await store.api.post('/items', {
      categoryId: store.category.id,
      name: '=Tandem, 28"',
      sku: '0012',
      active: false,
      stock: [{locationId: lakeside.id, units: 7}],
      priceTiers: [{locationId: lakeside.id, unit: 'week', amount: 120000}],
    });
  });

  it('imports unchanged', async () => {
    await store.createLocation({name: 'LAKESIDE'});
    await store.createItem({name: "'t  Fietsje", sku: "'A"});
    await store.createItem({name: 'Total', sku: '1.23E+11'});

    const result = await store.importItems(await exportFile('items'));

    expect(result).toMatchObject({
      createdCount: 0,
      updatedCount: 0,
      unchangedCount: 3,
      rowErrors: [],
    });
  });

  it("restores a location's values in another business", async () => {
    const otherStore = await createImportStore(server);
    const {id: locationId} = await otherStore.createLocation({
      name: 'Lakeside',
    });

    await otherStore.importItems(await exportFile('items'));

    expect(await otherStore.listItems()).toMatchObject([
      {
        name: '=Tandem, 28"',
        sku: '0012',
        active: false,
        stock: [{locationId, units: 7}],
        priceTiers: [{locationId, unit: 'week', amount: 120000}],
      },
    ]);
  });

  it('keeps a formula as text', async () => {
    expect(await exportRecords('items')).toMatchObject([
      {Name: `'=Tandem, 28"`},
    ]);
  });
});

it('imports a customer export unchanged, duplicates included', async () => {
  await store.createCustomer({name: 'Ida'});
  await store.createCustomer({name: 'Ida'});
  await store.createCustomer({
    name: 'Ida',
    email: 'berg@example.com',
    phone: '+46 70 555 01',
  });
  await store.createCustomer({
    name: 'Bo',
    email: 'berg@example.com',
    notes: '- tall;\r\n- "VIP"',
  });

  const result = await store.importCustomers(await exportFile('customers'));

  expect(result).toMatchObject({
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 4,
    rowErrors: [],
  });
});

describe('an order export', () => {
  let item;
  let order;

  beforeEach(async () => {
    item = await store.createItem();
    const customer = await store.createCustomer();
    order = await store.createOutOrder(item, {customerId: customer.id});
  });

  it("has an order's amounts", async () => {
    await store.checkInOrder(order, {condition: 'damaged', damageFee: 750});

    expect(await exportRecords('orders')).toMatchObject([
      {
        Order: order.number,
        Location: 'Harbor Street',
        Customer: 'Maya Chen',
        Total: '20.00',
        'Fees and credits': '7.50',
        'Balance due': '7.50',
      },
    ]);
  });

  it('omits an abandoned cart', async () => {
    await store.createDraft(item);

    expect(await exportRecords('orders')).toHaveLength(1);
  });

  it('includes the last day of a range', async () => {
    const date = order.createdAt.slice(0, 10);

    expect(await exportRecords('orders', {from: date, to: date})).toHaveLength(
      1,
    );
  });

  it('omits an order outside a range', async () => {
    expect(await exportRecords('orders', {to: '2020-01-01'})).toEqual([]);
  });
});
