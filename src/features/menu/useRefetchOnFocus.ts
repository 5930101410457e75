import { useEffect, useEffectEvent } from 'react';

import { STALE_DATA_AGE_MS } from '@/constants/limits';
import type { DataStatus } from '@/features/common/dataStatusBanner';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useServices } from '@/services/servicesContext';

/** The Menu stays mounted below the other screens, so RTK Query's refetch on mount does not cover a return to it. */
export function useRefetchOnFocus({ readAt, error, refetch }: DataStatus) {
    const navigation = useAppNavigation();
    const { clock } = useServices();
    const refetchStaleData = useEffectEvent(() => {
        const isStale = readAt !== undefined && clock.getTime() - readAt >= STALE_DATA_AGE_MS;
        if (error ? error.kind !== 'tooManyRows' : isStale) {
            void refetch();
        }
    });
    useEffect(() => navigation.addListener('focus', () => refetchStaleData()), [navigation]);
}
