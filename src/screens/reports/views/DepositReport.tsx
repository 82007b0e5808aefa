import type {DepositReportRow, ReportQuery} from '@dueback/domain/api/reports';
import {DEPOSIT_COLUMNS} from '@dueback/domain/reports/reportColumns';
import {sumField} from '@dueback/domain/reports/summaries';
import {type ReactElement, useState} from 'react';

import {useFormatters} from '../../../hooks/useFormatters';
import {useGetDepositReportQuery} from '../../../services/reportsApi';
import {HeldDepositSheet} from '../components/HeldDepositSheet';
import {RankingChart} from '../components/RankingChart';
import {ReportView, type Statistic} from '../components/ReportView';

export function DepositReport({filter}: {filter: ReportQuery}): ReactElement {
  const {formatMoney} = useFormatters();
  const query = useGetDepositReportQuery(filter);
  const [location, setLocation] = useState<DepositReportRow>();

  function getStatistics(rows: DepositReportRow[]): Statistic[] {
    return [
      {
        icon: 'lock-closed-outline',
        label: 'Held at end',
        value: formatMoney(sumField(rows, 'closingAmount')),
      },
      {
        icon: 'download-outline',
        tone: 'success',
        label: 'Taken',
        value: formatMoney(sumField(rows, 'receivedAmount')),
      },
      {
        icon: 'lock-open-outline',
        tone: 'warning',
        label: 'Released',
        value: formatMoney(sumField(rows, 'releasedAmount')),
      },
    ];
  }

  return (
    <>
      <ReportView<DepositReportRow>
        query={query}
        columns={DEPOSIT_COLUMNS}
        note="A deposit is released when it is given back or kept toward a balance. Tap a location for the orders that hold one now."
        emptyState={{
          icon: 'lock-closed-outline',
          title: 'No deposits in this period',
        }}
        getStatistics={getStatistics}
        renderChart={rows => (
          <RankingChart
            rows={rows}
            field="closingAmount"
            amountLabel="Held at end"
          />
        )}
        onRowPress={setLocation}
      />
      {location && (
        <HeldDepositSheet
          location={location}
          onClose={() => setLocation(undefined)}
        />
      )}
    </>
  );
}
