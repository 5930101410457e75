import { configureStore } from '@reduxjs/toolkit';
import { persistStore, type Persistor } from 'redux-persist';

import { createI18n, resolveLanguage } from '@/i18n/i18n';
import type { PlatformServices } from '@/services/platformServices';
import { createRootReducer } from './rootReducer';
import { serverApi } from './serverApi';
import type { ThunkContext } from './types';

export function createAppStore(services: PlatformServices) {
    let sequence = 0;
    const context: ThunkContext = {
        services,
        i18n: createI18n(resolveLanguage('system', services.locale.getLanguageTags())),
        secrets: { credentials: null, challenge: null },
        getNextSequence: () => ++sequence,
        waitForOfflineCache: () => persistorPromise,
        flushOfflineCache: () => persistorPromise.then((persistor) => persistor.flush())
    };
    const store = configureStore({
        reducer: createRootReducer(services.storage),
        devTools: __DEV__,
        middleware: (getDefaultMiddleware) =>
            getDefaultMiddleware({
                thunk: { extraArgument: context },
                // Both development checks traverse every loaded row on every action.
                immutableCheck: false,
                serializableCheck: false
            }).concat(serverApi.middleware)
    });
    const persistorPromise = new Promise<Persistor>((resolve) => {
        const persistor = persistStore(store, null, () => resolve(persistor));
    });
    return { store, i18n: context.i18n };
}
