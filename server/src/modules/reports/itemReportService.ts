import type {
  ItemReportQuery,
  ItemReportRow,
  Report,
} from '@dueback/domain/api/reports';
import {groupBy} from '@dueback/domain/collections';
import {getRangeInterval} from '@dueback/domain/reports/dateRanges';
import {ZERO_MEASURES} from '@dueback/domain/reports/measures';
import {sumField} from '@dueback/domain/reports/summaries';
import {calculateUtilizationPct} from '@dueback/domain/reports/utilization';
import {truncateToMinute} from '@dueback/domain/time/zones';

import type {BusinessContext} from '../../context';
import {readSnapshot} from '../../database/transaction';
import {type ReportFilter, resolveReportFilter} from './reportFilter';
import {listReportItems} from './reportLookupRepository';
import {sumTotalsByGroup} from './totalsRepository';
import {
  findFirstRentalDate,
  type LocationInterval,
  sumOutstandingMinutesByItem,
  sumStockByItem,
} from './utilizationRepository';

type ItemFigures = Omit<ItemReportRow, 'utilizationPct'> & {categoryId: string};

/** An item can be deleted once an edit has removed it from its only order. Its past revenue remains. */
const DELETED_ITEM = {
  name: 'Deleted item',
  sku: null,
  categoryId: 'deleted',
  categoryName: 'Deleted items',
};

/** Excludes future time and the time before a location's first rental, which would understate utilization. */
function listElapsedIntervals(
  context: BusinessContext,
  {from, to, locations}: ReportFilter,
): Promise<LocationInterval[]> {
  const nowMs = truncateToMinute(context.getCurrentTime()).getTime();
  return Promise.all(
    locations.map(async ({id, timezone}) => {
      const firstDate = (await findFirstRentalDate(context, id)) ?? from;
      const interval = getRangeInterval(
        {from: firstDate > from ? firstDate : from, to},
        timezone,
      );
      const endMs = Math.min(interval.endMs, nowMs);
      return {
        locationId: id,
        startMs: Math.min(interval.startMs, endMs),
        endMs,
      };
    }),
  );
}

async function listItemFigures(
  context: BusinessContext,
  filter: ReportFilter,
): Promise<ItemFigures[]> {
  const intervals = await listElapsedIntervals(context, filter);
  const [items, stockByItem, [totals, outstandingMinutesByItem]] =
    await Promise.all([
      listReportItems(context),
      sumStockByItem(context, intervals),
      // A check-in moves minutes from the second result to the first.
      readSnapshot(context, snapshot =>
        Promise.all([
          sumTotalsByGroup(snapshot, 'item', filter, [
            'netSales',
            'rentedUnitCount',
            'rentedMinutes',
          ]),
          sumOutstandingMinutesByItem(snapshot, intervals),
        ]),
      ),
    ]);
  const itemById = new Map(items.map(item => [item.id, item]));
  const totalsByItem = new Map(totals.map(row => [row.groupKey, row]));
  const itemIds = new Set([
    ...items.filter(item => item.active).map(item => item.id),
    ...totalsByItem.keys(),
    ...outstandingMinutesByItem.keys(),
  ]);
  return [...itemIds].map(id => {
    const {name, sku, categoryId, categoryName} =
      itemById.get(id) ?? DELETED_ITEM;
    const {netSales, rentedUnitCount, rentedMinutes} =
      totalsByItem.get(id) ?? ZERO_MEASURES;
    return {
      groupKey: id,
      label: name,
      sku,
      categoryId,
      categoryName,
      revenue: netSales,
      rentedUnitCount,
      rentedMinutes: rentedMinutes + (outstandingMinutesByItem.get(id) ?? 0),
      ...(stockByItem.get(id) ?? {unitCount: 0, stockMinutes: 0}),
    };
  });
}

function sumByCategory(items: readonly ItemFigures[]): ItemFigures[] {
  return [...groupBy(items, item => item.categoryId)].map(
    ([categoryId, rows]) => {
      const categoryName = rows[0]?.categoryName ?? '';
      return {
        groupKey: categoryId,
        label: categoryName,
        sku: null,
        categoryId,
        categoryName,
        revenue: sumField(rows, 'revenue'),
        rentedUnitCount: sumField(rows, 'rentedUnitCount'),
        rentedMinutes: sumField(rows, 'rentedMinutes'),
        unitCount: sumField(rows, 'unitCount'),
        stockMinutes: sumField(rows, 'stockMinutes'),
      };
    },
  );
}

/** Covers every active item, and each other item that was rented in the date range. Rows descend by revenue. */
export async function getItemReport(
  context: BusinessContext,
  query: ItemReportQuery,
): Promise<Report<ItemReportRow>> {
  const filter = await resolveReportFilter(context, query);
  if (filter.locations.length === 0) {
    return {data: []};
  }
  const items = await listItemFigures(context, filter);
  const rows = query.groupBy === 'item' ? items : sumByCategory(items);
  return {
    data: rows
      .map(({categoryId, ...row}) => ({
        ...row,
        utilizationPct: calculateUtilizationPct(row),
      }))
      .sort((left, right) => right.revenue - left.revenue),
  };
}
