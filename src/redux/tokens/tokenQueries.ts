import * as v from 'valibot';

import { listTokens } from '@/api/accountEndpoints';
import type { ApiResult } from '@/api/apiError';
import { tokenSchema, type Token } from '@/api/schemas';
import { saveSnapshot } from '@/redux/offlineCache/offlineCacheSlice';
import { serverApi } from '@/redux/serverApi';
import { sendAuthenticated } from '@/redux/session/sessionClient';
import type { AppThunk } from '@/redux/types';

export const TOKEN_SNAPSHOT_NAME = ['tokens'];
export const tokenListSchema = v.object({ items: v.array(tokenSchema), readAt: v.number(), sequence: v.number() });

type TokenList = v.InferOutput<typeof tokenListSchema>;

function readTokens(): AppThunk<Promise<ApiResult<TokenList>>> {
    return async (dispatch, _getState, { services, getNextSequence }) => {
        const { data: items, error } = await dispatch(sendAuthenticated(listTokens));
        if (error) {
            return { error };
        }
        const data = { items, readAt: services.clock.getTime(), sequence: getNextSequence() };
        dispatch(saveSnapshot(TOKEN_SNAPSHOT_NAME, data));
        return { data };
    };
}

const tokenApi = serverApi.injectEndpoints({
    endpoints: (build) => ({
        getTokens: build.query<TokenList, undefined>({ query: readTokens, keepUnusedDataFor: 0 })
    })
});

export const { useGetTokensQuery } = tokenApi;

/** First waits for a read in flight, which may predate the deletion and would restore the tokens. */
export function removeCachedTokens(tokenIds: string[]): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        await dispatch(tokenApi.util.getRunningQueryThunk('getTokens', undefined));
        dispatch(
            tokenApi.util.updateQueryData('getTokens', undefined, (list) => {
                list.items = list.items.filter(({ id }) => !tokenIds.includes(id));
            })
        );
        const { data } = tokenApi.endpoints.getTokens.select(undefined)(getState());
        if (data) {
            dispatch(saveSnapshot(TOKEN_SNAPSHOT_NAME, data));
        }
    };
}

/** Resolves to undefined when the read fails. */
export function refetchTokens(): AppThunk<Promise<Token[] | undefined>> {
    return async (dispatch) => {
        const query = dispatch(tokenApi.endpoints.getTokens.initiate(undefined, { forceRefetch: true }));
        const { data, isSuccess } = await query;
        query.unsubscribe();
        return isSuccess ? data.items : undefined;
    };
}
