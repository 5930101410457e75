import { act, screen, waitFor } from '@testing-library/react-native';

import { STALE_DATA_AGE_MS } from '@/constants/limits';
import { COMPANIES, createPixTransfer, createSpbTransfer, getLocalDate } from '../../dev/server/fixtures';
import { TEST_LOGINS, type TestLogin } from '../../dev/testLogins';
import { INCLUDE_HIDDEN, pressButton, pressDrawerItem, submitCredentials } from '../support/interactions';
import { pullToRefresh } from '../support/listInteractions';
import { renderApp } from '../support/renderApp';
import { advanceClock, getRequests } from '../support/testEnvironment';

const TOTAL = 'R$ 7.800,50';
const TILE_NAME = /^(SPB to Send|PIX|Settled Schedules|Tokens)$/;

function createRecords() {
    return {
        spb: [
            createSpbTransfer({ amountCents: 100_000, date: getLocalDate(-60) }),
            createSpbTransfer({ amountCents: 200_000, beneficiaryName: 'Moinho Vale Verde' }),
            createSpbTransfer({ amountCents: 400_000, date: getLocalDate(30) }),
            createSpbTransfer({ date: getLocalDate(-61) }),
            createSpbTransfer({ date: getLocalDate(31) }),
            createSpbTransfer({ status: 'approved' }),
            createSpbTransfer({ companyId: COMPANIES[1].id })
        ],
        pix: [createPixTransfer({ amountCents: 80_050 }), createPixTransfer({ status: 'paid' })]
    };
}

function renderWithProfile(profile: Partial<TestLogin>) {
    return renderApp({ records: createRecords(), prepareServer: (server) => server.updateUser('manager', profile) });
}

async function renderFailedSummary() {
    await renderApp({
        records: createRecords(),
        prepareServer: (server) => server.addFault({ type: 'serverError', path: '/pix', count: 1 })
    });
    await screen.findByText('Total unavailable');
}

function getTileNames() {
    return screen.queryAllByRole('button', { name: TILE_NAME }).map(({ props }) => props.accessibilityLabel);
}

function getTileHint(name: string) {
    return screen.getByRole('button', { name }).props.accessibilityHint;
}

describe('tiles', () => {
    test('a viewer sees the permitted tiles under the heading "Pending"', async () => {
        await renderApp({ login: TEST_LOGINS.viewer });

        expect(getTileNames()).toEqual(['SPB to Send', 'PIX', 'Settled Schedules']);
        expect(screen.getByRole('heading', { name: 'Pending' })).toBeOnTheScreen();
    });

    test('a profile without permissions shows a message and reads nothing', async () => {
        const { server } = await renderApp({ login: TEST_LOGINS.guest });

        await screen.findByText('No modules enabled for your profile');
        expect(getTileNames()).toEqual([]);
        expect(server.requests).toEqual([]);
    });

    test('a user without companies is told so and keeps Tokens', async () => {
        await renderWithProfile({ companies: [] });

        await screen.findByText('No company is linked to your profile.');
        expect(screen.getByRole('heading', { name: 'Finance Manager' })).toBeOnTheScreen();
        expect(getTileNames()).toEqual(['Tokens']);
    });
});

