import { listTokens } from '@/api/accountEndpoints';
import { recordApi } from '@/redux/records/recordQueries';
import { saveServerConfig } from '@/redux/settings/settingsThunks';
import { COMPANIES, createSpbTransfer, DATABASES } from '../../../dev/server/fixtures';
import { SESSION_LIFETIME_MS } from '../../../dev/server/routes/loginRoutes';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { signInStore, startStore } from '../../../tests/support/startStore';
import { advanceClock, waitUntil } from '../../../tests/support/testEnvironment';
import { sendAuthenticated } from './sessionClient';
import { signOut, switchCompany } from './sessionLifecycle';

test('simultaneous 401s end the session once, with one warning', async () => {
    const { server, dispatch, getState } = await startStore();
    server.expireSessions();

    const noticeQueues = await Promise.all(
        Array.from({ length: 10 }, () => dispatch(sendAuthenticated(listTokens)).then(() => getState().notices))
    );

    expect(getState().session).toBeNull();
    expect([...new Set(noticeQueues.flat())]).toMatchObject([{ type: 'warning', message: 'Session expired' }]);
});

test.each([401, 200])('a stale %i for an earlier token returns no data and keeps the new session', async (status) => {
    const { server, dispatch, getState } = await startStore();
    server.addFault({ type: 'customResponse', path: '/tokens', status, body: [] });
    const hold = server.holdRequests({ path: '/tokens', stage: 'response' });
    const staleResult = dispatch(sendAuthenticated(listTokens));
    await hold.waitForRequest();
    await dispatch(signOut());
    await signInStore(dispatch, TEST_LOGINS.viewer);

    hold.release();

    expect(await staleResult).toEqual({ error: { kind: 'sessionExpired' } });
    expect(getState()).toMatchObject({ session: { login: 'viewer' }, notices: [] });
});

test('a 401 after a redirect keeps the session', async () => {
    const { server, dispatch, getState } = await startStore();
    server.addFault({ type: 'redirect', location: '/tokens?redirected', count: 1 });

    const { error } = await dispatch(sendAuthenticated(listTokens));

    expect(error?.kind).toBe('redirected');
    expect(getState().session).not.toBeNull();
});

test('a session that passes expiresAt in the background ends on return to the foreground', async () => {
    const { services, getState } = await startStore();
    services.lifecycle.setStatus('background');
    advanceClock(SESSION_LIFETIME_MS);

    services.lifecycle.setStatus('active');

    expect(getState()).toMatchObject({ session: null, notices: [{ type: 'warning', message: 'Session expired' }] });
});

test('a session that passes expiresAt in the foreground ends without a request', async () => {
    const { getState } = await startStore();
    advanceClock(SESSION_LIFETIME_MS);

    jest.runOnlyPendingTimers();

    expect(getState().session).toBeNull();
});

test('a restored session has its access token and the selected company', async () => {
    const app = await startStore();
    app.dispatch(switchCompany(COMPANIES[1].id));

    const { dispatch, getState } = await app.restart();

    expect(getState().session?.selectedCompanyId).toBe(COMPANIES[1].id);
    expect((await dispatch(sendAuthenticated(listTokens))).data).toHaveLength(1);
});

test('a logout revokes the session on the server', async () => {
    const { server, dispatch } = await startStore();

    await dispatch(signOut());

    await waitUntil(() => expect(server.getTokens('manager')).toEqual([]));
});

test('a logout does not wait for the server', async () => {
    const { server, dispatch, getState } = await startStore();
    const hold = server.holdRequests({ path: '/logout', stage: 'request' });

    void dispatch(signOut());
    await hold.waitForRequest();

    expect(getState().session).toBeNull();
});

test.each(['storage', 'secureStorage'] as const)(
    'a logout outlasts a restart when %s cannot be written',
    async (storageName) => {
        const { services, dispatch, restart } = await startStore();
        services[storageName].setFailure({ operation: 'write' });

        await dispatch(signOut());

        expect((await restart()).getState().session).toBeNull();
    }
);

test.each(['logout', 'change of database'])(
    'an offline %s clears the session and the cached records',
    async (cause) => {
        const transfer = createSpbTransfer();
        const { server, services, dispatch, getState } = await startStore({ records: { spb: [transfer] } });
        const filters = { from: transfer.date, to: transfer.date };
        await dispatch(
            recordApi.endpoints.getRecordPages.initiate({ recordType: 'spb', companyId: transfer.companyId, filters })
        );
        await waitUntil(() =>
            expect(JSON.stringify(services.storage.getEntries())).toContain(transfer.beneficiaryName)
        );
        services.network.setConnected(false);

        await dispatch(cause === 'logout' ? signOut() : saveServerConfig(server.url, DATABASES[1]));

        const remainingData = JSON.stringify([getState(), services.storage.getEntries()]);
        expect(remainingData).not.toContain(transfer.beneficiaryName);
        expect(remainingData).not.toContain(TEST_LOGINS.manager.name);
        expect(services.secureStorage.getEntries()).toEqual({});
    }
);
