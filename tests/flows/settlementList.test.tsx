import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { FakeServer } from '../../dev/fakeServer';
import { createSettlement, getLocalDate } from '../../dev/server/fixtures';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { timeOutRead } from '../support/listInteractions';
import { renderApp } from '../support/renderApp';
import { getRequests } from '../support/testEnvironment';

const SEARCH_LABEL = 'Description or schedule';

/** Waits until the list shows exactly these cards. */
function waitForCards(...expectedDescriptions: string[]) {
    return waitFor(() => {
        const cards = screen.queryAllByLabelText(/, Settled,/);
        expect(cards.map(({ props }) => props.accessibilityLabel.split(',')[0])).toEqual(expectedDescriptions);
    });
}

function getQueries(server: FakeServer) {
    return getRequests(server, '/settlements').map(({ query }) => query);
}

async function openList() {
    const settlements = [
        createSettlement({ description: 'A&B #2 100%', account: 'Itaú 0912' }),
        createSettlement({ description: 'Aluguel sede', account: 'Bradesco 3381' }),
        createSettlement({ description: 'Aluguel galpão', account: 'Itaú 0912' }),
        createSettlement({ description: 'Seguro', settledAt: getLocalDate(-20) })
    ];
    const app = await renderApp({ records: { settlements } });
    await pressButton('Settled Schedules');
    await waitForCards('A&B #2 100%', 'Aluguel sede', 'Aluguel galpão');
    return app;
}

async function enterSearchText(text: string) {
    await pressButton('Search');
    await enterText(SEARCH_LABEL, text);
}

test('the period filter loads earlier settlements', async () => {
    await openList();

    await pressButton(/^Period/);
    await pressControl('radio', '30 days');
    await pressButton('Apply');

    expect(await screen.findByText('Seguro')).toBeOnTheScreen();
});

test('typed text reaches the server once, as typed', async () => {
    const { server } = await openList();
    await pressButton('Search');
    const searchField = await screen.findByLabelText(SEARCH_LABEL);

    ['A', 'A&B #', 'A&B #2 100%'].forEach((text) => fireEvent.changeText(searchField, text));

    await waitForCards('A&B #2 100%');
    expect(getQueries(server).map(({ text }) => text)).toEqual([undefined, 'A&B #2 100%']);
});

test('a search that times out keeps its text, which can be changed again', async () => {
    const { server } = await openList();
    await timeOutRead(server, () => enterSearchText('aluguel'));
    await screen.findByRole('heading', { name: 'Offline' });
    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('aluguel');

    await enterText(SEARCH_LABEL, 'sede');

    await waitForCards('Aluguel sede');
    expect(getQueries(server).map(({ text }) => text)).toEqual([undefined, 'aluguel', 'sede']);
});

test('the account sheet still suggests an account that the filter hides', async () => {
    const { server } = await openList();
    await pressButton('Account: All accounts');
    await pressControl('radio', 'Bradesco 3381');
    await waitForCards('Aluguel sede');

    await pressButton('Account: Bradesco 3381');
    await pressControl('radio', 'Itaú 0912');

    await waitForCards('A&B #2 100%', 'Aluguel galpão');
    expect(getQueries(server).map(({ account }) => account)).toEqual([undefined, 'Bradesco 3381', 'Itaú 0912']);
});

test('a pasted account without settlements is sent trimmed and can be cleared', async () => {
    const { server } = await openList();
    await pressButton('Account: All accounts');
    await enterText('Account', '\u200E Caixa 104\n');
    await pressButton('Apply');
    await screen.findByText('No settlements in this period');

    await pressButton('Show all accounts');

    await screen.findByText('Aluguel sede');
    expect(getQueries(server).map(({ account }) => account)).toEqual([undefined, 'Caixa 104', undefined]);
});

test('an offline search narrows the cached rows and reaches the server on reconnection', async () => {
    const { server, services } = await openList();
    act(() => services.network.setConnected(false));

    await enterSearchText(' galpao ');
    await waitForCards('Aluguel galpão');
    act(() => services.network.setConnected(true));

    await waitFor(() => expect(getQueries(server).at(-1)?.text).toBe('galpao'));
});

test("an offline restart shows the snapshot's own filters", async () => {
    const { restart } = await openList();
    await pressButton('Account: All accounts');
    await pressControl('radio', 'Itaú 0912');
    await enterSearchText('aluguel');
    await waitForCards('Aluguel galpão');

    await restart({ prepareServices: ({ network }) => network.setConnected(false) });
    await pressButton('Settled Schedules');

    await waitForCards('Aluguel galpão');
    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('aluguel');
    expect(screen.getByRole('button', { name: 'Account: Itaú 0912' })).toBeDisabled();
    await pressButton('Clear search');
    expect(await screen.findByText(/only the results for “aluguel”/)).toBeOnTheScreen();
});
