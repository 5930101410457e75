import { useEffect, useState } from 'react';

/** True once `isRunning` has been true for `durationMs` without interruption. */
export function useHasElapsed(durationMs: number, isRunning = true): boolean {
    const [hasElapsed, setHasElapsed] = useState(false);
    useEffect(() => {
        const timeoutId = isRunning ? setTimeout(() => setHasElapsed(true), durationMs) : undefined;
        return () => {
            clearTimeout(timeoutId);
            setHasElapsed(false);
        };
    }, [durationMs, isRunning]);
    return isRunning && hasElapsed;
}
