import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '@/services/platformServices';

export function createNetworkMonitor(): NetworkMonitor {
    // The default configuration polls a Google host. `configure` drops existing listeners, so it runs first.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return {
        // `isConnected` is null while unknown. `isInternetReachable` is unusable: it is false on intranets and VPNs.
        subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false))
    };
}
