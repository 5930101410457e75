import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { GradientCard } from '@/components/card/gradientCard';
import { AppText } from '@/components/text/appText';
import { colors, getTint, layout } from '@/constants/theme';
import type { DataStatus } from '@/features/common/dataStatusBanner';
import { useAppSelector } from '@/redux/hooks';
import { SummaryError } from './summaryError';
import { SummaryTotal } from './summaryTotal';
import { selectCanActOnAllTransfers } from './transferTypes';
import type { PendingSummary } from './usePendingSummary';

interface SummaryCardProps {
    summary: PendingSummary;
    status: DataStatus;
    areAmountsHidden: boolean;
}

export function SummaryCard({ summary, status, areAmountsHidden }: SummaryCardProps) {
    const { t } = useTranslation();
    const canAct = useAppSelector(selectCanActOnAllTransfers);
    return (
        <GradientCard>
            <View style={styles.heading}>
                <AppText role="heading" variant="label" color="textOnPrimary">
                    {t(canAct ? 'menu.waitingForYou' : 'menu.pending')}
                </AppText>
                {status.isFetching && <ActivityIndicator aria-hidden color={colors.textOnPrimary} />}
            </View>
            <View style={styles.body}>
                {summary.status === 'loading' && (
                    <View accessible role="progressbar" aria-label={t('menu.loadingSummary')} style={styles.skeleton}>
                        <View style={[styles.placeholder, styles.amountPlaceholder]} />
                        <View style={styles.placeholder} />
                        <View style={[styles.placeholder, styles.legendPlaceholder]} />
                    </View>
                )}
                {summary.status === 'failed' && <SummaryError error={summary.error} onRetry={status.refetch} />}
                {summary.status === 'loaded' && <SummaryTotal summary={summary} areAmountsHidden={areAmountsHidden} />}
            </View>
        </GradientCard>
    );
}

const styles = StyleSheet.create({
    heading: { flexDirection: 'row', justifyContent: 'space-between' },
    // The height of the loaded total, so that the tiles do not move when it arrives.
    body: { minHeight: 96, paddingTop: 2 },
    skeleton: { gap: 16, paddingTop: 7 },
    placeholder: { height: 6, borderRadius: layout.controlRadius, backgroundColor: getTint('text') },
    amountPlaceholder: { width: '62%', height: 34 },
    legendPlaceholder: { width: '36%', height: 12 }
});
