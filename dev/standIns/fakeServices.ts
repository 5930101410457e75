import type { NoticeType } from '@/constants/notices';
import type { PlatformServices } from '@/services/platformServices';
import { createEmitter, createObservable } from './emitter';
import { createFakeBiometrics } from './fakeBiometrics';
import { createFakeClock } from './fakeClock';
import { createFakeFiles } from './fakeFiles';
import { createFakeLifecycle } from './fakeLifecycle';
import { createFakeNetwork } from './fakeNetwork';
import { createResponse } from './fetchResults';
import { createMemoryStorage, type MemoryStorage } from './memoryStorage';

interface FakeServicesOptions {
    fetch: PlatformServices['fetch'];
    /** Pass the storages of earlier services to simulate a restart. */
    storage?: MemoryStorage;
    secureStorage?: MemoryStorage;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

/** `PlatformServices` in memory. Each member also carries the controls that a test or the preview needs. */
export function createFakeServices({
    fetch,
    storage = createMemoryStorage(),
    secureStorage = createMemoryStorage()
}: FakeServicesOptions) {
    const { network, runTransfer } = createFakeNetwork(fetch);
    const lifecycle = createFakeLifecycle();
    const openedUrls = createEmitter<string>();
    const initialUrl = createObservable<string | null>(null);
    const clipboardText = createObservable('');
    const languageTags = createObservable(['en-US']);
    const launchScreenHidden = createObservable(false);
    const triggeredTypes: NoticeType[] = [];

    return {
        // React Native's `fetch` settles only after the whole body has arrived.
        fetch: (request: Request) =>
            runTransfer(request, async (response) => createResponse(await response.arrayBuffer(), response)),
        storage,
        secureStorage,
        biometrics: createFakeBiometrics(secureStorage, lifecycle),
        network,
        lifecycle,
        deepLinks: {
            getInitialUrl: async () => initialUrl.getValue(),
            setInitialUrl: initialUrl.setValue,
            subscribe: openedUrls.subscribe,
            open: openedUrls.emit
        },
        files: createFakeFiles(runTransfer),
        haptics: {
            triggeredTypes,
            trigger(type: NoticeType) {
                triggeredTypes.push(type);
            }
        },
        clipboard: { getText: async () => clipboardText.getValue(), setText: clipboardText.setValue },
        device: { getName: () => 'Test Phone', getAppVersion: () => '1.0.0' },
        locale: { getLanguageTags: languageTags.getValue, setLanguageTags: languageTags.setValue },
        clock: createFakeClock(),
        random: { getBytes: (byteCount: number): Uint8Array => crypto.getRandomValues(new Uint8Array(byteCount)) },
        launchScreen: { hide: () => launchScreenHidden.setValue(true), isHidden: launchScreenHidden.getValue }
    };
}
