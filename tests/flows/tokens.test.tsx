import { act, screen } from '@testing-library/react-native';

import type { FakeServer } from '../../dev/fakeServer';
import { TEST_LOGINS } from '../../dev/testLogins';
import { enterText, pressButton, waitForNotice } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { getRequests } from '../support/testEnvironment';

const { password } = TEST_LOGINS.manager;

function addTokens(server: FakeServer) {
    server.addToken('manager', {
        id: 'galaxy',
        label: 'Galaxy S26',
        createdAt: new Date(2026, 10, 18, 12).toISOString(),
        lastUsedAt: new Date(2027, 0, 8, 9).toISOString()
    });
    server.addToken('manager', { label: ' ' });
}

async function openTokens(hasBiometrics = true) {
    const app = await renderApp({ hasBiometrics, prepareServer: addTokens });
    await pressButton('Tokens');
    await screen.findByText('Galaxy S26');
    return app;
}

async function submitPassword(text: string) {
    await enterText('Password', text);
    await pressButton('Delete');
}

test('lists this device first, each token with its creation and last use', async () => {
    await openTokens();

    const texts = screen.getAllByText(/^(This device|Others|Test Phone|Galaxy|Unnamed|Created|Last used|Never used)/);

    expect(texts.map(({ props }) => props.children)).toEqual([
        ...['This device', 'Test Phone', 'Created 11 Jan 2027', 'Last used just now'],
        ...['Others', 'Galaxy S26', 'Created 18 Nov 2026', 'Last used 3 days ago'],
        ...['Unnamed device', 'Created 11 Jan 2027', 'Never used']
    ]);
});

test('deletes all other tokens after one confirmation', async () => {
    await openTokens();

    await pressButton('Delete all other tokens');
    await pressButton('Delete');

    await waitForNotice('success', '2 tokens deleted');
    await screen.findByText('No other device is signed in.');
    expect(screen.getByRole('button', { name: /^Delete/ })).toHaveAccessibleName('Delete Test Phone');
});

test('accepts the password after a failed prompt', async () => {
    const { server, services } = await openTokens();
    services.biometrics.setPromptHandler(async () => false);
    await pressButton('Delete Galaxy S26');
    await pressButton('Delete');

    await pressButton('Use password instead');
    await submitPassword(password);

    await waitForNotice('success', 'Token deleted: Galaxy S26');
    expect(getRequests(server, '/galaxy')).toMatchObject([{ body: { password } }]);
});

test('asks for the password after an enrollment change', async () => {
    const { server, services } = await openTokens();
    await services.biometrics.invalidateEnrollment();

    await pressButton('Delete Galaxy S26');
    await pressButton('Delete');

    await screen.findByText(/^Biometrics are unavailable/);
    expect(screen.getByLabelText('Password')).toBeOnTheScreen();
    expect(getRequests(server, '/galaxy')).toEqual([]);
});

test('without biometrics, an invalid password is red and can be corrected', async () => {
    await openTokens(false);
    await pressButton('Delete Galaxy S26');

    await submitPassword('invalid');

    await waitForNotice('error', 'Not deleted: Galaxy S26. Incorrect password');
    await screen.findByDisplayValue('');
    await submitPassword(password);
    await waitForNotice('success', 'Token deleted: Galaxy S26');
});

test('rejects an oversized password', async () => {
    await openTokens(false);
    await pressButton('Delete Galaxy S26');

    await enterText('Password', 'x'.repeat(1_025));

    await screen.findByText(/longer than 1,024 characters/);
    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

test('warns before deleting the current token, then returns to Login', async () => {
    await openTokens();

    await pressButton('Delete Test Phone');
    await screen.findByText(/signs you out/);
    await pressButton('Delete and sign out');

    await waitForNotice('success', 'Token deleted. This device is signed out.');
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('shows the snapshot after an offline restart, with deletion disabled until it reconnects', async () => {
    const app = await openTokens();

    const { services } = await app.restart({ prepareServices: ({ network }) => network.setConnected(false) });
    await pressButton('Tokens');

    await screen.findByText('Offline');
    expect(screen.getAllByRole('button', { name: /^Delete/, disabled: true })).toHaveLength(4);
    await act(async () => services.network.setConnected(true));
    await screen.findByRole('button', { name: 'Delete Galaxy S26', disabled: false });
});

test('disables an open confirmation when the phone goes offline', async () => {
    const { services } = await openTokens();
    await pressButton('Delete Galaxy S26');

    await act(async () => services.network.setConnected(false));

    expect(await screen.findByRole('button', { name: 'Delete' })).toBeDisabled();
});

test('hides the snapshot once the server revokes the permission', async () => {
    const app = await openTokens();
    app.server.updateUser('manager', { permissions: [] });

    await app.restart();
    await pressButton('Tokens');

    await screen.findByRole('heading', { name: 'No access' });
    expect(screen.queryByText('Galaxy S26')).not.toBeOnTheScreen();
});
