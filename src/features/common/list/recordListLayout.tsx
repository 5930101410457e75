import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordType } from '@/api/records';
import { Header } from '@/components/header/header';
import { Screen } from '@/components/layout/screen';
import { useSheet } from '@/components/sheet/useSheet';
import { CompanySwitchButton } from '@/features/common/companyLabel';
import { PeriodSheet } from '@/features/common/period/periodSheet';
import { ListFilterBar, type ListSearchField } from './listFilterBar';
import { RecordListContent, type RecordListContentProps } from './recordListContent';

interface RecordListLayoutProps<Type extends RecordType> extends RecordListContentProps<Type> {
    title: string;
    searchField: ListSearchField;
    /** Shown at the end of the period and search chips. */
    filterBarAction?: ReactNode;
    /** The module's own filters, below the period and search chips. */
    children: ReactNode;
    /** Replaces the header and adds a footer, as in selection mode. */
    mode?: { header: ReactNode; footer: ReactNode };
}

/** The screen of a module's list. Its empty state offers "Change dates" unless it has an action of its own. */
export function RecordListLayout<Type extends RecordType>(props: RecordListLayoutProps<Type>) {
    const { title, searchField, filterBarAction, children, mode, list, emptyState, ...contentProps } = props;
    const { t } = useTranslation();
    const periodSheet = useSheet();
    const emptyAction = emptyState.action ?? { label: t('lists.changeDates'), onPress: periodSheet.open };

    return (
        <>
            <Screen>
                {mode?.header ?? (
                    <Header title={title} trailing={<CompanySwitchButton companyId={list.query.companyId} />}>
                        <ListFilterBar
                            list={list}
                            onOpenPeriod={periodSheet.open}
                            searchField={searchField}
                            trailing={filterBarAction}
                        />
                        {children}
                    </Header>
                )}
                <RecordListContent
                    {...contentProps}
                    list={list}
                    emptyState={{ ...emptyState, action: list.canChangeFilters ? emptyAction : undefined }}
                />
                {mode?.footer}
            </Screen>
            {periodSheet.isMounted && (
                <PeriodSheet controller={periodSheet} range={list.query.filters} onApply={list.setPeriod} />
            )}
        </>
    );
}
