import { Platform } from 'react-native';
import * as Keychain from 'react-native-keychain';

import type { AppStatus } from '@/services/platformServices';
import { createBiometrics } from './biometrics';
import { BIOMETRIC_SERVICE, secureStorage } from './secureStorage';

// The automock keeps the library's real enums. Generating it loads the library, which requires its native module.
jest.mock('react-native-keychain');
jest.mock('react-native', () => ({
    Platform: jest.requireActual('react-native').Platform,
    TurboModuleRegistry: { getEnforcing: () => ({}) }
}));

const keychain = jest.mocked(Keychain);
const valueByService = new Map<string, string>();

beforeEach(() => {
    jest.clearAllMocks();
    valueByService.clear();
    keychain.getSupportedBiometryType.mockResolvedValue(Keychain.BIOMETRY_TYPE.FINGERPRINT);
    keychain.setGenericPassword.mockImplementation(async (_username, password, { service = '' } = {}) => {
        valueByService.set(service, password);
        return { service, storage: 'keychain' };
    });
    keychain.getGenericPassword.mockImplementation(async ({ service = '' } = {}) => {
        const password = valueByService.get(service);
        return password !== undefined && { service, username: 'rubrica', password, storage: 'keychain' };
    });
    keychain.hasGenericPassword.mockImplementation(async ({ service = '' } = {}) => valueByService.has(service));
    keychain.resetGenericPassword.mockImplementation(async ({ service = '' } = {}) => valueByService.delete(service));
});

describe('secureStorage', () => {
    test('writes a device-only item that needs no authentication', async () => {
        await secureStorage.setItem('accessToken', 'value');
        expect(keychain.setGenericPassword).toHaveBeenCalledWith('rubrica', 'value', {
            service: 'accessToken',
            accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
            storage: 'KeystoreAESGCM_NoAuth'
        });
    });

    test('removes one item and keeps the others', async () => {
        await secureStorage.setItem('accessToken', 'first');
        await secureStorage.setItem('deviceToken', 'second');
        await secureStorage.removeItem('accessToken');
        expect(await secureStorage.getItem('accessToken')).toBeNull();
        expect(await secureStorage.getItem('deviceToken')).toBe('second');
    });

    test('rejects when a write resolves false', async () => {
        keychain.setGenericPassword.mockResolvedValue(false);
        await expect(secureStorage.setItem('accessToken', 'value')).rejects.toThrow('accessToken');
    });

    test('does not report a failed read as a missing item', async () => {
        keychain.getGenericPassword.mockRejectedValue(new Error('I/O error.'));
        await expect(secureStorage.getItem('accessToken')).rejects.toThrow('I/O error.');
    });

    test('clears every item, including the biometric item that a listing without a prompt omits', async () => {
        valueByService.set('accessToken', 'value').set(BIOMETRIC_SERVICE, 'value');
        keychain.getAllGenericPasswordServices.mockResolvedValue(['accessToken']);
        await secureStorage.clear();
        expect(keychain.getAllGenericPasswordServices).toHaveBeenCalledWith({ skipUIAuth: true });
        expect(valueByService.size).toBe(0);
    });
});

