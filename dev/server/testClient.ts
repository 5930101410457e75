import { randomUUID } from 'node:crypto';

import { TEST_LOGINS, type TestLogin } from '../testLogins';
import { createFakeBackend, type FakeBackendOptions } from './fakeBackend';
import { COMPANIES, DATABASES, getLocalDate } from './fixtures';

/** A backend with a manual clock and a minimal client, for the fake server's own tests. */
export function createTestClient(options: FakeBackendOptions = {}) {
    const clock = { time: Date.now() };
    const backend = createFakeBackend({ records: {}, getTime: () => clock.time, ...options });
    let accessToken = '';

    async function sendRequest(method: string, path: string, body?: object, headers?: Record<string, string>) {
        const response = await backend.handleRequest(
            new Request(`https://localhost${path}`, {
                method,
                body: JSON.stringify(body),
                headers: {
                    Authorization: `Bearer ${accessToken}`,
                    'X-Company-Id': COMPANIES[0].id,
                    'Idempotency-Key': randomUUID(),
                    ...headers
                }
            })
        );
        const isJson = response.headers.get('Content-Type')?.includes('json');
        const responseBody = await (isJson ? response.json() : response.text());
        accessToken = responseBody.session?.accessToken ?? accessToken;
        return { status: response.status, headers: response.headers, body: responseBody };
    }

    return {
        backend,
        clock,
        sendRequest,
        submitLogin: ({ username, password }: TestLogin = TEST_LOGINS.manager, overrides?: object) =>
            sendRequest('POST', '/login', {
                username,
                password,
                databaseId: DATABASES[0].id,
                deviceName: 'Test phone',
                ...overrides
            }),
        listRecords(path: string, query?: Record<string, string>, headers?: Record<string, string>) {
            const defaultQuery = { from: getLocalDate(-7), to: getLocalDate(), hideClosed: 'false', page: '1' };
            return sendRequest(
                'GET',
                `${path}?${new URLSearchParams({ ...defaultQuery, ...query })}`,
                undefined,
                headers
            );
        }
    };
}

export async function createSignedInClient(options?: FakeBackendOptions) {
    const client = createTestClient(options);
    await client.submitLogin();
    return client;
}

export function createRejection(status: number, code: string) {
    return { status, body: { code } };
}

export type TestClient = ReturnType<typeof createTestClient>;
