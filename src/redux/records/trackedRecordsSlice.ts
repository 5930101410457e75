import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';

import { getRecordKey, type FinancialRecord } from '@/api/records';
import { clearSession } from '@/redux/session/sessionSlice';
import type { RootState } from '@/redux/types';

/** When the server's data was observed: the start of a read, or the arrival of an action's response. */
export interface Observation {
    sequence: number;
    readAt: number;
}

interface TrackedRecord extends Observation {
    record: FinancialRecord;
}

type TrackedRecordsState = Record<string, TrackedRecord>;

function storeIfNewer(state: TrackedRecordsState, { record, sequence, readAt }: TrackedRecord) {
    const recordKey = getRecordKey(record);
    const previous = original(state)?.[recordKey];
    if (!previous || previous.sequence < sequence) {
        // An unchanged record keeps its identity, so that its card does not re-render.
        state[recordKey] = { record: copyWithStructuralSharing(previous?.record, record), sequence, readAt };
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
        trackRecords(state, { payload }: PayloadAction<Observation & { records: FinancialRecord[] }>) {
            payload.records.forEach((record) => storeIfNewer(state, { ...payload, record }));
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
