import { COMPANIES, createPixTransfer, createSpbTransfer } from '../../dev/server/fixtures';
import { TEST_LOGINS } from '../../dev/testLogins';
import { LARGE_AMOUNT_CENTS, LONG_NAME, test } from './fixtures';

test('summary and drawer', async ({ app, server, device, page, t, capture }) => {
    await app.configureServer();
    const hold = server.holdRequests({ path: /spb|pix/, stage: 'request' });
    await app.signIn();
    await capture('menu-loading');
    hold.release();
    await page.getByText(t('menu.byDate')).waitFor();
    await capture('menu-summary');

    await app.getButton(t('menu.hideAmounts')).click();
    await capture('menu-hidden-amounts');
    await app.getButton(t('menu.showAmounts')).click();

    await app.getButton(t('menu.openMenu')).click();
    await capture('drawer-companies');
    await page.getByRole('radio', { name: COMPANIES[0].name }).click();
    await device.setAirplaneMode(true);
    await capture('menu-offline');
    await page.getByText(t('menu.upcoming')).scrollIntoViewIfNeeded();
    await capture('menu-pending-by-date');
    await app.getButton(t('menu.openMenu')).click();
    await capture('drawer-offline');
    await page.getByRole('radio', { name: COMPANIES[1].name }).click();
    await capture('menu-offline-no-cache');
});

test('error, nothing pending and too many rows', async ({ app, startServer, device, page, t, capture }) => {
    const server = await startServer({ records: {}, pageSize: 10_001 });
    server.addFault({ type: 'serverError', path: '/pix', count: 1 });
    await app.configureServer();
    await app.signIn();
    await capture('menu-error');
    await app.getButton(t('common.tryAgain')).click();
    await capture('menu-nothing-pending');

    server.getRecords().spb.push(...Array.from({ length: 10_001 }, () => createSpbTransfer()));
    await device.setAirplaneMode(true);
    await device.setAirplaneMode(false);
    await page.getByText(t('menu.tooManyRows')).waitFor();
    await capture('menu-too-many-rows');
});

test('200 companies and long values', async ({ app, startServer, t, capture }) => {
    const server = await startServer({
        records: {
            spb: [createSpbTransfer({ amountCents: LARGE_AMOUNT_CENTS })],
            pix: Array.from({ length: 120 }, () => createPixTransfer())
        }
    });
    const branches = Array.from({ length: 199 }, (_, index) => ({
        id: `branch-${index}`,
        name: `Aurora Filial ${index + 1}`,
        taxId: `11222333${String(index + 2).padStart(4, '0')}81`
    }));
    server.updateUser('manager', {
        name: 'Maria Aparecida de Albuquerque Cavalcanti Figueiredo',
        companies: [{ ...COMPANIES[0], name: LONG_NAME }, ...branches]
    });
    await app.configureServer();
    await app.signIn();
    await capture('menu-long-values');
    const hold = server.holdRequests({ path: '/spb', stage: 'request' });
    await app.getButton(t('menu.openMenu')).click();
    await capture('drawer-long-list');
    hold.release();
    await app.getField(t('menu.searchCompanies')).fill('filial 19');
    await capture('drawer-search');
    await app.getField(t('menu.searchCompanies')).fill('zzz');
    await capture('drawer-no-matches');
});

test('two columns at the common phone widths', async ({ app, page, t, capture }) => {
    await app.configureServer();
    await app.signIn();
    await page.getByText(t('menu.byDate')).waitFor();
    for (const width of [360, 390]) {
        await page.setViewportSize({ width, height: 800 });
        await capture(`menu-width-${width}`);
    }
});

test('limited profiles', async ({ app, server, t, capture }) => {
    server.updateUser('manager', { companies: [] });
    await app.configureServer();
    await app.signIn(TEST_LOGINS.viewer);
    await capture('menu-viewer');
    await app.getButton(t('menu.openMenu')).click();
    await capture('drawer-one-company');
    await app.getButton(t('menu.logout')).click();
    await app.signIn(TEST_LOGINS.guest);
    await capture('menu-no-modules');
    await app.getButton(t('menu.openMenu')).click();
    await app.getButton(t('menu.logout')).click();
    await app.signIn();
    await capture('menu-no-companies');
});
