import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { SpbTransfer } from '@/api/schemas';
import { Callout } from '@/components/feedback/callout';
import { ProgressLabel } from '@/components/feedback/progressLabel';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useGetAllRecordsQuery } from '@/redux/records/recordQueries';
import { findDuplicate, getDuplicateRange } from './duplicates';

export function DuplicateCallout({ duplicate }: { duplicate: SpbTransfer }) {
    const { t } = useTranslation();
    const { formatDate } = useDateFormat();
    const wasSent = duplicate.status === 'sent' || duplicate.status === 'completed';
    const message = t(wasSent ? 'spb.duplicate.sent' : 'spb.duplicate.notSent', {
        date: formatDate(duplicate.date, 'dayMonth'),
        status: t(`statuses.spb.${duplicate.status}`).toLowerCase()
    });
    return <Callout tone="warning" title={t('spb.duplicate.title')} message={message} />;
}

/** Warns of a possible duplicate and never blocks. With `showsProgress` it also says when the check has not finished. */
export function DuplicateWarning({ transfer, showsProgress }: { transfer: SpbTransfer; showsProgress?: boolean }) {
    const { t } = useTranslation();
    const { currentData, isError } = useGetAllRecordsQuery({
        recordType: 'spb',
        companyId: transfer.companyId,
        filters: getDuplicateRange(transfer)
    });
    const duplicate = useMemo(
        () => currentData && findDuplicate(transfer, currentData.items as SpbTransfer[]),
        [transfer, currentData]
    );

    if (duplicate) {
        return <DuplicateCallout duplicate={duplicate} />;
    }
    if (currentData || !showsProgress) {
        return null;
    }
    return isError ? (
        <Callout tone="info" message={t('spb.duplicate.failed')} />
    ) : (
        <ProgressLabel label={t('spb.duplicate.checking')} />
    );
}
