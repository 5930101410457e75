import { useEffect, useEffectEvent } from 'react';

import { POLL_INTERVAL_MS } from '@/constants/limits';
import { useAppSelector } from '@/redux/hooks';
import type { DataStatus } from './dataStatusBanner';

/** Retries a read that could not reach the server. A returning VPN or server raises no network event. */
export function useAutomaticRetry({ isOffline, isFetching, refetch }: DataStatus) {
    const isAppOnline = useAppSelector(({ app }) => app.isConnected && app.status === 'active');
    const shouldRetry = isOffline && isAppOnline && !isFetching;
    const retryRead = useEffectEvent(refetch);
    useEffect(() => {
        const intervalId = shouldRetry ? setInterval(() => void retryRead(), POLL_INTERVAL_MS) : undefined;
        return () => clearInterval(intervalId);
    }, [shouldRetry]);
}
