import type { ApiResult, ReadError } from '@/api/apiError';
import type { FinancialRecord, RecordLocator } from '@/api/records';
import { reconcileMissingRecord } from '@/redux/financialActions/reconciliation';
import type { AppThunk } from '@/redux/types';
import { readAllPages } from './recordReads';
import { trackRecords } from './trackedRecordsSlice';

/**
 * Refetches and tracks records of one company and type, and returns those that were found. The server has no
 * single-record call, so this lists each of their dates.
 */
export function refetchRecords(locators: RecordLocator[]): AppThunk<Promise<ApiResult<FinancialRecord[], ReadError>>> {
    return async (dispatch, _getState, { getNextSequence }) => {
        const foundRecords: FinancialRecord[] = [];
        for (const [date, { recordType, companyId }] of new Map(locators.map((locator) => [locator.date, locator]))) {
            const ids = locators.filter((locator) => locator.date === date).map(({ id }) => id);
            const query = { recordType, companyId, filters: { from: date, to: date } };
            const { data, error } = await dispatch(
                readAllPages(query, (recordsById) => ids.every((id) => recordsById.has(id)))
            );
            if (error) {
                return { error };
            }
            const { items, sequence, readAt } = data;
            const records = items.filter(({ id }) => ids.includes(id));
            const missingIds = ids.filter((id) => !records.some((record) => record.id === id));
            dispatch(trackRecords({ records, sequence, arrivalSequence: getNextSequence(), readAt }));
            missingIds.forEach((id) => dispatch(reconcileMissingRecord({ recordType, companyId, id }, readAt)));
            foundRecords.push(...records);
        }
        return { data: foundRecords };
    };
}

/** `data` is null when the record is not listed under its date. */
export function refetchRecord(locator: RecordLocator): AppThunk<Promise<ApiResult<FinancialRecord | null, ReadError>>> {
    return async (dispatch) => {
        const { data, error } = await dispatch(refetchRecords([locator]));
        return error ? { error } : { data: data[0] ?? null };
    };
}
