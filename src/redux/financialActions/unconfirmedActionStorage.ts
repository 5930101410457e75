import * as v from 'valibot';

import type { RecordIdentity, RecordLocator } from '@/api/records';
import type { DatabaseScope } from '@/redux/settings/settingsSlice';
import { readStoredValue, removeStoredValue, writeStoredValue } from '@/redux/versionedStorage';
import type { PlatformServices } from '@/services/platformServices';
import { getCalendarDate } from '@/util/calendarDate';
import { parseJson } from '@/util/json';

const KEY_PREFIX = 'unconfirmedAction:';
const IDEMPOTENCY_KEY_BYTE_COUNT = 16;

const keySchema = v.tuple([v.string(), v.string(), v.string(), v.picklist(['spb', 'pix', 'settlement']), v.string()]);
const valueSchema = v.object({ date: v.string(), idempotencyKey: v.string(), sentAt: v.number() });

/** A request that may have been applied. It names no user, and holds no amount, name or PIN. */
export interface UnconfirmedAction extends DatabaseScope, RecordLocator {
    idempotencyKey: string;
    sentAt: number;
}

export function getActionKey(
    { apiUrl, databaseId }: DatabaseScope,
    { companyId, recordType, id }: RecordIdentity
): string {
    return JSON.stringify([apiUrl, databaseId, companyId, recordType, id]);
}

export function createIdempotencyKey({ random }: PlatformServices): string {
    return Array.from(random.getBytes(IDEMPOTENCY_KEY_BYTE_COUNT), (byte) => byte.toString(16).padStart(2, '0')).join(
        ''
    );
}

export function writeUnconfirmedAction({ storage }: PlatformServices, action: UnconfirmedAction) {
    const { date, idempotencyKey, sentAt } = action;
    return writeStoredValue(storage, KEY_PREFIX + getActionKey(action, action), { date, idempotencyKey, sentAt });
}

export function removeUnconfirmedAction({ storage }: PlatformServices, action: UnconfirmedAction) {
    return removeStoredValue(storage, KEY_PREFIX + getActionKey(action, action));
}

async function readUnconfirmedAction(services: PlatformServices, storageKey: string): Promise<UnconfirmedAction> {
    const [apiUrl, databaseId, companyId, recordType, id] = v.parse(
        keySchema,
        parseJson(storageKey.slice(KEY_PREFIX.length))
    );
    const { value } = await readStoredValue(services.storage, storageKey, valueSchema);
    // The key alone identifies the record, so a corrupt value still withholds the action.
    const time = services.clock.getTime();
    const details = value ?? {
        date: getCalendarDate(time),
        idempotencyKey: createIdempotencyKey(services),
        sentAt: time
    };
    return { apiUrl, databaseId, companyId, recordType, id, ...details };
}

export async function readUnconfirmedActions(services: PlatformServices): Promise<UnconfirmedAction[]> {
    const storageKeys = (await services.storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    return Promise.all(storageKeys.map((storageKey) => readUnconfirmedAction(services, storageKey)));
}
