import { isConflict, type ApiResult, type Rejection } from '@/api/apiError';
import { getRecordKey, getRecordLocator, hasActionableStatus, type FinancialRecord } from '@/api/records';
import { hasSameTerms } from '@/api/recordTerms';
import type { Connection } from '@/api/request';
import { REQUEST_TIMEOUT_MS } from '@/constants/limits';
import { trackRecords } from '@/redux/records/trackedRecordsSlice';
import { createSessionClient } from '@/redux/session/sessionClient';
import { expireSession } from '@/redux/session/sessionLifecycle';
import type { AppThunk, RootState } from '@/redux/types';
import { selectActionAvailability } from './actionAvailability';
import {
    deleteUnconfirmedEntry,
    selectUnconfirmedEntry,
    setUnconfirmedEntry,
    type UnconfirmedEntry
} from './unconfirmedActionsSlice';
import {
    createIdempotencyKey,
    removeUnconfirmedAction,
    writeUnconfirmedAction,
    type UnconfirmedAction
} from './unconfirmedActionStorage';

const SLOW_WRITE_THRESHOLD_MS = 1_000;

export type ActionRequest<Item extends FinancialRecord> = (
    connection: Connection,
    record: Item,
    idempotencyKey: string
) => Promise<ApiResult<Item>>;

export type ActionOutcome =
    /** A valid 2xx. The record's status tells whether the action succeeded. */
    | { kind: 'accepted'; record: FinancialRecord }
    /** `mayBeApplied`: the conflict may be the effect of an earlier, unconfirmed attempt, so it is not a failure. */
    | { kind: 'rejected'; rejection: Rejection; mayBeApplied: boolean }
    | { kind: 'sessionExpired' }
    | { kind: 'unconfirmed' }
    | { kind: 'notSent'; reason: 'locked' | 'unavailable' | 'storageFailure' };

/** Whether the app is in use and online, and the newest read of the record still shows what the user confirmed. */
function isConfirmationValid(state: RootState, record: FinancialRecord): boolean {
    const latestRecord = state.trackedRecords[getRecordKey(record)]?.record;
    return (
        state.app.isConnected &&
        state.app.status !== 'background' &&
        !!latestRecord &&
        hasSameTerms(record, latestRecord)
    );
}

/** Releases the lock after a definite outcome. `earlierEntry`, an attempt that is still unconfirmed, is put back. */
function releaseAction(action: UnconfirmedAction, earlierEntry?: UnconfirmedEntry): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services }) => {
        // If storage fails here, the next launch withholds the action until a read resolves it.
        if (earlierEntry) {
            await writeUnconfirmedAction(services, earlierEntry.action);
            dispatch(setUnconfirmedEntry(earlierEntry));
        } else {
            await removeUnconfirmedAction(services, action);
            dispatch(deleteUnconfirmedEntry(action));
        }
    };
}

/** Sends one approval, payment or cancellation, at most once. It shows no notice: see `runFinancialAction`. */
export function sendFinancialAction<Item extends FinancialRecord>(
    record: Item,
    request: ActionRequest<Item>
): AppThunk<Promise<ActionOutcome>> {
    return async (dispatch, getState, { services, getNextSequence }) => {
        const client = dispatch(createSessionClient());
        const availability = selectActionAvailability(getState(), record);
        const earlierEntry = selectUnconfirmedEntry(getState(), record);
        if (!client || availability !== 'available' || !isConfirmationValid(getState(), record)) {
            return { kind: 'notSent', reason: earlierEntry?.phase === 'sending' ? 'locked' : 'unavailable' };
        }

        // Nothing is awaited between the check above and this lock, so a double tap cannot pass both.
        let action: UnconfirmedAction = {
            apiUrl: client.session.apiUrl,
            databaseId: client.session.databaseId,
            ...getRecordLocator(record),
            idempotencyKey: earlierEntry?.action.idempotencyKey ?? createIdempotencyKey(services),
            sentAt: services.clock.getTime()
        };
        dispatch(setUnconfirmedEntry({ action, phase: 'sending' }));

        const sendDeadline = action.sentAt + REQUEST_TIMEOUT_MS;
        let isStored = await writeUnconfirmedAction(services, action);
        if (isStored && services.clock.getTime() - action.sentAt >= SLOW_WRITE_THRESHOLD_MS) {
            // The hold counts from `sentAt`. After a slow write, only the deadline is sure not to precede the send.
            action = { ...action, sentAt: sendDeadline };
            isStored = await writeUnconfirmedAction(services, action);
        }
        // The app may have been suspended during the write, and a financial action never runs later.
        const isStillValid =
            client.isCurrent() &&
            selectActionAvailability(getState(), record) === 'sending' &&
            isConfirmationValid(getState(), record) &&
            services.clock.getTime() < sendDeadline;
        if (!isStored || !isStillValid) {
            await dispatch(releaseAction(action, earlierEntry));
            return { kind: 'notSent', reason: isStored ? 'unavailable' : 'storageFailure' };
        }

        const { data, error } = await request(client.connection, record, action.idempotencyKey);
        if (data && client.isCurrent()) {
            dispatch(trackRecords({ records: [data], sequence: getNextSequence(), readAt: services.clock.getTime() }));
            if (hasActionableStatus(data)) {
                // Accepted but unchanged: the server may have queued it.
                dispatch(setUnconfirmedEntry({ action, phase: 'unconfirmed' }));
            } else {
                await dispatch(releaseAction(action));
            }
            return { kind: 'accepted', record: data };
        }
        if (error?.kind === 'rejected') {
            const mayBeApplied = earlierEntry !== undefined && isConflict(error);
            await dispatch(
                releaseAction(action, mayBeApplied ? { ...earlierEntry, phase: 'unconfirmed' } : earlierEntry)
            );
            return { kind: 'rejected', rejection: error, mayBeApplied };
        }
        if (error?.kind === 'sessionExpired') {
            await dispatch(releaseAction(action, earlierEntry));
            if (client.isCurrent()) {
                dispatch(expireSession());
            }
            return { kind: 'sessionExpired' };
        }
        // Also reached by a 2xx that outlived its session: the next user who may read the record gets the result.
        dispatch(setUnconfirmedEntry({ action, phase: 'unconfirmed' }));
        return { kind: 'unconfirmed' };
    };
}
