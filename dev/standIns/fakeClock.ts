export interface FakeClock {
    getTime: () => number;
    getOffsetMs: () => number;
    advance: (durationMs: number) => void;
}

/** The system clock plus an offset. Advancing it fires no timer, like time that passes in the background. */
export function createFakeClock(): FakeClock {
    let offsetMs = 0;
    return {
        getTime: () => Date.now() + offsetMs,
        getOffsetMs: () => offsetMs,
        advance(durationMs) {
            offsetMs += durationMs;
        }
    };
}
