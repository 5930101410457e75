import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { NOTICE_DURATION_MS } from '@/constants/notices';
import { createPixTransfer } from '../../dev/server/fixtures';
import { TEST_LOGINS } from '../../dev/testLogins';
import { INCLUDE_HIDDEN, openRecord, pressButton, submitCredentials, waitForNotice } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { getRequests } from '../support/testEnvironment';

const RECEIVER_NAME = 'Helena Prado';
const { pin: VALID_PIN } = TEST_LOGINS.manager;

async function openDetail() {
    const transfer = createPixTransfer({ receiverName: RECEIVER_NAME, pixKey: '12345678909', amountCents: 234_000 });
    const app = await renderApp({ records: { pix: [transfer] } });
    await openRecord('PIX', RECEIVER_NAME);
    return app;
}

async function openPaymentSheet() {
    const app = await openDetail();
    await pressButton('Pay');
    return app;
}

async function enterPin(pin: string) {
    for (const digit of pin) {
        fireEvent.press(await screen.findByLabelText(digit));
    }
}

async function submitPin(pin: string) {
    await enterPin(pin);
    await pressButton('Confirm payment');
}

const getConfirmButton = () => screen.getByRole('button', { name: 'Confirm payment' });

test('the sheet shows the amount, receiver, key and paying company', async () => {
    await openPaymentSheet();

    const sheet = within(await screen.findByLabelText('Enter your transaction PIN'));

    for (const expectedText of ['R$ 2.340,00', RECEIVER_NAME, '123.456.789-09', 'Aurora Alimentos']) {
        expect(sheet.getByText(expectedText)).toBeOnTheScreen();
    }
});

test('a payment keeps the leading zero of the PIN and ends on a paid card', async () => {
    const { server } = await openPaymentSheet();

    await submitPin(VALID_PIN);

    await waitForNotice('success', 'R$ 2.340,00 paid to Helena Prado');
    await screen.findByRole('button', { name: /^Helena Prado, R\$ 2\.340,00, Paid/ });
    expect(getRequests(server, '/pay')).toMatchObject([{ body: { pin: '0482', expectedAmountCents: 234_000 } }]);
});

test('Confirm needs 4 digits', async () => {
    await openPaymentSheet();
    await enterPin('1234');
    await screen.findByRole('button', { name: 'Confirm payment', disabled: false });

    await pressButton('Delete last digit');

    expect(screen.getByLabelText('Digits entered: 3')).toBeOnTheScreen();
    expect(getConfirmButton()).toBeDisabled();
});

test('the keypad stops at 6 digits and does not submit them by itself', async () => {
    const { server } = await openPaymentSheet();

    await enterPin('1234567');
    await pressButton('Delete last digit');
    await submitPin('9');

    await waitForNotice('error', /^Incorrect PIN/);
    expect(getRequests(server, '/pay')).toMatchObject([{ body: { pin: '123459' } }]);
});

test('digits entered during the refetch are kept, and Confirm waits for it', async () => {
    const { server } = await openDetail();
    const hold = server.holdRequests({ method: 'GET', stage: 'request' });
    await pressButton('Pay');

    await enterPin(VALID_PIN);
    expect(getConfirmButton()).toBeDisabled();
    hold.release();
    await pressButton('Confirm payment');

    await waitForNotice('success', /paid to/);
});

test.each(['inactive', 'background'] as const)('the PIN is cleared when the app becomes %s', async (status) => {
    const { services } = await openPaymentSheet();
    await enterPin('04');

    act(() => services.lifecycle.setStatus(status));

    expect(screen.getByLabelText('Digits entered: 0', INCLUDE_HIDDEN)).toBeOnTheScreen();
});

test('each wrong PIN is cleared, and the third closes the sheet and says whom to ask', async () => {
    const { server, services } = await openPaymentSheet();

    for (const expectedHint of ['2 attempts left', '1 attempt left']) {
        await submitPin('1111');
        await screen.findByText(expectedHint);
        expect(screen.getByLabelText('Digits entered: 0')).toBeOnTheScreen();
    }
    await submitPin('1111');

    await waitForNotice('error', /^Payments are locked after 3 wrong PINs\. Ask your system administrator/);
    await screen.findByRole('button', { name: 'Pay' });
    expect(screen.queryByText('Enter your transaction PIN')).not.toBeOnTheScreen();
    expect(server.appliedActions).toEqual([]);
    expect(services.haptics.triggeredTypes).toEqual(['error', 'error', 'error']);
});

test('the PIN lockout stays on the detail after its notice expires', async () => {
    const { server } = await openPaymentSheet();
    const body = { code: 'PIN_LOCKED', message: 'Too many attempts.' };
    server.addFault({ type: 'customResponse', path: '/pay', status: 423, body });
    await submitPin(VALID_PIN);
    await waitForNotice('error', /^Too many attempts/);

    await waitFor(() => expect(screen.queryByRole('alert')).not.toBeOnTheScreen(), {
        interval: 500,
        timeout: 2 * NOTICE_DURATION_MS.error
    });

    expect(screen.getByText('Payments are locked')).toBeOnTheScreen();
    expect(screen.getByText('Ask your system administrator to unlock your PIN.')).toBeOnTheScreen();
});

test('a payment without a response stays unconfirmed across a restart and a new sign-in', async () => {
    const { server, restart } = await openPaymentSheet();
    server.addFault({ type: 'dropRequest', path: '/pay' });
    await submitPin(VALID_PIN);
    await screen.findByText('This payment may have gone through.');

    server.expireSessions();
    await restart();
    await submitCredentials(TEST_LOGINS.manager);
    await openRecord('PIX', RECEIVER_NAME);

    await screen.findByRole('button', { name: 'Check status' });
    expect(screen.getByText('Unconfirmed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Pay' })).not.toBeOnTheScreen();
    expect(getRequests(server, '/pay')).toHaveLength(1);
});

test('an applied payment whose response is dropped resolves to paid', async () => {
    const { server } = await openPaymentSheet();
    server.addFault({ type: 'dropResponse', path: '/pay' });

    await submitPin(VALID_PIN);

    await waitForNotice('success', 'The PIX of R$ 2.340,00 to Helena Prado is now paid');
    expect(getRequests(server, '/pay')).toHaveLength(1);
});

test('a payment that is still processing stays on the detail and offers the sync', async () => {
    const { server } = await openPaymentSheet();
    server.setNextPixResult('processing');

    await submitPin(VALID_PIN);

    await waitForNotice('warning', /is now processing$/);
    expect(await screen.findByRole('button', { name: 'Sync with bank' })).toBeEnabled();
});
