import type { FinancialRecord } from '@/api/records';
import { useAppSelector } from '@/redux/hooks';
import { selectLatestRecord } from '@/redux/records/trackedRecordsSlice';

/** The newest known version of a list's row, such as the response to an action on it. */
export function useLatestRecord<Item extends FinancialRecord>(record: Item): Item {
    return useAppSelector((state) => selectLatestRecord(state, record));
}
