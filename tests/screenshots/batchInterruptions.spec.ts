import { MAX_BATCH_SIZE } from '@/constants/limits';
import { createSpbTransfer } from '../../dev/server/fixtures';
import { expect, test } from './fixtures';
import { NO_SCROLL, openModule } from './interactions';

test('offline, failed biometrics and stop', async ({ app, server, device, page, t, capture }) => {
    await openModule(app, t('spb.title'));
    await app.getButton(t('batch.select')).click();
    await app.getButton(t('batch.selectAllCount', { count: 9 })).click();
    await app.getButton(t('batch.approveCount', { count: 9 })).click();
    await app.getButton(t('spb.confirm')).click(NO_SCROLL);
    await device.answerBiometricPrompt('Fail');
    await capture('batch-biometrics-failed');
    await page.getByRole('alert').waitFor({ state: 'hidden' });
    await device.setAirplaneMode(true);
    await capture('batch-offline');
    await device.setAirplaneMode(false);

    const hold = server.holdRequests({ method: 'POST', stage: 'request' });
    await app.getButton(t('spb.confirm')).click(NO_SCROLL);
    await device.answerBiometricPrompt('Pass');
    await app.getButton(t('batch.stop')).click(NO_SCROLL);
    hold.release();
    await page.getByRole('alert').click();
    await capture('batch-stopped');
});

test('size limit', async ({ app, startServer, page, t, capture }) => {
    const transfers = Array.from({ length: MAX_BATCH_SIZE + 1 }, () => createSpbTransfer());
    await startServer({ records: { spb: transfers } });
    await openModule(app, t('spb.title'));
    await app.getButton(t('batch.select')).click();
    await app.getButton(t('batch.selectFirst', { count: MAX_BATCH_SIZE })).click();
    await capture('batch-limit');

    const unselectedRow = page.getByRole('checkbox', { checked: false });
    await page.getByRole('checkbox').first().hover();
    await expect(async () => {
        await page.mouse.wheel(0, 100_000);
        await unselectedRow.click({ timeout: 1_000 });
    }).toPass({ intervals: [0], timeout: 30_000 });
    await page.getByRole('alert').waitFor();
    await capture('batch-limit-exceeded');
});
