import { getRecordKey, getRecordName, type FinancialRecord, type RecordIdentity } from '@/api/records';
import type { NoticeType } from '@/constants/notices';
import { showNotice } from '@/redux/notices/noticesSlice';
import { selectCompany, selectCompanyId } from '@/redux/session/sessionSlice';
import type { AppThunk } from '@/redux/types';
import { formatAmount } from '@/util/amount';
import { getResultType, getStatusLabel } from './recordStatus';

/** Names the record's company when it is not the selected one. */
export function showRecordNotice(record: RecordIdentity, type: NoticeType, message: string): AppThunk {
    return (dispatch, getState) => {
        const isSelected = record.companyId === selectCompanyId(getState());
        const companyName = selectCompany(getState(), record.companyId)?.name;
        dispatch(showNotice(type, isSelected ? message : `${companyName}: ${message}`, getRecordKey(record)));
    };
}

/** Only the `response` to the user's own request is worded as their action. After a `read`, someone else may have acted. */
type StatusSource = 'response' | 'read';

function getStatusMessageKey(record: FinancialRecord, source: StatusSource) {
    if (record.status === 'unknown') {
        return 'actions.unknownStatus';
    }
    if (record.status === 'error' || record.status === 'failed') {
        return `actions.${record.recordType}.failed` as const;
    }
    const isOwnSuccess = source === 'response' && getResultType(record) === 'success';
    return `actions.${record.recordType}.${isOwnSuccess ? 'succeeded' : 'currentStatus'}` as const;
}

export function reportRecordStatus(record: FinancialRecord, source: StatusSource): AppThunk {
    return (dispatch, _getState, { i18n: { t } }) => {
        const message = t(getStatusMessageKey(record, source), {
            amount: formatAmount(record.amountCents),
            name: getRecordName(record),
            status: getStatusLabel(t, record).toLowerCase()
        });
        dispatch(showRecordNotice(record, getResultType(record), message));
    };
}
