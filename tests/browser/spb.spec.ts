import type { Locator } from '@playwright/test';

import { COMPANIES, createSpbTransfer, getLocalDate } from '../../dev/server/fixtures';
import { TEST_LOGINS } from '../../dev/testLogins';
import { expect, test } from './support/fixtures';

test('a newcomer saves a database, signs in with a time-based code and approves a transfer', async ({
    app,
    server,
    page
}) => {
    await app.configureServer();
    await app.signIn(TEST_LOGINS.approver);
    await app.getButton('SPB to Send').click();
    await app.getButton(/^Moinho Vale Verde, R\$\s128\.450,00, Pending/).click();

    await app.getButton('Approve').click();
    await app.getButton('Confirm approval').dblclick();

    await expect(page.getByRole('alert')).toHaveText('R$ 128.450,00 to Moinho Vale Verde approved');
    await expect(page.getByRole('alert')).toHaveCSS('background-color', 'rgb(62, 214, 154)');
    await expect(app.getButton(/^Moinho Vale Verde, R\$\s128\.450,00, Approved/)).toBeVisible();
    expect(server.requests.filter(({ path }) => path.endsWith('/approve'))).toHaveLength(1);
});

test('40 transfers across three companies take at most 25 taps from the Menu', async ({ app, startServer, page }) => {
    const transfers = Array.from({ length: 40 }, (_, index) =>
        createSpbTransfer({ companyId: COMPANIES[index % 3].id, date: getLocalDate(-(index % 7)) })
    );
    const server = await startServer({ records: { spb: transfers } });
    await app.configureServer();
    await app.signIn();
    let tapCount = 0;
    async function tapControl(control: Locator) {
        tapCount += 1;
        await control.click();
    }

    await tapControl(app.getButton('SPB to Send'));
    for (const [index, company] of COMPANIES.entries()) {
        if (index > 0) {
            await tapControl(app.getButton(COMPANIES[index - 1].name));
            await tapControl(page.getByRole('radio', { name: company.name }));
        }
        await tapControl(app.getButton('Select'));
        await tapControl(app.getButton(/^Select all \d+$/));
        await tapControl(app.getButton(/^Approve \d+$/));
        await tapControl(app.getButton('Confirm approval'));
        await tapControl(app.getButton('Pass'));
        await tapControl(app.getButton('Done'));
    }

    expect(server.appliedActions.map(({ recordId }) => recordId).sort()).toEqual(transfers.map(({ id }) => id).sort());
    expect(tapCount).toBeLessThanOrEqual(25);
});
