import type { PixTransfer } from '@/api/schemas';
import { PIX_SYNC_COOLDOWN_MS } from '@/constants/limits';
import { refetchRecord } from '@/redux/records/recordRefetch';
import { selectLatestRecord } from '@/redux/records/trackedRecordsSlice';
import { signOut, switchCompany } from '@/redux/session/sessionLifecycle';
import { COMPANIES, createPixTransfer } from '../../../dev/server/fixtures';
import type { PixTransfer as WirePixTransfer } from '../../../dev/server/wireTypes';
import { TEST_LOGINS, type TestLogin } from '../../../dev/testLogins';
import { startStore } from '../../../tests/support/startStore';
import { advanceClock, getRequests, waitForTimers } from '../../../tests/support/testEnvironment';
import { payPixTransfer } from './payPixTransfer';
import { syncPixTransfer } from './syncPixTransfer';

const { pin: VALID_PIN } = TEST_LOGINS.manager;
const SUBJECT = 'PIX of R$\u00A072,00 to Nuvem';
const SYNC_INCOMPLETE = 'Could not sync with the bank. The payment itself is not affected.';

async function startWithTransfer(status: WirePixTransfer['status'], login?: TestLogin) {
    const fixture = createPixTransfer({ receiverName: 'Nuvem', amountCents: 7_200, status });
    const app = await startStore({ records: { pix: [fixture] }, login });
    const transfer: PixTransfer = { ...fixture, recordType: 'pix', status: status as PixTransfer['status'] };
    await app.dispatch(refetchRecord(transfer));
    return {
        ...app,
        transfer,
        payTransfer: (pin: string) => app.dispatch(payPixTransfer(transfer, pin)),
        syncTransfer: () => app.dispatch(syncPixTransfer(transfer)),
        markPaidOnServer: () => app.server.getRecords().pix.forEach((record) => (record.status = 'paid')),
        getStatus: () => selectLatestRecord(app.getState(), transfer).status,
        getNotices: () => app.getState().notices.map(({ type, message }) => [type, message]),
        getSyncCount: () => getRequests(app.server, '/sync').length
    };
}

describe('payPixTransfer', () => {
    test.each([
        ['paid', 'success', 'R$\u00A072,00 paid to Nuvem'],
        ['processing', 'warning', `The ${SUBJECT} is now processing`],
        ['failed', 'error', `The ${SUBJECT} failed`]
    ] as const)('reports the result %s as %s', async (result, expectedType, expectedMessage) => {
        const app = await startWithTransfer('pending');
        app.server.setNextPixResult(result);
        await app.payTransfer(VALID_PIN);
        expect(app.getStatus()).toBe(result);
        expect(app.getNotices()).toEqual([[expectedType, expectedMessage]]);
    });

    test.each([
        [undefined, 'Wrong'],
        [1, 'Wrong\n1 attempt left'],
        [0, 'Wrong\nAsk your system administrator to unlock your PIN.']
    ])('words INVALID_PIN with attemptsRemaining %p', async (attemptsRemaining, expectedMessage) => {
        const app = await startWithTransfer('pending');
        const body = { code: 'INVALID_PIN', message: 'Wrong', attemptsRemaining };
        app.server.addFault({ type: 'customResponse', path: '/pay', status: 422, body });
        await app.payTransfer('1111');
        expect(app.getNotices()).toEqual([['error', expectedMessage]]);
    });

    test('keeps the PIN out of the state and of storage', async () => {
        const app = await startWithTransfer('pending');
        app.server.addFault({ type: 'dropRequest', path: '/pay' });
        expect(await app.payTransfer('907153')).toEqual({ kind: 'unconfirmed' });
        await waitForTimers();
        const { storage, secureStorage } = app.services;
        const contents = JSON.stringify([app.getState(), storage.getEntries(), secureStorage.getEntries()]);
        expect(contents).toContain('unconfirmedAction:');
        expect(contents).not.toContain('907153');
    });

    test('shows no PIN rejection that arrives after logout', async () => {
        const app = await startWithTransfer('pending');
        const hold = app.server.holdRequests({ path: '/pay', stage: 'response' });
        const payment = app.payTransfer('1111');
        await hold.waitForRequest();
        await app.dispatch(signOut());
        hold.release();
        expect(await payment).toMatchObject({ kind: 'rejected' });
        expect(app.getNotices()).toEqual([]);
    });
});

