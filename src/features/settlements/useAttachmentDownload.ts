import { useCallback, useRef, useState, type RefObject } from 'react';
import { useFocusEffect } from '@react-navigation/native';

import type { Attachment, Settlement } from '@/api/schemas';
import { useAppDispatch } from '@/redux/hooks';
import {
    downloadAttachment,
    removeDownloadedFile,
    shareDownloadedFile,
    type DownloadedFile
} from '@/redux/settlements/attachmentThunks';

/** `ready`: the download ended while the share sheet could not open, so the file waits for a tap. */
type DownloadState = { status: 'idle' | 'ready' } | { status: 'downloading'; bytesWritten: number };

/** `isSharingRef` is common to a screen's attachments, so that no share sheet opens over another. */
export function useAttachmentDownload(
    settlement: Settlement,
    attachment: Attachment,
    isSharingRef: RefObject<boolean>
) {
    const dispatch = useAppDispatch();
    const [state, setState] = useState<DownloadState>({ status: 'idle' });
    const abortControllerRef = useRef<AbortController>(null);
    const unsharedFileRef = useRef<DownloadedFile>(null);

    // A shared file is kept, because on Android the receiving app reads it after the share sheet has closed.
    const cancelDownload = useCallback(() => {
        abortControllerRef.current?.abort();
        if (unsharedFileRef.current) {
            dispatch(removeDownloadedFile(unsharedFileRef.current));
            unsharedFileRef.current = null;
            setState({ status: 'idle' });
        }
    }, [dispatch]);
    useFocusEffect(useCallback(() => cancelDownload, [cancelDownload]));

    async function shareFile() {
        const sharing = unsharedFileRef.current && dispatch(shareDownloadedFile(unsharedFileRef.current));
        if (sharing) {
            unsharedFileRef.current = null;
            setState({ status: 'idle' });
            isSharingRef.current = true;
            await sharing;
            isSharingRef.current = false;
        }
    }

    async function downloadFile() {
        if (abortControllerRef.current) {
            return;
        }
        abortControllerRef.current = new AbortController();
        const { signal } = abortControllerRef.current;
        const onProgress = (bytesWritten: number) => setState({ status: 'downloading', bytesWritten });
        onProgress(0);
        const file = await dispatch(downloadAttachment(settlement, attachment, { signal, onProgress }));
        abortControllerRef.current = null;
        unsharedFileRef.current = file;
        setState({ status: file ? 'ready' : 'idle' });
        if (!isSharingRef.current) {
            await shareFile();
        }
    }

    const openAttachment = () => void (state.status === 'ready' ? shareFile() : downloadFile());
    return { state, openAttachment, cancelDownload };
}
