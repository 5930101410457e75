import fc from 'fast-check';

import { commandSequence } from './commands/arbitraries';
import { runSequence } from './runSequence';
import { countStates } from './stateCounts';

/** Rejects with the shrunk counterexample of a violation. Otherwise returns how often each state was reached. */
export async function checkSequences(sequenceCount: number, seed: number): Promise<Record<string, number>> {
    const totals: Record<string, number> = {};
    const property = fc.asyncProperty(commandSequence, async (commands) => {
        const counts = { sequences: 1, commands: commands.length, ...countStates(await runSequence(commands)) };
        Object.entries(counts).forEach(([name, count]) => (totals[name] = (totals[name] ?? 0) + count));
    });
    // The default bias favors short sequences, which reach few states.
    await fc.assert(property, { seed, numRuns: sequenceCount, unbiased: true, includeErrorInReport: true });
    return totals;
}
