import { LOGIN_BODY, NETWORKING_RUNTIMES, setUpApiClient } from '../../tests/support/apiClientFixture';

const ERROR_BODY = { code: 'RATE_LIMITED', message: 'Too many attempts' };
const SERVER_DATE = 'Tue, 10 Mar 2026 12:00:00 GMT';

describe.each(NETWORKING_RUNTIMES)('on %s', (runtime) => {
    const fixture = setUpApiClient(runtime);
    const listTokens = () => fixture.api.listTokens(fixture.connection);
    const submitLogin = () => fixture.api.submitLogin({ ...fixture.connection, accessToken: undefined }, LOGIN_BODY);

    test("builds the request from the runtime's own classes", async () => {
        const fetch = jest.fn(fixture.connection.fetch);
        await fixture.api.listTokens({ ...fixture.connection, fetch });
        const request = fetch.mock.lastCall?.[0];
        expect(request?.url).toBe(`${fixture.server.url}/tokens`);
        expect(request instanceof Request).toBe(runtime === 'Node');
        expect(request?.signal instanceof AbortSignal).toBe(runtime === 'Node');
    });

    test('sends the language, the access token and cache directives, and omits cookies', async () => {
        await listTokens();
        expect(fixture.server.requests[0]?.headers).toMatchObject({
            accept: 'application/json',
            'accept-language': 'pt-BR',
            authorization: `Bearer ${fixture.connection.accessToken}`,
            'cache-control': 'no-cache, no-store'
        });
        expect(fixture.transportRequests[0]?.credentials).toBe('omit');
    });

    test('sends no Authorization header before sign-in', async () => {
        await submitLogin();
        expect(fixture.server.requests[0]?.headers).not.toHaveProperty('authorization');
    });

    test('accepts JSON that starts with a byte order mark', async () => {
        fixture.stubResponse(200, '\uFEFF[]');
        expect(await listTokens()).toEqual({ data: [] });
    });

    test('returns the details of a rejection', async () => {
        const body = { code: 'INVALID_PIN', message: ' PIN inválido ', attemptsRemaining: 2 };
        fixture.stubResponse(422, body, { Date: SERVER_DATE });
        expect((await listTokens()).error).toEqual({
            ...body,
            kind: 'rejected',
            status: 422,
            message: 'PIN inválido',
            serverTime: Date.parse(SERVER_DATE)
        });
    });

    test.each([
        ['30', 30],
        ['Tue, 10 Mar 2026 12:01:30 GMT', 90],
        ['Tue, 10 Mar 2026 11:00:00 GMT', 0],
        ['soon', undefined]
    ])('parses Retry-After "%s" as %s seconds', async (headerValue, retryAfterSeconds) => {
        fixture.stubResponse(429, ERROR_BODY, { 'Retry-After': headerValue, Date: SERVER_DATE });
        expect((await listTokens()).error).toMatchObject({ kind: 'rejected', retryAfterSeconds });
    });

    test.each([ERROR_BODY, '<html></html>', ''])('expires the session on a 401 with body %j', async (body) => {
        fixture.stubResponse(401, body);
        expect((await listTokens()).error).toEqual({ kind: 'sessionExpired' });
    });

    test.each([
        [{ code: 'INVALID_CREDENTIALS', message: 'Wrong password' }, 'INVALID_CREDENTIALS'],
        ['', 'UNAUTHORIZED']
    ])('treats a 401 with body %j as a rejection before sign-in', async (body, code) => {
        fixture.stubResponse(401, body);
        expect((await submitLogin()).error).toMatchObject({ kind: 'rejected', status: 401, code });
    });

    test.each([
        [500, ERROR_BODY],
        [408, ERROR_BODY],
        [403, '<html></html>'],
        [409, { error: 'Conflict' }]
    ])('does not treat a %d with body %j as a rejection', async (status, body) => {
        fixture.stubResponse(status, body);
        expect((await listTokens()).error).toEqual({ kind: 'httpError', status });
    });

    test.each([
        ['<html></html>', false],
        ['[{"id":', false],
        [{ items: [] }, true]
    ])('reports a 200 with body %j as an invalid response', async (body, isJson) => {
        fixture.stubResponse(200, body);
        expect((await listTokens()).error).toEqual({ kind: 'invalidResponse', isJson });
    });

    test.each(['dropRequest', 'dropResponse', 'truncatedBody'] as const)('reports %s as unreachable', async (type) => {
        fixture.server.addFault({ type });
        expect((await listTokens()).error).toEqual({ kind: 'unreachable' });
    });

    test('does not accept a valid response that follows a redirect', async () => {
        const targetUrl = `${fixture.server.url}/login?moved=1`;
        fixture.server.addFault({ type: 'redirect', status: 307, location: targetUrl, count: 1 });
        expect((await submitLogin()).error).toEqual({ kind: 'redirected', targetUrl });
    });

    test('does not expire the session when a redirect drops the Authorization header', async () => {
        const targetUrl = `${fixture.server.url}/tokens?moved=1`;
        fixture.server.addFault({ type: 'redirect', location: targetUrl, count: 1 });
        expect((await listTokens()).error).toEqual({ kind: 'redirected', targetUrl });
    });

    test.each([
        { type: 'dropResponse' },
        { type: 'customResponse', status: 503, headers: { 'Retry-After': '0' } }
    ] as const)('retries no method after fault %j', async (fault) => {
        fixture.server.addFault(fault);
        await listTokens();
        await submitLogin();
        await fixture.api.deleteToken(fixture.connection, 'token-1');
        expect(fixture.server.requests.map(({ method }) => method)).toEqual(['GET', 'POST', 'DELETE']);
    });

    describe('timeout', () => {
        beforeEach(() => void jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));
        afterEach(() => void jest.useRealTimers());

        /** Runs socket I/O and zero-delay timers without advancing the fake clock. */
        async function waitUntil(predicate: () => boolean) {
            const deadline = jest.getRealSystemTime() + 30_000;
            while (!predicate() && jest.getRealSystemTime() < deadline) {
                await new Promise((resolve) => setImmediate(resolve));
                jest.advanceTimersByTime(0);
            }
            expect(predicate()).toBe(true);
        }

        test.each(['noResponse', 'stalledBody'] as const)('aborts the request at 20 seconds on %s', async (type) => {
            fixture.server.addFault({ type });
            const onResult = jest.fn();
            void listTokens().then(onResult);
            await waitUntil(() => fixture.server.requests.length > 0);

            jest.advanceTimersByTime(19_999);
            expect(fixture.transportRequests[0]?.signal.aborted).toBe(false);
            jest.advanceTimersByTime(1);
            expect(fixture.transportRequests[0]?.signal.aborted).toBe(true);

            await waitUntil(() => onResult.mock.calls.length > 0);
            expect(onResult).toHaveBeenCalledWith({ error: { kind: 'timeout' } });
            expect(fixture.server.requests).toHaveLength(1);
        });

        test('is canceled once the response has been read', async () => {
            const onResult = jest.fn();
            void listTokens().then(onResult);
            await waitUntil(() => onResult.mock.calls.length > 0);
            expect(jest.getTimerCount()).toBe(0);
        });
    });
});
