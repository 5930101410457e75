import { MAX_OFFLINE_CACHE_BYTES } from '@/constants/limits';
import { startStore } from '../../../tests/support/startStore';
import { waitForTimers } from '../../../tests/support/testEnvironment';
import { saveSnapshot, selectSnapshot } from './offlineCacheSlice';

const STORAGE_KEY = 'persist:offlineCache';

async function startWithFullCache(text: string) {
    const app = await startStore();
    for (let index = 0; index < 30; index++) {
        app.dispatch(saveSnapshot([`list ${index}`], Array(3_000).fill({ text })));
    }
    return app.restart();
}

test.each(['plain text', '"\\"\\', 'ação €😀'])('the stored cache stays within 500 KB for rows of %s', async (text) => {
    const { services } = await startWithFullCache(text);
    const sizeBytes = Buffer.byteLength(services.storage.getEntries()[STORAGE_KEY]);
    expect(sizeBytes).toBeLessThanOrEqual(MAX_OFFLINE_CACHE_BYTES);
    expect(sizeBytes).toBeGreaterThan(MAX_OFFLINE_CACHE_BYTES / 2);
});

test('a full cache evicts its oldest snapshots', async () => {
    const { getState } = await startWithFullCache('plain text');
    expect(selectSnapshot(getState(), ['list 0'])).toBeUndefined();
    expect(selectSnapshot(getState(), ['list 29'])).toHaveLength(3_000);
});

test.each(['apiUrl', 'databaseId', 'userId'])(
    'a snapshot is not visible to a session with another %s',
    async (field) => {
        const { dispatch, getState } = await startStore();
        dispatch(saveSnapshot(['list'], 'rows'));
        const state = getState();
        expect(selectSnapshot(state, ['list'])).toBe('rows');
        expect(selectSnapshot({ ...state, session: { ...state.session, [field]: 'other' } }, ['list'])).toBeUndefined();
    }
);

test('a cache in an unknown format opens empty', async () => {
    const app = await startStore();
    await waitForTimers();
    await app.services.storage.setItem(STORAGE_KEY, JSON.stringify({ entries: '7', _persist: '{"version":1}' }));
    expect((await app.restart()).getState().offlineCache.entries).toEqual([]);
});
