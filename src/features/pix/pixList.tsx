import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PixTransfer } from '@/api/schemas';
import { Header } from '@/components/header/header';
import { Screen } from '@/components/layout/screen';
import { useSheet } from '@/components/sheet/useSheet';
import { CompanySwitchButton } from '@/features/common/companyLabel';
import { ListFilterBar } from '@/features/common/list/listFilterBar';
import { OutsideRangeCallout } from '@/features/common/list/outsideRangeCallout';
import { RecordListContent } from '@/features/common/list/recordListContent';
import { useRecordList } from '@/features/common/list/useRecordList';
import { useRecordSearch } from '@/features/common/list/useRecordSearch';
import { PeriodSheet } from '@/features/common/period/periodSheet';
import { formatPixKey } from './pixKey';
import { PixTransferCard } from './pixTransferCard';
import { StatusChips } from './statusChips';

/** The key is found with and without its punctuation. */
function getSearchText({ receiverName, pixKey, endToEndId }: PixTransfer): string {
    const { text } = formatPixKey(pixKey);
    const nationalPhone = text.replace(/^\+55 (\d\d)/, '($1)');
    return [receiverName, pixKey, text, nationalPhone, text.replace(/[^\w+]/g, ''), endToEndId].join(' ');
}

export function PixList() {
    const { t } = useTranslation();
    const periodSheet = useSheet();
    const [searchText, setSearchText] = useState('');
    const list = useRecordSearch(useRecordList('pix'), searchText, getSearchText);
    const { companyId, filters } = list.query;
    const { status } = filters;

    return (
        <>
            <Screen>
                <Header title={t('pix.title')} trailing={<CompanySwitchButton companyId={companyId} />}>
                    <ListFilterBar
                        list={list}
                        onOpenPeriod={periodSheet.open}
                        searchLabel={t('pix.searchLabel')}
                        searchText={searchText}
                        onChangeSearchText={setSearchText}
                    />
                    <StatusChips list={list} />
                </Header>
                <RecordListContent
                    list={list}
                    RowComponent={PixTransferCard}
                    searchText={searchText}
                    header={(!status || status === 'pending') && <OutsideRangeCallout list={list} />}
                    emptyState={{
                        title: t('spb.empty'),
                        message: status && t('pix.otherStatusesHidden', { status: t(`statuses.pix.${status}`) }),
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
