import type { RecordIdentity, RecordQuery } from '@/api/records';
import { saveRecordSnapshot } from '@/redux/offlineCache/recordSnapshots';
import type { AppThunk } from '@/redux/types';
import { mergeFirstPage } from './recordPages';
import { recordApi } from './recordQueries';
import { readRecordPage } from './recordReads';

function refetchFirstPage(query: RecordQuery): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const { data: firstPage } = await dispatch(readRecordPage(query, 1));
        const { data: loadedPages } = recordApi.endpoints.getRecordPages.select(query)(getState());
        if (!loadedPages) {
            return;
        }
        const mergedPages = firstPage ? mergeFirstPage(loadedPages, firstPage) : loadedPages;
        dispatch(recordApi.util.updateQueryData('getRecordPages', query, () => mergedPages));
        // Saved after a failed read too, because the snapshot takes the action's result from `trackedRecords`.
        dispatch(saveRecordSnapshot('list', query, mergedPages.pages));
    };
}

/** After an action: refetches page 1 of the open lists of that company and record type, not every loaded page. */
export function refreshRecordLists({ recordType, companyId }: Omit<RecordIdentity, 'id'>): AppThunk {
    return (dispatch, getState) => {
        recordApi.util
            .selectCachedArgsForQuery(getState(), 'getRecordPages')
            .filter((query) => query.recordType === recordType && query.companyId === companyId)
            .forEach((query) => void dispatch(refetchFirstPage(query)));
    };
}
