import { useTranslation } from 'react-i18next';

import type { FinancialRecord } from '@/api/records';
import { Callout } from '@/components/feedback/callout';
import { getStatusLabel } from '@/redux/financialActions/recordStatus';
import { FailedReadMessage } from './failedReadMessage';
import { describeTermChanges } from './termChanges';
import type { Confirmation } from './useConfirmation';

/** Says why the action cannot be confirmed yet. */
export function ConfirmationMessage({ confirmation, record }: { confirmation: Confirmation; record: FinancialRecord }) {
    const { t } = useTranslation();
    switch (confirmation.status) {
        case 'ready':
        case 'loading':
            return null;
        case 'offline':
        case 'failed':
            return <FailedReadMessage read={confirmation} />;
        case 'notFound':
            return <Callout tone="warning" message={t('actions.recordNotFound')} />;
        case 'statusChanged':
            return (
                <Callout tone="warning" message={t('actions.statusChanged', { status: getStatusLabel(t, record) })} />
            );
        case 'termsChanged':
            return (
                <Callout
                    tone="warning"
                    title={t('actions.termsChanged')}
                    message={describeTermChanges(t, confirmation.previousRecord, record)}
                    action={{ label: t('actions.acceptChanges'), onPress: confirmation.acceptChanges }}
                />
            );
    }
}
