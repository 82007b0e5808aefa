import type {ReportQuery} from '@dueback/domain/api/reports';

import type {BusinessContext} from '../../context';
import {requireLocation} from '../locations/locationService';
import {
  listReportLocations,
  type ReportLocation,
} from './reportLookupRepository';
import type {TotalsFilter} from './totalsRepository';

export interface ReportFilter extends TotalsFilter {
  locations: readonly ReportLocation[];
}

export async function resolveReportFilter(
  context: BusinessContext,
  {from, to, locationId}: ReportQuery,
): Promise<ReportFilter> {
  const locations = locationId
    ? [await requireLocation(context, locationId)]
    : await listReportLocations(context);
  return {from, to, locationId, locations};
}
