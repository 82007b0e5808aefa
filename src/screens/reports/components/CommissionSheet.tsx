import type {ReportQuery, SalesReportRow} from '@dueback/domain/api/reports';
import {COMMISSION_COLUMNS} from '@dueback/domain/reports/journalColumns';
import {describeDateRange} from '@dueback/domain/reports/labels';
import type {ReactElement} from 'react';

import {useFormatters} from '../../../hooks/useFormatters';
import {useListCommissionEntriesInfiniteQuery} from '../../../services/reportsApi';
import {DetailSheet} from './DetailSheet';

interface CommissionSheetProps {
  affiliate: SalesReportRow;
  filter: ReportQuery;
  onClose(): void;
}

export function CommissionSheet({
  affiliate,
  filter,
  onClose,
}: CommissionSheetProps): ReactElement {
  const {formatMoney} = useFormatters();
  const params = {...filter, affiliateId: affiliate.promotionId};
  const query = useListCommissionEntriesInfiniteQuery(params);
  return (
    <DetailSheet
      title={affiliate.label}
      subtitle={`${formatMoney(affiliate.commission)} commission · ${describeDateRange(filter)}`}
      query={query}
      columns={COMMISSION_COLUMNS}
      emptyState={{
        icon: 'megaphone-outline',
        title: 'No orders in this period',
      }}
      file={{
        url: '/reports/commissions.csv',
        params,
        nameParts: [
          'Commission',
          affiliate.groupKey,
          filter.from,
          'to',
          filter.to,
        ],
      }}
      getOrderId={row => row.orderId}
      onClose={onClose}
    />
  );
}
