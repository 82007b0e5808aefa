import type {DepositReportRow} from '@dueback/domain/api/reports';
import {HELD_DEPOSIT_COLUMNS} from '@dueback/domain/reports/journalColumns';
import type {ReactElement} from 'react';

import {useListHeldDepositsInfiniteQuery} from '../../../services/reportsApi';
import {DetailSheet} from './DetailSheet';

interface HeldDepositSheetProps {
  location: DepositReportRow;
  onClose(): void;
}

export function HeldDepositSheet({
  location,
  onClose,
}: HeldDepositSheetProps): ReactElement {
  const params = {locationId: location.groupKey};
  const query = useListHeldDepositsInfiniteQuery(params);
  return (
    <DetailSheet
      title="Deposits held now"
      subtitle={location.label}
      query={query}
      columns={HELD_DEPOSIT_COLUMNS}
      emptyState={{
        icon: 'lock-open-outline',
        title: 'Every deposit has been released',
      }}
      file={{
        url: '/reports/held-deposits.csv',
        params,
        nameParts: ['Deposits held', location.label],
      }}
      getOrderId={row => row.id}
      onClose={onClose}
    />
  );
}
