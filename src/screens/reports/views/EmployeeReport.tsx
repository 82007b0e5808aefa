import type {EmployeeReportRow, ReportQuery} from '@dueback/domain/api/reports';
import {EMPLOYEE_COLUMNS} from '@dueback/domain/reports/reportColumns';
import {sumField} from '@dueback/domain/reports/summaries';
import type {ReactElement} from 'react';

import {useFormatters} from '../../../hooks/useFormatters';
import {useGetEmployeeReportQuery} from '../../../services/reportsApi';
import {RankingChart} from '../components/RankingChart';
import {ReportView, type Statistic} from '../components/ReportView';

export function EmployeeReport({filter}: {filter: ReportQuery}): ReactElement {
  const {formatMoney} = useFormatters();
  const query = useGetEmployeeReportQuery(filter);

  function getStatistics(rows: EmployeeReportRow[]): Statistic[] {
    return [
      {
        icon: 'arrow-undo-outline',
        tone: 'error',
        label: 'Refunds',
        value: formatMoney(sumField(rows, 'refundedAmount')),
      },
      {
        icon: 'pricetags-outline',
        tone: 'warning',
        label: 'Manual discounts',
        value: formatMoney(sumField(rows, 'manualDiscountAmount')),
      },
      {
        icon: 'time-outline',
        label: 'Waived fees',
        value: formatMoney(sumField(rows, 'waivedAmount')),
      },
    ];
  }

  return (
    <ReportView
      query={query}
      columns={EMPLOYEE_COLUMNS}
      note="Refunds are money given back, also for cancellations and changes, without deposits. Discounts are manual ones only."
      emptyState={{
        icon: 'people-outline',
        title: 'No staff activity in this period',
      }}
      getStatistics={getStatistics}
      renderChart={rows => (
        <RankingChart
          rows={rows}
          field="refundedAmount"
          amountLabel="Refunds"
        />
      )}
    />
  );
}
