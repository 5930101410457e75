import { useEffect, useState } from 'react';

import type { ApiResult, ReadError } from '@/api/apiError';
import { getRecordLocator, hasActionableStatus, hasSameTerms, type FinancialRecord } from '@/api/records';
import { selectIsConnected } from '@/redux/app/appSlice';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { refetchRecord } from '@/redux/records/recordReads';

/** Only `ready` can be confirmed. */
export type Confirmation =
    | { status: 'loading' | 'offline' | 'notFound' | 'statusChanged' | 'ready' }
    | { status: 'failed'; error: ReadError; retry: () => void }
    | { status: 'termsChanged'; previousRecord: FinancialRecord; acceptChanges: () => void };

/** Refetches `record`, the tracked version, when the sheet opens, and compares it with what the user had seen. */
export function useConfirmation(record: FinancialRecord): Confirmation {
    const dispatch = useAppDispatch();
    const isConnected = useAppSelector(selectIsConnected);
    const [locator] = useState(getRecordLocator(record));
    const [reviewedRecord, setReviewedRecord] = useState(record);
    const [readResult, setReadResult] = useState<ApiResult<FinancialRecord | null, ReadError> | null>(null);

    useEffect(() => {
        if (readResult === null) {
            void dispatch(refetchRecord(locator)).then(setReadResult);
        }
    }, [dispatch, locator, readResult]);

    if (!isConnected) {
        return { status: 'offline' };
    }
    if (readResult === null) {
        return { status: 'loading' };
    }
    if (readResult.error) {
        return { status: 'failed', error: readResult.error, retry: () => setReadResult(null) };
    }
    if (readResult.data === null) {
        return { status: 'notFound' };
    }
    if (!hasActionableStatus(record)) {
        return { status: 'statusChanged' };
    }
    if (!hasSameTerms(record, reviewedRecord)) {
        return {
            status: 'termsChanged',
            previousRecord: reviewedRecord,
            acceptChanges: () => setReviewedRecord(record)
        };
    }
    return { status: 'ready' };
}
