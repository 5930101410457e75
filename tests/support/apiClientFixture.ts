import type { Connection } from '@/api/request';
import { startFakeServer, type FakeServer } from '../../dev/fakeServer';
import { DATABASES } from '../../dev/server/fixtures';
import { createNodeFetch } from '../../dev/standIns/nodeFetch';
import { TEST_LOGINS } from '../../dev/testLogins';
import { installReactNativeNetworking } from './reactNativeNetworking';

export const NETWORKING_RUNTIMES = ['Node', 'React Native'] as const;

export const LOGIN_BODY = {
    username: TEST_LOGINS.manager.username,
    password: TEST_LOGINS.manager.password,
    databaseId: DATABASES[0].id,
    deviceName: 'Test phone'
};

type ApiClient = typeof import('@/api/accountEndpoints') & typeof import('@/api/recordEndpoints');
type RunInRuntime = <Result>(callback: () => Result) => Result;

interface ApiClientFixture {
    api: ApiClient;
    server: FakeServer;
    /** Signed in as `TEST_LOGINS.manager`. */
    connection: Connection;
    /** The requests that reached the socket layer, below any polyfill. */
    transportRequests: Request[];
    /** Answers every later request with this response. */
    stubResponse: (status: number, body?: unknown, headers?: Record<string, string>) => void;
}

/** ky detects the runtime's features when it loads, so each runtime gets its own copy of the modules. */
function loadApiClient(runInRuntime: RunInRuntime): ApiClient {
    let endpoints: Record<string, (...args: unknown[]) => unknown> = {};
    runInRuntime(() =>
        jest.isolateModules(() => {
            endpoints = {
                ...jest.requireActual('../../src/api/accountEndpoints'),
                ...jest.requireActual('../../src/api/recordEndpoints')
            };
        })
    );
    const boundEndpoints = Object.entries(endpoints).map(([name, endpoint]) => [
        name,
        (...args: unknown[]) => runInRuntime(() => endpoint(...args))
    ]);
    return Object.fromEntries(boundEndpoints);
}

/** Registers Jest hooks that populate the returned fixture before each test. */
export function setUpApiClient(runtime: (typeof NETWORKING_RUNTIMES)[number]): ApiClientFixture {
    const fixture = {} as ApiClientFixture;
    let runtimeFetch: Connection['fetch'];

    beforeAll(async () => {
        const server = await startFakeServer({ basePath: '/finance/api', records: {} });
        const nodeFetch = createNodeFetch(server.certificate);
        const transport = (request: Request) => {
            fixture.transportRequests.push(request);
            return nodeFetch(request);
        };
        const isNode = runtime === 'Node';
        runtimeFetch = isNode ? transport : (request) => globalThis.fetch(request);
        fixture.api = loadApiClient(isNode ? (callback) => callback() : installReactNativeNetworking(transport));
        fixture.server = server;
        fixture.stubResponse = (status, body, headers) =>
            server.addFault({ type: 'customResponse', status, body, headers });
    });

    beforeEach(async () => {
        const connection = { fetch: runtimeFetch, apiUrl: fixture.server.url, language: 'pt-BR' };
        fixture.server.reset();
        fixture.transportRequests = [];
        const { data, error } = await fixture.api.submitLogin(connection, LOGIN_BODY);
        if (!data || !('session' in data)) {
            throw new Error(`Expected a session from POST /login, received ${JSON.stringify(data ?? error)}`);
        }
        fixture.connection = { ...connection, accessToken: data.session.accessToken };
        fixture.server.requests.length = 0;
        fixture.transportRequests.length = 0;
    });

    afterAll(() => fixture.server.close());

    return fixture;
}
