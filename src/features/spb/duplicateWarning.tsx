import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { SpbTransfer } from '@/api/schemas';
import { Callout } from '@/components/feedback/callout';
import { ProgressLabel } from '@/components/feedback/progressLabel';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useGetAllRecordsQuery } from '@/redux/records/recordQueries';
import { findDuplicate, getDuplicateRange } from './duplicates';

export function useDuplicateMessage() {
    const { t } = useTranslation();
    const { formatDate } = useDateFormat();
    return ({ date, status }: SpbTransfer) =>
        t(status === 'sent' || status === 'completed' ? 'spb.duplicate.sent' : 'spb.duplicate.notSent', {
            date: formatDate(date, 'dayMonth'),
            status: t(`statuses.spb.${status}`).toLowerCase()
        });
}

export function DuplicateCheckStatus({ hasFailed }: { hasFailed: boolean }) {
    const { t } = useTranslation();
    return hasFailed ? (
        <Callout tone="info" message={t('spb.duplicate.failed')} />
    ) : (
        <ProgressLabel label={t('spb.duplicate.checking')} />
    );
}

/** Warns of a possible duplicate and never blocks. With `showsProgress` it also says when the check has not finished. */
export function DuplicateWarning({ transfer, showsProgress }: { transfer: SpbTransfer; showsProgress?: boolean }) {
    const { t } = useTranslation();
    const describeDuplicate = useDuplicateMessage();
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
        return <Callout tone="warning" title={t('spb.duplicate.title')} message={describeDuplicate(duplicate)} />;
    }
    return showsProgress && !currentData && <DuplicateCheckStatus hasFailed={isError} />;
}
