import { useTranslation } from 'react-i18next';

import type { SpbTransfer } from '@/api/schemas';
import { Callout } from '@/components/feedback/callout';
import { SheetButtons } from '@/components/sheet/sheetButtons';
import { SheetContent } from '@/components/sheet/sheetContent';
import { FailedReadMessage } from '@/features/common/action/failedReadMessage';
import { DuplicateCheckStatus, useDuplicateMessage } from '@/features/spb/duplicateWarning';
import { useDateFormat } from '@/hooks/useDateFormat';
import { BatchRow, BatchRowList } from './batchRows';
import { BatchTotal } from './batchTotal';
import { useBatchReview } from './useBatchReview';

interface BatchReviewProps {
    companyId: string;
    selection: SpbTransfer[];
    isBusy: boolean;
    onConfirm: (transfers: SpbTransfer[]) => void;
    onBack: () => void;
}

export function BatchReview({ companyId, selection, isBusy, onConfirm, onBack }: BatchReviewProps) {
    const { t } = useTranslation();
    const { formatTimestamp } = useDateFormat();
    const describeDuplicate = useDuplicateMessage();
    const { selectionRead, duplicateCheck, items } = useBatchReview(companyId, selection);
    const excludedItems = items.filter(({ exclusionReason }) => exclusionReason);
    const includedItems = items.filter(({ exclusionReason }) => !exclusionReason);
    const duplicateCount = includedItems.filter(({ duplicate }) => duplicate).length;
    const rows = includedItems.map(({ transfer, duplicate, earlierAttemptTime }) => {
        const warnings = [
            duplicate && `${t('spb.duplicate.title')} ${describeDuplicate(duplicate)}`,
            earlierAttemptTime && t('actions.earlierAttempt', { time: formatTimestamp(earlierAttemptTime) })
        ];
        return { transfer, note: warnings.filter(Boolean).join(' ') || undefined };
    });
    const transfers = includedItems.map(({ transfer }) => transfer);

    return (
        <SheetContent
            title={transfers.length > 0 ? t('batch.confirmTitle', { count: transfers.length }) : t('batch.title')}
            footer={
                <>
                    {(selectionRead.status === 'offline' || selectionRead.status === 'failed') && (
                        <FailedReadMessage read={selectionRead} />
                    )}

                    <SheetButtons
                        label={t('spb.confirm')}
                        isBusy={isBusy}
                        isLoading={selectionRead.status === 'loading'}
                        isDisabled={selectionRead.status !== 'ready' || transfers.length === 0}
                        onPress={() => onConfirm(transfers)}
                        onBack={onBack}
                    />
                </>
            }
        >
            <BatchTotal companyId={companyId} transfers={transfers} />
            {excludedItems.length > 0 && (
                <Callout tone="warning" message={t('batch.excluded', { count: excludedItems.length })} />
            )}
            {duplicateCount > 0 && (
                <Callout tone="warning" message={t('batch.duplicates', { count: duplicateCount })} />
            )}
            {duplicateCheck.status !== 'ready' && (
                <DuplicateCheckStatus hasFailed={duplicateCheck.status !== 'loading'} />
            )}
            <BatchRowList>
                {excludedItems.map(({ transfer, exclusionReason }) => (
                    <BatchRow
                        key={transfer.id}
                        transfer={transfer}
                        badge={{ label: t('batch.excludedBadge'), color: 'warning', icon: 'ban' }}
                        note={exclusionReason}
                    />
                ))}
                {[...rows.filter(({ note }) => note), ...rows.filter(({ note }) => !note)].map((row) => (
                    <BatchRow key={row.transfer.id} {...row} />
                ))}
            </BatchRowList>
        </SheetContent>
    );
}
