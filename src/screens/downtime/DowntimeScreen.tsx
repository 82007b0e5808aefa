import type {
  Downtime,
  DowntimeListQuery,
} from '@dueback/domain/api/stockChanges';
import {type ReactElement, useState} from 'react';

import {ChipRow} from '../../components/Chip';
import type {EmptyStateProps} from '../../components/EmptyState';
import type {Option} from '../../components/options';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {useActiveLocation} from '../../hooks/sessionHooks';
import {useListDowntimesInfiniteQuery} from '../../services/stockChangesApi';
import {DowntimeRow} from './DowntimeRow';
import {MaintenanceSheet} from './MaintenanceSheet';
import {ResolveDowntimeSheet} from './ResolveDowntimeSheet';

type DowntimeStatus = DowntimeListQuery['status'];

const STATUS_OPTIONS: Option<DowntimeStatus>[] = [
  {value: 'open', label: 'Current and scheduled'},
  {value: 'ended', label: 'History'},
];

const EMPTY_STATE_BY_STATUS: Record<DowntimeStatus, EmptyStateProps> = {
  open: {
    icon: 'checkmark-circle-outline',
    tone: 'success',
    title: 'Everything is in service',
    message:
      'Damaged and missing returns appear here, with any maintenance you schedule.',
  },
  ended: {
    icon: 'time-outline',
    title: 'No history yet',
    message: 'Units that are back in service or written off appear here.',
  },
};

export function DowntimeScreen(): ReactElement {
  const locationId = useActiveLocation().id;
  const [status, setStatus] = useState<DowntimeStatus>('open');
  const [isFormOpen, setIsFormOpen] = useState(false);
  const [selectedDowntime, setSelectedDowntime] = useState<Downtime>();
  const query = useListDowntimesInfiniteQuery({locationId, status});
  return (
    <Screen maxWidth={860}>
      <ChipRow options={STATUS_OPTIONS} value={status} onChange={setStatus} />
      <PagedList
        key={status}
        query={query}
        emptyState={EMPTY_STATE_BY_STATUS[status]}
        addButton={
          status === 'open'
            ? {
                label: 'Schedule maintenance',
                onPress: () => setIsFormOpen(true),
              }
            : undefined
        }
        renderItem={downtime => (
          <DowntimeRow
            downtime={downtime}
            onResolve={() => setSelectedDowntime(downtime)}
          />
        )}
      />
      {isFormOpen && <MaintenanceSheet onClose={() => setIsFormOpen(false)} />}
      {selectedDowntime && (
        <ResolveDowntimeSheet
          downtime={selectedDowntime}
          onClose={() => setSelectedDowntime(undefined)}
        />
      )}
    </Screen>
  );
}
