import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { DATABASES } from '../../../dev/server/fixtures';
import { generateTotpCode, TEST_LOGINS, type TestLogin } from '../../../dev/testLogins';
import { createDeviceDriver } from './deviceDriver';

const TOTP_PERIOD_MS = 30_000;

export type AppDriver = ReturnType<typeof createAppDriver>;

/** Drives the app by its labels in the language of `t`. The page's `baseURL` must be the preview's address. */
export function createAppDriver(page: Page, getServerUrl: () => string, t: TFunction) {
    const device = createDeviceDriver(page);
    const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
    const getField = (name: string | RegExp) => page.getByRole('textbox', { name, exact: true });
    let lastTotpCode: string | undefined;

    /** The server accepts a code once, so a second sign-in within one period advances the clock. */
    async function generateUnusedTotpCode() {
        if (generateTotpCode(await device.getTime()) === lastTotpCode) {
            await device.advanceClock(TOTP_PERIOD_MS);
        }
        lastTotpCode = generateTotpCode(await device.getTime());
        return lastTotpCode;
    }

    /** Starts or restarts the app. Storage is kept. */
    async function launch() {
        await page.goto('/');
        await page.waitForFunction(() => window.previewDevice?.services.launchScreen.isHidden());
    }

    async function submitCredentials({ username, password }: Pick<TestLogin, 'username' | 'password'>) {
        await getField(t('auth.username')).fill(username);
        await getField(t('common.password')).fill(password);
        await getButton(t('auth.signIn')).click();
    }

    return {
        getButton,
        getField,
        launch,
        submitCredentials,
        generateUnusedTotpCode,
        /** Goes from the first launch to Login. */
        async configureServer(database = DATABASES[0]) {
            await launch();
            await getField(t('settings.serverAddress')).fill(getServerUrl());
            await getButton(t('settings.findDatabases')).click();
            await page.getByRole('radio', { name: database.name }).click();
            await getButton(t('settings.save')).click();
            await expect(getField(t('auth.username'))).toBeVisible();
        },
        /** Goes from Login to the Menu. A login with a second factor must not have a remembered device. */
        async signIn(login: TestLogin = TEST_LOGINS.manager) {
            await submitCredentials(login);
            if (login.totpSecret) {
                await getField(t('auth.code.label')).fill(await generateUnusedTotpCode());
            }
            await expect(getButton(t('menu.openMenu'))).toBeVisible();
        }
    };
}
