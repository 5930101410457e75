import { StyleSheet, View } from 'react-native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { isConnectionError, type ReadError } from '@/api/apiError';
import { formatApiError } from '@/api/errorMessages';
import { TextButton } from '@/components/button/textButton';
import { Icon, type IconName } from '@/components/icon/icon';
import { AppText } from '@/components/text/appText';

function describeSummaryError(t: TFunction, error: ReadError): { icon: IconName; title: string; message: string } {
    if (isConnectionError(error)) {
        return { icon: 'wifiOff', title: t('errors.offline.title'), message: t('errors.unreachable.message') };
    }
    const message = error.kind === 'tooManyRows' ? t('menu.tooManyRows') : formatApiError(t, error);
    return { icon: 'circleAlert', title: t('menu.totalUnavailable'), message };
}

export function SummaryError({ error, onRetry }: { error: ReadError; onRetry: () => unknown }) {
    const { t } = useTranslation();
    const { icon, title, message } = describeSummaryError(t, error);
    return (
        <View aria-live="polite" collapsable={false} style={styles.container}>
            <View style={styles.title}>
                <Icon name={icon} size={22} />
                <AppText variant="sheetTitle">{title}</AppText>
            </View>
            <AppText variant="small" color="textOnPrimary">
                {message}
            </AppText>
            {error.kind !== 'tooManyRows' && (
                <View style={styles.action}>
                    <TextButton label={t('common.tryAgain')} icon="refresh" color="text" onPress={onRetry} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { alignItems: 'flex-start', gap: 4, paddingTop: 6 },
    title: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 8 },
    action: { marginBottom: -12 }
});
