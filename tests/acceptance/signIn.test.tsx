import { screen } from '@testing-library/react-native';

import { generateTotpCode, TEST_LOGINS } from '../../dev/testLogins';
import {
    enterText,
    pressButton,
    pressControl,
    pressDrawerItem,
    submitCredentials,
    waitForMenu,
    waitForNotice
} from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { getRequests } from '../support/testEnvironment';

test('check 1: a fresh install opens Settings, and Save stays disabled until a database is chosen', async () => {
    const { server } = await renderApp({ stage: 'freshInstall' });
    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();

    await enterText('Server address', server.url);
    await pressButton('Find databases');
    await screen.findByText('3 databases on this server');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

    await pressControl('radio', 'Aurora Produção');
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('check 2: a saved database leads to Login and is kept after a restart', async () => {
    const { server, restart } = await renderApp({ stage: 'freshInstall' });
    await enterText('Server address', server.url);
    await pressButton('Find databases');
    await pressControl('radio', 'Aurora Homologação');
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Sign in' });

    await restart();

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(screen.getByText(`${new URL(server.url).host} · Aurora Homologação`)).toBeOnTheScreen();
});

test('check 3: the eye on Login makes the password visible', async () => {
    await renderApp({ stage: 'signedOut' });
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('check 4: an invalid code shows a red notice and an empty input', async () => {
    await renderApp({ stage: 'signedOut' });
    await submitCredentials(TEST_LOGINS.approver);

    await enterText('Verification code', generateTotpCode(0));

    await waitForNotice('error', 'Incorrect code');
    expect(screen.getByLabelText('Verification code')).toHaveDisplayValue('');
});

test('check 5: a remembered device skips the code screen after a logout', async () => {
    const { server } = await renderApp({ stage: 'signedOut' });
    await submitCredentials(TEST_LOGINS.approver);
    await pressControl('switch', 'Remember this device');
    await enterText('Verification code', generateTotpCode());
    await pressDrawerItem('Logout');

    await submitCredentials(TEST_LOGINS.approver);

    await waitForMenu();
    expect(getRequests(server, '/login/2fa')).toHaveLength(1);
});
