import { REQUEST_TIMEOUT_MS } from '@/constants/limits';
import { selectLatestRecord } from '@/redux/records/trackedRecordsSlice';
import { signOut, switchCompany } from '@/redux/session/sessionLifecycle';
import type { Fault } from '../../../dev/fakeServer';
import { COMPANIES } from '../../../dev/server/fixtures';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { startApprovalScenario } from '../../../tests/support/actionScenario';
import { signInStore } from '../../../tests/support/startStore';
import { advanceClock } from '../../../tests/support/testEnvironment';

async function startHeldApproval() {
    const app = await startApprovalScenario();
    const hold = app.server.holdRequests({ path: '/approve', stage: 'response' });
    const outcome = app.approveTransfer();
    await hold.waitForRequest();
    function finishApproval() {
        hold.release();
        return outcome;
    }
    return { ...app, outcome, finishApproval };
}

describe('sending', () => {
    test('a double tap sends one request', async () => {
        const app = await startApprovalScenario();
        const outcomes = await Promise.all([app.approveTransfer(), app.approveTransfer()]);
        expect(outcomes.map(({ kind }) => kind)).toEqual(['accepted', 'notSent']);
        expect(app.getApprovalRequests()).toHaveLength(1);
    });

    test('a tap after the approval succeeded sends nothing', async () => {
        const app = await startApprovalScenario();
        await app.approveTransfer();
        await app.approveTransfer();
        expect(app.getApprovalRequests()).toHaveLength(1);
    });

    test.each([{ amountCents: 1 }, { account: '999-9' }, { beneficiaryName: 'Other' }, { status: 'canceled' }])(
        'nothing is sent once a read shows %j',
        async (changes) => {
            const app = await startApprovalScenario();
            Object.assign(app.serverTransfer, changes);
            await app.refetchTransfer();
            expect(await app.approveTransfer()).toEqual({ kind: 'notSent', reason: 'unavailable' });
            expect(app.getApprovalRequests()).toEqual([]);
        }
    );

    test('an action attempted offline is not sent when the connection returns', async () => {
        const app = await startApprovalScenario();
        app.services.network.setConnected(false);
        await app.approveTransfer();
        app.services.network.setConnected(true);
        await app.refetchTransfer();
        expect(app.getApprovalRequests()).toEqual([]);
    });

    test('a 2xx that leaves the record pending withholds the action, after a restart too', async () => {
        const app = await startApprovalScenario();
        app.server.addFault({ type: 'customResponse', path: '/approve', status: 200, body: app.serverTransfer });
        expect(await app.approveTransfer()).toMatchObject({ kind: 'accepted', record: { status: 'pending' } });
        expect(app.getLastNotice()?.type).toBe('warning');
        expect(app.getAvailability()).toBe('withheld');
        expect((await app.restart()).getAvailability()).toBe('withheld');
    });

    test('there is no optimistic update', async () => {
        const app = await startHeldApproval();
        expect(selectLatestRecord(app.getState(), app.transfer).status).toBe('pending');
        expect(app.getState().notices).toEqual([]);
    });
});

describe('the stored UnconfirmedAction', () => {
    test('holds only the scope, date, idempotency key and time while the request is in flight', async () => {
        const app = await startHeldApproval();
        const [[key, text]] = app.getStoredActions();
        expect(key).toBe(
            `unconfirmedAction:${JSON.stringify([app.server.url, 'aurora_prod', 'alimentos', 'spb', app.transfer.id])}`
        );
        expect(JSON.parse(text).value).toEqual({
            date: '2027-01-11',
            idempotencyKey: app.getApprovalRequests()[0].headers['idempotency-key'],
            sentAt: expect.any(Number)
        });
    });

    test('is removed after a definite response', async () => {
        const app = await startApprovalScenario();
        await app.approveTransfer();
        expect(app.getStoredActions()).toEqual([]);
    });

    test('must be written for the request to leave', async () => {
        const app = await startApprovalScenario();
        app.services.storage.setFailure({ operation: 'write' });
        await app.approveTransfer();
        expect(app.getApprovalRequests()).toEqual([]);
        expect(app.getLastNotice()).toMatchObject({
            type: 'error',
            message: expect.stringMatching(/^Nothing was sent/)
        });
        expect(app.getAvailability()).toBe('available');
    });

    test('does not lead to a request when the app was suspended during its write', async () => {
        const app = await startApprovalScenario();
        const outcome = app.approveTransfer();
        advanceClock(60_000);
        expect(await outcome).toMatchObject({ kind: 'notSent' });
        expect(app.getApprovalRequests()).toEqual([]);
    });
});

