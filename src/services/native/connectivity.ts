import NetInfo from '@react-native-community/netinfo';

import type { Services } from '../services';

/** Reports each change of network, and ignores the frequent events about signal strength. */
export function createConnectivity(): Services['connectivity'] {
  // NetInfo would otherwise poll a Google server on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe(listener) {
      // The first event is the current state, not a change.
      let previousNetwork: string | undefined;
      return NetInfo.addEventListener(({ type, isConnected, isInternetReachable }) => {
        const network = [type, isConnected, isInternetReachable].join();
        if (previousNetwork !== undefined && network !== previousNetwork) {
          listener();
        }
        previousNetwork = network;
      });
    },
  };
}
