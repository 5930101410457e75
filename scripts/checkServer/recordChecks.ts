import { listRecords } from '@/api/recordEndpoints';
import {
    getRecordDate,
    type FinancialRecord,
    type RecordFilters,
    type RecordPage,
    type RecordQuery
} from '@/api/records';
import type { Session } from '@/api/schemas';
import { MAX_PERIOD_ROW_COUNT } from '@/constants/limits';
import { getCalendarDate, getSummaryRange } from '@/util/calendarDate';
import { OPERATIONS } from '../openapi/operations';
import { checkAttachment } from './attachmentCheck';
import type { CallRunner } from './callRunner';
import { findPageIssues } from './pageRules';

const LIST_OPERATIONS = {
    spb: OPERATIONS.listSpbTransfers,
    pix: OPERATIONS.listPixTransfers,
    settlement: OPERATIONS.listSettlements
};

function formatListLabel(
    runner: CallRunner,
    { recordType, companyId, filters }: RecordQuery,
    pageNumber: number
): string {
    const { from, to, ...optionalFilters } = filters;
    const qualifiers = [
        `company ${runner.sanitizeText(companyId)}`,
        ...(from === to ? [from] : []),
        ...Object.keys(optionalFilters).map((name) => `${name} filter`),
        `page ${pageNumber}`
    ];
    return `GET ${LIST_OPERATIONS[recordType].path} (${qualifiers.join(', ')})`;
}

/** Follows `nextPage` until the last page or the first mismatch, and returns the records read. */
async function checkPages(runner: CallRunner, query: RecordQuery, expectedRecord?: FinancialRecord) {
    let records: FinancialRecord[] = [];
    let nextPage: number | null = 1;
    while (nextPage !== null && records.length < MAX_PERIOD_ROW_COUNT) {
        const pageNumber: number = nextPage;
        nextPage = null;
        await runner.runCall<RecordPage>({
            label: formatListLabel(runner, query, pageNumber),
            send: (connection) => listRecords(connection, query, pageNumber),
            findIssues(page, body) {
                const issues = findPageIssues(page, body, {
                    filters: query.filters,
                    previousRecords: records,
                    expectedRecord
                });
                records = records.concat(page.items);
                nextPage = issues.length === 0 ? page.nextPage : null;
                return issues;
            }
        });
    }
    if (nextPage !== null) {
        runner.skipCall(formatListLabel(runner, query, nextPage), `the check stops at ${MAX_PERIOD_ROW_COUNT} rows`);
    }
    return records;
}

/** Returns the optional filters of the record's list, set so that the record matches, or undefined when it cannot. */
function getMatchingFilters(record: FinancialRecord): Partial<RecordFilters> | undefined {
    switch (record.recordType) {
        case 'spb':
            return ['completed', 'canceled', 'unknown'].includes(record.status) ? undefined : { hideClosed: true };
        case 'pix':
            return record.status === 'unknown' ? undefined : { status: record.status };
        case 'settlement':
            return { account: record.account, text: record.description };
    }
}

async function checkList(runner: CallRunner, query: RecordQuery): Promise<FinancialRecord[]> {
    const records = await checkPages(runner, query);
    // The app reads one record by listing its date, so both ends of a range must be inclusive.
    if (records[0]) {
        const date = getRecordDate(records[0]);
        await checkPages(runner, { ...query, filters: { from: date, to: date } }, records[0]);
    }
    const filterableRecord = records.find(getMatchingFilters);
    if (filterableRecord) {
        const filters = { ...query.filters, ...getMatchingFilters(filterableRecord) };
        await checkPages(runner, { ...query, filters }, filterableRecord);
    }
    return records;
}

/** Reads every permitted list of every company over the period of the Menu's summary. */
export async function checkRecords(runner: CallRunner, { companies, permissions }: Session): Promise<void> {
    const today = getCalendarDate(Date.now());
    const filters = getSummaryRange(today);
    let records: FinancialRecord[] = [];
    for (const recordType of ['spb', 'pix', 'settlement'] as const) {
        const { path, access } = LIST_OPERATIONS[recordType];
        if (!permissions.includes(access) || companies.length === 0) {
            runner.skipCall(`GET ${path}`, `the user lacks ${companies.length === 0 ? 'a company' : access}`);
            continue;
        }
        for (const { id: companyId } of companies) {
            records = records.concat(await checkList(runner, { recordType, companyId, filters }));
        }
        if (!records.some((record) => record.recordType === recordType)) {
            runner.skipCall(`GET ${path} (filters)`, `no record was read from ${filters.from} to ${filters.to}`);
        }
    }
    await checkAttachment(
        runner,
        records.filter((record) => record.recordType === 'settlement')
    );
}
