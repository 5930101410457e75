import { act, screen, waitFor } from '@testing-library/react-native';

import { POLL_INTERVAL_MS, STALE_DATA_AGE_MS } from '@/constants/limits';
import { createSpbTransfer } from '../../dev/server/fixtures';
import { createObservable } from '../../dev/standIns/emitter';
import { advanceTimers, pressButton, pressControl, waitForRequestsToSettle } from '../support/interactions';
import { createNumberedTransfers, pullToRefresh, renderSpbList, timeOutRead } from '../support/listInteractions';
import { advanceClock } from '../support/testEnvironment';

/** The timeout ends before the next automatic retry, which would hide a failure. */
function waitUntilOnline() {
    return waitFor(() => expect(screen.queryByText('Offline')).not.toBeOnTheScreen(), {
        timeout: POLL_INTERVAL_MS / 2
    });
}

describe('rows', () => {
    test('are refreshed by a pull', async () => {
        const { server } = await renderSpbList(createNumberedTransfers(1));
        server.getRecords().spb.unshift(createSpbTransfer({ beneficiaryName: 'New supplier' }));
        pullToRefresh();
        expect(await screen.findByText('New supplier')).toBeOnTheScreen();
    });

    test('are refreshed on returning to the app once they are stale', async () => {
        const { server, services } = await renderSpbList(createNumberedTransfers(1));
        act(() => services.lifecycle.setStatus('background'));
        server.getRecords().spb[0].status = 'sent';
        advanceClock(STALE_DATA_AGE_MS);
        act(() => services.lifecycle.setStatus('active'));
        expect(await screen.findByText('Sent')).toBeOnTheScreen();
    });

    test('are marked as not updated after a failed refresh', async () => {
        const { server } = await renderSpbList(createNumberedTransfers(1));
        server.addFault({ type: 'serverError' });
        pullToRefresh();
        await screen.findByText('Not updated');
        expect(screen.getByText('Supplier 1')).toBeOnTheScreen();
    });

    test('are not refetched after the app was only inactive', async () => {
        const { server, services } = await renderSpbList(createNumberedTransfers(1));
        await waitForRequestsToSettle(server);
        server.requests.length = 0;
        act(() => services.lifecycle.setStatus('inactive'));
        advanceClock(STALE_DATA_AGE_MS);
        act(() => services.lifecycle.setStatus('active'));
        await waitForRequestsToSettle(server);
        expect(server.requests).toEqual([]);
    });

    test('are marked as updating only while a refresh is slow', async () => {
        const { server } = await renderSpbList(createNumberedTransfers(1));
        const hold = server.holdRequests({ path: '/spb', stage: 'request' });
        pullToRefresh();
        await advanceTimers(100);
        expect(screen.queryByText('Updating')).not.toBeOnTheScreen();

        await advanceTimers(1_500);
        await screen.findByText('Updating');
        expect(screen.getByText('Supplier 1')).toBeOnTheScreen();

        hold.release();
        await waitFor(() => expect(screen.queryByText('Updating')).not.toBeOnTheScreen());
    });
});

test('a filter change that times out keeps the chosen filter, which can be changed again', async () => {
    const { server } = await renderSpbList(createNumberedTransfers(1));
    await timeOutRead(server, () => pressControl('switch', 'Hide completed/canceled'));
    await screen.findByRole('heading', { name: 'Offline' });
    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(screen.queryByText('Supplier 1')).not.toBeOnTheScreen();

    await pressControl('switch', 'Hide completed/canceled');

    await screen.findByText('Supplier 1');
    await waitUntilOnline();
});

describe('offline', () => {
    test('a restart shows the last loaded rows with their own filters and time', async () => {
        const { restart } = await renderSpbList([
            ...createNumberedTransfers(1),
            createSpbTransfer({ beneficiaryName: 'Closed', status: 'completed' })
        ]);
        await pressControl('switch', 'Hide completed/canceled');
        await screen.findByText('Closed');
        advanceClock(3_600_000);

        await restart({ prepareServices: ({ network }) => network.setConnected(false) });
        await pressButton('SPB to Send');

        await screen.findByText('Closed');
        expect(screen.getByText('Showing data from 09:40')).toBeOnTheScreen();
        expect(screen.getByRole('switch', { name: 'Hide completed/canceled' })).not.toBeChecked();
    });

    test('a timeout shows the banner and disables actions', async () => {
        const { server } = await renderSpbList(createNumberedTransfers(1));
        await timeOutRead(server, pullToRefresh);
        await screen.findByText('Offline');
        expect(screen.getByRole('button', { name: 'Select' })).toBeDisabled();
    });

    test("the banner stays after reconnecting until the list's own read succeeds", async () => {
        const { server, services } = await renderSpbList(createNumberedTransfers(1));
        act(() => services.network.setConnected(false));
        const hold = server.holdRequests({ path: '/spb', stage: 'request' });
        act(() => services.network.setConnected(true));
        await hold.waitForRequest();
        await advanceTimers(1_000);
        expect(screen.getByText('Offline')).toBeOnTheScreen();

        hold.release();
        await waitUntilOnline();
    });

    test.each([
        ['Retry', () => pressButton('Retry')],
        ['the automatic retry', () => advanceTimers(POLL_INTERVAL_MS)]
    ])('%s removes the banner once the server is reachable again', async (_name, retryRead) => {
        const { server } = await renderSpbList(createNumberedTransfers(1));
        server.addFault({ type: 'dropRequest' });
        pullToRefresh();
        await screen.findByText('Offline');
        await advanceTimers(0);
        server.clearFaults();
        await retryRead();
        await waitUntilOnline();
    });

    test('a read that stays in flight across a reconnection and then times out is retried', async () => {
        // A socket can outlive a change of network, so only the monitor reports this one.
        const connectivity = createObservable(true);
        const { server } = await renderSpbList(createNumberedTransfers(1), {
            prepareServices: ({ network }) => Object.assign(network, { subscribe: connectivity.subscribe })
        });
        await timeOutRead(server, async () => {
            pullToRefresh();
            await advanceTimers(100);
            act(() => connectivity.setValue(false));
            act(() => connectivity.setValue(true));
        });
        await waitForRequestsToSettle(server);
        expect(screen.getByText('Offline')).toBeOnTheScreen();

        await advanceTimers(POLL_INTERVAL_MS);

        await waitUntilOnline();
    });
});
