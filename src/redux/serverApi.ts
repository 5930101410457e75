import type { SerializedError } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import type { ApiResult, ReadError } from '@/api/apiError';
import { STALE_DATA_AGE_MS } from '@/constants/limits';

type ReadResult = Promise<ApiResult<unknown, ReadError>>;

// Typing it as an AppThunk would make RootState depend on itself.
type ReadThunk = (...parameters: never[]) => ReadResult;

/** An endpoint's `query` returns a thunk, so that every read shares the session and reconciliation logic. */
const dispatchReadThunk: BaseQueryFn<ReadThunk, unknown, ReadError> = (readThunk, { dispatch }) =>
    dispatch(readThunk as () => ReadResult);

/** Each domain adds its reads with `injectEndpoints`. Actions are thunks, since their arguments can hold secrets. */
export const serverApi = createApi({
    reducerPath: 'serverApi',
    baseQuery: dispatchReadThunk,
    refetchOnMountOrArgChange: STALE_DATA_AGE_MS / 1000,
    refetchOnFocus: STALE_DATA_AGE_MS / 1000,
    refetchOnReconnect: true,
    endpoints: () => ({})
});

/** RTK Query types an error as ours or a serialized exception. Reads report failures as values, so the latter is a defect. */
export function getReadError(error: ReadError | SerializedError | undefined): ReadError | undefined {
    return error === undefined || 'kind' in error ? error : { kind: 'invalidResponse', isJson: false };
}
