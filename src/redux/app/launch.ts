import { restoreUnconfirmedActions } from '@/redux/financialActions/unconfirmedActionsSlice';
import { readUnconfirmedActions } from '@/redux/financialActions/unconfirmedActionStorage';
import { showNotice } from '@/redux/notices/noticesSlice';
import { restoreSession } from '@/redux/session/sessionLifecycle';
import { setLanguagePreference, setLastUsername, setServerConfig } from '@/redux/settings/settingsSlice';
import { readSettings } from '@/redux/settings/settingsStorage';
import { applyLanguage } from '@/redux/settings/settingsThunks';
import type { AppThunk } from '@/redux/types';
import { getCalendarDate } from '@/util/calendarDate';
import { settleToBoolean } from '@/util/promise';
import { setLaunchStatus, setToday } from './appSlice';

/**
 * Loads everything stored, without waiting for the network. If a read fails, the app does not start: without the
 * unconfirmed actions it could offer a payment twice.
 */
export function launchApp(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services, i18n, waitForOfflineCache }) => {
        dispatch(setToday(getCalendarDate(services.clock.getTime())));
        void settleToBoolean(services.files.removeAll());
        try {
            const [[serverConfig, language, lastUsername], unconfirmedActions] = await Promise.all([
                readSettings(services.storage),
                readUnconfirmedActions(services),
                waitForOfflineCache()
            ]);
            dispatch(setLanguagePreference(language.value ?? 'system'));
            dispatch(applyLanguage());
            dispatch(restoreUnconfirmedActions(unconfirmedActions));

            if (serverConfig.status === 'valid') {
                dispatch(setServerConfig(serverConfig.value));
                dispatch(setLastUsername(lastUsername.value ?? ''));
                await dispatch(restoreSession(serverConfig.value));
            } else if (serverConfig.status === 'invalid') {
                dispatch(showNotice('warning', i18n.t('settings.unreadableConfig')));
            } else {
                // First launch. iOS keeps keychain items after an uninstall.
                await settleToBoolean(services.secureStorage.clear());
            }
            dispatch(setLaunchStatus('ready'));
        } catch {
            dispatch(setLaunchStatus('storageFailure'));
        }
    };
}
