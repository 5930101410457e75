import type { Fault } from '../../dev/fakeServer';
import { DATABASES } from '../../dev/server/fixtures';
import { expect, LONG_NAME, test } from './fixtures';

const BRANCH_DATABASES = Array.from({ length: 499 }, (_, index) => ({
    id: `filial_${index + 1}`,
    name: `Filial São João ${index + 1}`
}));

test('first run', async ({ app, server, page, t, capture }) => {
    await app.launch();
    await capture('settings-empty');
    const addressField = app.getField(t('settings.serverAddress'));
    const findButton = app.getButton(t('settings.findDatabases'));

    await addressField.fill('http://erp.aurora.example');
    await findButton.click();
    await capture('settings-invalid-address');

    const hold = server.holdRequests({ stage: 'request', count: 1 });
    await addressField.fill(server.url);
    await findButton.click();
    await capture('settings-loading');
    hold.release();
    await page.getByRole('radio', { name: DATABASES[0].name }).click();
    await capture('settings-databases');

    server.setDatabases([{ id: 'cooperativa', name: LONG_NAME }, ...BRANCH_DATABASES]);
    await findButton.click();
    await app.getField(t('settings.searchDatabases')).fill('sao');
    await page.getByRole('radio', { name: LONG_NAME }).click();
    await capture('settings-search');
    await app.getField(t('settings.searchDatabases')).fill('matriz');
    await capture('settings-search-empty');
});

test('lookup failures', async ({ app, server, startServer, device, t, capture }) => {
    const otherServer = await startServer({ basePath: '/finance' });
    const faults: Record<string, Fault> = {
        unreachable: { type: 'dropRequest' },
        timeout: { type: 'customResponse', status: 408 },
        'web-page': { type: 'htmlPage' },
        redirect: { type: 'redirect', location: `${otherServer.url}/databases` },
        'unusable-redirect': { type: 'redirect', location: `${server.url}/databases/` },
        rejected: { type: 'customResponse', status: 403, body: '' },
        'server-error': { type: 'serverError' },
        'no-databases': { type: 'noDatabases' }
    };
    await app.launch();
    await app.getField(t('settings.serverAddress')).fill(server.url);
    for (const [name, fault] of Object.entries(faults)) {
        server.addFault({ ...fault, count: 1 });
        await app.getButton(t('settings.findDatabases')).click();
        await capture(`settings-failure-${name}`);
    }
    await device.setAirplaneMode(true);
    await app.getButton(t('settings.findDatabases')).click();
    await capture('settings-failure-offline');
});

test('saved config', async ({ app, device, page, t, capture }) => {
    await app.configureServer();
    await app.getButton(t('settings.title')).click();
    await capture('settings-saved');
    const backButton = page.getByRole('dialog').getByRole('button', { name: t('common.back') });

    await app.getButton(t('settings.share.title')).click();
    await capture('settings-share');
    await backButton.click();

    await app.getButton(t('settings.language')).click();
    await capture('settings-language');
    await app.getButton(t('common.done')).click();

    await app.getButton(t('settings.findDatabases')).click();
    await page.getByRole('radio', { name: DATABASES[1].name }).click();
    await app.getButton(t('settings.save')).click();
    await capture('settings-change');

    await device.setStorageFailure('storage', { operation: 'write' });
    await app.getButton(t('settings.change.confirm')).click();
    await capture('settings-write-failure');
    await page.getByRole('alert').click();
    await backButton.click();

    await device.openLink('rubrica://setup?url=https%3A%2F%2Ffinanceiro.aurora.example%2Fapi&database=aurora_prod');
    await capture('settings-link');
    await expect(app.getButton(t('settings.findDatabases'))).toBeInViewport({ ratio: 1 });
});

test('results below a saved config', async ({ app, server, page, t, capture }) => {
    await app.configureServer();
    await app.getButton(t('settings.title')).click();
    const findButton = app.getButton(t('settings.findDatabases'));

    server.addFault({ type: 'dropRequest', count: 1 });
    await findButton.click();
    await capture('settings-saved-failure');
    await expect(findButton).toBeInViewport({ ratio: 1 });

    server.setDatabases(BRANCH_DATABASES);
    await findButton.click();
    await capture('settings-saved-databases');
    await expect(page.getByRole('radio').first()).toBeInViewport({ ratio: 1 });

    await app.getField(t('settings.searchDatabases')).click();
    await expect(findButton).not.toBeInViewport();
    await app.getField(t('settings.searchDatabases')).fill('joao 12');
    await capture('settings-saved-search');

    await app.getField(t('settings.serverAddress')).fill(`rubrica://setup?url=${server.url}&database=aurora_2019`);
    await findButton.click();
    await capture('settings-link-database-missing');
});
