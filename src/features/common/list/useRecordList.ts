import { useMemo, useState } from 'react';

import { isForbiddenError, type ReadError } from '@/api/apiError';
import type { RecordByType, RecordFilters, RecordQuery, RecordType } from '@/api/records';
import { DEFAULT_RANGE_DAYS } from '@/constants/limits';
import type { DataStatus } from '@/features/common/dataStatusBanner';
import { resolvePeriod, type Period } from '@/features/common/period/period';
import { useOfflineStatus } from '@/hooks/useOfflineStatus';
import { useSnapshot } from '@/hooks/useSnapshot';
import { selectIsConnected, selectToday } from '@/redux/app/appSlice';
import { useAppSelector } from '@/redux/hooks';
import { getRecordSnapshotName, recordSnapshotSchema } from '@/redux/offlineCache/recordSnapshots';
import { flattenPages } from '@/redux/records/recordPages';
import { useGetRecordPagesInfiniteQuery } from '@/redux/records/recordQueries';
import { getReadError } from '@/redux/serverApi';
import { selectCompanyId } from '@/redux/session/sessionSlice';

type FilterOptions = Omit<RecordFilters, 'from' | 'to'>;

/** What lies beyond the rows on screen. `unavailable`: there are more rows, but only the server has them. */
export type Pagination =
    | { status: 'none' | 'unavailable' | 'searching' }
    | { status: 'nextPage'; load: () => unknown }
    | { status: 'nextPageFailed' | 'searchIncomplete'; error: ReadError; load: () => unknown };

export interface RecordList<Type extends RecordType = RecordType> {
    /** Its filters are those of the rows on screen. Offline, they are the snapshot's own. */
    query: RecordQuery<Type>;
    /** Undefined while loading, and when `status.error` leaves nothing to show. */
    records: RecordByType[Type][] | undefined;
    pagination: Pagination;
    status: DataStatus;
    canChangeFilters: boolean;
    setPeriod: (period: Period) => void;
    setOptions: (options: FilterOptions) => void;
}

function hasSameFilters(filters: RecordFilters, otherFilters: RecordFilters): boolean {
    const names = Object.keys({ ...filters, ...otherFilters }) as (keyof RecordFilters)[];
    return names.every((name) => filters[name] === otherFilters[name]);
}

/** The filters, pages and offline snapshot of one list, for the selected company. */
export function useRecordList<Type extends RecordType>(
    recordType: Type,
    defaultOptions: FilterOptions = {}
): RecordList<Type> {
    const companyId = useAppSelector(selectCompanyId);
    const today = useAppSelector(selectToday);
    const isConnected = useAppSelector(selectIsConnected);
    const [period, setPeriod] = useState<Period>();
    const [options, setOptions] = useState<FilterOptions>();
    const query = {
        recordType,
        companyId,
        filters: { ...defaultOptions, ...options, ...resolvePeriod(period ?? DEFAULT_RANGE_DAYS, today) }
    };

    const pagesQuery = useGetRecordPagesInfiniteQuery(query);
    const pages = pagesQuery.currentData?.pages;
    const queryError = getReadError(pagesQuery.error);
    const isPaging = pagesQuery.isFetchingNextPage || pagesQuery.isFetchNextPageError;
    const error = isPaging ? undefined : queryError;
    const isOffline = useOfflineStatus(error, pagesQuery.fulfilledTimeStamp);

    const storedSnapshot = useSnapshot(pages ? null : getRecordSnapshotName('list', query), recordSnapshotSchema);
    // Filters that the user chose and can still change stay on screen after a timeout, with an error state.
    const hasChosenFilters = period !== undefined || options !== undefined;
    const acceptsOtherFilters = isOffline && !(hasChosenFilters && isConnected);
    const snapshot =
        storedSnapshot && (acceptsOtherFilters || hasSameFilters(storedSnapshot.filters, query.filters))
            ? storedSnapshot
            : undefined;
    const loadedRecords = useMemo(() => pages && flattenPages(pages), [pages]);
    const records = isForbiddenError(error) ? undefined : (loadedRecords ?? snapshot?.items);

    const refetch = () => pagesQuery.refetch({ refetchCachedPages: false });

    function getPagination(): Pagination {
        if (snapshot ? snapshot.isComplete : !pagesQuery.hasNextPage) {
            return { status: 'none' };
        }
        if (isOffline) {
            return { status: 'unavailable' };
        }
        const load = error ? refetch : pagesQuery.fetchNextPage;
        return queryError && !pagesQuery.isFetching
            ? { status: 'nextPageFailed', error: queryError, load }
            : { status: 'nextPage', load };
    }

    return {
        query: { ...query, filters: snapshot?.filters ?? query.filters },
        records: records as RecordByType[Type][] | undefined,
        pagination: getPagination(),
        status: {
            isOffline,
            isFetching: pagesQuery.isFetching && !isPaging,
            error,
            readAt: records && (pages?.[0] ?? snapshot)?.readAt,
            refetch
        },
        canChangeFilters: isConnected,
        setPeriod,
        setOptions: (changedOptions) => setOptions((current) => ({ ...current, ...changedOptions }))
    };
}
