import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LanguagePreference } from '@/i18n/i18n';
import type { RootState } from '@/redux/types';
import type { ServerConfig } from './settingsStorage';

/** One database on one server. Sessions, device trust, caches and unconfirmed actions each belong to one. */
export type DatabaseScope = Pick<ServerConfig, 'apiUrl' | 'databaseId'>;

export function isSameDatabase(scope: DatabaseScope, otherScope: DatabaseScope | null): boolean {
    return scope.apiUrl === otherScope?.apiUrl && scope.databaseId === otherScope.databaseId;
}

interface SettingsState {
    serverConfig: ServerConfig | null;
    language: LanguagePreference;
    lastUsername: string;
}

const initialState: SettingsState = { serverConfig: null, language: 'system', lastUsername: '' };

const settingsSlice = createSlice({
    name: 'settings',
    initialState,
    reducers: {
        setServerConfig(state, { payload }: PayloadAction<ServerConfig>) {
            state.serverConfig = payload;
        },
        setLanguagePreference(state, { payload }: PayloadAction<LanguagePreference>) {
            state.language = payload;
        },
        setLastUsername(state, { payload }: PayloadAction<string>) {
            state.lastUsername = payload;
        }
    }
});

export const settingsReducer = settingsSlice.reducer;
export const { setServerConfig, setLanguagePreference, setLastUsername } = settingsSlice.actions;

export const selectServerConfig = (state: RootState) => state.settings.serverConfig;
