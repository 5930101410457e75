import { APP_LOCK_TIMEOUT_MS, MAX_ATTACHMENT_BYTES, REQUEST_TIMEOUT_MS } from '@/constants/limits';
import { launchApp } from '@/redux/app/launch';
import { signOut, switchCompany } from '@/redux/session/sessionLifecycle';
import { createAppStore } from '@/redux/store';
import { createAttachmentBytes } from '../../../dev/server/attachmentBytes';
import type { Fault } from '../../../dev/server/faults';
import { COMPANIES, createAttachment, createSettlement } from '../../../dev/server/fixtures';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { signInStore, startStore } from '../../../tests/support/startStore';
import { advanceClock, getRequests, waitUntil } from '../../../tests/support/testEnvironment';
import { downloadAttachment, shareDownloadedFile } from './attachmentThunks';

const SIZE_BYTES = 2_000;

async function startDownloadTest(attachments = [createAttachment({ sizeBytes: SIZE_BYTES })]) {
    const settlement = { ...createSettlement({ attachments }), recordType: 'settlement', status: 'active' } as const;
    const app = await startStore({ records: { settlements: [settlement] }, hasBiometrics: true });
    const abortController = new AbortController();
    const onProgress = jest.fn();
    const startDownload = (attachment = attachments[0]) =>
        app.dispatch(downloadAttachment(settlement, attachment, { signal: abortController.signal, onProgress }));

    async function downloadAndShare(attachment = attachments[0]) {
        const file = await startDownload(attachment);
        if (!file) {
            throw new Error(`downloadAttachment returned null for "${attachment.fileName}"`);
        }
        return app.dispatch(shareDownloadedFile(file));
    }

    return { ...app, files: app.services.files, abortController, onProgress, startDownload, downloadAndShare };
}

function createBodyFault(byteCount: number, contentType: string): Fault {
    return {
        type: 'customResponse',
        status: 200,
        body: 'x'.repeat(byteCount),
        headers: { 'Content-Type': contentType }
    };
}

