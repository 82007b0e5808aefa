import type {
  CashCount,
  CashCountListQuery,
} from '@dueback/domain/api/cashDrawer';
import type {Page} from '@dueback/domain/api/pagination';
import {calculateCashDifference} from '@dueback/domain/cashDrawer/reconciliation';
import type {SelectQueryBuilder} from 'kysely';

import type {BusinessScope} from '../../context';
import {selectPage} from '../../database/pagination';
import type {Tables} from '../../database/tables';

type CashCountRow = Tables['cashCounts'];

function mapCashCountRow({
  businessId,
  userId,
  sequence,
  ...row
}: CashCountRow): CashCount {
  return {
    ...row,
    difference: calculateCashDifference(row),
    createdAt: row.createdAt.toISOString(),
  };
}

function selectCashCounts({
  database,
  businessId,
}: BusinessScope): SelectQueryBuilder<Tables, 'cashCounts', CashCountRow> {
  return database
    .selectFrom('cashCounts')
    .selectAll()
    .where('businessId', '=', businessId);
}

export async function findCashCount(
  scope: BusinessScope,
  id: string,
): Promise<CashCount | undefined> {
  const row = await selectCashCounts(scope)
    .where('id', '=', id)
    .executeTakeFirst();
  return row && mapCashCountRow(row);
}

export async function findLastCashCount(
  scope: BusinessScope,
  locationId: string,
): Promise<CashCount | null> {
  const row = await selectCashCounts(scope)
    .where('locationId', '=', locationId)
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row ? mapCashCountRow(row) : null;
}

export async function selectCashCountPage(
  scope: BusinessScope,
  query: CashCountListQuery,
): Promise<Page<CashCount>> {
  const page = await selectPage(
    selectCashCounts(scope).where('locationId', '=', query.locationId),
    query,
    {
      column: 'createdAt',
      columnType: 'instant',
      idColumn: 'id',
      direction: 'desc',
      getValue: row => row.createdAt,
    },
  );
  return {...page, data: page.data.map(mapCashCountRow)};
}

export async function insertCashCount(
  {database, businessId}: BusinessScope,
  row: Omit<CashCountRow, 'businessId'>,
): Promise<void> {
  await database
    .insertInto('cashCounts')
    .values({...row, businessId})
    .execute();
}
