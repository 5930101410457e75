import { submitLogin, submitSecondFactor } from '@/api/accountEndpoints';
import type { ApiResult } from '@/api/apiError';
import { showNotice } from '@/redux/notices/noticesSlice';
import { isSameDatabase, selectServerConfig } from '@/redux/settings/settingsSlice';
import type { AppThunk } from '@/redux/types';
import { createConnection } from './connection';
import { startSession } from './sessionLifecycle';
import { hasExpired, readDeviceTrust, removeDeviceTrust, writeDeviceTrust } from './sessionStorage';

/** `finished` means that the caller has nothing left to do: the session started, or the attempt became stale. */
type SignInStep = { step: 'finished' } | { step: 'secondFactor'; wasTrustRejected: boolean };

const FINISHED_RESULT = { data: { step: 'finished' } } as const;

export function signIn(username: string, password: string): AppThunk<Promise<ApiResult<SignInStep>>> {
    return async (dispatch, getState, context) => {
        const { services, secrets } = context;
        const serverConfig = selectServerConfig(getState());
        if (!serverConfig) {
            throw new Error('signIn requires a saved ServerConfig');
        }
        const { apiUrl, databaseId } = serverConfig;
        const account = { apiUrl, databaseId, username };

        const deviceTrust = await readDeviceTrust(services, account);
        const isTrustExpired = deviceTrust && hasExpired(services, deviceTrust);
        if (isTrustExpired) {
            await removeDeviceTrust(services, account);
        }
        const deviceToken = isTrustExpired ? undefined : deviceTrust?.deviceToken;

        const { data, error } = await submitLogin(createConnection(context, apiUrl), {
            username,
            password,
            databaseId,
            deviceName: services.device.getName(),
            deviceToken
        });
        if (!isSameDatabase(account, selectServerConfig(getState()))) {
            return FINISHED_RESULT;
        }
        if (error) {
            return { error };
        }
        if ('session' in data) {
            await dispatch(startSession(account, data.session));
            return FINISHED_RESULT;
        }

        secrets.challenge = { ...account, challengeId: data.challengeId };
        const wasTrustRejected = deviceToken !== undefined;
        if (wasTrustRejected) {
            await removeDeviceTrust(services, account);
        }
        return { data: { step: 'secondFactor', wasTrustRejected } };
    };
}

export function verifySecondFactor(code: string, shouldRemember: boolean): AppThunk<Promise<ApiResult<SignInStep>>> {
    return async (dispatch, _getState, context) => {
        const { services, secrets, i18n } = context;
        const { challenge } = secrets;
        if (!challenge) {
            return FINISHED_RESULT;
        }
        const { data, error } = await submitSecondFactor(createConnection(context, challenge.apiUrl), {
            challengeId: challenge.challengeId,
            code,
            remember: shouldRemember
        });
        if (secrets.challenge !== challenge) {
            return FINISHED_RESULT;
        }
        if (error) {
            return { error };
        }
        const isTrustStored =
            shouldRemember && data.deviceTrust && (await writeDeviceTrust(services, challenge, data.deviceTrust));
        await dispatch(startSession(challenge, data.session));
        if (shouldRemember && !isTrustStored) {
            dispatch(showNotice('warning', i18n.t('auth.deviceNotRemembered')));
        }
        return FINISHED_RESULT;
    };
}

/** Makes the response to a code that is still in flight stale. */
export function cancelSecondFactor(): AppThunk {
    return (_dispatch, _getState, { secrets }) => {
        secrets.challenge = null;
    };
}
