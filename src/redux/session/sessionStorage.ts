import * as v from 'valibot';

import { deviceTrustSchema, sessionSchema, type DeviceTrust } from '@/api/schemas';
import type { DatabaseScope } from '@/redux/settings/settingsSlice';
import { readStoredValue, removeStoredValue, writeStoredValue } from '@/redux/versionedStorage';
import type { PlatformServices } from '@/services/platformServices';

const SESSION_KEY = 'session';
const ACCESS_TOKEN_KEY = 'accessToken';

const { accessToken: accessTokenSchema, ...profileEntries } = sessionSchema.entries;

const activeSessionSchema = v.object({
    ...profileEntries,
    apiUrl: v.string(),
    databaseId: v.string(),
    /** As typed at sign-in. The server's `login` may be spelled differently. */
    username: v.string(),
    /** Whether biometrics were available at sign-in. */
    hasBiometrics: v.boolean()
});

const storedTokenSchema = v.object({ accountKey: v.string(), accessToken: accessTokenSchema });

/** A session without its access token. */
export type ActiveSession = v.InferOutput<typeof activeSessionSchema>;

export interface Account extends DatabaseScope {
    username: string;
}

function getAccountKey({ apiUrl, databaseId, username }: Account): string {
    return JSON.stringify([apiUrl, databaseId, username]);
}

function getDeviceTrustKey(account: Account): string {
    return `deviceTrust:${getAccountKey(account)}`;
}

export function hasExpired({ clock }: PlatformServices, { expiresAt }: ActiveSession | DeviceTrust): boolean {
    return Date.parse(expiresAt) <= clock.getTime();
}

/** Returns the session only when both of its halves are stored and belong to the same account. */
export async function readSession({ storage, secureStorage }: PlatformServices) {
    const { value: session } = await readStoredValue(storage, SESSION_KEY, activeSessionSchema);
    if (!session) {
        return null;
    }
    // An unreadable keychain item, as after a keystore reset, only costs a new sign-in.
    const storedToken = await readStoredValue(secureStorage, ACCESS_TOKEN_KEY, storedTokenSchema).catch(() => null);
    if (storedToken?.value?.accountKey !== getAccountKey(session)) {
        return null;
    }
    return { session, accessToken: storedToken.value.accessToken };
}

export function writeSession({ storage }: PlatformServices, session: ActiveSession) {
    return writeStoredValue(storage, SESSION_KEY, session);
}

export function writeAccessToken({ secureStorage }: PlatformServices, account: Account, accessToken: string) {
    return writeStoredValue(secureStorage, ACCESS_TOKEN_KEY, { accountKey: getAccountKey(account), accessToken });
}

export function removeSession({ storage, secureStorage }: PlatformServices) {
    return Promise.all([removeStoredValue(storage, SESSION_KEY), removeStoredValue(secureStorage, ACCESS_TOKEN_KEY)]);
}

/** An unreadable keychain item counts as no trust, so the second factor is asked for. */
export function readDeviceTrust({ secureStorage }: PlatformServices, account: Account) {
    return readStoredValue(secureStorage, getDeviceTrustKey(account), deviceTrustSchema).then(
        ({ value }) => value,
        () => undefined
    );
}

export function writeDeviceTrust({ secureStorage }: PlatformServices, account: Account, deviceTrust: DeviceTrust) {
    return writeStoredValue(secureStorage, getDeviceTrustKey(account), deviceTrust);
}

export function removeDeviceTrust({ secureStorage }: PlatformServices, account: Account) {
    return removeStoredValue(secureStorage, getDeviceTrustKey(account));
}
