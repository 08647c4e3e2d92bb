import NetInfo from '@react-native-community/netinfo';

import type { Network } from '../types';

/** Probes the API instead of NetInfo's default, which is a Google URL. */
export const createNetwork = (apiUrl: string): Network => {
    NetInfo.configure({
        reachabilityUrl: `${apiUrl}/health`,
        reachabilityMethod: 'GET',
        // Any status proves connectivity: a server error is not the device being offline.
        reachabilityTest: async () => true,
        useNativeReachability: false,
    });
    return {
        subscribe: (listener) => {
            let lastIsOnline: boolean | null = null;
            return NetInfo.addEventListener((state) => {
                // Both fields are null until known, which counts as online.
                const isOnline = state.isConnected !== false && state.isInternetReachable !== false;
                if (isOnline !== lastIsOnline) {
                    lastIsOnline = isOnline;
                    listener(isOnline);
                }
            });
        },
    };
};
