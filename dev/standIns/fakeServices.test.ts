import { createFakeServices } from './fakeServices';

const FILE_URL = 'https://localhost/file';
const PROMPT = { title: 'Confirm', cancelLabel: 'Cancel' };

/** Responds with one 3-byte chunk, then stalls until the request is aborted. */
async function fetchStalledBody({ signal }: Request) {
    const body = new ReadableStream({
        start(controller) {
            controller.enqueue(new Uint8Array(3));
            signal.addEventListener('abort', () => controller.error(new Error('Aborted')));
        }
    });
    return new Response(body);
}

function createDownloadRequest(onProgress: () => void = jest.fn()) {
    return { url: FILE_URL, headers: {}, relativePath: 'a/invoice.pdf', onProgress };
}

describe('network', () => {
    test('sends nothing while disconnected', async () => {
        const fetch = jest.fn();
        const services = createFakeServices({ fetch });
        services.network.setConnected(false);

        await expect(services.fetch(new Request(FILE_URL))).rejects.toThrow('Network request failed');
        expect(fetch).not.toHaveBeenCalled();
    });

    test('fails an in-flight request on disconnection', async () => {
        const services = createFakeServices({ fetch: fetchStalledBody });
        const response = services.fetch(new Request(FILE_URL));
        services.network.setConnected(false);

        await expect(response).rejects.toThrow('Network request failed');
    });

    test('rejects an aborted request with AbortError', async () => {
        const services = createFakeServices({ fetch: fetchStalledBody });
        const abortController = new AbortController();
        const response = services.fetch(new Request(FILE_URL, { signal: abortController.signal }));
        abortController.abort();

        await expect(response).rejects.toMatchObject({ name: 'AbortError' });
    });
});

describe('files', () => {
    test('shares the downloaded bytes', async () => {
        const { files } = createFakeServices({ fetch: async () => new Response(Uint8Array.of(1, 2, 3)) });
        await files.download(createDownloadRequest()).response;
        await files.share({ relativePath: 'a/invoice.pdf', mimeType: 'application/pdf' });

        expect(files.sharedFiles[0]?.bytes).toEqual(Uint8Array.of(1, 2, 3));
    });

    test('resolves a non-2xx download', async () => {
        const { files } = createFakeServices({ fetch: async () => new Response('Expired', { status: 401 }) });

        await expect(files.download(createDownloadRequest()).response).resolves.toMatchObject({ statusCode: 401 });
    });

    test('leaves a partial file after a disconnection', async () => {
        const { files, network } = createFakeServices({ fetch: fetchStalledBody });
        const { response } = files.download(createDownloadRequest(() => network.setConnected(false)));

        await expect(response).rejects.toThrow('Network request failed');
        expect(files.getPaths()).toEqual(['a/invoice.pdf']);
    });
});

describe('biometrics', () => {
    test('is unavailable without a prompt after the secure storage is cleared', async () => {
        const { biometrics, secureStorage } = createFakeServices({ fetch: jest.fn() });
        await biometrics.enroll();
        await secureStorage.clear();

        await expect(biometrics.authenticate(PROMPT)).resolves.toBe('unavailable');
        expect(biometrics.prompts).toEqual([]);
    });

    test('makes the app inactive during a prompt', async () => {
        const { biometrics, lifecycle } = createFakeServices({ fetch: jest.fn() });
        const listener = jest.fn();
        lifecycle.subscribe(listener);
        await biometrics.enroll();

        await expect(biometrics.authenticate(PROMPT)).resolves.toBe('success');
        expect(listener.mock.calls).toEqual([['inactive'], ['active']]);
    });
});

describe('storage', () => {
    test('fails only the writes whose key matches keyPattern', async () => {
        const { storage } = createFakeServices({ fetch: jest.fn() });
        storage.setFailure({ operation: 'write', keyPattern: /^action/ });
        await storage.setItem('config', 'saved');

        await expect(storage.setItem('action:1', 'lost')).rejects.toThrow('action:1');
        expect(storage.getEntries()).toEqual({ config: 'saved' });
    });
});
