import type { ApiResult } from '@/api/apiError';
import { buildAttachmentRequest } from '@/api/recordEndpoints';
import type { Connection } from '@/api/request';
import type { Settlement } from '@/api/schemas';
import { MAX_ATTACHMENT_BYTES, REQUEST_TIMEOUT_MS } from '@/constants/limits';
import { OPERATIONS } from '../openapi/operations';
import type { CallRunner } from './callRunner';

async function fetchByteCount(
    connection: Connection,
    settlement: Settlement,
    attachmentId: string
): Promise<ApiResult<number>> {
    const { url, headers } = buildAttachmentRequest(connection, settlement, attachmentId);
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    try {
        const response = await connection.fetch(new Request(url, { headers, signal }));
        const { byteLength } = await response.arrayBuffer();
        return response.ok ? { data: byteLength } : { error: { kind: 'httpError', status: response.status } };
    } catch {
        return { error: { kind: signal.aborted ? 'timeout' : 'unreachable' } };
    }
}

/** Downloads the smallest attachment into memory and compares its length with `sizeBytes`. */
export async function checkAttachment(runner: CallRunner, settlements: Settlement[]): Promise<void> {
    const label = `GET ${OPERATIONS.downloadAttachment.path}`;
    const [attachment] = settlements
        .flatMap((settlement) => settlement.attachments.map(({ id, sizeBytes }) => ({ settlement, id, sizeBytes })))
        .filter(({ sizeBytes }) => sizeBytes <= MAX_ATTACHMENT_BYTES)
        .sort((first, second) => first.sizeBytes - second.sizeBytes);
    if (!attachment) {
        runner.skipCall(label, 'no attachment was listed');
        return;
    }
    const { settlement, id, sizeBytes } = attachment;
    await runner.runCall({
        label,
        send: (connection) => fetchByteCount(connection, settlement, id),
        findIssues: (byteCount) =>
            byteCount === sizeBytes
                ? []
                : [{ path: '', expected: `${sizeBytes} bytes (sizeBytes)`, received: `${byteCount} bytes` }]
    });
}
