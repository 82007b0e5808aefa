import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import iconv from 'iconv-lite';
import {beforeEach, describe, expect, it} from 'vitest';

import {createImportStore, createWorkbook} from '../../../test/importFixture';
import {setUpTestServer} from '../../../test/testServer';

const server = setUpTestServer();
let store;

beforeEach(async () => {
  store = await createImportStore(server, {currency: 'EUR'});
});

const FILE = 'Name;SKU;Price;Deposit\r\nÅre pulk;007;8,50 €;1.200 €\r\n';
const HEADERS = ['Name', 'SKU', 'Price', 'Deposit'];
const EXPECTED_ITEMS = [
  {
    name: 'Åre pulk',
    sku: '007',
    depositAmount: 120000,
    priceTiers: [{amount: 850}],
  },
];

describe('a file gives the same item', () => {
  it.each([
    ['in UTF-8', FILE],
    ['with a byte order mark', `\ufeff${FILE}`],
    ['in Windows-1252', iconv.encode(FILE, 'cp1252')],
    [
      'in Windows-1252 after much ASCII',
      iconv.encode(FILE.replace('\r\n', '\n'.repeat(300_000)), 'cp1252'),
    ],
    ['in UTF-16', iconv.encode(FILE.replaceAll(';', '\t'), 'utf16')],
    ['in big-endian UTF-16 without a mark', iconv.encode(FILE, 'utf16be')],
    ['below a title', `Items\nWinter, 2027\n\n${FILE}`],
    ['above a line of dashes', `${FILE}-----;---`],
    ['with a declared delimiter', `sep=;\r\n${FILE}`],
    [
      'with other headers',
      `DEPOSIT (EUR), price_per_day ,Item code,Title\n"1,200",8.5,'007, Åre  pulk`,
    ],
    ['with a text formula', FILE.replace('007', '="007"')],
  ])('%s', async (_title, content) => {
    await store.importItems(content);

    expect(await store.listItems()).toMatchObject(EXPECTED_ITEMS);
  });

  it('as a workbook', async () => {
    await store.uploadFile(
      'items',
      await createWorkbook([
        HEADERS,
        ['Åre pulk', '007', 8.500000000000002, 1200],
      ]),
    );

    expect(await store.listItems()).toMatchObject(EXPECTED_ITEMS);
  });
});

describe('a workbook cell', () => {
  it('keeps the leading zeros of its format', async () => {
    await store.importItems(
      await createWorkbook([HEADERS, ['Pulk', {value: 412, format: '00000'}]]),
    );

    expect(await store.listItems()).toMatchObject([{sku: '00412'}]);
  });

  it('rejects its row when its formula failed', async () => {
    const path = 'xl/worksheets/sheet1.xml';
    const entries = unzipSync(await createWorkbook([HEADERS, ['Pulk', 'P']]));
    entries[path] = strToU8(
      strFromU8(entries[path]).replace(
        '</row></sheetData>',
        '<c r="D2" t="e"><v>#N/A</v></c>$&',
      ),
    );

    const {rowErrors} = await store.importItems(zipSync(entries));

    expect(rowErrors[0].message).toBe(
      'Deposit “#N/A”: A formula in the spreadsheet failed.',
    );
  });
});

describe('a row number', () => {
  it('counts a cell with line breaks as one row', async () => {
    const {rowErrors} = await store.importItems(
      'Name,Qty\n"Pulk\nlarge",1\nSled,-1',
    );

    expect(rowErrors).toMatchObject([{rowNumber: 3}]);
  });

  it("counts a workbook's empty rows", async () => {
    const date = {value: new Date('2027-03-04'), format: 'd-mmm'};

    const {rowErrors} = await store.importItems(
      await createWorkbook([[null], HEADERS, [null], ['Pulk', date]]),
    );

    expect(rowErrors).toEqual([
      {
        rowNumber: 4,
        message: expect.stringContaining('turned this into a date'),
      },
    ]);
  });
});

describe('the mapping', () => {
  it.each([
    [
      'Name,Price,Daily rate\nPulk,90,8',
      'The columns “Price” and “Daily rate” are both read as Daily price.',
    ],
    [
      'Name,Price,Price\nPulk,90,8',
      'The columns “Price” and “Price (column 3)”',
    ],
    ['Artikel,Preis\nPulk,8', 'No column is headed “Name”.'],
    [
      'Name,Price (USD),Deposit\nPulk,8,9',
      'The column “Price (USD)” is in USD',
    ],
  ])('of %j is refused', async (file, expectedText) => {
    await expect(store.importItems(file)).rejects.toThrow(expectedText);
  });

  it('can be changed', async () => {
    const {body} = await store.uploadFile(
      'items',
      'Artikel,Price,Daily rate\nPulk,90,8',
      {
        columnMapping: '{"Artikel": "name", "Price": null}',
        dryRun: 'true',
      },
    );

    expect(body.columns).toEqual([
      {header: 'Artikel', sample: 'Pulk', target: 'name'},
      {header: 'Price', sample: '90', target: null},
      {header: 'Daily rate', sample: '8', target: 'dailyPrice'},
    ]);
  });
});

it("reports another currency's sign that every amount has", async () => {
  const result = await store.importItems('Name,Price\nPulk,£8\nSled,£5');

  expect(result.foreignCurrencySign).toBe('£');
});

describe('a file is refused', () => {
  it.each([
    ['when empty', '', 'The file is empty.'],
    [
      'with an open quotation',
      'Name\n"Pulk\nSled',
      'Row 2 has a quotation mark',
    ],
    ['as a PDF', '%PDF-1.7\n1 0 obj', 'Save it as CSV or .xlsx'],
    [
      'as another archive',
      zipSync({'a.txt': new Uint8Array(1)}),
      'not an Excel workbook',
    ],
  ])('%s', async (_title, content, expectedText) => {
    await expect(store.importItems(content)).rejects.toThrow(expectedText);
  });

  it('when it expands beyond 40 MB', async () => {
    const archive = zipSync(
      {'xl/worksheets/sheet1.xml': new Uint8Array(42_000_000)},
      {level: 1},
    );

    await expect(store.importItems(archive)).rejects.toMatchObject({
      code: 'payload_too_large',
    });
  });

  it('with more than 20,000 rows', async () => {
    const response = await store.uploadFile(
      'items',
      `Name${'\nPulk'.repeat(20_001)}`,
    );

    expect(response).toMatchObject({
      status: 413,
      body: {
        error: {message: expect.stringContaining('more than 20,000 rows')},
      },
    });
  });

  it('above 10 MB', async () => {
    const {body} = await store.uploadFile('items', Buffer.alloc(10_500_000));

    expect(body.error.message).toBe('The file is larger than 10 MB.');
  });
});
