import type { FinancialRecord, RecordIdentity } from '@/api/records';
import type { Account } from '@/redux/session/sessionStorage';
import type { DatabaseScope } from '@/redux/settings/settingsSlice';
import { createFakeBackend } from '../../../dev/server/fakeBackend';
import {
    COMPANIES,
    createPixTransfer,
    createSettlement,
    createSpbTransfer,
    DATABASES
} from '../../../dev/server/fixtures';

const API_URLS = ['https://first.example', 'https://second.example'];

export const SCOPES = API_URLS.flatMap((apiUrl) => DATABASES.slice(0, 2).map(({ id }) => ({ apiUrl, databaseId: id })));
export const COMPANY_IDS = COMPANIES.slice(0, 2).map(({ id }) => id);
export const RECORD_TYPES = ['spb', 'pix', 'settlement'] as const;
export const RECORD_DATE = '2027-01-11';
export const LIST_FILTERS = { from: '2027-01-04', to: RECORD_DATE };

/** The IDs collide across servers, databases, companies and record types. */
export const RECORD_IDS = { spb: ['1', '2', '3'], pix: ['1'], settlement: ['1'] };

/** The transport replaces it with the username of the request's token, so that a row also names its reader. */
export const READER_PLACEHOLDER = '{reader}';

/** Identifies a record across all servers. */
export function getGlobalId({ apiUrl, databaseId }: DatabaseScope, { companyId, recordType, id }: RecordIdentity) {
    return [apiUrl, databaseId, companyId, recordType, id].join('|');
}

/** Each record's name is `<globalId|reader>`. Returns the origin of every such name in `value`. */
export function findRowOrigins(value: unknown): (Account & { companyId: string; globalId: string })[] {
    return Array.from(JSON.stringify(value ?? null).matchAll(/<([^>]+)\|(\w+)>/g), ([, globalId, username]) => {
        const [apiUrl, databaseId, companyId] = globalId.split('|');
        return { apiUrl, databaseId, companyId, username, globalId };
    });
}

function createRecord(scope: DatabaseScope, identity: RecordIdentity) {
    const name = `<${getGlobalId(scope, identity)}|${READER_PLACEHOLDER}>`;
    const fields = { ...identity, amountCents: 150_000 };
    switch (identity.recordType) {
        case 'spb':
            return createSpbTransfer({ ...fields, date: RECORD_DATE, beneficiaryName: name });
        case 'pix':
            return createPixTransfer({ ...fields, date: RECORD_DATE, receiverName: name });
        case 'settlement':
            return createSettlement({ ...fields, settledAt: RECORD_DATE, description: name });
    }
}

/** Every record of one database in its initial status, as an outdated list would show it. Names carry no reader. */
export const INITIAL_RECORDS = COMPANY_IDS.flatMap((companyId) =>
    RECORD_TYPES.flatMap((recordType) =>
        RECORD_IDS[recordType].map((id) => createRecord(SCOPES[0], { companyId, recordType, id }) as FinancialRecord)
    )
);

export function createServers() {
    const backends = Object.fromEntries(
        API_URLS.map((apiUrl) => [apiUrl, createFakeBackend({ records: {}, pageSize: 2, ignoreIdempotencyKeys: true })])
    );
    /** The servers' live rows. */
    const rowsByGlobalId: Record<string, { status: string; amountCents: number }> = {};
    for (const scope of SCOPES) {
        const { spb, pix, settlements } = backends[scope.apiUrl].getRecords(scope.databaseId);
        for (const { companyId, recordType, id } of INITIAL_RECORDS) {
            const row = createRecord(scope, { companyId, recordType, id });
            const table: object[] = { spb, pix, settlement: settlements }[recordType];
            table.push(row);
            rowsByGlobalId[getGlobalId(scope, { companyId, recordType, id })] = row;
        }
    }
    return { backends, rowsByGlobalId };
}

export type Servers = ReturnType<typeof createServers>;
