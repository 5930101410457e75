import { Platform } from 'react-native';
import {
    ACCESS_CONTROL,
    ERROR_CODE,
    getGenericPassword,
    getSupportedBiometryType,
    hasGenericPassword,
    STORAGE_TYPE
} from 'react-native-keychain';

import type { BiometricPrompt, BiometricResult, Biometrics, PlatformServices } from '@/services/platformServices';
import { BIOMETRIC_SERVICE, removeKeychainItem, setKeychainItem } from './secureStorage';

const ENROLLMENT_VALUE = 'enrolled';

/** Android decrypts without a prompt for 5 seconds after any authentication. The remainder is a margin. */
const ANDROID_KEY_VALIDITY_MS = 5_200;
/** Some Android prompts pause the activity, and report their result before it resumes. */
const ANDROID_RESUME_TIMEOUT_MS = 2_000;
const POLL_INTERVAL_MS = 100;

const UNAVAILABLE_ERROR_CODES: unknown[] = [
    ERROR_CODE.AUTH_INVALIDATED,
    ERROR_CODE.BIOMETRIC_NOT_ENROLLED,
    ERROR_CODE.BIOMETRIC_TEMPORARILY_UNAVAILABLE,
    ERROR_CODE.BIOMETRIC_UNAVAILABLE,
    ERROR_CODE.PASSCODE_NOT_SET
];

async function waitWhile(condition: () => boolean, timeoutMs = Infinity) {
    for (let elapsedMs = 0; elapsedMs < timeoutMs && condition(); elapsedMs += POLL_INTERVAL_MS) {
        await new Promise<void>((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
}

async function enroll(): Promise<boolean> {
    try {
        // Overwriting would reuse the Android key pair, even a permanently invalidated one.
        await removeKeychainItem(BIOMETRIC_SERVICE);
        if (!(await getSupportedBiometryType())) {
            return false;
        }
        await setKeychainItem(BIOMETRIC_SERVICE, ENROLLMENT_VALUE, {
            accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
            // RSA is the only Android cipher that prompts on a read and not on a write.
            storage: STORAGE_TYPE.RSA
        });
        return true;
    } catch {
        return false;
    }
}

export function createBiometrics({ clock, lifecycle }: Pick<PlatformServices, 'clock' | 'lifecycle'>): Biometrics {
    // A screen unlock is an authentication, and one may precede the launch or any foreground transition.
    let lastAuthenticationTime = clock.getTime();
    lifecycle.subscribe(() => {
        lastAuthenticationTime = clock.getTime();
    });
    let previousResult: Promise<BiometricResult> = Promise.resolve('unavailable');

    function canKeystoreSkipPrompt(): boolean {
        // The absolute value keeps a backward clock adjustment from blocking the prompt.
        const elapsedMs = Math.abs(clock.getTime() - lastAuthenticationTime);
        return Platform.OS === 'android' && (lifecycle.getStatus() !== 'active' || elapsedMs < ANDROID_KEY_VALIDITY_MS);
    }

    async function showPrompt({ title, cancelLabel }: BiometricPrompt): Promise<BiometricResult> {
        try {
            if (!(await getSupportedBiometryType()) || !(await hasGenericPassword({ service: BIOMETRIC_SERVICE }))) {
                return 'unavailable';
            }
            await waitWhile(canKeystoreSkipPrompt);
            const credentials = await getGenericPassword({
                service: BIOMETRIC_SERVICE,
                accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
                authenticationPrompt: { title, cancel: cancelLabel }
            });
            // An item that iOS invalidated after an enrollment change resolves false without a prompt.
            if (!credentials || credentials.password !== ENROLLMENT_VALUE) {
                return 'unavailable';
            }
            lastAuthenticationTime = clock.getTime();
            await waitWhile(
                () => Platform.OS === 'android' && lifecycle.getStatus() !== 'active',
                ANDROID_RESUME_TIMEOUT_MS
            );
            return 'success';
        } catch (error) {
            return UNAVAILABLE_ERROR_CODES.includes((error as { code?: string }).code) ? 'unavailable' : 'failed';
        }
    }

    return {
        enroll,
        authenticate(prompt) {
            // Calls are serialized: a concurrent read would succeed on the other call's authentication.
            previousResult = previousResult.then(() => showPrompt(prompt));
            return previousResult;
        }
    };
}
