import type { ApiResult, ReadError } from '@/api/apiError';
import { listRecords } from '@/api/recordEndpoints';
import {
    getRecordKey,
    type FinancialRecord,
    type RecordByType,
    type RecordPage,
    type RecordQuery,
    type RecordType
} from '@/api/records';
import { MAX_PERIOD_PAGE_COUNT, MAX_PERIOD_ROW_COUNT } from '@/constants/limits';
import { reconcileRecord } from '@/redux/financialActions/reconciliation';
import { selectUnconfirmedEntry } from '@/redux/financialActions/unconfirmedActionsSlice';
import { createSessionClient, SESSION_EXPIRED_RESULT, type SessionClient } from '@/redux/session/sessionClient';
import type { AppThunk } from '@/redux/types';
import { trackRecords, type Observation } from './trackedRecordsSlice';

export interface ObservedPage<Item extends FinancialRecord = FinancialRecord> extends RecordPage<Item>, Observation {}

const TOO_MANY_ROWS_RESULT = { error: { kind: 'tooManyRows' } } as const;

/** Every read of records passes through here, so that any read updates tracked records and resolves unknown outcomes. */
export function readRecordPage<Type extends RecordType>(
    query: RecordQuery<Type>,
    page: number,
    sharedClient?: SessionClient | null
): AppThunk<Promise<ApiResult<ObservedPage<RecordByType[Type]>, ReadError>>> {
    return async (dispatch, getState, { services, getNextSequence }) => {
        const client = sharedClient ?? dispatch(createSessionClient());
        if (!client) {
            return SESSION_EXPIRED_RESULT;
        }
        // Bounds a server that never ends its list.
        if (page > MAX_PERIOD_PAGE_COUNT) {
            return TOO_MANY_ROWS_RESULT;
        }
        const observation = { sequence: getNextSequence(), readAt: services.clock.getTime() };
        const { data, error } = await client.send((connection) => listRecords(connection, query, page));
        if (error) {
            return { error };
        }
        const state = getState();
        const records = data.items.filter(
            (record) => getRecordKey(record) in state.trackedRecords || selectUnconfirmedEntry(state, record)
        );
        if (records.length > 0) {
            dispatch(trackRecords({ ...observation, arrivalSequence: getNextSequence(), records }));
            records.forEach((record) => dispatch(reconcileRecord(record, observation)));
        }
        return { data: { ...data, ...observation } };
    };
}

/** Follows `nextPage` to the end, or until `shouldStop`. A row that shifts between pages is returned once. */
export function readAllPages<Type extends RecordType>(
    query: RecordQuery<Type>,
    shouldStop?: (recordsById: ReadonlyMap<string, FinancialRecord>) => boolean
): AppThunk<Promise<ApiResult<ObservedPage<RecordByType[Type]>, ReadError>>> {
    return async (dispatch) => {
        const client = dispatch(createSessionClient());
        const recordsById = new Map<string, RecordByType[Type]>();
        let firstPage: ObservedPage | undefined;
        let page = 1;
        while (true) {
            const { data, error } = await dispatch(readRecordPage(query, page, client));
            if (error) {
                return { error };
            }
            firstPage ??= data;
            data.items.forEach((record) => recordsById.set(record.id, record));
            if (recordsById.size > MAX_PERIOD_ROW_COUNT) {
                return TOO_MANY_ROWS_RESULT;
            }
            if (data.nextPage === null || shouldStop?.(recordsById)) {
                return { data: { ...firstPage, items: [...recordsById.values()], nextPage: data.nextPage } };
            }
            page = data.nextPage;
        }
    };
}
