import { useTranslation } from 'react-i18next';

import type { SpbTransfer } from '@/api/schemas';
import { FieldTable } from '@/components/card/fieldTable';
import { useSheet } from '@/components/sheet/useSheet';
import { RecordActionFooter } from '@/features/common/action/recordActionFooter';
import { RecordDetailLayout } from '@/features/common/detail/recordDetailLayout';
import type { RecordDetail } from '@/features/common/detail/useRecordDetail';
import { useActionAvailability } from '@/hooks/useActionAvailability';
import { useCompany } from '@/hooks/useCompany';
import { useDateFormat } from '@/hooks/useDateFormat';
import { ApprovalSheet } from './approvalSheet';
import { formatBank } from './bankNames';
import { DuplicateWarning } from './duplicateWarning';
import { TransferProgress } from './transferProgress';

export function SpbDetail({ detail }: { detail: RecordDetail<SpbTransfer> }) {
    const { t } = useTranslation();
    const { formatDate } = useDateFormat();
    const approvalSheet = useSheet();
    const transfer = detail.record;
    const isWithheld = useActionAvailability(transfer) === 'withheld';
    const company = useCompany(transfer.companyId);

    return (
        <>
            <RecordDetailLayout
                title={t('spb.detailTitle')}
                detail={detail}
                caption={transfer.purpose}
                footer={<RecordActionFooter detail={detail} label={t('spb.approve')} onPress={approvalSheet.open} />}
            >
                {transfer.status === 'pending' && <DuplicateWarning transfer={transfer} />}
                {!isWithheld && <TransferProgress status={transfer.status} />}
                <FieldTable
                    fields={[
                        { label: t('actions.terms.bank'), value: formatBank(transfer.bankCode) },
                        { label: t('actions.terms.branch'), value: transfer.branch },
                        { label: t('actions.terms.account'), value: transfer.account }
                    ]}
                />
                <FieldTable
                    fields={[
                        { label: t('actions.date'), value: formatDate(transfer.date, 'date') },
                        { label: t('actions.payingCompany'), value: company.name },
                        { label: t('spb.createdBy'), value: transfer.createdBy }
                    ]}
                />
            </RecordDetailLayout>
            {approvalSheet.isMounted && <ApprovalSheet controller={approvalSheet} transfer={transfer} />}
        </>
    );
}
