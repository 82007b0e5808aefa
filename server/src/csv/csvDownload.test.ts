import {buffer} from 'node:stream/consumers';

import {
  createMoneyColumn,
  createTextColumn,
} from '@dueback/domain/tableColumns';
import {expect, it} from 'vitest';

import {createCsvDownload} from './csvDownload';
import {iteratePages} from './iteratePages';

const HEADER = '\ufeffName,Amount\r\n';
const columns = [
  createTextColumn('Name', 'name'),
  createMoneyColumn('Amount', 'amount'),
];

async function readCsv(batches, currency = 'USD') {
  const {content} = createCsvDownload({
    fileName: 'test.csv',
    currency,
    columns,
    batches,
  });
  return (await buffer(content)).toString();
}

it('writes only the header when there are no rows', async () => {
  expect(await readCsv([[]])).toBe(HEADER);
});

it.each([
  ['USD', '-12.50'],
  ['JPY', '-1250'],
  ['BHD', '-1.250'],
])(
  'writes a negative %s amount as the number %s',
  async (currency, expected) => {
    expect(await readCsv([[{name: null, amount: -1250}]], currency)).toBe(
      `${HEADER},${expected}\r\n`,
    );
  },
);

it('keeps a formula with quotes in one text cell', async () => {
  expect(await readCsv([[{name: '=T("é",1)', amount: 0}]])).toBe(
    `${HEADER}"'=T(""é"",1)",0.00\r\n`,
  );
});

it('writes every page of a paged query', async () => {
  const pageByCursor = {
    first: {data: [{name: 'A', amount: 100}], nextCursor: 'second'},
    second: {data: [{name: 'B', amount: 200}], nextCursor: null},
  };

  const batches = iteratePages(
    async ({cursor = 'first'}) => pageByCursor[cursor],
  );

  expect(await readCsv(batches)).toBe(`${HEADER}A,1.00\r\nB,2.00\r\n`);
});
