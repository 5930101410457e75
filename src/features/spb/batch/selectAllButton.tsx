import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { formatApiError } from '@/api/errorMessages';
import type { SpbTransfer } from '@/api/schemas';
import { TextButton } from '@/components/button/textButton';
import { MAX_BATCH_SIZE } from '@/constants/limits';
import { filterRecords } from '@/features/common/list/filterRecords';
import type { RecordList } from '@/features/common/list/useRecordList';
import { getSpbSearchText } from '@/features/spb/spbSearchText';
import { selectApprovableTransfers, setSelection } from '@/redux/batch/selectionSlice';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { showNotice } from '@/redux/notices/noticesSlice';
import { useGetAllRecordsQuery } from '@/redux/records/recordQueries';
import { getReadError } from '@/redux/serverApi';

export interface SelectAllButtonProps {
    list: RecordList<'spb'>;
    searchText: string;
}

/** Covers every pending transfer under the list's filters, so it waits for the pages that are not loaded yet. */
export function SelectAllButton({ list, searchText }: SelectAllButtonProps) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const isListComplete = list.pagination.status === 'none';
    const allRecordsQuery = useGetAllRecordsQuery(list.query, {
        skip: isListComplete,
        refetchOnMountOrArgChange: true
    });
    const allTransfers = isListComplete
        ? list.records
        : (allRecordsQuery.currentData?.items as SpbTransfer[] | undefined);
    const matches = useMemo(
        () => filterRecords(allTransfers ?? [], searchText, getSpbSearchText),
        [allTransfers, searchText]
    );
    const transfers = useAppSelector(
        (state) => selectApprovableTransfers(state, matches, MAX_BATCH_SIZE + 1),
        shallowEqual
    );

    if (allTransfers) {
        const selection = transfers.slice(0, MAX_BATCH_SIZE);
        const label = t(transfers.length > MAX_BATCH_SIZE ? 'batch.selectFirst' : 'batch.selectAllCount', {
            count: selection.length
        });
        return (
            <TextButton
                label={label}
                isInHeader
                isDisabled={selection.length === 0}
                onPress={() => dispatch(setSelection(selection))}
            />
        );
    }

    const error = allRecordsQuery.isFetching ? undefined : getReadError(allRecordsQuery.error);
    function retryRead() {
        if (error) {
            dispatch(showNotice('warning', formatApiError(t, error)));
            void allRecordsQuery.refetch();
        }
    }
    return <TextButton label={t('batch.selectAll')} isInHeader isDisabled={!error} onPress={retryRead} />;
}
