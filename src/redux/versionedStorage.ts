import * as v from 'valibot';

import type { KeyValueStorage } from '@/services/platformServices';
import { parseJson } from '@/util/json';
import { settleToBoolean } from '@/util/promise';

/** A change to any stored shape needs a new version and a migration from this one. */
export const STORAGE_FORMAT_VERSION = 1;

type StoredValue<Value> = { status: 'valid'; value: Value } | { status: 'missing' | 'invalid'; value?: undefined };

/** Rejects when the platform cannot read. An invalid value is reported and left in storage. */
export async function readStoredValue<Value>(
    storage: Pick<KeyValueStorage, 'getItem'>,
    key: string,
    schema: v.GenericSchema<unknown, Value>
): Promise<StoredValue<Value>> {
    const text = await storage.getItem(key);
    if (text === null) {
        return { status: 'missing' };
    }
    const result = v.safeParse(
        v.object({ version: v.literal(STORAGE_FORMAT_VERSION), value: schema }),
        parseJson(text)
    );
    return result.success ? { status: 'valid', value: result.output.value } : { status: 'invalid' };
}

/** Resolves to whether the write succeeded. */
export function writeStoredValue(
    storage: Pick<KeyValueStorage, 'setItem'>,
    key: string,
    value: unknown
): Promise<boolean> {
    return settleToBoolean(storage.setItem(key, JSON.stringify({ version: STORAGE_FORMAT_VERSION, value })));
}

/** Resolves to whether the removal succeeded. */
export function removeStoredValue(storage: Pick<KeyValueStorage, 'removeItem'>, key: string): Promise<boolean> {
    return settleToBoolean(storage.removeItem(key));
}
