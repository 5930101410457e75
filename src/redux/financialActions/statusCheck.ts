import { formatApiError } from '@/api/errorMessages';
import { getRecordLocator, type FinancialRecord } from '@/api/records';
import { recordApi } from '@/redux/records/recordQueries';
import { refetchRecord } from '@/redux/records/recordRefetch';
import type { AppThunk } from '@/redux/types';
import { showRecordNotice } from './actionNotices';
import { selectUnconfirmedEntry, selectVisibleUnconfirmedEntries } from './unconfirmedActionsSlice';

/** Refetches every record with an unknown outcome. RTK Query skips a record whose read is still in flight. */
export function checkUnconfirmedActions(): AppThunk<Promise<unknown>> {
    return (dispatch, getState) => {
        const { app } = getState();
        const entries = app.isConnected && app.status === 'active' ? selectVisibleUnconfirmedEntries(getState()) : [];
        const reads = entries
            .filter(({ phase }) => phase === 'unconfirmed')
            .map(({ action: { recordType, companyId, id, date } }) => {
                const read = dispatch(
                    recordApi.endpoints.getRecord.initiate({ recordType, companyId, id, date }, { forceRefetch: true })
                );
                return read.then(() => read.unsubscribe());
            });
        return Promise.all(reads);
    };
}

/** "Check status": refetches the record and says what the read showed. A changed status is reported by the read itself. */
export function checkActionStatus(record: FinancialRecord): AppThunk<Promise<void>> {
    return async (dispatch, getState, { i18n: { t } }) => {
        const { data, error } = await dispatch(refetchRecord(getRecordLocator(record)));
        const phase = selectUnconfirmedEntry(getState(), record)?.phase;
        if (!phase || error?.kind === 'sessionExpired') {
            return;
        }
        const unchangedMessage = t(phase === 'retryable' ? 'actions.canRetry' : 'actions.stillUnconfirmed');
        const readMessage = data ? unchangedMessage : t('actions.recordNotFound');
        dispatch(showRecordNotice(record, 'warning', error ? formatApiError(t, error) : readMessage));
    };
}
