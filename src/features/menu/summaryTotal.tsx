import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/icon/icon';
import { SplitRow } from '@/components/layout/splitRow';
import { AppText } from '@/components/text/appText';
import { LargeAmount } from '@/components/text/largeAmount';
import { colors, getTint, layout } from '@/constants/theme';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useAppSelector } from '@/redux/hooks';
import { formatAmount, sumAmounts } from '@/util/amount';
import { HiddenAmount } from './hiddenAmount';
import { selectTransferTypes } from './transferTypes';
import type { LoadedSummary } from './usePendingSummary';

const MODULE_COLORS = { spb: colors.text, pix: colors.accent };

/** The pending total, and each module's share of it. */
export function SummaryTotal({ summary, areAmountsHidden }: { summary: LoadedSummary; areAmountsHidden: boolean }) {
    const { t } = useTranslation();
    const { formatRange, formatTimestamp } = useDateFormat();
    const totalCents = sumAmounts(summary.records);
    const modules = useAppSelector(selectTransferTypes).map((type) => {
        const records = summary.records.filter(({ recordType }) => recordType === type);
        const percent = Math.max(0, (100 * sumAmounts(records)) / (totalCents || 1));
        return { type, count: records.length, percent, backgroundColor: MODULE_COLORS[type] };
    });
    const updateTime = <Caption>{t('menu.updated', { time: formatTimestamp(summary.readAt) })}</Caption>;

    if (summary.records.length === 0) {
        return (
            <>
                <View style={styles.headline}>
                    <Icon name="circleCheck" size={26} color="accent" />
                    <AppText variant="title">{t('menu.nothingPending')}</AppText>
                </View>
                <View style={[styles.bar, styles.emptyBar]} />
                <SplitRow>
                    <Caption>{formatRange(summary.range)}</Caption>
                    {updateTime}
                </SplitRow>
            </>
        );
    }
    return (
        <>
            <View
                accessible
                role="group"
                aria-label={areAmountsHidden ? t('menu.amountHidden') : formatAmount(totalCents)}
                style={styles.headline}
            >
                {areAmountsHidden ? (
                    <HiddenAmount variant="amount" />
                ) : (
                    <LargeAmount amountCents={totalCents} affixColor="textOnPrimary" />
                )}
            </View>
            <View style={styles.bar}>
                {modules.map(
                    ({ type, count, percent, backgroundColor }) =>
                        count > 0 && <View key={type} style={[styles.marker, { flexGrow: percent, backgroundColor }]} />
                )}
            </View>
            <SplitRow>
                <SplitRow>
                    {modules.map(({ type, count, backgroundColor }) => (
                        <View key={type} style={styles.legendItem}>
                            <View style={[styles.marker, { backgroundColor }]} />
                            <Caption>{t(`menu.moduleCounts.${type}`, { count })}</Caption>
                        </View>
                    ))}
                </SplitRow>
                {updateTime}
            </SplitRow>
        </>
    );
}

function Caption({ children }: { children: string }) {
    return (
        <AppText variant="caption" color="textOnPrimary">
            {children}
        </AppText>
    );
}

const styles = StyleSheet.create({
    headline: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 10 },
    bar: { height: 6, flexDirection: 'row', gap: 3, marginTop: 11, marginBottom: 11 },
    emptyBar: { borderRadius: layout.pillRadius, backgroundColor: getTint('text') },
    marker: { width: 6, height: 6, borderRadius: layout.pillRadius },
    legendItem: { flexDirection: 'row', alignItems: 'center', gap: 5 }
});