test('shares unsafe, long and equal names as distinct files with their own bytes', async () => {
    const attachments = ['cobrança #2.pdf', '../../x.pdf', `${'ç'.repeat(400)}.pdf`, 'x.pdf', 'x.pdf'].map(
        (fileName, index) => createAttachment({ fileName, sizeBytes: SIZE_BYTES + index })
    );
    const { files, downloadAndShare } = await startDownloadTest(attachments);

    for (const attachment of attachments) {
        await downloadAndShare(attachment);
    }

    expect(files.getPaths()).toEqual(attachments.map(() => expect.stringMatching(/^[\w-]+\/[^/#.]{1,100}\.pdf$/)));
    expect(files.sharedFiles.map(({ bytes }) => bytes)).toEqual(attachments.map(createAttachmentBytes));
});

test('accepts an HTML response when the attachment is an HTML file', async () => {
    const attachment = createAttachment({ fileName: 'boleto.htm', mimeType: 'text/html' });
    const { startDownload } = await startDownloadTest([attachment]);

    expect(await startDownload()).toMatchObject({ mimeType: 'text/html' });
});

test.each<[string, Fault, RegExp]>([
    ['an error page of the expected size', createBodyFault(SIZE_BYTES, 'text/html'), /incomplete or different/],
    ['a redirect to a portal', { type: 'redirect' }, /incomplete or different/],
    ['a short body', createBodyFault(SIZE_BYTES - 1, 'application/pdf'), /incomplete or different/],
    ['a long body', createBodyFault(SIZE_BYTES + 1, 'application/pdf'), /incomplete or different/],
    ['a closed connection', { type: 'truncatedBody' }, /interrupted/],
    [
        'a rejection',
        { type: 'customResponse', status: 403, body: { code: 'FORBIDDEN', message: 'Restricted file' } },
        /^Restricted file$/
    ],
    ['a 404 without an error body', { type: 'customResponse', status: 404 }, /error 404/],
    ['a 500', { type: 'serverError' }, /error 500/]
])('reports %s and leaves no file', async (_description, fault, expectedMessage) => {
    const { server, files, getState, startDownload } = await startDownloadTest();
    server.addFault(fault);

    expect(await startDownload()).toBeNull();

    expect(getState().notices).toMatchObject([{ type: 'error', message: expect.stringMatching(expectedMessage) }]);
    expect(files.getPaths()).toEqual([]);
});

test('times out a stalled download and removes the partial file', async () => {
    const { server, files, getState, onProgress, startDownload } = await startDownloadTest();
    server.addFault({ type: 'stalledBody' });
    const download = startDownload();
    await waitUntil(() => expect(onProgress).toHaveBeenCalledWith(SIZE_BYTES / 2));

    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

    expect(await download).toBeNull();
    expect(getState().notices).toMatchObject([{ type: 'error', message: expect.stringMatching(/took too long/) }]);
    expect(files.getPaths()).toEqual([]);
});

test('restarts the timeout when bytes arrive', async () => {
    const { server, files, onProgress, startDownload } = await startDownloadTest();
    server.addFault({ type: 'stalledBody' });
    const hold = server.holdRequests({ stage: 'response' });
    void startDownload();
    await hold.waitForRequest();

    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS * 0.6);
    hold.release();
    await waitUntil(() => expect(onProgress).toHaveBeenCalled());
    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS * 0.6);

    expect(files.getPaths()).toHaveLength(1);
});

test('rejects an attachment over 100 MB without a request', async () => {
    const attachment = createAttachment({ sizeBytes: MAX_ATTACHMENT_BYTES + 1 });
    const { server, getState, startDownload } = await startDownloadTest([attachment]);

    expect(await startDownload()).toBeNull();

    expect(getState().notices).toMatchObject([{ type: 'error', message: expect.stringMatching(/than 100 MB/) }]);
    expect(getRequests(server, attachment.id)).toEqual([]);
});

test('expires the session on a 401', async () => {
    const { server, getState, startDownload } = await startDownloadTest();
    server.expireSessions();

    expect(await startDownload()).toBeNull();

    expect(getState()).toMatchObject({ session: null, notices: [{ type: 'warning', message: 'Session expired' }] });
});

test.each([
    ['a file', 'response'],
    ['a 401', 'request']
] as const)('discards %s that arrives after a new sign-in', async (_description, stage) => {
    const { server, files, dispatch, getState, startDownload } = await startDownloadTest();
    const hold = server.holdRequests({ path: '/attachments/', stage });
    const download = startDownload();
    await hold.waitForRequest();

    await dispatch(signOut());
    server.expireSessions();
    await signInStore(dispatch, TEST_LOGINS.viewer);
    hold.release();

    expect(await download).toBeNull();
    expect(getState()).toMatchObject({ session: { username: 'viewer' }, notices: [] });
    expect(files.getPaths()).toEqual([]);
});

test('discards a file that arrives after a company switch', async () => {
    const { files, dispatch, startDownload } = await startDownloadTest();
    const download = startDownload();

    dispatch(switchCompany(COMPANIES[1].id));

    expect(await download).toBeNull();
    expect(files.getPaths()).toEqual([]);
});

test('does not open the share sheet over the app lock', async () => {
    const { services, files, downloadAndShare } = await startDownloadTest();
    services.lifecycle.setStatus('background');
    advanceClock(APP_LOCK_TIMEOUT_MS);
    services.lifecycle.setStatus('active');

    expect(await downloadAndShare()).toBeNull();

    expect(files.sharedFiles).toEqual([]);
});

test('reports a share sheet that fails to open', async () => {
    const { files, getState, downloadAndShare } = await startDownloadTest();
    files.setShareHandler(() => Promise.reject(new Error('No activity found')));

    await downloadAndShare();

    expect(getState().notices).toMatchObject([{ type: 'error', message: expect.stringMatching(/could not open/) }]);
});

test('keeps a shared file until logout', async () => {
    const { files, dispatch, downloadAndShare } = await startDownloadTest();
    await downloadAndShare();
    expect(files.getPaths()).toHaveLength(1);

    await dispatch(signOut());

    expect(files.getPaths()).toEqual([]);
});

test('removes shared files at the next launch', async () => {
    const { services, files, downloadAndShare } = await startDownloadTest();
    await downloadAndShare();

    await createAppStore(services).store.dispatch(launchApp());

    expect(files.getPaths()).toEqual([]);
});
