import NetInfo from '@react-native-community/netinfo';

import type {NetworkMonitor} from '../DeviceServices';

/** Reports the network link, not internet reachability: the server may be on a LAN. */
export function createNetworkMonitor(): NetworkMonitor {
  // The default reachability check sends requests to a third party.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    subscribe: listener =>
      NetInfo.addEventListener(state => {
        // Android reports `isConnected: false` for the type "unknown", which may have a route.
        listener(state.type !== 'none');
      }),
  };
}
