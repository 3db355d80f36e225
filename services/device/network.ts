import NetInfo from '@react-native-community/netinfo';
import { healthEndpoint } from '@/domain/api/health';
import type { NetworkMonitor } from './types';

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  // The default probe address belongs to Google. Any response from our server proves a connection.
  NetInfo.configure({
    reachabilityUrl: apiUrl + healthEndpoint.url,
    reachabilityTest: async () => true,
    // Android's own check also asks Google, so it fails on filtered networks that do reach us.
    useNativeReachability: false,
  });

  return {
    subscribe: (listener) =>
      // Both fields are null until they are known. Unknown counts as online, so requests are tried.
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
