import { REQUEST_TIMEOUT_MS } from '@/constants/limits';
import { runCommand, type Command } from './commands/command';
import { ensureSession } from './commands/sessionCommands';
import * as isolationInvariants from './invariants/isolationInvariants';
import * as reportInvariants from './invariants/reportInvariants';
import * as requestInvariants from './invariants/requestInvariants';
import { HOLD_MS, type History } from './simulation/history';
import { RECORD_DATE } from './simulation/servers';
import { createSimulation, type Simulation } from './simulation/simulation';

const { assertEveryOutcomeIsResolved, ...safetyInvariants } = {
    ...requestInvariants,
    ...reportInvariants,
    ...isolationInvariants
};

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

async function runCheckedCommands(simulation: Simulation, ...commands: Command[]) {
    for (const command of commands) {
        await runCommand(simulation, command);
        Object.values(safetyInvariants).forEach((assertInvariant) => assertInvariant(simulation));
    }
}

/** Ends every fault, delivers every late message and lets the hold pass. */
async function recoverFromFaults(simulation: Simulation) {
    simulation.transport.faultQueues.action = [];
    simulation.transport.faultQueues.other = [];
    await runCheckedCommands(simulation, { name: 'setStorageMode', mode: 'healthy' });
    while (simulation.transport.heldMessages.length > 0) {
        await runCheckedCommands(simulation, { name: 'releaseMessage', index: 0 });
    }
    await runCheckedCommands(
        simulation,
        { name: 'advanceTime', durationMs: REQUEST_TIMEOUT_MS },
        { name: 'suspendApp', durationMs: HOLD_MS }
    );
    // Only now has every read had the chance to meet a 401.
    await ensureSession(simulation);
    await runCheckedCommands(simulation, { name: 'suspendApp', durationMs: 0 });
}

/** Runs `commands` on a newly signed-in phone. Rejects at the first violated invariant. */
export async function runSequence(commands: Command[]): Promise<History> {
    jest.clearAllTimers();
    jest.setSystemTime(new Date(`${RECORD_DATE}T09:00:00`));
    const simulation = createSimulation();
    await simulation.launchProcess();
    await runCommand(simulation, { name: 'switchDatabase', scopeIndex: 0 });
    await ensureSession(simulation);

    await runCheckedCommands(simulation, ...commands);
    await recoverFromFaults(simulation);
    assertEveryOutcomeIsResolved(simulation);
    return simulation.history;
}
