import { TEST_LOGINS } from '../../dev/testLogins';
import { expect, test } from './support/fixtures';

test('a manager unlocks the app, revokes the other devices and then this one', async ({
    app,
    server,
    device,
    page
}) => {
    await app.configureServer();
    await app.signIn();
    await app.launch();
    await expect(page.getByRole('heading', { name: 'Locked' })).toBeVisible();
    await device.answerBiometricPrompt('Pass');
    await app.getButton('Tokens').click();

    await app.getButton('Delete Galaxy S26').click();
    await app.getButton('Delete').click();
    await device.answerBiometricPrompt('Fail');
    await app.getButton('Use password instead').click();
    expect(server.getTokens('manager')).toHaveLength(4);
    await app.getField('Password').fill(TEST_LOGINS.manager.password);
    await app.getField('Password').press('Enter');
    await expect(page.getByRole('alert')).toHaveText('Token deleted: Galaxy S26');

    await app.getButton('Delete all other tokens').click();
    await app.getButton('Delete').click();
    await device.answerBiometricPrompt('Pass');
    await expect(page.getByRole('alert')).toHaveText('2 tokens deleted');

    await app.getButton('Delete Browser preview').click();
    await app.getButton('Delete and sign out').click();
    await device.answerBiometricPrompt('Pass');
    await expect(app.getButton('Sign in')).toBeVisible();
    expect(server.getTokens('manager')).toEqual([]);
});
