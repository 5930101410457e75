import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import http, { type IncomingMessage, type RequestListener } from 'node:http';
import https from 'node:https';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { generate } from 'selfsigned';

import { encodeMetadata, METADATA_HEADER } from '../protocol';
import { createProxyFetch } from '../proxyFetch';
import { createProxyListener } from './proxy';

const NETWORK_ERROR = 'Network request failed';

function generateCredentials(commonName: string) {
    return generate([{ name: 'commonName', value: commonName }], {
        keyType: 'ec',
        algorithm: 'sha256',
        extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }]
    });
}

const trustedCredentials = generateCredentials('trusted');
const otherCredentials = generateCredentials('other');
const cleanupCallbacks: (() => void)[] = [];

afterEach(() => cleanupCallbacks.splice(0).forEach((callback) => callback()));

async function listenOnLoopback(server: http.Server): Promise<string> {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    cleanupCallbacks.push(() => server.close().closeAllConnections());
    return `127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** Redirects when the query has `location`. Otherwise echoes the request. */
const echoRequest: RequestListener = async (request, response) => {
    const query = new URLSearchParams(request.url?.split('?')[1]);
    const location = query.get('location');
    response.writeHead(Number(query.get('status') ?? 200), location ? { location } : { 'Retry-After': '7' });
    response.end(JSON.stringify({ method: request.method, headers: request.headers, body: await text(request) }));
};

async function startUpstream(listener = echoRequest, credentials = trustedCredentials) {
    const { cert, private: key } = await credentials;
    return `https://${await listenOnLoopback(https.createServer({ cert, key }, listener))}`;
}

async function startProxy() {
    const listener = createProxyListener({ certificate: (await trustedCredentials).cert });
    const origin = `http://${await listenOnLoopback(http.createServer(listener))}`;
    const proxyFetch = createProxyFetch((init) => fetch(origin, { ...init, headers: { ...init.headers, origin } }));
    return { origin, fetch: (url: string, init?: RequestInit) => proxyFetch(new Request(url, init)) };
}

let proxy: Awaited<ReturnType<typeof startProxy>>;

beforeEach(async () => {
    proxy = await startProxy();
});

describe('forwarding', () => {
    test("sends the request's method, body and own headers only", async () => {
        const init = { method: 'DELETE', headers: { Authorization: 'Bearer abc' }, body: 'cobrança' };
        const echo = await (await proxy.fetch(await startUpstream(), init)).json();

        expect(echo).toMatchObject({ method: 'DELETE', headers: { authorization: 'Bearer abc' }, body: 'cobrança' });
        expect(echo.headers).not.toHaveProperty('origin');
    });

    test.each([200, 204, 401, 503])('returns the status, headers and URL of a %d response', async (status) => {
        const url = `${await startUpstream()}/a%2Fb?status=${status}&text=A%26B%20%232`;
        const response = await proxy.fetch(url);

        expect([response.status, response.headers.get('Retry-After'), response.url]).toEqual([status, '7', url]);
    });

    test.each([
        [302, { method: 'GET', body: '' }],
        [307, { method: 'POST', body: 'payload' }]
    ])('follows a %d redirect of a POST', async (status, expectedEcho) => {
        const url = await startUpstream();
        const response = await proxy.fetch(`${url}/?status=${status}&location=/b`, { method: 'POST', body: 'payload' });

        expect(response.url).toBe(`${url}/b`);
        expect(await response.json()).toMatchObject(expectedEcho);
    });

    test('closes the upstream connection when the request is aborted', async () => {
        const abortController = new AbortController();
        let upstreamClosed: Promise<unknown> | undefined;
        const url = await startUpstream((_request, response) => {
            upstreamClosed = once(response, 'close');
            abortController.abort();
        });

        await expect(proxy.fetch(url, { signal: abortController.signal })).rejects.toHaveProperty('name', 'AbortError');
        await expect(upstreamClosed).resolves.toBeDefined();
    });
});

describe('failures', () => {
    test.each<[string, RequestListener]>([
        ['a dropped connection', (request) => request.socket.destroy()],
        ['a redirect loop', (_request, response) => response.writeHead(302, { location: '/' }).end()]
    ])('reports %s as a network error', async (_name, listener) => {
        await expect(proxy.fetch(await startUpstream(listener))).rejects.toThrow(NETWORK_ERROR);
    });

    test('fails the body of a truncated response', async () => {
        const url = await startUpstream((_request, response) => {
            response.writeHead(200, { 'Content-Length': 100 }).write('partial', () => response.destroy());
        });

        await expect(proxy.fetch(url).then((response) => response.text())).rejects.toHaveProperty('name', 'TypeError');
    });
});

describe('guards', () => {
    test.each([
        ['no Origin', {}],
        ['another site', { origin: 'https://site.example' }],
        ['another loopback port', { origin: 'http://127.0.0.1:1' }],
        ['a non-loopback Host', { origin: 'http://site.example', host: 'site.example' }]
    ])('refuses a request with %s', async (_name, originHeaders) => {
        const listener = jest.fn(echoRequest);
        const metadata = encodeMetadata({ url: await startUpstream(listener), method: 'GET', headers: [] });
        const headers = { ...originHeaders, [METADATA_HEADER]: metadata };
        const response = await new Promise<IncomingMessage>((resolve) => {
            http.request(proxy.origin, { method: 'POST', headers }, resolve).end();
        });

        expect(response.resume().statusCode).toBe(403);
        expect(listener).not.toHaveBeenCalled();
    });

    test.each(['directly', 'through a redirect'])('refuses plain HTTP reached %s', async (route) => {
        const listener = jest.fn(echoRequest);
        const httpUrl = `http://${await listenOnLoopback(http.createServer(listener))}`;
        const url = route === 'directly' ? httpUrl : `${await startUpstream()}/?status=302&location=${httpUrl}`;

        await expect(proxy.fetch(url)).rejects.toThrow(NETWORK_ERROR);
        expect(listener).not.toHaveBeenCalled();
    });

    test('refuses an untrusted certificate', async () => {
        await expect(proxy.fetch(await startUpstream(echoRequest, otherCredentials))).rejects.toThrow(NETWORK_ERROR);
    });

    test("trusts NODE_EXTRA_CA_CERTS as well as the fake server's certificate", async () => {
        const directory = mkdtempSync(path.join(tmpdir(), 'rubrica-'));
        const certificatePath = path.join(directory, 'extra.pem');
        writeFileSync(certificatePath, (await otherCredentials).cert);
        const environment = jest.replaceProperty(process, 'env', {
            ...process.env,
            NODE_EXTRA_CA_CERTS: certificatePath
        });
        cleanupCallbacks.push(environment.restore, () => rmSync(directory, { recursive: true }));
        proxy = await startProxy();

        expect((await proxy.fetch(await startUpstream(echoRequest, otherCredentials))).status).toBe(200);
        expect((await proxy.fetch(await startUpstream())).status).toBe(200);
    });
});
