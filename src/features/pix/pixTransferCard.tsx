import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { PixTransfer } from '@/api/schemas';
import { RecordCard } from '@/features/common/list/recordCard';
import type { RecordRowProps } from '@/features/common/list/recordListContent';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useLatestRecord } from '@/hooks/useLatestRecord';
import { joinDetails } from '@/util/text';
import { formatPixKey } from './pixKey';

export const PixTransferCard = memo(function PixTransferCard({ record, onOpen }: RecordRowProps<PixTransfer>) {
    const { t } = useTranslation();
    const { formatTimestamp } = useDateFormat();
    const transfer = useLatestRecord(record);
    const { type, text, listText = text } = formatPixKey(transfer.pixKey);
    const syncTime = transfer.lastSyncAt && formatTimestamp(transfer.lastSyncAt).replaceAll(' ', '\u00A0');
    return (
        <RecordCard
            record={transfer}
            details={joinDetails(type && t(`pix.keyTypes.${type}`), listText)}
            note={syncTime ? t('pix.syncedAt', { time: syncTime }) : undefined}
            onPress={() => onOpen(transfer)}
        />
    );
});
