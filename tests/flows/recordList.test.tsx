import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { POLL_INTERVAL_MS } from '@/constants/limits';
import { createPixTransfer, createSpbTransfer, getLocalDate } from '../../dev/server/fixtures';
import { TEST_LOGINS } from '../../dev/testLogins';
import { advanceTimers, enterText, pressButton, pressControl, waitForRequestsToSettle } from '../support/interactions';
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

    test('are replaced by "No access" when the permission is withdrawn', async () => {
        const { server } = await renderSpbList(createNumberedTransfers(1));
        server.updateUser('manager', { permissions: [] });
        pullToRefresh();
        await screen.findByText('No access');
        expect(screen.queryByText('Supplier 1')).not.toBeOnTheScreen();
    });

    test('are replaced by an error when one of them is invalid', async () => {
        await renderApp({
            records: { spb: [...createNumberedTransfers(1), createSpbTransfer({ amountCents: 10.5 })] }
        });
        await pressButton('SPB to Send');
        await screen.findByRole('heading', { name: 'Unexpected answer' });
        expect(screen.queryByText('Supplier 1')).not.toBeOnTheScreen();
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
        await waitFor(() => expect(screen.queryAllByText('Supplier').length).toBe(3));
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
        expect(screen.queryByText('Supplier 1')).not.toBeOnTheScreen();
    });

    test('asks for a shorter period past 10,000 rows', async () => {
        // Paid transfers stay out of the Menu's summary, which would read them all too.
        const pix = Array.from({ length: 10_001 }, () => createPixTransfer({ status: 'paid' }));
        await renderApp({ records: { pix }, pageSize: 2_500 });
        await pressButton('PIX');
        await pressButton('Search');
        await enterText('Name, key or amount', 'Moinho');
        await screen.findByText('This period has more than 10,000 records. Choose a shorter period.');
        expect(screen.queryByText(/^(Nothing matches your search|Try again)$/)).not.toBeOnTheScreen();
    });

    test('keeps its field when the text is deleted after selection mode', async () => {
        await renderSpbList(createNumberedTransfers(1));
        await searchFor('Supplier');
        await pressButton('Select');
        await pressButton('Cancel selection');
        await enterText('Name, purpose or amount', '');
        expect(screen.getByLabelText('Name, purpose or amount')).toHaveDisplayValue('');
    });

    test('says so when it could not read the whole period', async () => {
        const { server } = await renderSpbList(createNumberedTransfers(60));
        server.addFault({ type: 'serverError' });
        await searchFor('Supplier 60');
        await screen.findByText('These results may be incomplete');
        expect(screen.queryByText('Nothing matches your search')).not.toBeOnTheScreen();
    });
});

describe('selection', () => {
    test('is not offered to a viewer', async () => {
        await renderSpbList(createNumberedTransfers(1), { login: TEST_LOGINS.viewer });
        fireEvent(screen.getByText('Supplier 1'), 'longPress');
        expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Select' })).not.toBeOnTheScreen();
    });

    test('starts with a long press and totals the selection', async () => {
        await renderSpbList(
            [100_050, 200_025].map((amountCents, index) =>
                createSpbTransfer({ beneficiaryName: `Supplier ${index}`, amountCents })
            )
        );
        fireEvent(screen.getByText('Supplier 0'), 'longPress');
        await pressControl('checkbox', /^Supplier 1,/);
        expect(screen.getByRole('heading', { name: '2 selected' })).toBeOnTheScreen();
        expect(screen.getByText('R$ 3.000,75')).toBeOnTheScreen();
    });

    test('selects up to 200 transfers, from pages that are not loaded too', async () => {
        await renderSpbList(createNumberedTransfers(230));
        await pressButton('Select');
        await pressButton('Select first 200');
        expect(screen.getByRole('button', { name: 'Approve 200' })).toBeEnabled();
    });

    test('selects only the pending matches of a search', async () => {
        await renderSpbList([
            ...createNumberedTransfers(2),
            ...['pending', 'sent'].map((status) => createSpbTransfer({ beneficiaryName: 'Moinho', status }))
        ]);
        await pressButton('Search');
        await enterText('Name, purpose or amount', 'moinho');
        await pressButton('Select');
        expect(await screen.findByRole('button', { name: 'Select all 1' })).toBeEnabled();
    });

    test('has a total that follows a changed amount', async () => {
        const { server } = await renderSpbList(
            [100_000, 200_000].map((amountCents) => createSpbTransfer({ amountCents }))
        );
        await pressButton('Select');
        await pressButton('Select all 2');
        server.getRecords().spb[0].amountCents = 500_000;
        await pressButton('Approve 2');
        await screen.findByText('Left out');
        await pressButton('Back');
        expect(await screen.findByText('R$ 7.000,00')).toBeOnTheScreen();
    });
});

describe('no other card re-renders', () => {
    /** A card passes a new style array to its name on each render. */
    function trackCardRenders() {
        const names = ['Supplier 1', 'Supplier 2', 'Supplier 3'];
        const getStyle = (name: string) => screen.getByText(name).props.style;
        const initialStyles = names.map(getStyle);
        return () => names.filter((name, index) => getStyle(name) !== initialStyles[index]);
    }

    test('after an approval', async () => {
        const { server } = await renderSpbList(createNumberedTransfers(3));
        const getRerenderedNames = trackCardRenders();
        await pressButton(/^Supplier 2,/);
        await pressButton('Approve');
        await pressButton('Confirm approval');
        await screen.findByRole('button', { name: /^Supplier 2, .*, Approved/ });
        await waitForRequestsToSettle(server);
        expect(getRerenderedNames()).toEqual(['Supplier 2']);
    });

    test('after a selection toggle', async () => {
        await renderSpbList(createNumberedTransfers(3));
        await pressButton('Select');
        const getRerenderedNames = trackCardRenders();
        await pressControl('checkbox', /^Supplier 2,/);
        expect(getRerenderedNames()).toEqual(['Supplier 2']);
    });
});
