import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RootState } from '@/redux/types';
import type { AppStatus } from '@/services/platformServices';
import type { CalendarDate } from '@/util/calendarDate';

type LaunchStatus = 'loading' | 'ready' | 'storageFailure';

interface AppState {
    launchStatus: LaunchStatus;
    status: AppStatus;
    isConnected: boolean;
    today: CalendarDate;
}

const initialState: AppState = { launchStatus: 'loading', status: 'active', isConnected: true, today: '1970-01-01' };

const appSlice = createSlice({
    name: 'app',
    initialState,
    reducers: {
        setLaunchStatus(state, { payload }: PayloadAction<LaunchStatus>) {
            state.launchStatus = payload;
        },
        setAppStatus(state, { payload }: PayloadAction<{ status: AppStatus; time: number }>) {
            state.status = payload.status;
        },
        setConnected(state, { payload }: PayloadAction<boolean>) {
            state.isConnected = payload;
        },
        setToday(state, { payload }: PayloadAction<CalendarDate>) {
            state.today = payload;
        }
    }
});

export const appReducer = appSlice.reducer;
export const { setLaunchStatus, setAppStatus, setConnected, setToday } = appSlice.actions;

export const selectIsConnected = (state: RootState) => state.app.isConnected;
export const selectToday = (state: RootState) => state.app.today;
