import * as v from 'valibot';

import { parseJson } from '@/util/json';
import type { ApiError, ApiResult, SchemaIssue } from './apiError';
import type { Connection } from './request';
import { errorBodySchema } from './schemas';

export interface HttpResponse {
    status: number;
    headers: Pick<Headers, 'get'>;
    bodyText: string;
}

function parseHttpDate(headerValue: string | null): number | undefined {
    const time = Date.parse(headerValue ?? '');
    return Number.isNaN(time) ? undefined : time;
}

/** `Retry-After` holds a number of seconds or an HTTP date. */
function parseRetryAfter(headerValue: string | null, serverTime: number | undefined): number | undefined {
    if (/^\d+$/.test(headerValue ?? '')) {
        return Number(headerValue);
    }
    const retryTime = parseHttpDate(headerValue);
    if (retryTime === undefined || serverTime === undefined) {
        return undefined;
    }
    return Math.max(0, Math.ceil((retryTime - serverTime) / 1000));
}

export function parseErrorResponse({ status, headers, bodyText }: HttpResponse, hasAccessToken: boolean): ApiError {
    if (status === 401 && hasAccessToken) {
        return { kind: 'sessionExpired' };
    }
    const serverTime = parseHttpDate(headers.get('Date'));
    const retryAfterSeconds = parseRetryAfter(headers.get('Retry-After'), serverTime);
    const errorBody = v.safeParse(errorBodySchema, parseJson(bodyText));
    const isClientError = status >= 400 && status < 500 && status !== 408;
    if (status !== 401 && !(isClientError && errorBody.success)) {
        return { kind: 'httpError', status, retryAfterSeconds };
    }
    const body = errorBody.success ? errorBody.output : undefined;
    return {
        kind: 'rejected',
        status,
        code: body?.code ?? 'UNAUTHORIZED',
        message: body?.message.trim() ?? '',
        attemptsRemaining: body?.attemptsRemaining ?? undefined,
        retryAfterSeconds,
        serverTime
    };
}

function flattenIssues(issues: readonly v.BaseIssue<unknown>[]): SchemaIssue[] {
    return issues.flatMap((issue) =>
        issue.issues
            ? flattenIssues(issue.issues)
            : { path: v.getDotPath(issue) ?? '', expected: issue.expected ?? issue.type, received: issue.received }
    );
}

export function parseResponse<Data>(
    connection: Connection,
    response: HttpResponse,
    schema: v.GenericSchema<unknown, Data>
): ApiResult<Data> {
    if (response.status < 200 || response.status >= 300) {
        return { error: parseErrorResponse(response, connection.accessToken !== undefined) };
    }
    const body = response.bodyText === '' ? null : parseJson(response.bodyText);
    const result = v.safeParse(schema, body);
    if (!result.success) {
        connection.onSchemaIssues?.(flattenIssues(result.issues));
        return { error: { kind: 'invalidResponse', isJson: body !== undefined } };
    }
    return { data: result.output };
}
