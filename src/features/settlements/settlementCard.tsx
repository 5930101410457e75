import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Settlement } from '@/api/schemas';
import { RecordCard } from '@/features/common/list/recordCard';
import type { RecordRowProps } from '@/features/common/list/recordListContent';
import { useLatestRecord } from '@/hooks/useLatestRecord';
import { joinDetails } from '@/util/text';

export const SettlementCard = memo(function SettlementCard({ record, onOpen }: RecordRowProps<Settlement>) {
    const { t } = useTranslation();
    const settlement = useLatestRecord(record);
    const count = settlement.attachments.length;
    return (
        <RecordCard
            record={settlement}
            details={joinDetails(settlement.account, count > 0 ? t('settlements.attachments.count', { count }) : null)}
            note={settlement.scheduleId}
            onPress={() => onOpen(settlement)}
        />
    );
});
