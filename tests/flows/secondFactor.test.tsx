import { TextInput } from 'react-native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { CodeInput } from '@/features/auth/codeInput';
import { CHALLENGE_LIFETIME_MS } from '../../dev/server/routes/loginRoutes';
import { generateTotpCode, TEST_LOGINS } from '../../dev/testLogins';
import {
    enterText,
    pressButton,
    pressControl,
    pressDrawerItem,
    submitCredentials,
    waitForMenu,
    waitForNotice,
    waitForRequestsToSettle
} from '../support/interactions';
import { RATE_LIMIT_FAULT } from '../support/rateLimitFault';
import { renderApp } from '../support/renderApp';
import { advanceClock, getRequests } from '../support/testEnvironment';

const INVALID_CODE = '012345';
const ATTEMPT_LABELS = ['4 attempts left', '3 attempts left', '2 attempts left', '1 attempt left'];

const getCodeInput = () => screen.getByLabelText('Verification code');
const enterCode = (text: string) => enterText('Verification code', text);

async function openCodeScreen(serverClockOffsetMs = 0) {
    const app = await renderApp({ stage: 'signedOut', getTime: () => Date.now() + serverClockOffsetMs });
    await submitCredentials(TEST_LOGINS.approver);
    await screen.findByLabelText('Verification code');
    return { ...app, getCodeBodies: () => getRequests(app.server, '/login/2fa').map(({ body }) => body) };
}

test('submits once when every digit, and the whole code again, arrive before a render', async () => {
    const { getCodeBodies } = await openCodeScreen();
    const code = generateTotpCode();
    act(() => [1, 2, 3, 4, 5, 6, 6].forEach((length) => fireEvent.changeText(getCodeInput(), code.slice(0, length))));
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

test('"Paste code" rejects other text without an attempt', async () => {
    const { server, services, getCodeBodies } = await openCodeScreen();
    await enterCode('9');
    services.clipboard.setText('NF 4821');
    await pressButton('Paste code');

    await screen.findByText(/not a 6-digit code/);
    await waitForRequestsToSettle(server);
    expect(getCodeInput()).toHaveDisplayValue('9');
    expect(getCodeBodies()).toEqual([]);
    expect(screen.queryByText('4 attempts left')).not.toBeOnTheScreen();
});

test('"Paste code" replaces typed digits with a code', async () => {
    const { services, getCodeBodies } = await openCodeScreen();
    await enterCode('9');
    services.clipboard.setText('012 345');
    await pressButton('Paste code');

    await screen.findByText('4 attempts left');
    expect(getCodeBodies()).toMatchObject([{ code: '012345' }]);
});

test('an invalid code shakes the cells', async () => {
    await openCodeScreen();
    const cells = screen.UNSAFE_getByType(CodeInput).parent;
    const transforms = new Set<string>();

    await enterCode(INVALID_CODE);

    await waitFor(
        () => {
            transforms.add(JSON.stringify(getAnimatedStyle(cells)));
            expect(transforms.size).toBeGreaterThan(2);
        },
        { interval: 16 }
    );
});

test('an invalid code returns the focus to the input', async () => {
    await openCodeScreen();
    const focusInput = jest.mocked(TextInput.prototype.focus);
    for (const expectedText of ATTEMPT_LABELS) {
        focusInput.mockClear();
        await enterCode(INVALID_CODE);
        await screen.findByText(expectedText);
        await waitFor(() => expect(focusInput).toHaveBeenCalled());
    }
});

test('the fifth invalid code returns to Login', async () => {
    await openCodeScreen();
    for (const expectedText of ATTEMPT_LABELS) {
        await enterCode(INVALID_CODE);
        await screen.findByText(expectedText);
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

test.each([
    ['behind', 1],
    ['ahead of', -1]
])('reports a clock that is 31 seconds %s the server, but not 30', async (direction, sign) => {
    const { server, services } = await openCodeScreen();
    // The Date header has whole seconds.
    const time = new Date().setMilliseconds(0);
    services.clock.getTime = () => time;
    for (const offsetMs of [30_000, 31_000]) {
        const headers = { Date: new Date(time + sign * offsetMs).toUTCString() };
        server.addFault({ type: 'customResponse', status: 401, count: 1, headers });
    }

    await enterCode(INVALID_CODE);
    await screen.findByText('4 attempts left');
    expect(screen.queryByText(/clock/)).not.toBeOnTheScreen();

    await enterCode(INVALID_CODE);
    expect(await screen.findByText(`clock is 31 seconds ${direction} the server`, { exact: false })).toBeOnTheScreen();
});

test('does not report a delayed response as clock skew', async () => {
    const { server } = await openCodeScreen();
    server.addFault({ type: 'customResponse', status: 401, headers: { Date: new Date().toUTCString() } });
    await enterCode(INVALID_CODE);
    advanceClock(120_000);

    await screen.findByText('4 attempts left');
    expect(screen.queryByText(/clock/)).not.toBeOnTheScreen();
});

test('explains a rejected device trust', async () => {
    const { server } = await openCodeScreen();
    await pressControl('switch', 'Remember this device');
    await enterCode(generateTotpCode());
    await pressDrawerItem('Logout');
    server.revokeDeviceTrust();
    await submitCredentials(TEST_LOGINS.approver);

    expect(await screen.findByText(/no longer remembers this device/)).toBeOnTheScreen();
});

test('explains a reused code', async () => {
    await openCodeScreen();
    const code = generateTotpCode();
    await enterCode(code);
    await pressDrawerItem('Logout');
    await submitCredentials(TEST_LOGINS.approver);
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
    await waitFor(() => expect(screen.queryByText('Too many attempts')).not.toBeOnTheScreen());
    await enterCode('333333');

    await screen.findByText('4 attempts left');
    expect(getCodeBodies()).toMatchObject([{ code: '111111' }, { code: '333333' }]);
});

test.each(['Try again', 'Paste code'])('no connection costs no attempt, and "%s" resends the code', async (label) => {
    const { services } = await openCodeScreen();
    services.clipboard.setText(INVALID_CODE);
    services.network.setConnected(false);
    await enterCode(INVALID_CODE);
    await screen.findByText(/did not count as an attempt/);
    services.network.setConnected(true);

    await pressButton(label);
    expect(await screen.findByText('4 attempts left')).toBeOnTheScreen();
});

test('"Need help?" covers the source of the code and a lost authenticator', async () => {
    await openCodeScreen();
    await pressButton('Need help?');

    expect(await screen.findByText('Where the code comes from')).toBeOnTheScreen();
    expect(screen.getByText('Lost your authenticator?')).toBeOnTheScreen();
});
