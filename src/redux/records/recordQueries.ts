import { hasActionableStatus, type FinancialRecord, type RecordLocator, type RecordQuery } from '@/api/records';
import { STALE_DATA_AGE_MS } from '@/constants/limits';
import { saveRecordSnapshot } from '@/redux/offlineCache/recordSnapshots';
import { serverApi } from '@/redux/serverApi';
import type { AppDispatch } from '@/redux/types';
import { settleToBoolean } from '@/util/promise';
import { readAllPages, readRecordPage, type ObservedPage } from './recordReads';
import { refetchRecord } from './recordRefetch';

export const recordApi = serverApi.injectEndpoints({
    endpoints: (build) => ({
        /** The pages of a list, loaded as the user scrolls. */
        getRecordPages: build.infiniteQuery<ObservedPage, RecordQuery, number>({
            infiniteQueryOptions: { initialPageParam: 1, getNextPageParam: (lastPage) => lastPage.nextPage },
            query: ({ queryArg, pageParam }) => readRecordPage(queryArg, pageParam),
            // A reopened list starts from its snapshot and one request, however far it was scrolled.
            keepUnusedDataFor: 0,
            async onQueryStarted(query, { dispatch, queryFulfilled }) {
                await settleToBoolean(
                    queryFulfilled.then(({ data }) => dispatch(saveRecordSnapshot('list', query, data.pages)))
                );
            }
        }),
        /** Every record of a period, for search, "Select all" and the duplicate check. */
        getAllRecords: build.query<ObservedPage, RecordQuery>({
            queryFn: (query, { dispatch, signal }) =>
                (dispatch as AppDispatch)(readAllPages(query, () => signal.aborted)),
            // Long enough for the next detail of the same day to reuse it. Removal aborts an unfinished read.
            keepUnusedDataFor: STALE_DATA_AGE_MS / 1000
        }),
        /** Every pending record of a period, for the summary. */
        getPendingRecords: build.query<ObservedPage, RecordQuery>({
            query: (query) => readAllPages(query),
            transformResponse: (page: ObservedPage) => ({ ...page, items: page.items.filter(hasActionableStatus) }),
            async onQueryStarted(query, { dispatch, queryFulfilled }) {
                await settleToBoolean(
                    queryFulfilled.then(({ data }) => dispatch(saveRecordSnapshot('pending', query, [data])))
                );
            }
        }),
        /** Keeps an open detail current. The record itself is read from `trackedRecords`. */
        getRecord: build.query<FinancialRecord | null, RecordLocator>({
            query: (locator) => refetchRecord(locator),
            keepUnusedDataFor: 0
        })
    })
});

export const { useGetRecordPagesInfiniteQuery, useGetAllRecordsQuery, useGetPendingRecordsQuery, useGetRecordQuery } =
    recordApi;
