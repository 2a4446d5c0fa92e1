import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from './Connectivity';

export function createNetInfoConnectivity(apiUrl: string): Connectivity {
  // The default reachability check would contact a third party.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    // Any response proves a connection: a failing server must not be reported as being offline.
    reachabilityTest: async () => true,
  });

  return {
    subscribe: (listener) =>
      // Null means not yet determined, which must not be reported as offline.
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
