import { Agent, fetch } from 'undici';

import { startFakeServer, type FakeServer, type FakeServerOptions } from './fakeServer';
import { DATABASES } from './server/fixtures';

let server: FakeServer;

async function startServer(options?: FakeServerOptions) {
    server = await startFakeServer({ records: {}, ...options });
    const dispatcher = new Agent({ connect: { ca: server.certificate } });
    return (url = `${server.url}/databases`) => fetch(url, { dispatcher });
}

afterEach(() => server.close());

describe('startFakeServer', () => {
    test.each(['localhost', '127.0.0.1'])('serves HTTPS at %s to a client that trusts its CA', async (host) => {
        const fetchUrl = await startServer();
        const response = await fetchUrl(`${server.url.replace('localhost', host)}/databases`);
        expect(await response.json()).toEqual(DATABASES);
    });

    test('is not trusted by default', async () => {
        await startServer();
        await expect(fetch(`${server.url}/databases`)).rejects.toMatchObject({
            cause: { code: 'UNABLE_TO_VERIFY_LEAF_SIGNATURE' }
        });
    });

    test('serves the API under basePath only', async () => {
        const fetchUrl = await startServer({ basePath: '/finance' });
        const { origin } = new URL(server.url);
        expect(server.url).toBe(`${origin}/finance`);
        expect((await fetchUrl()).status).toBe(200);
        expect((await fetchUrl(`${origin}/databases`)).status).toBe(404);
    });

    test('takes the Date header from getTime', async () => {
        const fetchUrl = await startServer({ getTime: () => Date.UTC(2020, 0, 2) });
        expect((await fetchUrl()).headers.get('Date')).toBe('Thu, 02 Jan 2020 00:00:00 GMT');
    });

    test('rejects when the port is in use', async () => {
        await startServer();
        const port = Number(new URL(server.url).port);
        await expect(startFakeServer({ port, records: {} })).rejects.toMatchObject({ code: 'EADDRINUSE' });
    });

    test('closes the socket of a dropped request', async () => {
        const fetchUrl = await startServer();
        server.addFault({ type: 'dropRequest' });
        await expect(fetchUrl()).rejects.toThrow('fetch failed');
    });

    test('redirects to a web page by default', async () => {
        const fetchUrl = await startServer();
        server.addFault({ type: 'redirect' });
        const response = await fetchUrl();
        expect(response.url).toBe(`${server.url}/portal`);
        expect(await response.text()).toContain('<html');
    });

    test('closes the socket after the headers and half of a truncated body', async () => {
        const fetchUrl = await startServer();
        server.addFault({ type: 'truncatedBody' });
        const response = await fetchUrl();
        expect(response.status).toBe(200);
        await expect(response.text()).rejects.toThrow('terminated');
    });

    test('sends half of a stalled body', async () => {
        const fetchUrl = await startServer();
        server.addFault({ type: 'stalledBody' });
        const response = await fetchUrl();
        const chunk = await response.body?.getReader().read();
        expect(chunk?.value).toHaveLength(Math.floor(Number(response.headers.get('Content-Length')) / 2));
    });

    test('ends an unanswered request on close', async () => {
        const fetchUrl = await startServer();
        const hold = server.holdRequests({ stage: 'request' });
        const assertion = expect(fetchUrl()).rejects.toThrow('fetch failed');
        await hold.waitForRequest();
        await server.close();
        await assertion;
    });
});
