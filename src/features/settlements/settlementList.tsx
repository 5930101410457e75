import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/button/chip';
import { Callout } from '@/components/feedback/callout';
import { useSheet } from '@/components/sheet/useSheet';
import { layout } from '@/constants/theme';
import { RecordListLayout } from '@/features/common/list/recordListLayout';
import { useRecordList } from '@/features/common/list/useRecordList';
import { AccountSheet } from './accountSheet';
import { SettlementCard } from './settlementCard';
import { useSeenAccounts } from './useSeenAccounts';
import { useSettlementSearch } from './useSettlementSearch';

export function SettlementList() {
    const { t } = useTranslation();
    const accountSheet = useSheet();
    const list = useRecordList('settlement');
    const search = useSettlementSearch(list);
    const seenAccounts = useSeenAccounts(list.records);
    const { account, text } = list.query.filters;
    const accountLabel = account ?? t('settlements.accountFilter.all');
    const clearAccountAction = {
        label: t('settlements.accountFilter.clear'),
        onPress: () => list.setOptions({ account: undefined })
    };

    return (
        <>
            <RecordListLayout
                title={t('settlements.title')}
                list={{ ...list, records: search.records }}
                RowComponent={SettlementCard}
                searchField={{
                    label: t('settlements.searchLabel'),
                    value: search.fieldText,
                    onChangeText: search.setFieldText
                }}
                searchText={search.appliedText}
                callout={
                    search.isLimitedByEarlierSearch && (
                        <View style={styles.callout}>
                            <Callout tone="info" message={t('settlements.snapshotSearch', { text })} />
                        </View>
                    )
                }
                emptyState={{
                    title: t('settlements.empty'),
                    message: account && t('settlements.accountFilter.applied', { account }),
                    action: account ? clearAccountAction : undefined
                }}
            >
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
            </RecordListLayout>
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
