import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { describeApiError } from '@/api/errorMessages';
import { getRecipientDetails, hasSameRecipient, type FinancialRecord } from '@/api/records';
import { Callout } from '@/components/feedback/callout';
import { ProgressLabel } from '@/components/feedback/progressLabel';
import { getStatusLabel } from '@/redux/financialActions/actionNotices';
import { formatAmount } from '@/util/amount';
import { joinDetails } from '@/util/text';
import type { Confirmation } from './useConfirmation';

export function describePreviousTerms(t: TFunction, record: FinancialRecord, previousRecord: FinancialRecord): string {
    const sentences = [];
    if (record.amountCents !== previousRecord.amountCents) {
        sentences.push(t('actions.previousAmount', { amount: formatAmount(previousRecord.amountCents) }));
    }
    if (!hasSameRecipient(record, previousRecord)) {
        sentences.push(
            t('actions.previousRecipient', { recipient: joinDetails(...getRecipientDetails(previousRecord)) })
        );
    }
    return sentences.join(' ');
}

/** Says why the action cannot be confirmed yet. */
export function ConfirmationMessage({ confirmation, record }: { confirmation: Confirmation; record: FinancialRecord }) {
    const { t } = useTranslation();
    switch (confirmation.status) {
        case 'ready':
            return null;
        case 'loading':
            return <ProgressLabel label={t('actions.checkingRecord')} />;
        case 'offline':
            return <Callout tone="warning" icon="wifiOff" message={t('actions.offline')} />;
        case 'notFound':
            return <Callout tone="warning" message={t('actions.recordNotFound')} />;
        case 'statusChanged':
            return (
                <Callout tone="warning" message={t('actions.statusChanged', { status: getStatusLabel(t, record) })} />
            );
        case 'failed':
            return (
                <Callout
                    tone="error"
                    {...describeApiError(t, confirmation.error)}
                    action={{ label: t('common.tryAgain'), onPress: confirmation.retry }}
                />
            );
        case 'termsChanged':
            return (
                <Callout
                    tone="warning"
                    title={t('actions.termsChanged')}
                    message={describePreviousTerms(t, record, confirmation.previousRecord)}
                    action={{ label: t('actions.acceptChanges'), onPress: confirmation.acceptChanges }}
                />
            );
    }
}
