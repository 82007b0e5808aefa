import {assertAdmin} from '@dueback/domain/access/permissions';
import type {CashDrawer} from '@dueback/domain/api/cashDrawer';
import {locationQuerySchema} from '@dueback/domain/api/orders';
import {parseInput} from '@dueback/domain/api/parseInput';
import {
  type Report,
  salesReportQuerySchema,
  type SalesReportRow,
} from '@dueback/domain/api/reports';
import {calculateExpectedCash} from '@dueback/domain/cashDrawer/reconciliation';
import {groupBy, sumBy} from '@dueback/domain/collections';
import {LABEL_BY_CHANNEL} from '@dueback/domain/orders/labels';
import type {OrderChannel} from '@dueback/domain/orders/types';
import type {MeasureName, TotalsChange} from '@dueback/domain/reports/measures';

import {
  type RequestContext,
  requireLocation,
  type RouteHandlers,
} from './route';

function sumMeasure(
  changes: readonly TotalsChange[],
  name: MeasureName,
): number {
  return sumBy(changes, ({measures}) => measures[name] ?? 0);
}

function buildReportRow(
  groupKey: string,
  changes: readonly TotalsChange[],
): SalesReportRow {
  return {
    groupKey,
    label: LABEL_BY_CHANNEL[groupKey as OrderChannel] ?? groupKey,
    orderCount: sumMeasure(changes, 'orderCount'),
    netSales: sumMeasure(changes, 'netSales'),
    discountTotal: sumMeasure(changes, 'discountTotal'),
    tax: sumMeasure(changes, 'tax'),
    commission: sumMeasure(changes, 'commission'),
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

/** The navigation drawer requests this in the background. */
function getCashDrawer(context: RequestContext): CashDrawer {
  const {locationId} = parseInput(locationQuerySchema, context.request.query);
  requireLocation(context, locationId);
  const changes = context.store.totalsChanges.filter(
    change =>
      change.locationId === locationId &&
      change.dimension === 'processor' &&
      change.groupKey === 'cash',
  );
  const flow = {
    openingFloat: 0,
    receivedAmount: sumMeasure(changes, 'receivedAmount'),
    refundedAmount: sumMeasure(changes, 'refundedAmount'),
    paidInAmount: 0,
    paidOutAmount: 0,
  };
  const expectedAmount = calculateExpectedCash(flow);
  return {locationId, ...flow, expectedAmount, movements: [], lastCount: null};
}

export const reportQueries: RouteHandlers = {
  '/reports': getSalesReport,
  '/cash-drawer': getCashDrawer,
};
