import { nanoid } from '@reduxjs/toolkit';
import type { TFunction } from 'i18next';

import { formatApiError } from '@/api/errorMessages';
import { buildAttachmentRequest } from '@/api/recordEndpoints';
import type { Attachment, Settlement } from '@/api/schemas';
import { MAX_ATTACHMENT_BYTES } from '@/constants/limits';
import { selectIsLocked } from '@/redux/app/appLockSlice';
import { showNotice } from '@/redux/notices/noticesSlice';
import { createSessionClient } from '@/redux/session/sessionClient';
import { expireSession } from '@/redux/session/sessionLifecycle';
import { selectCompanyId } from '@/redux/session/sessionSlice';
import type { AppThunk } from '@/redux/types';
import { settleToBoolean } from '@/util/promise';
import { describeAttachmentFile } from './attachmentFile';
import { downloadToDisk, type DownloadError } from './downloadToDisk';

export interface DownloadedFile {
    relativePath: string;
    mimeType: string;
}

interface DownloadOptions {
    signal: AbortSignal;
    onProgress: (bytesWritten: number) => void;
}

function formatDownloadError(t: TFunction, error: Exclude<DownloadError, { kind: 'canceled' }>): string {
    if (error.kind === 'invalidFile' || error.kind === 'interrupted') {
        return t(`settlements.attachments.${error.kind}`);
    }
    return formatApiError(t, error);
}

export function removeDownloadedFile({ relativePath }: DownloadedFile): AppThunk {
    return (_dispatch, _getState, { services }) => void settleToBoolean(services.files.remove(relativePath));
}

/**
 * Resolves to null, and leaves no file, after a failure, an abort of `signal`, a company switch or the end of the
 * session. Only a failure shows a notice.
 */
export function downloadAttachment(
    settlement: Settlement,
    attachment: Attachment,
    { signal, onProgress }: DownloadOptions
): AppThunk<Promise<DownloadedFile | null>> {
    return async (dispatch, getState, { services, i18n: { t } }) => {
        const client = dispatch(createSessionClient());
        if (!client) {
            return null;
        }
        if (attachment.sizeBytes > MAX_ATTACHMENT_BYTES) {
            dispatch(showNotice('error', t('settlements.attachments.tooLarge', { limit: MAX_ATTACHMENT_BYTES / 1e6 })));
            return null;
        }

        const { fileName, mimeType } = describeAttachmentFile(attachment);
        // A directory per download keeps equal names distinct, and the share sheet still shows the plain name.
        const file = { relativePath: `${nanoid()}/${fileName}`, mimeType };
        const { url, headers } = buildAttachmentRequest(client.connection, settlement, attachment.id);
        const request = { url, headers, relativePath: file.relativePath, onProgress };
        const error = await downloadToDisk(services.files, attachment, request, signal);

        if (error?.kind === 'sessionExpired' && client.isCurrent()) {
            dispatch(expireSession());
        }
        const isStale = signal.aborted || !client.isCurrent() || selectCompanyId(getState()) !== settlement.companyId;
        if (isStale || error?.kind === 'canceled') {
            dispatch(removeDownloadedFile(file));
            return null;
        }
        if (error) {
            dispatch(showNotice('error', formatDownloadError(t, error)));
            return null;
        }
        return file;
    };
}

/** Returns a promise for the closing of the share sheet, or null when the app is locked or not in the foreground. */
export function shareDownloadedFile(file: DownloadedFile): AppThunk<Promise<void> | null> {
    return (dispatch, getState, { services, i18n: { t } }) => {
        if (getState().app.status !== 'active' || selectIsLocked(getState())) {
            return null;
        }
        return services.files.share(file).catch(() => {
            dispatch(removeDownloadedFile(file));
            dispatch(showNotice('error', t('settlements.attachments.shareFailed')));
        });
    };
}
