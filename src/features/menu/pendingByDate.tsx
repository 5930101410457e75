import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { getRecordDate } from '@/api/records';
import { Card } from '@/components/card/card';
import { ProgressBar } from '@/components/feedback/progressBar';
import { SplitRow } from '@/components/layout/splitRow';
import { AppText } from '@/components/text/appText';
import { SectionHeading } from '@/components/text/sectionHeading';
import { useDateFormat } from '@/hooks/useDateFormat';
import { formatAmount, sumAmounts } from '@/util/amount';
import type { CalendarDate } from '@/util/calendarDate';
import { HiddenAmount } from './hiddenAmount';
import type { LoadedSummary } from './usePendingSummary';

export function PendingByDate({ summary, areAmountsHidden }: { summary: LoadedSummary; areAmountsHidden: boolean }) {
    const { t } = useTranslation();
    const { today, formatRange } = useDateFormat();
    const sumByDate = (isMatch: (date: CalendarDate) => boolean) =>
        sumAmounts(summary.records.filter((record) => isMatch(getRecordDate(record))));
    const groups = [
        { label: t('menu.overdue'), color: 'errorText', amountCents: sumByDate((date) => date < today) },
        { label: t('common.today'), color: 'warning', amountCents: sumByDate((date) => date === today) },
        { label: t('menu.upcoming'), color: 'link', amountCents: sumByDate((date) => date > today) }
    ] as const;
    const maxAmountCents = Math.max(1, ...groups.map(({ amountCents }) => amountCents));

    return (
        <>
            <SplitRow>
                <SectionHeading>{t('menu.byDate')}</SectionHeading>
                <AppText variant="caption" color="textMuted" style={styles.range}>
                    {formatRange(summary.range)}
                </AppText>
            </SplitRow>
            <Card style={styles.card}>
                {groups.map(({ label, color, amountCents }) => (
                    <View
                        key={label}
                        accessible
                        role="group"
                        aria-label={`${label}, ${areAmountsHidden ? t('menu.amountHidden') : formatAmount(amountCents)}`}
                        style={styles.group}
                    >
                        <SplitRow>
                            <AppText variant="small" color="textSecondary">
                                {label}
                            </AppText>
                            {areAmountsHidden ? (
                                <HiddenAmount variant="small" />
                            ) : (
                                <AppText variant="small" isBold>
                                    {formatAmount(amountCents)}
                                </AppText>
                            )}
                        </SplitRow>
                        {/* The bar is relative to the largest group, so its percentage would mislead if read aloud. */}
                        <View aria-hidden>
                            <ProgressBar label={label} color={color} fraction={amountCents / maxAmountCents} />
                        </View>
                    </View>
                ))}
            </Card>
        </>
    );
}

const styles = StyleSheet.create({
    range: { marginTop: 4 },
    card: { gap: 14, paddingVertical: 15 },
    group: { gap: 4 }
});
