import type { JSHandle, Page } from '@playwright/test';

import type { AppStatus } from '@/services/platformServices';
import type { DeviceSettings, PreviewDevice } from '../../../dev/preview/previewDevice';
import type { StorageFailure } from '../../../dev/standIns/memoryStorage';

export type DeviceDriver = ReturnType<typeof createDeviceDriver>;

/** Controls the stand-ins of an open preview. */
export function createDeviceDriver(page: Page) {
    /** Runs `callback` in the page, so it can use no variable of the test but `argument`. */
    async function evaluate<Result, Argument = undefined>(
        callback: (device: PreviewDevice, argument: Argument) => Result | Promise<Result>,
        argument?: Argument
    ): Promise<Result> {
        const handle: JSHandle = await page.waitForFunction(() => window.previewDevice);
        // Playwright's argument type does not resolve for a type parameter.
        return handle.evaluate(callback as (device: PreviewDevice, argument: unknown) => Result, argument);
    }

    const updateSettings = (changes: Partial<DeviceSettings>) =>
        evaluate((device, value) => device.updateSettings(value), changes);

    return {
        evaluate,
        setAirplaneMode: (isAirplaneMode: boolean) => updateSettings({ isAirplaneMode }),
        setBiometricsAvailable: (hasBiometrics: boolean) => updateSettings({ hasBiometrics }),
        invalidateEnrollment: () => evaluate(({ services }) => services.biometrics.invalidateEnrollment()),
        answerBiometricPrompt: (name: 'Pass' | 'Fail') =>
            page.getByRole('dialog', { name: 'Biometric prompt' }).getByRole('button', { name }).click(),
        setAppStatus: (status: AppStatus) =>
            evaluate(({ services }, value) => services.lifecycle.setStatus(value), status),
        /** Advances the clocks of the app and of the fake server. */
        advanceClock: (durationMs: number) =>
            evaluate((device, value) => device.sendCommand({ type: 'advanceClock', durationMs: value }), durationMs),
        getTime: () => evaluate(({ services }) => services.clock.getTime()),
        openLink: (url: string) => evaluate(({ services }, value) => services.deepLinks.open(value), url),
        /** Lasts until the app restarts. */
        setStorageFailure: (storageName: 'storage' | 'secureStorage', failure: StorageFailure | null) =>
            evaluate(({ services }, value) => services[value.storageName].setFailure(value.failure), {
                storageName,
                failure
            })
    };
}
