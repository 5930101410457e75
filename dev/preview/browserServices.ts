import { version } from '../../package.json';
import type { SharedFile } from '../standIns/fakeFiles';
import { createFakeServices, type FakeServices } from '../standIns/fakeServices';
import { createMemoryStorage } from '../standIns/memoryStorage';
import { PROXY_PATH } from './protocol';
import { createProxyFetch } from './proxyFetch';

function createPersistentStorage(storageKey: string) {
    return createMemoryStorage(JSON.parse(localStorage.getItem(storageKey) ?? '{}'), (entries) =>
        localStorage.setItem(storageKey, JSON.stringify(entries))
    );
}

function downloadSharedFile({ relativePath, mimeType, bytes }: SharedFile) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = relativePath.slice(relativePath.lastIndexOf('/') + 1);
    link.click();
    URL.revokeObjectURL(link.href);
}

/** The stand-ins, backed by the browser where it has an equivalent. */
export function createBrowserServices(): FakeServices {
    const services = createFakeServices({
        fetch: createProxyFetch((init) => fetch(PROXY_PATH, init)),
        storage: createPersistentStorage('rubrica.storage'),
        secureStorage: createPersistentStorage('rubrica.secureStorage')
    });
    services.locale.setLanguageTags([...navigator.languages]);
    services.files.setShareHandler(downloadSharedFile);
    services.deepLinks.setInitialUrl(new URLSearchParams(location.search).get('link'));
    document.addEventListener('visibilitychange', () =>
        services.lifecycle.setStatus(document.hidden ? 'background' : 'active')
    );

    return {
        ...services,
        // The browser may deny clipboard access. Text copied inside the preview can still be pasted then.
        clipboard: {
            getText: () => navigator.clipboard.readText().catch(services.clipboard.getText),
            setText(text) {
                services.clipboard.setText(text);
                navigator.clipboard.writeText(text).catch(() => {});
            }
        },
        device: { getName: () => 'Browser preview', getAppVersion: () => version }
    };
}
