import type {PaymentReportRow, ReportQuery} from '@dueback/domain/api/reports';
import {PAYMENT_COLUMNS} from '@dueback/domain/reports/reportColumns';
import {sumField} from '@dueback/domain/reports/summaries';
import type {ReactElement} from 'react';

import {useFormatters} from '../../../hooks/useFormatters';
import {useGetPaymentReportQuery} from '../../../services/reportsApi';
import {RankingChart} from '../components/RankingChart';
import {ReportView, type Statistic} from '../components/ReportView';

export function PaymentReport({filter}: {filter: ReportQuery}): ReactElement {
  const {formatMoney} = useFormatters();
  const query = useGetPaymentReportQuery(filter);

  function getStatistics(rows: PaymentReportRow[]): Statistic[] {
    return [
      {
        icon: 'wallet-outline',
        tone: 'success',
        label: 'Net payments',
        value: formatMoney(sumField(rows, 'netAmount')),
      },
      {
        icon: 'arrow-undo-outline',
        tone: 'warning',
        label: 'Paid back',
        value: formatMoney(sumField(rows, 'refundedAmount')),
      },
      {
        icon: 'heart-outline',
        label: 'Tips',
        value: formatMoney(sumField(rows, 'tipAmount')),
      },
    ];
  }

  return (
    <ReportView
      query={query}
      columns={PAYMENT_COLUMNS}
      note="Money that moved, with tax and deposits, before your provider’s fees. Tips come on top and are not sales."
      emptyState={{icon: 'card-outline', title: 'No payments in this period'}}
      getStatistics={getStatistics}
      renderChart={rows => (
        <RankingChart
          rows={rows}
          field="netAmount"
          amountLabel="Net payments"
        />
      )}
    />
  );
}
