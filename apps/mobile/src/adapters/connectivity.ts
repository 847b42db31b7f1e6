import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Connectivity } from '../dependencies/connectivity.ts';

// `isInternetReachable` is ignored: it is false on a network that reaches only a local API, and a failed
// request is retried anyway.
function isOnline(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const connectivity: Connectivity = {
  subscribe(listener) {
    let shouldReportInitialState = true;

    const subscription = addNetworkStateListener((state) => {
      shouldReportInitialState = false;
      listener(isOnline(state));
    });
    void getNetworkStateAsync().then((state) => {
      if (shouldReportInitialState) listener(isOnline(state));
    });

    return () => {
      shouldReportInitialState = false;
      subscription.remove();
    };
  },
};
