import type {
  ReportQuery,
  SalesGrouping,
  SalesReportRow,
} from '@dueback/domain/api/reports';
import {SALES_COLUMNS} from '@dueback/domain/reports/reportColumns';
import {summarizeSales} from '@dueback/domain/reports/summaries';
import {type ReactElement, useState} from 'react';

import {useGetSalesReportQuery} from '../../../services/reportsApi';
import {CommissionSheet} from '../components/CommissionSheet';
import {RankingChart} from '../components/RankingChart';
import {ReportView, type Statistic} from '../components/ReportView';
import {SalesTrendChart} from '../components/SalesTrendChart';
import {useCellFormatter} from '../table/useCellFormatter';

const ALL_SALES_TEXT = {
  emptyTitle: 'No sales in this period',
  note: 'Net sales are rent and fees after discounts, without tax or deposits. A refund or cancellation counts on the day it is made.',
};

const TEXT_BY_GROUPING: Record<SalesGrouping, typeof ALL_SALES_TEXT> = {
  day: ALL_SALES_TEXT,
  channel: ALL_SALES_TEXT,
  coupon: {
    emptyTitle: 'No coupon was used in this period',
    note: 'Only orders with a coupon. Discounts include any automatic or manual discount on those orders.',
  },
  affiliate: {
    emptyTitle: 'No affiliate sales in this period',
    note: 'Only orders with an affiliate code. Tap an affiliate for their commission statement.',
  },
};

interface SalesReportProps {
  filter: ReportQuery;
  groupBy: SalesGrouping;
}

export function SalesReport({filter, groupBy}: SalesReportProps): ReactElement {
  const formatCell = useCellFormatter();
  const query = useGetSalesReportQuery({...filter, groupBy});
  const [nameColumn, netSalesColumn] = SALES_COLUMNS[groupBy];
  const [affiliateCode, setAffiliateCode] = useState<string>();
  const affiliate = query.currentData?.data.find(
    row => row.groupKey === affiliateCode,
  );

  function getStatistics(rows: SalesReportRow[]): Statistic[] {
    const summary = summarizeSales(rows);
    return [
      {
        icon: 'trending-up',
        tone: 'success',
        label: 'Net sales',
        value: formatCell('money', summary.netSales),
        footer: [
          {label: 'Tax', value: formatCell('money', summary.tax)},
          {label: 'With tax', value: formatCell('money', summary.grossSales)},
        ],
      },
      {
        icon: 'receipt-outline',
        label: 'Orders',
        value: formatCell('number', summary.orderCount),
        footer: [
          {
            label: 'Average order',
            value: formatCell('money', summary.averageSale),
          },
        ],
      },
      {
        icon: 'pricetags-outline',
        tone: 'warning',
        label: 'Discounts',
        value: formatCell('money', summary.discountTotal),
        footer: [
          {
            label: 'Affiliate commission',
            value: formatCell('money', summary.commission),
          },
        ],
      },
    ];
  }

  return (
    <>
      <ReportView<SalesReportRow>
        query={query}
        columns={SALES_COLUMNS[groupBy]}
        initialSortColumn={groupBy === 'day' ? nameColumn : netSalesColumn}
        note={TEXT_BY_GROUPING[groupBy].note}
        emptyState={{
          icon: 'bar-chart-outline',
          title: TEXT_BY_GROUPING[groupBy].emptyTitle,
        }}
        getStatistics={getStatistics}
        renderChart={rows =>
          groupBy === 'day' ? (
            <SalesTrendChart filter={filter} />
          ) : (
            <RankingChart
              rows={rows}
              field="netSales"
              amountLabel="Net sales"
            />
          )
        }
        {...(groupBy === 'affiliate' && {
          getCaption: row => row.groupKey,
          onRowPress: row => setAffiliateCode(row.groupKey),
        })}
      />
      {affiliate && (
        <CommissionSheet
          affiliate={affiliate}
          filter={filter}
          onClose={() => setAffiliateCode(undefined)}
        />
      )}
    </>
  );
}
