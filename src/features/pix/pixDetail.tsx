import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PixTransfer } from '@/api/schemas';
import { FieldTable } from '@/components/card/fieldTable';
import { Callout } from '@/components/feedback/callout';
import { useSheet } from '@/components/sheet/useSheet';
import { RecordActionFooter } from '@/features/common/action/recordActionFooter';
import { CopyButton } from '@/features/common/copyButton';
import { RecordDetailLayout } from '@/features/common/detail/recordDetailLayout';
import type { RecordDetail } from '@/features/common/detail/useRecordDetail';
import { useCompany } from '@/hooks/useCompany';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useAppSelector } from '@/redux/hooks';
import { selectCanSync } from '@/redux/pix/syncPixTransfer';
import { PaymentSheet } from './paymentSheet';
import { formatPixKey } from './pixKey';
import { SyncFooter } from './syncFooter';

export function PixDetail({ detail }: { detail: RecordDetail<PixTransfer> }) {
    const { t } = useTranslation();
    const { formatDate } = useDateFormat();
    const paymentSheet = useSheet();
    const [isPinLocked, setIsPinLocked] = useState(false);
    const transfer = detail.record;
    const { pixKey, endToEndId, lastSyncAt, status } = transfer;
    const company = useCompany(transfer.companyId);
    const canSync = useAppSelector((state) => selectCanSync(state, transfer));
    const { type: keyType, text: keyText } = formatPixKey(pixKey);
    const isIdExpected = status === 'pending' || status === 'processing';

    return (
        <>
            <RecordDetailLayout
                title={t('pix.detailTitle')}
                detail={detail}
                caption={formatDate(transfer.date, 'date')}
                footer={
                    canSync ? (
                        <SyncFooter detail={detail} />
                    ) : (
                        <RecordActionFooter detail={detail} label={t('pix.pay')} onPress={paymentSheet.open} />
                    )
                }
            >
                {isPinLocked && (
                    <Callout tone="error" icon="lock" title={t('pix.pin.locked')} message={t('pix.pin.lockedHint')} />
                )}
                <FieldTable
                    fields={[
                        {
                            label: t(keyType ? `pix.keyLabels.${keyType}` : 'actions.terms.pixKey'),
                            value: keyText,
                            trailing: <CopyButton label={t('actions.terms.pixKey')} text={pixKey} />
                        },
                        {
                            label: t('pix.endToEndId'),
                            value: endToEndId || t(isIdExpected ? 'pix.notIssuedYet' : 'pix.notAvailable'),
                            emphasis: endToEndId ? undefined : 'muted',
                            trailing: endToEndId ? <CopyButton label={t('pix.endToEndId')} text={endToEndId} /> : null
                        },
                        {
                            label: t('pix.lastSync'),
                            value: lastSyncAt ? formatDate(lastSyncAt, 'dateTime') : t('pix.neverSynced'),
                            emphasis: lastSyncAt ? undefined : 'muted'
                        },
                        { label: t('actions.payingCompany'), value: company.name }
                    ]}
                />
            </RecordDetailLayout>
            {paymentSheet.isMounted && (
                <PaymentSheet controller={paymentSheet} transfer={transfer} onAttempt={setIsPinLocked} />
            )}
        </>
    );
}
