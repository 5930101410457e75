// Minimal sequences for rare races. `runSequence` checks every invariant after every command.
import type { Command } from './commands/command';
import { runSequence } from './runSequence';
import { getAttempts, HOLD_MS } from './simulation/history';

interface Regression {
    name: string;
    commands: Command[];
    expectedAttemptCount: number;
}

const REGRESSIONS: Regression[] = [
    {
        name: 'a double tap runs one batch',
        commands: [{ name: 'approveBatch', isDoubleTap: true }],
        expectedAttemptCount: 3
    },
    {
        name: 'a second tap reports no failure after a read showed the first one applied',
        commands: [
            { name: 'payTransfer', faults: [{ delivery: 'late', response: 'noResponse' }] },
            { name: 'releaseMessage', index: 0 },
            { name: 'checkStatus' },
            { name: 'repeatTap' }
        ],
        expectedAttemptCount: 1
    },
    {
        name: 'a sign-in during a slow change of database does not keep the previous database',
        commands: [
            { name: 'setStorageMode', mode: 'slowWrites' },
            { name: 'switchDatabase', scopeIndex: 1 },
            { name: 'setStorageMode', mode: 'slowWrites' },
            { name: 'switchUser', username: 'manager' }
        ],
        expectedAttemptCount: 0
    },
    {
        name: 'a read that began first but shows the payment overrides a read that shows it pending',
        commands: [
            { name: 'payTransfer', faults: [{ delivery: 'late', response: 'connectionReset' }] },
            { name: 'suspendApp', durationMs: HOLD_MS },
            { name: 'checkStatus', fault: { delivery: 'late' } },
            { name: 'openSheet', target: 'pix' },
            { name: 'releaseMessage', index: 0 },
            { name: 'releaseMessage', index: 0 },
            { name: 'confirmSheet' }
        ],
        expectedAttemptCount: 1
    },
    {
        name: 'a read that began last but shows pending does not undo an overlapping read of the payment',
        commands: [
            { name: 'payTransfer', faults: [{ delivery: 'late', response: 'connectionReset' }] },
            { name: 'checkStatus', fault: { delivery: 'late' } },
            { name: 'openSheet', target: 'pix', fault: { response: 'late' } },
            { name: 'releaseMessage', index: 0 },
            { name: 'releaseMessage', index: 0 },
            { name: 'releaseMessage', index: 0 },
            { name: 'confirmSheet' }
        ],
        expectedAttemptCount: 1
    },
    {
        name: 'a slow storage write does not shorten the hold, across a restart too',
        commands: [
            { name: 'setStorageMode', mode: 'slowWrites' },
            { name: 'approveTransfer', faults: [{ delivery: 'dropped', response: 'connectionReset' }] },
            { name: 'advanceTime', durationMs: 10_000 },
            { name: 'setStorageMode', mode: 'healthy' },
            { name: 'restartApp' },
            { name: 'suspendApp', durationMs: HOLD_MS - 1 },
            { name: 'retryAction' }
        ],
        expectedAttemptCount: 1
    }
];

test.each(REGRESSIONS)('$name', async ({ commands, expectedAttemptCount }) => {
    expect(getAttempts(await runSequence(commands))).toHaveLength(expectedAttemptCount);
});
