import {type ReactElement, useState} from 'react';
import {persistStore} from 'redux-persist';
import {PersistGate} from 'redux-persist/integration/react';

import {AppProviders} from './AppProviders';
import {ErrorBoundary} from './components/ErrorBoundary';
import type {DeviceServices} from './device/DeviceServices';
import {RootNavigator} from './navigation/RootNavigator';
import {createStore} from './store';
import {ConnectivityMonitor} from './sync/ConnectivityMonitor';

interface AppProps {
  deviceServices: DeviceServices;
}

export function App({deviceServices}: AppProps): ReactElement {
  const [store] = useState(() => createStore(deviceServices));
  const [persistor] = useState(() => persistStore(store));
  return (
    <PersistGate persistor={persistor}>
      <AppProviders deviceServices={deviceServices} store={store}>
        <ConnectivityMonitor />
        <ErrorBoundary crashReporter={deviceServices.crashReporter}>
          <RootNavigator />
        </ErrorBoundary>
      </AppProviders>
    </PersistGate>
  );
}
