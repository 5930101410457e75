import { RejectionError } from './rejections';
import { consumeMatch, type RecordedRequest, type RequestMatcher } from './requestMatcher';

/** The default target of a redirect: a web page, as a gateway's sign-in portal would be. No fault applies to it. */
export const PORTAL_PATH = '/portal';

type FaultBehavior =
    | { type: 'unauthorized' }
    /** The request is applied after the delay, even if the client has disconnected. */
    | { type: 'delay'; delayMs: number }
    /** Never applied, never answered. */
    | { type: 'noResponse' }
    /** The connection closes, and the request is not applied. */
    | { type: 'dropRequest' }
    /** The request is applied, then the connection closes. */
    | { type: 'dropResponse' }
    | { type: 'serverError'; isApplied?: boolean }
    | { type: 'htmlPage'; isApplied?: boolean }
    | { type: 'redirect'; location?: string; status?: number }
    /** Matches the database lookup only. */
    | { type: 'noDatabases' }
    /** A string `body` is sent as it is, and any other value as JSON. */
    | { type: 'customResponse'; status: number; body?: unknown; headers?: Record<string, string> }
    /** Half of the bytes are sent, then the connection closes. */
    | { type: 'truncatedBody' }
    /** Half of the bytes are sent, and the connection stays open. */
    | { type: 'stalledBody' };

export type Fault = FaultBehavior & RequestMatcher;

/** A TypeError, as `fetch` rejects with after a network failure. */
export function createConnectionError(): TypeError {
    return new TypeError('Network request failed: the fake server closed the connection');
}

export function createHtmlResponse(): Response {
    return new Response('<!doctype html><html lang="pt-BR"><title>Portal</title><h1>Portal corporativo</h1></html>', {
        headers: { 'Content-Type': 'text/html; charset=utf-8' }
    });
}

/** Every matching delay adds to `delayMs`. Of the other faults, the earliest added that matches applies. */
export function consumeFaults(faults: Fault[], request: RecordedRequest) {
    let delayMs = 0;
    let responseFault: Exclude<FaultBehavior, { type: 'delay' }> | undefined;
    for (const fault of faults) {
        if (fault.type === 'delay') {
            delayMs += consumeMatch(fault, request) ? fault.delayMs : 0;
        } else if (!responseFault && (fault.type !== 'noDatabases' || request.path.endsWith('/databases'))) {
            responseFault = consumeMatch(fault, request) ? fault : undefined;
        }
    }
    return { delayMs, responseFault };
}

async function createPartialResponse(response: Response, closesConnection: boolean): Promise<Response> {
    if (!response.body) {
        return response;
    }
    const bytes = new Uint8Array(await response.arrayBuffer());
    const body = new ReadableStream<Uint8Array>(
        {
            start: (controller) => controller.enqueue(bytes.slice(0, Math.floor(bytes.length / 2))),
            pull: (controller) => (closesConnection ? controller.error(createConnectionError()) : undefined)
        },
        { highWaterMark: 0 }
    );
    const partialResponse = new Response(body, response);
    partialResponse.headers.set('Content-Length', String(bytes.length));
    return partialResponse;
}

export async function applyFault(
    fault: Exclude<FaultBehavior, { type: 'delay' }>,
    request: RecordedRequest,
    routeRequest: () => Promise<Response>
): Promise<Response> {
    if (fault.type === 'dropResponse' || ('isApplied' in fault && fault.isApplied)) {
        await routeRequest();
    }
    switch (fault.type) {
        case 'unauthorized':
            return new RejectionError('SESSION_EXPIRED').toResponse(request.headers['accept-language']);
        case 'noResponse':
            return new Promise(() => {});
        case 'dropRequest':
        case 'dropResponse':
            throw createConnectionError();
        case 'serverError':
            return new Response('Internal Server Error', { status: 500 });
        case 'htmlPage':
            return createHtmlResponse();
        case 'redirect':
            return new Response(null, {
                status: fault.status ?? 302,
                headers: { Location: fault.location ?? PORTAL_PATH }
            });
        case 'noDatabases':
            return Response.json([]);
        case 'customResponse': {
            const { status, headers, body } = fault;
            return body === undefined || typeof body === 'string'
                ? new Response(body || null, { status, headers })
                : Response.json(body, { status, headers });
        }
        case 'truncatedBody':
        case 'stalledBody':
            return createPartialResponse(await routeRequest(), fault.type === 'truncatedBody');
    }
}
