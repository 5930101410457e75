import { checkSequences } from '../checkSequences';

const SEQUENCE_COUNT = 2_500;
const TIMEOUT_MS = 3_600_000;

/** `npm run test:faults` runs four shards. Each is a file, because Jest runs only files in parallel. */
export function defineShardTest(seed: number) {
    test(
        `${SEQUENCE_COUNT} command sequences from seed ${seed} violate no invariant`,
        async () => {
            const totals = await checkSequences(SEQUENCE_COUNT, seed);
            console.info(totals);
            expect(totals.sequences).toBe(SEQUENCE_COUNT);
        },
        TIMEOUT_MS
    );
}
