import type { NetworkMonitor, PlatformServices } from '@/services/platformServices';
import { createObservable } from './emitter';
import { createFetchError } from './fetchResults';

interface FakeNetwork extends NetworkMonitor {
    setConnected: (isConnected: boolean) => void;
}

/** Sends `request` and runs `readResponse`. Rejects when the device is or goes offline before both finish. */
export type RunTransfer = <Result>(
    request: Request,
    readResponse: (response: Response) => Promise<Result>
) => Promise<Result>;

export function createFakeNetwork(fetch: PlatformServices['fetch']) {
    const connectivity = createObservable(true);

    const network: FakeNetwork = {
        subscribe(listener) {
            listener(connectivity.getValue());
            return connectivity.subscribe(listener);
        },
        setConnected: connectivity.setValue
    };

    const runTransfer: RunTransfer = async (request, readResponse) => {
        if (!connectivity.getValue() || request.signal.aborted) {
            throw createFetchError(request.signal);
        }
        const abortController = new AbortController();
        const abortTransfer = () => abortController.abort();
        const unsubscribe = connectivity.subscribe(abortTransfer);
        request.signal.addEventListener('abort', abortTransfer);
        try {
            return await readResponse(await fetch(new Request(request, { signal: abortController.signal })));
        } catch {
            throw createFetchError(request.signal);
        } finally {
            unsubscribe();
            request.signal.removeEventListener('abort', abortTransfer);
        }
    };

    return { network, runTransfer };
}
