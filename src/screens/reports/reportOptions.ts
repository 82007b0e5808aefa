import type {Option} from '../../components/options';

export type ReportName =
  | 'day'
  | 'channel'
  | 'coupon'
  | 'affiliate'
  | 'item'
  | 'category'
  | 'payments'
  | 'tax'
  | 'deposits'
  | 'employees';

export const REPORT_OPTIONS: readonly Option<ReportName>[] = [
  {value: 'day', label: 'Sales by day', icon: 'bar-chart-outline'},
  {value: 'channel', label: 'Channels', icon: 'storefront-outline'},
  {value: 'coupon', label: 'Coupons', icon: 'ticket-outline'},
  {value: 'affiliate', label: 'Affiliates', icon: 'megaphone-outline'},
  {value: 'item', label: 'Items', icon: 'cube-outline'},
  {value: 'category', label: 'Categories', icon: 'albums-outline'},
  {value: 'payments', label: 'Payments', icon: 'card-outline'},
  {value: 'tax', label: 'Tax', icon: 'calculator-outline'},
  {value: 'deposits', label: 'Deposits', icon: 'lock-closed-outline'},
  {value: 'employees', label: 'Employees', icon: 'people-outline'},
];

export function getReportTitle(name: ReportName): string {
  return REPORT_OPTIONS.find(option => option.value === name)?.label ?? '';
}
