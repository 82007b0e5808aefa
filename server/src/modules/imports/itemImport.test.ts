import {beforeEach, describe, expect, it} from 'vitest';

import {createImportStore} from '../../../test/importFixture';
import {setUpTestServer} from '../../../test/testServer';

const server = setUpTestServer();
let store;

beforeEach(async () => {
  store = await createImportStore(server);
});

const TENT_FILE =
  'Name,SKU,Category,Qty,Price,Deposit\nTent,007,Camping,4,18.50,60';

describe('a row', () => {
  it('creates an item', async () => {
    await store.importItems(TENT_FILE);

    expect(await store.listItems()).toMatchObject([
      {
        name: 'Tent',
        sku: '007',
        depositAmount: 6000,
        stock: [{locationId: store.location.id, units: 4}],
        priceTiers: [{locationId: null, unit: 'day', amount: 1850}],
      },
    ]);
  });

  it('stores nothing in a dry run', async () => {
    await store.importItems(TENT_FILE, {dryRun: true});

    expect(await store.listItems()).toEqual([]);
  });

  it('updates the item with its SKU', async () => {
    await store.importItems(TENT_FILE);

    await store.importItems(
      'SKU,Name,Qty,Price,Deposit,Active\n007,Dome,0,20,75,No',
    );

    expect(await store.listItems()).toMatchObject([
      {
        name: 'Dome',
        depositAmount: 7500,
        active: false,
        stock: [{units: 0}],
        priceTiers: [{amount: 2000}],
      },
    ]);
  });

  it('keeps the stored value of an empty cell', async () => {
    await store.importItems(TENT_FILE);

    await store.importItems('Name,SKU,Category,Qty,Price,Deposit\n,007,,5,,');

    expect(await store.listItems()).toMatchObject([
      {name: 'Tent', depositAmount: 6000, priceTiers: [{amount: 1850}]},
    ]);
  });

  it('previews the orders that lower units leave short', async () => {
    await store.importItems(TENT_FILE);
    const [tent] = await store.listItems();
    await store.createConfirmedOrder(tent, {qty: 2, startHours: 24});
    await store.createConfirmedOrder(tent, {qty: 1, startHours: 96});

    const {warnings} = await store.importItems('SKU,Qty\n007,1', {
      dryRun: true,
    });

    expect(warnings).toEqual(['This leaves 1 order short: #1001.']);
  });

  it('previews its changes', async () => {
    await store.importItems(TENT_FILE);

    const {rowPreviews} = await store.importItems('SKU,Price\n007,20');

    expect(rowPreviews).toEqual([
      {
        rowNumber: 2,
        outcome: 'updated',
        name: 'Tent',
        details: ['Daily price: $18.50 → $20.00'],
      },
    ]);
  });

  it('is matched by name without a SKU', async () => {
    await store.importItems('Name,Price\nStove,4');

    await store.importItems('Name,Price\nSTOVE,5');

    expect(await store.listItems()).toMatchObject([
      {
        name: 'Stove',
        sku: expect.stringMatching(/^STOVE-\w{5}$/),
        priceTiers: [{amount: 500}],
      },
    ]);
  });

  it('shares a category that the database treats as the same', async () => {
    await store.importItems(
      'Name,Category\nBall,Fußball\nGoal,fussball\nBMX,BIKES',
    );

    expect(await store.listCategories()).toMatchObject([
      {name: 'Bikes'},
      {name: 'Fußball'},
    ]);
  });

  it.each([
    ['Tarp,t-1,1,2', 'The SKU “t-1” is already in row 2.'],
    ['Tent,,1,2', '“Tent” is also in row 2.'],
    ['Tarp,T-2,-1,2', 'Qty “-1”: This number cannot be negative.'],
    ['Tarp,T-2,1.5,2', 'Qty “1.5”: Enter a whole number.'],
    ['Tarp,T-2,1,1.200', 'could be thousands or decimals'],
    ['Tarp,T-2,1.200,2', 'could be thousands or decimals'],
    ['Tarp,T-2,1,€2', 'This amount is in €, but your prices are in USD.'],
    ['Tarp,1.23E+11,1,2', 'turned this into a rounded number'],
    ['Tarp,T-2,1,1.23E+03', 'Scientific notation may have rounded'],
    ['Tarp,#REF!,1,2', 'A formula in the spreadsheet failed.'],
    ['Tarp,T-2,1,2,50', 'more cells than the header'],
    [',T-2,1,2', 'a new item needs a name'],
    ['Total,,1,9', 'looks like a sum'],
    ['WINTER GEAR,,,', 'like a heading or a note'],
  ])('is rejected as %s', async (row, expectedText) => {
    const result = await store.importItems(
      `Name,SKU,Qty,Price\nTent,T-1,1,9\n\n${row}`,
    );

    expect(result).toMatchObject({
      createdCount: 1,
      rowErrors: [
        {rowNumber: 4, message: expect.stringContaining(expectedText)},
      ],
    });
  });
});

