import { REJECTION_CODES, type ApiError } from '@/api/apiError';
import { formatApiError } from '@/api/errorMessages';
import { postPixSync } from '@/api/recordEndpoints';
import { getRecordKey, getRecordLocator, type FinancialRecord } from '@/api/records';
import type { PixTransfer } from '@/api/schemas';
import { PIX_SYNC_COOLDOWN_MS } from '@/constants/limits';
import { selectIsConnected } from '@/redux/app/appSlice';
import { reportRecordStatus, showRecordNotice } from '@/redux/financialActions/actionNotices';
import { getResultType, getStatusLabel } from '@/redux/financialActions/recordStatus';
import { refreshRecordLists } from '@/redux/records/listRefresh';
import { refetchRecord } from '@/redux/records/recordRefetch';
import { selectLatestRecord, trackRecords } from '@/redux/records/trackedRecordsSlice';
import { sendAuthenticated } from '@/redux/session/sessionClient';
import { selectCompanyId, selectHasPermission } from '@/redux/session/sessionSlice';
import type { AppThunk, RootState } from '@/redux/types';
import { formatAmount } from '@/util/amount';
import { isCooldownActive, selectPixSync, setPixSync } from './pixSyncSlice';

function hasSyncableStatus({ status }: PixTransfer): boolean {
    return status === 'processing' || status === 'failed';
}

export function selectCanSync(state: RootState, transfer: PixTransfer): boolean {
    return (
        selectHasPermission(state, 'pix.pay') &&
        transfer.companyId === selectCompanyId(state) &&
        hasSyncableStatus(selectLatestRecord(state, transfer))
    );
}

function reportSyncResult(previousTransfer: PixTransfer, record: FinancialRecord): AppThunk {
    return (dispatch, _getState, { i18n: { t } }) => {
        if (record.status === previousTransfer.status) {
            const message = t('pix.sync.unchanged', {
                amount: formatAmount(record.amountCents),
                name: previousTransfer.receiverName,
                status: getStatusLabel(t, record).toLowerCase()
            });
            dispatch(showRecordNotice(record, getResultType(record), message));
        } else {
            dispatch(reportRecordStatus(record, 'read'));
        }
        dispatch(refreshRecordLists(record));
    };
}

function reportSyncError(transfer: PixTransfer, error: ApiError): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { i18n: { t } }) => {
        // INVALID_STATUS usually means that the transfer was paid meanwhile, which answers the user's question.
        const isOutdated = error.kind === 'rejected' && error.code === REJECTION_CODES.invalidStatus;
        const result = isOutdated ? await dispatch(refetchRecord(getRecordLocator(transfer))) : { error };
        if (result.data && result.data.status !== transfer.status) {
            dispatch(reportSyncResult(transfer, result.data));
        } else if (result.error?.kind !== 'sessionExpired') {
            const message = `${t('pix.sync.incomplete')}\n${formatApiError(t, error)}`;
            dispatch(showRecordNotice(transfer, error.kind === 'rejected' ? 'error' : 'warning', message));
        }
    };
}

/** "Sync with bank". It sends nothing during the transfer's cooldown or while its previous sync is in flight. */
export function syncPixTransfer(transfer: PixTransfer): AppThunk<Promise<void>> {
    return async (dispatch, getState, { services: { clock }, getNextSequence }) => {
        function updateSync(phase: 'sending' | 'settled', startTime: number, cooldownMs = PIX_SYNC_COOLDOWN_MS) {
            const sync = { phase, cooldownMs, cooldownEndTime: startTime + cooldownMs };
            dispatch(setPixSync({ recordKey: getRecordKey(transfer), sync }));
        }

        const sentAt = clock.getTime();
        const lastSync = selectPixSync(getState(), transfer);
        const isThrottled =
            lastSync && (lastSync.phase === 'sending' || isCooldownActive(lastSync, lastSync.cooldownEndTime - sentAt));
        if (isThrottled || !selectIsConnected(getState()) || !selectCanSync(getState(), transfer)) {
            return;
        }

        updateSync('sending', sentAt);
        const { data, error } = await dispatch(sendAuthenticated((connection) => postPixSync(connection, transfer)));
        if (error && 'status' in error && error.retryAfterSeconds) {
            updateSync('settled', clock.getTime(), Math.max(error.retryAfterSeconds * 1000, PIX_SYNC_COOLDOWN_MS));
        } else {
            updateSync('settled', sentAt);
        }
        if (error) {
            return dispatch(reportSyncError(transfer, error));
        }

        // A slow response must not replace a final status that a read has shown meanwhile.
        if (!hasSyncableStatus(data) || hasSyncableStatus(selectLatestRecord(getState(), transfer))) {
            dispatch(trackRecords({ records: [data], sequence: getNextSequence(), readAt: clock.getTime() }));
        }
        dispatch(reportSyncResult(transfer, selectLatestRecord(getState(), transfer)));
    };
}
