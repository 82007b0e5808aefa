import {setupListeners} from '@reduxjs/toolkit/query';
import {useEffect} from 'react';
import {AppState} from 'react-native';

import {useDeviceServices} from '../context/DeviceServicesContext';
import type {Unsubscribe} from '../device/DeviceServices';
import {
  networkChanged,
  selectIsNetworkConnected,
  selectIsOffline,
} from '../features/connectivitySlice';
import {useAppSelector, useAppStore} from '../hooks/storeHooks';
import type {AppStore, AppThunk} from '../store';

const PROBE_INTERVAL_MS = 3000;

/** The HTTP client reports the outcome to the store, so the result is not needed here. */
function probeServer(): AppThunk {
  return (_dispatch, _getState, {httpClient}) => {
    httpClient.get('/health').catch(() => undefined);
  };
}

/** Refetches the queries in use after a reconnection or a return to the foreground. */
function subscribeToRefetchEvents(store: AppStore): Unsubscribe {
  return setupListeners(store.dispatch, (dispatch, actions) => {
    const appStateSubscription = AppState.addEventListener('change', status =>
      dispatch(status === 'active' ? actions.onFocus() : actions.onFocusLost()),
    );
    let wasOffline = selectIsOffline(store.getState());
    const unsubscribeFromStore = store.subscribe(() => {
      const isOffline = selectIsOffline(store.getState());
      if (isOffline !== wasOffline) {
        wasOffline = isOffline;
        dispatch(isOffline ? actions.onOffline() : actions.onOnline());
      }
    });
    return () => {
      appStateSubscription.remove();
      unsubscribeFromStore();
    };
  });
}

/** Keeps the connectivity slice current. Renders nothing. */
export function ConnectivityMonitor(): null {
  const store = useAppStore();
  const {networkMonitor} = useDeviceServices();
  const isProbeNeeded = useAppSelector(
    state => selectIsOffline(state) && selectIsNetworkConnected(state),
  );

  useEffect(() => subscribeToRefetchEvents(store), [store]);

  useEffect(
    () =>
      networkMonitor.subscribe(isConnected => {
        store.dispatch(networkChanged({isConnected}));
        if (isConnected && selectIsOffline(store.getState())) {
          store.dispatch(probeServer());
        }
      }),
    [networkMonitor, store],
  );

  useEffect(() => {
    if (!isProbeNeeded) {
      return;
    }
    // The first probe waits too: if only one route fails, an immediate recovery would refetch it in a tight loop.
    const timer = setInterval(
      () => store.dispatch(probeServer()),
      PROBE_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isProbeNeeded, store]);

  return null;
}
