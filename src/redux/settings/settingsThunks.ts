import { listDatabases } from '@/api/accountEndpoints';
import type { Database } from '@/api/schemas';
import { resolveLanguage, type LanguagePreference } from '@/i18n/i18n';
import { showNotice } from '@/redux/notices/noticesSlice';
import { createConnection } from '@/redux/session/connection';
import { signOut } from '@/redux/session/sessionLifecycle';
import type { AppThunk } from '@/redux/types';
import { writeStoredValue } from '@/redux/versionedStorage';
import { settleToBoolean } from '@/util/promise';
import { isSameDatabase, selectServerConfig, setLanguagePreference, setServerConfig } from './settingsSlice';
import { LANGUAGE_KEY, SERVER_CONFIG_KEY, type ServerConfig } from './settingsStorage';

export function findDatabases(apiUrl: string): AppThunk<ReturnType<typeof listDatabases>> {
    return (_dispatch, _getState, context) => listDatabases(createConnection(context, apiUrl));
}

export function saveServerConfig(
    apiUrl: string,
    database: Database
): AppThunk<Promise<'saved' | 'unchanged' | 'failed'>> {
    return async (dispatch, getState, { services, i18n }) => {
        const serverConfig: ServerConfig = {
            apiUrl,
            databaseId: database.id,
            databaseName: database.name,
            savedAt: new Date(services.clock.getTime()).toISOString()
        };
        if (isSameDatabase(serverConfig, selectServerConfig(getState()))) {
            return 'unchanged';
        }
        if (!(await writeStoredValue(services.storage, SERVER_CONFIG_KEY, serverConfig))) {
            dispatch(showNotice('error', i18n.t('settings.saveFailed')));
            return 'failed';
        }
        // Every secret is stored with its database scope, so one that survives a failed removal is never sent.
        const removals = [dispatch(signOut()), settleToBoolean(services.secureStorage.clear())];
        // Nothing is awaited in between, or a sign-in to the previous database could still finish.
        dispatch(setServerConfig(serverConfig));
        await Promise.all(removals);
        return 'saved';
    };
}

export function applyLanguage(): AppThunk {
    return (_dispatch, getState, { services, i18n }) => {
        const language = resolveLanguage(getState().settings.language, services.locale.getLanguageTags());
        if (language !== i18n.language) {
            void i18n.changeLanguage(language);
        }
    };
}

export function saveLanguagePreference(preference: LanguagePreference): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services, i18n }) => {
        if (await writeStoredValue(services.storage, LANGUAGE_KEY, preference)) {
            dispatch(setLanguagePreference(preference));
            dispatch(applyLanguage());
        } else {
            dispatch(showNotice('error', i18n.t('settings.saveFailed')));
        }
    };
}
