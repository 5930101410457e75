import { createAppStore } from '@/redux/store';
import { SESSION_LIFETIME_MS } from '../../../dev/server/routes/loginRoutes';
import { startStore } from '../../../tests/support/startStore';
import { advanceClock, createTestServices } from '../../../tests/support/testEnvironment';
import { launchApp } from './launch';

/** The next process of a signed-in app, before `launchApp`. */
async function createRestartedStore() {
    const previousApp = await startStore();
    const services = createTestServices(previousApp.server, previousApp.services);
    return { services, ...createAppStore(services).store };
}

test('a first launch clears the keychain items of an earlier installation', async () => {
    const { services, dispatch, getState } = await createRestartedStore();
    await services.storage.clear();

    await dispatch(launchApp());

    expect(services.secureStorage.getEntries()).toEqual({});
    expect(getState().session).toBeNull();
});

test('restores the session until expiresAt', async () => {
    const { dispatch, getState } = await createRestartedStore();
    advanceClock(SESSION_LIFETIME_MS - 600_000);

    await dispatch(launchApp());

    expect(getState().session?.login).toBe('manager');
});

test('clears a session that is past expiresAt, with a warning', async () => {
    const { services, dispatch, getState } = await createRestartedStore();
    advanceClock(SESSION_LIFETIME_MS);

    await dispatch(launchApp());

    expect(getState()).toMatchObject({ session: null, notices: [{ type: 'warning', message: 'Session expired' }] });
    expect(services.secureStorage.getEntries()).toEqual({});
});

test.each([/serverConfig/, /session/])(
    'a failed read of %s overwrites nothing, and a retry restores the session',
    async (keyPattern) => {
        const { services, dispatch, getState } = await createRestartedStore();
        services.storage.setFailure({ operation: 'read', keyPattern });
        await dispatch(launchApp());
        expect(getState().app.launchStatus).toBe('storageFailure');

        services.storage.setFailure(null);
        await dispatch(launchApp());

        expect(getState()).toMatchObject({ app: { launchStatus: 'ready' }, session: { login: 'manager' } });
    }
);

test.each([
    ['is truncated', /}$/, ''],
    ['has another format version', '"version":1', '"version":2'],
    ['has an http address', 'https:', 'http:'],
    ['has no database ID', 'aurora_prod', '']
])('a stored config that %s is reported, unused and left in storage', async (_description, pattern, replacement) => {
    const { services, dispatch, getState } = await createRestartedStore();
    const invalidConfig = services.storage.getEntries().serverConfig?.replace(pattern, replacement) ?? '';
    await services.storage.setItem('serverConfig', invalidConfig);

    await dispatch(launchApp());

    expect(getState()).toMatchObject({
        settings: { serverConfig: null },
        session: null,
        notices: [{ type: 'warning' }]
    });
    expect(services.storage.getEntries().serverConfig).toBe(invalidConfig);
});

test('an unreadable keychain keeps the config and asks for a sign-in', async () => {
    const { services, dispatch, getState } = await createRestartedStore();
    services.secureStorage.setFailure({ operation: 'read' });

    await dispatch(launchApp());

    expect(getState()).toMatchObject({
        app: { launchStatus: 'ready' },
        settings: { serverConfig: { databaseId: 'aurora_prod' } },
        session: null
    });
});

test.each([
    ['session belongs to another database', 'storage', 'serverConfig', 'aurora_prod'],
    ['access token belongs to another user', 'secureStorage', 'accessToken', 'manager']
] as const)('restores nothing when the stored %s', async (_description, storageName, key, pattern) => {
    const { services, dispatch, getState } = await createRestartedStore();
    const storage = services[storageName];
    await storage.setItem(key, storage.getEntries()[key]?.replace(pattern, 'other') ?? '');

    await dispatch(launchApp());

    expect(getState()).toMatchObject({ app: { launchStatus: 'ready' }, session: null, notices: [] });
});