describe('biometrics', () => {
    const prompt = { title: 'Unlock', cancelLabel: 'Not now' };
    const expectedDelayMs = Platform.OS === 'android' ? 5_200 : 0;
    let biometrics: ReturnType<typeof createBiometrics>;
    let setAppStatus: (status: AppStatus) => void;

    async function measureAuthentication() {
        const startTime = Date.now();
        const measurement = biometrics
            .authenticate(prompt)
            .then((result) => ({ result, delayMs: Date.now() - startTime }));
        await jest.runAllTimersAsync();
        return measurement;
    }

    beforeEach(async () => {
        jest.useFakeTimers();
        let appStatus: AppStatus = 'active';
        biometrics = createBiometrics({
            clock: { getTime: () => Date.now() },
            lifecycle: {
                getStatus: () => appStatus,
                subscribe(listener) {
                    setAppStatus = (status) => listener((appStatus = status));
                    return () => undefined;
                }
            }
        });
        await biometrics.enroll();
    });

    afterEach(() => void jest.useRealTimers());

    test('enrolls with the current biometric set and a cipher that does not prompt on a write', async () => {
        expect(await biometrics.enroll()).toBe(true);
        expect(keychain.setGenericPassword).toHaveBeenLastCalledWith('rubrica', expect.any(String), {
            service: BIOMETRIC_SERVICE,
            accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
            accessControl: 'BiometryCurrentSet',
            storage: 'KeystoreRSAECB'
        });
    });

    test('drops the previous enrollment on a device without biometrics', async () => {
        keychain.getSupportedBiometryType.mockResolvedValue(null);
        expect(await biometrics.enroll()).toBe(false);
        expect(valueByService.size).toBe(0);
    });

    test('resolves false when the enrollment cannot be stored', async () => {
        keychain.setGenericPassword.mockRejectedValue(new Error('I/O error.'));
        expect(await biometrics.enroll()).toBe(false);
    });

    test('passes the access control and the prompt text to the read', async () => {
        await measureAuthentication();
        expect(keychain.getGenericPassword).toHaveBeenCalledWith({
            service: BIOMETRIC_SERVICE,
            accessControl: 'BiometryCurrentSet',
            authenticationPrompt: { title: 'Unlock', cancel: 'Not now' }
        });
    });

    test('is unavailable at once without an enrollment', async () => {
        valueByService.clear();
        expect(await measureAuthentication()).toEqual({ result: 'unavailable', delayMs: 0 });
    });

    test('is unavailable when the read resolves false without a prompt', async () => {
        keychain.getGenericPassword.mockResolvedValue(false);
        expect((await measureAuthentication()).result).toBe('unavailable');
    });

    test('does not accept another value than the stored one', async () => {
        valueByService.set(BIOMETRIC_SERVICE, 'other');
        expect((await measureAuthentication()).result).toBe('unavailable');
    });

    test.each([
        ['E_AUTH_CANCELED', 'failed'],
        ['E_AUTH_ERROR', 'failed'],
        ['E_BIOMETRIC_LOCKOUT', 'failed'],
        ['E_INTERNAL_ERROR', 'failed'],
        [undefined, 'failed'],
        ['E_AUTH_INVALIDATED', 'unavailable'],
        ['E_BIOMETRIC_NOT_ENROLLED', 'unavailable'],
        ['E_BIOMETRIC_TEMPORARILY_UNAVAILABLE', 'unavailable'],
        ['E_BIOMETRIC_UNAVAILABLE', 'unavailable'],
        ['E_PASSCODE_NOT_SET', 'unavailable']
    ])('maps error code %s to %s', async (code, expectedResult) => {
        keychain.getGenericPassword.mockRejectedValue(Object.assign(new Error('Read failed'), { code }));
        expect((await measureAuthentication()).result).toBe(expectedResult);
    });

    test(`delays the prompt by ${expectedDelayMs} ms after the launch`, async () => {
        expect(await measureAuthentication()).toEqual({ result: 'success', delayMs: expectedDelayMs });
    });

    test(`delays the prompt by ${expectedDelayMs} ms after a foreground transition`, async () => {
        setAppStatus('background');
        jest.advanceTimersByTime(60_000);
        setAppStatus('active');
        expect((await measureAuthentication()).delayMs).toBe(expectedDelayMs);
    });

    test(`delays the prompt by ${expectedDelayMs} ms after a concurrent call succeeds`, async () => {
        jest.advanceTimersByTime(60_000);
        void biometrics.authenticate(prompt);
        expect((await measureAuthentication()).delayMs).toBe(expectedDelayMs);
    });

    test('restarts the delay when the app leaves the foreground during it', async () => {
        const result = biometrics.authenticate(prompt);
        setAppStatus('background');
        await jest.advanceTimersByTimeAsync(10_000);
        setAppStatus('active');
        const foregroundTime = Date.now();
        await jest.runAllTimersAsync();
        expect([await result, Date.now() - foregroundTime]).toEqual(['success', expectedDelayMs]);
    });

    test('on Android, reports a success once the activity that the prompt paused has resumed', async () => {
        const readItem = keychain.getGenericPassword.getMockImplementation();
        keychain.getGenericPassword.mockImplementationOnce((options) => {
            setAppStatus('background');
            setTimeout(() => setAppStatus('active'), 250);
            return readItem(options);
        });
        const delayMs = Platform.OS === 'android' ? expectedDelayMs + 300 : 0;
        expect(await measureAuthentication()).toEqual({ result: 'success', delayMs });
    });

    test('prompts again at once after a canceled prompt', async () => {
        keychain.getGenericPassword.mockRejectedValueOnce({ code: 'E_AUTH_CANCELED' });
        await measureAuthentication();
        expect(await measureAuthentication()).toEqual({ result: 'success', delayMs: 0 });
    });
});
