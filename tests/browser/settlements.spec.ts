import { readFile } from 'node:fs/promises';

import { createAttachmentBytes } from '../../dev/server/attachmentBytes';
import { createAttachment, createSettlement } from '../../dev/server/fixtures';
import { expect, test } from './support/fixtures';

test('a manager finds a settlement, downloads its attachment and cancels it', async ({ app, startServer, page }) => {
    const attachment = createAttachment({ fileName: 'cobrança #2.pdf' });
    const settlements = [
        createSettlement({ description: 'A&B #2 100%', attachments: [attachment] }),
        createSettlement({ description: 'Aluguel' })
    ];
    const server = await startServer({ records: { settlements } });
    await app.configureServer();
    await app.signIn();
    await app.getButton('Settled Schedules').click();
    await expect(app.getButton(/^Aluguel/)).toBeVisible();

    await app.getButton('Search').click();
    await app.getField('Description or schedule').fill('A&B #2 100%');
    await expect(app.getButton(/^Aluguel/)).toBeHidden();
    await app.getButton(/^A&B/).click();

    const downloadEvent = page.waitForEvent('download');
    await app.getButton('Download attachment cobrança #2.pdf').click();
    const download = await downloadEvent;
    expect(await readFile(await download.path())).toEqual(Buffer.from(createAttachmentBytes(attachment)));

    await app.getButton('Cancel settlement').click();
    await expect(page.getByRole('heading', { name: 'Cancel settlement' })).toBeInViewport();
    await app.getField('Reason').fill('Baixa em duplicidade');
    await app.getButton('Continue').click();
    await app.getButton('Confirm cancellation').click();

    await expect(page.getByRole('alert')).toContainText('canceled: A&B #2 100%');
    await expect(app.getButton(/^A&B.*, Canceled,/)).toBeVisible();
    expect(server.appliedActions).toHaveLength(1);
});
