import { startFakeServer, type FakeServer, type FakeServerOptions } from '../../dev/fakeServer';
import { createFakeServices, type FakeServices } from '../../dev/standIns/fakeServices';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { createNodeFetch } from '../../dev/standIns/nodeFetch';

const cleanupTasks: (() => unknown)[] = [];

// Timers follow real time, and a test can also jump ahead. The app and the server share this clock.
beforeEach(() => {
    jest.useFakeTimers({ advanceTimers: 5, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    jest.setSystemTime(new Date(2027, 0, 11, 9, 40));
});

afterEach(async () => {
    for (const cleanupTask of cleanupTasks.splice(0).reverse()) {
        await cleanupTask();
    }
    // Aborted requests start RTK Query's cache timers, which must not become real ones.
    await waitForTimers();
    jest.clearAllTimers();
    jest.useRealTimers();
});

export function addCleanupTask(cleanupTask: () => unknown) {
    cleanupTasks.push(cleanupTask);
}

/** Starts a fake server with no sample rows. It closes after the test. */
export async function startTestServer(options: FakeServerOptions = {}): Promise<FakeServer> {
    const server = await startFakeServer({ records: {}, ...options });
    addCleanupTask(server.close);
    return server;
}

/**
 * The services of one app process, without biometrics. With `previousServices` it is a restart: storage is copied, so
 * that the earlier process can no longer write to it.
 */
export function createTestServices(server: FakeServer, previousServices?: FakeServices): FakeServices {
    const services = createFakeServices({
        fetch: createNodeFetch(server.certificate),
        storage: createMemoryStorage(previousServices?.storage.getEntries()),
        secureStorage: createMemoryStorage(previousServices?.secureStorage.getEntries())
    });
    services.biometrics.setAvailable(false);
    // Aborts the requests in flight, which could otherwise fail after the test has ended.
    addCleanupTask(() => services.network.setConnected(false));
    return services;
}

/** The requests whose path ends with `pathSuffix`, oldest first. */
export function getRequests(server: FakeServer, pathSuffix: string) {
    return server.requests.filter(({ path }) => path.endsWith(pathSuffix));
}

/** Moves the clock without firing timers, like time spent in the background. */
export function advanceClock(durationMs: number) {
    jest.setSystemTime(Date.now() + durationMs);
}

export function waitForTimers(durationMs = 10): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Polls until `assertion` stops throwing. For tests that render nothing. */
export async function waitUntil(assertion: () => void) {
    for (let attemptCount = 0; attemptCount < 500; attemptCount++) {
        try {
            return assertion();
        } catch {
            await waitForTimers();
        }
    }
    assertion();
}
