import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { ReadError } from '@/api/apiError';
import { TextButton } from '@/components/button/textButton';
import { Icon } from '@/components/icon/icon';
import { AppText } from '@/components/text/appText';
import { colors, getTint, layout } from '@/constants/theme';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useHasElapsed } from '@/hooks/useHasElapsed';
import { useAutomaticRetry } from './useAutomaticRetry';

/** The state of the read behind a screen. Actions are disabled while `isOffline`. */
export interface DataStatus {
    isOffline: boolean;
    isFetching: boolean;
    error: ReadError | undefined;
    /** When the data on screen was read. Undefined when there is none. */
    readAt: number | undefined;
    refetch: () => Promise<unknown>;
}

/** A quicker refresh shows no banner, which would move the rows under the user's finger. */
const SLOW_READ_THRESHOLD_MS = 1_500;

const APPEARANCES = {
    offline: { color: 'warning', icon: 'wifiOff' },
    refreshFailed: { color: 'errorText', icon: 'circleAlert' },
    refreshing: { color: 'link', icon: 'clock' }
} as const;

/** Shown below the header when the data on screen could not be refreshed, or its refresh is slow. */
export function DataStatusBanner({ status }: { status: DataStatus }) {
    const { t } = useTranslation();
    const { formatTimestamp } = useDateFormat();
    const { isOffline, isFetching, error, readAt, refetch } = status;
    const isSlow = useHasElapsed(SLOW_READ_THRESHOLD_MS, isFetching);
    useAutomaticRetry(status);
    const cause = (isOffline && 'offline') || (error && 'refreshFailed') || (isSlow && 'refreshing');
    if (readAt === undefined || !cause) {
        return null;
    }
    const { color, icon } = APPEARANCES[cause];

    return (
        <View aria-live="polite" collapsable={false} style={[styles.banner, { backgroundColor: getTint(color) }]}>
            <Icon name={icon} size={18} color={color} />
            <View style={styles.texts}>
                <AppText variant="small" color={color} isBold>
                    {t(`common.${cause}`)}
                </AppText>
                <AppText variant="small" color={color}>
                    {t('common.dataFrom', { time: formatTimestamp(readAt) })}
                </AppText>
            </View>
            {isFetching && <ActivityIndicator aria-hidden color={colors[color]} />}
            {cause !== 'refreshing' && (
                <TextButton label={t('common.retry')} color={color} onPress={() => void refetch()} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        minHeight: layout.minTargetSize,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingHorizontal: layout.gutter
    },
    texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, paddingVertical: 4 }
});
