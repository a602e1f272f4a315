import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '@/dependencies/networkMonitor';

export function createDeviceNetworkMonitor(): NetworkMonitor {
  // The reachability probe would poll a third-party host every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while unknown, and the request is then worth trying.
    isOnline: async () => (await NetInfo.fetch()).isConnected !== false,
  };
}
