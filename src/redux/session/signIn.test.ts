import { saveServerConfig } from '@/redux/settings/settingsThunks';
import type { FakeServer } from '../../../dev/fakeServer';
import { DATABASES } from '../../../dev/server/fixtures';
import { DEVICE_TRUST_LIFETIME_MS, SESSION_LIFETIME_MS } from '../../../dev/server/routes/loginRoutes';
import { generateTotpCode, TEST_LOGINS } from '../../../dev/testLogins';
import { signInStore, startStore } from '../../../tests/support/startStore';
import { advanceClock, getRequests, startTestServer } from '../../../tests/support/testEnvironment';
import { expireSession, signOut } from './sessionLifecycle';
import { cancelSecondFactor, signIn, verifySecondFactor } from './signIn';

const { approver, manager } = TEST_LOGINS;

function signInApprover() {
    return signIn(approver.username, approver.password);
}

function getLastLoginBody(server: FakeServer) {
    return getRequests(server, '/login').at(-1)?.body;
}

/** The approver is signed out, on a device that the server remembers. */
async function startRememberedDevice() {
    const app = await startStore({ stage: 'signedOut' });
    await signInStore(app.dispatch, approver, true);
    await app.dispatch(signOut());
    return app;
}

describe('device trust', () => {
    test('is not stored unless the user asks for it', async () => {
        const { services, dispatch } = await startStore({ login: approver });

        await dispatch(signOut());

        expect(services.secureStorage.getEntries()).toEqual({});
    });

    test('survives a logout and a restart', async () => {
        const { dispatch, getState } = await (await startRememberedDevice()).restart();

        await dispatch(signInApprover());

        expect(getState().session?.login).toBe('approver');
    });

    test('survives a session expiry and an invalid password', async () => {
        const { dispatch, getState } = await startRememberedDevice();
        await dispatch(signInApprover());
        dispatch(expireSession());
        await dispatch(signIn(approver.username, 'invalid'));

        await dispatch(signInApprover());

        expect(getState().session?.login).toBe('approver');
    });

    test('is neither sent for a second user nor overwritten by theirs', async () => {
        const { server, dispatch, getState } = await startRememberedDevice();
        server.updateUser(manager.username, { totpSecret: approver.totpSecret });
        await signInStore(dispatch, manager, true);
        expect(getLastLoginBody(server)).not.toHaveProperty('deviceToken');

        for (const { username, password } of [approver, manager]) {
            await dispatch(signOut());
            await dispatch(signIn(username, password));
            expect(getState().session?.login).toBe(username);
        }
    });

    test.each(['database', 'server'])(
        'is not sent to another %s, even if clearing the keychain fails',
        async (target) => {
            const { server, services, dispatch } = await startRememberedDevice();
            const nextServer = target === 'server' ? await startTestServer() : server;
            services.secureStorage.setFailure({ operation: 'write' });
            await dispatch(saveServerConfig(nextServer.url, DATABASES[target === 'server' ? 0 : 1]));

            await dispatch(signInApprover());

            expect(getLastLoginBody(nextServer)).not.toHaveProperty('deviceToken');
        }
    );

    test('is cleared when the server rejects it', async () => {
        const { server, services, dispatch } = await startRememberedDevice();
        server.revokeDeviceTrust();

        const { data } = await dispatch(signInApprover());

        expect(data).toEqual({ step: 'secondFactor', wasTrustRejected: true });
        expect(services.secureStorage.getEntries()).toEqual({});
    });

    test('is cleared, and not sent, after its expiresAt', async () => {
        const { server, services, dispatch } = await startRememberedDevice();
        advanceClock(DEVICE_TRUST_LIFETIME_MS);

        await dispatch(signInApprover());

        expect(getLastLoginBody(server)).not.toHaveProperty('deviceToken');
        expect(services.secureStorage.getEntries()).toEqual({});
    });
});

test.each([
    ['secureStorage', /deviceTrust/, 'could not be remembered'],
    ['secureStorage', /accessToken/, 'could not save your session'],
    ['storage', /session/, 'could not save your session']
] as const)('a failed %s write of %s signs in with a warning', async (storageName, keyPattern, expectedText) => {
    const { services, dispatch, getState } = await startStore({ stage: 'signedOut' });
    services[storageName].setFailure({ operation: 'write', keyPattern });

    await signInStore(dispatch, approver, true);

    expect(getState()).toMatchObject({
        session: { login: 'approver' },
        notices: [{ type: 'warning', message: expect.stringContaining(expectedText) }]
    });
});

test('a clock that is past the expiresAt of a new session is named as the cause', async () => {
    const { getState } = await startStore({ getTime: () => Date.now() - 2 * SESSION_LIFETIME_MS });

    expect(getState()).toMatchObject({
        session: null,
        notices: [{ type: 'error', message: expect.stringContaining('clock is too far ahead') }]
    });
});

test('a login response that arrives after a change of database starts no session', async () => {
    const { server, dispatch, getState } = await startStore({ stage: 'signedOut' });
    const hold = server.holdRequests({ stage: 'response' });
    const result = dispatch(signIn(manager.username, manager.password));
    await hold.waitForRequest();

    await dispatch(saveServerConfig(server.url, DATABASES[1]));
    hold.release();
    await result;

    expect(getState().session).toBeNull();
});

test('a code accepted after the user went back starts no session and stores no trust', async () => {
    const { server, services, dispatch, getState } = await startStore({ stage: 'signedOut' });
    await dispatch(signInApprover());
    const hold = server.holdRequests({ stage: 'response' });
    const result = dispatch(verifySecondFactor(generateTotpCode(), true));
    await hold.waitForRequest();

    dispatch(cancelSecondFactor());
    hold.release();
    await result;

    expect(getState().session).toBeNull();
    expect(services.secureStorage.getEntries()).toEqual({});
});
