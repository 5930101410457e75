import { screen } from '@testing-library/react-native';

import { createPixTransfer } from '../../dev/server/fixtures';
import { openRecord, pressButton, waitForNotice } from '../support/interactions';
import { renderApp } from '../support/renderApp';

test('check 10: a wrong PIN shows a red notice and leaves the status unchanged', async () => {
    const { server } = await renderApp({ records: { pix: [createPixTransfer({ receiverName: 'Nuvem Sistemas' })] } });
    await openRecord('PIX', 'Nuvem Sistemas');

    for (const label of ['Pay', '1', '2', '3', '4', 'Confirm payment']) {
        await pressButton(label);
    }

    await waitForNotice('error', 'Incorrect PIN 2 attempts left');
    await pressButton('Back');
    expect(await screen.findByRole('button', { name: 'Pay' })).toBeEnabled();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
    expect(server.getRecords().pix).toMatchObject([{ status: 'pending' }]);
});
