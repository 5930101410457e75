import { act, screen } from '@testing-library/react-native';

import { createSpbTransfer } from '../../dev/server/fixtures';
import { TEST_LOGINS } from '../../dev/testLogins';
import {
    advanceTimers,
    enterText,
    openRecord,
    pressButton,
    pressControl,
    waitForNotice
} from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { getRequests } from '../support/testEnvironment';

function createRecords() {
    return {
        spb: [
            createSpbTransfer({ beneficiaryName: 'Moinho Vale Verde', amountCents: 12_845_000 }),
            createSpbTransfer({ beneficiaryName: 'Gráfica Horizonte', status: 'completed' }),
            createSpbTransfer({ beneficiaryName: 'Embalagens Litoral', status: 'canceled' })
        ]
    };
}

test('check 6: a user without spb.approve sees no Approve button', async () => {
    await renderApp({ records: createRecords(), login: TEST_LOGINS.viewer });

    await openRecord('SPB to Send', 'Moinho Vale Verde');

    await screen.findByRole('heading', { name: 'SPB transfer' });
    expect(screen.queryByRole('button', { name: 'Approve' })).not.toBeOnTheScreen();
});

test('check 7: an approval shows a green notice and an approved card', async () => {
    const { server } = await renderApp({ records: createRecords() });
    await openRecord('SPB to Send', 'Moinho Vale Verde');

    await pressButton('Approve');
    await pressButton('Confirm approval');

    await waitForNotice('success', 'R$ 128.450,00 to Moinho Vale Verde approved');
    await screen.findByRole('button', { name: /^Moinho Vale Verde, R\$ 128\.450,00, Approved/ });
    expect(server.appliedActions).toHaveLength(1);
});

test('check 8: "Hide completed/canceled" hides closed transfers until it is switched off', async () => {
    await renderApp({ records: createRecords() });
    await pressButton('SPB to Send');
    await screen.findByText('Moinho Vale Verde');
    expect(screen.queryByText(/Gráfica Horizonte|Embalagens Litoral/)).not.toBeOnTheScreen();

    await pressControl('switch', 'Hide completed/canceled');

    expect(await screen.findAllByText(/Gráfica Horizonte|Embalagens Litoral/)).toHaveLength(2);
});

test('check 9: an end date before the start date shows a message and sends no request', async () => {
    const { server } = await renderApp({ records: createRecords() });
    await pressButton('SPB to Send');
    await pressButton(/^Period/);

    await enterText('Start date', '10/01/2027');
    await enterText('End date', '05/01/2027');
    await pressButton('Apply');

    await screen.findByText('The end date must be on or after the start date.');
    await advanceTimers(1_000);
    expect(screen.getByRole('button', { name: 'Apply' })).toBeOnTheScreen();
    expect(getRequests(server, '/spb').filter(({ query }) => query.from === '2027-01-10')).toEqual([]);
});

test('check 12: airplane mode shows the offline banner and disables Approve', async () => {
    const { services } = await renderApp({ records: createRecords() });
    await pressButton('SPB to Send');
    await screen.findByText('Moinho Vale Verde');

    act(() => services.network.setConnected(false));

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
    await pressButton(/^Moinho Vale Verde,/);
    expect(await screen.findByRole('button', { name: 'Approve' })).toBeDisabled();
});
