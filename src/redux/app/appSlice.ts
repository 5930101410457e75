import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RootState } from '@/redux/types';
import type { AppStatus } from '@/services/platformServices';
import type { CalendarDate } from '@/util/calendarDate';

type LaunchStatus = 'loading' | 'ready' | 'storageFailure';

interface AppState {
    launchStatus: LaunchStatus;
    status: AppStatus;
    biometricPromptCount: number;
    isPrivacyOverlayVisible: boolean;
    isConnected: boolean;
    today: CalendarDate;
}

const initialState: AppState = {
    launchStatus: 'loading',
    status: 'active',
    biometricPromptCount: 0,
    isPrivacyOverlayVisible: false,
    isConnected: true,
    today: '1970-01-01'
};

/** Face ID makes the app `inactive` too, so during a prompt that status leaves the overlay unchanged. */
function updateOverlayVisibility(state: AppState) {
    if (state.status !== 'inactive' || state.biometricPromptCount === 0) {
        state.isPrivacyOverlayVisible = state.status !== 'active';
    }
}

const appSlice = createSlice({
    name: 'app',
    initialState,
    reducers: {
        setLaunchStatus(state, { payload }: PayloadAction<LaunchStatus>) {
            state.launchStatus = payload;
        },
        setAppStatus(state, { payload }: PayloadAction<{ status: AppStatus; time: number }>) {
            state.status = payload.status;
            updateOverlayVisibility(state);
        },
        startBiometricPrompt(state) {
            state.biometricPromptCount += 1;
        },
        endBiometricPrompt(state) {
            state.biometricPromptCount -= 1;
        },
        updatePrivacyOverlay: updateOverlayVisibility,
        setConnected(state, { payload }: PayloadAction<boolean>) {
            state.isConnected = payload;
        },
        setToday(state, { payload }: PayloadAction<CalendarDate>) {
            state.today = payload;
        }
    }
});

export const appReducer = appSlice.reducer;
export const {
    setLaunchStatus,
    setAppStatus,
    startBiometricPrompt,
    endBiometricPrompt,
    updatePrivacyOverlay,
    setConnected,
    setToday
} = appSlice.actions;

export const selectIsConnected = (state: RootState) => state.app.isConnected;
export const selectToday = (state: RootState) => state.app.today;

/** A password manager makes the app `inactive`, so without a session only the background is covered. */
export function selectIsPrivacyOverlayVisible({ app, session }: RootState): boolean {
    return session ? app.isPrivacyOverlayVisible : app.status === 'background';
}
