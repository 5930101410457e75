import { createSlice } from '@reduxjs/toolkit';

import { APP_LOCK_TIMEOUT_MS } from '@/constants/limits';
import { clearSession, setSession } from '@/redux/session/sessionSlice';
import type { RootState } from '@/redux/types';
import { setAppStatus } from './appSlice';

type AppLockState = { status: 'disabled' | 'unlocked' | 'locked' } | { status: 'background'; since: number };

const appLockSlice = createSlice({
    name: 'appLock',
    initialState: (): AppLockState => ({ status: 'disabled' }),
    reducers: {
        releaseAppLock: (state): AppLockState => (state.status === 'locked' ? { status: 'unlocked' } : state)
    },
    extraReducers: (builder) => {
        builder
            .addCase(setSession, (_state, { payload: { session, isRestored } }) => {
                if (!session.hasBiometrics) {
                    return { status: 'disabled' };
                }
                return { status: isRestored ? 'locked' : 'unlocked' };
            })
            .addCase(clearSession, () => ({ status: 'disabled' }))
            .addCase(setAppStatus, (state, { payload: { status, time } }) => {
                if (state.status === 'unlocked' && status === 'background') {
                    return { status: 'background', since: time };
                }
                if (state.status === 'background' && status === 'active') {
                    // A clock that was set back locks too.
                    const elapsedMs = time - state.since;
                    return { status: elapsedMs >= 0 && elapsedMs < APP_LOCK_TIMEOUT_MS ? 'unlocked' : 'locked' };
                }
                return state;
            });
    }
});

export const appLockReducer = appLockSlice.reducer;
export const { releaseAppLock } = appLockSlice.actions;

export const selectIsLocked = (state: RootState) => state.appLock.status === 'locked';
