import { isForbiddenError } from '@/api/apiError';
import type { DataStatus } from '@/features/common/dataStatusBanner';
import { useOfflineStatus } from '@/hooks/useOfflineStatus';
import { useSnapshot } from '@/hooks/useSnapshot';
import { getReadError } from '@/redux/serverApi';
import { TOKEN_SNAPSHOT_NAME, tokenListSchema, useGetTokensQuery } from '@/redux/tokens/tokenQueries';

/** `tokens` is undefined while loading, and when `status.error` leaves nothing to show. */
export function useTokenList() {
    const query = useGetTokensQuery(undefined);
    const error = getReadError(query.error);
    const isOffline = useOfflineStatus(error, query.data?.sequence);
    const snapshot = useSnapshot(query.data ? null : TOKEN_SNAPSHOT_NAME, tokenListSchema);
    const list = isForbiddenError(error) ? undefined : (query.data ?? snapshot);
    const status: DataStatus = {
        isOffline,
        isFetching: query.isFetching,
        error,
        readAt: list?.readAt,
        refetch: query.refetch
    };
    // "Delete all other tokens" on a snapshot would miss any token created since.
    return { tokens: list?.items, status, canDelete: !isOffline && query.data !== undefined };
}
