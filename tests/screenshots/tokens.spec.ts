import { TEST_LOGINS } from '../../dev/testLogins';
import { LONG_NAME, test } from './fixtures';

test('list states', async ({ app, server, device, t, capture }) => {
    await app.configureServer();
    await app.signIn();
    const hold = server.holdRequests({ path: '/tokens', stage: 'request' });
    server.addFault({ type: 'serverError', path: '/tokens', count: 1 });
    await app.getButton(t('tokens.title')).click();
    await capture('tokens-loading');
    hold.release();
    await capture('tokens-error');
    await app.getButton(t('common.tryAgain')).click();
    await capture('tokens-list');

    await device.setAirplaneMode(true);
    await capture('tokens-offline');
    server.addFault({ type: 'customResponse', path: '/tokens', status: 200, body: [], count: 1 });
    await device.setAirplaneMode(false);
    await capture('tokens-empty');

    await device.setAirplaneMode(true);
    server.updateUser('manager', { permissions: [] });
    await device.setAirplaneMode(false);
    await capture('tokens-forbidden');
});

test('deletion', async ({ app, server, device, page, t, capture }) => {
    await app.configureServer();
    await app.signIn();
    await app.getButton(t('tokens.title')).click();
    await app.getButton(t('tokens.deleteOthers')).click();
    await capture('tokens-delete-all');
    await app.getButton(t('tokens.deletion.confirm')).click();
    await device.answerBiometricPrompt('Fail');
    await capture('tokens-delete-prompt-failed');

    const hold = server.holdRequests({ method: 'DELETE', stage: 'request' });
    await app.getButton(t('tokens.deletion.confirm')).click();
    await device.answerBiometricPrompt('Pass');
    await capture('tokens-delete-sending');
    hold.release();
    await page.getByRole('alert').waitFor();
    await capture('tokens-only-this-device');
    await page.getByRole('alert').waitFor({ state: 'hidden' });

    await app.getButton(t('tokens.deleteNamed', { label: 'Browser preview' })).click();
    await capture('tokens-delete-current');
    await device.setAirplaneMode(true);
    await capture('tokens-delete-offline');
});

test('password and unknown outcome, with a long label', async ({ app, server, device, page, t, capture }) => {
    Object.assign(server.getTokens('manager')[0], { label: LONG_NAME });
    await app.configureServer();
    await app.signIn();
    await device.invalidateEnrollment();
    await app.getButton(t('tokens.title')).click();
    await capture('tokens-long-list');
    await app.getButton(t('tokens.deleteNamed', { label: LONG_NAME })).click();
    await capture('tokens-delete-long');
    await app.getButton(t('tokens.deletion.confirm')).click();
    await capture('tokens-delete-password');

    await app.getField(t('common.password')).fill('invalid');
    await app.getButton(t('tokens.deletion.confirm')).click();
    await page.getByRole('alert').waitFor();
    await capture('tokens-delete-invalid-password');

    server.addFault({ type: 'dropResponse', method: 'DELETE' });
    await app.getField(t('common.password')).fill(TEST_LOGINS.manager.password);
    await app.getButton(t('tokens.deletion.confirm')).click();
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
    await capture('tokens-unconfirmed');
});
