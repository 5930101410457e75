import { removeDatabasesPath } from '@/api/accountEndpoints';
import type { ApiError } from '@/api/apiError';
import { normalizeServerUrl } from './serverUrl';

export type LookupFailure =
    | { cause: 'offline' | 'unreachable' | 'timeout' | 'notAnApi' | 'unusableRedirect' | 'noDatabases' }
    | { cause: 'redirected'; url: string }
    | { cause: 'rejected'; serverMessage: string }
    | { cause: 'serverError'; status: number };

function classifyStatus(status: number, serverMessage: string): LookupFailure {
    if (status >= 500) {
        return { cause: 'serverError', status };
    }
    if (status === 408) {
        return { cause: 'timeout' };
    }
    return status === 404 || status === 405 ? { cause: 'notAnApi' } : { cause: 'rejected', serverMessage };
}

export function classifyLookupError(error: ApiError, apiUrl: string, isConnected: boolean): LookupFailure {
    switch (error.kind) {
        case 'unreachable':
        case 'timeout':
            return { cause: isConnected ? error.kind : 'offline' };
        case 'redirected': {
            const url = removeDatabasesPath(normalizeServerUrl(error.targetUrl).apiUrl ?? apiUrl);
            // Offering `apiUrl` itself, as after a redirect that only adds a slash, would repeat the failure.
            return url === apiUrl ? { cause: 'unusableRedirect' } : { cause: 'redirected', url };
        }
        case 'rejected':
            return classifyStatus(error.status, error.message);
        case 'httpError':
            return classifyStatus(error.status, '');
        case 'invalidResponse':
        case 'sessionExpired':
            return { cause: 'notAnApi' };
    }
}
