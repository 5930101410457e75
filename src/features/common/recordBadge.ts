import { useTranslation } from 'react-i18next';

import type { FinancialRecord } from '@/api/records';
import type { BadgeProps } from '@/components/feedback/badge';
import { selectActionAvailability } from '@/redux/financialActions/actionAvailability';
import { getStatusLabel } from '@/redux/financialActions/recordStatus';
import { useAppSelector } from '@/redux/hooks';

export const STATUS_APPEARANCES: Record<FinancialRecord['status'], Omit<BadgeProps, 'label'>> = {
    pending: { color: 'warning', icon: 'clock' },
    approved: { color: 'success', icon: 'check' },
    paid: { color: 'success', icon: 'check' },
    active: { color: 'success', icon: 'check' },
    completed: { color: 'success', icon: 'checkDouble' },
    sent: { color: 'info', icon: 'send' },
    processing: { color: 'info', icon: 'loader' },
    error: { color: 'errorText', icon: 'circleAlert' },
    failed: { color: 'errorText', icon: 'circleAlert' },
    canceled: { color: 'textSecondary', icon: 'ban' },
    unknown: { color: 'textSecondary', icon: 'circleQuestion' }
};

/** The record's status, or "Unconfirmed" while the outcome of an action on it is unknown. */
export function useRecordBadge(record: FinancialRecord): BadgeProps {
    const { t } = useTranslation();
    const isWithheld = useAppSelector((state) => selectActionAvailability(state, record) === 'withheld');
    if (isWithheld) {
        return { label: t('statuses.unconfirmed'), color: 'warning', icon: 'circleQuestion' };
    }
    return { label: getStatusLabel(t, record), ...STATUS_APPEARANCES[record.status] };
}
