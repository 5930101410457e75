import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { COMPANIES, createAttachment, createSettlement } from '../../dev/server/fixtures';
import type { Settlement } from '../../dev/server/wireTypes';
import { TEST_LOGINS, type TestLogin } from '../../dev/testLogins';
import {
    advanceTimers,
    enterText,
    INCLUDE_HIDDEN,
    openRecord,
    pressButton,
    waitForNotice
} from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { getRequests } from '../support/testEnvironment';

const DOWNLOAD_LABEL = 'Download attachment Fatura.pdf';
const REASON = 'Baixa em duplicidade';

async function openDetail(overrides: Partial<Settlement> = {}, login?: TestLogin) {
    const settlement = createSettlement({
        description: 'Energia',
        amountCents: 2_231_864,
        attachments: [
            createAttachment({ fileName: 'Fatura.pdf' }),
            createAttachment({ fileName: 'Recibo.png', mimeType: 'image/png' })
        ],
        ...overrides
    });
    const app = await renderApp({ records: { settlements: [settlement] }, login });
    await openRecord('Settled Schedules', 'Energia');
    await screen.findByText('Linked schedule');
    return { ...app, files: app.services.files };
}

async function submitReason(reason: string) {
    await pressButton('Cancel settlement');
    await enterText('Reason', reason);
    await pressButton('Continue');
}

describe('detail', () => {
    test('shows the settlement, and the type and size of each attachment', async () => {
        await openDetail({ account: 'Itaú 0912', scheduleId: 'AG-318' });

        for (const text of ['Settled on 11 Jan 2027', 'Itaú 0912', 'AG-318', 'PDF · 12 KB', 'PNG · 12 KB']) {
            expect(screen.getByText(text)).toBeOnTheScreen();
        }
    });

    test('copies the linked schedule', async () => {
        const { services } = await openDetail({ scheduleId: 'AG-318' });

        await pressButton('Copy Linked schedule');

        expect(await services.clipboard.getText()).toBe('AG-318');
    });

    test('says that there are no attachments', async () => {
        await openDetail({ attachments: [] });

        expect(screen.getByText('No attachments')).toBeOnTheScreen();
    });

    test('has no cancel action for a viewer', async () => {
        await openDetail({}, TEST_LOGINS.viewer);

        expect(screen.queryByLabelText('Cancel settlement')).not.toBeOnTheScreen();
    });

    test('has no cancel action for a canceled settlement', async () => {
        await openDetail({ status: 'canceled' });

        expect(screen.queryByLabelText('Cancel settlement')).not.toBeOnTheScreen();
    });

    test('disables downloads and the cancel action offline', async () => {
        const { services } = await openDetail();

        act(() => services.network.setConnected(false));

        expect(screen.getByLabelText(DOWNLOAD_LABEL)).toBeDisabled();
        expect(screen.getByLabelText('Cancel settlement')).toBeDisabled();
    });
});

