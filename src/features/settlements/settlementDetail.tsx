import { useTranslation } from 'react-i18next';

import type { Settlement } from '@/api/schemas';
import { FieldTable } from '@/components/card/fieldTable';
import { useSheet } from '@/components/sheet/useSheet';
import { RecordActionFooter } from '@/features/common/action/recordActionFooter';
import { CopyButton } from '@/features/common/copyButton';
import { RecordDetailLayout } from '@/features/common/detail/recordDetailLayout';
import type { RecordDetail } from '@/features/common/detail/useRecordDetail';
import { useCompany } from '@/hooks/useCompany';
import { useDateFormat } from '@/hooks/useDateFormat';
import { AttachmentList } from './attachmentList';
import { CancellationSheets } from './cancellationSheets';

export function SettlementDetail({ detail }: { detail: RecordDetail<Settlement> }) {
    const { t } = useTranslation();
    const { formatDate } = useDateFormat();
    const reasonSheet = useSheet();
    const settlement = detail.record;
    const company = useCompany(settlement.companyId);
    const scheduleLabel = t('settlements.linkedSchedule');

    return (
        <>
            <RecordDetailLayout
                title={t('settlements.detailTitle')}
                detail={detail}
                caption={t('settlements.settledOn', { date: formatDate(settlement.settledAt, 'date') })}
                footer={
                    <RecordActionFooter
                        detail={detail}
                        label={t('settlements.cancellation.start')}
                        variant="danger"
                        onPress={reasonSheet.open}
                    />
                }
            >
                <FieldTable
                    fields={[
                        { label: t('actions.terms.account'), value: settlement.account },
                        {
                            label: scheduleLabel,
                            value: settlement.scheduleId,
                            trailing: <CopyButton label={scheduleLabel} text={settlement.scheduleId} />
                        },
                        { label: t('settlements.company'), value: company.name }
                    ]}
                />
                <AttachmentList settlement={settlement} isOffline={detail.status.isOffline} />
            </RecordDetailLayout>
            <CancellationSheets reasonSheet={reasonSheet} settlement={settlement} />
        </>
    );
}
