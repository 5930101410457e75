import { useTranslation } from 'react-i18next';

import type { FinancialRecord } from '@/api/records';
import { Callout } from '@/components/feedback/callout';
import { useDateFormat } from '@/hooks/useDateFormat';
import { selectEarlierAttemptTime } from '@/redux/financialActions/unconfirmedActionsSlice';
import { useAppSelector } from '@/redux/hooks';

export function EarlierAttemptWarning({ record }: { record: FinancialRecord }) {
    const { t } = useTranslation();
    const { formatTimestamp } = useDateFormat();
    const sentAt = useAppSelector((state) => selectEarlierAttemptTime(state, record));
    return (
        sentAt !== undefined && (
            <Callout tone="warning" message={t('actions.earlierAttempt', { time: formatTimestamp(sentAt) })} />
        )
    );
}
