import { AccessibilityInfo, BackHandler, DeviceEventEmitter, Keyboard, Platform } from 'react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { APP_LOCK_TIMEOUT_MS } from '@/constants/limits';
import { NOTICE_DURATION_MS } from '@/constants/notices';
import type { AppStatus } from '@/services/platformServices';
import { createSpbTransfer } from '../../dev/server/fixtures';
import type { FakeServices } from '../../dev/standIns/fakeServices';
import { TEST_LOGINS } from '../../dev/testLogins';
import {
    advanceTimers,
    enterText,
    openRecord,
    pressButton,
    submitCredentials,
    waitForMenu,
    waitForNotice
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

const queryOverlay = () => screen.queryByTestId('privacyOverlay');
const queryMenuButton = () => screen.queryByRole('button', { name: 'Open menu' });
const waitForLock = () => screen.findByRole('button', { name: 'Unlock', disabled: false });
const failPrompts = ({ biometrics }: FakeServices) => biometrics.setPromptHandler(async () => false);
const renderLockedApp = () => renderApp({ hasBiometrics: true, prepareServices: failPrompts });

function setStatus({ lifecycle }: FakeServices, status: AppStatus) {
    return act(async () => lifecycle.setStatus(status));
}

async function returnAfterTimeout(services: FakeServices) {
    failPrompts(services);
    await setStatus(services, 'background');
    services.clock.advance(APP_LOCK_TIMEOUT_MS);
    await setStatus(services, 'active');
}

function unlockApp({ biometrics }: FakeServices) {
    biometrics.setPromptHandler(async () => true);
    return pressButton('Unlock');
}

beforeEach(() => jest.clearAllMocks());

describe('privacy overlay', () => {
    test.each(['inactive', 'background'] as const)('hides an open sheet only while the app is %s', async (status) => {
        const { services } = await renderApp();
        await pressButton('Tokens');
        await pressButton('Delete Test Phone');
        await enterText('Password', 'partial');

        await setStatus(services, status);
        expect(queryOverlay()).toBeOnTheScreen();
        expect(screen.queryByLabelText('Password')).toBeNull();

        await setStatus(services, 'active');
        expect(queryOverlay()).toBeNull();
        expect(screen.getByLabelText('Password')).toHaveDisplayValue('partial');
    });

    test('covers Login in the background, but not under a password manager', async () => {
        const { services } = await renderApp({ stage: 'signedOut' });

        await setStatus(services, 'inactive');
        expect(queryOverlay()).toBeNull();

        await setStatus(services, 'background');
        expect(queryOverlay()).toBeOnTheScreen();
    });
});

describe('app lock', () => {
    test('covers a restored session and prompts by itself only once', async () => {
        const { services } = await renderLockedApp();
        expect(queryMenuButton()).toBeNull();
        await waitForLock();

        await returnAfterTimeout(services);

        expect(services.biometrics.prompts).toEqual([{ title: 'Unlock Rubrica', cancelLabel: 'Cancel' }]);
        expect(queryMenuButton()).toBeNull();
    });

    test('waits for the app to be active before it prompts', async () => {
        const { services } = await renderApp({
            hasBiometrics: true,
            prepareServices: ({ lifecycle }) => lifecycle.setStatus('background')
        });
        await waitForLock();
        expect(services.biometrics.prompts).toEqual([]);

        await setStatus(services, 'active');

        await waitForMenu();
    });

    test('unlocks offline', async () => {
        const { services } = await renderLockedApp();
        await waitForLock();
        await act(async () => services.network.setConnected(false));

        await unlockApp(services);

        expect(await waitForMenu()).toBeOnTheScreen();
    });

    test('explains an enrollment change, and "Sign in again" leads to an unlocked session', async () => {
        const { services } = await renderLockedApp();
        await waitForLock();
        await services.biometrics.invalidateEnrollment();

        await pressButton('Unlock');
        await screen.findByText(/^Biometrics are unavailable/);
        await pressButton('Sign in again');
        await submitCredentials(TEST_LOGINS.manager);

        expect(await waitForMenu()).toBeOnTheScreen();
    });

    test('dismisses the keyboard and keeps Android back from the navigator', async () => {
        const { services } = await renderApp({
            hasBiometrics: true,
            prepareServices(preparedServices) {
                failPrompts(preparedServices);
                jest.spyOn(Keyboard, 'dismiss');
                jest.spyOn(BackHandler, 'exitApp').mockReturnValue();
            }
        });
        await waitForLock();
        expect(Keyboard.dismiss).toHaveBeenCalled();
        await act(async () => services.deepLinks.open('rubrica://setup'));

        await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
        await unlockApp(services);

        await screen.findByRole('heading', { name: 'Settings' });
        expect(BackHandler.exitApp).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
    });

    test('leaves the second factor and its keyboard alone', async () => {
        const { services } = await renderApp({ stage: 'signedOut', hasBiometrics: true });
        await submitCredentials(TEST_LOGINS.approver);
        await enterText('Verification code', '7');
        const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

        await returnAfterTimeout(services);

        expect(screen.getByLabelText('Verification code')).toHaveDisplayValue('7');
        expect(dismissKeyboard).not.toHaveBeenCalled();
        expect(services.biometrics.prompts).toEqual([]);
    });

    test('holds the result of an action until the app is unlocked', async () => {
        const records = { spb: [createSpbTransfer({ beneficiaryName: 'Moinho', amountCents: 100 })] };
        const { server, services } = await renderApp({ hasBiometrics: true, records });
        const hold = server.holdRequests({ path: '/approve', stage: 'response' });
        await openRecord('SPB to Send', 'Moinho');
        await pressButton('Approve');
        await pressButton('Confirm approval');
        await hold.waitForRequest();

        await returnAfterTimeout(services);
        hold.release();
        await screen.findByLabelText(/^Moinho, .*Approved/, INCLUDE_HIDDEN);
        await advanceTimers(NOTICE_DURATION_MS.success);
        expect(screen.queryByRole('alert', INCLUDE_HIDDEN)).toBeNull();
        expect(services.haptics.triggeredTypes).toEqual([]);

        await unlockApp(services);
        await waitForNotice('success', 'R$ 1,00 to Moinho approved');
    });
});

describe('notice', () => {
    async function showErrorNotice() {
        const app = await renderApp({ stage: 'signedOut' });
        await submitCredentials({ username: 'manager', password: 'invalid' });
        await waitForNotice('error', /^Incorrect/);
        return app;
    }

    test('triggers one haptic and one announcement', async () => {
        const { services } = await showErrorNotice();

        expect(services.haptics.triggeredTypes).toEqual(['error']);
        expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
            [expect.stringMatching(/^Incorrect/)]
        ]);
    });

    test.each([
        ['a tap', async () => fireEvent.press(screen.getByRole('alert'))],
        ['its duration', () => advanceTimers(NOTICE_DURATION_MS.error)]
    ])('does not return once it is dismissed by %s', async (_cause, dismissNotice) => {
        const { services } = await showErrorNotice();
        await advanceTimers(0);

        await dismissNotice();
        await setStatus(services, 'background');
        await setStatus(services, 'active');

        expect(screen.queryByRole('alert')).toBeNull();
    });

    test('does not expire in the background', async () => {
        const { services } = await showErrorNotice();

        await setStatus(services, 'background');
        await advanceTimers(NOTICE_DURATION_MS.error);
        await setStatus(services, 'active');

        expect(screen.getByRole('alert')).toBeOnTheScreen();
    });
});

describe('recovery screen', () => {
    test('retries a launch whose storage was unreadable, with the session kept', async () => {
        const { services } = await renderApp({
            prepareServices: ({ storage }) => storage.setFailure({ operation: 'read' })
        });
        await screen.findByRole('heading', { name: 'Rubrica could not read its data' });

        services.storage.setFailure(null);
        await pressButton('Try again');

        expect(await waitForMenu()).toBeOnTheScreen();
    });

    test('reopens the app after a rendering error, with the session kept', async () => {
        // React logs the error that the boundary catches.
        const consoleError = jest.spyOn(console, 'error').mockReturnValue();
        const getAppVersion = jest.fn((): string => {
            throw new Error('Simulated rendering error');
        });
        await renderApp({ prepareServices: ({ device }) => Object.assign(device, { getAppVersion }) });
        await screen.findByRole('heading', { name: 'Something went wrong' });
        consoleError.mockRestore();

        getAppVersion.mockImplementation(() => '1.0.0');
        await pressButton('Reopen Rubrica');

        expect(await waitForMenu()).toBeOnTheScreen();
    });
});
