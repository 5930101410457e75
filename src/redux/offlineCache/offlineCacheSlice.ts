import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';

import { MAX_OFFLINE_CACHE_BYTES } from '@/constants/limits';
import { clearSession } from '@/redux/session/sessionSlice';
import type { AppThunk, RootState } from '@/redux/types';

/** Reserved for redux-persist's envelope and for each entry's `sizeBytes` field. */
const ENTRY_OVERHEAD_BYTES = 100;

interface CacheEntry {
    key: string;
    sizeBytes: number;
    /** Validated when it is used, so that the launch does not pay for lists that are never opened. */
    snapshot: unknown;
}

/** Names a snapshot within one user's cache, such as a list's record type and company. */
export type SnapshotName = readonly string[];

const offlineCacheSlice = createSlice({
    name: 'offlineCache',
    initialState: (): { entries: CacheEntry[] } => ({ entries: [] }),
    reducers: {
        /** Entries are ordered newest first. Those that no longer fit are evicted. */
        storeEntry(state, { payload: entry }: PayloadAction<CacheEntry>) {
            const entries: CacheEntry[] = [];
            let remainingBytes = MAX_OFFLINE_CACHE_BYTES;
            for (const candidate of [entry, ...state.entries.filter(({ key }) => key !== entry.key)]) {
                if (candidate.sizeBytes <= remainingBytes) {
                    entries.push(candidate);
                    remainingBytes -= candidate.sizeBytes;
                }
            }
            state.entries = entries;
        }
    },
    extraReducers: (builder) => {
        builder.addCase(clearSession, () => ({ entries: [] }));
    }
});

export const offlineCacheReducer = offlineCacheSlice.reducer;

function getEntryKey({ session }: RootState, name: SnapshotName): string | null {
    return session && JSON.stringify([session.apiUrl, session.databaseId, session.userId, ...name]);
}

/** An upper bound of the UTF-8 size in storage, where redux-persist writes JSON inside a JSON string. */
function getStoredSizeBytes(value: unknown): number {
    const text = JSON.stringify(JSON.stringify(value));
    const nonAsciiCount = text.match(/[\u0080-\uFFFF]/g)?.length ?? 0;
    return text.length + 2 * nonAsciiCount + ENTRY_OVERHEAD_BYTES;
}

export function saveSnapshot(name: SnapshotName, snapshot: unknown): AppThunk {
    return (dispatch, getState) => {
        const key = getEntryKey(getState(), name);
        const previousSnapshot = selectSnapshot(getState(), name);
        // Pages past the snapshot's row limit change nothing, and each write serializes the whole cache.
        if (key !== null && copyWithStructuralSharing(previousSnapshot, snapshot) !== previousSnapshot) {
            dispatch(
                offlineCacheSlice.actions.storeEntry({
                    key,
                    snapshot,
                    sizeBytes: getStoredSizeBytes({ key, snapshot })
                })
            );
        }
    };
}

export function selectSnapshot(state: RootState, name: SnapshotName): unknown {
    const key = getEntryKey(state, name);
    return state.offlineCache.entries.find((entry) => entry.key === key)?.snapshot;
}
