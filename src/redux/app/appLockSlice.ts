import { createSlice } from '@reduxjs/toolkit';

import { APP_LOCK_TIMEOUT_MS } from '@/constants/limits';
import { clearSession, setSession } from '@/redux/session/sessionSlice';
import type { RootState } from '@/redux/types';
import { setAppStatus } from './appSlice';

interface AppLockState {
    status: 'disabled' | 'unlocked' | 'locked';
    /** Recorded without a session too, because a sign-in can finish in the background. */
    backgroundStartTime: number | null;
}

const initialState: AppLockState = { status: 'disabled', backgroundStartTime: null };

const appLockSlice = createSlice({
    name: 'appLock',
    initialState,
    reducers: {
        releaseAppLock(state) {
            if (state.status === 'locked') {
                state.status = 'unlocked';
            }
        }
    },
    extraReducers: (builder) => {
        builder
            .addCase(setSession, (state, { payload: { session, isRestored } }) => {
                const enabledStatus = isRestored ? 'locked' : 'unlocked';
                state.status = session.hasBiometrics ? enabledStatus : 'disabled';
            })
            .addCase(clearSession, (state) => {
                state.status = 'disabled';
            })
            .addCase(setAppStatus, (state, { payload: { status, time } }) => {
                if (status === 'background') {
                    state.backgroundStartTime ??= time;
                } else if (status === 'active') {
                    const elapsedMs = time - (state.backgroundStartTime ?? time);
                    state.backgroundStartTime = null;
                    // A clock that was set back locks too.
                    if (state.status === 'unlocked' && (elapsedMs < 0 || elapsedMs >= APP_LOCK_TIMEOUT_MS)) {
                        state.status = 'locked';
                    }
                }
            });
    }
});

export const appLockReducer = appLockSlice.reducer;
export const { releaseAppLock } = appLockSlice.actions;

export const selectIsLocked = (state: RootState) => state.appLock.status === 'locked';
