import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/services/servicesContext';

const TICK_INTERVAL_MS = 250;

/** Whole seconds until `endTime`, read from the clock so that time spent in the background counts. */
export function useCountdown(endTime: number | undefined): number {
    const { clock } = useServices();
    const subscribe = useCallback(
        (onTick: () => void) => {
            const intervalId = endTime === undefined ? undefined : setInterval(onTick, TICK_INTERVAL_MS);
            return () => clearInterval(intervalId);
        },
        [endTime]
    );
    return useSyncExternalStore(subscribe, () => Math.max(0, Math.ceil(((endTime ?? 0) - clock.getTime()) / 1000)));
}
