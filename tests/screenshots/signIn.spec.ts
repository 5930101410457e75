import { generateTotpCode, TEST_LOGINS } from '../../dev/testLogins';
import { expect, test } from './fixtures';

test('login', async ({ app, server, page, t, capture }) => {
    await app.configureServer();
    await capture('login');
    await app.getButton(t('auth.signIn')).click();
    await capture('login-required');

    const hold = server.holdRequests({ path: '/login', stage: 'request', count: 1 });
    await app.submitCredentials({ username: 'approver', password: 'invalid-password' });
    await capture('login-sending');
    hold.release();
    await capture('login-rejected');

    server.addFault({
        type: 'customResponse',
        path: '/login',
        count: 1,
        status: 429,
        body: { code: 'RATE_LIMITED', message: t('auth.rateLimited') },
        headers: { 'Retry-After': '90' }
    });
    await app.getButton(t('auth.signIn')).click();
    await capture('login-rate-limited');

    await app.launch();
    server.addFault({ type: 'unauthorized', path: '/spb' });
    await app.submitCredentials(TEST_LOGINS.manager);
    await expect(page.getByRole('alert')).toBeVisible();
    await capture('login-session-expired');
});

test('second factor', async ({ app, startServer, device, page, t, capture }) => {
    const server = await startServer({ getTime: () => Date.now() + 120_000 });
    await app.configureServer();
    await app.submitCredentials(TEST_LOGINS.approver);
    const codeField = app.getField(t('auth.code.label'));
    await page.getByRole('switch').click();
    await codeField.pressSequentially('0428');
    await capture('code');

    await codeField.fill('1234 5678');
    await capture('code-invalid-paste');

    const hold = server.holdRequests({ path: '/login/2fa', stage: 'request', count: 1 });
    await codeField.fill(generateTotpCode(0));
    await capture('code-sending');
    hold.release();
    await capture('code-rejected');
    await page.getByRole('alert').click();

    await app.getButton(t('auth.help.title')).click();
    await capture('code-help');
    await app.getButton(t('common.done')).click();

    await device.setAirplaneMode(true);
    await codeField.fill(generateTotpCode(0));
    await capture('code-offline');
    await page.getByRole('alert').click();

    await device.setAirplaneMode(false);
    server.addFault({ type: 'customResponse', status: 429, body: '' });
    await app.getButton(t('common.tryAgain')).click();
    await capture('code-rate-limited');
});

test('rejected device trust', async ({ app, server, page, t, capture }) => {
    await app.configureServer();
    await app.submitCredentials(TEST_LOGINS.approver);
    await page.getByRole('switch').click();
    await app.getField(t('auth.code.label')).fill(await app.generateUnusedTotpCode());
    await app.getButton(t('menu.openMenu')).click();
    await app.getButton(t('menu.logout')).click();
    server.revokeDeviceTrust();
    await app.submitCredentials(TEST_LOGINS.approver);
    await expect(page.getByText(t('auth.code.trustRejected'))).toBeVisible();
    await capture('code-trust-rejected');
});
