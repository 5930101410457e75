import { submitLogout } from '@/api/accountEndpoints';
import type { Session } from '@/api/schemas';
import { selectIsLocked } from '@/redux/app/appLockSlice';
import { showNotice } from '@/redux/notices/noticesSlice';
import { serverApi } from '@/redux/serverApi';
import {
    isSameDatabase,
    selectServerConfig,
    setLastUsername,
    type DatabaseScope
} from '@/redux/settings/settingsSlice';
import { LAST_USERNAME_KEY } from '@/redux/settings/settingsStorage';
import type { AppThunk } from '@/redux/types';
import { writeStoredValue } from '@/redux/versionedStorage';
import { settleToBoolean } from '@/util/promise';
import { createConnection } from './connection';
import { clearSession, selectCompany, setSelectedCompany, setSession } from './sessionSlice';
import {
    hasExpired,
    readSession,
    removeSession,
    writeAccessToken,
    writeSession,
    type Account,
    type ActiveSession
} from './sessionStorage';

export function startSession(
    { apiUrl, databaseId, username }: Account,
    { accessToken, ...profile }: Session
): AppThunk<Promise<void>> {
    return async (dispatch, getState, { services, secrets, i18n }) => {
        const hasBiometrics = await services.biometrics.enroll();
        const selectedCompany =
            profile.companies.find(({ id }) => id === profile.selectedCompanyId) ?? profile.companies[0];
        const session: ActiveSession = {
            ...profile,
            selectedCompanyId: selectedCompany?.id ?? '',
            apiUrl,
            databaseId,
            username,
            hasBiometrics
        };
        // A stale response: Settings saved another database, or another sign-in finished first.
        if (!isSameDatabase(session, selectServerConfig(getState())) || getState().session) {
            return;
        }
        secrets.credentials = { accessToken };
        secrets.challenge = null;
        dispatch(setSession({ session, isRestored: false }));
        dispatch(setLastUsername(username));

        const writeResults = await Promise.all([
            writeAccessToken(services, session, accessToken),
            writeSession(services, session),
            writeStoredValue(services.storage, LAST_USERNAME_KEY, username)
        ]);
        if (hasExpired(services, session)) {
            // Only a wrong clock expires a new session. Each sign-in would otherwise end in "Session expired".
            await dispatch(signOut());
            dispatch(showNotice('error', i18n.t('auth.clockPastExpiry')));
        } else if (writeResults.includes(false)) {
            dispatch(showNotice('warning', i18n.t('auth.sessionNotSaved')));
        }
    };
}

export function restoreSession(scope: DatabaseScope): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services, secrets }) => {
        const stored = await readSession(services);
        if (stored && isSameDatabase(stored.session, scope)) {
            secrets.credentials = { accessToken: stored.accessToken };
            dispatch(setSession({ session: stored.session, isRestored: true }));
            dispatch(expireOutdatedSession());
        }
    };
}

/** Clears the session and the user's data from memory at once, then from disk. Keeps the device trust. */
function endSession(): AppThunk<Promise<unknown>> {
    return (dispatch, getState, { services, secrets, flushOfflineCache, i18n }) => {
        const hasUnseenResult = selectIsLocked(getState()) && getState().notices.some(({ recordKey }) => recordKey);
        secrets.credentials = null;
        secrets.challenge = null;
        dispatch(clearSession());
        dispatch(serverApi.util.resetApiState());
        if (hasUnseenResult) {
            // It names no record, because Login is not behind the lock.
            dispatch(showNotice('warning', i18n.t('appLock.unseenResult'), 'unseenResult'));
        }
        return Promise.all([removeSession(services), flushOfflineCache(), settleToBoolean(services.files.removeAll())]);
    };
}

/** Does not wait for the server, so that it works offline. */
export function signOut(): AppThunk<Promise<unknown>> {
    return (dispatch, getState, context) => {
        const { session } = getState();
        const { credentials } = context.secrets;
        if (session && credentials) {
            void submitLogout(createConnection(context, session.apiUrl, credentials.accessToken));
        }
        return dispatch(endSession());
    };
}

export function expireSession(): AppThunk {
    return (dispatch, _getState, { i18n }) => {
        void dispatch(endSession());
        dispatch(showNotice('warning', i18n.t('errors.sessionExpired.title')));
    };
}

export function expireOutdatedSession(): AppThunk {
    return (dispatch, getState, { services }) => {
        const { session } = getState();
        if (session && hasExpired(services, session)) {
            dispatch(expireSession());
        }
    };
}

export function switchCompany(companyId: string): AppThunk {
    return (dispatch, getState, { services }) => {
        const { session } = getState();
        if (session && companyId !== session.selectedCompanyId && selectCompany(getState(), companyId)) {
            dispatch(setSelectedCompany(companyId));
            void writeSession(services, { ...session, selectedCompanyId: companyId });
        }
    };
}
