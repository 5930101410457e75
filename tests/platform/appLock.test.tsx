import { BackHandler, DeviceEventEmitter, Keyboard, Platform } from 'react-native';
import { act, screen } from '@testing-library/react-native';

import { APP_LOCK_TIMEOUT_MS } from '@/constants/limits';
import { NOTICE_DURATION_MS } from '@/constants/notices';
import { createSpbTransfer } from '../../dev/server/fixtures';
import type { FakeServices } from '../../dev/standIns/fakeServices';
import { TEST_LOGINS } from '../../dev/testLogins';
import {
    advanceTimers,
    enterText,
    INCLUDE_HIDDEN,
    openRecord,
    pressButton,
    setAppStatus,
    submitCredentials,
    waitForMenu,
    waitForNotice
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

const queryOverlay = () => screen.queryByTestId('privacyOverlay');
const queryMenuButton = () => screen.queryByRole('button', { name: 'Open menu' });
const waitForLock = () => screen.findByRole('button', { name: 'Unlock', disabled: false });
const failPrompts = ({ biometrics }: FakeServices) => biometrics.setPromptHandler(async () => false);
const renderLockedApp = () => renderApp({ hasBiometrics: true, prepareServices: failPrompts });

async function returnAfterTimeout(services: FakeServices) {
    failPrompts(services);
    await setAppStatus(services, 'background');
    services.clock.advance(APP_LOCK_TIMEOUT_MS);
    await setAppStatus(services, 'active');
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

        await setAppStatus(services, status);
        expect(queryOverlay()).toBeOnTheScreen();
        expect(screen.queryByLabelText('Password')).not.toBeOnTheScreen();

        await setAppStatus(services, 'active');
        expect(queryOverlay()).not.toBeOnTheScreen();
        expect(screen.getByLabelText('Password')).toHaveDisplayValue('partial');
    });

    test('covers Login in the background, but not under a password manager', async () => {
        const { services } = await renderApp({ stage: 'signedOut' });

        await setAppStatus(services, 'inactive');
        expect(queryOverlay()).not.toBeOnTheScreen();

        await setAppStatus(services, 'background');
        expect(queryOverlay()).toBeOnTheScreen();
    });
});

describe('app lock', () => {
    test('covers a restored session and prompts by itself only once', async () => {
        const { services } = await renderLockedApp();
        expect(queryMenuButton()).not.toBeOnTheScreen();
        await waitForLock();

        await returnAfterTimeout(services);

        expect(services.biometrics.prompts).toEqual([{ title: 'Unlock Rubrica', cancelLabel: 'Cancel' }]);
        expect(queryMenuButton()).not.toBeOnTheScreen();
    });

    test('waits for the app to be active before it prompts', async () => {
        const { services } = await renderApp({
            hasBiometrics: true,
            prepareServices: ({ lifecycle }) => lifecycle.setStatus('background')
        });
        await waitForLock();
        expect(services.biometrics.prompts).toEqual([]);

        await setAppStatus(services, 'active');

        await waitForMenu();
    });

    test('unlocks offline', async () => {
        const { services } = await renderLockedApp();
        await waitForLock();
        await act(async () => services.network.setConnected(false));

        await unlockApp(services);

        expect(await waitForMenu()).toBeOnTheScreen();
    });

    async function renderInvalidatedLock() {
        const { services } = await renderLockedApp();
        await waitForLock();
        await services.biometrics.invalidateEnrollment();
        await pressButton('Unlock');
    }

    test('explains an enrollment change', async () => {
        await renderInvalidatedLock();

        expect(await screen.findByText(/^Biometrics are unavailable/)).toBeOnTheScreen();
    });

    test('"Sign in again" leads to an unlocked session', async () => {
        await renderInvalidatedLock();

        await pressButton('Sign in again');
        await submitCredentials(TEST_LOGINS.manager);

        expect(await waitForMenu()).toBeOnTheScreen();
    });

    test('dismisses the keyboard', async () => {
        const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

        await renderLockedApp();
        await waitForLock();

        expect(dismissKeyboard).toHaveBeenCalled();
    });

    if (Platform.OS === 'android') {
        test('exits on the back button, which does not reach the navigator', async () => {
            const exitApp = jest.spyOn(BackHandler, 'exitApp').mockReturnValue();
            const { services } = await renderLockedApp();
            await waitForLock();
            await act(async () => services.deepLinks.open('rubrica://setup'));

            await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
            await unlockApp(services);

            await screen.findByRole('heading', { name: 'Settings' });
            expect(exitApp).toHaveBeenCalledTimes(1);
        });
    }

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

    async function finishApprovalWhileLocked() {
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
        return services;
    }

    test('"Sign in again" warns of an unseen result without naming it', async () => {
        await finishApprovalWhileLocked();

        await pressButton('Sign in again');

        await waitForNotice('warning', /^Rubrica locked before it could show the result of your last action/);
        expect(screen.queryByText(/Moinho|R\$/, INCLUDE_HIDDEN)).not.toBeOnTheScreen();
    });

    test('holds the result of an action until the app is unlocked', async () => {
        const services = await finishApprovalWhileLocked();
        await advanceTimers(NOTICE_DURATION_MS.success);
        expect(screen.queryByRole('alert', INCLUDE_HIDDEN)).not.toBeOnTheScreen();
        expect(services.haptics.triggeredTypes).toEqual([]);

        await unlockApp(services);
        await waitForNotice('success', 'R$ 1,00 to Moinho approved');
    });
});
