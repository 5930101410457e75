import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { SpbTransfer } from '@/api/schemas';
import { RecordCard } from '@/features/common/list/recordCard';
import type { RecordRowProps } from '@/features/common/list/recordListContent';
import { useLatestRecord } from '@/hooks/useLatestRecord';
import { selectCheckboxState, toggleSelection } from '@/redux/batch/selectionSlice';
import { selectActionAvailability } from '@/redux/financialActions/actionAvailability';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { joinDetails } from '@/util/text';
import { formatBank, formatBankAccount } from './bankNames';

export const SpbTransferCard = memo(function SpbTransferCard({ record, onOpen }: RecordRowProps<SpbTransfer>) {
    const { t } = useTranslation();
    const transfer = useLatestRecord(record);
    const dispatch = useAppDispatch();
    const checkboxState = useAppSelector((state) => selectCheckboxState(state, transfer));
    const isApprovable = useAppSelector((state) => selectActionAvailability(state, transfer) === 'available');
    const toggleTransfer = () => dispatch(toggleSelection(transfer));
    const { bankCode, branch, account, purpose } = transfer;

    return (
        <RecordCard
            record={transfer}
            details={
                checkboxState
                    ? formatBankAccount(transfer)
                    : joinDetails(
                          formatBank(bankCode),
                          t('spb.branchNumber', { branch }),
                          t('spb.accountNumber', { account })
                      )
            }
            note={purpose}
            selection={checkboxState}
            onPress={checkboxState ? toggleTransfer : () => onOpen(transfer)}
            onLongPress={isApprovable ? toggleTransfer : undefined}
        />
    );
});
