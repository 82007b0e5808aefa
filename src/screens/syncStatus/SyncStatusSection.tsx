import type {ComponentProps, ReactElement} from 'react';

import {Button} from '../../components/Button';
import {SettingsRow, SettingsSection} from '../../components/SettingsSection';
import {useToast} from '../../context/ToastContext';
import {selectIsOffline} from '../../features/connectivitySlice';
import {selectActiveLocationId} from '../../features/sessionSlice';
import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';
import {useFormatters} from '../../hooks/useFormatters';
import {api, TAG_TYPES} from '../../services/api';
import type {RootState} from '../../store';
import {POLL_INTERVAL_SECONDS} from '../../sync/orderEventSubscription';
import {
  selectIsStreamOpen,
  selectLastSyncedAt,
} from '../../sync/orderSyncSlice';

type SyncStatus = 'live' | 'polling' | 'offline' | 'noLocation';

const ROW_BY_STATUS: Record<SyncStatus, ComponentProps<typeof SettingsRow>> = {
  live: {
    icon: 'cloud-done-outline',
    tone: 'success',
    title: 'Live',
    description: 'Orders from your website and other tablets appear at once.',
  },
  polling: {
    icon: 'sync-outline',
    tone: 'warning',
    title: 'Reconnecting',
    description: `Checking for new orders every ${POLL_INTERVAL_SECONDS} seconds.`,
  },
  offline: {
    icon: 'cloud-offline-outline',
    tone: 'error',
    title: 'Not connected',
    description:
      'You see what this device saved. It catches up when the connection is back.',
  },
  noLocation: {
    icon: 'cloud-outline',
    title: 'Connected',
    description: 'Orders start to sync once you have a location.',
  },
};

function selectSyncStatus(state: RootState): SyncStatus {
  if (selectIsOffline(state)) {
    return 'offline';
  }
  if (selectActiveLocationId(state) === null) {
    return 'noLocation';
  }
  return selectIsStreamOpen(state) ? 'live' : 'polling';
}

export function SyncStatusSection(): ReactElement {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const {formatDateTime} = useFormatters();
  const status = useAppSelector(selectSyncStatus);
  const lastSyncedAt = useAppSelector(selectLastSyncedAt);

  function refetchAllQueries(): void {
    dispatch(api.util.invalidateTags([...TAG_TYPES]));
    toast.showInfo('Reloading orders, prices and stock');
  }

  return (
    <SettingsSection title="Sync status">
      <SettingsRow {...ROW_BY_STATUS[status]} />
      <SettingsRow
        icon="time-outline"
        title="Last synced"
        description={lastSyncedAt ? formatDateTime(lastSyncedAt) : 'Not yet'}
        control={
          <Button
            label="Sync now"
            variant="tinted"
            size="small"
            isDisabled={status === 'offline'}
            onPress={refetchAllQueries}
          />
        }
      />
    </SettingsSection>
  );
}
