import { combineReducers } from '@reduxjs/toolkit';

import type { KeyValueStorage } from '@/services/platformServices';
import { appLockReducer } from './app/appLockSlice';
import { appReducer } from './app/appSlice';
import { selectionReducer } from './batch/selectionSlice';
import { unconfirmedActionsReducer } from './financialActions/unconfirmedActionsSlice';
import { noticesReducer } from './notices/noticesSlice';
import { createPersistedCacheReducer } from './offlineCache/cachePersistence';
import { pixSyncReducer } from './pix/pixSyncSlice';
import { trackedRecordsReducer } from './records/trackedRecordsSlice';
import { serverApi } from './serverApi';
import { sessionReducer } from './session/sessionSlice';
import { settingsReducer } from './settings/settingsSlice';

export function createRootReducer(storage: KeyValueStorage) {
    return combineReducers({
        app: appReducer,
        appLock: appLockReducer,
        settings: settingsReducer,
        session: sessionReducer,
        notices: noticesReducer,
        selection: selectionReducer,
        trackedRecords: trackedRecordsReducer,
        unconfirmedActions: unconfirmedActionsReducer,
        pixSync: pixSyncReducer,
        offlineCache: createPersistedCacheReducer(storage),
        [serverApi.reducerPath]: serverApi.reducer
    });
}
