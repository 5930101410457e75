import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/feedback/callout';
import { StateMessage } from '@/components/feedback/stateMessage';
import { ScreenScroll } from '@/components/layout/screenScroll';
import { DataStatusBanner } from '@/features/common/dataStatusBanner';
import { ModuleGrid } from './moduleGrid';
import { PendingByDate } from './pendingByDate';
import { SummaryCard } from './summaryCard';
import { useMenuModules } from './useMenuModules';
import { usePendingSummary } from './usePendingSummary';
import { useRefetchOnFocus } from './useRefetchOnFocus';

export function MenuContent({ companyId, areAmountsHidden }: { companyId: string; areAmountsHidden: boolean }) {
    const { t } = useTranslation();
    const { total, status, ...moduleSummaries } = usePendingSummary(companyId);
    const modules = useMenuModules(moduleSummaries, areAmountsHidden);
    const hasCompany = companyId !== '';
    useRefetchOnFocus(status);

    if (modules.length === 0) {
        const message = hasCompany ? t('menu.requestAccess') : `${t('menu.noCompany')} ${t('menu.requestAccess')}`;
        return (
            <ScreenScroll>
                <StateMessage icon="lock" title={t('menu.noModules')} message={message} />
            </ScreenScroll>
        );
    }
    return (
        <>
            <DataStatusBanner status={status} />
            <ScreenScroll onRefresh={total && status.refetch}>
                {!hasCompany && (
                    <Callout tone="info" icon="company" title={t('menu.noCompany')} message={t('menu.requestAccess')} />
                )}
                {total && <SummaryCard summary={total} status={status} areAmountsHidden={areAmountsHidden} />}
                <ModuleGrid modules={modules} />
                {total?.status === 'loaded' && total.records.length > 0 && (
                    <PendingByDate summary={total} areAmountsHidden={areAmountsHidden} />
                )}
            </ScreenScroll>
        </>
    );
}
