import type { FinancialRecord } from '@/api/records';
import { createSearchMatcher, getAmountSearchText, normalizeSearchText } from '@/util/search';

const searchTextCache = new WeakMap<FinancialRecord, string>();

/** Matches `searchText` against each record's amount and the text that `getText` returns. */
export function filterRecords<Item extends FinancialRecord>(
    records: Item[],
    searchText: string,
    getText: (record: Item) => string
): Item[] {
    if (searchText.trim() === '') {
        return records;
    }
    const isMatch = createSearchMatcher(searchText);
    return records.filter((record) => {
        let recordText = searchTextCache.get(record);
        if (recordText === undefined) {
            recordText = `${normalizeSearchText(getText(record))} ${getAmountSearchText(record.amountCents)}`;
            searchTextCache.set(record, recordText);
        }
        return isMatch(recordText);
    });
}
