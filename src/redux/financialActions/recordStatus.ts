import type { TFunction } from 'i18next';

import type { FinancialRecord } from '@/api/records';
import type { NoticeType } from '@/constants/notices';

export function getStatusLabel(t: TFunction, record: FinancialRecord): string {
    switch (record.recordType) {
        case 'spb':
            return t(`statuses.spb.${record.status}`);
        case 'pix':
            return t(`statuses.pix.${record.status}`);
        case 'settlement':
            return t(`statuses.settlement.${record.status}`);
    }
}

/** `success` only when the status shows that the record's financial action took effect. */
export function getResultType({ recordType, status }: FinancialRecord): NoticeType {
    const successStatuses = { spb: ['approved', 'sent', 'completed'], pix: ['paid'], settlement: ['canceled'] };
    if (successStatuses[recordType].includes(status)) {
        return 'success';
    }
    return status === 'error' || status === 'failed' ? 'error' : 'warning';
}
