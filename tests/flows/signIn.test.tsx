import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { CodeInput } from '@/features/auth/codeInput';
import type { Fault } from '../../dev/fakeServer';
import { CHALLENGE_LIFETIME_MS } from '../../dev/server/routes/loginRoutes';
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
import { addCleanupTask, advanceClock, getRequests } from '../support/testEnvironment';

const INVALID_CODE = '012345';
const RATE_LIMIT_FAULT: Fault = {
    type: 'customResponse',
    count: 1,
    status: 429,
    body: { code: 'RATE_LIMITED', message: 'Slow down' },
    headers: { 'Retry-After': '119' }
};

const getCodeInput = () => screen.getByLabelText('Verification code');
const enterCode = (text: string) => enterText('Verification code', text);

async function openCodeScreen(serverClockOffsetMs = 0) {
    const app = await renderApp({ stage: 'signedOut', getTime: () => Date.now() + serverClockOffsetMs });
    await submitCredentials(TEST_LOGINS.approver);
    await screen.findByLabelText('Verification code');
    return { ...app, getCodeBodies: () => getRequests(app.server, '/login/2fa').map(({ body }) => body) };
}

describe('Login', () => {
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
});

describe('second factor', () => {
    test('submits once when every digit, and the whole code again, arrive before a render', async () => {
        const { getCodeBodies } = await openCodeScreen();
        const code = generateTotpCode();
        act(() =>
            [1, 2, 3, 4, 5, 6, 6].forEach((length) => fireEvent.changeText(getCodeInput(), code.slice(0, length)))
        );
        await enterCode(code);

        await waitForMenu();
        expect(getCodeBodies()).toMatchObject([{ code, remember: false }]);
    });

    test('keeps fast typing and the switch across a visit to the authenticator app', async () => {
        const { services } = await openCodeScreen();
        await pressControl('switch', 'Remember this device');
        act(() => ['0', '04', '042'].forEach((text) => fireEvent.changeText(getCodeInput(), text)));
        act(() => services.lifecycle.setStatus('background'));
        act(() => services.lifecycle.setStatus('active'));

        expect(getCodeInput()).toHaveDisplayValue('042');
        expect(screen.getByRole('switch')).toBeChecked();
    });

    test('"Paste code" rejects other text without an attempt, and replaces typed digits with a code', async () => {
        const { services, getCodeBodies } = await openCodeScreen();
        await enterCode('9');
        services.clipboard.setText('NF 4821');
        await pressButton('Paste code');
        await screen.findByText(/not a 6-digit code/);
        expect(getCodeInput()).toHaveDisplayValue('9');

        services.clipboard.setText('012 345');
        await pressButton('Paste code');
        await screen.findByText('4 attempts left');
        expect(getCodeBodies()).toMatchObject([{ code: '012345' }]);
    });

    test('an invalid code shakes the cells', async () => {
        await openCodeScreen();
        const cells = screen.UNSAFE_getByType(CodeInput).parent;
        const transforms = new Set<string>();
        const intervalId = setInterval(() => transforms.add(JSON.stringify(getAnimatedStyle(cells))), 16);
        addCleanupTask(() => clearInterval(intervalId));

        await enterCode(INVALID_CODE);

        await waitFor(() => expect(transforms.size).toBeGreaterThan(2));
    });

    test('counts invalid codes, keeps the focus, and returns to Login after the fifth', async () => {
        await openCodeScreen();
        const focusInput = jest.mocked(screen.UNSAFE_getByProps({ 'aria-label': 'Verification code' }).instance.focus);
        for (const expectedText of ['4 attempts left', '3 attempts left', '2 attempts left', '1 attempt left']) {
            focusInput.mockClear();
            await enterCode(INVALID_CODE);
            await screen.findByText(expectedText);
            await waitFor(() => expect(focusInput).toHaveBeenCalled());
        }
        await enterCode(INVALID_CODE);

        await waitForNotice('error', /^Five incorrect codes/);
        expect(await screen.findByLabelText('Password')).toHaveDisplayValue('');
    });

    test.each([
        [120_000, /clock is 2 minutes behind the server. Turn on automatic/],
        [-3_600_000 * 3, /clock is 3 hours ahead of the server. Turn on automatic/]
    ])('explains a server clock offset of %i ms after an invalid code', async (offsetMs, expectedText) => {
        await openCodeScreen(offsetMs);
        await enterCode(generateTotpCode());
        expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    });

    test('does not report a delayed response as clock skew', async () => {
        const { server } = await openCodeScreen();
        server.addFault({ type: 'customResponse', status: 401, headers: { Date: new Date().toUTCString() } });
        await enterCode(INVALID_CODE);
        advanceClock(120_000);

        await screen.findByText('4 attempts left');
        expect(screen.queryByText(/clock/)).toBeNull();
    });

    test('explains a rejected device trust, and a reused code', async () => {
        const { server } = await openCodeScreen();
        const code = generateTotpCode();
        await pressControl('switch', 'Remember this device');
        await enterCode(code);
        await pressDrawerItem('Logout');
        server.revokeDeviceTrust();
        await submitCredentials(TEST_LOGINS.approver);
        expect(await screen.findByText(/no longer remembers this device/)).toBeOnTheScreen();

        await enterCode(code);
        expect(await screen.findByText(/Each code works only once/)).toBeOnTheScreen();
    });

    test('an expired challenge returns to Login', async () => {
        await openCodeScreen();
        advanceClock(CHALLENGE_LIFETIME_MS);
        await enterCode(generateTotpCode());

        await waitForNotice('warning', /verification took too long/);
        expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    });

    test('a rate limit costs no attempt and sends nothing during its countdown', async () => {
        const { server, getCodeBodies } = await openCodeScreen();
        server.addFault(RATE_LIMIT_FAULT);
        await enterCode('111111');
        await screen.findByText(/^Try again in 1:\d\d$/);
        await enterCode('222222');
        advanceClock(119_000);
        await waitFor(() => expect(screen.queryByText('Too many attempts')).toBeNull());
        await enterCode('333333');

        await screen.findByText('4 attempts left');
        expect(getCodeBodies()).toMatchObject([{ code: '111111' }, { code: '333333' }]);
    });

    test.each(['Try again', 'Paste code'])(
        'no connection costs no attempt, and "%s" resends the code',
        async (label) => {
            const { services } = await openCodeScreen();
            services.clipboard.setText(INVALID_CODE);
            services.network.setConnected(false);
            await enterCode(INVALID_CODE);
            await screen.findByText(/did not count as an attempt/);
            services.network.setConnected(true);

            await pressButton(label);
            expect(await screen.findByText('4 attempts left')).toBeOnTheScreen();
        }
    );

    test('"Need help?" covers the source of the code and a lost authenticator', async () => {
        await openCodeScreen();
        await pressButton('Need help?');

        expect(await screen.findByText('Where the code comes from')).toBeOnTheScreen();
        expect(screen.getByText('Lost your authenticator?')).toBeOnTheScreen();
    });
});
