import { useDeferredValue, useMemo } from 'react';

import type { RecordByType, RecordType } from '@/api/records';
import { useGetAllRecordsQuery } from '@/redux/records/recordQueries';
import { getReadError } from '@/redux/serverApi';
import { filterRecords } from './filterRecords';
import type { Pagination, RecordList } from './useRecordList';

/** Narrows `list` to the matches of `searchText`. The server cannot search transfers, so this reads the whole period. */
export function useRecordSearch<Type extends RecordType>(
    list: RecordList<Type>,
    searchText: string,
    getText: (record: RecordByType[Type]) => string
): RecordList<Type> {
    const deferredText = useDeferredValue(searchText.trim());
    const needsAllRecords =
        deferredText !== '' && list.pagination.status !== 'none' && list.pagination.status !== 'unavailable';
    const allRecordsQuery = useGetAllRecordsQuery(list.query, {
        skip: !needsAllRecords,
        refetchOnMountOrArgChange: true
    });
    const allRecords = allRecordsQuery.currentData?.items as RecordByType[Type][] | undefined;
    const candidates = allRecords ?? list.records;
    const records = useMemo(
        () => candidates && filterRecords(candidates, deferredText, getText),
        [candidates, deferredText, getText]
    );
    if (!needsAllRecords) {
        return { ...list, records };
    }

    function getPagination(): Pagination {
        const error = getReadError(allRecordsQuery.error);
        if (error && !allRecordsQuery.isFetching) {
            return { status: 'searchIncomplete', error, load: allRecordsQuery.refetch };
        }
        return { status: allRecords ? 'none' : 'searching' };
    }

    const refetch = () => Promise.all([list.status.refetch(), allRecordsQuery.refetch()]);
    return { ...list, records, pagination: getPagination(), status: { ...list.status, refetch } };
}
