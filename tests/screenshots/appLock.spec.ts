import { APP_LOCK_TIMEOUT_MS } from '@/constants/limits';
import type { PreviewDevice } from '../../dev/preview/previewDevice';
import { test } from './fixtures';

test('overlay and lock above a sheet', async ({ app, device, page, t, capture }) => {
    await app.configureServer();
    await app.signIn();
    await app.getButton(t('tokens.title')).click();
    await app.getButton(t('tokens.deleteOthers')).click();
    await page.getByRole('dialog').waitFor();

    await device.setAppStatus('background');
    await capture('shell-privacy-overlay');
    await device.advanceClock(APP_LOCK_TIMEOUT_MS);
    await device.setAppStatus('active');
    await capture('shell-lock-prompt');
    await device.answerBiometricPrompt('Fail');
    await capture('shell-lock');

    await device.invalidateEnrollment();
    await app.getButton(t('appLock.unlock')).click();
    await capture('shell-lock-unavailable');
});

test('unreadable storage', async ({ app, page, capture }) => {
    // The failure has to be set between the creation of the device and the app's first read.
    await page.addInitScript(() => {
        Object.defineProperty(window, 'previewDevice', {
            configurable: true,
            set(value: PreviewDevice) {
                value.services.storage.setFailure({ operation: 'read' });
                Object.defineProperty(window, 'previewDevice', { value });
            }
        });
    });
    await app.launch();
    await capture('shell-recovery-storage');
});

test('rendering error', async ({ app, device, page, t, capture }) => {
    await app.configureServer();
    // React logs the error that the boundary catches.
    page.removeAllListeners('console');
    await device.evaluate(({ services }) => {
        services.device.getAppVersion = () => {
            throw new Error('Simulated rendering error');
        };
    });
    await app.getButton(t('settings.title')).click();
    await capture('shell-recovery-crash');
});
