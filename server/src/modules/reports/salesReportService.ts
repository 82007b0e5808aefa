import type {
  EmployeeReportRow,
  Report,
  ReportQuery,
  SalesReportQuery,
  SalesReportRow,
  TaxReportRow,
} from '@dueback/domain/api/reports';
import {LABEL_BY_CHANNEL} from '@dueback/domain/orders/labels';
import type {OrderChannel} from '@dueback/domain/orders/types';

import type {BusinessContext} from '../../context';
import {resolveReportFilter} from './reportFilter';
import {findPromotionNames, listUserNames} from './reportLookupRepository';
import {
  sumTotalsByDate,
  sumTotalsByGroup,
  sumTotalsByLocationAndGroup,
} from './totalsRepository';

const SALES_MEASURES = [
  'orderCount',
  'netSales',
  'discountTotal',
  'tax',
  'commission',
] as const;

/** Pairs each record that has totals with them, in the order of `records`. */
function joinTotals<
  Entity extends {id: string},
  Totals extends {groupKey: string},
>(records: readonly Entity[], totals: readonly Totals[]): [Entity, Totals][] {
  const totalsById = new Map(totals.map(row => [row.groupKey, row]));
  return records.flatMap(record => {
    const row = totalsById.get(record.id);
    return row ? [[record, row]] : [];
  });
}

/** A group without ledger entries in the date range has no row. */
export async function getSalesReport(
  context: BusinessContext,
  {groupBy, ...query}: SalesReportQuery,
): Promise<Report<SalesReportRow>> {
  const filter = await resolveReportFilter(context, query);
  if (groupBy === 'day') {
    const days = await sumTotalsByDate(
      context,
      'channel',
      filter,
      SALES_MEASURES,
    );
    return {data: days.map(row => ({...row, label: row.groupKey}))};
  }
  const totals = await sumTotalsByGroup(
    context,
    groupBy,
    filter,
    SALES_MEASURES,
  );
  if (groupBy === 'channel') {
    return {
      data: totals.map(row => ({
        ...row,
        label: LABEL_BY_CHANNEL[row.groupKey as OrderChannel],
      })),
    };
  }
  const promotions = await findPromotionNames(
    context,
    groupBy,
    totals.map(row => row.groupKey),
  );
  return {
    data: joinTotals(promotions, totals).map(([promotion, row]) => ({
      ...row,
      groupKey: promotion.code,
      label: promotion.name,
      promotionId: promotion.id,
    })),
  };
}

export async function getTaxReport(
  context: BusinessContext,
  query: ReportQuery,
): Promise<Report<TaxReportRow>> {
  const filter = await resolveReportFilter(context, query);
  const totals = await sumTotalsByLocationAndGroup(
    context,
    'tax_rate',
    filter,
    ['netSales', 'tax'],
  );
  const data = filter.locations.flatMap(location =>
    totals
      .filter(row => row.locationId === location.id)
      .map(({groupKey, netSales, tax}) => ({
        groupKey: `${location.id}:${groupKey}`,
        label: location.name,
        taxRatePct: Number(groupKey),
        netSales,
        tax,
      }))
      .sort((left, right) => right.taxRatePct - left.taxRatePct),
  );
  return {data};
}

export async function getEmployeeReport(
  context: BusinessContext,
  query: ReportQuery,
): Promise<Report<EmployeeReportRow>> {
  const filter = await resolveReportFilter(context, query);
  const [users, totals] = await Promise.all([
    listUserNames(context),
    sumTotalsByGroup(context, 'user', filter, [
      'orderCount',
      'refundedAmount',
      'discountAmount',
      'waivedAmount',
      'writtenOffAmount',
    ]),
  ]);
  return {
    data: joinTotals(users, totals).map(([user, {discountAmount, ...row}]) => ({
      ...row,
      label: user.name,
      manualDiscountAmount: discountAmount,
    })),
  };
}
