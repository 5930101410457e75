import type { ApiError } from '@/api/apiError';
import { parseErrorResponse } from '@/api/response';
import type { Attachment } from '@/api/schemas';
import { REQUEST_TIMEOUT_MS } from '@/constants/limits';
import type { DownloadRequest, DownloadResponse, FileService } from '@/services/platformServices';
import { settleToBoolean } from '@/util/promise';
import { describeAttachmentFile } from './attachmentFile';

export type DownloadError = ApiError | { kind: 'canceled' } | { kind: 'invalidFile' } | { kind: 'interrupted' };

function validateResponse(response: DownloadResponse, attachment: Attachment): DownloadError | null {
    const { statusCode, contentType, bytesWritten, errorBody = '' } = response;

    if (statusCode < 200 || statusCode >= 300) {
        return parseErrorResponse({ status: statusCode, headers: new Headers(), bodyText: errorBody }, true);
    }
    // A gateway's sign-in or error page can arrive with status 200.
    const isUnexpectedHtml =
        /^text\/html/i.test(contentType ?? '') && !describeAttachmentFile(attachment).extension.startsWith('htm');
    return isUnexpectedHtml || bytesWritten !== attachment.sizeBytes ? { kind: 'invalidFile' } : null;
}

/** Resolves to null once the whole attachment is on disk. Unlike `files.download`, it always settles and never rejects. */
export function downloadToDisk(
    files: FileService,
    attachment: Attachment,
    request: DownloadRequest,
    signal: AbortSignal
): Promise<DownloadError | null> {
    return new Promise((resolve) => {
        let isSettled = false;
        let timeoutId: ReturnType<typeof setTimeout> | undefined;
        const removeFile = () => settleToBoolean(files.remove(request.relativePath));

        function finishDownload(error: DownloadError | null) {
            if (isSettled) {
                return;
            }
            isSettled = true;
            clearTimeout(timeoutId);
            if (error) {
                task.cancel();
                void removeFile();
                // The native task can still write the file after `cancel`.
                void task.response.then(removeFile, removeFile);
            }
            resolve(error);
        }

        function restartTimeout() {
            clearTimeout(timeoutId);
            timeoutId = setTimeout(() => finishDownload({ kind: 'timeout' }), REQUEST_TIMEOUT_MS);
        }

        function handleProgress(bytesWritten: number) {
            if (bytesWritten > attachment.sizeBytes) {
                finishDownload({ kind: 'invalidFile' });
            } else if (!isSettled) {
                restartTimeout();
                request.onProgress(bytesWritten);
            }
        }

        const task = files.download({ ...request, onProgress: handleProgress });
        task.response.then(
            (response) => finishDownload(validateResponse(response, attachment)),
            () => finishDownload({ kind: 'interrupted' })
        );
        signal.addEventListener('abort', () => finishDownload({ kind: 'canceled' }));
        restartTimeout();
    });
}
