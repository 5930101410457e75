import { screen, waitFor } from '@testing-library/react-native';

import { UNCONFIRMED_ACTION_HOLD_MS } from '@/constants/limits';
import { createSpbTransfer, getLocalDate } from '../../dev/server/fixtures';
import { pressButton, waitForNotice, waitForRequestsToSettle } from '../support/interactions';
import { createNumberedTransfers, pullToRefresh, renderSpbList, scrollToRow } from '../support/listInteractions';
import { advanceClock, getRequests } from '../support/testEnvironment';

const getConfirmButton = () => screen.getByRole('button', { name: 'Confirm approval' });

/** Opens the detail of a transfer that has a possible duplicate, and waits for the detail's reads. */
async function renderDetail() {
    const transfer = createSpbTransfer({ beneficiaryName: 'Moinho', amountCents: 150_000 });
    const app = await renderSpbList([
        transfer,
        { ...transfer, id: 'earlier', status: 'completed', date: getLocalDate(-4) }
    ]);
    await pressButton(/^Moinho,/);
    await screen.findByText('Possible duplicate.');
    return { ...app, serverTransfer: app.server.getRecords().spb[0] };
}

async function renderUnconfirmedDetail() {
    const app = await renderDetail();
    app.server.addFault({ type: 'dropRequest', path: '/approve', count: 1 });
    await pressButton('Approve');
    await pressButton('Confirm approval');
    await screen.findByText('This approval may have gone through.');
    return app;
}

describe('the confirmation', () => {
    test('waits for its own read', async () => {
        const { server } = await renderDetail();
        const hold = server.holdRequests({ path: '/spb', stage: 'request' });
        await pressButton('Approve');
        await hold.waitForRequest();
        expect(getConfirmButton()).toBeDisabled();
        hold.release();
        await waitFor(() => expect(getConfirmButton()).toBeEnabled());
    });

    test('needs a changed amount to be acknowledged, then approves the new amount', async () => {
        const { serverTransfer } = await renderDetail();
        serverTransfer.amountCents = 990_000;
        await pressButton('Approve');
        await screen.findByText('Amount: from R$ 1.500,00 to R$ 9.900,00');
        expect(getConfirmButton()).toBeDisabled();

        await pressButton('I have checked the new details');
        await pressButton('Confirm approval');
        await waitForNotice('success', 'R$ 9.900,00 to Moinho approved');
    });

    test.each([
        [{ account: '777-7' }, /^Account: from \S+ to 777-7$/],
        [{ status: 'canceled' }, /^The status changed to “Canceled”/],
        [{ date: '2027-02-01' }, /^The server no longer lists this record/]
    ])('says so and stays disabled after the change %j', async (changes, expectedMessage) => {
        Object.assign((await renderDetail()).serverTransfer, changes);
        await pressButton('Approve');
        await screen.findByText(expectedMessage);
        expect(getConfirmButton()).toBeDisabled();
    });

    test('offers a retry when its read fails', async () => {
        const { server } = await renderDetail();
        server.addFault({ type: 'serverError', count: 1 });
        await pressButton('Approve');
        await pressButton('Try again');
        await waitFor(() => expect(getConfirmButton()).toBeEnabled());
    });

    test('warns of a possible duplicate without blocking', async () => {
        await renderDetail();
        await pressButton('Approve');
        await waitFor(() => expect(getConfirmButton()).toBeEnabled());
        expect(screen.getByText('The same amount went to this account on 7 Jan.')).toBeOnTheScreen();
    });
});

test('a transfer with an unknown status shows "Unknown" and no action', async () => {
    await renderSpbList([createSpbTransfer({ beneficiaryName: 'Moinho', status: 'on_hold' })]);
    await pressButton(/^Moinho, .*, Unknown,/);
    await screen.findByRole('heading', { name: 'SPB transfer' });
    expect(screen.queryByRole('button', { name: 'Approve' })).not.toBeOnTheScreen();
});

test('an approval on page 2 updates its card and refetches only page 1', async () => {
    const { server } = await renderSpbList(createNumberedTransfers(55));
    scrollToRow(46);
    await pressButton(/^Supplier 52,/);
    await pressButton('Approve');
    await waitFor(() => expect(screen.queryByText('Checking for duplicates…')).not.toBeOnTheScreen());
    server.requests.length = 0;
    await pressButton('Confirm approval');

    await screen.findByRole('button', { name: /^Supplier 52, .*, Approved/ });
    await waitForRequestsToSettle(server);
    const listRequests = getRequests(server, '/spb').filter(({ query }) => query.hideClosed === 'true');
    expect(listRequests.map(({ query }) => query.page)).toEqual(['1']);
});

describe('an unconfirmed approval', () => {
    test('shows "Unconfirmed" and withholds Approve', async () => {
        await renderUnconfirmedDetail();
        expect(screen.getByText('Unconfirmed')).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Approve' })).not.toBeOnTheScreen();
    });

    test('is resolved by "Check status"', async () => {
        (await renderUnconfirmedDetail()).serverTransfer.status = 'sent';
        await pressButton('Check status');
        await waitForNotice('success', 'The transfer of R$ 1.500,00 to Moinho is now sent');
        expect(screen.queryByText('Unconfirmed')).not.toBeOnTheScreen();
    });

    test('is named on the sheet when the action returns', async () => {
        await renderUnconfirmedDetail();
        advanceClock(UNCONFIRMED_ACTION_HOLD_MS);
        await pressButton('Check status');
        await pressButton('Approve');
        expect(await screen.findByText(/^An attempt at 09:40 was never confirmed/)).toBeOnTheScreen();
    });

    test('on an offline detail is enabled again by "Check status"', async () => {
        const { server } = await renderUnconfirmedDetail();
        server.addFault({ type: 'dropRequest' });
        pullToRefresh();
        await screen.findByText('Offline');
        server.clearFaults();
        advanceClock(UNCONFIRMED_ACTION_HOLD_MS);

        await pressButton('Check status');

        // Polling would reach the automatic retry, which also enables the action.
        await waitForRequestsToSettle(server);
        expect(screen.getByRole('button', { name: 'Approve' })).toBeEnabled();
    });

    test('whose transfer is gone leaves a warning on the list until it is dismissed', async () => {
        (await renderUnconfirmedDetail()).server.getRecords().spb.shift();
        advanceClock(UNCONFIRMED_ACTION_HOLD_MS);
        await pressButton('Check status');
        await pressButton('Back');
        await screen.findByText(/its transfer of 11 Jan 2027 is no longer listed/);
        await pressButton('Dismiss');
        expect(screen.queryByText(/is no longer listed/)).not.toBeOnTheScreen();
    });
});
