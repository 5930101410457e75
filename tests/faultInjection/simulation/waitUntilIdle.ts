import { setImmediate } from 'node:timers/promises';

/** Runs every promise callback. Nothing else makes progress, since the test owns the timers and there is no socket. */
export function waitUntilIdle(): Promise<void> {
    return setImmediate();
}
