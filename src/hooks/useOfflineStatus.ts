import { useState } from 'react';

import { isConnectionError, type ReadError } from '@/api/apiError';
import { selectIsConnected } from '@/redux/app/appSlice';
import { useAppSelector } from '@/redux/hooks';

/**
 * True from the moment the phone disconnects or the read cannot reach the server, until that read succeeds again.
 * `dataVersion` must change with each successful read, and is undefined before the first.
 */
export function useOfflineStatus(
    error: ReadError | undefined,
    dataVersion: number | undefined,
    isInitiallyOffline = false
): boolean {
    const isDisconnected = !useAppSelector(selectIsConnected) || isConnectionError(error);
    const [offlineVersion, setOfflineVersion] = useState<number | undefined | null>(
        isInitiallyOffline ? dataVersion : null
    );
    if (isDisconnected && offlineVersion !== dataVersion) {
        setOfflineVersion(dataVersion);
    } else if (!isDisconnected && offlineVersion !== null && offlineVersion !== dataVersion) {
        setOfflineVersion(null);
    }
    return isDisconnected || offlineVersion === dataVersion;
}
