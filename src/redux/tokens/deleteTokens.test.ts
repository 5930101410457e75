import { selectSnapshot } from '@/redux/offlineCache/offlineCacheSlice';
import { signOut } from '@/redux/session/sessionLifecycle';
import type { Fault } from '../../../dev/server/faults';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { signInStore, startStore } from '../../../tests/support/startStore';
import { waitForTimers } from '../../../tests/support/testEnvironment';
import { deleteTokens } from './deleteTokens';
import { refetchTokens, TOKEN_SNAPSHOT_NAME } from './tokenQueries';

/** Signs in on a remembered device, beside the tokens A, B and C. */
async function startWithTokens() {
    const app = await startStore({ stage: 'signedOut', hasBiometrics: true });
    const { server, services, dispatch, getState } = app;
    await signInStore(dispatch, TEST_LOGINS.approver, true);
    return {
        ...app,
        currentToken: { ...server.getTokens('approver')[0], current: true },
        tokens: ['A', 'B', 'C'].map((label) => server.addToken('approver', { id: label, label })),
        getDeletions: () => server.requests.filter(({ method }) => method === 'DELETE'),
        getNotice: () => getState().notices.map(({ type, message }) => `${type}: ${message}`)[0],
        hasDeviceTrust: () =>
            Object.keys(services.secureStorage.getEntries()).some((key) => key.includes('deviceTrust'))
    };
}

test('prompts once for each confirmation and then sends no body', async () => {
    const { dispatch, services, tokens, getDeletions } = await startWithTokens();

    await dispatch(deleteTokens(tokens.slice(0, 1)));
    await dispatch(deleteTokens(tokens.slice(1)));

    expect(services.biometrics.prompts.map(({ title }) => title)).toEqual(['Delete A', 'Delete 2 tokens']);
    expect(getDeletions().map(({ body }) => body)).toEqual([undefined, undefined, undefined]);
});

test('stops at an invalid password', async () => {
    const { dispatch, tokens, getDeletions, getNotice } = await startWithTokens();

    expect(await dispatch(deleteTokens(tokens, 'invalid'))).toBe('invalidPassword');

    expect(getDeletions()).toHaveLength(1);
    expect(getNotice()).toBe('error: Not deleted: A, B, C. Incorrect password');
});

test.each<[Fault, string]>([
    [
        { type: 'customResponse', status: 403, body: { code: 'FORBIDDEN', message: 'Managed by IT.' } },
        'error: 2 tokens deleted. Not deleted: B. Managed by IT.'
    ],
    [{ type: 'serverError' }, 'warning: 2 tokens deleted. The server did not confirm, and the list still shows B'],
    [
        { type: 'htmlPage', isApplied: true },
        'warning: 2 tokens deleted. The server did not confirm, but the list no longer shows B'
    ],
    [
        { type: 'dropResponse' },
        'warning: Token deleted: A. The server did not confirm, but the list no longer shows B. Not deleted: C'
    ],
    [
        { type: 'dropRequest' },
        'warning: Token deleted: A. The server did not confirm, and the list still shows B. Not deleted: C'
    ]
])('reports every token when the second deletion meets %j', async (fault, expectedNotice) => {
    const { dispatch, server, tokens, getNotice } = await startWithTokens();
    server.addFault({ ...fault, path: '/tokens/B' });

    await dispatch(deleteTokens(tokens));

    expect(getNotice()).toBe(expectedNotice);
});

test('claims no result when the response and the refetch are both dropped', async () => {
    const { dispatch, server, tokens, getNotice } = await startWithTokens();
    await dispatch(refetchTokens());
    server.addFault({ type: 'dropResponse' });

    await dispatch(deleteTokens([tokens[0]]));

    expect(getNotice()).toBe('warning: The server did not confirm. Refresh the list to see whether it still shows A');
});

test('warns about a token that was deleted elsewhere', async () => {
    const { dispatch, tokens, getNotice } = await startWithTokens();

    await dispatch(deleteTokens([{ ...tokens[0], id: 'missing' }]));

    expect(getNotice()).toBe('warning: Already deleted: A');
});

test('a read that predates the deletion does not restore the token', async () => {
    const { dispatch, getState, server, tokens, currentToken } = await startWithTokens();
    const readHold = server.holdRequests({ method: 'GET', stage: 'response' });
    const deletionHold = server.holdRequests({ path: '/tokens/C', stage: 'response' });
    const staleRead = dispatch(refetchTokens());
    await readHold.waitForRequest();

    const deletion = dispatch(deleteTokens(tokens));
    await deletionHold.waitForRequest();
    deletionHold.release();
    await waitForTimers(50);
    readHold.release();
    await Promise.all([staleRead, deletion]);

    expect(selectSnapshot(getState(), TOKEN_SNAPSHOT_NAME)).toMatchObject({ items: [{ id: currentToken.id }] });
});

test.each<[Fault[], string, boolean]>([
    [[], 'success: Token deleted. This device is signed out.', false],
    [[{ type: 'dropResponse' }], 'warning: Session expired', false],
    [[{ type: 'unauthorized' }], 'warning: Session expired', true]
])('ends the session, and keeps the trust only with the token, under %j', async (faults, expectedNotice, isTrusted) => {
    const { dispatch, getState, server, currentToken, getNotice, hasDeviceTrust } = await startWithTokens();
    faults.forEach((fault) => server.addFault({ ...fault, method: 'DELETE' }));

    await dispatch(deleteTokens([currentToken]));

    expect(getState().session).toBeNull();
    expect(getNotice()).toBe(expectedNotice);
    expect(hasDeviceTrust()).toBe(isTrusted);
});

test('sends nothing when the phone goes offline during the prompt', async () => {
    const { dispatch, services, tokens, getDeletions, getNotice } = await startWithTokens();
    services.biometrics.setPromptHandler(async () => {
        services.network.setConnected(false);
        return true;
    });

    await dispatch(deleteTokens(tokens));

    expect(getDeletions()).toEqual([]);
    expect(getNotice()).toBe('warning: Nothing is sent or queued while you are offline.');
});

test('sends nothing when another user signs in during the prompt', async () => {
    const { dispatch, services, tokens, getDeletions, getNotice } = await startWithTokens();
    services.biometrics.setPromptHandler(async () => {
        await dispatch(signOut());
        await signInStore(dispatch, TEST_LOGINS.manager);
        return true;
    });

    await dispatch(deleteTokens(tokens));

    expect(getDeletions()).toEqual([]);
    expect(getNotice()).toBeUndefined();
});
