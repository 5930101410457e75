import { act, screen, waitFor } from '@testing-library/react-native';

import { createPixTransfer, getLocalDate } from '../../dev/server/fixtures';
import { TEST_LOGINS } from '../../dev/testLogins';
import { enterText, openRecord, pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const END_TO_END_ID = 'E60701190202701111232DY5KQ000001';

function createRecords() {
    return {
        pix: [
            createPixTransfer({ receiverName: 'Helena', pixKey: '12345678909', amountCents: 385_000 }),
            createPixTransfer({
                receiverName: 'Nuvem',
                status: 'processing',
                endToEndId: END_TO_END_ID,
                lastSyncAt: new Date(2027, 0, 11, 9, 32).toISOString()
            }),
            createPixTransfer({ receiverName: 'Irmãos', pixKey: '+5511900000142', status: 'failed' }),
            createPixTransfer({ receiverName: 'Papelaria', date: getLocalDate(-20) })
        ]
    };
}

async function waitForReceivers(expectedNames: string[]) {
    const getNames = () => screen.queryAllByText(/^(Helena|Nuvem|Irmãos|Papelaria)$/).flatMap((text) => text.children);
    await waitFor(() => expect(getNames().sort()).toEqual(expectedNames));
}

const findSyncButton = () => screen.findByRole('button', { name: 'Sync with bank' });

test('the list masks a CPF, in the accessibility label too', async () => {
    await renderApp({ records: createRecords() });

    await pressButton('PIX');

    await screen.findByText('CPF · ***.456.789-**');
    expect(screen.queryByLabelText(/123\.?456/)).not.toBeOnTheScreen();
});

test('a status chip narrows the list, and "All" restores it', async () => {
    await renderApp({ records: createRecords() });
    await pressButton('PIX');

    await pressControl('radio', 'Failed');
    await waitForReceivers(['Irmãos']);
    expect(screen.getByRole('radio', { name: 'Failed' })).toBeChecked();

    await pressControl('radio', 'All');
    await waitForReceivers(['Helena', 'Irmãos', 'Nuvem']);
});

test('"Show all statuses" clears a status that matches nothing', async () => {
    await renderApp({ records: createRecords() });
    await pressButton('PIX');
    await pressControl('radio', 'Paid');

    await pressButton('Show all statuses');

    await waitForReceivers(['Helena', 'Irmãos', 'Nuvem']);
    expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
});

test('the date filter shows only the transfers of its period', async () => {
    await renderApp({ records: createRecords() });
    await pressButton('PIX');
    await pressButton(/^Period/);

    await enterText('Start date', '20/12/2026');
    await enterText('End date', '31/12/2026');
    await pressButton('Apply');

    await waitForReceivers(['Papelaria']);
});

test('pending transfers outside the dates are mentioned only while the filter includes pending', async () => {
    await renderApp({ records: createRecords() });
    await pressButton('PIX');
    await screen.findByText('1 pending transfer is outside these dates.');

    await pressControl('radio', 'Paid');

    await screen.findByText('Only the status “Paid” is shown.');
    expect(screen.queryByText(/outside these dates/)).not.toBeOnTheScreen();
});

test('search finds a name, a key as people write it, an amount and an end-to-end ID', async () => {
    await renderApp({ records: createRecords() });
    await pressButton('PIX');
    await pressButton('Search');

    for (const [searchText, expectedName] of [
        ['irmaos', 'Irmãos'],
        ['123.456.789-09', 'Helena'],
        ['(11) 90000-0142', 'Irmãos'],
        ['R$ 3.850,00', 'Helena'],
        [END_TO_END_ID, 'Nuvem']
    ] as const) {
        await enterText('Name, key or amount', searchText);
        await waitForReceivers([expectedName]);
    }
});

test('the detail shows the whole CPF and copies the key as received', async () => {
    const { services } = await renderApp({ records: createRecords() });
    await openRecord('PIX', 'Helena');

    await pressButton('Copy PIX key');

    expect(screen.getByText('123.456.789-09')).toBeOnTheScreen();
    expect(await services.clipboard.getText()).toBe('12345678909');
});

test('the detail shows the last sync and copies the end-to-end ID', async () => {
    const { services } = await renderApp({ records: createRecords() });
    await openRecord('PIX', 'Nuvem');

    await pressButton('Copy End-to-end ID');

    expect(screen.getByText('11 Jan 2027, 09:32')).toBeOnTheScreen();
    expect(await services.clipboard.getText()).toBe(END_TO_END_ID);
});

describe.each([
    ['Pay', 'Helena'],
    ['Sync with bank', 'Nuvem']
])('"%s"', (label, receiverName) => {
    test('is hidden from a viewer', async () => {
        await renderApp({ records: createRecords(), login: TEST_LOGINS.viewer });

        await openRecord('PIX', receiverName);

        await screen.findByRole('heading', { name: 'PIX transfer' });
        expect(screen.queryByRole('button', { name: label })).not.toBeOnTheScreen();
    });

    test('is disabled offline', async () => {
        const { services } = await renderApp({ records: createRecords() });
        await openRecord('PIX', receiverName);

        act(() => services.network.setConnected(false));

        expect(await screen.findByRole('button', { name: label })).toBeDisabled();
    });
});

test('the sync countdown belongs to one transfer and survives leaving the screen', async () => {
    const { server, services } = await renderApp({ records: createRecords() });
    let time = Date.now();
    services.clock.getTime = () => time;
    server.setNextPixResult('processing');
    await openRecord('PIX', 'Nuvem');
    await pressButton('Sync with bank');
    await screen.findByText('You can sync again in 10 seconds');

    await pressButton('Back');
    await pressButton(/^Irmãos,/);
    expect(await findSyncButton()).toBeEnabled();
    await pressButton('Back');
    time += 4_000;
    await pressButton(/^Nuvem,/);

    await screen.findByText('You can sync again in 6 seconds');
    expect(await findSyncButton()).toBeDisabled();
    time += 6_000;
    await screen.findByRole('button', { name: 'Sync with bank', disabled: false });
});
