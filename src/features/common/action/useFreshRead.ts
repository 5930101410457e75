import { useEffect, useState } from 'react';

import type { ApiResult, ReadError } from '@/api/apiError';
import { selectIsConnected } from '@/redux/app/appSlice';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import type { AppThunk } from '@/redux/types';

export type FailedRead = { status: 'offline' } | { status: 'failed'; error: ReadError; retry: () => void };

/**
 * A confirmation's own read, which no cache answers and no earlier request stands in for. It runs when the sheet opens,
 * and again after the phone was offline or the app was in the background. `createRead` must be stable.
 */
export function useFreshRead<Data>(
    createRead: () => AppThunk<Promise<ApiResult<Data, ReadError>>>
): FailedRead | { status: 'loading' } | { status: 'ready'; data: Data } {
    const dispatch = useAppDispatch();
    const isConnected = useAppSelector(selectIsConnected);
    const isInBackground = useAppSelector((state) => state.app.status === 'background');
    const [attemptCount, setAttemptCount] = useState(1);
    const [result, setResult] = useState<ApiResult<Data, ReadError>>();

    useEffect(() => {
        if (!isConnected || isInBackground) {
            return;
        }
        let isStale = false;
        void dispatch(createRead()).then((readResult) => !isStale && setResult(readResult));
        return () => {
            isStale = true;
            setResult(undefined);
        };
    }, [attemptCount, createRead, dispatch, isConnected, isInBackground]);

    if (!isConnected) {
        return { status: 'offline' };
    }
    if (!result) {
        return { status: 'loading' };
    }
    if (result.error) {
        return { status: 'failed', error: result.error, retry: () => setAttemptCount(attemptCount + 1) };
    }
    return { status: 'ready', data: result.data };
}
