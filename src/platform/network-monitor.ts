import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../core/services';

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  // The default reachability URL is a Google host.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health` });

  return {
    onChange: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        // Both values are null until the first check completes.
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
