import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { REJECTION_CODES } from '@/api/apiError';
import { hasActionableStatus } from '@/api/records';
import type { Settlement } from '@/api/schemas';
import { FieldTable } from '@/components/card/fieldTable';
import { Callout } from '@/components/feedback/callout';
import { useSheet, type SheetController } from '@/components/sheet/useSheet';
import { LargeAmount } from '@/components/text/largeAmount';
import { ActionConfirmSheet } from '@/features/common/action/actionConfirmSheet';
import { useCompany } from '@/hooks/useCompany';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useAppDispatch } from '@/redux/hooks';
import { cancelSettlement } from '@/redux/settlements/cancelSettlement';
import { formatTaxId } from '@/util/taxId';
import { ReasonSheet } from './reasonSheet';

interface CancellationSheetsProps {
    reasonSheet: SheetController;
    settlement: Settlement;
}

/**
 * The reason, then the confirmation. Keep it mounted, so that the typed text outlives both sheets. Each sheet opens only
 * after the other has unmounted, because a closing sheet dismisses the keyboard.
 */
export function CancellationSheets({ reasonSheet, settlement }: CancellationSheetsProps) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { formatDate } = useDateFormat();
    const company = useCompany(settlement.companyId);
    const confirmSheet = useSheet();
    const [text, setText] = useState('');
    // Separate from `text`, which autocorrection can still change after validation, when the keyboard closes.
    const [reason, setReason] = useState('');
    const shouldOpenOtherSheetRef = useRef(false);

    function continueWithReason(validReason: string) {
        setReason(validReason);
        shouldOpenOtherSheetRef.current = true;
        reasonSheet.close();
    }

    function unmountReasonSheet() {
        reasonSheet.unmount();
        if (shouldOpenOtherSheetRef.current) {
            confirmSheet.open();
        }
    }

    function unmountConfirmSheet() {
        confirmSheet.unmount();
        if (shouldOpenOtherSheetRef.current && hasActionableStatus(settlement)) {
            reasonSheet.open();
        }
        shouldOpenOtherSheetRef.current = false;
    }

    async function sendCancellation() {
        const outcome = await dispatch(cancelSettlement(settlement, reason));
        shouldOpenOtherSheetRef.current =
            outcome.kind === 'rejected' && outcome.rejection.code === REJECTION_CODES.invalidReason;
        return outcome;
    }

    if (reasonSheet.isMounted) {
        return (
            <ReasonSheet
                controller={{ ...reasonSheet, unmount: unmountReasonSheet }}
                text={text}
                onChangeText={setText}
                onContinue={continueWithReason}
            />
        );
    }
    if (!confirmSheet.isMounted) {
        return null;
    }
    return (
        <ActionConfirmSheet
            controller={{ ...confirmSheet, unmount: unmountConfirmSheet }}
            record={settlement}
            title={t('settlements.cancellation.confirmTitle')}
            confirmLabel={t('settlements.cancellation.confirm')}
            isDestructive
            onConfirm={sendCancellation}
        >
            <LargeAmount amountCents={settlement.amountCents} />
            <Callout tone="warning" message={t('settlements.cancellation.warning')} />
            <FieldTable
                isSunken
                fields={[
                    {
                        label: t('settlements.detailTitle'),
                        value: settlement.description,
                        caption: formatDate(settlement.settledAt, 'date')
                    },
                    { label: t('actions.terms.account'), value: settlement.account },
                    { label: t('settlements.company'), value: company.name, caption: formatTaxId(company.taxId) },
                    { label: t('settlements.cancellation.reason'), value: reason }
                ]}
            />
        </ActionConfirmSheet>
    );
}
