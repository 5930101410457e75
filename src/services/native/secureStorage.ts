import {
    ACCESSIBLE,
    getAllGenericPasswordServices,
    getGenericPassword,
    resetGenericPassword,
    setGenericPassword,
    STORAGE_TYPE,
    type SetOptions
} from 'react-native-keychain';

import type { SecureStorage } from '@/services/platformServices';

export const BIOMETRIC_SERVICE = 'rubrica.biometrics';

/** Android rejects an empty username. Items are identified by `service` alone. */
const KEYCHAIN_USERNAME = 'rubrica';

export async function setKeychainItem(service: string, value: string, options: SetOptions): Promise<void> {
    const accessible = ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY;
    if (!(await setGenericPassword(KEYCHAIN_USERNAME, value, { service, accessible, ...options }))) {
        throw new Error(`Keychain write failed for service "${service}"`);
    }
}

export async function removeKeychainItem(service: string): Promise<void> {
    await resetGenericPassword({ service });
}

export const secureStorage: SecureStorage = {
    async getItem(service) {
        const credentials = await getGenericPassword({ service });
        return credentials ? credentials.password : null;
    },
    setItem: (service, value) => setKeychainItem(service, value, { storage: STORAGE_TYPE.AES_GCM_NO_AUTH }),
    removeItem: removeKeychainItem,
    async clear() {
        // On iOS, listing the biometric item would prompt. `skipUIAuth` omits it, so it is removed by name.
        const services = await getAllGenericPasswordServices({ skipUIAuth: true });
        await Promise.all([...new Set(services).add(BIOMETRIC_SERVICE)].map(removeKeychainItem));
    }
};
