import * as v from 'valibot';

import type { ApiResult } from './apiError';
import { sendRequest } from './httpClient';
import type { FinancialRecord, RecordByType, RecordPage, RecordQuery, RecordType } from './records';
import { buildHeaders, buildUrl, type ApiRequest, type Connection } from './request';
import type { ApprovalBody, CancellationBody, PaymentBody } from './requestSchemas';
import {
    createPageSchema,
    pixTransferSchema,
    settlementSchema,
    spbTransferSchema,
    type PixTransfer,
    type Settlement,
    type SpbTransfer
} from './schemas';

const COLLECTION_PATHS: Record<RecordType, string> = { spb: 'spb', pix: 'pix', settlement: 'settlements' };

const RECORD_SCHEMAS: Record<RecordType, v.GenericSchema<unknown, FinancialRecord>> = {
    spb: spbTransferSchema,
    pix: pixTransferSchema,
    settlement: settlementSchema
};

/** Validates `expectedEntries` before `schema`, so that a response about another company, record or page is invalid. */
function requireEntries<Data>(expectedEntries: v.ObjectEntries, schema: v.GenericSchema<unknown, Data>) {
    return v.pipe(v.looseObject(expectedEntries) as v.GenericSchema, schema);
}

export function listRecords<Type extends RecordType>(
    connection: Connection,
    { recordType, companyId, filters }: RecordQuery<Type>,
    page: number
) {
    const { from, to, hideClosed = false, status, account, text } = filters;
    const typeParameters = { spb: { hideClosed }, pix: { status }, settlement: { account, text } }[recordType];
    const itemSchema = requireEntries({ companyId: v.literal(companyId) }, RECORD_SCHEMAS[recordType]);
    const nextPageSchema = v.nullable(v.pipe(v.number(), v.minValue(page + 1)));
    return sendRequest(
        connection,
        {
            method: 'GET',
            pathSegments: [COLLECTION_PATHS[recordType]],
            query: { from, to, ...typeParameters, page },
            companyId
        },
        requireEntries({ nextPage: nextPageSchema }, createPageSchema(itemSchema))
    ) as Promise<ApiResult<RecordPage<RecordByType[Type]>>>;
}

function postRecordAction<Item extends FinancialRecord>(
    connection: Connection,
    { recordType, companyId, id }: Item,
    actionPath: string,
    options?: Pick<ApiRequest, 'body' | 'idempotencyKey'>
) {
    return sendRequest(
        connection,
        { method: 'POST', pathSegments: [COLLECTION_PATHS[recordType], id, actionPath], companyId, ...options },
        requireEntries({ id: v.literal(id), companyId: v.literal(companyId) }, RECORD_SCHEMAS[recordType])
    ) as Promise<ApiResult<Item>>;
}

export function postSpbApproval(connection: Connection, transfer: SpbTransfer, idempotencyKey: string) {
    const body: ApprovalBody = { expectedAmountCents: transfer.amountCents };
    return postRecordAction(connection, transfer, 'approve', { body, idempotencyKey });
}

export function postPixPayment(connection: Connection, transfer: PixTransfer, idempotencyKey: string, pin: string) {
    const body: PaymentBody = { pin, expectedAmountCents: transfer.amountCents };
    return postRecordAction(connection, transfer, 'pay', { body, idempotencyKey });
}

export function postPixSync(connection: Connection, transfer: PixTransfer) {
    return postRecordAction(connection, transfer, 'sync');
}

export function postSettlementCancellation(
    connection: Connection,
    settlement: Settlement,
    idempotencyKey: string,
    reason: string
) {
    const body: CancellationBody = { reason };
    return postRecordAction(connection, settlement, 'cancel', { body, idempotencyKey });
}

/** Attachments are streamed to disk by the file service, so this call is described and not sent. */
export function buildAttachmentRequest(connection: Connection, settlement: Settlement, attachmentId: string) {
    const request: ApiRequest = {
        method: 'GET',
        pathSegments: [COLLECTION_PATHS.settlement, settlement.id, 'attachments', attachmentId],
        companyId: settlement.companyId
    };
    return { url: buildUrl(connection, request), headers: buildHeaders(connection, request) };
}
