import type {Page} from '@dueback/domain/api/pagination';
import type {
  DepositReportRow,
  HeldDepositQuery,
  HeldDepositRow,
  PaymentReportRow,
  Report,
  ReportQuery,
} from '@dueback/domain/api/reports';
import type {TenderProcessor} from '@dueback/domain/orders/types';
import {getPreviousDate} from '@dueback/domain/reports/dateRanges';
import {REPORT_LABEL_BY_PROCESSOR} from '@dueback/domain/reports/labels';
import {ZERO_MEASURES} from '@dueback/domain/reports/measures';
import {getBusinessDate} from '@dueback/domain/time/zones';

import type {BusinessContext} from '../../context';
import {requireLocation} from '../locations/locationService';
import {selectHeldDepositPage} from './heldDepositRepository';
import {resolveReportFilter} from './reportFilter';
import {
  sumTotalsByGroup,
  sumTotalsByLocationAndGroup,
} from './totalsRepository';

const EPOCH_DATE = '1970-01-01';
const MOVEMENT_MEASURES = ['receivedAmount', 'refundedAmount'] as const;

export async function getPaymentReport(
  context: BusinessContext,
  query: ReportQuery,
): Promise<Report<PaymentReportRow>> {
  const filter = await resolveReportFilter(context, query);
  const totals = await sumTotalsByGroup(context, 'processor', filter, [
    ...MOVEMENT_MEASURES,
    'tipAmount',
  ]);
  return {
    data: totals.map(row => ({
      ...row,
      label: REPORT_LABEL_BY_PROCESSOR[row.groupKey as TenderProcessor],
      netAmount: row.receivedAmount - row.refundedAmount,
    })),
  };
}

/** A location that held no deposit at any time in the date range has no row. */
export async function getDepositReport(
  context: BusinessContext,
  query: ReportQuery,
): Promise<Report<DepositReportRow>> {
  const filter = await resolveReportFilter(context, query);
  const earlierFilter = {
    ...filter,
    from: EPOCH_DATE,
    to: getPreviousDate(filter.from),
  };
  const [earlierTotals, totals] = await Promise.all([
    sumTotalsByLocationAndGroup(
      context,
      'deposit',
      earlierFilter,
      MOVEMENT_MEASURES,
    ),
    sumTotalsByLocationAndGroup(context, 'deposit', filter, MOVEMENT_MEASURES),
  ]);
  const rows = filter.locations.map(({id, name}) => {
    const openingTotals =
      earlierTotals.find(row => row.locationId === id) ?? ZERO_MEASURES;
    const {receivedAmount, refundedAmount} =
      totals.find(row => row.locationId === id) ?? ZERO_MEASURES;
    const openingAmount =
      openingTotals.receivedAmount - openingTotals.refundedAmount;
    return {
      groupKey: id,
      label: name,
      openingAmount,
      receivedAmount,
      releasedAmount: refundedAmount,
      closingAmount: openingAmount + receivedAmount - refundedAmount,
    };
  });
  return {data: rows.filter(row => row.openingAmount + row.receivedAmount > 0)};
}

/** Lists the orders that hold a deposit now, by their due-back time. */
export async function listHeldDeposits(
  context: BusinessContext,
  query: HeldDepositQuery,
): Promise<Page<HeldDepositRow>> {
  const {timezone} = await requireLocation(context, query.locationId);
  const page = await selectHeldDepositPage(context, query);
  return {
    ...page,
    data: page.data.map(({number, endAt, ...order}) => ({
      ...order,
      orderNumber: String(number),
      endDate: getBusinessDate(endAt, timezone),
    })),
  };
}
