import { useCallback, useState } from 'react';

import { hasActionableStatus } from '@/api/records';
import { getPendingQuery } from '@/features/common/usePendingRecords';
import { selectIsConnected, selectToday } from '@/redux/app/appSlice';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { readAllPages } from '@/redux/records/recordReads';
import { selectLatestRecord } from '@/redux/records/trackedRecordsSlice';
import type { AppThunk } from '@/redux/types';
import { createTaskQueue } from './taskQueue';
import { selectTransferTypes } from './transferTypes';

const MAX_CONCURRENT_COUNT_REQUESTS = 3;

export type PendingCount = number | 'loading' | 'unavailable';

/** Bypasses the query cache, which cannot stop between pages and would hold the rows of every company. */
function readPendingCount(companyId: string, signal: AbortSignal): AppThunk<Promise<PendingCount>> {
    return async (dispatch, getState) => {
        let count = 0;
        for (const transferType of selectTransferTypes(getState())) {
            const query = getPendingQuery(transferType, companyId, selectToday(getState()));
            const result = signal.aborted ? undefined : await dispatch(readAllPages(query, () => signal.aborted));
            if (result?.data?.nextPage !== null) {
                return 'unavailable';
            }
            count += result.data.items.filter((item) =>
                hasActionableStatus(selectLatestRecord(getState(), item))
            ).length;
        }
        return count;
    };
}

/** Pending counts by company, read again each time the drawer opens or the connection returns. */
export function usePendingCounts(isDrawerOpen: boolean) {
    const dispatch = useAppDispatch();
    const isConnected = useAppSelector(selectIsConnected);
    const [enqueueTask] = useState(() => createTaskQueue(MAX_CONCURRENT_COUNT_REQUESTS));
    const [counts, setCounts] = useState(new Map<string, PendingCount>());

    const isEnabled = isDrawerOpen && isConnected;
    const [wasEnabled, setWasEnabled] = useState(isEnabled);
    if (isEnabled !== wasEnabled) {
        setWasEnabled(isEnabled);
        if (isEnabled) {
            setCounts(new Map());
        }
    }

    /** Returns the function that cancels the read. */
    const requestCount = useCallback(
        (companyId: string) => {
            const controller = new AbortController();
            enqueueTask(async () => {
                const count = await dispatch(readPendingCount(companyId, controller.signal));
                if (!controller.signal.aborted) {
                    setCounts((currentCounts) => new Map(currentCounts).set(companyId, count));
                }
            });
            return () => controller.abort();
        },
        [dispatch, enqueueTask]
    );

    return {
        getCount: (companyId: string): PendingCount =>
            isConnected ? (counts.get(companyId) ?? 'loading') : 'unavailable',
        requestCount: isEnabled ? requestCount : undefined
    };
}
