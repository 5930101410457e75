import { checkSequences } from './checkSequences';

const SEQUENCE_COUNT = 150;
const SEED = 0;

test('a sample of command sequences reaches every counted state and violates no invariant', async () => {
    const totals = await checkSequences(SEQUENCE_COUNT, SEED);
    const unreachedStates = Object.keys(totals).filter((name) => totals[name] === 0);
    expect(unreachedStates).toEqual([]);
});
