import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDrawerStatus } from '@react-navigation/drawer';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import type { Company } from '@/api/schemas';
import { SearchField } from '@/components/input/searchField';
import { useListScrollProps } from '@/components/layout/screenScroll';
import { AppText } from '@/components/text/appText';
import { SectionHeading } from '@/components/text/sectionHeading';
import { MAX_OPTION_COUNT_WITHOUT_SEARCH } from '@/constants/limits';
import { getPendingQuery } from '@/features/common/usePendingRecords';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useAppSelector } from '@/redux/hooks';
import { selectCompanyId } from '@/redux/session/sessionSlice';
import { createSearchMatcher, normalizeSearchText } from '@/util/search';
import { formatTaxId } from '@/util/taxId';
import { CompanyOption } from './companyOption';
import { selectTransferTypes } from './transferTypes';
import { usePendingCounts } from './usePendingCounts';

function createEntries(companies: Company[]) {
    const names = companies.map(({ name }) => name);
    return companies.map((company) => ({
        company,
        // Matched separately, so that "filial 19" does not find every branch with 19 in its CNPJ.
        searchTexts: [company.name, company.taxId.replace(/\W/g, ''), formatTaxId(company.taxId)].map(
            normalizeSearchText
        ),
        // Branches of one company share its name and differ only in their CNPJ.
        hasDuplicateName: names.indexOf(company.name) !== names.lastIndexOf(company.name)
    }));
}

interface CompanySelectorProps {
    companies: Company[];
    /** Scrolls with the list. */
    header: ReactNode;
    onSelect: (companyId: string) => void;
}

export function CompanySelector({ companies, header, onSelect }: CompanySelectorProps) {
    const { t } = useTranslation();
    const { today, formatRange } = useDateFormat();
    const scrollProps = useListScrollProps();
    const selectedCompanyId = useAppSelector(selectCompanyId);
    const hasCounts = useAppSelector(selectTransferTypes).length > 0;
    const isOpen = useDrawerStatus() === 'open';
    const { getCount, requestCount } = usePendingCounts(isOpen);

    const [searchText, setSearchText] = useState('');
    if (!isOpen && searchText !== '') {
        setSearchText('');
    }
    const entries = useMemo(() => createEntries(companies), [companies]);
    const matches = useMemo(() => {
        const isMatch = createSearchMatcher(searchText);
        return entries.filter((entry) => entry.searchTexts.some(isMatch));
    }, [entries, searchText]);

    const isLongList = companies.length > MAX_OPTION_COUNT_WITHOUT_SEARCH;
    const rangeCaption = hasCounts ? (
        <AppText variant="caption" color="textMuted">
            {t('menu.countRange', { range: formatRange(getPendingQuery('spb', selectedCompanyId, today).filters) })}
        </AppText>
    ) : null;

    return (
        <FlashList
            {...scrollProps}
            keyboardDismissMode="on-drag"
            data={matches}
            keyExtractor={({ company }) => company.id}
            renderItem={({ item: { company, hasDuplicateName } }) => (
                <CompanyOption
                    company={company}
                    count={hasCounts ? getCount(company.id) : undefined}
                    isTaxIdShown={hasDuplicateName || isLongList || !hasCounts}
                    isSelected={company.id === selectedCompanyId}
                    requestCount={requestCount}
                    onSelect={onSelect}
                />
            )}
            ListHeaderComponent={
                <View style={styles.header}>
                    {header}
                    <SectionHeading>{t('menu.company')}</SectionHeading>
                    {isLongList && (
                        <SearchField
                            label={t('menu.searchCompanies')}
                            value={searchText}
                            onChangeText={setSearchText}
                        />
                    )}
                    {isLongList && matches.length > 0 && rangeCaption}
                    {matches.length === 0 && (
                        <AppText aria-live="polite" variant="label" color="textSecondary">
                            {t('menu.noCompanyMatches')}
                        </AppText>
                    )}
                </View>
            }
            ListFooterComponent={isLongList ? null : rangeCaption}
        />
    );
}

const styles = StyleSheet.create({
    header: { gap: 10, paddingBottom: 10 }
});
