import { useDeferredValue, useMemo } from 'react';

import type { FinancialRecord, RecordByType, RecordType } from '@/api/records';
import { useGetAllRecordsQuery } from '@/redux/records/recordQueries';
import { getReadError } from '@/redux/serverApi';
import { createSearchMatcher, getAmountSearchText, normalizeSearchText } from '@/util/search';
import type { RecordList, Remainder } from './useRecordList';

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

/** Narrows `list` to the matches of `searchText`. The server cannot search transfers, so this reads the whole period. */
export function useRecordSearch<Type extends RecordType>(
    list: RecordList<Type>,
    searchText: string,
    getText: (record: RecordByType[Type]) => string
): RecordList<Type> {
    const deferredText = useDeferredValue(searchText.trim());
    const needsAllRecords =
        deferredText !== '' && list.remainder.status !== 'none' && list.remainder.status !== 'unavailable';
    const allRecordsQuery = useGetAllRecordsQuery(list.query, { skip: !needsAllRecords });
    const allRecords = allRecordsQuery.currentData?.items as RecordByType[Type][] | undefined;
    const candidates = allRecords ?? list.records;
    const records = useMemo(
        () => candidates && filterRecords(candidates, deferredText, getText),
        [candidates, deferredText, getText]
    );
    if (!needsAllRecords) {
        return { ...list, records };
    }

    function getRemainder(): Remainder {
        const error = getReadError(allRecordsQuery.error);
        if (error && !allRecordsQuery.isFetching) {
            return { status: 'searchIncomplete', error, load: allRecordsQuery.refetch };
        }
        return { status: allRecords ? 'none' : 'searching' };
    }

    const refetch = () => Promise.all([list.status.refetch(), allRecordsQuery.refetch()]);
    return { ...list, records, remainder: getRemainder(), status: { ...list.status, refetch } };
}
