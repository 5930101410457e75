import * as v from 'valibot';

import { LANGUAGE_PREFERENCES } from '@/i18n/i18n';
import { readStoredValue } from '@/redux/versionedStorage';
import type { KeyValueStorage } from '@/services/platformServices';

export const SERVER_CONFIG_KEY = 'serverConfig';
export const LANGUAGE_KEY = 'language';
export const LAST_USERNAME_KEY = 'lastUsername';

const serverConfigSchema = v.object({
    apiUrl: v.pipe(v.string(), v.regex(/^https:\/\/[^\s/]\S*$/)),
    databaseId: v.pipe(v.string(), v.nonEmpty()),
    databaseName: v.string(),
    savedAt: v.pipe(v.string(), v.isoTimestamp())
});

export type ServerConfig = v.InferOutput<typeof serverConfigSchema>;

export function readSettings(storage: KeyValueStorage) {
    return Promise.all([
        readStoredValue(storage, SERVER_CONFIG_KEY, serverConfigSchema),
        readStoredValue(storage, LANGUAGE_KEY, v.picklist(LANGUAGE_PREFERENCES)),
        readStoredValue(storage, LAST_USERNAME_KEY, v.string())
    ]);
}
