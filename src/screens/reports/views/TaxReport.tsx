import type {ReportQuery, TaxReportRow} from '@dueback/domain/api/reports';
import {TAX_COLUMNS} from '@dueback/domain/reports/reportColumns';
import {summarizeTax} from '@dueback/domain/reports/summaries';
import type {ReactElement} from 'react';

import {useFormatters} from '../../../hooks/useFormatters';
import {useGetTaxReportQuery} from '../../../services/reportsApi';
import {RankingChart} from '../components/RankingChart';
import {ReportView, type Statistic} from '../components/ReportView';

export function TaxReport({filter}: {filter: ReportQuery}): ReactElement {
  const {formatMoney} = useFormatters();
  const query = useGetTaxReportQuery(filter);

  function getStatistics(rows: TaxReportRow[]): Statistic[] {
    const {tax, taxedSales, untaxedSales} = summarizeTax(rows);
    return [
      {
        icon: 'calculator-outline',
        label: 'Tax collected',
        value: formatMoney(tax),
      },
      {
        icon: 'trending-up',
        tone: 'success',
        label: 'Taxed sales',
        value: formatMoney(taxedSales),
      },
      {
        icon: 'remove-circle-outline',
        tone: 'neutral',
        label: 'Untaxed sales',
        value: formatMoney(untaxedSales),
      },
    ];
  }

  return (
    <ReportView
      query={query}
      columns={TAX_COLUMNS}
      note="Tax on sales less tax on refunds, at the rate each order was made with. Damage, loss and cancellation fees are not taxed."
      emptyState={{
        icon: 'calculator-outline',
        title: 'No sales in this period',
      }}
      getStatistics={getStatistics}
      renderChart={rows => (
        <RankingChart rows={rows} field="tax" amountLabel="Tax" />
      )}
    />
  );
}
