import type { PixResult } from '../../../dev/server/wireTypes';
import type { StorageMode } from '../simulation/disk';
import { isActionableStatus } from '../simulation/history';
import { getGlobalId, INITIAL_RECORDS } from '../simulation/servers';
import type { Simulation } from '../simulation/simulation';
import type { NetworkFault } from '../simulation/transport';
import { waitUntilIdle } from '../simulation/waitUntilIdle';
import { revokeBatchRemainder } from './sessionCommands';

const TIMER_STEP_MS = 5_000;

/** What someone else does to a record in the finance system. */
const RECORD_CHANGES = {
    completion: { spb: { status: 'sent' }, pix: { status: 'paid' }, settlement: { status: 'canceled' } },
    cancellation: { spb: { status: 'canceled' }, pix: { status: 'canceled' }, settlement: { status: 'canceled' } },
    amount: { spb: { amountCents: 1 }, pix: { amountCents: 1 }, settlement: { amountCents: 1 } }
};

export const environmentCommands = {
    /** Fires timers: timeouts, the status poll and the cache's writes. */
    async advanceTime(_simulation: Simulation, { durationMs }: { durationMs: number }) {
        for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= TIMER_STEP_MS) {
            jest.advanceTimersByTime(Math.min(remainingMs, TIMER_STEP_MS));
            await waitUntilIdle();
        }
    },

    /** Time in the background, where no timer fires. */
    suspendApp(simulation: Simulation, { durationMs }: { durationMs: number }) {
        revokeBatchRemainder(simulation);
        simulation.app.services.lifecycle.setStatus('background');
        jest.setSystemTime(Date.now() + durationMs);
        simulation.app.services.lifecycle.setStatus('active');
    },

    restartApp(simulation: Simulation) {
        simulation.replaceProcess();
        return simulation.launchProcess();
    },

    interruptNetwork(simulation: Simulation) {
        revokeBatchRemainder(simulation);
        simulation.app.services.network.setConnected(false);
        simulation.app.services.network.setConnected(true);
    },

    /** For the next reads, sign-ins and logouts, including the reads that the app starts on its own. */
    queueFaults({ transport }: Simulation, { faults }: { faults: NetworkFault[] }) {
        transport.faultQueues.other = [...faults];
    },

    /** Lets one late request reach its server, or one late response reach the app. Index 0 is the oldest. */
    releaseMessage({ transport: { heldMessages } }: Simulation, { index }: { index: number }) {
        heldMessages.splice(index % heldMessages.length, 1).at(0)?.();
    },

    setStorageMode({ disk }: Simulation, { mode }: { mode: StorageMode }) {
        return disk.setMode(mode);
    },

    expireSessions({ servers }: Simulation) {
        Object.values(servers.backends).forEach((backend) => backend.expireSessions());
    },

    setBankResult({ servers }: Simulation, { result }: { result: PixResult }) {
        Object.values(servers.backends).forEach((backend) => backend.setNextPixResult(result));
    },

    changeRecord({ app, servers }: Simulation, options: { index: number; change: keyof typeof RECORD_CHANGES }) {
        const { session } = app.getState();
        if (session) {
            const record = INITIAL_RECORDS.filter(({ companyId }) => companyId === session.selectedCompanyId)[
                options.index
            ];
            const row = servers.rowsByGlobalId[getGlobalId(session, record)];
            if (isActionableStatus(row.status)) {
                Object.assign(row, RECORD_CHANGES[options.change][record.recordType]);
            }
        }
    }
};
