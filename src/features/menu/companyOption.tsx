import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { Company } from '@/api/schemas';
import { OptionCard } from '@/components/card/optionCard';
import { useWindowClass } from '@/components/layout/useWindowClass';
import { formatTaxId } from '@/util/taxId';
import { Avatar } from './avatar';
import type { PendingCount } from './usePendingCounts';

interface CompanyOptionProps {
    company: Company;
    /** Undefined for a user who may view no transfers. */
    count: PendingCount | undefined;
    isTaxIdShown: boolean;
    isSelected: boolean;
    requestCount: ((companyId: string) => () => void) | undefined;
    onSelect: (companyId: string) => void;
}

/** Each mounted row requests its own count, so a long list reads only the companies that the user scrolls to. */
export const CompanyOption = memo(function CompanyOption(props: CompanyOptionProps) {
    const { company, count, isTaxIdShown, isSelected, requestCount, onSelect } = props;
    const { t } = useTranslation();
    const { isNarrow } = useWindowClass();

    useEffect(() => (count === 'loading' ? requestCount?.(company.id) : undefined), [count, company.id, requestCount]);

    const countLabel =
        typeof count === 'number'
            ? t('menu.pendingCount', { count })
            : count && t(count === 'loading' ? 'menu.counting' : 'menu.countUnavailable');
    const captionLines = [isTaxIdShown && formatTaxId(company.taxId), countLabel].filter(Boolean);

    return (
        <View style={styles.row}>
            <OptionCard
                title={company.name}
                caption={captionLines.join('\n') || undefined}
                leading={!isNarrow && <Avatar name={company.name} variant="company" />}
                isSelected={isSelected}
                onPress={() => onSelect(company.id)}
            />
        </View>
    );
});

const styles = StyleSheet.create({
    row: { paddingBottom: 10 }
});
