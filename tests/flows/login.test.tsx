import { TextInput } from 'react-native';
import { fireEvent, screen } from '@testing-library/react-native';

import { TEST_LOGINS } from '../../dev/testLogins';
import { enterText, submitCredentials, waitForNotice } from '../support/interactions';
import { RATE_LIMIT_FAULT } from '../support/rateLimitFault';
import { renderApp } from '../support/renderApp';
import { advanceClock } from '../support/testEnvironment';

test('names an empty or oversized field and sends nothing', async () => {
    const { server } = await renderApp({ stage: 'signedOut' });
    await submitCredentials({ username: '  ', password: 'a'.repeat(1_025) });

    expect(screen.getByText('Enter your username.')).toBeOnTheScreen();
    expect(screen.getByText(/longer than 1,024 characters/)).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
});

test('marks its fields for password managers', async () => {
    await renderApp({ stage: 'signedOut' });
    expect(screen.getByLabelText('Username')).toHaveProp('autoComplete', 'username');
    expect(screen.getByLabelText('Password')).toHaveProp('autoComplete', 'current-password');
});

test("the username's return key moves the focus to the password", async () => {
    await renderApp({ stage: 'signedOut' });
    // Every mocked TextInput shares one `focus` function.
    const focusInput = jest.mocked(TextInput.prototype.focus).mockClear();

    fireEvent(screen.getByLabelText('Username'), 'submitEditing');

    expect(focusInput.mock.contexts.map(({ props }) => props['aria-label'])).toEqual(['Password']);
});

test('the return key sends the trimmed username and the unaltered password, once', async () => {
    const { server } = await renderApp({ stage: 'signedOut' });
    const password = ' Se\u0301nha\u200B ';
    await enterText('Username', '\u200E manager ');
    await enterText('Password', password);
    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    fireEvent(screen.getByLabelText('Password'), 'submitEditing');

    await waitForNotice('error', 'Incorrect username or password');
    expect(server.requests).toMatchObject([{ body: { username: 'manager', password } }]);
});

test('DATABASE_NOT_FOUND leads to Settings', async () => {
    await renderApp({ stage: 'signedOut', prepareServer: (server) => server.setDatabases([]) });
    await submitCredentials(TEST_LOGINS.manager);

    await waitForNotice('error', 'Database not found.');
    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('a 429 counts down before the next sign-in', async () => {
    await renderApp({ stage: 'signedOut', prepareServer: (server) => server.addFault(RATE_LIMIT_FAULT) });
    await submitCredentials(TEST_LOGINS.manager);
    expect(await screen.findByRole('button', { name: /^Try again in 1:\d\d$/ })).toBeDisabled();

    advanceClock(119_000);
    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeEnabled();
});
