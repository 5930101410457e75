// format1.json is what installed phones hold, with its nested JSON decoded. Never edit it to make a test pass: a change
// to a stored shape needs a migration and a fixture of its own.
import * as v from 'valibot';

import type { RecordQuery } from '@/api/records';
import { selectIsLocked } from '@/redux/app/appLockSlice';
import { launchApp } from '@/redux/app/launch';
import { selectVisibleUnconfirmedEntries } from '@/redux/financialActions/unconfirmedActionsSlice';
import { selectSnapshot } from '@/redux/offlineCache/offlineCacheSlice';
import { getRecordSnapshotName, recordSnapshotSchema } from '@/redux/offlineCache/recordSnapshots';
import { signOut } from '@/redux/session/sessionLifecycle';
import { signIn } from '@/redux/session/signIn';
import { createAppStore } from '@/redux/store';
import { refetchTokens, TOKEN_SNAPSHOT_NAME, tokenListSchema } from '@/redux/tokens/tokenQueries';
import { createFakeBackend } from '../../dev/server/fakeBackend';
import { createFakeServices } from '../../dev/standIns/fakeServices';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { TEST_LOGINS } from '../../dev/testLogins';
import { waitForTimers } from '../support/testEnvironment';
import fixture from './format1.json';

const { keyValueStorage, keychain, offlineCache } = fixture;

function encodeValues(values: object): Record<string, string> {
    return Object.fromEntries(Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]));
}

const STORAGE_ENTRIES = encodeValues({
    ...keyValueStorage,
    'persist:offlineCache': encodeValues({
        ...offlineCache,
        entries: offlineCache.entries.map((entry) => ({ ...entry, key: JSON.stringify(entry.key) }))
    })
});

/** Launches one minute after the fixture was written, so that the session and the device trust are valid. */
async function launchFromFixture() {
    jest.setSystemTime(Date.parse(keyValueStorage.serverConfig.value.savedAt) + 60_000);
    const { handleRequest, requests } = createFakeBackend({ basePath: '/api', records: {} });
    const services = createFakeServices({
        fetch: handleRequest,
        storage: createMemoryStorage(STORAGE_ENTRIES),
        secureStorage: createMemoryStorage(encodeValues(keychain))
    });
    const { dispatch, getState } = createAppStore(services).store;
    await dispatch(launchApp());
    return { dispatch, state: getState(), services, requests };
}

function getStoredSnapshot(...name: string[]) {
    const entry = offlineCache.entries.find(({ key }) => name.every((part) => key.includes(part)));
    if (!entry) {
        throw new Error(`format1.json has no cache entry for name ${name}`);
    }
    return entry.snapshot;
}

describe('a launch from storage format 1', () => {
    test('is ready without a notice or a request', async () => {
        const { state, requests } = await launchFromFixture();
        expect([state.app.launchStatus, state.notices, requests]).toEqual(['ready', [], []]);
    });

    test('restores the server config, the language and the last username', async () => {
        expect((await launchFromFixture()).state.settings).toEqual({
            serverConfig: keyValueStorage.serverConfig.value,
            language: 'pt-BR',
            lastUsername: 'approver'
        });
    });

    test('restores the session behind the app lock', async () => {
        const { state } = await launchFromFixture();
        expect(state.session).toEqual(keyValueStorage.session.value);
        expect(selectIsLocked(state)).toBe(true);
    });

    test('sends the access token', async () => {
        const { dispatch, requests } = await launchFromFixture();
        await dispatch(refetchTokens());
        expect(requests[0].headers.authorization).toBe('Bearer fixture-access-token');
    });

    test('sends the device token at the next sign-in', async () => {
        const { dispatch, requests } = await launchFromFixture();
        await dispatch(signOut());
        await dispatch(signIn('approver', TEST_LOGINS.approver.password));
        const loginRequest = requests.find(({ path }) => path === '/api/login');
        expect(loginRequest?.body).toMatchObject({ deviceToken: 'fixture-device-token' });
    });

    test.each([
        ['spb', 'spb-1'],
        ['pix', 'pix-3'],
        ['settlement', 'settlement-7']
    ])('restores the unconfirmed %s action', async (recordType, id) => {
        const { state } = await launchFromFixture();
        const { apiUrl, databaseId } = keyValueStorage.serverConfig.value;
        const storedValue = Object.entries(keyValueStorage).find(([key]) => key.includes(id))?.[1].value as object;
        expect(selectVisibleUnconfirmedEntries(state)).toContainEqual({
            phase: 'unconfirmed',
            action: { apiUrl, databaseId, companyId: 'logistica', recordType, id, ...storedValue }
        });
    });

    test.each([
        ['spb', 'list'],
        ['pix', 'list'],
        ['settlement', 'list'],
        ['spb', 'pending'],
        ['pix', 'pending']
    ] as const)('opens every field of the %s %s snapshot', async (recordType, kind) => {
        const { state } = await launchFromFixture();
        const name = getRecordSnapshotName(kind, { recordType, companyId: 'logistica' } as RecordQuery);
        expect(v.parse(recordSnapshotSchema, selectSnapshot(state, name))).toEqual(getStoredSnapshot(recordType, kind));
    });

    test('opens every field of the token snapshot', async () => {
        const snapshot = selectSnapshot((await launchFromFixture()).state, TOKEN_SNAPSHOT_NAME);
        expect(v.parse(tokenListSchema, snapshot)).toEqual(getStoredSnapshot('tokens'));
    });

    test('leaves every stored value unchanged', async () => {
        const { services } = await launchFromFixture();
        // redux-persist writes on a timer.
        await waitForTimers();
        expect(services.storage.getEntries()).toEqual(STORAGE_ENTRIES);
        expect(services.secureStorage.getEntries()).toEqual(encodeValues(keychain));
    });
});
