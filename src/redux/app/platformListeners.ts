import { setupListeners } from '@reduxjs/toolkit/query/react';

import { POLL_INTERVAL_MS } from '@/constants/limits';
import { checkUnconfirmedActions } from '@/redux/financialActions/statusCheck';
import { expireOutdatedSession } from '@/redux/session/sessionLifecycle';
import { applyLanguage } from '@/redux/settings/settingsThunks';
import type { AppThunk } from '@/redux/types';
import type { AppStatus } from '@/services/platformServices';
import { getCalendarDate } from '@/util/calendarDate';
import { setAppStatus, setConnected, setToday } from './appSlice';

/** Compares timestamps, because Android stops timers in the background. */
function runPeriodicChecks(): AppThunk {
    return (dispatch, _getState, { services }) => {
        dispatch(setToday(getCalendarDate(services.clock.getTime())));
        dispatch(expireOutdatedSession());
        void dispatch(checkUnconfirmedActions());
    };
}

/** Feeds the network status, the app's lifecycle and the clock into the store. Returns the function that stops it. */
export function startPlatformListeners(): AppThunk<() => void> {
    return (dispatch, getState, { services }) =>
        setupListeners(dispatch, (_dispatch, { onFocus, onOnline }) => {
            function handleConnectionChange(isConnected: boolean) {
                const wasConnected = getState().app.isConnected;
                dispatch(setConnected(isConnected));
                if (isConnected && !wasConnected) {
                    dispatch(onOnline());
                    dispatch(runPeriodicChecks());
                }
            }

            function handleStatusChange(status: AppStatus) {
                // Face ID and system dialogs only make the app `inactive`, which is not a return to it.
                const wasInBackground = getState().appLock.backgroundStartTime !== null;
                dispatch(setAppStatus({ status, time: services.clock.getTime() }));
                if (status === 'active' && wasInBackground) {
                    dispatch(applyLanguage());
                    dispatch(runPeriodicChecks());
                    dispatch(onFocus());
                }
            }

            handleStatusChange(services.lifecycle.getStatus());
            const unsubscribeNetwork = services.network.subscribe(handleConnectionChange);
            const unsubscribeLifecycle = services.lifecycle.subscribe(handleStatusChange);
            const intervalId = setInterval(() => dispatch(runPeriodicChecks()), POLL_INTERVAL_MS);
            return () => {
                unsubscribeNetwork();
                unsubscribeLifecycle();
                clearInterval(intervalId);
            };
        });
}
