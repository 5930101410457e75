import { MAX_PERIOD_ROW_COUNT } from '@/constants/limits';
import { createSpbTransfer } from '../../dev/server/fixtures';
import { test } from './fixtures';
import { NO_SCROLL, openModule, waitForSheet } from './interactions';

const createTransfers = (length: number) => Array.from({ length }, () => createSpbTransfer());

test('next page', async ({ app, startServer, page, t, capture }) => {
    const server = await startServer({ records: { spb: createTransfers(4) }, pageSize: 2 });
    await app.configureServer();
    await app.signIn();
    await page.getByText(t('menu.byDate')).waitFor();
    const firstPageHold = server.holdRequests({ path: '/spb', stage: 'response', count: 1 });
    await app.getButton(t('spb.title')).click();
    await firstPageHold.waitForRequest();
    const nextPageHold = server.holdRequests({ path: '/spb', stage: 'request' });
    server.addFault({ type: 'serverError', path: '/spb' });
    firstPageHold.release();
    await page.getByText(t('lists.loadingMore')).scrollIntoViewIfNeeded();
    await capture('list-next-page-loading');
    nextPageHold.release();
    await app.getButton(t('common.tryAgain')).scrollIntoViewIfNeeded();
    await capture('list-next-page-failed');
});

test('slow refresh, failed refresh and invalid periods', async ({ app, server, page, t, capture }) => {
    await openModule(app, t('spb.title'));
    await app
        .getButton(/^Moinho/)
        .first()
        .waitFor();
    await app.getButton(t('common.back')).click();
    await page.getByRole('switch').waitFor({ state: 'detached' });
    // A list that is reopened at once still has its pages, and sends no request.
    await page.waitForTimeout(2_000);
    const hold = server.holdRequests({ path: '/spb', stage: 'request' });
    server.addFault({ type: 'serverError', path: '/spb' });
    await app.getButton(t('spb.title')).click();
    await page.getByText(t('common.refreshing'), { exact: true }).last().waitFor();
    await capture('list-refreshing');
    hold.release();
    await page.getByText(t('common.refreshFailed')).last().waitFor();
    await capture('list-refresh-failed');

    await app.getButton(new RegExp(`^${t('lists.period')}`)).click();
    await waitForSheet(app, t('lists.apply'));
    for (const [name, date] of Object.entries({ 'impossible-date': '31/02/2020', 'too-long': '01/02/2020' })) {
        await app.getField(t('lists.startDate')).fill(date);
        await app.getButton(t('lists.apply')).click(NO_SCROLL);
        await capture(`list-period-${name}`);
    }
});

test('search past the row limit', async ({ app, startServer, page, t, capture }) => {
    await startServer({ records: { spb: createTransfers(MAX_PERIOD_ROW_COUNT + 1) }, pageSize: 2_000 });
    await openModule(app, t('spb.title'));
    await app.getButton(t('common.search')).click();
    await app.getField(t('spb.searchLabel')).fill('fornecedor');
    await page.getByText(t('lists.searchIncomplete')).waitFor();
    await capture('list-search-too-many-rows');
});
