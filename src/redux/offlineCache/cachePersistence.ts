import { persistReducer, type PersistedState } from 'redux-persist';
import * as v from 'valibot';

import { STORAGE_FORMAT_VERSION } from '@/redux/versionedStorage';
import type { KeyValueStorage } from '@/services/platformServices';
import { settleToBoolean } from '@/util/promise';
import { offlineCacheReducer } from './offlineCacheSlice';

const storedCacheSchema = v.object({
    _persist: v.object({ version: v.literal(STORAGE_FORMAT_VERSION) }),
    entries: v.array(v.object({ key: v.string(), sizeBytes: v.number() }))
});

function validateStoredCache(storedState: PersistedState): Promise<PersistedState> {
    return Promise.resolve(v.is(storedCacheSchema, storedState) ? storedState : undefined);
}

/** redux-persist overwrites its data after a failed read, so it holds only what the server can send again. */
export function createPersistedCacheReducer(storage: KeyValueStorage) {
    return persistReducer(
        {
            key: 'offlineCache',
            version: STORAGE_FORMAT_VERSION,
            storage: {
                ...storage,
                setItem: (key: string, value: string) => settleToBoolean(storage.setItem(key, value))
            },
            whitelist: ['entries'],
            migrate: validateStoredCache,
            timeout: 0
        },
        offlineCacheReducer
    );
}
