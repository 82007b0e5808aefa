import type {
  ItemGrouping,
  ItemReportRow,
  ReportQuery,
} from '@dueback/domain/api/reports';
import {ITEM_COLUMNS} from '@dueback/domain/reports/reportColumns';
import {summarizeItems} from '@dueback/domain/reports/summaries';
import type {ReactElement} from 'react';

import {useGetItemReportQuery} from '../../../services/reportsApi';
import {RankingChart} from '../components/RankingChart';
import {ReportView, type Statistic} from '../components/ReportView';
import {useCellFormatter} from '../table/useCellFormatter';

interface ItemReportProps {
  filter: ReportQuery;
  groupBy: ItemGrouping;
}

export function ItemReport({filter, groupBy}: ItemReportProps): ReactElement {
  const formatCell = useCellFormatter();
  const query = useGetItemReportQuery({...filter, groupBy});
  const [, revenueColumn] = ITEM_COLUMNS[groupBy];

  function getStatistics(rows: ItemReportRow[]): Statistic[] {
    const summary = summarizeItems(rows);
    return [
      {
        icon: 'trending-up',
        tone: 'success',
        label: 'Revenue',
        value: formatCell('money', summary.revenue),
        footer: [
          {
            label: 'Rentals',
            value: formatCell('number', summary.rentedUnitCount),
          },
        ],
      },
      {
        icon: 'speedometer-outline',
        label: 'Utilization',
        value: formatCell('percent', summary.utilizationPct),
        footer: [
          {
            label: 'Units in stock',
            value: formatCell('number', summary.unitCount),
          },
        ],
      },
      {
        icon: 'moon-outline',
        tone: 'warning',
        label: 'Not rented',
        value: `${formatCell('number', summary.unusedRowCount)} of ${formatCell('number', rows.length)}`,
        footer: [
          {
            label: 'Their units',
            value: formatCell('number', summary.unusedUnitCount),
          },
        ],
      },
    ];
  }

  return (
    <ReportView
      query={query}
      columns={ITEM_COLUMNS[groupBy]}
      initialSortColumn={revenueColumn}
      note="Revenue is an item’s part of net sales, with its fees and refunds. Utilization is hours out ÷ all hours of the units in stock now."
      emptyState={{
        icon: 'cube-outline',
        title: 'No items yet',
        message: 'Add your rental items under Manage.',
      }}
      getStatistics={getStatistics}
      getCaption={row =>
        row.sku ? `${row.categoryName} · ${row.sku}` : undefined
      }
      renderChart={rows => (
        <RankingChart rows={rows} field="revenue" amountLabel="Revenue" />
      )}
    />
  );
}
