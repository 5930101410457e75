import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getRecordKey, type RecordIdentity } from '@/api/records';
import type { RootState } from '@/redux/types';

interface PixSync {
    phase: 'sending' | 'settled';
    cooldownMs: number;
    cooldownEndTime: number;
}

/** The latest sync of each transfer. The limit is per transfer, not per user, so it survives the end of a session. */
const pixSyncSlice = createSlice({
    name: 'pixSync',
    initialState: (): Record<string, PixSync> => ({}),
    reducers: {
        setPixSync(state, { payload }: PayloadAction<{ recordKey: string; sync: PixSync }>) {
            state[payload.recordKey] = payload.sync;
        }
    }
});

export const pixSyncReducer = pixSyncSlice.reducer;
export const { setPixSync } = pixSyncSlice.actions;

export function selectPixSync(state: RootState, transfer: RecordIdentity): PixSync | undefined {
    return state.pixSync[getRecordKey(transfer)];
}

/** `remainingMs` exceeds `cooldownMs` only after the phone's clock was set back, which must not extend the cooldown. */
export function isCooldownActive({ cooldownMs }: PixSync, remainingMs: number): boolean {
    return remainingMs > 0 && remainingMs <= cooldownMs;
}
