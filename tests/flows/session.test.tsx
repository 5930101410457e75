import { act, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { postPixPayment } from '@/api/recordEndpoints';
import { getRecordLocator } from '@/api/records';
import type { PixTransfer } from '@/api/schemas';
import { runFinancialAction } from '@/redux/financialActions/runFinancialAction';
import { refetchRecord } from '@/redux/records/recordRefetch';
import type { createAppStore } from '@/redux/store';
import { createPixTransfer } from '../../dev/server/fixtures';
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
import { waitForTimers } from '../support/testEnvironment';

test('a session is restored offline, and Login never renders while the keychain is read', async () => {
    const loginButtons: unknown[] = [];
    await renderApp({
        prepareServices({ network, secureStorage }) {
            const { getItem } = secureStorage;
            network.setConnected(false);
            secureStorage.getItem = async (key) => {
                await waitForTimers(100);
                loginButtons.push(screen.queryByRole('button', { name: 'Sign in' }));
                return getItem(key);
            };
        }
    });

    expect(screen.getByRole('button', { name: 'Open menu' })).toBeOnTheScreen();
    expect(loginButtons).toEqual([null]);
});

test('401s return to Login with one yellow notice and the last username', async () => {
    const { server, services } = await renderApp();
    const hold = server.holdRequests({ stage: 'request' });
    await pressButton('SPB to Send');

    server.expireSessions();
    hold.release();

    await waitForNotice('warning', 'Session expired');
    expect(screen.getByLabelText('Username')).toHaveDisplayValue('manager');
    expect(services.haptics.triggeredTypes).toEqual(['warning']);
});

test('Logout works offline and outlasts a restart', async () => {
    const { restart } = await renderApp({ prepareServices: ({ network }) => network.setConnected(false) });

    await pressDrawerItem('Logout');
    await screen.findByRole('button', { name: 'Sign in' });
    await restart();

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

// tests/support/setup.ts fails the test on any console output, which covers the log.
test('no secret reaches Redux state, AsyncStorage, navigation parameters or a log', async () => {
    const pin = '739184';
    const transfer = { ...createPixTransfer(), recordType: 'pix' as const };
    const { server, services } = await renderApp({ stage: 'signedOut', records: { pix: [transfer] } });
    server.updateUser('approver', { pin });
    const store: ReturnType<typeof createAppStore>['store'] = screen.UNSAFE_getByType(Provider).props.store;
    const states: unknown[] = [];
    store.subscribe(() => states.push(store.getState()));
    const setItemSpy = jest.spyOn(services.storage, 'setItem');
    const getRoutes = () => screen.UNSAFE_root.findAll(({ props }) => !!props.route).map(({ props }) => props.route);

    await submitCredentials(TEST_LOGINS.approver);
    await pressControl('switch', 'Remember this device');
    const signInRoutes = getRoutes();
    const code = generateTotpCode();
    await enterText('Verification code', code);
    await pressDrawerItem('Logout');
    await submitCredentials(TEST_LOGINS.approver);
    await waitForMenu();
    await act(async () => {
        await store.dispatch(refetchRecord(getRecordLocator(transfer)));
        await store.dispatch(
            runFinancialAction<PixTransfer>(transfer, (...request) => postPixPayment(...request, pin))
        );
    });

    const tokens = new Set(JSON.stringify(server.requests).match(/(access|device|challenge)-[\da-f-]{36}/g));
    const exposedText = JSON.stringify([
        states,
        setItemSpy.mock.calls,
        services.storage.getEntries(),
        signInRoutes,
        getRoutes()
    ]);
    expect(server.appliedActions).toHaveLength(1);
    expect(tokens.size).toBe(4);
    expect(signInRoutes).toContainEqual(expect.objectContaining({ name: 'SecondFactor' }));
    for (const secret of [TEST_LOGINS.approver.password, code, pin, ...tokens]) {
        expect(exposedText).not.toMatch(new RegExp(`\\b${secret}\\b`));
    }
});
