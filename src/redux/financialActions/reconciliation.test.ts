import { POLL_INTERVAL_MS, UNCONFIRMED_ACTION_HOLD_MS } from '@/constants/limits';
import { signOut } from '@/redux/session/sessionLifecycle';
import { saveServerConfig } from '@/redux/settings/settingsThunks';
import { DATABASES } from '../../../dev/server/fixtures';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { startApprovalScenario, startUnconfirmedScenario } from '../../../tests/support/actionScenario';
import { signInStore } from '../../../tests/support/startStore';
import { advanceClock, waitUntil } from '../../../tests/support/testEnvironment';

async function startRetryableScenario() {
    const app = await startUnconfirmedScenario();
    advanceClock(UNCONFIRMED_ACTION_HOLD_MS);
    await app.refetchTransfer();
    return app;
}

describe('an unconfirmed action stays withheld', () => {
    test('after a restart', async () => {
        const app = await (await startUnconfirmedScenario()).restart();
        await app.refetchTransfer();
        expect(app.getAvailability()).toBe('withheld');
    });

    test('after a restart before the response', async () => {
        const app = await startApprovalScenario();
        const hold = app.server.holdRequests({ path: '/approve', stage: 'request' });
        void app.approveTransfer();
        await hold.waitForRequest();
        expect((await app.restart()).getAvailability()).toBe('withheld');
    });

    test('when its stored value is corrupt', async () => {
        const app = await startUnconfirmedScenario();
        await app.services.storage.setItem(app.getStoredActions()[0][0], '{"version":');
        expect((await app.restart()).getAvailability()).toBe('withheld');
    });

    test('for another user', async () => {
        const app = await startUnconfirmedScenario();
        await app.dispatch(signOut());
        await signInStore(app.dispatch, TEST_LOGINS.approver);
        expect(app.getAvailability()).toBe('withheld');
    });

    test('only in its own database, across a change of database', async () => {
        const app = await startUnconfirmedScenario();
        const availabilities = [];
        for (const database of [DATABASES[1], DATABASES[0]]) {
            await app.dispatch(saveServerConfig(app.server.url, database));
            await signInStore(app.dispatch, TEST_LOGINS.manager);
            availabilities.push(app.getAvailability());
        }
        expect(availabilities).toEqual(['available', 'withheld']);
    });

    test('after an unchanged read that began within the hold and ended after it', async () => {
        const app = await startUnconfirmedScenario();
        const read = app.refetchTransfer();
        advanceClock(UNCONFIRMED_ACTION_HOLD_MS);
        await read;
        expect(app.getAvailability()).toBe('withheld');
    });
});

describe('a read that shows a changed status', () => {
    test('follows a dropped response at once and reports the state', async () => {
        const app = await startApprovalScenario();
        app.server.addFault({ type: 'dropResponse', path: '/approve' });
        await app.approveTransfer();
        await waitUntil(() =>
            expect(app.getState().notices).toMatchObject([
                { type: 'success', message: 'The transfer of R$\u00A01.500,00 to Moinho is now approved' }
            ])
        );
    });

    test('comes from polling and removes the stored action', async () => {
        const app = await startUnconfirmedScenario();
        await app.refetchTransfer();
        app.serverTransfer.status = 'sent';
        jest.advanceTimersByTime(POLL_INTERVAL_MS);
        await waitUntil(() => expect(app.getStoredActions()).toEqual([]));
    });

    test('is not reported as a success when someone canceled the transfer', async () => {
        const app = await startUnconfirmedScenario();
        app.serverTransfer.status = 'canceled';
        await app.refetchTransfer();
        expect(app.getLastNotice()).toMatchObject({
            type: 'warning',
            message: expect.stringMatching(/is now canceled$/)
        });
    });
});

describe('after the hold', () => {
    test('an unchanged read offers the action again and replays nothing', async () => {
        const app = await startRetryableScenario();
        expect(app.getAvailability()).toBe('available');
        expect(app.getApprovalRequests()).toHaveLength(1);
    });

    test('the idempotency key is reused, across a rejection and a restart too', async () => {
        const app = await startRetryableScenario();
        app.server.addFault({
            type: 'customResponse',
            path: '/approve',
            count: 1,
            status: 422,
            body: { code: 'INVALID_PIN', message: 'Incorrect PIN' }
        });
        await app.approveTransfer();
        const restartedApp = await app.restart();
        await restartedApp.refetchTransfer();
        await restartedApp.approveTransfer();

        const keys = app.getApprovalRequests().map(({ headers }) => headers['idempotency-key']);
        expect(keys).toEqual([keys[0], keys[0], keys[0]]);
    });

    test('a conflict that the earlier attempt may have caused is not reported as a failure', async () => {
        const app = await startRetryableScenario();
        app.server.addFault({
            type: 'customResponse',
            path: '/approve',
            status: 409,
            body: { code: 'INVALID_STATUS', message: 'Not pending' }
        });
        await app.approveTransfer();
        expect(app.getLastNotice()?.type).toBe('warning');
    });

    test('the action returns although the clock was set back a day', async () => {
        const app = await startUnconfirmedScenario();
        advanceClock(-86_400_000);
        await app.refetchTransfer();
        advanceClock(UNCONFIRMED_ACTION_HOLD_MS);
        await app.refetchTransfer();
        expect(app.getAvailability()).toBe('available');
    });
});
