import { skipToken } from '@reduxjs/toolkit/query/react';

import { getRecordLocator, type FinancialRecord, type RecordByType, type RecordType } from '@/api/records';
import type { RecordDetailParams } from '@/constants/routes';
import type { DataStatus } from '@/features/common/dataStatusBanner';
import { useOfflineStatus } from '@/hooks/useOfflineStatus';
import { useAppSelector } from '@/redux/hooks';
import { useGetRecordQuery } from '@/redux/records/recordQueries';
import { getReadError } from '@/redux/serverApi';

export interface RecordDetail<Item extends FinancialRecord = FinancialRecord> {
    record: Item;
    /** The newest read did not find the record under its date. */
    isMissing: boolean;
    status: DataStatus;
}

/** Shows the tracked record at once and keeps it current. Returns null when the record is not tracked. */
export function useRecordDetail<Type extends RecordType>(
    recordType: Type,
    { recordKey, wasOffline }: RecordDetailParams
): RecordDetail<RecordByType[Type]> | null {
    const tracked = useAppSelector((state) => state.trackedRecords[recordKey]);
    const recordQuery = useGetRecordQuery(tracked ? getRecordLocator(tracked.record) : skipToken);
    const error = getReadError(recordQuery.error);
    const isOffline = useOfflineStatus(error, recordQuery.fulfilledTimeStamp, wasOffline);
    if (tracked?.record.recordType !== recordType) {
        return null;
    }
    return {
        record: tracked.record as RecordByType[Type],
        isMissing: recordQuery.currentData === null,
        status: {
            isOffline,
            error,
            isFetching: recordQuery.isFetching,
            readAt: tracked.readAt,
            refetch: recordQuery.refetch
        }
    };
}
