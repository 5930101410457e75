import type { SchemaIssue } from '@/api/apiError';
import { getRecordDate, type FinancialRecord, type RecordFilters, type RecordPage } from '@/api/records';
import { isDateInRange } from '@/util/calendarDate';

interface PageContext {
    filters: RecordFilters;
    /** The rows of the earlier pages. */
    previousRecords: FinancialRecord[];
    /** A record that an unfiltered list returned and that matches `filters`. */
    expectedRecord?: FinancialRecord;
}

/** Returns what the date should be, or undefined when it is valid. */
function getExpectedDate(record: FinancialRecord, previousRecord: FinancialRecord | undefined, filters: RecordFilters) {
    const date = getRecordDate(record);
    if (!isDateInRange(date, filters)) {
        return `a date from ${filters.from} to ${filters.to}`;
    }
    const previousDate = getRecordDate(previousRecord ?? record);
    return date > previousDate ? `${previousDate} or earlier (newest first)` : undefined;
}

/** Returns what the status should be, or undefined when it is valid. */
function getExpectedStatus({ status }: FinancialRecord, filters: RecordFilters) {
    if (status === 'unknown') {
        return 'a status that the contract lists';
    }
    if (filters.hideClosed && (status === 'completed' || status === 'canceled')) {
        return 'neither completed nor canceled';
    }
    return filters.status && status !== filters.status ? `"${filters.status}"` : undefined;
}

function createIssues(path: string, expected: string | undefined, value: unknown): SchemaIssue[] {
    return expected ? [{ path, expected, received: `"${String(value)}"` }] : [];
}

function findPagingIssues(
    { items, nextPage }: RecordPage,
    { previousRecords, expectedRecord }: PageContext
): SchemaIssue[] {
    const previousIds = new Set(previousRecords.map(({ id }) => id));
    if (nextPage !== null && items.every(({ id }) => previousIds.has(id))) {
        return [{ path: 'nextPage', expected: 'null on a page with no new record', received: String(nextPage) }];
    }
    if (
        nextPage === null &&
        expectedRecord &&
        ![...previousRecords, ...items].some(({ id }) => id === expectedRecord.id)
    ) {
        return [{ path: 'items', expected: `the record "${expectedRecord.id}"`, received: 'a list without it' }];
    }
    return [];
}

/** Checks the order, the filters and the paging of a page that has passed its schema. */
export function findPageIssues(page: RecordPage, body: unknown, context: PageContext): SchemaIssue[] {
    const { filters, previousRecords } = context;
    // The schema replaces an unlisted status with "unknown", so the server's value comes from the raw body.
    const { items: rawItems } = body as { items?: { status?: string }[] };
    const rowIssues = page.items.flatMap((record, index) => {
        const dateField = record.recordType === 'settlement' ? 'settledAt' : 'date';
        const expectedDate = getExpectedDate(record, page.items[index - 1] ?? previousRecords.at(-1), filters);
        const rawStatus = rawItems?.[index]?.status ?? record.status;
        return [
            ...createIssues(`items.${index}.${dateField}`, expectedDate, getRecordDate(record)),
            ...createIssues(`items.${index}.status`, getExpectedStatus(record, filters), rawStatus)
        ];
    });
    return [...rowIssues, ...findPagingIssues(page, context)];
}
