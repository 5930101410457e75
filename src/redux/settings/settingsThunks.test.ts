import { DATABASES } from '../../../dev/server/fixtures';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { signInStore, startStore } from '../../../tests/support/startStore';
import { advanceClock, getRequests, startTestServer, waitUntil } from '../../../tests/support/testEnvironment';
import { findDatabases, saveLanguagePreference, saveServerConfig } from './settingsThunks';

async function startRememberedSession() {
    const app = await startStore({ stage: 'signedOut' });
    await signInStore(app.dispatch, TEST_LOGINS.approver, true);
    return app;
}

test('stores the config with a format version and the time of the save', async () => {
    const { server, services } = await startStore({ stage: 'signedOut' });

    const { version, value } = JSON.parse(services.storage.getEntries().serverConfig ?? '');

    expect(version).toBe(1);
    expect(value).toMatchObject({ apiUrl: server.url, databaseId: 'aurora_prod', databaseName: 'Aurora Produção' });
    expect(new Date(value.savedAt).toDateString()).toBe(new Date().toDateString());
});

test('keeps the subpath of the address on every call', async () => {
    const { server, dispatch } = await startStore({ basePath: '/finance', login: TEST_LOGINS.approver });

    await dispatch(findDatabases(server.url));

    expect(server.requests.map(({ path }) => path)).toEqual([
        '/finance/login',
        '/finance/login/2fa',
        '/finance/databases'
    ]);
});

test('saving the same config changes nothing', async () => {
    const { server, services, dispatch, getState } = await startRememberedSession();
    const readValues = () => [
        getState().settings,
        getState().session,
        services.storage.getEntries().serverConfig,
        services.secureStorage.getEntries()
    ];
    const expectedValues = readValues();
    advanceClock(60_000);

    expect(await dispatch(saveServerConfig(server.url, DATABASES[0]))).toBe('unchanged');

    expect(readValues()).toEqual(expectedValues);
});

test('changing the database signs out and clears the keychain', async () => {
    const { server, services, dispatch, getState } = await startRememberedSession();

    await dispatch(saveServerConfig(server.url, DATABASES[1]));

    expect(getState().session).toBeNull();
    expect(services.secureStorage.getEntries()).toEqual({});
});

test('changing the server sends the logout to the old server and nothing to the new one', async () => {
    const { server, dispatch } = await startRememberedSession();
    const newServer = await startTestServer();

    await dispatch(saveServerConfig(newServer.url, DATABASES[0]));

    await waitUntil(() => expect(getRequests(server, '/logout')).toHaveLength(1));
    expect(newServer.requests).toEqual([]);
});

test('a failed write shows an error and keeps the config, the session and the device trust', async () => {
    const { server, services, dispatch, getState, restart } = await startRememberedSession();
    const { settings, session } = getState();
    const keychainEntries = services.secureStorage.getEntries();
    services.storage.setFailure({ operation: 'write' });

    await dispatch(saveServerConfig(server.url, DATABASES[1]));

    expect(getState()).toMatchObject({
        settings,
        session,
        notices: [{ type: 'error', message: expect.stringMatching(/^Could not save/) }]
    });
    expect(services.secureStorage.getEntries()).toEqual(keychainEntries);
    expect((await restart()).getState()).toMatchObject({ settings, session });
});

test('a failed write keeps the language', async () => {
    const { services, dispatch, getState } = await startStore({ stage: 'freshInstall' });
    services.storage.setFailure({ operation: 'write' });

    await dispatch(saveLanguagePreference('pt-BR'));

    expect(getState()).toMatchObject({ settings: { language: 'system' }, notices: [{ type: 'error' }] });
});

test.each([
    ['system', ['pt-PT'], 'pt-BR'],
    ['system', ['es-AR', 'pt-BR', 'en-US'], 'pt-BR'],
    ['system', ['en-GB', 'pt-BR'], 'en'],
    ['system', ['de-DE'], 'en'],
    ['en', ['pt-BR'], 'en']
] as const)(
    'the preference %s on a phone changed to %j uses %s',
    async (preference, languageTags, expectedLanguage) => {
        const { server, services, dispatch } = await startStore({ stage: 'freshInstall' });
        await dispatch(saveLanguagePreference(preference));
        services.lifecycle.setStatus('background');
        services.locale.setLanguageTags([...languageTags]);
        services.lifecycle.setStatus('active');

        await dispatch(findDatabases(server.url));

        expect(server.requests[0]?.headers['accept-language']).toBe(expectedLanguage);
    }
);
