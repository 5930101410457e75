import type { ApiError, SchemaIssue } from '@/api/apiError';
import { REQUEST_TIMEOUT_MS } from '@/constants/limits';

const MAX_VALUE_LENGTH = 80;

/** Valibot names a failed validation when it has no expected value. */
const VALIDATION_DESCRIPTIONS: Record<string, string> = {
    iso_date: 'a date as YYYY-MM-DD',
    check: 'an existing calendar date',
    iso_timestamp: 'an ISO 8601 date and time with an offset',
    safe_integer: 'a safe integer',
    '!0': 'a length above 0'
};

/** Literals, type names and dates: the values that cannot be a credential. */
const NON_SECRET_VALUE =
    /^(undefined|null|true|false|Object|Array|\d{1,3}|""|"\d{2,4}[-/]\d{2}[-/]\d{2,4}[\d TZ:.+-]*")$/;

/** Makes text from the server safe to print: no known secret, no control character, a bounded length. */
export function sanitizeText(text: string, secrets: string[]): string {
    if (secrets.some((secret) => text.includes(secret))) {
        return '(hidden)';
    }
    const printableText = text.replace(/\p{Cc}/gu, ' ');
    return printableText.length > MAX_VALUE_LENGTH ? `${printableText.slice(0, MAX_VALUE_LENGTH)}…` : printableText;
}

/** For responses that carry credentials: when one is malformed, any field may hold a secret that is not yet known. */
export function hideReceivedValue(issue: SchemaIssue): SchemaIssue {
    const typeName = issue.received.startsWith('"') ? 'string' : 'number';
    return NON_SECRET_VALUE.test(issue.received) ? issue : { ...issue, received: `a ${typeName} (hidden)` };
}

export function formatIssue({ path, expected, received }: SchemaIssue, secrets: string[]): string {
    if (received === 'undefined') {
        return `${path}: missing`;
    }
    const expectedText = VALIDATION_DESCRIPTIONS[expected] ?? sanitizeText(expected, secrets);
    return `${path || 'body'}: expected ${expectedText}, received ${sanitizeText(received, secrets)}`;
}

/** Omits a rejection's message and a redirect's target, either of which may hold a credential. */
export function formatApiError(error: ApiError, secrets: string[], networkErrorCode?: string): string {
    switch (error.kind) {
        case 'rejected':
            return `rejected with HTTP ${error.status} ${/^[A-Z_]+$/.test(error.code) ? sanitizeText(error.code, secrets) : '(code hidden)'}`;
        case 'sessionExpired':
            return 'HTTP 401 to a valid access token';
        case 'unreachable':
            return `unreachable (${networkErrorCode ?? 'connection failed'}): check the address, the VPN and the certificate (NODE_EXTRA_CA_CERTS adds a private CA)`;
        case 'timeout':
            return `no complete response within ${REQUEST_TIMEOUT_MS / 1000} seconds`;
        case 'redirected':
            return 'redirected, which the app does not accept';
        case 'httpError':
            return error.status < 400
                ? `HTTP ${error.status}, a redirect, which the app does not accept`
                : `HTTP ${error.status}`;
        case 'invalidResponse':
            return 'the body is not JSON';
    }
}
