import type {CashCount} from '@dueback/domain/api/cashDrawer';
import {type ReactElement, type ReactNode, useState} from 'react';

import {Badge} from '../../../components/Badge';
import {ListRow} from '../../../components/ListRow';
import {PagedList} from '../../../components/PagedList';
import {Text} from '../../../components/Text';
import {useActiveLocation} from '../../../hooks/sessionHooks';
import {useFormatters} from '../../../hooks/useFormatters';
import {useListCashCountsInfiniteQuery} from '../../../services/cashDrawerApi';
import {describeDifference} from '../describeDifference';
import {CashCountSheet} from './CashCountSheet';

interface CashCountListProps {
  header?: ReactNode;
  /** Called on pull to refresh, in addition to the list's own refetch. */
  onRefresh(): unknown;
}

export function CashCountList({
  header,
  onRefresh,
}: CashCountListProps): ReactElement {
  const location = useActiveLocation();
  const {currency, formatMoney, formatDateTime} = useFormatters();
  const query = useListCashCountsInfiniteQuery({locationId: location.id});
  const [selectedCount, setSelectedCount] = useState<CashCount | null>(null);
  return (
    <>
      <PagedList
        query={{
          ...query,
          refetch: () => Promise.all([query.refetch(), onRefresh()]),
        }}
        header={
          <>
            {header}
            <Text role="heading" variant="label">
              Past counts
            </Text>
          </>
        }
        emptyState={{
          icon: 'calculator-outline',
          title: 'No counts yet',
          message:
            'Pay in your starting float, then close the drawer at the end of the day.',
        }}
        renderItem={count => (
          <ListRow
            title={formatDateTime(count.createdAt)}
            subtitle={count.userName}
            value={formatMoney(count.countedAmount)}
            hasChevron
            onPress={() => setSelectedCount(count)}>
            <Badge {...describeDifference(count.difference, currency)} />
          </ListRow>
        )}
      />
      {selectedCount && (
        <CashCountSheet
          count={selectedCount}
          onClose={() => setSelectedCount(null)}
        />
      )}
    </>
  );
}
