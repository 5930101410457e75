import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { SpbTransfer } from '@/api/schemas';
import { RecordCard } from '@/features/common/list/recordCard';
import type { RecordRowProps } from '@/features/common/list/recordListContent';
import { useLatestRecord } from '@/hooks/useLatestRecord';
import { joinDetails } from '@/util/text';
import { formatBank } from './bankNames';

export const SpbTransferCard = memo(function SpbTransferCard({ record, onOpen }: RecordRowProps<SpbTransfer>) {
    const { t } = useTranslation();
    const transfer = useLatestRecord(record);
    const { bankCode, branch, account, purpose } = transfer;
    return (
        <RecordCard
            record={transfer}
            details={joinDetails(
                formatBank(bankCode),
                t('spb.branchNumber', { branch }),
                t('spb.accountNumber', { account })
            )}
            note={purpose}
            onPress={() => onOpen(transfer)}
        />
    );
});
