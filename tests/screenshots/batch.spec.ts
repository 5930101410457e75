import { createSpbTransfer } from '../../dev/server/fixtures';
import { LARGE_AMOUNT_CENTS, LONG_NAME, test } from './fixtures';

test('batch approval', async ({ app, server, device, page, t, capture }) => {
    await app.configureServer();
    await app.signIn();
    await app.getButton(t('spb.title')).click();
    await app.getButton(t('batch.select')).click();
    await capture('batch-none-selected');
    await page.getByRole('checkbox', { disabled: false }).nth(0).click();
    await page.getByRole('checkbox', { disabled: false }).nth(1).click();
    await capture('batch-selection');

    await app.getButton(t('batch.selectAllCount', { count: 9 })).click();
    await app.getButton(t('batch.approveCount', { count: 9 })).click();
    await capture('batch-review');

    const hold = server.holdRequests({ method: 'POST', path: `/${server.getRecords().spb[3].id}/`, stage: 'request' });
    await app.getButton(t('spb.confirm')).click();
    await device.answerBiometricPrompt('Pass');
    await capture('batch-progress');
    hold.release();
    await app.getButton(t('common.done')).waitFor();
    await capture('batch-approved');
});

test('changed transfers and mixed results', async ({ app, startServer, device, page, t, capture }) => {
    const names = [
        'Moinho Vale Verde',
        'Gráfica Horizonte',
        'Embalagens Litoral',
        'Laticínios Boa Vista',
        'Posto Real'
    ];
    const transfers = names.map((beneficiaryName) => createSpbTransfer({ beneficiaryName }));
    const server = await startServer({
        records: {
            spb: [...transfers, createSpbTransfer({ beneficiaryName: LONG_NAME, amountCents: LARGE_AMOUNT_CENTS })]
        }
    });
    const [changed, , alreadyApproved, canceled, unconfirmed] = server.getRecords().spb;
    await app.configureServer();
    await app.signIn();
    await app.getButton(t('spb.title')).click();
    await app.getButton(t('batch.select')).click();
    await app.getButton(t('batch.selectAllCount', { count: 6 })).click();
    await capture('batch-large-total');

    changed.amountCents += 100_000;
    await app.getButton(t('batch.approveCount', { count: 6 })).click();
    await capture('batch-review-changed');

    alreadyApproved.status = 'approved';
    canceled.status = 'canceled';
    server.addFault({ type: 'dropRequest', path: `/${unconfirmed.id}/` });
    await app.getButton(t('spb.confirm')).click();
    await device.answerBiometricPrompt('Pass');
    await page.getByRole('alert').click();
    await capture('batch-mixed-results');
});
