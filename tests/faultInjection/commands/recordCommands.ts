import { getRecordLocator, type FinancialRecord, type RecordType } from '@/api/records';
import { checkActionStatus } from '@/redux/financialActions/statusCheck';
import { recordApi } from '@/redux/records/recordQueries';
import { refetchRecord, refetchRecords } from '@/redux/records/recordRefetch';
import { getAttempts, HOLD_MS } from '../simulation/history';
import { getGlobalId, INITIAL_RECORDS, LIST_FILTERS } from '../simulation/servers';
import type { Simulation } from '../simulation/simulation';
import type { NetworkFault } from '../simulation/transport';
import { waitUntilIdle } from '../simulation/waitUntilIdle';
import { confirmSheet, isSheetBusy, type ConfirmOptions } from './confirmation';
import { environmentCommands } from './environmentCommands';
import { ensureSession, revokeBatchRemainder } from './sessionCommands';

/** Records of the selected company: the first of a type, every SPB transfer, or the last one that was acted on. */
type Target = RecordType | 'batch' | 'lastAttempt';

interface ReadOptions {
    fault?: NetworkFault;
}

async function findRecords(simulation: Simulation, target: Target): Promise<FinancialRecord[]> {
    const session = await ensureSession(simulation);
    if (!session) {
        return [];
    }
    const records = INITIAL_RECORDS.filter(({ companyId }) => companyId === session.selectedCompanyId);
    if (target === 'lastAttempt') {
        return getAttempts(simulation.history)
            .flatMap(({ targetId }) => records.filter((record) => getGlobalId(session, record) === targetId))
            .slice(-1);
    }
    return target === 'batch'
        ? records.filter(({ recordType }) => recordType === 'spb')
        : records.filter(({ recordType }) => recordType === target).slice(0, 1);
}

function queueReadFault({ transport }: Simulation, fault: NetworkFault | undefined) {
    transport.faultQueues.other.unshift(...(fault ? [fault] : []));
}

async function openSheet(simulation: Simulation, { target, fault }: ReadOptions & { target: Target }) {
    const locators = (await findRecords(simulation, target)).map(getRecordLocator);
    const { dispatch, getState, screen } = simulation.app;
    const { session } = getState();
    screen.sheet = undefined;
    if (!session || locators.length === 0 || isSheetBusy(simulation)) {
        return;
    }
    queueReadFault(simulation, fault);
    screen.sheet = { kind: target === 'batch' ? 'batch' : 'single', session };
    const { sheet } = screen;
    if (target === 'batch') {
        void dispatch(refetchRecords(locators)).then(({ data }) => (sheet.records = data));
    } else {
        void dispatch(refetchRecord(locators[0])).then(({ data }) => (sheet.records = data ? [data] : undefined));
    }
}

async function submitSheet(simulation: Simulation, target: Target, options: ConfirmOptions) {
    await openSheet(simulation, { target });
    await waitUntilIdle();
    confirmSheet(simulation, options);
}

export const recordCommands = {
    openSheet,
    confirmSheet,
    approveTransfer: (simulation: Simulation, options: ConfirmOptions) => submitSheet(simulation, 'spb', options),
    approveBatch: (simulation: Simulation, options: ConfirmOptions) => submitSheet(simulation, 'batch', options),
    payTransfer: (simulation: Simulation, options: ConfirmOptions) => submitSheet(simulation, 'pix', options),
    cancelSettlement: (simulation: Simulation, options: ConfirmOptions) =>
        submitSheet(simulation, 'settlement', options),
    retryAction: (simulation: Simulation, options: ConfirmOptions) => submitSheet(simulation, 'lastAttempt', options),

    retryAfterHold(simulation: Simulation, options: ConfirmOptions) {
        environmentCommands.suspendApp(simulation, { durationMs: HOLD_MS });
        return submitSheet(simulation, 'lastAttempt', options);
    },

    /** The second half of a slow double tap. */
    repeatTap(simulation: Simulation) {
        if (isSheetBusy(simulation)) {
            simulation.app.screen.submission?.tapConfirm();
        }
    },

    stopBatch(simulation: Simulation) {
        revokeBatchRemainder(simulation);
        simulation.app.screen.submission?.stopBatch();
    },

    async readList(simulation: Simulation, { recordType, fault }: ReadOptions & { recordType: RecordType }) {
        const session = await ensureSession(simulation);
        if (session) {
            queueReadFault(simulation, fault);
            const query = { recordType, companyId: session.selectedCompanyId, filters: LIST_FILTERS };
            void simulation.app.dispatch(recordApi.endpoints.getRecordPages.initiate(query, { forceRefetch: true }));
            void simulation.app.dispatch(recordApi.endpoints.getPendingRecords.initiate(query, { forceRefetch: true }));
        }
    },

    async checkStatus(simulation: Simulation, { fault }: ReadOptions) {
        for (const record of await findRecords(simulation, 'lastAttempt')) {
            queueReadFault(simulation, fault);
            void simulation.app.dispatch(checkActionStatus(record));
        }
    }
};
