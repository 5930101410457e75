import { deleteToken } from '@/api/accountEndpoints';
import { isConnectionError, REJECTION_CODES, type ApiError } from '@/api/apiError';
import type { Token } from '@/api/schemas';
import { selectIsConnected } from '@/redux/app/appSlice';
import { promptBiometrics } from '@/redux/app/biometricPrompt';
import { showNotice } from '@/redux/notices/noticesSlice';
import { createSessionClient, type SessionClient } from '@/redux/session/sessionClient';
import { signOut } from '@/redux/session/sessionLifecycle';
import { removeDeviceTrust } from '@/redux/session/sessionStorage';
import type { AppThunk } from '@/redux/types';
import { describeDeletion, joinTokenLabels, type DeletionResult } from './deletionNotice';
import { refetchTokens, removeCachedTokens } from './tokenQueries';

/** After any outcome but `finished`, the user can confirm again. */
export type DeletionOutcome = 'finished' | 'invalidPassword' | 'biometricsFailed' | 'biometricsUnavailable';

function createResult(token: Token, error: ApiError | undefined): DeletionResult {
    if (error?.kind === 'rejected') {
        return { token, status: 'rejected', rejection: error };
    }
    if (error?.kind === 'sessionExpired') {
        return { token, status: 'skipped' };
    }
    return { token, status: error ? 'unknown' : 'deleted' };
}

function hasInvalidPassword(result: DeletionResult): boolean {
    return result.status === 'rejected' && result.rejection.code === REJECTION_CODES.invalidPassword;
}

/** Stops at an invalid password, which could lock the account, and at a connection error, which would recur. */
async function sendDeletions(client: SessionClient, tokens: Token[], password?: string): Promise<DeletionResult[]> {
    const results: DeletionResult[] = [];
    for (const token of tokens) {
        const { error } = await client.send((connection) => deleteToken(connection, token.id, password));
        const result = createResult(token, error);
        results.push(result);
        if (hasInvalidPassword(result) || isConnectionError(error)) {
            break;
        }
    }
    return tokens.map((token, index) => results[index] ?? { token, status: 'skipped' });
}

function applyResults(client: SessionClient, results: DeletionResult[]): AppThunk<Promise<void>> {
    return async (dispatch, getState, { services, i18n }) => {
        const currentTokenStatus = results.find(({ token }) => token.current)?.status;
        if (currentTokenStatus === 'deleted') {
            // The logout matters when the server marks several tokens as current: the session may be another's.
            void dispatch(signOut());
            dispatch(showNotice('success', i18n.t('tokens.results.signedOut')));
            await removeDeviceTrust(services, client.session);
            return;
        }

        const deletedIds = results.filter(({ status }) => status === 'deleted').map(({ token }) => token.id);
        await dispatch(removeCachedTokens(deletedIds));
        const listedTokens = deletedIds.length < results.length ? await dispatch(refetchTokens()) : undefined;
        if (client.isCurrent()) {
            const { type, message } = describeDeletion(i18n.t, results, listedTokens);
            dispatch(showNotice(type, message));
        } else if (currentTokenStatus === 'unknown' && !getState().session) {
            // The refetch was answered with a 401, so this device's token is gone.
            await removeDeviceTrust(services, client.session);
        }
    };
}

/** Deletes `tokens` after one biometric prompt, or with `password` instead, and reports the result in a notice. */
export function deleteTokens(tokens: Token[], password?: string): AppThunk<Promise<DeletionOutcome>> {
    return async (dispatch, getState, { i18n: { t } }) => {
        const client = dispatch(createSessionClient());
        if (password === undefined) {
            const title = t('tokens.deletion.prompt', { count: tokens.length, label: joinTokenLabels(t, tokens) });
            const promptResult = await dispatch(promptBiometrics(title));
            if (promptResult !== 'success') {
                return promptResult === 'failed' ? 'biometricsFailed' : 'biometricsUnavailable';
            }
        }
        if (!selectIsConnected(getState())) {
            dispatch(showNotice('warning', t('actions.offline')));
            return 'finished';
        }
        const results = client ? await sendDeletions(client, tokens, password) : [];
        if (client?.isCurrent()) {
            await dispatch(applyResults(client, results));
        }
        return results.some(hasInvalidPassword) ? 'invalidPassword' : 'finished';
    };
}