describe('the same file', () => {
  const FILE = `${TENT_FILE}\nStove,,,0,4,`;

  it('changes nothing the second time', async () => {
    await store.importItems(FILE);

    expect(await store.importItems(FILE)).toMatchObject({
      createdCount: 0,
      updatedCount: 0,
      unchangedCount: 2,
    });
  });

  it('creates each item once when imported concurrently', async () => {
    await Promise.all([store.importItems(FILE), store.importItems(FILE)]);

    expect(await store.listItems()).toHaveLength(2);
  });
});

describe('with two locations, units', () => {
  let lakeside;

  beforeEach(async () => {
    lakeside = await store.createLocation({name: 'Lakeside'});
  });

  it('need a location', async () => {
    await expect(store.importItems(TENT_FILE)).rejects.toMatchObject({
      details: {field: 'locationId'},
    });
  });

  it('go to the requested location', async () => {
    await store.importItems(TENT_FILE, {locationId: lakeside.id});

    expect(await store.listItems()).toMatchObject([
      {stock: [{locationId: lakeside.id, units: 4}]},
    ]);
  });

  it.each(['Name,Lakeside qty\nTent,4', 'Name,Location,Qty\nTent,lakeside,4'])(
    'go to the location named in %j',
    async file => {
      await store.importItems(file, {locationId: store.location.id});

      expect(await store.listItems()).toMatchObject([
        {stock: [{locationId: lakeside.id, units: 4}]},
      ]);
    },
  );

  it("cannot go to another business's location", async () => {
    const otherStore = await createImportStore(server);

    await expect(
      otherStore.importItems(TENT_FILE, {locationId: lakeside.id}),
    ).rejects.toMatchObject({code: 'not_found'});
  });
});

describe('each variant is an item', () => {
  it('in a Shopify export', async () => {
    await store.importItems(`Handle,Title,Type,Option1 Value,Option2 Value,Variant SKU,Variant Price,Image Src,Status
bmx,BMX,Bikes,S,Red,B-S,9.00,,draft
bmx,,,L,Red,B-L,9.00,,
bmx,,,,,,,https://example.com/bmx.jpg,
kayak,Kayak,Boats,Default Title,,K,30.00,,active`);

    expect(await store.listItems()).toMatchObject([
      {name: 'BMX (L / Red)', categoryId: store.category.id, active: false},
      {name: 'BMX (S / Red)', categoryId: store.category.id, active: false},
      {name: 'Kayak', active: true},
    ]);
  });

  it('in a Square export', async () => {
    await store.importItems(`Token,Item Name,Variation Name,SKU,Description,Price,Archived,Current Quantity Pier,New Quantity Pier
A1,Kayak,Regular,K,Stable,30.00,N,3,
A2,Wetsuit,Regular,W-R,,8.00,N,5,
A3,Wetsuit,Tall,W-T,,8.00,Y,2,`);

    expect(await store.listItems()).toMatchObject([
      {name: 'Kayak', stock: [{units: 3}]},
      {name: 'Wetsuit (Regular)', active: true},
      {name: 'Wetsuit (Tall)', active: false},
    ]);
  });

  it('in a WooCommerce export', async () => {
    await store.importItems(`ID,Type,SKU,Name,In stock?,Stock,Sale price,Regular price,Categories,Parent,Attribute 1 value(s)
1,variable,,BMX,1,,,,"Sport > Bikes, Sale",,"S, L"
2,variation,B-S,BMX - S,1,2,7,9,,id:1,S
3,simple,K,Kayak,1,3,,30,Boats,,Yellow`);

    expect(await store.listItems()).toMatchObject([
      {
        name: 'BMX (S)',
        categoryId: store.category.id,
        priceTiers: [{amount: 900}],
      },
      {name: 'Kayak', stock: [{units: 3}]},
    ]);
  });
});
