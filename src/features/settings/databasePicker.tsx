import { memo, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import type { Database } from '@/api/schemas';
import { OptionCard } from '@/components/card/optionCard';
import { IconTile } from '@/components/icon/iconTile';
import { SearchField } from '@/components/input/searchField';
import { useListScrollProps } from '@/components/layout/screenScroll';
import { AppText } from '@/components/text/appText';
import { SectionHeading } from '@/components/text/sectionHeading';
import { MAX_OPTION_COUNT_WITHOUT_SEARCH } from '@/constants/limits';
import { layout } from '@/constants/theme';
import { createSearchMatcher } from '@/util/search';
import type { DatabaseEntry } from './databaseList';

interface DatabaseOptionProps {
    database: Database;
    isSelected: boolean;
    onSelect: (database: Database) => void;
}

const DatabaseOption = memo(function DatabaseOption({ database, isSelected, onSelect }: DatabaseOptionProps) {
    return (
        <View style={styles.block}>
            <OptionCard
                title={database.name}
                caption={database.id}
                leading={<IconTile name="database" />}
                isSelected={isSelected}
                onPress={() => onSelect(database)}
            />
        </View>
    );
});

interface DatabasePickerProps {
    /** Undefined until a lookup succeeds. */
    entries: DatabaseEntry[] | undefined;
    selectedDatabase: Database | undefined;
    onSelect: (database: Database) => void;
    header: ReactNode;
    addressSection: ReactNode;
    /** Scrolls `addressSection` to the top whenever its height changes, which is when it shows a new result. */
    shouldScrollToAddress: boolean;
    footer: ReactElement;
}

/** The scrolling content of Settings. It is one virtualized list, because a server can have hundreds of databases. */
export function DatabasePicker(props: DatabasePickerProps) {
    const { entries, selectedDatabase, onSelect, header, addressSection, shouldScrollToAddress, footer } = props;
    const { t } = useTranslation();
    const scrollProps = useListScrollProps();
    const isMotionReduced = useReducedMotion();
    const listRef = useRef<FlashListRef<Database>>(null);
    const searchOffsetRef = useRef(0);
    // The search belongs to one lookup's entries, so a new lookup starts without it.
    const [search, setSearch] = useState({ entries, text: '' });
    const searchText = search.entries === entries ? search.text : '';
    const matches = useMemo(() => {
        const isMatch = createSearchMatcher(searchText);
        return (entries ?? []).filter((entry) => isMatch(entry.searchText)).map(({ database }) => database);
    }, [entries, searchText]);

    function scrollToOffset(offset: number, isAnimated = !isMotionReduced) {
        listRef.current?.scrollToOffset({ offset, animated: isAnimated });
    }

    function handleAddressLayout({ nativeEvent }: LayoutChangeEvent) {
        searchOffsetRef.current = nativeEvent.layout.y + nativeEvent.layout.height + layout.cardPadding;
        if (shouldScrollToAddress) {
            scrollToOffset(nativeEvent.layout.y);
        }
    }

    /** Keeps the search field at the top, so that its matches show above the keyboard. */
    function updateSearch(text: string) {
        setSearch({ entries, text });
        scrollToOffset(searchOffsetRef.current, false);
    }

    return (
        <FlashList
            {...scrollProps}
            ref={listRef}
            data={matches}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
                <DatabaseOption database={item} isSelected={item === selectedDatabase} onSelect={onSelect} />
            )}
            ListHeaderComponent={
                <View style={styles.block}>
                    {header}
                    <View onLayout={handleAddressLayout} style={styles.address}>
                        {addressSection}
                        {entries && (
                            <SectionHeading>{t('settings.databaseCount', { count: entries.length })}</SectionHeading>
                        )}
                    </View>
                    {entries && entries.length > MAX_OPTION_COUNT_WITHOUT_SEARCH && (
                        <View onFocus={() => scrollToOffset(searchOffsetRef.current)}>
                            <SearchField
                                label={t('settings.searchDatabases')}
                                value={searchText}
                                onChangeText={updateSearch}
                            />
                        </View>
                    )}
                    {entries && matches.length === 0 && (
                        <AppText aria-live="polite" color="textSecondary">
                            {t('settings.noDatabaseMatches')}
                        </AppText>
                    )}
                </View>
            }
            ListFooterComponent={footer}
        />
    );
}

const styles = StyleSheet.create({
    block: { gap: layout.gap, paddingBottom: layout.gap },
    address: { gap: layout.gap }
});
