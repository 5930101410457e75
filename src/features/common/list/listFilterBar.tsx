import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/button/chip';
import { SearchField } from '@/components/input/searchField';
import { useWindowClass } from '@/components/layout/useWindowClass';
import { layout } from '@/constants/theme';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { RecordList } from './useRecordList';

export interface ListSearchField {
    label: string;
    value: string;
    onChangeText: (text: string) => void;
}

interface ListFilterBarProps {
    list: Pick<RecordList, 'query' | 'canChangeFilters'>;
    onOpenPeriod: () => void;
    searchField: ListSearchField;
    /** Stays at the end of the bar while the search field is open too. */
    trailing?: ReactNode;
}

/** The period and search chips. The search field takes their place while it is open. */
export function ListFilterBar({ list, onOpenPeriod, searchField, trailing }: ListFilterBarProps) {
    const { t } = useTranslation();
    const { formatRange } = useDateFormat();
    const isCompact = useWindowClass().isNarrow && !!trailing;
    const [isSearchOpen, setIsSearchOpen] = useState(false);
    const range = formatRange(list.query.filters);

    /** A field that mounted with text must stay open when the user deletes it. */
    function changeSearchText(text: string) {
        setIsSearchOpen(true);
        searchField.onChangeText(text);
    }

    if (isSearchOpen || searchField.value !== '') {
        return (
            <View style={styles.searchRow}>
                <View style={styles.fill}>
                    <SearchField
                        {...searchField}
                        onChangeText={changeSearchText}
                        onClose={isSearchOpen ? () => setIsSearchOpen(false) : undefined}
                    />
                </View>
                {trailing}
            </View>
        );
    }
    return (
        <View style={styles.chipRow}>
            <Chip
                icon={isCompact ? undefined : 'calendar'}
                hasDropdown
                label={range}
                accessibilityLabel={t('lists.periodLabel', { range })}
                isDisabled={!list.canChangeFilters}
                onPress={onOpenPeriod}
            />
            <Chip
                icon="search"
                label={t('common.search')}
                isLabelHidden={isCompact}
                onPress={() => setIsSearchOpen(true)}
            />

            {trailing && <View style={styles.trailing}>{trailing}</View>}
        </View>
    );
}

const styles = StyleSheet.create({
    searchRow: { flexDirection: 'row', alignItems: 'center', gap: layout.gap, marginTop: 4, marginBottom: 2 },
    chipRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
    fill: { flex: 1 },
    trailing: { marginLeft: 'auto' }
});
