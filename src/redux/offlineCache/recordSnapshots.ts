import * as v from 'valibot';

import type { RecordQuery } from '@/api/records';
import { PIX_STATUSES, pixTransferSchema, settlementSchema, spbTransferSchema } from '@/api/schemas';
import { MAX_SNAPSHOT_ROW_COUNT } from '@/constants/limits';
import { flattenPages } from '@/redux/records/recordPages';
import type { ObservedPage } from '@/redux/records/recordReads';
import { selectLatestRecord } from '@/redux/records/trackedRecordsSlice';
import type { AppThunk } from '@/redux/types';
import { saveSnapshot, type SnapshotName } from './offlineCacheSlice';

type SnapshotKind = 'list' | 'pending';

export const recordSnapshotSchema = v.object({
    filters: v.object({
        from: v.string(),
        to: v.string(),
        hideClosed: v.optional(v.boolean()),
        status: v.optional(v.picklist(PIX_STATUSES)),
        account: v.optional(v.string()),
        text: v.optional(v.string())
    }),
    items: v.array(v.union([spbTransferSchema, pixTransferSchema, settlementSchema])),
    readAt: v.number(),
    /** False when the server had more rows than the snapshot holds. */
    isComplete: v.boolean()
});

export function getRecordSnapshotName(kind: SnapshotKind, { recordType, companyId }: RecordQuery): SnapshotName {
    return [companyId, recordType, kind];
}

export function saveRecordSnapshot(kind: SnapshotKind, query: RecordQuery, pages: ObservedPage[]): AppThunk {
    return (dispatch, getState) => {
        const records = flattenPages(pages, MAX_SNAPSHOT_ROW_COUNT + 1);
        const snapshot: v.InferOutput<typeof recordSnapshotSchema> = {
            filters: query.filters,
            items: records.slice(0, MAX_SNAPSHOT_ROW_COUNT).map((record) => selectLatestRecord(getState(), record)),
            readAt: pages[0]?.readAt ?? 0,
            isComplete: records.length <= MAX_SNAPSHOT_ROW_COUNT && pages.at(-1)?.nextPage === null
        };
        dispatch(saveSnapshot(getRecordSnapshotName(kind, query), snapshot));
    };
}
