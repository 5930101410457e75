import type { BiometricPrompt, Biometrics, SecureStorage } from '@/services/platformServices';
import type { FakeLifecycle } from './fakeLifecycle';

const ENROLLMENT_KEY = 'biometricEnrollment';

type PromptHandler = (prompt: BiometricPrompt) => Promise<boolean>;

interface FakeBiometrics extends Biometrics {
    /** Every prompt shown, oldest first. */
    prompts: BiometricPrompt[];
    setAvailable: (isAvailable: boolean) => void;
    /** `handler` resolves true to pass the prompt. The default handler passes. */
    setPromptHandler: (handler: PromptHandler) => void;
    /** Removes the keychain item, as iOS does when a face or finger is added. */
    invalidateEnrollment: () => Promise<void>;
}

export function createFakeBiometrics(secureStorage: SecureStorage, lifecycle: FakeLifecycle): FakeBiometrics {
    const prompts: BiometricPrompt[] = [];
    let hasBiometrics = true;
    let handlePrompt: PromptHandler = async () => true;

    /** The app is `inactive` while the prompt is open, as under Face ID. */
    async function showPrompt(prompt: BiometricPrompt) {
        prompts.push(prompt);
        if (lifecycle.getStatus() === 'active') {
            lifecycle.setStatus('inactive');
        }
        const hasPassed = await handlePrompt(prompt).catch(() => false);
        if (lifecycle.getStatus() === 'inactive') {
            lifecycle.setStatus('active');
        }
        return hasPassed;
    }

    return {
        prompts,
        async enroll() {
            if (!hasBiometrics) {
                return false;
            }
            return secureStorage.setItem(ENROLLMENT_KEY, 'enrolled').then(
                () => true,
                () => false
            );
        },
        async authenticate(prompt) {
            const enrollment = await secureStorage.getItem(ENROLLMENT_KEY).catch(() => null);
            if (!hasBiometrics || enrollment === null) {
                return 'unavailable';
            }
            return (await showPrompt(prompt)) ? 'success' : 'failed';
        },
        setAvailable(isAvailable) {
            hasBiometrics = isAvailable;
        },
        setPromptHandler(handler) {
            handlePrompt = handler;
        },
        invalidateEnrollment: () => secureStorage.removeItem(ENROLLMENT_KEY)
    };
}
