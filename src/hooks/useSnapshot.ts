import { useMemo } from 'react';
import * as v from 'valibot';

import { useAppSelector } from '@/redux/hooks';
import { selectSnapshot, type SnapshotName } from '@/redux/offlineCache/offlineCacheSlice';

/** Reads the offline cache. Pass a null `name` while live data is available, to skip the validation. */
export function useSnapshot<Snapshot>(name: SnapshotName | null, schema: v.GenericSchema<unknown, Snapshot>) {
    const snapshot = useAppSelector((state) => name && selectSnapshot(state, name));
    return useMemo(() => {
        const result = v.safeParse(schema, snapshot);
        return result.success ? result.output : undefined;
    }, [schema, snapshot]);
}
