import {beforeEach, describe, expect, it} from 'vitest';

import {createStore} from '../../../../test/api/storeFixture';
import {setUpTestServer} from '../../../test/testServer';

const server = setUpTestServer();
let store;

beforeEach(async () => {
  store = await createStore(server.apiUrl);
});

const listItems = query =>
  store.api.get('/items', {locationId: store.location.id, ...query});
const listItemsForHours = hours =>
  listItems({from: store.getInstant(0), to: store.getInstant(hours)});

describe('listing', () => {
  it('prices each item for the period', async () => {
    await store.createItem({units: 3});

    const {data} = await listItemsForHours(8 * 24);

    expect(data).toMatchObject([{availableUnits: 3, unitPrice: 12000}]);
  });

  it("uses the location's override", async () => {
    const item = await store.createItem();
    const override = {locationId: store.location.id, unit: 'day', amount: 2500};
    await store.api.put(`/items/${item.id}/price-tiers`, {
      priceTiers: [...item.priceTiers, override],
    });

    expect((await listItemsForHours(24)).data[0].unitPrice).toBe(2500);
  });

  it('gives an item without tiers no price', async () => {
    await store.createItem({priceTiers: {}});

    expect((await listItemsForHours(24)).data[0].unitPrice).toBeNull();
  });

  it('matches a percent sign literally', async () => {
    await store.createItem({name: '100% wool blanket'});
    await store.createItem({name: '1000 W heater'});

    expect((await listItems({search: '100%'})).data).toMatchObject([
      {name: '100% wool blanket'},
    ]);
  });

  it('pages through items with the same name', async () => {
    await store.createItem({name: 'Tent'});
    const secondItem = await store.createItem({name: 'Tent'});
    const firstPage = await listItems({limit: 1});

    const secondPage = await listItems({
      limit: 1,
      cursor: firstPage.nextCursor,
    });

    expect(secondPage).toMatchObject({
      data: [{id: secondItem.id}],
      nextCursor: null,
    });
  });
});

describe('changes', () => {
  it('keeps the fields that an update omits', async () => {
    const item = await store.createItem({depositAmount: 5000});

    const updatedItem = await store.api.patch(`/items/${item.id}`, {
      name: 'Road bike',
    });

    expect(updatedItem).toMatchObject({name: 'Road bike', depositAmount: 5000});
  });

  it('refuses a SKU that differs only in case', async () => {
    await store.createItem({sku: 'BIKE-1'});

    await expect(store.createItem({sku: 'bike-1'})).rejects.toThrow(
      'Another item already has this SKU.',
    );
  });

  it('deletes an item that was never ordered', async () => {
    const item = await store.createItem();

    await store.api.delete(`/items/${item.id}`);

    expect((await listItems({includeInactive: true})).data).toEqual([]);
  });

  it('deactivates a deleted item that an order refers to', async () => {
    const item = await store.createItem();
    await store.createConfirmedOrder(item);

    await store.api.delete(`/items/${item.id}`);

    expect((await listItems({includeInactive: true})).data).toMatchObject([
      {active: false},
    ]);
  });

  it('leaves an existing order unchanged', async () => {
    const item = await store.createItem();
    const order = await store.createConfirmedOrder(item);

    await store.api.patch(`/items/${item.id}`, {
      name: 'Renamed',
      depositAmount: 9000,
    });
    await store.api.put(`/items/${item.id}/price-tiers`, {priceTiers: []});

    expect(await store.getOrder(order)).toEqual(order);
  });
});
