import { createAttachment, createEndToEndId, createPixTransfer, createSettlement } from '../../dev/server/fixtures';
import { TEST_LOGINS } from '../../dev/testLogins';
import { test } from './fixtures';
import { enterPin, NO_SCROLL, openModule } from './interactions';

test('closed PIX transfers, changed terms and a processing result', async ({ app, startServer, page, t, capture }) => {
    const pix = [
        createPixTransfer({ receiverName: 'Hortifruti Campo Belo' }),
        createPixTransfer({ receiverName: 'Nuvem Sistemas', status: 'canceled' }),
        createPixTransfer({
            receiverName: 'Oficina Dois Irmãos',
            status: 'paid',
            endToEndId: createEndToEndId(Date.now())
        })
    ];
    const server = await startServer({ records: { pix } });
    await openModule(app, t('pix.title'));
    await app.getButton(/^Nuvem/).click();
    await capture('pix-detail-canceled');
    await app.getButton(t('common.back')).click();
    await app.getButton(/^Oficina/).click();
    await capture('pix-detail-paid');
    await app.getButton(t('common.copy', { label: t('pix.endToEndId') })).click();
    await capture('pix-detail-copied');
    await app.getButton(t('common.back')).click();

    await app.getButton(/^Hortifruti/).click();
    await capture('pix-detail-email-key');
    Object.assign(server.getRecords().pix[0], { amountCents: 1_890_535, pixKey: '12345678909' });
    await app.getButton(t('pix.pay')).click();
    await capture('pix-pin-changed');
    await app.getButton(t('actions.acceptChanges')).click();
    server.setNextPixResult('processing');
    await enterPin(app, TEST_LOGINS.manager.pin);
    await app.getButton(t('pix.confirm')).click(NO_SCROLL);
    await page.getByRole('alert').waitFor();
    await capture('pix-processing');
});

test('invalid attachment and rejected cancellation', async ({ app, startServer, page, t, capture }) => {
    const attachment = createAttachment();
    const server = await startServer({ records: { settlements: [createSettlement({ attachments: [attachment] })] } });
    server.addFault({ type: 'htmlPage', path: '/attachments/' });
    await openModule(app, t('settlements.title'));
    await app.getButton(/^Contrato/).click();
    await app.getButton(t('settlements.attachments.download', { name: attachment.fileName })).click();
    await page.getByText(t('settlements.attachments.invalidFile')).waitFor();
    await capture('settlements-attachment-invalid');

    await app.getButton(t('settlements.cancellation.start')).click();
    await page.getByRole('alert').waitFor({ state: 'hidden' });
    await app.getField(t('settlements.cancellation.reason')).fill('Baixa em duplicidade');
    await app.getButton(t('settlements.cancellation.continue')).click();
    server.updateUser('manager', { permissions: ['settlement.view'] });
    await app.getButton(t('settlements.cancellation.confirm')).click(NO_SCROLL);
    await page.getByRole('alert').waitFor();
    await capture('settlements-cancel-rejected');
});

test('partial token deletion', async ({ app, server, device, page, t, capture }) => {
    await openModule(app, t('tokens.title'));
    server.addFault({ type: 'serverError', method: 'DELETE', count: 1 });
    await app.getButton(t('tokens.deleteOthers')).click();
    await app.getButton(t('tokens.deletion.confirm')).click(NO_SCROLL);
    await device.answerBiometricPrompt('Pass');
    await page.getByRole('alert').waitFor();
    await capture('tokens-delete-all-partial');
});
