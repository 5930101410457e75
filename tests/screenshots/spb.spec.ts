import { COMPANIES, createSpbTransfer, getLocalDate } from '../../dev/server/fixtures';
import { TEST_LOGINS } from '../../dev/testLogins';
import { LARGE_AMOUNT_CENTS, LONG_NAME, test } from './fixtures';
import { NO_SCROLL, scrollToEarlierAttempt, waitForSheet } from './interactions';

test('list', async ({ app, server, device, page, t, capture }) => {
    await app.configureServer();
    await app.signIn();
    const hold = server.holdRequests({ path: '/spb', stage: 'request' });
    await app.getButton(t('spb.title')).click();
    await capture('spb-loading');
    hold.release();
    await capture('spb-list');

    await device.setAirplaneMode(true);
    await capture('spb-offline');
    await device.setAirplaneMode(false);

    await app.getButton(t('common.search')).click();
    await app.getField(t('spb.searchLabel')).fill('moinho');
    await capture('spb-search');
    await app.getField(t('spb.searchLabel')).fill('zzz');
    await capture('spb-no-matches');
    await app.getButton(t('common.clearSearch')).click();

    await app.getButton(new RegExp(`^${t('lists.period')}`)).click();
    await capture('spb-period');
    await app.getField(t('lists.endDate')).fill('01/03/2020');
    await app.getButton(t('lists.apply')).click(NO_SCROLL);
    await capture('spb-period-invalid');
    await app.getField(t('lists.startDate')).fill('01/02/2020');
    await app.getButton(t('lists.apply')).click(NO_SCROLL);
    await capture('spb-empty');

    server.addFault({ type: 'serverError', count: 1 });
    await page.getByRole('switch').click();
    await capture('spb-error');
    server.updateUser('manager', { permissions: [] });
    await app.getButton(t('common.tryAgain')).click();
    await capture('spb-forbidden');
});

test('approval', async ({ app, startServer, device, page, t, capture }) => {
    const terms = { beneficiaryName: 'Moinho Vale Verde', amountCents: 12_845_000, account: '44817-3' };
    const server = await startServer({
        records: {
            spb: [createSpbTransfer(terms), createSpbTransfer({ ...terms, status: 'sent', date: getLocalDate(-4) })]
        }
    });
    await app.configureServer();
    await app.signIn();
    await app.getButton(t('spb.title')).click();
    await app
        .getButton(/^Moinho/)
        .first()
        .click();
    await capture('spb-detail');
    await device.setAirplaneMode(true);
    await capture('spb-detail-offline');
    await device.setAirplaneMode(false);

    await app.getButton(t('spb.approve')).click();
    await capture('spb-confirm');
    const hold = server.holdRequests({ method: 'POST', stage: 'request' });
    await app.getButton(t('spb.confirm')).click();
    await capture('spb-sending');
    hold.release();
    await page.getByRole('alert').waitFor();
    await capture('spb-approved');
});

test('changed record and unknown outcome, with long values', async ({ app, startServer, device, page, t, capture }) => {
    const transfer = createSpbTransfer({
        beneficiaryName: LONG_NAME,
        purpose: LONG_NAME,
        bankCode: '007',
        amountCents: LARGE_AMOUNT_CENTS
    });
    const server = await startServer({ records: { spb: [transfer] } });
    server.updateUser('manager', { companies: [{ ...COMPANIES[0], name: LONG_NAME }, COMPANIES[1]] });
    await app.configureServer();
    await app.signIn();
    await app.getButton(t('spb.title')).click();
    await capture('spb-long-list');
    await app.getButton(new RegExp(`^${LONG_NAME},`)).click();
    await capture('spb-long-detail');

    Object.assign(server.getRecords().spb[0], { account: '99120-7' });
    await app.getButton(t('spb.approve')).click();
    await capture('spb-confirm-changed');
    await app.getButton(t('actions.acceptChanges')).click();
    server.addFault({ type: 'dropRequest', method: 'POST' });
    await app.getButton(t('spb.confirm')).click();
    await capture('spb-unconfirmed');

    await device.advanceClock(120_000);
    await device.setAppStatus('background');
    await device.setAppStatus('active');
    await page.getByRole('alert').click();
    await app.getButton(t('spb.approve')).click();
    await waitForSheet(app, t('spb.confirm'));
    await scrollToEarlierAttempt(page, t);
    await capture('spb-confirm-retry');

    server.getRecords().spb.length = 0;
    await app.getButton(t('spb.confirm')).click();
    await page.getByRole('alert').click();
    await device.advanceClock(120_000);
    await app.getButton(t('actions.checkStatus')).click();
    await page.getByRole('alert').click();
    await capture('spb-not-found');
});

test('viewer', async ({ app, device, t, capture }) => {
    await app.configureServer();
    await app.signIn(TEST_LOGINS.viewer);
    await device.setAirplaneMode(true);
    await app.getButton(t('spb.title')).click();
    await capture('spb-offline-no-cache');
    await device.setAirplaneMode(false);
    await app
        .getButton(new RegExp(`, ${t('statuses.spb.pending')},`))
        .first()
        .click();
    await capture('spb-detail-viewer');
});
