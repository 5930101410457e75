import { REJECTION_CODES } from '@/api/apiError';
import { formatApiError } from '@/api/errorMessages';
import { postSpbApproval } from '@/api/recordEndpoints';
import type { SpbTransfer } from '@/api/schemas';
import { showRecordNotice } from '@/redux/financialActions/actionNotices';
import { getResultType, getStatusLabel } from '@/redux/financialActions/recordStatus';
import { sendFinancialAction } from '@/redux/financialActions/sendFinancialAction';
import { selectUnconfirmedEntry } from '@/redux/financialActions/unconfirmedActionsSlice';
import { showNotice } from '@/redux/notices/noticesSlice';
import { refreshRecordLists } from '@/redux/records/listRefresh';
import { refetchRecords } from '@/redux/records/recordRefetch';
import { createSessionClient } from '@/redux/session/sessionClient';
import type { AppThunk } from '@/redux/types';

export interface BatchResult {
    transfer: SpbTransfer;
    status: 'approved' | 'alreadyApproved' | 'rejected' | 'unconfirmed' | 'notSent';
    /** Why the transfer was rejected or not sent. */
    reason?: string;
}

interface BatchOptions {
    /** Stops the batch after the request in flight. */
    signal: Pick<AbortSignal, 'aborted'>;
    onProgress: (finishedCount: number) => void;
}

const STATUS_BY_RESULT_TYPE = { success: 'approved', warning: 'unconfirmed', error: 'rejected' } as const;

function approveTransfer(transfer: SpbTransfer): AppThunk<Promise<BatchResult>> {
    return async (dispatch, _getState, { i18n: { t } }) => {
        const outcome = await dispatch(sendFinancialAction(transfer, postSpbApproval));
        switch (outcome.kind) {
            case 'accepted': {
                const status = STATUS_BY_RESULT_TYPE[getResultType(outcome.record)];
                const reason = t('batch.currentStatus', { status: getStatusLabel(t, outcome.record) });
                return status === 'approved' ? { transfer, status } : { transfer, status, reason };
            }
            case 'rejected':
                if (outcome.rejection.code === REJECTION_CODES.alreadyApproved) {
                    return { transfer, status: 'alreadyApproved' };
                }
                return {
                    transfer,
                    status: outcome.mayBeApplied ? 'unconfirmed' : 'rejected',
                    reason: formatApiError(t, outcome.rejection)
                };
            case 'unconfirmed':
                return { transfer, status: 'unconfirmed' };
            case 'sessionExpired':
                return { transfer, status: 'notSent' };
            case 'notSent':
                return {
                    transfer,
                    status: 'notSent',
                    reason: outcome.reason === 'locked' ? undefined : t(`actions.notSent.${outcome.reason}`)
                };
        }
    };
}

function sendApprovals(
    transfers: SpbTransfer[],
    { signal, onProgress }: BatchOptions
): AppThunk<Promise<BatchResult[]>> {
    return async (dispatch, getState, { services }) => {
        // A company switch, even there and back, replaces this object, and so does the end of the session.
        const { session } = getState();
        let isInterrupted = false;
        const unsubscribeNetwork = services.network.subscribe((isConnected) => (isInterrupted ||= !isConnected));
        const unsubscribeLifecycle = services.lifecycle.subscribe(
            (status) => (isInterrupted ||= status === 'background')
        );

        const results: BatchResult[] = [];
        for (const transfer of transfers) {
            if (isInterrupted || signal.aborted || getState().session !== session) {
                results.push({ transfer, status: 'notSent' });
                continue;
            }
            const result = await dispatch(approveTransfer(transfer));
            isInterrupted ||= result.status === 'unconfirmed';
            results.push(result);
            onProgress(results.length);
        }
        unsubscribeNetwork();
        unsubscribeLifecycle();
        return results;
    };
}

/** Approves one company's transfers one at a time. Once stopped or interrupted, a batch never resumes. */
export function approveBatch(transfers: SpbTransfer[], options: BatchOptions): AppThunk<Promise<BatchResult[]>> {
    return async (dispatch, getState, { i18n: { t } }) => {
        // A running batch always holds one transfer's lock. A second tap must not send the others beside it.
        if (transfers.some((transfer) => selectUnconfirmedEntry(getState(), transfer)?.phase === 'sending')) {
            return transfers.map((transfer) => ({ transfer, status: 'notSent' }));
        }
        const client = dispatch(createSessionClient());
        const results = await dispatch(sendApprovals(transfers, options));

        const approvedCount = results.filter(({ status }) => status === 'approved').length;
        const isComplete = approvedCount === results.length;
        const summary = t(isComplete ? 'batch.allApproved' : 'batch.someApproved', {
            approvedCount,
            count: results.length
        });
        const message = results.some(({ status }) => status === 'unconfirmed')
            ? `${summary}. ${t('batch.hasUnconfirmed')}`
            : summary;
        const batchIdentity = { recordType: 'spb', companyId: transfers[0]?.companyId ?? '', id: '' } as const;

        if (client?.isCurrent()) {
            dispatch(showRecordNotice(batchIdentity, isComplete ? 'success' : 'warning', message));
            dispatch(refreshRecordLists(batchIdentity));
            const outdatedResults = results.filter(({ status }) => status !== 'approved' && status !== 'notSent');
            void dispatch(refetchRecords(outdatedResults.map(({ transfer }) => transfer)));
        } else if (!getState().session) {
            // Login replaced the results, so the notice says how far the batch got. It names no transfer.
            dispatch(showNotice('warning', `${t('errors.sessionExpired.title')}. ${message}`));
        }
        return results;
    };
}
