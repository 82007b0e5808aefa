import type {OrderListPreview, Today} from '@dueback/domain/api/planning';
import {
  addDaysToBusinessDate,
  getBusinessDate,
  getBusinessDateStart,
} from '@dueback/domain/time/zones';

import type {StaffContext} from '../../context';
import {countDowntimeUnits} from '../downtimes/downtimeQueryRepository';
import {requireLocation} from '../locations/locationService';
import {addShortageFlags} from '../orders/orderQueryService';
import {getSalesReport} from '../reports/salesReportService';
import {listShortOrders} from './shortageService';
import {
  PREVIEW_ROW_COUNT,
  selectOrderPreview,
  type TodayListName,
} from './todayRepository';

export async function getToday(
  context: StaffContext,
  locationId: string,
): Promise<Today> {
  const {timezone} = await requireLocation(context, locationId);
  const now = context.getCurrentTime();
  const businessDate = getBusinessDate(now, timezone);
  const endAt = getBusinessDateStart(
    addDaysToBusinessDate(businessDate, 1),
    timezone,
  );

  async function getPreview(
    listName: TodayListName,
  ): Promise<OrderListPreview> {
    const preview = await selectOrderPreview(context, listName, {
      locationId,
      now,
      endAt,
    });
    const {data} = await addShortageFlags(context, {
      data: preview.data,
      nextCursor: null,
    });
    return {...preview, data};
  }

  const [
    pickups,
    returns,
    overdue,
    unsettled,
    shortOrders,
    downtimeUnits,
    report,
  ] = await Promise.all([
    getPreview('pickups'),
    getPreview('returns'),
    getPreview('overdue'),
    getPreview('unsettled'),
    listShortOrders(context, {locationId, limit: PREVIEW_ROW_COUNT}),
    countDowntimeUnits(context, locationId, now),
    getSalesReport(context, {
      locationId,
      from: businessDate,
      to: businessDate,
      groupBy: 'day',
    }),
  ]);
  const {orderCount = 0, netSales = 0, tax = 0} = report.data[0] ?? {};
  return {
    businessDate,
    pickups,
    returns,
    overdue,
    unsettled,
    shortOrders,
    downtimeUnits,
    sales: {orderCount, netSales, tax},
  };
}
