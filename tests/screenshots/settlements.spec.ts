import { COMPANIES, createAttachment, createSettlement, getLocalDate } from '../../dev/server/fixtures';
import { TEST_LOGINS } from '../../dev/testLogins';
import { LARGE_AMOUNT_CENTS, LONG_NAME, test } from './fixtures';

test('list', async ({ app, server, device, page, t, capture }) => {
    const accountChip = app.getButton(new RegExp(`^${t('actions.terms.account')}:`));
    await app.configureServer();
    await app.signIn();
    const hold = server.holdRequests({ path: '/settlements', stage: 'request' });
    await app.getButton(t('settlements.title')).click();
    await capture('settlements-list-loading');
    hold.release();
    await capture('settlements-list');

    await app.getButton(t('common.search')).click();
    await app.getField(t('settlements.searchLabel')).fill('zzz');
    await page.getByText(t('lists.noMatches')).waitFor();
    await capture('settlements-list-no-matches');
    await app.getField(t('settlements.searchLabel')).fill('de');
    await app.getButton(/R\$/).first().waitFor();
    await capture('settlements-list-search');
    await device.setAirplaneMode(true);
    await app.getButton(t('common.clearSearch')).click();
    await capture('settlements-list-offline');
    await device.setAirplaneMode(false);

    await accountChip.click();
    await capture('settlements-list-accounts');
    await page.getByRole('radio').last().click();
    await capture('settlements-list-account');
    await accountChip.click();
    await app.getField(t('actions.terms.account')).fill('99999');
    await app.getButton(t('lists.apply')).click();
    await capture('settlements-list-account-empty');

    server.addFault({ type: 'serverError', path: '/settlements' });
    await app.getButton(t('settlements.accountFilter.clear')).click();
    await capture('settlements-list-error');
    server.clearFaults();
    server.updateUser('manager', { permissions: [] });
    await app.getButton(t('common.tryAgain')).click();
    await capture('settlements-list-forbidden');
    server.updateUser('manager', TEST_LOGINS.manager);
    server.getRecords().settlements.length = 0;
    await app.getButton(t('common.tryAgain')).click();
    await capture('settlements-list-empty');
});

test('attachments and cancellation', async ({ app, startServer, device, page, t, capture }) => {
    const settlement = createSettlement({
        description: 'Warehouse electricity',
        amountCents: 2_231_864,
        scheduleId: 'AG-2027-00318',
        settledAt: getLocalDate(-2),
        attachments: [
            createAttachment({ fileName: 'Fatura dezembro.pdf', sizeBytes: 412_000 }),
            createAttachment({ fileName: 'Comprovante.png', mimeType: 'image/png', sizeBytes: 1_200_000 })
        ]
    });
    const server = await startServer({ records: { settlements: [settlement] } });
    await app.configureServer();
    await app.signIn();
    await app.getButton(t('settlements.title')).click();
    await app.getButton(/^Warehouse/).click();
    await capture('settlements-detail');
    server.addFault({ type: 'stalledBody', path: '/attachments/', count: 1 });
    await app.getButton(t('settlements.attachments.download', { name: 'Comprovante.png' })).click();
    await capture('settlements-detail-downloading');
    await device.setAirplaneMode(true);
    await page.getByRole('alert').click();
    await capture('settlements-detail-offline');
    await device.setAirplaneMode(false);

    const downloadHold = server.holdRequests({ path: '/attachments/', stage: 'request' });
    await app.getButton(t('settlements.attachments.download', { name: 'Fatura dezembro.pdf' })).click();
    await device.setAppStatus('background');
    downloadHold.release();
    await page.getByText(t('settlements.attachments.ready')).waitFor({ state: 'attached' });
    await device.setAppStatus('active');
    await page.getByRole('alert').waitFor({ state: 'hidden' });
    await capture('settlements-detail-ready');

    await app.getButton(t('settlements.cancellation.start')).click();
    await capture('settlements-cancel-reason');
    await app.getField(t('settlements.cancellation.reason')).fill('Erro');
    await app.getButton(t('settlements.cancellation.continue')).click();
    await capture('settlements-cancel-reason-short');
    await app.getField(t('settlements.cancellation.reason')).fill(`${LONG_NAME}. `.repeat(7));
    await capture('settlements-cancel-reason-long');
    await app.getField(t('settlements.cancellation.reason')).fill('Baixa em duplicidade');
    await app.getButton(t('settlements.cancellation.continue')).click();
    await app.getButton(t('settlements.cancellation.confirm')).waitFor();
    await capture('settlements-cancel-confirm');
    const cancellationHold = server.holdRequests({ method: 'POST', stage: 'request' });
    await app.getButton(t('settlements.cancellation.confirm')).click();
    await capture('settlements-cancel-sending');
    cancellationHold.release();
    await page.getByRole('alert').waitFor();
    await capture('settlements-cancel-succeeded');
    await app.getButton(/^Warehouse/).click();
    await capture('settlements-detail-canceled');
});

test('unknown outcome, with long values', async ({ app, startServer, page, t, capture }) => {
    const settlement = createSettlement({
        description: LONG_NAME,
        account: LONG_NAME,
        scheduleId: '3f2b8c1e-9a47-4d05-b6e2-7c1d0a58e934',
        amountCents: LARGE_AMOUNT_CENTS,
        attachments: [
            createAttachment({ fileName: `${LONG_NAME.replaceAll(' ', '_')}.pdf` }),
            createAttachment({ fileName: 'backup', mimeType: '', sizeBytes: 250_000_000 })
        ]
    });
    const server = await startServer({ records: { settlements: [settlement] } });
    server.updateUser('manager', { companies: [{ ...COMPANIES[0], name: LONG_NAME }, COMPANIES[1]] });
    await app.configureServer();
    await app.signIn();
    await app.getButton(t('settlements.title')).click();
    await capture('settlements-long-list');
    await app.getButton(new RegExp(`^${LONG_NAME},`)).click();
    await capture('settlements-long-detail');
    await app.getButton(t('settlements.attachments.download', { name: 'backup' })).click();
    await capture('settlements-long-too-large');
    await page.getByRole('alert').click();

    await app.getButton(t('settlements.cancellation.start')).click();
    await app.getField(t('settlements.cancellation.reason')).fill(LONG_NAME);
    await app.getButton(t('settlements.cancellation.continue')).click();
    await app.getButton(t('settlements.cancellation.confirm')).waitFor();
    await capture('settlements-long-confirm');
    server.addFault({ type: 'dropRequest', method: 'POST' });
    await app.getButton(t('settlements.cancellation.confirm')).click();
    await capture('settlements-long-unconfirmed');
});

test('viewer', async ({ app, startServer, t, capture }) => {
    await startServer({ records: { settlements: [createSettlement()] } });
    await app.configureServer();
    await app.signIn(TEST_LOGINS.viewer);
    await app.getButton(t('settlements.title')).click();
    await app.getButton(/^Contrato/).click();
    await capture('settlements-detail-viewer');
});
