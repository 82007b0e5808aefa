/** The columns of the reports that list single entries or orders. */
import type {
  HeldDepositRow,
  JournalRow,
  LedgerRow,
  TenderRow,
} from '../api/reports';
import {LABEL_BY_CHANNEL, LABEL_BY_STATUS} from '../orders/labels';
import {
  createMoneyColumn,
  createTextColumn,
  type TableColumn,
} from '../tableColumns';
import {getLocalDateTime} from '../time/zones';
import {
  LABEL_BY_LEDGER_ENTRY_KIND,
  LABEL_BY_TENDER_TYPE,
  REPORT_LABEL_BY_PROCESSOR,
} from './labels';

const JOURNAL_COLUMNS: TableColumn<JournalRow>[] = [
  createTextColumn('Business date', 'businessDate', 'date'),
  {
    header: 'Local time',
    type: 'localDateTime',
    getValue: row => getLocalDateTime(row.createdAt, row.timezone),
  },
  createTextColumn('Location', 'locationName'),
  createTextColumn('Order', 'orderNumber'),
  createTextColumn('Online reference', 'externalRef'),
  createTextColumn('Employee', 'userName'),
];

const ENTRY_KIND_COLUMN: TableColumn<LedgerRow> = {
  header: 'Type',
  type: 'text',
  getValue: row => LABEL_BY_LEDGER_ENTRY_KIND[row.kind],
};

export const LEDGER_COLUMNS: TableColumn<LedgerRow>[] = [
  ...JOURNAL_COLUMNS,
  ENTRY_KIND_COLUMN,
  {
    header: 'Channel',
    type: 'text',
    getValue: row => LABEL_BY_CHANNEL[row.channel],
  },
  createTextColumn('Coupon', 'couponCode'),
  createTextColumn('Affiliate', 'affiliateCode'),
  createMoneyColumn('Net sales', 'netSales'),
  createMoneyColumn('Tax', 'tax'),
  {header: 'Total', type: 'money', getValue: row => row.netSales + row.tax},
  createMoneyColumn('Discounts', 'discountTotal'),
  createMoneyColumn('Manual discount', 'manualDiscountAmount'),
  createMoneyColumn('Waived fee', 'waivedAmount'),
  createMoneyColumn('Commission', 'commission'),
];

export const TENDER_COLUMNS: TableColumn<TenderRow>[] = [
  ...JOURNAL_COLUMNS,
  {
    header: 'Type',
    type: 'text',
    getValue: row => LABEL_BY_TENDER_TYPE[row.type],
  },
  {
    header: 'Method',
    type: 'text',
    getValue: row => REPORT_LABEL_BY_PROCESSOR[row.processor],
  },
  createTextColumn('Reference', 'providerRef'),
  createMoneyColumn('Amount', 'amount'),
  createMoneyColumn('Tip', 'tipAmount'),
  {header: 'Total', type: 'money', getValue: row => row.amount + row.tipAmount},
];

/** A statement goes to the affiliate, so it names no customer or employee. */
export const COMMISSION_COLUMNS: TableColumn<LedgerRow>[] = [
  createTextColumn('Order', 'orderNumber'),
  createTextColumn('Day', 'businessDate', 'date'),
  ENTRY_KIND_COLUMN,
  createMoneyColumn('Commission', 'commission'),
  createMoneyColumn('Net sales', 'netSales'),
];

export const HELD_DEPOSIT_COLUMNS: TableColumn<HeldDepositRow>[] = [
  createTextColumn('Order', 'orderNumber'),
  createTextColumn('Customer', 'customerName'),
  {
    header: 'Status',
    type: 'text',
    getValue: row => LABEL_BY_STATUS[row.status],
  },
  createTextColumn('Due back', 'endDate', 'date'),
  createMoneyColumn('Deposit', 'depositHeld'),
];
