import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/button/textButton';
import { SwitchRow } from '@/components/input/switchRow';
import { useSheet } from '@/components/sheet/useSheet';
import { OutsideRangeCallout } from '@/features/common/list/outsideRangeCallout';
import { RecordListLayout } from '@/features/common/list/recordListLayout';
import { useRecordList } from '@/features/common/list/useRecordList';
import { useRecordSearch } from '@/features/common/list/useRecordSearch';
import { usePermission } from '@/hooks/usePermission';
import { setSelection } from '@/redux/batch/selectionSlice';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { BatchSheet } from './batch/batchSheet';
import { SelectionFooter } from './batch/selectionFooter';
import { SelectionHeader } from './batch/selectionHeader';
import { getSpbSearchText } from './spbSearchText';
import { SpbTransferCard } from './spbTransferCard';

export function SpbList() {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const canApprove = usePermission('spb.approve');
    const isSelecting = useAppSelector((state) => state.selection !== null);
    const batchSheet = useSheet();
    const [searchText, setSearchText] = useState('');
    const list = useRecordSearch(useRecordList('spb', { hideClosed: true }), searchText, getSpbSearchText);
    const { companyId, filters } = list.query;
    const { isOffline } = list.status;

    useEffect(() => () => void dispatch(setSelection(null)), [dispatch]);

    const selectionMode = {
        header: <SelectionHeader list={list} searchText={searchText} />,
        footer: <SelectionFooter isOffline={isOffline} onApprove={batchSheet.open} />
    };

    return (
        <>
            <RecordListLayout
                title={t('spb.title')}
                list={list}
                RowComponent={SpbTransferCard}
                searchField={{ label: t('spb.searchLabel'), value: searchText, onChangeText: setSearchText }}
                searchText={searchText}
                filterBarAction={
                    canApprove && (
                        <TextButton
                            label={t('batch.select')}
                            isInHeader
                            isDisabled={isOffline || !list.records?.length}
                            onPress={() => dispatch(setSelection([]))}
                        />
                    )
                }
                mode={isSelecting ? selectionMode : undefined}
                callout={<OutsideRangeCallout list={list} />}
                emptyState={{
                    title: t('lists.noTransfers'),
                    message: filters.hideClosed ? t('spb.closedHidden') : undefined
                }}
            >
                <SwitchRow
                    label={t('spb.hideClosed')}
                    value={filters.hideClosed === true}
                    isDisabled={!list.canChangeFilters}
                    onValueChange={(hideClosed) => list.setOptions({ hideClosed })}
                />
            </RecordListLayout>
            {batchSheet.isMounted && <BatchSheet controller={batchSheet} companyId={companyId} />}
        </>
    );
}
