import { postSpbApproval } from '@/api/recordEndpoints';
import type { FinancialRecord } from '@/api/records';
import { approveBatch } from '@/redux/batch/batchApproval';
import { selectActionAvailability } from '@/redux/financialActions/actionAvailability';
import { runFinancialAction } from '@/redux/financialActions/runFinancialAction';
import { payPixTransfer } from '@/redux/pix/payPixTransfer';
import { selectLatestRecord } from '@/redux/records/trackedRecordsSlice';
import { cancelSettlement } from '@/redux/settlements/cancelSettlement';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { isActionableStatus, type Confirmation } from '../simulation/history';
import { getGlobalId } from '../simulation/servers';
import type { Simulation } from '../simulation/simulation';
import type { NetworkFault } from '../simulation/transport';

export interface ConfirmOptions {
    /** One for each request that the confirmation sends. */
    faults?: NetworkFault[];
    isDoubleTap?: boolean;
    /** A wrong PIN, or a reason that the server rejects. */
    hasInvalidInput?: boolean;
}

function createActionThunk(record: FinancialRecord, hasInvalidInput = false) {
    switch (record.recordType) {
        case 'spb':
            return runFinancialAction(record, postSpbApproval);
        case 'pix':
            return payPixTransfer(record, hasInvalidInput ? '9999' : TEST_LOGINS.manager.pin);
        case 'settlement':
            return cancelSettlement(record, hasInvalidInput ? 'No' : 'Entered twice');
    }
}

/** A busy sheet covers the screen until its request settles, the company changes or the session ends. */
export function isSheetBusy({ app: { getState, screen } }: Simulation): boolean {
    const confirmation = screen.submission?.confirmation;
    return !!confirmation && !confirmation.finished && confirmation.started.session === getState().session;
}

/** Taps Confirm, if the sheet's read has finished. A single action is confirmed even when withheld, to test the guard. */
export function confirmSheet(simulation: Simulation, { faults = [], isDoubleTap, hasInvalidInput }: ConfirmOptions) {
    const { dispatch, getState, screen } = simulation.app;
    const { sheet } = screen;
    if (!sheet?.records || sheet.session !== getState().session) {
        return;
    }
    screen.sheet = undefined;
    const records = sheet.records
        .map((record) => selectLatestRecord(getState(), record))
        .filter(({ status }) => isActionableStatus(status))
        .filter((record) => sheet.kind === 'single' || selectActionAvailability(getState(), record) === 'available');
    if (records.length === 0) {
        return;
    }

    const confirmation: Confirmation = {
        kind: sheet.kind,
        items: records.map((record) => ({ record, globalId: getGlobalId(sheet.session, record) })),
        authorizedCount: records.length,
        tapCount: 0,
        started: simulation.createEvent()
    };
    const signal = { aborted: false };
    const submission = { confirmation, tapConfirm, stopBatch: () => (signal.aborted = true), finishedCount: 0 };

    async function tapConfirm() {
        confirmation.tapCount += 1;
        if (confirmation.kind === 'single') {
            await dispatch(createActionThunk(records[0], hasInvalidInput));
            return undefined;
        }
        const transfers = records.filter((record) => record.recordType === 'spb');
        return dispatch(approveBatch(transfers, { signal, onProgress: (count) => (submission.finishedCount = count) }));
    }

    screen.submission = submission;
    simulation.history.confirmations.push(confirmation);
    simulation.transport.faultQueues.action = [...faults];
    void Promise.all([tapConfirm(), isDoubleTap && tapConfirm()]).then(([batchResults]) =>
        Object.assign(confirmation, { batchResults, finished: simulation.createEvent() })
    );
}
