import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RecordIdentity } from '@/api/records';
import { selectSession } from '@/redux/session/sessionSlice';
import { isSameDatabase } from '@/redux/settings/settingsSlice';
import type { RootState } from '@/redux/types';
import { getActionKey, type UnconfirmedAction } from './unconfirmedActionStorage';

/**
 * - `sending`: the request is in flight. This phase is the per-record lock.
 * - `unconfirmed`: the outcome is unknown.
 * - `notFound`: the outcome is unknown, and the record is no longer listed under its date.
 * - `retryable`: a read begun after the hold showed no change. Only this phase allows the action again.
 */
type ActionPhase = 'sending' | 'unconfirmed' | 'notFound' | 'retryable';

export interface UnconfirmedEntry {
    action: UnconfirmedAction;
    phase: ActionPhase;
}

/** Unlike the other slices, it survives the end of a session and a change of server. */
const unconfirmedActionsSlice = createSlice({
    name: 'unconfirmedActions',
    initialState: (): Record<string, UnconfirmedEntry> => ({}),
    reducers: {
        restoreUnconfirmedActions(state, { payload: actions }: PayloadAction<UnconfirmedAction[]>) {
            for (const action of actions) {
                state[getActionKey(action, action)] = { action, phase: 'unconfirmed' };
            }
        },
        setUnconfirmedEntry(state, { payload: entry }: PayloadAction<UnconfirmedEntry>) {
            state[getActionKey(entry.action, entry.action)] = entry;
        },
        deleteUnconfirmedEntry(state, { payload: action }: PayloadAction<UnconfirmedAction>) {
            delete state[getActionKey(action, action)];
        }
    }
});

export const unconfirmedActionsReducer = unconfirmedActionsSlice.reducer;
export const { restoreUnconfirmedActions, setUnconfirmedEntry, deleteUnconfirmedEntry } =
    unconfirmedActionsSlice.actions;

export function selectUnconfirmedEntry(state: RootState, record: RecordIdentity): UnconfirmedEntry | undefined {
    return state.session ? state.unconfirmedActions[getActionKey(state.session, record)] : undefined;
}

/** When an action that is offered again was last sent. */
export function selectEarlierAttemptTime(state: RootState, record: RecordIdentity): number | undefined {
    const entry = selectUnconfirmedEntry(state, record);
    return entry?.phase === 'retryable' ? entry.action.sentAt : undefined;
}

/** The entries whose records the signed-in user may read. */
export const selectVisibleUnconfirmedEntries = createSelector(
    [selectSession, (state: RootState) => state.unconfirmedActions],
    (session, entries) =>
        Object.values(entries).filter(
            ({ action }) =>
                isSameDatabase(action, session) &&
                session?.permissions.includes(`${action.recordType}.view`) &&
                session.companies.some(({ id }) => id === action.companyId)
        )
);
