/** The columns of each report, shared by its table and its CSV file. */
import type {
  DepositReportRow,
  EmployeeReportRow,
  ItemGrouping,
  ItemReportRow,
  PaymentReportRow,
  SalesGrouping,
  SalesReportRow,
  TaxReportRow,
} from '../api/reports';
import {
  createMoneyColumn,
  createNumberColumn,
  createTextColumn,
  type TableColumn,
} from '../tableColumns';
import {calculateAverage} from './summaries';

const SALES_FIGURE_COLUMNS: TableColumn<SalesReportRow>[] = [
  createMoneyColumn('Net sales', 'netSales'),
  createNumberColumn('Orders', 'orderCount'),
  createMoneyColumn('Discounts', 'discountTotal'),
  createMoneyColumn('Tax', 'tax'),
  createMoneyColumn('Commission', 'commission'),
];

export const SALES_COLUMNS: Record<
  SalesGrouping,
  TableColumn<SalesReportRow>[]
> = {
  day: [createTextColumn('Day', 'groupKey', 'date'), ...SALES_FIGURE_COLUMNS],
  channel: [createTextColumn('Channel', 'label'), ...SALES_FIGURE_COLUMNS],
  coupon: [createTextColumn('Coupon', 'label'), ...SALES_FIGURE_COLUMNS],
  affiliate: [createTextColumn('Affiliate', 'label'), ...SALES_FIGURE_COLUMNS],
};

const ITEM_FIGURE_COLUMNS: TableColumn<ItemReportRow>[] = [
  createMoneyColumn('Revenue', 'revenue'),
  createNumberColumn('Utilization', 'utilizationPct', 'percent'),
  createNumberColumn('Rentals', 'rentedUnitCount'),
  createNumberColumn('Units', 'unitCount'),
  {
    header: 'Per unit',
    isRatio: true,
    type: 'money',
    getValue: row => calculateAverage(row.revenue, row.unitCount),
  },
];

export const ITEM_COLUMNS: Record<ItemGrouping, TableColumn<ItemReportRow>[]> =
  {
    item: [createTextColumn('Item', 'label'), ...ITEM_FIGURE_COLUMNS],
    category: [createTextColumn('Category', 'label'), ...ITEM_FIGURE_COLUMNS],
  };

export const ITEM_EXPORT_COLUMNS: typeof ITEM_COLUMNS = {
  ...ITEM_COLUMNS,
  item: [
    ...ITEM_COLUMNS.item,
    createTextColumn('SKU', 'sku'),
    createTextColumn('Category', 'categoryName'),
  ],
};

export const TAX_COLUMNS: TableColumn<TaxReportRow>[] = [
  createTextColumn('Location', 'label'),
  createMoneyColumn('Tax', 'tax'),
  createNumberColumn('Rate', 'taxRatePct', 'percent'),
  createMoneyColumn('Net sales', 'netSales'),
];

export const PAYMENT_COLUMNS: TableColumn<PaymentReportRow>[] = [
  createTextColumn('Method', 'label'),
  createMoneyColumn('Net', 'netAmount'),
  createMoneyColumn('Received', 'receivedAmount'),
  createMoneyColumn('Paid back', 'refundedAmount'),
  createMoneyColumn('Tips', 'tipAmount'),
];

export const DEPOSIT_COLUMNS: TableColumn<DepositReportRow>[] = [
  createTextColumn('Location', 'label'),
  createMoneyColumn('Held at end', 'closingAmount'),
  createMoneyColumn('Held at start', 'openingAmount'),
  createMoneyColumn('Taken', 'receivedAmount'),
  createMoneyColumn('Released', 'releasedAmount'),
];

export const EMPLOYEE_COLUMNS: TableColumn<EmployeeReportRow>[] = [
  createTextColumn('Employee', 'label'),
  createMoneyColumn('Refunds', 'refundedAmount'),
  createMoneyColumn('Discounts', 'manualDiscountAmount'),
  createMoneyColumn('Waived fees', 'waivedAmount'),
  createMoneyColumn('Written off', 'writtenOffAmount'),
  createNumberColumn('Sales', 'orderCount'),
];
