import { hasActionableStatus, type FinancialRecord } from '@/api/records';
import { ACTION_PERMISSIONS } from '@/constants/permissions';
import { selectLatestRecord } from '@/redux/records/trackedRecordsSlice';
import { selectCompanyId, selectHasPermission } from '@/redux/session/sessionSlice';
import type { RootState } from '@/redux/types';
import { selectUnconfirmedEntry } from './unconfirmedActionsSlice';

/**
 * What a screen may offer for a record's financial action.
 * `withheld`: the outcome of an earlier request is unknown. `none`: no permission, or the status allows no action.
 */
type ActionAvailability = 'available' | 'sending' | 'withheld' | 'none';

export function selectActionAvailability(state: RootState, record: FinancialRecord): ActionAvailability {
    const phase = selectUnconfirmedEntry(state, record)?.phase;
    if (phase === 'unconfirmed' || phase === 'notFound') {
        return 'withheld';
    }
    const isAllowed =
        selectHasPermission(state, ACTION_PERMISSIONS[record.recordType]) &&
        record.companyId === selectCompanyId(state) &&
        hasActionableStatus(selectLatestRecord(state, record));
    if (!isAllowed) {
        return 'none';
    }
    return phase === 'sending' ? 'sending' : 'available';
}