describe('summary', () => {
    test('adds up the company’s pending transfers from 60 days back to 30 days ahead', async () => {
        await renderApp({ records: createRecords() });

        await screen.findByText(TOTAL);
        for (const text of ['12.ABC.345/01DE-35', 'Waiting for you', '3 SPB', '1 PIX', '12 Nov – 10 Feb']) {
            expect(screen.getByText(text)).toBeOnTheScreen();
        }
        for (const label of ['Overdue, R$ 1.000,00', 'Today, R$ 2.800,50', 'Upcoming, R$ 4.000,00']) {
            expect(screen.getByLabelText(label)).toBeOnTheScreen();
        }
        expect(getTileHint('SPB to Send')).toBe('3 pending, R$\u00A07.000,00');
        expect(getTileHint('PIX')).toBe('1 pending, R$\u00A0800,50');
    });

    test('counts only the modules that the user may view', async () => {
        const { server } = await renderWithProfile({ permissions: ['pix.view', 'pix.pay'] });

        await screen.findByLabelText('Today, R$ 800,50');
        expect(screen.queryByText(/SPB/)).not.toBeOnTheScreen();
        expect(getRequests(server, '/spb')).toEqual([]);
    });

    test('shows the tiles at once, and no total until the last page arrives', async () => {
        const app = await renderApp({ records: createRecords(), pageSize: 2, stage: 'signedOut' });
        const firstPageHold = app.server.holdRequests({ path: '/spb', stage: 'request' });
        await submitCredentials(TEST_LOGINS.manager);
        await firstPageHold.waitForRequest();
        firstPageHold.release();
        const lastPageHold = app.server.holdRequests({ path: '/spb', stage: 'request' });
        await lastPageHold.waitForRequest();
        await screen.findByText('R$ 800,50');

        expect(getTileNames()).toHaveLength(4);
        expect(getTileHint('SPB to Send')).toBe('Counting…');
        expect(screen.getAllByText(/^R\$ \d/)).toHaveLength(1);
        lastPageHold.release();
        await screen.findByText(TOTAL);
    });

    test('shows no total when one module fails, until a retry succeeds', async () => {
        await renderFailedSummary();

        expect(getTileHint('PIX')).toBe('Count unavailable');
        expect(screen.queryByText(/Nothing pending|0 PIX|Pending by date/)).not.toBeOnTheScreen();
        await pressButton('Try again');
        await screen.findByText(TOTAL);
    });

    test('shows no total past 10,000 rows', async () => {
        await renderApp({
            records: { spb: Array.from({ length: 10_001 }, () => createSpbTransfer()) },
            pageSize: 10_001
        });

        await screen.findByText(/more than 10,000 records/);
        expect(screen.queryByText(/R\$/)).not.toBeOnTheScreen();
    });

    test('pull to refresh replaces "Nothing pending" with a new transfer', async () => {
        const { server } = await renderApp();
        await waitFor(() => expect(screen.queryAllByText('Nothing pending').length).toBe(3));
        server.getRecords().pix.push(createPixTransfer());

        pullToRefresh();

        expect(await screen.findByText('1 PIX')).toBeOnTheScreen();
    });

    test('a failed refresh keeps the total under a "Not updated" banner', async () => {
        const { server } = await renderApp({ records: createRecords() });
        await screen.findByText(TOTAL);
        server.addFault({ type: 'serverError', path: '/spb' });

        pullToRefresh();

        await screen.findByText('Not updated');
        expect(screen.getByText(TOTAL)).toBeOnTheScreen();
    });

    test('a revoked permission removes the amounts', async () => {
        const { server } = await renderApp({ records: createRecords() });
        await screen.findByText(TOTAL);
        server.updateUser('manager', { permissions: [] });

        pullToRefresh();

        await screen.findByText('Total unavailable');
        await waitFor(() => expect(screen.queryAllByText(/R\$/).length).toBe(0));
    });

    test('returning to the Menu refetches a stale total', async () => {
        const { server } = await renderApp({ records: createRecords() });
        await screen.findByText(TOTAL);
        await pressButton('SPB to Send');
        server.getRecords().pix.push(createPixTransfer());
        advanceClock(STALE_DATA_AGE_MS);

        await pressButton('Back');

        expect(await screen.findByText('2 PIX')).toBeOnTheScreen();
    });

    test('returning to the Menu retries a failed total', async () => {
        await renderFailedSummary();
        await pressButton('Tokens');

        await pressButton('Back');

        expect(await screen.findByText(TOTAL)).toBeOnTheScreen();
    });

    test('an offline restart shows the saved total under the Offline banner', async () => {
        const app = await renderApp({ records: createRecords() });
        await screen.findByText(TOTAL);

        await app.restart({ prepareServices: (services) => services.network.setConnected(false) });

        await screen.findByText('Offline');
        expect(screen.getByText(TOTAL)).toBeOnTheScreen();
        expect(screen.getByText('Showing data from 09:40')).toBeOnTheScreen();
    });

    test('does not add yesterday’s snapshot of one module to today’s read of the other', async () => {
        jest.setSystemTime(new Date(2027, 0, 11, 23, 50));
        const app = await renderApp({ records: createRecords() });
        await screen.findByText(TOTAL);
        app.server.addFault({ type: 'serverError', path: '/pix' });
        advanceClock(20 * 60_000);

        await app.restart();

        await screen.findByText('Total unavailable');
        expect(screen.queryByText('Pending by date')).not.toBeOnTheScreen();
    });

    test('offline with nothing saved shows no count, and loads when the connection returns', async () => {
        const { services } = await renderApp({ records: createRecords() });
        act(() => services.network.setConnected(false));
        await pressDrawerItem(COMPANIES[1].name);

        await screen.findByText('Check your connection and your VPN.');
        expect(getTileHint('SPB to Send')).toBe('Count unavailable');
        act(() => services.network.setConnected(true));
        await screen.findByText('1 SPB');
    });

    test('hidden amounts reach neither the screen nor a screen reader, across a company switch', async () => {
        await renderApp({ records: createRecords() });
        await screen.findByText(TOTAL);
        const countAmounts = () =>
            [screen.queryAllByText, screen.queryAllByLabelText, screen.queryAllByHintText].flatMap((queryAll) =>
                queryAll(/R\$/, INCLUDE_HIDDEN)
            ).length;

        await pressButton('Hide amounts');
        expect(countAmounts()).toBe(0);
        await pressDrawerItem(COMPANIES[1].name);
        await screen.findByText('1 SPB');

        expect(countAmounts()).toBe(0);
        expect(getTileHint('SPB to Send')).toBe('1 pending, Amount hidden');
        await pressButton('Show amounts');
        expect(countAmounts()).toBeGreaterThan(0);
    });
});