describe('a definite response', () => {
    test.each([
        ['approved', 'success'],
        ['sent', 'success'],
        ['completed', 'success'],
        ['pending', 'warning'],
        ['on_hold', 'warning'],
        ['error', 'error']
    ])('with status %s is reported as %s', async (status, expectedType) => {
        const app = await startApprovalScenario();
        app.server.addFault({
            type: 'customResponse',
            path: '/approve',
            status: 200,
            body: { ...app.serverTransfer, status }
        });
        await app.approveTransfer();
        expect(app.getLastNotice()?.type).toBe(expectedType);
    });

    test('"Already approved" is a warning', async () => {
        const app = await startApprovalScenario();
        app.serverTransfer.status = 'approved';
        await app.approveTransfer();
        expect(app.getLastNotice()).toMatchObject({ type: 'warning', message: 'Already approved' });
    });

    test("a rejection is an error with the server's message", async () => {
        const app = await startApprovalScenario();
        app.server.updateUser('manager', { permissions: ['spb.view'] });
        await app.approveTransfer();
        expect(app.getLastNotice()).toMatchObject({ type: 'error', message: 'Your profile does not allow this.' });
    });

    test('a 401 ends the session and leaves nothing unconfirmed', async () => {
        const app = await startApprovalScenario();
        app.server.expireSessions();
        await app.approveTransfer();
        expect(app.getState().session).toBeNull();
        expect(app.getStoredActions()).toEqual([]);
    });
});

describe('an unknown outcome', () => {
    const errorBody = { code: 'FAILED', message: 'Failed' };

    test.each<Fault>([
        { type: 'dropRequest' },
        { type: 'htmlPage' },
        { type: 'redirect' },
        { type: 'customResponse', status: 500, body: errorBody },
        { type: 'customResponse', status: 408, body: errorBody },
        { type: 'customResponse', status: 403, body: 'Forbidden' },
        { type: 'customResponse', status: 200, body: { id: 'another-id', status: 'approved' } }
    ])('follows %j', async (fault) => {
        const app = await startApprovalScenario();
        app.server.addFault({ ...fault, path: '/approve' });
        expect(await app.approveTransfer()).toEqual({ kind: 'unconfirmed' });
        expect(app.getLastNotice()?.type).toBe('warning');
        expect(app.getAvailability()).toBe('withheld');
    });

    test('follows a timeout', async () => {
        const app = await startHeldApproval();
        jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
        expect(await app.outcome).toEqual({ kind: 'unconfirmed' });
    });
});

describe('a stale response', () => {
    test("after a company switch is reported with the company's name", async () => {
        const app = await startHeldApproval();
        app.dispatch(switchCompany(COMPANIES[1].id));
        await app.finishApproval();
        expect(app.getLastNotice()?.message).toBe('Aurora Alimentos: R$\u00A01.500,00 to Moinho approved');
    });

    test('after another user signed in shows them nothing', async () => {
        const app = await startHeldApproval();
        await app.dispatch(signOut());
        await signInStore(app.dispatch, TEST_LOGINS.guest);
        await app.finishApproval();
        expect(JSON.stringify(app.getState())).not.toContain('Moinho');
    });

    test('to a read does not undo an approval', async () => {
        const app = await startApprovalScenario();
        const hold = app.server.holdRequests({ method: 'GET', stage: 'response', count: 1 });
        const staleRead = app.refetchTransfer();
        await hold.waitForRequest();
        await app.approveTransfer();
        hold.release();
        await staleRead;
        expect(selectLatestRecord(app.getState(), app.transfer).status).toBe('approved');
    });
});
