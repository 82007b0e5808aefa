import {sql} from 'kysely';
import {expect, it} from 'vitest';

import {setUpTestServer} from '../../test/testServer';

const server = setUpTestServer();

it('compiles table, column and alias names in snake_case', () => {
  const query = server.context.database
    .selectFrom('orderLines')
    .select('priceTiersJson as tiersJson');

  expect(query.compile().sql).toBe(
    'select `price_tiers_json` as `tiers_json` from `order_lines`',
  );
});

it('gives only the columns of the outer query a camelCase alias', () => {
  const {database} = server.context;
  const query = database
    .selectFrom(database.selectFrom('stock').select('itemId').as('ids'))
    .select('itemId');

  expect(query.compile().sql).toBe(
    'select `item_id` as `itemId` from (select `item_id` from `stock`) as `ids`',
  );
});

it('sorts a union by a column with a compound name', async () => {
  const itemIds = server.context.database.selectFrom('stock').select('itemId');

  const rows = await itemIds
    .union(sql`select 'a'`)
    .orderBy('itemId')
    .execute();

  expect(rows).toEqual([{itemId: 'a'}]);
});

it('escapes a backtick in an identifier', () => {
  const query = sql.id('odd`Name');

  expect(query.compile(server.context.database).sql).toBe('`odd``Name`');
});

it('names the columns of every result row in camelCase', async () => {
  const query = sql`select 'a_b' as item_id, null as photo_url union all select 'cD', 'e'`;

  const {rows} = await query.execute(server.context.database);

  expect(rows).toEqual([
    {itemId: 'a_b', photoUrl: null},
    {itemId: 'cD', photoUrl: 'e'},
  ]);
});