describe('syncPixTransfer', () => {
    test.each([
        ['processing', 'paid', 'success', `The ${SUBJECT} is now paid`],
        ['processing', 'failed', 'error', `The ${SUBJECT} failed`],
        ['processing', 'processing', 'warning', `No change: the ${SUBJECT} still shows as processing`],
        ['failed', 'failed', 'error', `No change: the ${SUBJECT} still shows as failed`]
    ] as const)('reports %s to %s as %s', async (status, result, expectedType, expectedMessage) => {
        const app = await startWithTransfer(status);
        app.server.setNextPixResult(result);
        await app.syncTransfer();
        expect(app.getStatus()).toBe(result);
        expect(app.getNotices()).toEqual([[expectedType, expectedMessage]]);
    });

    test.each([
        ['pending', 'manager'],
        ['paid', 'manager'],
        ['canceled', 'manager'],
        ['processing', 'viewer']
    ] as const)('sends nothing for a %s transfer as the %s', async (status, username) => {
        const app = await startWithTransfer(status, TEST_LOGINS[username]);
        await app.syncTransfer();
        expect(app.getSyncCount()).toBe(0);
    });

    test.each([
        [PIX_SYNC_COOLDOWN_MS - 1, 1],
        [PIX_SYNC_COOLDOWN_MS, 2],
        [-3_600_000, 2]
    ])('two syncs %i ms apart send %i in total', async (intervalMs, expectedCount) => {
        const app = await startWithTransfer('processing');
        let time = Date.now();
        app.services.clock.getTime = () => time;
        app.server.setNextPixResult('processing');
        await app.syncTransfer();
        time += intervalMs;
        await app.syncTransfer();
        expect(app.getSyncCount()).toBe(expectedCount);
    });

    test('sends nothing while the previous sync is in flight, even after the cooldown', async () => {
        const app = await startWithTransfer('processing');
        const firstSync = app.syncTransfer();
        advanceClock(PIX_SYNC_COOLDOWN_MS);
        await Promise.all([firstSync, app.syncTransfer()]);
        expect(app.getSyncCount()).toBe(1);
    });

    test('extends the cooldown to the Retry-After of a 429', async () => {
        const app = await startWithTransfer('processing');
        const body = { code: 'RATE_LIMITED', message: 'Slow down.' };
        app.server.addFault({ type: 'customResponse', status: 429, body, headers: { 'Retry-After': '120' } });
        await app.syncTransfer();
        advanceClock(60_000);
        await app.syncTransfer();
        expect(app.getSyncCount()).toBe(1);
        expect(app.getNotices()).toEqual([['error', `${SYNC_INCOMPLETE}\nSlow down.`]]);
    });

    test.each(['dropResponse', 'serverError', 'htmlPage'] as const)(
        'warns and keeps the status on %s',
        async (type) => {
            const app = await startWithTransfer('processing');
            app.server.addFault({ type, path: '/sync' });
            await app.syncTransfer();
            expect(app.getStatus()).toBe('processing');
            expect(app.getNotices()).toEqual([['warning', expect.stringContaining(SYNC_INCOMPLETE)]]);
        }
    );

    test('reports the new status when the transfer was paid meanwhile', async () => {
        const app = await startWithTransfer('processing');
        app.markPaidOnServer();
        await app.syncTransfer();
        expect(app.getNotices()).toEqual([['success', `The ${SUBJECT} is now paid`]]);
    });

    test('a stale response does not turn a paid transfer back into a processing one', async () => {
        const app = await startWithTransfer('processing');
        const hold = app.server.holdRequests({ path: '/sync', stage: 'response' });
        app.server.setNextPixResult('processing');
        const sync = app.syncTransfer();
        await hold.waitForRequest();
        app.markPaidOnServer();
        await app.dispatch(refetchRecord(app.transfer));
        hold.release();
        await sync;
        expect(app.getStatus()).toBe('paid');
    });

    test('names the company when the result arrives after a company switch', async () => {
        const app = await startWithTransfer('processing');
        const sync = app.syncTransfer();
        app.dispatch(switchCompany(COMPANIES[1].id));
        await sync;
        expect(app.getNotices()).toEqual([['success', `Aurora Alimentos: The ${SUBJECT} is now paid`]]);
    });

    test('a 401 shows only the session notice', async () => {
        const app = await startWithTransfer('processing');
        app.server.expireSessions();
        await app.syncTransfer();
        expect(app.getNotices()).toEqual([['warning', 'Session expired']]);
    });
});
