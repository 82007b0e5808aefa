import type {ItemReportRow, SalesReportRow, TaxReportRow} from '../api/reports';
import {sumBy} from '../collections';
import {calculateUtilizationPct} from './utilization';

export function sumField<Field extends string>(
  rows: readonly Record<NoInfer<Field>, number>[],
  field: Field,
): number {
  return sumBy(rows, row => row[field]);
}

/** Returns whole minor units, or null when `count` is not positive. */
export function calculateAverage(amount: number, count: number): number | null {
  return count > 0 ? Math.round(amount / count) : null;
}

type SalesSummary = Omit<SalesReportRow, 'groupKey' | 'label'> & {
  grossSales: number;
  averageSale: number | null;
};

export function summarizeSales(rows: readonly SalesReportRow[]): SalesSummary {
  const orderCount = sumField(rows, 'orderCount');
  const netSales = sumField(rows, 'netSales');
  const tax = sumField(rows, 'tax');
  return {
    orderCount,
    netSales,
    tax,
    grossSales: netSales + tax,
    averageSale: calculateAverage(netSales, orderCount),
    discountTotal: sumField(rows, 'discountTotal'),
    commission: sumField(rows, 'commission'),
  };
}

interface ItemSummary extends Pick<
  ItemReportRow,
  'revenue' | 'rentedUnitCount' | 'unitCount' | 'utilizationPct'
> {
  /** Rows that have stock, of which nothing was booked or out. */
  unusedRowCount: number;
  unusedUnitCount: number;
}

export function summarizeItems(rows: readonly ItemReportRow[]): ItemSummary {
  const unusedRows = rows.filter(
    row =>
      row.unitCount > 0 && row.rentedUnitCount <= 0 && row.rentedMinutes === 0,
  );
  return {
    revenue: sumField(rows, 'revenue'),
    rentedUnitCount: sumField(rows, 'rentedUnitCount'),
    unitCount: sumField(rows, 'unitCount'),
    utilizationPct: calculateUtilizationPct({
      rentedMinutes: sumField(rows, 'rentedMinutes'),
      stockMinutes: sumField(rows, 'stockMinutes'),
    }),
    unusedRowCount: unusedRows.length,
    unusedUnitCount: sumField(unusedRows, 'unitCount'),
  };
}

export function summarizeTax(
  rows: readonly TaxReportRow[],
): Record<'tax' | 'taxedSales' | 'untaxedSales', number> {
  const taxedSales = sumBy(rows, row =>
    row.taxRatePct > 0 ? row.netSales : 0,
  );
  return {
    tax: sumField(rows, 'tax'),
    taxedSales,
    untaxedSales: sumField(rows, 'netSales') - taxedSales,
  };
}
