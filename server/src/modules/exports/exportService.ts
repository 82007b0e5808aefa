import type {OrderExportQuery} from '@dueback/domain/api/imports';
import {
  addDaysToBusinessDate,
  getBusinessDateStart,
} from '@dueback/domain/time/zones';

import type {StaffContext} from '../../context';
import {createCsvDownload, type CsvTable} from '../../csv/csvDownload';
import {iteratePages} from '../../csv/iteratePages';
import type {FileDownload} from '../../http/fileDownload';
import {getBusiness} from '../businesses/businessRepository';
import {selectCustomerPage} from '../customers/customerRepository';
import {
  iterateCatalogue,
  listUniquelyNamedLocations,
} from '../imports/items/catalogueRepository';
import {requireLocation} from '../locations/locationService';
import {listReportLocations} from '../reports/reportLookupRepository';
import {
  CUSTOMER_COLUMNS,
  listItemColumns,
  ORDER_COLUMNS,
} from './exportColumns';
import {selectExportedOrderPage} from './orderExportRepository';

async function createExport<Row>(
  context: StaffContext,
  fileName: string,
  table: CsvTable<Row>,
): Promise<FileDownload> {
  const {currency} = await getBusiness(context);
  return createCsvDownload({fileName, currency, ...table});
}

export async function exportItems(
  context: StaffContext,
): Promise<FileDownload> {
  return createExport(context, 'items.csv', {
    columns: listItemColumns(await listUniquelyNamedLocations(context)),
    batches: iterateCatalogue(context),
  });
}

export function exportCustomers(context: StaffContext): Promise<FileDownload> {
  return createExport(context, 'customers.csv', {
    columns: CUSTOMER_COLUMNS,
    batches: iteratePages(pageQuery => selectCustomerPage(context, pageQuery)),
  });
}

export async function exportOrders(
  context: StaffContext,
  {locationId, from, to}: OrderExportQuery,
): Promise<FileDownload> {
  const locations = locationId
    ? [await requireLocation(context, locationId)]
    : await listReportLocations(context);
  const ranges = locations.map(({id, timezone}) => ({
    locationId: id,
    startAt: from ? getBusinessDateStart(from, timezone) : undefined,
    endAt: to
      ? getBusinessDateStart(addDaysToBusinessDate(to, 1), timezone)
      : undefined,
  }));
  return createExport(context, 'orders.csv', {
    columns: ORDER_COLUMNS,
    batches: iteratePages(pageQuery =>
      selectExportedOrderPage(context, ranges, pageQuery),
    ),
  });
}
