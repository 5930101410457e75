import { createSecureContext } from 'node:tls';
import { Agent, request as sendHttpRequest, type Dispatcher } from 'undici';

import { createFetchError, createResponse } from './fetchResults';
import { isLoopbackHttpsUrl } from './loopback';

const MAX_REDIRECT_COUNT = 20;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

function convertHeaders({ headers }: Dispatcher.ResponseData): Headers {
    return new Headers(Object.entries(headers).map(([name, value]): [string, string] => [name, String(value)]));
}

/** Takes the whole `request`, because Node stops forwarding aborts to the signal of a garbage-collected Request. */
function convertBody({ body }: Dispatcher.ResponseData, request: Request): ReadableStream<Uint8Array> {
    const chunks: AsyncIterator<Uint8Array> = body[Symbol.asyncIterator]();
    return new ReadableStream({
        async pull(controller) {
            const result = await chunks.next().catch(() => Promise.reject(createFetchError(request.signal)));
            if (result.done) {
                controller.close();
            } else {
                controller.enqueue(result.value);
            }
        },
        cancel() {
            body.destroy();
        }
    });
}

async function followRedirects(request: Request, dispatcher: Dispatcher): Promise<Response> {
    const headers = Object.fromEntries(request.headers);
    let url = new URL(request.url);
    let method = request.method;
    let body: Buffer | null = Buffer.from(await request.arrayBuffer());

    for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
        if (!isLoopbackHttpsUrl(url)) {
            throw new Error(`Refusing to connect to ${url.origin}: only HTTPS on loopback is allowed`);
        }
        const response = await sendHttpRequest(url.href, { dispatcher, method, headers, body, signal: request.signal });
        const status = response.statusCode;
        const { location } = response.headers;
        if (!REDIRECT_STATUSES.includes(status) || typeof location !== 'string') {
            const fields = { url: url.href, status, headers: convertHeaders(response) };
            return createResponse(convertBody(response, request), fields);
        }
        await response.body.dump();
        url = new URL(location, url);
        // iOS drops this header on every redirect, within one origin too.
        delete headers.authorization;
        if (status <= 303) {
            method = 'GET';
            body = null;
            delete headers['content-type'];
        }
    }
    throw new Error(`More than ${MAX_REDIRECT_COUNT} redirects from ${request.url}`);
}

/**
 * A phone's `fetch` for Node, limited to HTTPS servers on loopback. It trusts only `certificate` (one or more PEM
 * strings). The underlying failure is the rejection's `cause`.
 */
export function createNodeFetch(certificate: string | string[]): (request: Request) => Promise<Response> {
    // Without keep-alive and timeouts, no socket or timer outlives a request, and fake timers cannot fail one.
    const dispatcher = new Agent({
        connect: { secureContext: createSecureContext({ ca: certificate }), timeout: 0 },
        pipelining: 0,
        headersTimeout: 0,
        bodyTimeout: 0
    });
    return (request) =>
        followRedirects(request, dispatcher).catch((cause: unknown) => {
            throw Object.assign(createFetchError(request.signal), { cause });
        });
}
