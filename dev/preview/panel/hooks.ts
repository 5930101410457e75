import { useSyncExternalStore } from 'react';

import type { FakeClock } from '../../standIns/fakeClock';

interface Observable<Value> {
    subscribe: (listener: () => void) => () => void;
    getValue: () => Value;
}

export function useObservable<Value>({ subscribe, getValue }: Observable<Value>): Value {
    return useSyncExternalStore(subscribe, getValue);
}

function subscribeToTicks(listener: () => void) {
    const intervalId = setInterval(listener, 250);
    return () => clearInterval(intervalId);
}

/** Returns the time of `clock` in milliseconds, rounded down to the second. */
export function useClockTime(clock: FakeClock): number {
    return useSyncExternalStore(subscribeToTicks, () => Math.floor(clock.getTime() / 1000) * 1000);
}
