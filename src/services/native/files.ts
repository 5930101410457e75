import { CachesDirectoryPath, downloadFile, exists, mkdir, stopDownload, unlink } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import { REQUEST_TIMEOUT_MS } from '@/constants/limits';
import type { DownloadRequest, DownloadResponse, DownloadTask, FileService } from '@/services/platformServices';

/** react-native-share's Android FileProvider exposes only the cache directory. */
const DOWNLOAD_DIRECTORY = `${CachesDirectoryPath}/attachments`;
const PROGRESS_INTERVAL_MS = 200;

const latestJobIdByPath = new Map<string, number>();

function resolvePath(relativePath: string): string {
    return `${DOWNLOAD_DIRECTORY}/${relativePath}`;
}

/** `unlink` is recursive, and rejects when `path` does not exist. */
async function removePath(path: string): Promise<void> {
    try {
        await unlink(path);
    } catch (error) {
        if (await exists(path)) {
            throw error;
        }
    }
}

function startDownload({ url, headers, relativePath, onProgress }: DownloadRequest): DownloadTask {
    const path = resolvePath(relativePath);
    let jobId: number | undefined;
    let isCanceled = false;

    async function fetchResponse(): Promise<DownloadResponse> {
        await mkdir(path.slice(0, path.lastIndexOf('/')));
        if (isCanceled) {
            throw new Error('Download canceled before the request was sent');
        }
        const job = downloadFile({
            fromUrl: url,
            toFile: path,
            headers,
            cacheable: false,
            connectionTimeout: REQUEST_TIMEOUT_MS,
            readTimeout: REQUEST_TIMEOUT_MS,
            progressInterval: PROGRESS_INTERVAL_MS,
            progress: ({ bytesWritten }) => onProgress(bytesWritten)
        });
        jobId = job.jobId;
        latestJobIdByPath.set(path, jobId);
        try {
            const { statusCode, bytesWritten, headers: responseHeaders, body: errorBody } = await job.promise;
            const contentTypeEntry = Object.entries(responseHeaders ?? {}).find(
                ([name]) => name.toLowerCase() === 'content-type'
            );
            return { statusCode, bytesWritten, contentType: contentTypeEntry?.[1] ?? null, errorBody };
        } catch (error) {
            // Android leaves a partial file. A canceled job can reject late, when `path` belongs to a newer job.
            if (latestJobIdByPath.get(path) === jobId) {
                await removePath(path);
            }
            throw error;
        }
    }

    return {
        response: fetchResponse(),
        cancel() {
            isCanceled = true;
            if (jobId !== undefined) {
                stopDownload(jobId);
            }
        }
    };
}

export const files: FileService = {
    download: startDownload,
    async share({ relativePath, mimeType }) {
        // Both platforms parse `url`, so an unencoded "#", "?" or "%" would change the path.
        const encodedPath = resolvePath(relativePath).split('/').map(encodeURIComponent).join('/');
        await Share.open({ url: `file://${encodedPath}`, type: mimeType, failOnCancel: false });
    },
    remove: (relativePath) => removePath(resolvePath(relativePath)),
    removeAll: () => removePath(DOWNLOAD_DIRECTORY)
};
