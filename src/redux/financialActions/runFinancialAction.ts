import { isConflict, REJECTION_CODES, type Rejection } from '@/api/apiError';
import { formatApiError } from '@/api/errorMessages';
import { getRecordLocator, type FinancialRecord } from '@/api/records';
import { refreshRecordLists } from '@/redux/records/listRefresh';
import { refetchRecord } from '@/redux/records/recordRefetch';
import { createSessionClient } from '@/redux/session/sessionClient';
import type { AppThunk } from '@/redux/types';
import { reportRecordStatus, showRecordNotice } from './actionNotices';
import { sendFinancialAction, type ActionOutcome, type ActionRequest } from './sendFinancialAction';

function reportRejection(record: FinancialRecord, rejection: Rejection, mayBeApplied: boolean): AppThunk {
    return (dispatch, _getState, { i18n: { t } }) => {
        const isAlreadyApproved = rejection.code === REJECTION_CODES.alreadyApproved;
        const isAlreadyDone = isAlreadyApproved || rejection.code === REJECTION_CODES.alreadyCanceled;
        const type = mayBeApplied || isAlreadyDone ? 'warning' : 'error';
        const message = isAlreadyApproved ? t('actions.alreadyApproved') : formatApiError(t, rejection);
        dispatch(showRecordNotice(record, type, message));
        if (isConflict(rejection)) {
            void dispatch(refetchRecord(getRecordLocator(record)));
            dispatch(refreshRecordLists(record));
        }
    };
}

function reportOutcome(record: FinancialRecord, outcome: ActionOutcome): AppThunk {
    return (dispatch, _getState, { i18n: { t } }) => {
        if (outcome.kind === 'accepted') {
            dispatch(reportRecordStatus(outcome.record, 'response'));
            dispatch(refreshRecordLists(record));
        } else if (outcome.kind === 'rejected') {
            dispatch(reportRejection(record, outcome.rejection, outcome.mayBeApplied));
        } else if (outcome.kind === 'unconfirmed') {
            dispatch(showRecordNotice(record, 'warning', t('actions.outcomeUnknown')));
            void dispatch(refetchRecord(getRecordLocator(record)));
        } else if (outcome.kind === 'notSent' && outcome.reason !== 'locked') {
            dispatch(showRecordNotice(record, 'error', t(`actions.notSent.${outcome.reason}`)));
        }
    };
}

/** Sends one confirmed action, shows its notice and refreshes the record. */
export function runFinancialAction<Item extends FinancialRecord>(
    record: Item,
    request: ActionRequest<Item>
): AppThunk<Promise<ActionOutcome>> {
    return async (dispatch) => {
        const client = dispatch(createSessionClient());
        const outcome = await dispatch(sendFinancialAction(record, request));
        if (client?.isCurrent()) {
            dispatch(reportOutcome(record, outcome));
        }
        return outcome;
    };
}
