import type { Rejection } from '@/api/apiError';
import { formatApiError } from '@/api/errorMessages';
import { getRecordLocator, type FinancialRecord } from '@/api/records';
import { refreshRecordLists } from '@/redux/records/listRefresh';
import { refetchRecord } from '@/redux/records/recordReads';
import { createSessionClient } from '@/redux/session/sessionClient';
import type { AppThunk } from '@/redux/types';
import { reportRecordStatus, showRecordNotice } from './actionNotices';
import { sendFinancialAction, type ActionOutcome, type ActionRequest } from './sendFinancialAction';
import { selectUnconfirmedEntry } from './unconfirmedActionsSlice';

const HTTP_CONFLICT = 409;

function reportRejection(record: FinancialRecord, rejection: Rejection): AppThunk {
    return (dispatch, getState, { i18n: { t } }) => {
        const isConflict = rejection.status === HTTP_CONFLICT;
        // A conflict after an unconfirmed attempt may be caused by that attempt, so it is not shown as a failure.
        const mayBeApplied =
            rejection.code.startsWith('ALREADY_') || (isConflict && !!selectUnconfirmedEntry(getState(), record));
        const message =
            rejection.code === 'ALREADY_APPROVED' ? t('actions.alreadyApproved') : formatApiError(t, rejection);
        dispatch(showRecordNotice(record, mayBeApplied ? 'warning' : 'error', message));
        if (isConflict) {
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
            dispatch(reportRejection(record, outcome.rejection));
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
