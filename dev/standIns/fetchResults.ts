/** React Native's `fetch` reports an abort as AbortError, and every other failure as this one TypeError. */
export function createFetchError(signal: AbortSignal): Error {
    return signal.aborted
        ? Object.assign(new Error('Aborted'), { name: 'AbortError' })
        : new TypeError('Network request failed');
}

const NULL_BODY_STATUSES = [204, 205, 304];

interface ResponseFields {
    /** The URL after redirects. */
    url: string;
    status: number;
    headers: Headers;
}

/** The `Response` constructor has no `url` option, and throws when a status such as 204 comes with a body. */
export function createResponse(body: ArrayBuffer | ReadableStream | null, fields: ResponseFields): Response {
    const { url, status, headers } = fields;
    const response = new Response(NULL_BODY_STATUSES.includes(status) ? null : body, { status, headers });
    return Object.defineProperty(response, 'url', { value: url });
}
