import * as FileSystem from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import { files } from './files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
    CachesDirectoryPath: '/cache',
    downloadFile: jest.fn(),
    stopDownload: jest.fn(),
    exists: jest.fn(),
    mkdir: jest.fn(),
    unlink: jest.fn()
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const fileSystem = jest.mocked(FileSystem);
const request = {
    url: 'https://finance.example/settlements/1/attachments/2',
    headers: { Authorization: 'Bearer token' },
    relativePath: '2/receipt.pdf',
    onProgress: jest.fn()
};

/** Resolves once the adapter has called `downloadFile`, with the functions that settle the library's job. */
async function startDownload(jobId = 1) {
    const job = { resolve: jest.fn(), reject: jest.fn() };
    const promise = new Promise<FileSystem.DownloadResultT>((resolve, reject) => {
        job.resolve.mockImplementation(resolve);
        job.reject.mockImplementation(reject);
    });
    fileSystem.downloadFile.mockReturnValueOnce({ jobId, promise });
    const task = files.download(request);
    await new Promise(setImmediate);
    return { task, job };
}

beforeEach(() => void jest.resetAllMocks());

describe('download', () => {
    test('writes an uncached response into a new directory of the cache', async () => {
        await startDownload();
        expect(fileSystem.mkdir).toHaveBeenCalledWith('/cache/attachments/2');
        expect(fileSystem.downloadFile).toHaveBeenCalledWith({
            fromUrl: request.url,
            toFile: '/cache/attachments/2/receipt.pdf',
            headers: request.headers,
            cacheable: false,
            connectionTimeout: 20_000,
            readTimeout: 20_000,
            progressInterval: 200,
            progress: expect.any(Function)
        });
    });

    test('reports progress in bytes', async () => {
        await startDownload();
        fileSystem.downloadFile.mock.lastCall?.[0].progress?.({ jobId: 1, contentLength: 100, bytesWritten: 40 });
        expect(request.onProgress).toHaveBeenCalledWith(40);
    });

    test.each<[Record<string, string> | undefined, string | null]>([
        [{ 'Content-Type': 'text/html' }, 'text/html'],
        [{ 'content-type': 'text/html' }, 'text/html'],
        [undefined, null]
    ])('resolves a non-2xx response with headers %j', async (headers, contentType) => {
        const { task, job } = await startDownload();
        job.resolve({ jobId: 1, statusCode: 401, bytesWritten: 0, headers });
        expect(await task.response).toEqual({ statusCode: 401, bytesWritten: 0, contentType });
    });

    test('removes the partial file after a connection failure', async () => {
        const { task, job } = await startDownload();
        job.reject(new Error('unexpected end of stream'));
        await expect(task.response).rejects.toThrow('unexpected end of stream');
        expect(fileSystem.unlink).toHaveBeenCalledWith('/cache/attachments/2/receipt.pdf');
    });

    test('keeps the file of a newer download when a canceled one rejects late', async () => {
        const { task, job } = await startDownload(1);
        await startDownload(2);
        job.reject(new Error('Download has been aborted'));
        await expect(task.response).rejects.toThrow('aborted');
        expect(fileSystem.unlink).not.toHaveBeenCalled();
    });

    test('stops the running job on cancel', async () => {
        const { task } = await startDownload(7);
        task.cancel();
        expect(fileSystem.stopDownload).toHaveBeenCalledWith(7);
    });

    test('sends nothing when canceled before the directory exists', async () => {
        const task = files.download(request);
        task.cancel();
        await expect(task.response).rejects.toThrow('canceled');
        expect(fileSystem.downloadFile).not.toHaveBeenCalled();
    });
});

test('shares a percent-encoded file URL, and closing the sheet is no error', async () => {
    await files.share({ relativePath: '2/cobrança #2? 100%.pdf', mimeType: 'application/pdf' });
    expect(Share.open).toHaveBeenCalledWith({
        url: 'file:///cache/attachments/2/cobran%C3%A7a%20%232%3F%20100%25.pdf',
        type: 'application/pdf',
        failOnCancel: false
    });
});

describe('removal', () => {
    test('deletes only the download directory', async () => {
        await files.removeAll();
        expect(fileSystem.unlink.mock.calls).toEqual([['/cache/attachments']]);
    });

    test('resolves for a file that does not exist', async () => {
        fileSystem.unlink.mockRejectedValue(new Error('File does not exist'));
        fileSystem.exists.mockResolvedValue(false);
        await expect(files.remove('2/receipt.pdf')).resolves.toBeUndefined();
    });

    test('rejects when the file remains', async () => {
        fileSystem.unlink.mockRejectedValue(new Error('Permission denied'));
        fileSystem.exists.mockResolvedValue(true);
        await expect(files.remove('2/receipt.pdf')).rejects.toThrow('Permission denied');
    });
});
