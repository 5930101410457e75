import { createFetchError, createResponse } from '../standIns/fetchResults';
import { decodeMetadata, encodeMetadata, METADATA_HEADER, type ResponseMetadata } from './protocol';

/** `sendToProxy` performs an HTTP request to the proxy's path. */
export function createProxyFetch(sendToProxy: (init: RequestInit) => Promise<Response>) {
    return async (request: Request): Promise<Response> => {
        const { url, method, signal } = request;
        const proxyResponse = await sendToProxy({
            method: 'POST',
            headers: { [METADATA_HEADER]: encodeMetadata({ url, method, headers: [...request.headers] }) },
            body: await request.arrayBuffer(),
            signal
        });
        const headerValue = proxyResponse.headers.get(METADATA_HEADER);
        if (headerValue === null) {
            throw createFetchError(request.signal);
        }
        const metadata = decodeMetadata(headerValue) as ResponseMetadata;
        return createResponse(proxyResponse.body, { ...metadata, headers: new Headers(metadata.headers) });
    };
}
