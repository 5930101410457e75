import { AccessibilityInfo } from 'react-native';
import { fireEvent, screen } from '@testing-library/react-native';

import { NOTICE_DURATION_MS } from '@/constants/notices';
import {
    advanceTimers,
    pressButton,
    setAppStatus,
    submitCredentials,
    waitForMenu,
    waitForNotice
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

beforeEach(() => jest.clearAllMocks());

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
        await setAppStatus(services, 'background');
        await setAppStatus(services, 'active');

        expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    });

    test('does not expire in the background', async () => {
        const { services } = await showErrorNotice();

        await setAppStatus(services, 'background');
        await advanceTimers(NOTICE_DURATION_MS.error);
        await setAppStatus(services, 'active');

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
