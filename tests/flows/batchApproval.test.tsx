import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { UNCONFIRMED_ACTION_HOLD_MS } from '@/constants/limits';
import { createSpbTransfer, getLocalDate } from '../../dev/server/fixtures';
import { pressButton, waitForNotice } from '../support/interactions';
import { createNumberedTransfers, pullToRefresh, renderSpbList } from '../support/listInteractions';
import { advanceClock, getRequests } from '../support/testEnvironment';

const getConfirmButton = () => screen.getByRole('button', { name: 'Confirm approval' });

async function openBatchReview(count: number) {
    await pressButton('Select');
    await pressButton(`Select all ${count}`);
    await pressButton(`Approve ${count}`);
}

describe('the review', () => {
    test('shows the paying company and the total', async () => {
        await renderSpbList([100_050, 200_025].map((amountCents) => createSpbTransfer({ amountCents })));
        await openBatchReview(2);
        const sheet = within(await screen.findByLabelText('Batch approval'));
        for (const expectedText of ['Aurora Alimentos', '12.ABC.345/01DE-35', 'R$ 3.000,75']) {
            expect(sheet.getByText(expectedText)).toBeOnTheScreen();
        }
    });

    test('warns of a possible duplicate without blocking', async () => {
        const transfers = createNumberedTransfers(2);
        await renderSpbList([
            ...transfers,
            { ...transfers[1], id: 'earlier', status: 'completed', date: getLocalDate(-4) }
        ]);
        await openBatchReview(2);
        await screen.findByText('1 transfer may be a duplicate.');
        expect(screen.getAllByRole('listitem')[0]).toHaveTextContent(
            /^Supplier 2.*The same amount went to this account on 7 Jan/
        );
        await waitFor(() => expect(getConfirmButton()).toBeEnabled());
    });

    test('names an earlier attempt', async () => {
        const { server } = await renderSpbList(createNumberedTransfers(1));
        server.addFault({ type: 'dropRequest', path: '/approve' });
        await openBatchReview(1);
        await pressButton('Confirm approval');
        await pressButton('Done');
        advanceClock(UNCONFIRMED_ACTION_HOLD_MS);
        pullToRefresh();

        await openBatchReview(1);

        expect(await screen.findByRole('listitem')).toHaveTextContent(/An attempt at 09:40 was never confirmed/);
    });

    test('leaves out a transfer whose account changed after it was selected', async () => {
        const { server } = await renderSpbList(createNumberedTransfers(2));
        const [changedTransfer, otherTransfer] = server.getRecords().spb;
        changedTransfer.account = '777-7';
        await openBatchReview(2);
        await screen.findByText('1 transfer was left out, because it changed since you selected it.');
        await pressButton('Confirm approval');
        await screen.findByRole('button', { name: 'Done' });
        expect(server.appliedActions).toMatchObject([{ recordId: otherTransfer.id }]);
    });

    test('cannot be confirmed offline', async () => {
        const { services } = await renderSpbList(createNumberedTransfers(2));
        await openBatchReview(2);
        await waitFor(() => expect(getConfirmButton()).toBeEnabled());
        act(() => services.network.setConnected(false));
        expect(getConfirmButton()).toBeDisabled();
    });
});

describe('the confirmation', () => {
    test('takes one biometric prompt', async () => {
        const { server, services } = await renderSpbList(createNumberedTransfers(3), { hasBiometrics: true });
        services.biometrics.prompts.length = 0;
        await openBatchReview(3);
        await pressButton('Confirm approval');
        await waitForNotice('success', '3 transfers approved');
        expect(services.biometrics.prompts).toMatchObject([{ title: 'Approve 3 transfers?' }]);
        expect(server.appliedActions).toHaveLength(3);
    });

    test('sends nothing after a failed biometric prompt', async () => {
        const { server, services } = await renderSpbList(createNumberedTransfers(2), { hasBiometrics: true });
        services.biometrics.setPromptHandler(async () => false);
        await openBatchReview(2);
        await pressButton('Confirm approval');
        await waitForNotice('warning', /Nothing was sent/);
        expect(getRequests(server, '/approve')).toEqual([]);
    });

    test('sends nothing after an enrollment change', async () => {
        const { server, services } = await renderSpbList(createNumberedTransfers(2), { hasBiometrics: true });
        await services.biometrics.invalidateEnrollment();
        await openBatchReview(2);
        await pressButton('Confirm approval');
        await waitForNotice('warning', /^Biometrics are locked or have changed. Nothing was sent/);
        expect(getRequests(server, '/approve')).toEqual([]);
    });

    test('is not stopped by a double tap, whose second tap lands on Stop', async () => {
        const { server } = await renderSpbList(createNumberedTransfers(2));
        const hold = server.holdRequests({ path: '/approve', stage: 'request' });
        await openBatchReview(2);
        await pressButton('Confirm approval');
        fireEvent.press(screen.getByRole('button', { name: 'Stop' }));
        hold.release();
        await waitForNotice('success', '2 transfers approved');
    });
});

describe('the result', () => {
    test('lists what Stop left unsent', async () => {
        const { server } = await renderSpbList(createNumberedTransfers(3));
        const hold = server.holdRequests({ path: '/approve', stage: 'request' });
        await openBatchReview(3);
        await pressButton('Confirm approval');
        await hold.waitForRequest();
        await pressButton('Stop');
        hold.release();
        await screen.findByRole('heading', { name: '1 of 3 transfers approved' });
        expect(screen.getAllByText('Not sent')).toHaveLength(2);
    });

    test('lists unconfirmed, refused and already approved transfers before the approved ones', async () => {
        const { server } = await renderSpbList(createNumberedTransfers(4));
        await openBatchReview(4);
        await waitFor(() => expect(getConfirmButton()).toBeEnabled());
        const transfers = server.getRecords().spb;
        transfers[1].status = 'approved';
        transfers[2].status = 'canceled';
        server.addFault({ type: 'dropRequest', path: `/${transfers[3].id}/approve` });

        await pressButton('Confirm approval');

        await screen.findByRole('heading', { name: '1 of 4 transfers approved' });
        const rows = screen.getAllByRole('listitem');
        expect(rows[0]).toHaveTextContent(/^Supplier 4.*Unconfirmed$/);
        expect(rows[1]).toHaveTextContent(/^Supplier 3.*RefusedThe current status does not allow this\.$/);
        expect(rows[2]).toHaveTextContent(/^Supplier 2.*Already approved$/);
        expect(rows[3]).toHaveTextContent(/^Supplier 1.*Approved$/);
    });
});
