import {useEffect} from 'react';

import {useDeviceServices} from '../context/DeviceServicesContext';
import {useAppDispatch} from '../hooks/storeHooks';
import {useIsOffline} from '../hooks/useIsOffline';
import {useOrderListPrefetch} from '../screens/orders/useOrderListPrefetch';
import {reportUnexpectedError} from '../services/reportUnexpectedError';
import {syncStarted} from './orderSyncSlice';
import {startOrderSync} from './startOrderSync';
import {useNotificationPresses} from './useNotificationPresses';
import {useOrdersBadge} from './useOrdersBadge';

/** Follows the orders of the active location. Renders nothing. */
export function OrderSync({locationId}: {locationId: string}): null {
  const dispatch = useAppDispatch();
  const {notifier, crashReporter} = useDeviceServices();
  const isOffline = useIsOffline();

  useEffect(() => {
    notifier
      .requestPermission()
      .catch(error => reportUnexpectedError(crashReporter, error));
  }, [crashReporter, notifier]);

  useEffect(() => {
    dispatch(syncStarted(locationId));
    return isOffline ? undefined : dispatch(startOrderSync(locationId));
  }, [dispatch, isOffline, locationId]);

  useOrderListPrefetch();
  useOrdersBadge();
  useNotificationPresses();
  return null;
}
