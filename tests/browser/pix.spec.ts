import { createPixTransfer } from '../../dev/server/fixtures';
import { TEST_LOGINS } from '../../dev/testLogins';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } });

test('on a small phone, a manager corrects a wrong PIN, pays and syncs', async ({ app, startServer, page }) => {
    const transfer = createPixTransfer({
        receiverName: 'Oficina Dois Irmãos',
        pixKey: '+5511900000142',
        amountCents: 234_000
    });
    const server = await startServer({ records: { pix: [transfer] } });
    server.setNextPixResult('processing');

    async function submitPin(pin: string) {
        for (const label of [...pin, 'Confirm payment']) {
            await app.getButton(label).click({ scroll: 'none' });
        }
    }

    await app.configureServer();
    await app.signIn();
    await app.getButton('PIX').click();
    await app.getButton(/^Oficina Dois Irmãos,/).click();
    const readHold = server.holdRequests({ method: 'GET', stage: 'request' });
    await app.getButton('Pay').click();
    const confirmButton = app.getButton('Confirm payment');
    await expect(confirmButton).toBeInViewport({ ratio: 1 });

    // A change of height would move the keypad while the user types.
    const getSheetHeight = () => page.getByRole('dialog').evaluate((sheet) => sheet.clientHeight);
    const loadingHeight = await getSheetHeight();
    readHold.release();
    await expect(confirmButton).not.toHaveAttribute('aria-busy', 'true');
    expect(await getSheetHeight()).toBe(loadingHeight);
    for (const expectedText of [
        '2.340,00',
        'Oficina Dois Irmãos',
        '+55 11 90000-0142',
        'Aurora Alimentos',
        '12.ABC.345/01DE-35'
    ]) {
        await expect(page.getByRole('dialog').getByText(expectedText)).toBeInViewport({ ratio: 1 });
    }

    await submitPin('1111');
    await expect(page.getByRole('alert')).toHaveText('Incorrect PIN 2 attempts left');
    await submitPin(TEST_LOGINS.manager.pin);
    await expect(page.getByRole('alert')).toContainText('is now processing');

    await app.getButton('Sync with bank').click();
    await expect(page.getByRole('alert')).toContainText('is now paid');
    await page.getByRole('alert').click();
    await app.getButton('Back').click();
    await expect(app.getButton(/^Oficina Dois Irmãos, .*, Paid, .*Synced/)).toBeVisible();
    expect(server.appliedActions).toHaveLength(1);
});
