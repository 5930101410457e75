import { hasActionableStatus, type FinancialRecord, type RecordIdentity } from '@/api/records';
import { UNCONFIRMED_ACTION_HOLD_MS } from '@/constants/limits';
import { selectLatestRecord, type Observation } from '@/redux/records/trackedRecordsSlice';
import type { AppThunk } from '@/redux/types';
import { reportRecordStatus } from './actionNotices';
import { deleteUnconfirmedEntry, selectUnconfirmedEntry, setUnconfirmedEntry } from './unconfirmedActionsSlice';
import { removeUnconfirmedAction, type UnconfirmedAction } from './unconfirmedActionStorage';

function hasHoldElapsed(action: UnconfirmedAction, readAt: number): boolean {
    return readAt - action.sentAt >= UNCONFIRMED_ACTION_HOLD_MS;
}

export function clearUnconfirmedAction(action: UnconfirmedAction): AppThunk {
    return (dispatch, _getState, { services }) => {
        dispatch(deleteUnconfirmedEntry(action));
        void removeUnconfirmedAction(services, action);
    };
}

/** Applies a read of `readRecord` to its unconfirmed action, if it has one. */
export function reconcileRecord(readRecord: FinancialRecord, { readAt }: Observation): AppThunk {
    return (dispatch, getState, { services }) => {
        const entry = selectUnconfirmedEntry(getState(), readRecord);
        if (!entry || entry.phase === 'sending') {
            return;
        }
        const { action } = entry;
        const record = selectLatestRecord(getState(), readRecord);
        const time = services.clock.getTime();
        if (!hasActionableStatus(record)) {
            dispatch(clearUnconfirmedAction(action));
            dispatch(reportRecordStatus(record, 'read'));
        } else if (hasHoldElapsed(action, readAt)) {
            dispatch(setUnconfirmedEntry({ action, phase: 'retryable' }));
        } else if (time < action.sentAt) {
            // The phone's clock was set back. The hold restarts, or it would last until the clock caught up.
            dispatch(setUnconfirmedEntry({ ...entry, action: { ...action, sentAt: time } }));
        }
    };
}

/**
 * The `notFound` warning can be dismissed, which releases the action. A row can be missed while pages shift, so the
 * warning waits for the hold like a retry does.
 */
export function reconcileMissingRecord(record: RecordIdentity, readAt: number): AppThunk {
    return (dispatch, getState) => {
        const entry = selectUnconfirmedEntry(getState(), record);
        if (entry && entry.phase !== 'sending' && hasHoldElapsed(entry.action, readAt)) {
            dispatch(setUnconfirmedEntry({ ...entry, phase: 'notFound' }));
        }
    };
}
