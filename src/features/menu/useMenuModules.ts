import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/icon/icon';
import { usePermission } from '@/hooks/usePermission';
import { formatAmount, sumAmounts } from '@/util/amount';
import type { PendingSummary } from './usePendingSummary';

export interface MenuModule {
    routeName: 'SpbList' | 'PixList' | 'SettlementList' | 'Tokens';
    icon: IconName;
    title: string;
    /** Null for an amount that the user has hidden. */
    caption: string | null;
    pendingCount?: number;
}

/** The tiles that the user's permissions allow. */
export function useMenuModules(
    summaries: Record<'spb' | 'pix', PendingSummary>,
    areAmountsHidden: boolean
): MenuModule[] {
    const { t } = useTranslation();

    function describeSummary(summary: PendingSummary): Pick<MenuModule, 'caption' | 'pendingCount'> {
        if (summary.status !== 'loaded') {
            return { caption: t(summary.status === 'loading' ? 'menu.counting' : 'menu.countUnavailable') };
        }
        if (summary.records.length === 0) {
            return { caption: t('menu.nothingPending') };
        }
        return {
            caption: areAmountsHidden ? null : formatAmount(sumAmounts(summary.records)),
            pendingCount: summary.records.length
        };
    }

    const modules: (MenuModule | false)[] = [
        usePermission('spb.view') && {
            routeName: 'SpbList',
            icon: 'bank',
            title: t('spb.title'),
            ...describeSummary(summaries.spb)
        },
        usePermission('pix.view') && {
            routeName: 'PixList',
            icon: 'zap',
            title: t('pix.title'),
            ...describeSummary(summaries.pix)
        },
        usePermission('settlement.view') && {
            routeName: 'SettlementList',
            icon: 'calendarCheck',
            title: t('settlements.title'),
            caption: t('menu.settlementsCaption')
        },
        usePermission('tokens.manage') && {
            routeName: 'Tokens',
            icon: 'key',
            title: t('tokens.title'),
            caption: t('menu.tokensCaption')
        }
    ];
    return modules.filter((menuModule) => menuModule !== false);
}
