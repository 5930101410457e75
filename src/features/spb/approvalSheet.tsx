import { useTranslation } from 'react-i18next';

import { postSpbApproval } from '@/api/recordEndpoints';
import type { SpbTransfer } from '@/api/schemas';
import { FieldTable } from '@/components/card/fieldTable';
import { useWindowClass } from '@/components/layout/useWindowClass';
import type { SheetController } from '@/components/sheet/useSheet';
import { LargeAmount } from '@/components/text/largeAmount';
import { ActionConfirmSheet } from '@/features/common/action/actionConfirmSheet';
import { useCompany } from '@/hooks/useCompany';
import { useDateFormat } from '@/hooks/useDateFormat';
import { runFinancialAction } from '@/redux/financialActions/runFinancialAction';
import { useAppDispatch } from '@/redux/hooks';
import { formatTaxId } from '@/util/taxId';
import { formatBankAccount } from './bankNames';
import { DuplicateWarning } from './duplicateWarning';

export function ApprovalSheet({ controller, transfer }: { controller: SheetController; transfer: SpbTransfer }) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { formatDate } = useDateFormat();
    const { isShort } = useWindowClass();
    const company = useCompany(transfer.companyId);
    // On a short screen the receipt scrolls, and a warning below it would be out of sight.
    const duplicateWarning = <DuplicateWarning transfer={transfer} showsProgress />;

    return (
        <ActionConfirmSheet
            controller={controller}
            record={transfer}
            title={t('spb.confirmTitle')}
            confirmLabel={t('spb.confirm')}
            onConfirm={() => dispatch(runFinancialAction(transfer, postSpbApproval))}
        >
            <LargeAmount amountCents={transfer.amountCents} />
            {isShort && duplicateWarning}
            <FieldTable
                isSunken
                fields={[
                    { label: t('actions.to'), value: transfer.beneficiaryName },
                    { label: t('actions.terms.account'), value: formatBankAccount(transfer) },
                    { label: t('actions.from'), value: company.name, caption: formatTaxId(company.taxId) },
                    { label: t('actions.date'), value: formatDate(transfer.date, 'date') }
                ]}
            />
            {!isShort && duplicateWarning}
        </ActionConfirmSheet>
    );
}
