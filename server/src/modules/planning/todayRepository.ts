import type {OrderListPreview} from '@dueback/domain/api/planning';
import {type RawBuilder, sql, type SqlBool} from 'kysely';

import type {BusinessScope} from '../../context';
import {buildStatusCondition} from '../orders/orderListRepository';
import {
  selectSummaryPage,
  type StoredOrderSummary,
} from '../orders/orderSummaryRepository';

export const PREVIEW_ROW_COUNT = 5;

export type TodayListName = 'pickups' | 'returns' | 'overdue' | 'unsettled';

interface BusinessDay {
  locationId: string;
  now: Date;
  endAt: Date;
}

function buildListCondition(
  listName: TodayListName,
  {now, endAt}: BusinessDay,
): RawBuilder<SqlBool> {
  switch (listName) {
    case 'pickups':
      return sql`(${buildStatusCondition('upcoming', now)} and status = 'confirmed' and list_at < ${endAt})`;
    case 'returns':
      return sql`(${buildStatusCondition('out', now)} and list_at < ${endAt})`;
    default:
      return buildStatusCondition(listName, now);
  }
}

export async function selectOrderPreview(
  scope: BusinessScope,
  listName: TodayListName,
  day: BusinessDay,
): Promise<OrderListPreview<StoredOrderSummary>> {
  const condition = sql<SqlBool>`(orders.location_id = ${day.locationId} and ${buildListCondition(listName, day)})`;
  const totals = await scope.database
    .selectFrom('orders')
    .select([
      sql<number>`count(*)`.as('count'),
      sql<number>`coalesce(sum(if(status = 'draft', 0, amount_due)), 0)`.as(
        'amountToCollect',
      ),
      sql<number>`coalesce(sum(refund_due + refund_pending), 0)`.as(
        'amountToRefund',
      ),
    ])
    .where('businessId', '=', scope.businessId)
    .where(condition)
    .executeTakeFirstOrThrow();
  if (totals.count === 0) {
    return {...totals, data: []};
  }
  const {data} = await selectSummaryPage(
    scope,
    [condition],
    {limit: PREVIEW_ROW_COUNT},
    'asc',
  );
  return {...totals, data};
}
