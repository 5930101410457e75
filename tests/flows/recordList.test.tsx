import { act, screen, waitFor } from '@testing-library/react-native';

import { POLL_INTERVAL_MS, REQUEST_TIMEOUT_MS, STALE_DATA_AGE_MS } from '@/constants/limits';
import { createSpbTransfer, getLocalDate } from '../../dev/server/fixtures';
import { advanceTimers, enterText, pressButton, pressControl } from '../support/interactions';
import { createNumberedTransfers, pullToRefresh, renderSpbList, scrollToRow } from '../support/listInteractions';
import { renderApp } from '../support/renderApp';
import { advanceClock } from '../support/testEnvironment';

describe('rows', () => {
    test('are grouped under day headings', async () => {
        await renderSpbList([0, -1, -3].map((dayOffset) => createSpbTransfer({ date: getLocalDate(dayOffset) })));
        expect(screen.getAllByRole('heading', { name: /^(Today|Yesterday|Friday, 8 January)$/ })).toHaveLength(3);
    });

    test('of the next page load on scrolling', async () => {
        await renderSpbList(createNumberedTransfers(55));
        scrollToRow(46);
        expect(await screen.findByText('Supplier 52')).toBeOnTheScreen();
    });

    test('stay when the next page fails, and a retry loads it', async () => {
        const { server } = await renderSpbList(createNumberedTransfers(55));
        server.addFault({ type: 'serverError' });
        scrollToRow(46);
        await screen.findByText('Could not load more');
        expect(screen.getByText('Supplier 50')).toBeOnTheScreen();

        server.clearFaults();
        await pressButton('Try again');
        expect(await screen.findByText('Supplier 52')).toBeOnTheScreen();
    });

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

    test('are replaced by "No access" when the permission is withdrawn', async () => {
        const { server } = await renderSpbList(createNumberedTransfers(1));
        server.updateUser('manager', { permissions: [] });
        pullToRefresh();
        await screen.findByText('No access');
        expect(screen.queryByText('Supplier 1')).toBeNull();
    });

    test('are replaced by an error when one of them is invalid', async () => {
        await renderApp({
            records: { spb: [...createNumberedTransfers(1), createSpbTransfer({ amountCents: 10.5 })] }
        });
        await pressButton('SPB to Send');
        await screen.findByRole('heading', { name: 'Unexpected answer' });
        expect(screen.queryByText('Supplier 1')).toBeNull();
    });
});

describe('the period', () => {
    test('is set by a preset', async () => {
        await renderApp({
            records: { spb: [createSpbTransfer({ beneficiaryName: 'Old', status: 'sent', date: getLocalDate(-30) })] }
        });
        await pressButton('SPB to Send');
        await screen.findByText('No transfers in this period');
        await pressButton('Change dates');
        await pressControl('radio', '30 days');
        await pressButton('Apply');
        expect(await screen.findByText('Old')).toBeOnTheScreen();
    });

    test('is set by two taps on the calendar, in either order', async () => {
        await renderSpbList(createNumberedTransfers(1));
        await pressButton(/^Period/);
        await pressControl('checkbox', 'Friday, 8 January 2027');
        await pressButton('Previous month');
        await pressControl('checkbox', 'Monday, 28 December 2026');
        await pressButton('Apply');
        expect(await screen.findByRole('button', { name: 'Period: 28 Dec – 8 Jan' })).toBeOnTheScreen();
    });

    test('follows midnight', async () => {
        jest.setSystemTime(new Date(2027, 0, 11, 23, 58));
        await renderSpbList(createNumberedTransfers(1));
        advanceClock(120_000);
        await advanceTimers(POLL_INTERVAL_MS);
        await screen.findByRole('heading', { name: 'Yesterday' });
        expect(screen.getByRole('button', { name: 'Period: 5 Jan – 12 Jan' })).toBeOnTheScreen();
    });

    test('widens with one tap to the pending transfers that it hides', async () => {
        await renderSpbList(
            [0, -60, 30].map((dayOffset) =>
                createSpbTransfer({ beneficiaryName: 'Supplier', date: getLocalDate(dayOffset) })
            )
        );
        await screen.findByText('2 pending transfers are outside these dates.');
        await pressButton('Show');
        await waitFor(() => expect(screen.getAllByText('Supplier')).toHaveLength(3));
    });
});

describe('search', () => {
    async function searchFor(text: string) {
        await pressButton('Search');
        await enterText('Name, purpose or amount', text);
    }

    test('covers pages that were never scrolled to', async () => {
        await renderSpbList([
            ...createNumberedTransfers(120),
            createSpbTransfer({ beneficiaryName: 'Last', purpose: 'Manutenção' })
        ]);
        await searchFor('MANUTENCAO');
        await screen.findByText('Last');
        expect(screen.queryByText('Supplier 1')).toBeNull();
    });

    test('says so when it could not read the whole period', async () => {
        const { server } = await renderSpbList(createNumberedTransfers(60));
        server.addFault({ type: 'serverError' });
        await searchFor('Supplier 60');
        await screen.findByText('These results may be incomplete');
        expect(screen.queryByText('Nothing matches your search')).toBeNull();
    });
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
        const hold = server.holdRequests({ path: '/spb', stage: 'request' });
        pullToRefresh();
        await hold.waitForRequest();
        await advanceTimers(REQUEST_TIMEOUT_MS);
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
        await waitFor(() => expect(screen.queryByText('Offline')).toBeNull());
    });

    test('Retry removes the banner once the server is reachable again', async () => {
        const { server } = await renderSpbList(createNumberedTransfers(1));
        server.addFault({ type: 'dropRequest' });
        pullToRefresh();
        await screen.findByText('Offline');
        server.clearFaults();
        await pressButton('Retry');
        await waitFor(() => expect(screen.queryByText('Offline')).toBeNull());
    });
});
