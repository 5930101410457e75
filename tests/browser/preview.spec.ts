import { readFile } from 'node:fs/promises';

import { DATABASES } from '../../dev/server/fixtures';
import { TEST_LOGINS } from '../../dev/testLogins';
import { expect, test } from './support/fixtures';

test('keeps the session across a reload', async ({ app, device }) => {
    await app.configureServer();
    await app.signIn(TEST_LOGINS.approver);
    await app.launch();
    await device.answerBiometricPrompt('Pass');

    await expect(app.getButton('Open menu')).toBeVisible();
});

test.describe('at phone width', () => {
    test.beforeEach(({ app }) => app.launch());

    test('shows the app without the panel', async ({ app, page }) => {
        await expect(app.getField('Server address')).toBeVisible();
        await expect(page.getByLabel('Preview controls')).toHaveCount(0);
    });

    test('keeps storage, airplane mode and the clock across a restart', async ({ app, device }) => {
        await device.evaluate(({ services }) => services.storage.setItem('key', 'value'));
        await device.setAirplaneMode(true);
        await device.advanceClock(60_000);
        await app.launch();

        const state = await device.evaluate(async ({ services, settings }) => [
            await services.storage.getItem('key'),
            settings.getValue().isAirplaneMode,
            services.clock.getOffsetMs()
        ]);
        expect(state).toEqual(['value', true, 60_000]);
    });

    test('resolves a biometric prompt with the button pressed', async ({ device }) => {
        await device.evaluate(({ services }) => services.biometrics.enroll());
        for (const [buttonName, expectedResult] of [
            ['Fail', 'failed'],
            ['Pass', 'success']
        ] as const) {
            const result = device.evaluate(({ services }) =>
                services.biometrics.authenticate({ title: 'Delete token', cancelLabel: 'Cancel' })
            );
            await device.answerBiometricPrompt(buttonName);

            expect(await result).toBe(expectedResult);
        }
    });

    test('downloads a shared file', async ({ device, page, server }) => {
        server.addFault({ type: 'customResponse', status: 200, body: 'file content' });
        const downloadEvent = page.waitForEvent('download');
        await device.evaluate(async ({ services: { files } }, url) => {
            await files.download({ url, headers: {}, relativePath: 'a/receipt.txt', onProgress() {} }).response;
            await files.share({ relativePath: 'a/receipt.txt', mimeType: 'text/plain' });
        }, server.url);

        const download = await downloadEvent;
        expect(download.suggestedFilename()).toBe('receipt.txt');
        expect(await readFile(await download.path(), 'utf8')).toBe('file content');
    });

    test('never resends a POST whose connection drops', async ({ device, server }) => {
        for (const type of ['dropResponse', 'truncatedBody'] as const) {
            server.addFault({ type, count: 1 });
            const result = device.evaluate(
                ({ services }, url) => services.fetch(new Request(url, { method: 'POST', body: '{}' })),
                `${server.url}/login`
            );
            await expect(result).rejects.toThrow('Network request failed');
        }

        expect(server.requests).toHaveLength(2);
    });
});

test.describe('in a wide window', () => {
    test.use({ viewport: { width: 1280, height: 720 }, safeAreaInsets: { top: 0, bottom: 0 } });
    test.beforeEach(({ app }) => app.launch());

    test('gives the app a 390 × 844 window', async ({ page }) => {
        const body = page.frameLocator('iframe').locator('body');

        expect(await body.evaluate(() => [innerWidth, innerHeight])).toEqual([390, 844]);
    });

    test("applies the panel's fault until it is cleared", async ({ page, server }) => {
        const phone = page.frameLocator('iframe');
        const selectFault = async (faultName: string) => {
            await page.getByLabel('Fault').selectOption(faultName);
            await expect(page.getByLabel('Fault')).toHaveValue(faultName);
        };
        await phone.getByRole('textbox', { name: 'Server address' }).fill(server.url);

        await selectFault('Empty database list');
        await phone.getByRole('button', { name: 'Find databases' }).click();
        await expect(phone.getByText(/no databases/i).first()).toBeVisible();

        await selectFault('None');
        await phone.getByRole('button', { name: 'Find databases' }).click();
        await expect(phone.getByRole('radio', { name: DATABASES[0].name })).toBeVisible();
    });

    test("erases the app's storage on reset", async ({ device, page }) => {
        await device.evaluate(({ services }) => services.storage.setItem('key', 'value'));
        await Promise.all([page.waitForEvent('load'), page.getByRole('button', { name: 'Reset everything' }).click()]);

        expect(await device.evaluate(({ services }) => services.storage.getItem('key'))).toBeNull();
    });
});
