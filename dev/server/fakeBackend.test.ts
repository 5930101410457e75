import { setImmediate } from 'node:timers/promises';

import type { Fault } from './faults';
import { createSpbTransfer } from './fixtures';
import { createSignedInClient, type TestClient } from './testClient';

const transfer = createSpbTransfer({ id: '1', amountCents: 500 });

let client: TestClient;
let backend: TestClient['backend'];

beforeEach(async () => {
    client = await createSignedInClient({ records: { spb: [transfer] } });
    backend = client.backend;
});

afterEach(() => {
    jest.useRealTimers();
});

const approveTransfer = () => client.sendRequest('POST', '/spb/1/approve?a=b', { expectedAmountCents: 500 });
const listDatabases = () => client.sendRequest('GET', '/databases');

describe('faults', () => {
    test.each<[Fault, number | 'dropped', number]>([
        [{ type: 'unauthorized' }, 401, 0],
        [{ type: 'dropRequest' }, 'dropped', 0],
        [{ type: 'dropResponse' }, 'dropped', 1],
        [{ type: 'serverError' }, 500, 0],
        [{ type: 'serverError', isApplied: true }, 500, 1],
        [{ type: 'htmlPage' }, 200, 0],
        [{ type: 'htmlPage', isApplied: true }, 200, 1],
        [{ type: 'redirect', status: 307 }, 307, 0],
        [{ type: 'customResponse', status: 408 }, 408, 0],
        [{ type: 'truncatedBody' }, 'dropped', 1],
        [{ type: 'noDatabases' }, 200, 1],
        [{ type: 'serverError', method: 'GET' }, 200, 1],
        [{ type: 'serverError', path: /spb$/ }, 200, 1],
        [{ type: 'serverError', path: 'approve' }, 500, 0]
    ])('%j gives an approval the outcome %p and applies it %d times', async (fault, expectedOutcome, expectedCount) => {
        backend.addFault(fault);
        const outcome = await approveTransfer().then(
            ({ status }) => status,
            () => 'dropped'
        );
        expect([outcome, backend.appliedActions.length]).toEqual([expectedOutcome, expectedCount]);
    });

    test('ends after count requests', async () => {
        backend.addFault({ type: 'serverError', count: 2 });
        const responses = await Promise.all([listDatabases(), listDatabases(), listDatabases()]);
        expect(responses.map(({ status }) => status)).toEqual([500, 500, 200]);
    });

    test('lasts until clearFaults without a count', async () => {
        backend.addFault({ type: 'noDatabases' });
        await listDatabases();
        expect((await listDatabases()).body).toHaveLength(0);
        backend.clearFaults();
        expect((await listDatabases()).body).toHaveLength(3);
    });

    test('applies a delayed request after delayMs', async () => {
        jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
        backend.addFault({ type: 'delay', delayMs: 30_000 });
        const response = approveTransfer();
        await jest.advanceTimersByTimeAsync(29_999);
        expect(backend.appliedActions).toHaveLength(0);
        await jest.advanceTimersByTimeAsync(1);
        expect((await response).status).toBe(200);
    });

    test('leaves a noResponse request open until its signal aborts', async () => {
        backend.addFault({ type: 'noResponse' });
        const abortController = new AbortController();
        const response = backend.handleRequest(
            new Request('https://localhost/databases', { signal: abortController.signal })
        );
        await setImmediate();
        abortController.abort();
        await expect(response).rejects.toMatchObject({ name: 'AbortError' });
    });
});

describe('holdRequests', () => {
    test.each([
        ['request', 0],
        ['response', 1]
    ] as const)('pauses at the %s stage with %d applied actions', async (stage, expectedCount) => {
        const hold = backend.holdRequests({ path: '/approve', stage });
        const response = approveTransfer();
        await hold.waitForRequest();
        expect(await Promise.race([response, setImmediate('pending')])).toBe('pending');
        expect(backend.appliedActions).toHaveLength(expectedCount);
        hold.release();
        expect((await response).body.status).toBe('approved');
    });

    test('delivers a held response as it was when handled', async () => {
        const hold = backend.holdRequests({ stage: 'response', count: 1 });
        const staleResponse = client.listRecords('/spb');
        await hold.waitForRequest();
        await approveTransfer();
        hold.release();
        expect((await staleResponse).body.items).toEqual([transfer]);
    });
});

describe('createFakeBackend', () => {
    test('records each request', async () => {
        await approveTransfer();
        expect(backend.requests.at(-1)).toMatchObject({
            method: 'POST',
            path: '/spb/1/approve',
            query: { a: 'b' },
            headers: { 'x-company-id': transfer.companyId },
            body: { expectedAmountCents: 500 }
        });
    });

    test('returns to its initial state on reset', async () => {
        await approveTransfer();
        backend.addFault({ type: 'serverError' });
        backend.reset();
        expect([backend.requests, backend.appliedActions, backend.getRecords().spb[0]?.status]).toEqual([
            [],
            [],
            'pending'
        ]);
        expect((await approveTransfer()).status).toBe(401);
    });

    test('never applies a held request that was dropped', async () => {
        const hold = backend.holdRequests({ stage: 'request' });
        const response = approveTransfer();
        await hold.waitForRequest();
        backend.dropOpenRequests();
        hold.release();
        await expect(response).rejects.toThrow('Network request failed');
        expect((await client.listRecords('/spb')).body.items).toEqual([transfer]);
    });
});
