import { postSpbApproval } from '@/api/recordEndpoints';
import type { SpbTransfer } from '@/api/schemas';
import { selectActionAvailability } from '@/redux/financialActions/actionAvailability';
import { runFinancialAction } from '@/redux/financialActions/runFinancialAction';
import { refetchRecord } from '@/redux/records/recordRefetch';
import { createSpbTransfer } from '../../dev/server/fixtures';
import { startStore, type StartOptions } from './startStore';
import { getRequests } from './testEnvironment';

type StoreApp = Awaited<ReturnType<typeof startStore>>;

function bindTransfer(app: StoreApp, transfer: SpbTransfer) {
    return {
        ...app,
        transfer,
        /** The server's live copy. */
        serverTransfer: app.server.getRecords().spb[0],
        approveTransfer: () => app.dispatch(runFinancialAction(transfer, postSpbApproval)),
        refetchTransfer: () => app.dispatch(refetchRecord(transfer)),
        getAvailability: () => selectActionAvailability(app.getState(), transfer),
        getApprovalRequests: () => getRequests(app.server, '/approve'),
        getLastNotice: () => app.getState().notices.at(-1),
        getStoredActions: () =>
            Object.entries(app.services.storage.getEntries()).filter(([key]) => key.startsWith('unconfirmedAction:')),
        restart: async () => bindTransfer(await app.restart(), transfer)
    };
}

/** A signed-in store with one pending transfer, read as its confirmation sheet would read it. */
export async function startApprovalScenario(options?: StartOptions) {
    const row = createSpbTransfer({ beneficiaryName: 'Moinho', amountCents: 150_000 });
    const scenario = bindTransfer(await startStore({ records: { spb: [row] }, ...options }), {
        ...row,
        recordType: 'spb'
    });
    await scenario.refetchTransfer();
    return scenario;
}

/** The same after an approval whose request never reached the server. */
export async function startUnconfirmedScenario(options?: StartOptions) {
    const scenario = await startApprovalScenario(options);
    scenario.server.addFault({ type: 'dropRequest', path: '/approve', count: 1 });
    await scenario.approveTransfer();
    return scenario;
}
