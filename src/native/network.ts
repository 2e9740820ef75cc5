import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../services/NetworkMonitor';

export const network: NetworkMonitor = {
  addConnectionListener(listener) {
    // By default NetInfo requests a third-party URL every minute to test reachability.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};
