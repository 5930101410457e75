import { COMPANIES, createEndToEndId, createPixTransfer } from '../../dev/server/fixtures';
import { TEST_LOGINS } from '../../dev/testLogins';
import { LARGE_AMOUNT_CENTS, LONG_NAME, test } from './fixtures';
import { enterPin, NO_SCROLL, openModule, scrollToEarlierAttempt, waitForSheet } from './interactions';

const RANDOM_KEY = '7d9f0335-8dcc-4054-9bf9-0dbd61d39558';
const TERMS = { receiverName: 'Hortifruti Campo Belo', pixKey: '12345678000A08', amountCents: 1_890_535 };

test('list', async ({ app, server, device, page, t, capture }) => {
    const hold = server.holdRequests({ path: '/pix', stage: 'request' });
    await openModule(app, t('pix.title'));
    await capture('pix-list-loading');
    hold.release();
    await capture('pix-list');
    await device.setAirplaneMode(true);
    await capture('pix-list-offline');
    await device.setAirplaneMode(false);

    await app.getButton(t('common.search')).click();
    await app.getField(t('pix.searchLabel')).fill('helena');
    await capture('pix-list-search');
    await app.getButton(t('common.clearSearch')).click();

    server.getRecords().pix.length = 0;
    await page.getByRole('radio', { name: t('statuses.pix.processing') }).click();
    await capture('pix-list-empty');
    server.addFault({ type: 'serverError', count: 1 });
    await page.getByRole('radio', { name: t('statuses.pix.failed') }).click();
    await capture('pix-list-error');
    server.updateUser('manager', { permissions: [] });
    await app.getButton(t('common.tryAgain')).click();
    await capture('pix-list-forbidden');
});

test('payment', async ({ app, startServer, device, page, t, capture }) => {
    const server = await startServer({ records: { pix: [createPixTransfer(TERMS)] } });
    await openModule(app, t('pix.title'));
    await app.getButton(/^Hortifruti/).click();
    await capture('pix-detail');

    const readHold = server.holdRequests({ path: '/pix', stage: 'request' });
    await app.getButton(t('pix.pay')).click();
    await capture('pix-pin-checking');
    readHold.release();
    await enterPin(app, '111111');
    await capture('pix-pin');
    await device.setAirplaneMode(true);
    await capture('pix-pin-offline');
    await device.setAirplaneMode(false);
    await app.getButton(t('pix.confirm')).click(NO_SCROLL);
    await capture('pix-pin-invalid');
    for (const pin of ['2222', '3333']) {
        await enterPin(app, pin);
        await app.getButton(t('pix.confirm')).click(NO_SCROLL);
    }
    await capture('pix-pin-locked');
    await page.getByRole('alert').click();

    server.unlockPin();
    await app.getButton(t('pix.pay')).click();
    await enterPin(app, TEST_LOGINS.manager.pin);
    const paymentHold = server.holdRequests({ path: '/pay', stage: 'request' });
    await app.getButton(t('pix.confirm')).click(NO_SCROLL);
    await capture('pix-pin-sending');
    paymentHold.release();
    await page.getByRole('alert').waitFor();
    await capture('pix-list-paid');
});

test('sync', async ({ app, startServer, device, t, capture }) => {
    const transfer = createPixTransfer({ ...TERMS, pixKey: RANDOM_KEY, status: 'processing' });
    const server = await startServer({ records: { pix: [transfer] } });
    await openModule(app, t('pix.title'));
    await app.getButton(/^Hortifruti/).click();
    await device.setAirplaneMode(true);
    await capture('pix-detail-offline');
    await device.setAirplaneMode(false);

    server.setNextPixResult('processing');
    const hold = server.holdRequests({ path: '/sync', stage: 'request' });
    await app.getButton(t('pix.sync.label')).click();
    await capture('pix-sync-sending');
    hold.release();
    await capture('pix-sync-unchanged');

    await device.advanceClock(10_000);
    server.addFault({ type: 'dropRequest', path: '/sync', count: 1 });
    await app.getButton(t('pix.sync.label')).click();
    await capture('pix-sync-unreachable');

    await device.advanceClock(10_000);
    server.setNextPixResult('failed');
    await app.getButton(t('pix.sync.label')).click();
    await capture('pix-sync-failed-payment');
});

test('unknown outcome, with long values', async ({ app, startServer, device, page, t, capture }) => {
    const transfer = createPixTransfer({
        receiverName: LONG_NAME,
        pixKey: 'contas.a.receber.matriz@cooperativa-vale-do-sao-francisco.example',
        amountCents: LARGE_AMOUNT_CENTS
    });
    const server = await startServer({ records: { pix: [transfer] } });
    server.updateUser('manager', { companies: [{ ...COMPANIES[0], name: LONG_NAME }] });
    server.addFault({ type: 'dropRequest', path: '/pay' });
    await openModule(app, t('pix.title'));
    await capture('pix-list-long');
    await app.getButton(new RegExp(`^${LONG_NAME},`)).click();
    await capture('pix-detail-long');
    await app.getButton(t('pix.pay')).click();
    await enterPin(app, TEST_LOGINS.manager.pin);
    await capture('pix-pin-long');
    await app.getButton(t('pix.confirm')).click(NO_SCROLL);
    await page.getByRole('alert').click();
    await capture('pix-detail-unconfirmed');

    await device.advanceClock(120_000);
    await device.setAppStatus('background');
    await device.setAppStatus('active');
    await app.getButton(t('pix.pay')).waitFor();
    await capture('pix-detail-retry');
    await app.getButton(t('pix.pay')).click();
    await waitForSheet(app, '1');
    await scrollToEarlierAttempt(page, t);
    await capture('pix-pin-retry');
});

test('viewer', async ({ app, startServer, t, capture }) => {
    const transfer = createPixTransfer({
        receiverName: 'Helena Prado Siqueira',
        pixKey: '12345678909',
        status: 'processing',
        endToEndId: createEndToEndId(Date.now())
    });
    await startServer({ records: { pix: [transfer] } });
    await openModule(app, t('pix.title'), TEST_LOGINS.viewer);
    await app.getButton(/^Helena/).click();
    await capture('pix-detail-viewer');
});
