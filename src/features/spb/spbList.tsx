import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SpbTransfer } from '@/api/schemas';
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
import { SpbTransferCard } from './spbTransferCard';

function getSearchText({ beneficiaryName, purpose }: SpbTransfer): string {
    return `${beneficiaryName} ${purpose}`;
}

export function SpbList() {
    const { t } = useTranslation();
    const periodSheet = useSheet();
    const [searchText, setSearchText] = useState('');
    const list = useRecordSearch(useRecordList('spb', { hideClosed: true }), searchText, getSearchText);
    const { companyId, filters } = list.query;

    return (
        <>
            <Screen>
                <Header title={t('spb.title')} trailing={<CompanySwitchButton companyId={companyId} />}>
                    <ListFilterBar
                        list={list}
                        onOpenPeriod={periodSheet.open}
                        searchLabel={t('spb.searchLabel')}
                        searchText={searchText}
                        onChangeSearchText={setSearchText}
                    />
                    <SwitchRow
                        label={t('spb.hideClosed')}
                        value={filters.hideClosed === true}
                        isDisabled={!list.canChangeFilters}
                        onValueChange={(hideClosed) => list.setOptions({ hideClosed })}
                    />
                </Header>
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
            </Screen>
            {periodSheet.isMounted && <PeriodSheet controller={periodSheet} range={filters} onApply={list.setPeriod} />}
        </>
    );
}
