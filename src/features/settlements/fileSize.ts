import type { TFunction } from 'i18next';

/** Uses decimal units, as both platforms do. Rounds up, so that a file over the size limit never reads as within it. */
export function formatFileSize(t: TFunction, sizeBytes: number): string {
    if (sizeBytes < 1_000) {
        return `${sizeBytes} B`;
    }
    const kilobytes = Math.ceil(sizeBytes / 1_000);
    if (kilobytes < 1_000) {
        return `${kilobytes} KB`;
    }
    const tenths = Math.ceil(kilobytes / 100);
    return t('settlements.attachments.megabytes', { integer: Math.floor(tenths / 10), fraction: tenths % 10 });
}
