import type { ApiResult } from '@/api/apiError';
import type { Connection } from '@/api/request';
import type { AppThunk } from '@/redux/types';
import { createConnection } from './connection';
import { expireSession } from './sessionLifecycle';
import type { ActiveSession } from './sessionStorage';

/** Bound to the session that was current when it was created, even after another one starts. */
export interface SessionClient {
    session: ActiveSession;
    connection: Connection;
    isCurrent: () => boolean;
    /**
     * Sends `request` only while the session is current, and expires the session on a 401. A response that arrives
     * after the session ended is replaced by a `sessionExpired` error, so that it never reaches another user.
     */
    send: <Data>(request: (connection: Connection) => Promise<ApiResult<Data>>) => Promise<ApiResult<Data>>;
}

export const SESSION_EXPIRED_RESULT = { error: { kind: 'sessionExpired' } } as const;

export function createSessionClient(): AppThunk<SessionClient | null> {
    return (dispatch, getState, context) => {
        const { session } = getState();
        const { credentials } = context.secrets;
        if (!session || !credentials) {
            return null;
        }
        const connection = createConnection(context, session.apiUrl, credentials.accessToken);
        const isCurrent = () => context.secrets.credentials === credentials;
        return {
            session,
            connection,
            isCurrent,
            async send(request) {
                const result = isCurrent() ? await request(connection) : SESSION_EXPIRED_RESULT;
                if (!isCurrent()) {
                    return SESSION_EXPIRED_RESULT;
                }
                if (result.error?.kind === 'sessionExpired') {
                    dispatch(expireSession());
                }
                return result;
            }
        };
    };
}

/** One authenticated request. A sequence of requests shares one `SessionClient` instead. */
export function sendAuthenticated<Data>(
    request: (connection: Connection) => Promise<ApiResult<Data>>
): AppThunk<Promise<ApiResult<Data>>> {
    return (dispatch) => dispatch(createSessionClient())?.send(request) ?? Promise.resolve(SESSION_EXPIRED_RESULT);
}
