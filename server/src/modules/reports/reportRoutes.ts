import {
  commissionQuerySchema,
  heldDepositQuerySchema,
  itemReportQuerySchema,
  journalQuerySchema,
  reportQuerySchema,
  salesReportQuerySchema,
} from '@dueback/domain/api/reports';
import {
  COMMISSION_COLUMNS,
  HELD_DEPOSIT_COLUMNS,
  LEDGER_COLUMNS,
  TENDER_COLUMNS,
} from '@dueback/domain/reports/journalColumns';
import {
  DEPOSIT_COLUMNS,
  EMPLOYEE_COLUMNS,
  ITEM_EXPORT_COLUMNS,
  PAYMENT_COLUMNS,
  SALES_COLUMNS,
  TAX_COLUMNS,
} from '@dueback/domain/reports/reportColumns';
import type {z} from 'zod';

import {defineRoute, type Route} from '../../http/route';
import {getItemReport} from './itemReportService';
import {
  listCommissionEntries,
  listLedgerEntries,
  listTenderEntries,
} from './journalService';
import {
  getDepositReport,
  getPaymentReport,
  listHeldDeposits,
} from './moneyReportService';
import {exportReport, type ReportSource} from './reportExport';
import {
  getEmployeeReport,
  getSalesReport,
  getTaxReport,
} from './salesReportService';

/** Serves a report as JSON at `path`, and as a file at `path` + `.csv`. */
function defineReportRoutes<Query, Row>(
  path: string,
  querySchema: z.ZodType<Query>,
  source: ReportSource<NoInfer<Query>, Row>,
): Route[] {
  const declaration = {method: 'get', access: 'admin', querySchema} as const;
  return [
    defineRoute({
      ...declaration,
      path,
      handle: ({context, query}) => source.readRows(context, query),
    }),
    defineRoute({
      ...declaration,
      path: `${path}.csv`,
      handle: ({context, query}) => exportReport(context, source, query),
    }),
  ];
}

export const reportRoutes: Route[] = [
  ...defineReportRoutes('/reports', salesReportQuerySchema, {
    fileName: 'sales.csv',
    readRows: getSalesReport,
    getColumns: ({groupBy}) => SALES_COLUMNS[groupBy],
  }),
  ...defineReportRoutes('/reports/items', itemReportQuerySchema, {
    fileName: 'item-report.csv',
    readRows: getItemReport,
    getColumns: ({groupBy}) => ITEM_EXPORT_COLUMNS[groupBy],
  }),
  ...defineReportRoutes('/reports/tax', reportQuerySchema, {
    fileName: 'tax.csv',
    readRows: getTaxReport,
    getColumns: () => TAX_COLUMNS,
  }),
  ...defineReportRoutes('/reports/payments', reportQuerySchema, {
    fileName: 'payment-methods.csv',
    readRows: getPaymentReport,
    getColumns: () => PAYMENT_COLUMNS,
  }),
  ...defineReportRoutes('/reports/deposits', reportQuerySchema, {
    fileName: 'deposits.csv',
    readRows: getDepositReport,
    getColumns: () => DEPOSIT_COLUMNS,
  }),
  ...defineReportRoutes('/reports/held-deposits', heldDepositQuerySchema, {
    fileName: 'held-deposits.csv',
    readRows: listHeldDeposits,
    getColumns: () => HELD_DEPOSIT_COLUMNS,
  }),
  ...defineReportRoutes('/reports/employees', reportQuerySchema, {
    fileName: 'employees.csv',
    readRows: getEmployeeReport,
    getColumns: () => EMPLOYEE_COLUMNS,
  }),
  ...defineReportRoutes('/reports/commissions', commissionQuerySchema, {
    fileName: 'commission-statement.csv',
    readRows: listCommissionEntries,
    getColumns: () => COMMISSION_COLUMNS,
  }),
  ...defineReportRoutes('/reports/ledger', journalQuerySchema, {
    fileName: 'ledger.csv',
    readRows: listLedgerEntries,
    getColumns: () => LEDGER_COLUMNS,
  }),
  ...defineReportRoutes('/reports/tenders', journalQuerySchema, {
    fileName: 'tenders.csv',
    readRows: listTenderEntries,
    getColumns: () => TENDER_COLUMNS,
  }),
];
