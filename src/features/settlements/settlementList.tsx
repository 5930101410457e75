import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/button/chip';
import { Callout } from '@/components/feedback/callout';
import { Header } from '@/components/header/header';
import { Screen } from '@/components/layout/screen';
import { useSheet } from '@/components/sheet/useSheet';
import { layout } from '@/constants/theme';
import { CompanySwitchButton } from '@/features/common/companyLabel';
import { ListFilterBar } from '@/features/common/list/listFilterBar';
import { RecordListContent } from '@/features/common/list/recordListContent';
import { useRecordList } from '@/features/common/list/useRecordList';
import { PeriodSheet } from '@/features/common/period/periodSheet';
import { AccountSheet } from './accountSheet';
import { SettlementCard } from './settlementCard';
import { useSeenAccounts } from './useSeenAccounts';
import { useSettlementSearch } from './useSettlementSearch';

export function SettlementList() {
    const { t } = useTranslation();
    const periodSheet = useSheet();
    const accountSheet = useSheet();
    const list = useRecordList('settlement');
    const search = useSettlementSearch(list);
    const seenAccounts = useSeenAccounts(list.records);
    const { companyId, filters } = list.query;
    const { account, text } = filters;
    const accountLabel = account ?? t('settlements.accountFilter.all');
    const emptyAction = account
        ? { label: t('settlements.accountFilter.clear'), onPress: () => list.setOptions({ account: undefined }) }
        : { label: t('lists.changeDates'), onPress: periodSheet.open };

    return (
        <>
            <Screen>
                <Header title={t('settlements.title')} trailing={<CompanySwitchButton companyId={companyId} />}>
                    <ListFilterBar
                        list={list}
                        onOpenPeriod={periodSheet.open}
                        searchLabel={t('settlements.searchLabel')}
                        searchText={search.fieldText}
                        onChangeSearchText={search.setFieldText}
                    />
                    {/* Outside the filter bar, so that the account stays visible during a search. */}
                    <ChipRow>
                        <Chip
                            icon="bank"
                            hasDropdown
                            label={accountLabel}
                            accessibilityLabel={t('settlements.accountFilter.label', { account: accountLabel })}
                            isDisabled={!list.canChangeFilters}
                            onPress={accountSheet.open}
                        />
                    </ChipRow>
                </Header>
                <RecordListContent
                    list={{ ...list, records: search.records }}
                    RowComponent={SettlementCard}
                    searchText={search.appliedText}
                    header={
                        search.isLimitedByEarlierSearch && (
                            <View style={styles.callout}>
                                <Callout tone="info" message={t('settlements.snapshotSearch', { text })} />
                            </View>
                        )
                    }
                    emptyState={{
                        title: t('settlements.empty'),
                        message: account && t('settlements.accountFilter.applied', { account }),
                        action: list.canChangeFilters ? emptyAction : undefined
                    }}
                />
            </Screen>
            {periodSheet.isMounted && <PeriodSheet controller={periodSheet} range={filters} onApply={list.setPeriod} />}
            {accountSheet.isMounted && (
                <AccountSheet
                    controller={accountSheet}
                    account={account}
                    seenAccounts={seenAccounts}
                    onApply={(selectedAccount) => list.setOptions({ account: selectedAccount })}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    callout: { marginBottom: layout.gap }
});
