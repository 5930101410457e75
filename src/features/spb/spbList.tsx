import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/button/textButton';
import { Header } from '@/components/header/header';
import { SwitchRow } from '@/components/input/switchRow';
import { Screen } from '@/components/layout/screen';
import { useSheet } from '@/components/sheet/useSheet';
import { CompanySwitchButton } from '@/features/common/companyLabel';
import { ListFilterBar } from '@/features/common/list/listFilterBar';
import { OutsideRangeCallout } from '@/features/common/list/outsideRangeCallout';
import { RecordListContent } from '@/features/common/list/recordListContent';
import { useRecordList } from '@/features/common/list/useRecordList';
import { useRecordSearch } from '@/features/common/list/useRecordSearch';
import { PeriodSheet } from '@/features/common/period/periodSheet';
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
    const periodSheet = useSheet();
    const batchSheet = useSheet();
    const [searchText, setSearchText] = useState('');
    const list = useRecordSearch(useRecordList('spb', { hideClosed: true }), searchText, getSpbSearchText);
    const { companyId, filters } = list.query;
    const { isOffline } = list.status;

    useEffect(() => () => void dispatch(setSelection(null)), [dispatch]);

    return (
        <>
            <Screen>
                {isSelecting ? (
                    <SelectionHeader list={list} searchText={searchText} />
                ) : (
                    <Header title={t('spb.title')} trailing={<CompanySwitchButton companyId={companyId} />}>
                        <ListFilterBar
                            list={list}
                            onOpenPeriod={periodSheet.open}
                            searchLabel={t('spb.searchLabel')}
                            searchText={searchText}
                            onChangeSearchText={setSearchText}
                            trailing={
                                canApprove && (
                                    <TextButton
                                        label={t('batch.select')}
                                        isDisabled={isOffline || !list.records?.length}
                                        onPress={() => dispatch(setSelection([]))}
                                    />
                                )
                            }
                        />
                        <SwitchRow
                            label={t('spb.hideClosed')}
                            value={filters.hideClosed === true}
                            isDisabled={!list.canChangeFilters}
                            onValueChange={(hideClosed) => list.setOptions({ hideClosed })}
                        />
                    </Header>
                )}
                <RecordListContent
                    list={list}
                    RowComponent={SpbTransferCard}
                    searchText={searchText}
                    header={<OutsideRangeCallout list={list} />}
                    emptyState={{
                        title: t('spb.empty'),
                        message: filters.hideClosed ? t('spb.closedHidden') : undefined,
                        action: list.canChangeFilters
                            ? { label: t('lists.changeDates'), onPress: periodSheet.open }
                            : undefined
                    }}
                />
                {isSelecting && <SelectionFooter isOffline={isOffline} onApprove={batchSheet.open} />}
            </Screen>
            {periodSheet.isMounted && <PeriodSheet controller={periodSheet} range={filters} onApply={list.setPeriod} />}
            {batchSheet.isMounted && <BatchSheet controller={batchSheet} companyId={companyId} />}
        </>
    );
}
