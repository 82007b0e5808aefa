import type {ReportQuery} from '@dueback/domain/api/reports';
import {
  buildSalesSeries,
  getChartRange,
} from '@dueback/domain/reports/chartSeries';
import {describeDateRange} from '@dueback/domain/reports/labels';
import type {ReactElement} from 'react';

import {MoneyChart} from '../../../components/MoneyChart';
import {Skeleton} from '../../../components/Skeleton';
import {useGetSalesReportQuery} from '../../../services/reportsApi';

export function SalesTrendChart({
  filter,
}: {
  filter: ReportQuery;
}): ReactElement | null {
  const range = getChartRange(filter);
  const {currentData, isFetching} = useGetSalesReportQuery({
    ...filter,
    ...range,
    groupBy: 'day',
  });
  if (!currentData) {
    return isFetching ? <Skeleton height={242} /> : null;
  }
  const {intervalName, points} = buildSalesSeries(currentData.data, range);
  const title =
    range.from === filter.from
      ? `Net sales by ${intervalName}`
      : `Net sales, ${describeDateRange(range)}`;
  return <MoneyChart title={title} amountLabel="Net sales" points={points} />;
}
