import type { KeyValueStorage, SecureStorage } from '@/services/platformServices';

export interface StorageFailure {
    operation: 'read' | 'write';
    /** Limits the failure to matching keys. `getAllKeys` and `clear` fail only without a pattern. */
    keyPattern?: RegExp;
}

export interface MemoryStorage extends KeyValueStorage, SecureStorage {
    getEntries: () => Record<string, string>;
    setFailure: (failure: StorageFailure | null) => void;
}

export function createMemoryStorage(
    initialEntries: Record<string, string> = {},
    onChange?: (entries: Record<string, string>) => void
): MemoryStorage {
    const entries = new Map(Object.entries(initialEntries));
    const getEntries = () => Object.fromEntries(entries);
    let activeFailure: StorageFailure | null = null;

    function throwIfFailing(operation: StorageFailure['operation'], key?: string) {
        if (activeFailure?.operation !== operation) {
            return;
        }
        if (!activeFailure.keyPattern || key?.match(activeFailure.keyPattern)) {
            throw new Error(`Simulated storage ${operation} failure for ${key ?? 'all keys'}`);
        }
    }

    async function writeEntries(key: string | undefined, mutateEntries: () => void) {
        throwIfFailing('write', key);
        mutateEntries();
        onChange?.(getEntries());
    }

    return {
        async getItem(key) {
            throwIfFailing('read', key);
            return entries.get(key) ?? null;
        },
        async getAllKeys() {
            throwIfFailing('read');
            return [...entries.keys()];
        },
        setItem: (key, value) => writeEntries(key, () => entries.set(key, value)),
        removeItem: (key) => writeEntries(key, () => entries.delete(key)),
        clear: () => writeEntries(undefined, () => entries.clear()),
        getEntries,
        setFailure(failure) {
            activeFailure = failure;
        }
    };
}
