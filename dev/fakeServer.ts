import { once } from 'node:events';
import type { ServerResponse } from 'node:http';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';
import { getRequestListener, type HttpBindings } from '@hono/node-server';
import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';

import { loadTlsCredentials } from './server/certificate';
import { createFakeBackend, type FakeBackend, type FakeBackendOptions } from './server/fakeBackend';

export type { Fault } from './server/faults';

export interface FakeServerOptions extends FakeBackendOptions {
    /** 0, the default, picks a free port. */
    port?: number;
}

export interface FakeServer extends Omit<FakeBackend, 'handleRequest'> {
    /** The API address, with the base path. */
    url: string;
    /** The CA certificate that a client must trust, as PEM. */
    certificate: string;
    /** Also ends open connections. Safe to call twice. */
    close(): Promise<void>;
}

/** Flushes each chunk before reading the next. Hono's own writer reads ahead and would discard a truncated body. */
async function writeResponse(response: Response, outgoing: ServerResponse): Promise<void> {
    outgoing.writeHead(response.status, Object.fromEntries(response.headers));
    const reader = response.body?.getReader();
    for (let result = await reader?.read(); result?.value; result = await reader?.read()) {
        const chunk = result.value;
        await new Promise((resolve) => outgoing.write(chunk, resolve));
    }
    outgoing.end();
}

/** Serves a fake finance server over HTTPS on the loopback interface. */
export async function startFakeServer({ port = 0, ...options }: FakeServerOptions = {}): Promise<FakeServer> {
    const { caCertificate, serverCertificate, serverKey } = await loadTlsCredentials();
    const { handleRequest, ...controls } = createFakeBackend(options);
    const listener = getRequestListener(
        async (request, bindings) => {
            const { outgoing } = bindings as HttpBindings;
            try {
                await writeResponse(await handleRequest(request), outgoing);
            } catch {
                outgoing.destroy();
            }
            return RESPONSE_ALREADY_SENT;
        },
        { overrideGlobalObjects: false }
    );
    // Idle connections stay open: closing one as the client reuses it would look like an injected fault.
    const server = createServer({ cert: serverCertificate, key: serverKey, keepAliveTimeout: 0 }, listener);
    // closeAllConnections() misses a socket that is still in its TLS handshake.
    const sockets = new Set<Duplex>();
    server.on('connection', (socket) => {
        sockets.add(socket);
        socket.once('close', () => sockets.delete(socket));
    });
    await once(server.listen(port, '127.0.0.1'), 'listening');

    return {
        ...controls,
        url: `https://localhost:${(server.address() as AddressInfo).port}${options.basePath ?? ''}`,
        certificate: caCertificate,
        close: () =>
            new Promise((resolve) => {
                server.close(() => resolve());
                controls.dropOpenRequests();
                sockets.forEach((socket) => socket.destroy());
            })
    };
}
