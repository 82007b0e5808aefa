import type {Page, PageQuery} from '@dueback/domain/api/pagination';
import type {
  Downtime,
  DowntimeListQuery,
} from '@dueback/domain/api/stockChanges';
import {type Expression, expressionBuilder, sql, type SqlBool} from 'kysely';

import type {BusinessScope} from '../../context';
import {selectPage} from '../../database/pagination';
import type {Tables} from '../../database/tables';
import {formatNullableInstant} from '../../database/values';

const buildCondition = expressionBuilder<Tables, 'downtimes'>();

function buildOpenCondition(now: Date): Expression<SqlBool> {
  return sql`(resolution is null and (downtimes.end_at is null or downtimes.end_at > ${now}))`;
}

async function selectMatchingPage(
  {database, businessId}: BusinessScope,
  condition: Expression<SqlBool>,
  pageQuery: PageQuery,
  sortField: 'startAt' | 'endAt',
): Promise<Page<Downtime>> {
  const query = database
    .selectFrom('downtimes')
    .innerJoin('items', 'items.id', 'downtimes.itemId')
    .leftJoin('orders', 'orders.id', 'downtimes.orderId')
    .leftJoin('users', 'users.id', 'downtimes.resolvedBy')
    .select([
      'downtimes.id',
      'downtimes.locationId',
      'itemId',
      'orderId',
      'qty',
      'cause',
      'note',
      'downtimes.startAt',
      'downtimes.endAt',
      'resolution',
      'items.name as itemName',
      'orders.number as orderNumber',
      'users.displayName as resolvedByName',
    ])
    .where('downtimes.businessId', '=', businessId)
    .where(condition);
  const page = await selectPage(query, pageQuery, {
    column: `downtimes.${sortField}`,
    columnType: 'instant',
    idColumn: 'downtimes.id',
    direction: sortField === 'startAt' ? 'asc' : 'desc',
    getValue: row => row[sortField] ?? row.startAt,
  });
  const data = page.data.map(row => ({
    ...row,
    orderNumber: row.orderNumber === null ? null : String(row.orderNumber),
    startAt: row.startAt.toISOString(),
    endAt: formatNullableInstant(row.endAt),
  }));
  return {...page, data};
}

/** Open downtime is listed earliest start first, ended downtime latest end first. */
export function selectDowntimePage(
  scope: BusinessScope,
  query: DowntimeListQuery,
  now: Date,
): Promise<Page<Downtime>> {
  const locationCondition = buildCondition(
    'downtimes.locationId',
    '=',
    query.locationId,
  );
  return query.status === 'open'
    ? selectMatchingPage(
        scope,
        locationCondition.and(buildOpenCondition(now)),
        query,
        'startAt',
      )
    : selectMatchingPage(
        scope,
        locationCondition.and('downtimes.endAt', '<=', now),
        query,
        'endAt',
      );
}

export async function findDowntime(
  scope: BusinessScope,
  id: string,
): Promise<Downtime | undefined> {
  const {data} = await selectMatchingPage(
    scope,
    buildCondition('downtimes.id', '=', id),
    {limit: 1},
    'startAt',
  );
  return data[0];
}

export async function countDowntimeUnits(
  {database, businessId}: BusinessScope,
  locationId: string,
  now: Date,
): Promise<number> {
  const {unitCount} = await database
    .selectFrom('downtimes')
    .select(sql<number>`coalesce(sum(qty), 0)`.as('unitCount'))
    .where('businessId', '=', businessId)
    .where('locationId', '=', locationId)
    .where('startAt', '<=', now)
    .where(buildOpenCondition(now))
    .executeTakeFirstOrThrow();
  return unitCount;
}
