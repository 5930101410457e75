import { useMemo } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';

import { hasActionableStatus, type RecordFilters } from '@/api/records';
import { useOfflineStatus } from '@/hooks/useOfflineStatus';
import { usePermission } from '@/hooks/usePermission';
import { useSnapshot } from '@/hooks/useSnapshot';
import { selectToday } from '@/redux/app/appSlice';
import { useAppSelector } from '@/redux/hooks';
import { getRecordSnapshotName, recordSnapshotSchema } from '@/redux/offlineCache/recordSnapshots';
import { useGetPendingRecordsQuery } from '@/redux/records/recordQueries';
import { getReadError } from '@/redux/serverApi';
import { getSummaryRange, type CalendarDate } from '@/util/calendarDate';
import type { DataStatus } from './dataStatusBanner';

export function getPendingQuery(recordType: 'spb' | 'pix', companyId: string, today: CalendarDate) {
    const range = getSummaryRange(today);
    const filters: RecordFilters =
        recordType === 'spb' ? { ...range, hideClosed: true } : { ...range, status: 'pending' };
    return { recordType, companyId, filters };
}

/**
 * Every pending transfer of a company in the summary period. `records` is undefined until all pages have loaded, and
 * always without the view permission.
 */
export function usePendingRecords(recordType: 'spb' | 'pix', companyId: string) {
    const isPermitted = usePermission(`${recordType}.view`);
    const isFocused = useIsFocused();
    const query = getPendingQuery(recordType, companyId, useAppSelector(selectToday));
    const {
        currentData,
        error: queryError,
        isFetching,
        refetch
    } = useGetPendingRecordsQuery(query, { skip: !isPermitted });
    const snapshot = useSnapshot(
        currentData || !isPermitted ? null : getRecordSnapshotName('pending', query),
        recordSnapshotSchema
    );
    const completeSnapshot = snapshot?.isComplete ? snapshot : undefined;
    const { items, readAt } = currentData ?? completeSnapshot ?? {};

    // Records that left `pending` are subtracted here, which saves refetching the whole period after each action.
    const resolvedIds = useAppSelector(
        (state) =>
            Object.values(state.trackedRecords)
                .filter(
                    ({ record }) =>
                        record.recordType === recordType &&
                        record.companyId === companyId &&
                        !hasActionableStatus(record)
                )
                .map(({ record }) => record.id),
        // The covered Menu would otherwise re-render for each transfer of a batch.
        (previousIds, ids) => !isFocused || shallowEqual(previousIds, ids)
    );
    const records = useMemo(() => {
        const resolvedIdSet = new Set(resolvedIds);
        return items?.filter(({ id }) => !resolvedIdSet.has(id)).filter(hasActionableStatus);
    }, [items, resolvedIds]);

    const error = getReadError(queryError);
    const status: DataStatus = {
        isOffline: useOfflineStatus(error, currentData?.sequence) && isPermitted,
        isFetching,
        error,
        readAt,
        refetch: () => (isPermitted ? refetch() : Promise.resolve())
    };
    return { records, range: completeSnapshot?.filters ?? query.filters, status };
}
