import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import * as v from 'valibot';

import * as accountEndpoints from '@/api/accountEndpoints';
import * as recordEndpoints from '@/api/recordEndpoints';
import type { RecordFilters, RecordType } from '@/api/records';
import type { Connection } from '@/api/request';
import { pixTransferSchema, settlementSchema, spbTransferSchema } from '@/api/schemas';
import { createFakeBackend } from '../../dev/server/fakeBackend';
import { createPixTransfer, createSettlement, createSpbTransfer } from '../../dev/server/fixtures';
import { buildOpenApiDocument, DOCUMENT_PATH } from './document';
import { OPERATIONS, type Operation } from './operations';
import { PARAMETERS } from './parameters';

const spbTransfer = v.parse(spbTransferSchema, createSpbTransfer({ id: 'id' }));
const pixTransfer = v.parse(pixTransferSchema, createPixTransfer({ id: 'id' }));
const settlement = v.parse(settlementSchema, createSettlement({ id: 'id' }));
const filters: RecordFilters = { from: '2027-01-01', to: '2027-01-02', status: 'paid', account: 'a', text: 't' };

function createListCall(recordType: RecordType) {
    return (connection: Connection) =>
        recordEndpoints.listRecords(connection, { recordType, companyId: 'c', filters }, 1);
}

const CLIENT_CALLS: Record<string, (connection: Connection) => Promise<unknown>> = {
    listDatabases: accountEndpoints.listDatabases,
    submitLogin: (connection) =>
        accountEndpoints.submitLogin(connection, { username: 'u', password: 'p', databaseId: 'd', deviceName: 'n' }),
    submitSecondFactor: (connection) =>
        accountEndpoints.submitSecondFactor(connection, { challengeId: 'c', code: '000000', remember: false }),
    submitLogout: accountEndpoints.submitLogout,
    listSpbTransfers: createListCall('spb'),
    approveSpbTransfer: (connection) => recordEndpoints.postSpbApproval(connection, spbTransfer, 'key'),
    listPixTransfers: createListCall('pix'),
    payPixTransfer: (connection) => recordEndpoints.postPixPayment(connection, pixTransfer, 'key', '0000'),
    syncPixTransfer: (connection) => recordEndpoints.postPixSync(connection, pixTransfer),
    listSettlements: createListCall('settlement'),
    downloadAttachment: (connection) => {
        const { url, headers } = recordEndpoints.buildAttachmentRequest(connection, settlement, 'attachmentId');
        return connection.fetch(new Request(url, { headers }));
    },
    cancelSettlement: (connection) =>
        recordEndpoints.postSettlementCancellation(connection, settlement, 'key', 'reason'),
    listTokens: accountEndpoints.listTokens,
    deleteToken: (connection) => accountEndpoints.deleteToken(connection, 'id', 'p')
};

describe(DOCUMENT_PATH, () => {
    test('equals the output of `npm run openapi`', () => {
        expect(JSON.parse(readFileSync(DOCUMENT_PATH, 'utf8'))).toEqual(buildOpenApiDocument());
    });

    test('is formatted by Prettier', () => {
        expect(spawnSync(`npx prettier --check ${DOCUMENT_PATH}`, { shell: true }).status).toBe(0);
    });

    test.each(Object.entries<Operation>(OPERATIONS))(
        'describes %s as the API client sends it',
        async (operationId, operation) => {
            const backend = createFakeBackend({ records: {} });
            await CLIENT_CALLS[operationId]?.({
                fetch: backend.handleRequest,
                apiUrl: 'https://localhost',
                language: 'en'
            });
            const standardHeaders = ['accept', 'accept-language', 'cache-control', 'content-type'];
            const sentRequests = backend.requests.map(({ method, path, query, headers, body }) => ({
                method: method.toLowerCase(),
                path,
                queryNames: Object.keys(query).sort(),
                headerNames: Object.keys(headers)
                    .filter((name) => !standardHeaders.includes(name))
                    .sort(),
                hasBody: body !== undefined
            }));
            const getParameterNames = (location: string) =>
                (operation.parameters ?? []).filter((name) => PARAMETERS[name].in === location).sort();
            expect(sentRequests).toEqual([
                {
                    method: operation.method,
                    path: operation.path.replace(/[{}]/g, ''),
                    queryNames: getParameterNames('query'),
                    headerNames: getParameterNames('header').map((name) => name.toLowerCase()),
                    hasBody: operation.body !== undefined
                }
            ]);
        }
    );
});