describe('attachment', () => {
    test('is shared once after a double tap', async () => {
        const { files } = await openDetail();
        const downloadButton = screen.getByLabelText(DOWNLOAD_LABEL);

        act(() => {
            fireEvent.press(downloadButton);
            fireEvent.press(downloadButton);
        });

        await screen.findByLabelText(DOWNLOAD_LABEL);
        expect(files.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]);
        expect(files.getPaths()).toEqual([expect.stringMatching(/\/Fatura\.pdf$/)]);
    });

    test('shows no notice after the share sheet closes', async () => {
        const { files } = await openDetail();

        await pressButton(DOWNLOAD_LABEL);

        await screen.findByLabelText(DOWNLOAD_LABEL);
        expect(files.sharedFiles).toHaveLength(1);
        expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    });

    test.each([
        ['Cancel', () => pressButton('Cancel download of Fatura.pdf')],
        ['leaving the screen', () => pressButton('Back')],
        ['a company switch', () => fireEvent.press(screen.getByText(COMPANIES[1].name, INCLUDE_HIDDEN))]
    ])('shows progress until %s stops the download and removes its file', async (_description, stopDownload) => {
        const { server, files } = await openDetail();
        server.addFault({ type: 'stalledBody', path: '/attachments/' });
        await pressButton(DOWNLOAD_LABEL);
        await screen.findByRole('progressbar', { name: 'Downloading Fatura.pdf', value: { now: 50 } });

        await stopDownload();

        await waitFor(() => expect(files.getPaths()).toEqual([]));
        expect(files.sharedFiles).toEqual([]);
        expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    });

    test('waits for a tap when its download ends in the background', async () => {
        const { services, files } = await openDetail();
        await pressButton(DOWNLOAD_LABEL);
        act(() => services.lifecycle.setStatus('background'));
        await screen.findByText('Ready. Tap to open.', INCLUDE_HIDDEN);
        act(() => services.lifecycle.setStatus('active'));
        expect(files.sharedFiles).toEqual([]);

        await pressButton('Open Fatura.pdf');

        expect(files.sharedFiles).toHaveLength(1);
    });

    describe('that downloads while another is being shared', () => {
        async function downloadDuringShare() {
            const { files } = await openDetail();
            files.setShareHandler(() => new Promise(() => {}));
            await pressButton(DOWNLOAD_LABEL);
            await pressButton('Download attachment Recibo.png');
            await screen.findByText('Ready. Tap to open.');
            return files;
        }

        test('is not shared over the open share sheet', async () => {
            expect((await downloadDuringShare()).sharedFiles).toHaveLength(1);
        });

        test('is removed with its screen', async () => {
            const files = await downloadDuringShare();

            await pressButton('Back');

            await waitFor(() => expect(files.getPaths()).toHaveLength(1));
            expect(files.sharedFiles).toMatchObject([{ relativePath: files.getPaths()[0] }]);
        });
    });
});

describe('cancellation', () => {
    test('warns about the money, sends the trimmed reason and shows the canceled card', async () => {
        const { server } = await openDetail();
        const longestReason = 'x'.repeat(500);
        await submitReason(`  ${longestReason}\n`);
        await screen.findByText('Canceling the record does not bring the money back.');

        await pressButton('Confirm cancellation');

        await waitForNotice('success', 'Settlement of R$ 22.318,64 canceled: Energia');
        await screen.findByLabelText(/^Energia, .*, Canceled,/);
        expect(getRequests(server, '/cancel')).toMatchObject([{ body: { reason: longestReason } }]);
    });

    test.each([
        ['4 characters after trimming', ' erro\u200B  ', 'Write at least 5 characters.'],
        ['501 characters', 'x'.repeat(501), 'The reason has 501 characters. Shorten it to 500.']
    ])('keeps a reason of %s in its field, with a message', async (_description, reason, expectedMessage) => {
        await openDetail();

        await submitReason(reason);
        await advanceTimers(1_000);

        expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
        expect(screen.getByLabelText('Reason').props.value).toBe(reason);
    });

    test('keeps the reason after either sheet closes', async () => {
        await openDetail();
        await submitReason(REASON);
        await screen.findByText('Cancel this settlement?');

        await pressButton('Back');
        await screen.findByDisplayValue(REASON);
        await pressButton('Back');
        await pressButton('Cancel settlement');

        expect(await screen.findByLabelText('Reason')).toHaveDisplayValue(REASON);
    });

    test('returns to the reason when the server rejects it', async () => {
        const { server } = await openDetail();
        const body = { code: 'INVALID_REASON', message: 'Name the ticket number.' };
        server.addFault({ type: 'customResponse', method: 'POST', status: 422, body });
        await submitReason(REASON);

        await pressButton('Confirm cancellation');

        await waitForNotice('error', body.message);
        expect(await screen.findByLabelText('Reason')).toHaveDisplayValue(REASON);
    });

    test('keeps the reason after any other rejection', async () => {
        const { server } = await openDetail();
        server.updateUser('manager', { permissions: ['settlement.view'] });
        await submitReason(REASON);
        await pressButton('Confirm cancellation');
        await waitForNotice('error', 'Your profile does not allow this.');

        await pressButton('Cancel settlement');

        expect(await screen.findByLabelText('Reason')).toHaveDisplayValue(REASON);
    });

    test('is withheld after an unknown outcome', async () => {
        const { server } = await openDetail();
        server.addFault({ type: 'dropRequest', method: 'POST' });
        await submitReason(REASON);

        await pressButton('Confirm cancellation');

        await screen.findByText('This cancellation may have gone through.');
        expect(screen.queryByLabelText('Cancel settlement')).not.toBeOnTheScreen();
    });
});
