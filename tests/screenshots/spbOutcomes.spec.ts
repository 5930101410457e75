import { createSpbTransfer } from '../../dev/server/fixtures';
import { test } from './fixtures';
import { getViewportSize, NO_SCROLL, openModule } from './interactions';

test.use({ serverOptions: { records: { spb: [createSpbTransfer({ beneficiaryName: 'Moinho Vale Verde' })] } } });

test.beforeEach(async ({ app, t }) => {
    await openModule(app, t('spb.title'));
    await app.getButton(/^Moinho/).waitFor();
});

test('blocked confirmation', async ({ app, server, page, t, capture }) => {
    const backButton = page.getByRole('dialog').getByRole('button', { name: t('common.back') });
    const hold = server.holdRequests({ path: '/spb', stage: 'request' });
    server.addFault({ type: 'serverError', path: '/spb' });
    await app.getButton(/^Moinho/).click();
    await app.getButton(t('spb.approve')).click();
    await page.getByText(t('spb.duplicate.checking')).waitFor();
    await capture('spb-confirm-duplicate-checking');
    hold.release();
    await page.getByText(t('spb.duplicate.failed')).waitFor();
    await capture('spb-confirm-read-failed');
    server.clearFaults();
    await app.getButton(t('common.tryAgain')).click();
    await capture('spb-confirm-duplicate-failed');
    await backButton.click();

    server.getRecords().spb.length = 0;
    await app.getButton(t('spb.approve')).click();
    await page.getByRole('dialog').getByText(t('actions.recordNotFound')).waitFor();
    await capture('spb-confirm-not-found');
});

test('status changed before the confirmation', async ({ app, server, t, capture }) => {
    await app.getButton(/^Moinho/).click();
    await capture('spb-detail-pending');
    server.getRecords().spb[0].status = 'canceled';
    await app.getButton(t('spb.approve')).click();
    await capture('spb-confirm-status-changed');
});

for (const [name, status] of Object.entries({ 'already-approved': 'approved', rejected: 'canceled' })) {
    test(`transfer ${status} during the confirmation`, async ({ app, server, page, t, capture }) => {
        await app.getButton(/^Moinho/).click();
        await app.getButton(t('spb.approve')).click();
        const hold = server.holdRequests({ method: 'POST', stage: 'request' });
        await app.getButton(t('spb.confirm')).click(NO_SCROLL);
        await hold.waitForRequest();
        server.getRecords().spb[0].status = status;
        hold.release();
        await page.getByRole('alert').waitFor();
        await capture(`spb-${name}`);
    });
}

test('status check and every status', async ({ app, server, page, fontScale, t, capture }) => {
    const statuses = ['completed', 'canceled', 'error', 'unknown', 'approved', 'sent'];
    const transfers = statuses.map((status) => createSpbTransfer({ status }));
    server.getRecords().spb.push(...transfers);
    server.addFault({ type: 'dropRequest', method: 'POST' });
    await app.getButton(/^Moinho/).click();
    await app.getButton(t('spb.approve')).click();
    await app.getButton(t('spb.confirm')).click(NO_SCROLL);
    await page.getByRole('alert').click();
    await app.getButton(t('actions.checkStatus')).click();
    await page.getByText(t('actions.stillUnconfirmed')).waitFor();
    await capture('spb-status-check');
    await page.getByRole('alert').waitFor({ state: 'hidden' });

    await app.getButton(t('common.back')).click();
    await page.getByRole('switch').click();
    const viewport = getViewportSize(page);
    await page.setViewportSize({ ...viewport, height: 1_200 * fontScale });
    await capture('spb-list-statuses');
    await page.setViewportSize(viewport);
    for (const { beneficiaryName, status } of transfers) {
        await app.getButton(new RegExp(`^${beneficiaryName},`)).click();
        await capture(`spb-detail-${status}`);
        await app.getButton(t('common.back')).click();
    }
});
