const SECOND = { unit: 'second', lengthMs: 1_000 } as const;
const LARGER_UNITS = [
    { unit: 'day', lengthMs: 86_400_000 },
    { unit: 'hour', lengthMs: 3_600_000 },
    { unit: 'minute', lengthMs: 60_000 }
] as const;

/** Expresses `durationMs` in the largest unit that fits in it. */
export function roundDuration(durationMs: number) {
    const { unit, lengthMs } = LARGER_UNITS.find((candidate) => durationMs >= candidate.lengthMs) ?? SECOND;
    return { unit, count: Math.round(durationMs / lengthMs) };
}
