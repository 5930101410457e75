import { useTranslation } from 'react-i18next';

import type { SpbTransfer } from '@/api/schemas';
import { Callout } from '@/components/feedback/callout';
import { SheetButtons } from '@/components/sheet/sheetButtons';
import { SheetContent } from '@/components/sheet/sheetContent';
import { FailedReadMessage } from '@/features/common/action/failedReadMessage';
import { DuplicateCheckStatus, useDuplicateMessage } from '@/features/spb/duplicateWarning';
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
    const describeDuplicate = useDuplicateMessage();
    const { refetch, duplicateCheck, items } = useBatchReview(companyId, selection);
    const excludedItems = items.filter(({ exclusionReason }) => exclusionReason);
    const includedItems = items.filter(({ exclusionReason }) => !exclusionReason);
    const duplicateItems = includedItems.filter(({ duplicate }) => duplicate);
    const otherItems = includedItems.filter(({ duplicate }) => !duplicate);
    const transfers = includedItems.map(({ transfer }) => transfer);

    return (
        <SheetContent
            title={transfers.length > 0 ? t('batch.confirmTitle', { count: transfers.length }) : t('batch.title')}
            footer={
                <>
                    {(refetch.status === 'offline' || refetch.status === 'failed') && (
                        <FailedReadMessage read={refetch} />
                    )}

                    <SheetButtons
                        label={t('spb.confirm')}
                        isBusy={isBusy}
                        isLoading={refetch.status === 'loading'}
                        isDisabled={refetch.status !== 'ready' || transfers.length === 0}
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
            {duplicateItems.length > 0 && (
                <Callout tone="warning" message={t('batch.duplicates', { count: duplicateItems.length })} />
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
                {[...duplicateItems, ...otherItems].map(({ transfer, duplicate }) => (
                    <BatchRow
                        key={transfer.id}
                        transfer={transfer}
                        note={duplicate && `${t('spb.duplicate.title')} ${describeDuplicate(duplicate)}`}
                    />
                ))}
            </BatchRowList>
        </SheetContent>
    );
}
