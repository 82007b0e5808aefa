import {assertAdmin} from '@dueback/domain/access/permissions';
import {parseInput} from '@dueback/domain/api/parseInput';
import {
  type Report,
  salesReportQuerySchema,
  type SalesReportRow,
} from '@dueback/domain/api/reports';
import {groupBy, sumBy} from '@dueback/domain/collections';
import {LABEL_BY_CHANNEL} from '@dueback/domain/orders/labels';
import type {OrderChannel} from '@dueback/domain/orders/types';
import type {MeasureName, TotalsChange} from '@dueback/domain/reports/measures';

import {
  type RequestContext,
  requireLocation,
  type RouteHandlers,
} from './route';

function buildReportRow(
  groupKey: string,
  changes: readonly TotalsChange[],
): SalesReportRow {
  const sumMeasure = (name: MeasureName): number =>
    sumBy(changes, ({measures}) => measures[name] ?? 0);
  return {
    groupKey,
    label: LABEL_BY_CHANNEL[groupKey as OrderChannel] ?? groupKey,
    orderCount: sumMeasure('orderCount'),
    netSales: sumMeasure('netSales'),
    discountTotal: sumMeasure('discountTotal'),
    tax: sumMeasure('tax'),
    commission: sumMeasure('commission'),
  };
}

function getSalesReport(context: RequestContext): Report<SalesReportRow> {
  assertAdmin(context.user);
  const query = parseInput(salesReportQuerySchema, context.request.query);
  const location =
    query.locationId && requireLocation(context, query.locationId);
  const isDaily = query.groupBy === 'day';
  const changes = context.store.totalsChanges.filter(
    ({dimension, businessDate, locationId}) =>
      dimension === (isDaily ? 'channel' : query.groupBy) &&
      businessDate >= query.from &&
      businessDate <= query.to &&
      (!location || locationId === location.id),
  );
  const data = [
    ...groupBy(changes, change =>
      isDaily ? change.businessDate : change.groupKey,
    ),
  ]
    .map(([groupKey, group]) => buildReportRow(groupKey, group))
    .sort((left, right) => left.groupKey.localeCompare(right.groupKey));
  return {data};
}

export const reportQueries: RouteHandlers = {'/reports': getSalesReport};
