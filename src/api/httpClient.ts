import ky from 'ky';
import type * as v from 'valibot';

import { REQUEST_TIMEOUT_MS } from '@/constants/limits';
import type { ApiResult } from './apiError';
import { buildHeaders, buildUrl, type ApiRequest, type Connection } from './request';
import { parseResponse, type HttpResponse } from './response';

async function fetchResponse(connection: Connection, request: ApiRequest): Promise<ApiResult<HttpResponse>> {
    const url = buildUrl(connection, request);
    // ky's own timeout needs AbortSignal.any to abort, which React Native lacks, and does not cover the body.
    const abortController = new AbortController();
    const timeoutId = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
    try {
        const response = await ky(url, {
            fetch: (input) => connection.fetch(input as Request),
            method: request.method,
            headers: { Accept: 'application/json', ...buildHeaders(connection, request) },
            json: request.body,
            credentials: 'omit',
            signal: abortController.signal,
            retry: 0,
            timeout: false,
            throwHttpErrors: false
        });
        // React Native always follows redirects and does not set `response.redirected`.
        if (response.url !== '' && response.url !== url) {
            return { error: { kind: 'redirected', targetUrl: response.url } };
        }
        // On Android `text()` keeps a UTF-8 byte order mark, which JSON.parse rejects.
        const bodyText = (await response.text()).replace(/^\uFEFF/, '');
        return { data: { status: response.status, headers: response.headers, bodyText } };
    } catch {
        return { error: { kind: abortController.signal.aborted ? 'timeout' : 'unreachable' } };
    } finally {
        clearTimeout(timeoutId);
    }
}

/** Sends `request` exactly once and validates the response against `schema`. Never rejects. */
export async function sendRequest<Data>(
    connection: Connection,
    request: ApiRequest,
    schema: v.GenericSchema<unknown, Data>
): Promise<ApiResult<Data>> {
    const { data: response, error } = await fetchResponse(connection, request);
    return error ? { error } : parseResponse(connection, response, schema);
}
