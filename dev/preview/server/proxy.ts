import { existsSync, readFileSync } from 'node:fs';
import type { RequestListener } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

import { createNodeFetch } from '../../standIns/nodeFetch';
import { decodeMetadata, encodeMetadata, METADATA_HEADER, type RequestMetadata } from '../protocol';
import { restrictToOwnOrigin } from './originGuard';

export interface ProxyOptions {
    /** The fake server's PEM certificate. */
    certificate: string;
    /** Receives the cause of a failed request, which the app never sees. */
    onProxyFailure?: (url: string, cause: unknown) => void;
}

/** Node ignores NODE_EXTRA_CA_CERTS for a connection with its own `ca`. It warns about a missing file at startup. */
function readExtraCertificates(): string[] {
    const path = process.env.NODE_EXTRA_CA_CERTS;
    return path && existsSync(path) ? [readFileSync(path, 'utf8')] : [];
}

/** Sends the preview's requests to HTTPS servers on loopback. A response without metadata means a network failure. */
export function createProxyListener({ certificate, onProxyFailure }: ProxyOptions): RequestListener {
    const fetchUpstream = createNodeFetch([certificate, ...readExtraCertificates()]);

    return restrictToOwnOrigin(async (request, response) => {
        const abortController = new AbortController();
        const { signal } = abortController;
        response.on('close', () => abortController.abort());

        const { url, method, headers } = decodeMetadata(String(request.headers[METADATA_HEADER])) as RequestMetadata;
        const body = new Uint8Array(await buffer(request));
        const upstreamRequest = new Request(url, { method, headers, body: body.length > 0 ? body : null, signal });
        const upstreamResponse = await fetchUpstream(upstreamRequest).catch((error: Error) => {
            if (!signal.aborted) {
                onProxyFailure?.(url, error.cause);
            }
        });
        if (!upstreamResponse) {
            response.writeHead(204).end();
            return;
        }

        response.writeHead(200, {
            'Content-Type': 'application/octet-stream',
            [METADATA_HEADER]: encodeMetadata({
                url: upstreamResponse.url,
                status: upstreamResponse.status,
                headers: [...upstreamResponse.headers]
            })
        });
        // Chromium resends a POST whose reused connection closes before any response header has arrived.
        await new Promise((resolve) => response.write('', resolve));
        await pipeline(upstreamResponse.body ?? [], response);
    });
}
