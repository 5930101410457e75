import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { getRecipientDetails, hasSameRecipient, type FinancialRecord } from '@/api/records';
import { Callout } from '@/components/feedback/callout';
import { getStatusLabel } from '@/redux/financialActions/actionNotices';
import { formatAmount } from '@/util/amount';
import { joinDetails } from '@/util/text';
import { FailedReadMessage } from './failedReadMessage';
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
                    message={describePreviousTerms(t, record, confirmation.previousRecord)}
                    action={{ label: t('actions.acceptChanges'), onPress: confirmation.acceptChanges }}
                />
            );
    }
}
