import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { ReadError } from '@/api/apiError';
import { TextButton } from '@/components/button/textButton';
import { Icon } from '@/components/icon/icon';
import { AppText } from '@/components/text/appText';
import { colors, getTint, layout } from '@/constants/theme';
import { useDateFormat } from '@/hooks/useDateFormat';

/** The state of the read behind a screen. Actions are disabled while `isOffline`. */
export interface DataStatus {
    isOffline: boolean;
    isFetching: boolean;
    error: ReadError | undefined;
    /** When the data on screen was read. Undefined when there is none. */
    readAt: number | undefined;
    refetch: () => Promise<unknown>;
}

/** Shown below the header when the data on screen could not be refreshed. */
export function DataStatusBanner({ status }: { status: DataStatus }) {
    const { t } = useTranslation();
    const { formatTimestamp } = useDateFormat();
    const { isOffline, isFetching, error, readAt, refetch } = status;
    if (readAt === undefined || (!isOffline && !error)) {
        return null;
    }
    const color = isOffline ? 'warning' : 'errorText';

    return (
        <View aria-live="polite" style={[styles.banner, { backgroundColor: getTint(color) }]}>
            <Icon name={isOffline ? 'wifiOff' : 'circleAlert'} size={18} color={color} />
            <View style={styles.texts}>
                <AppText variant="small" color={color} isBold>
                    {t(isOffline ? 'common.offline' : 'common.refreshFailed')}
                </AppText>
                <AppText variant="small" color={color}>
                    {t('common.dataFrom', { time: formatTimestamp(readAt) })}
                </AppText>
            </View>
            {isFetching && <ActivityIndicator aria-hidden color={colors[color]} />}
            <TextButton label={t('common.retry')} color={color} onPress={() => void refetch()} />
        </View>
    );
}

const styles = StyleSheet.create({
    banner: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: layout.gutter },
    texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, paddingVertical: 4 }
});
