import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';

import { getRecordKey, hasActionableStatus, type FinancialRecord } from '@/api/records';
import { clearSession } from '@/redux/session/sessionSlice';
import type { RootState } from '@/redux/types';

/** When the server's data was observed: the start of a read, or the arrival of an action's response. */
export interface Observation {
    sequence: number;
    readAt: number;
}

interface TrackedRecord extends Observation {
    record: FinancialRecord;
    /** When a read's response arrived. The server answered at some point between `sequence` and this. */
    arrivalSequence?: number;
}

type TrackedRecordsState = Record<string, TrackedRecord>;

/** Overlapping reads have no known order. If they disagree, the one that allows no action counts as the newer. */
function getEffectiveSequence(version: TrackedRecord, otherVersion: TrackedRecord): number {
    const { record, sequence, arrivalSequence = sequence } = version;
    return !hasActionableStatus(record) && hasActionableStatus(otherVersion.record) ? arrivalSequence : sequence;
}

function storeIfNewer(state: TrackedRecordsState, next: TrackedRecord) {
    const recordKey = getRecordKey(next.record);
    const previous = original(state)?.[recordKey];
    if (!previous || getEffectiveSequence(previous, next) < getEffectiveSequence(next, previous)) {
        // An unchanged record keeps its identity, so that its card does not re-render.
        state[recordKey] = { ...next, record: copyWithStructuralSharing(previous?.record, next.record) };
    }
}

/**
 * The newest known version of each record that was opened or acted on. It takes precedence over list rows, so a stale
 * response cannot turn an approved transfer back into a pending one, and one update re-renders one card.
 */
const trackedRecordsSlice = createSlice({
    name: 'trackedRecords',
    initialState: (): TrackedRecordsState => ({}),
    reducers: {
        trackRecords(
            state,
            { payload }: PayloadAction<Omit<TrackedRecord, 'record'> & { records: FinancialRecord[] }>
        ) {
            const { records, ...observation } = payload;
            records.forEach((record) => storeIfNewer(state, { ...observation, record }));
        }
    },
    extraReducers: (builder) => {
        builder.addCase(clearSession, () => ({}));
    }
});

export const trackedRecordsReducer = trackedRecordsSlice.reducer;
export const { trackRecords } = trackedRecordsSlice.actions;

export function selectLatestRecord<Item extends FinancialRecord>(
    state: Pick<RootState, 'trackedRecords'>,
    record: Item
): Item {
    return (state.trackedRecords[getRecordKey(record)]?.record as Item | undefined) ?? record;
}
