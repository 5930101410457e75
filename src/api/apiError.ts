/** The `code` values that change what the app does next. */
export const REJECTION_CODES = {
    databaseNotFound: 'DATABASE_NOT_FOUND',
    codeAlreadyUsed: 'CODE_ALREADY_USED',
    challengeExpired: 'CHALLENGE_EXPIRED',
    alreadyApproved: 'ALREADY_APPROVED',
    alreadyCanceled: 'ALREADY_CANCELED',
    invalidStatus: 'INVALID_STATUS',
    invalidPin: 'INVALID_PIN',
    pinLocked: 'PIN_LOCKED',
    invalidReason: 'INVALID_REASON',
    invalidPassword: 'INVALID_PASSWORD'
} as const;

/** A 4xx other than 408 with a valid error body, or a 401 to a request without an access token. */
export interface Rejection {
    kind: 'rejected';
    status: number;
    code: string;
    /** Empty when a 401 has no valid error body. */
    message: string;
    attemptsRemaining?: number;
    retryAfterSeconds?: number;
    /** The response's `Date` header, in milliseconds since the Unix epoch. */
    serverTime?: number;
}

export interface SchemaIssue {
    /** Dot path of the field, or an empty string for the body itself. */
    path: string;
    expected: string;
    /** May hold a secret from the response: never display, store or log it unfiltered. */
    received: string;
}

export type ApiError =
    | Rejection
    /** A 401 to a request with an access token. */
    | { kind: 'sessionExpired' }
    /** DNS, TLS or connection failure. React Native does not tell them apart. */
    | { kind: 'unreachable' }
    | { kind: 'timeout' }
    | { kind: 'redirected'; targetUrl: string }
    /** A 5xx, a 408, or a 4xx without a valid error body. */
    | { kind: 'httpError'; status: number; retryAfterSeconds?: number }
    /** A 2xx whose body is not JSON or does not match the schema. */
    | { kind: 'invalidResponse'; isJson: boolean };

/** A read of a whole period can also fail because the period has too many rows. */
export type ReadError = ApiError | { kind: 'tooManyRows' };

export type ApiResult<Data, Failure = ApiError> =
    { data: Data; error?: undefined } | { data?: undefined; error: Failure };

export function isConnectionError(error: ReadError | undefined): boolean {
    return error?.kind === 'unreachable' || error?.kind === 'timeout';
}

export function isForbiddenError(error: ReadError | undefined): boolean {
    return error?.kind === 'rejected' && error.status === 403;
}

/** The record on the server is not in the state that the request assumed. */
export function isConflict({ status }: Rejection): boolean {
    return status === 409;
}
