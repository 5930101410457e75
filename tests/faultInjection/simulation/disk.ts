import { createMemoryStorage, type MemoryStorage } from '../../../dev/standIns/memoryStorage';
import { waitUntilIdle } from './waitUntilIdle';

/**
 * `slowWrites` queues key-value writes until a mode is set again. The two storages never fail together, because then no
 * client could record a logout.
 */
export type StorageMode = 'healthy' | 'failedWrites' | 'slowWrites' | 'failedKeychainWrites';

/** The key-value storage and the keychain, which outlive a process. */
export function createDisk() {
    const keyValueStorage = createMemoryStorage();
    const secureStorage = createMemoryStorage();
    const queuedWrites: (() => void)[] = [];
    let isQueueing = false;

    async function runWrite(writeEntry: () => Promise<void>) {
        if (isQueueing) {
            await new Promise<void>((resolve) => queuedWrites.push(resolve));
        }
        return writeEntry();
    }

    const storage: MemoryStorage = {
        ...keyValueStorage,
        setItem: (key, value) => runWrite(() => keyValueStorage.setItem(key, value)),
        removeItem: (key) => runWrite(() => keyValueStorage.removeItem(key))
    };

    return {
        storage,
        secureStorage,
        async setMode(mode: StorageMode) {
            keyValueStorage.setFailure(mode === 'failedWrites' ? { operation: 'write' } : null);
            secureStorage.setFailure(mode === 'failedKeychainWrites' ? { operation: 'write' } : null);
            // Writes finish in order, each in its own task, as a native module's callbacks do.
            let remainingCount = mode === 'slowWrites' ? queuedWrites.length : Infinity;
            while (queuedWrites.length > 0 && remainingCount-- > 0) {
                queuedWrites.shift()?.();
                await waitUntilIdle();
            }
            isQueueing = mode === 'slowWrites';
        },
        /** The process ended: its queued writes never happen and never settle. */
        discardQueuedWrites() {
            queuedWrites.length = 0;
        }
    };
}
