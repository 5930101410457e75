import { MAX_CODE_ATTEMPTS } from '@/constants/limits';
import { SERVER_CONFIG_KEY } from '@/redux/settings/settingsStorage';
import { CHALLENGE_LIFETIME_MS } from '../../dev/server/routes/loginRoutes';
import { generateTotpCode, TEST_LOGINS } from '../../dev/testLogins';
import { test } from './fixtures';

test('missing database and unreadable config', async ({ app, server, device, page, t, capture }) => {
    await app.configureServer();
    await app.getField(t('auth.username')).fill('approver');
    await app.getField(t('common.password')).fill('dummy-text');
    await app.getButton(t('common.showPassword')).click();
    await capture('login-password-shown');

    server.setDatabases([]);
    await app.getButton(t('auth.signIn')).click();
    await page.getByRole('alert').waitFor();
    await capture('login-database-not-found');

    await device.evaluate(({ services }, key) => services.storage.setItem(key, '{'), SERVER_CONFIG_KEY);
    await app.launch();
    await page.getByText(t('settings.unreadableConfig')).waitFor();
    await capture('settings-unreadable-config');
});

test('reused code, attempt limit and expired challenge', async ({ app, device, page, t, capture }) => {
    const codeField = app.getField(t('auth.code.label'));
    await app.configureServer();
    await app.submitCredentials(TEST_LOGINS.approver);
    const code = await app.generateUnusedTotpCode();
    await codeField.fill(code);
    await app.getButton(t('menu.openMenu')).click();
    await app.getButton(t('menu.logout')).click();
    await app.submitCredentials(TEST_LOGINS.approver);
    await codeField.fill(code);
    await page.getByText(t('auth.code.alreadyUsed')).waitFor();
    await capture('code-reused');

    for (let count = MAX_CODE_ATTEMPTS - 1; count > 0; count--) {
        await page.getByText(t('common.attemptsRemaining', { count })).waitFor();
        await codeField.fill(generateTotpCode(0));
    }
    await page.getByText(t('auth.code.tooManyAttempts')).waitFor();
    await capture('code-attempt-limit');
    await page.getByRole('alert').click();

    await app.submitCredentials(TEST_LOGINS.approver);
    await codeField.waitFor();
    await device.advanceClock(CHALLENGE_LIFETIME_MS);
    await codeField.fill(await app.generateUnusedTotpCode());
    await page.getByText(t('auth.code.challengeExpired')).waitFor();
    await capture('code-challenge-expired');
});
