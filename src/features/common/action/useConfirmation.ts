import { useCallback, useState } from 'react';

import { getRecordLocator, hasActionableStatus, type FinancialRecord } from '@/api/records';
import { hasSameTerms } from '@/api/recordTerms';
import { refetchRecord } from '@/redux/records/recordRefetch';
import { useFreshRead, type FailedRead } from './useFreshRead';

/** Only `ready` can be confirmed. */
export type Confirmation =
    | FailedRead
    | { status: 'loading' | 'notFound' | 'statusChanged' | 'ready' }
    | { status: 'termsChanged'; previousRecord: FinancialRecord; acceptChanges: () => void };

/** Refetches `record`, the tracked version, when the sheet opens, and compares it with what the user had seen. */
export function useConfirmation(record: FinancialRecord): Confirmation {
    const [locator] = useState(getRecordLocator(record));
    const [reviewedRecord, setReviewedRecord] = useState(record);
    const read = useFreshRead(useCallback(() => refetchRecord(locator), [locator]));

    if (read.status !== 'ready') {
        return read;
    }
    if (read.data === null) {
        return { status: 'notFound' };
    }
    if (!hasActionableStatus(record)) {
        return { status: 'statusChanged' };
    }
    if (!hasSameTerms(record, reviewedRecord)) {
        return {
            status: 'termsChanged',
            previousRecord: reviewedRecord,
            acceptChanges: () => setReviewedRecord(record)
        };
    }
    return { status: 'ready' };
}
