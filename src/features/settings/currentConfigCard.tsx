import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/button/iconButton';
import { GradientCard } from '@/components/card/gradientCard';
import { AppText } from '@/components/text/appText';
import { layout } from '@/constants/theme';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { ServerConfig } from '@/redux/settings/settingsStorage';

interface CurrentConfigCardProps {
    serverConfig: ServerConfig;
    onShare: () => void;
}

export const CurrentConfigCard = memo(function CurrentConfigCard({ serverConfig, onShare }: CurrentConfigCardProps) {
    const { t } = useTranslation();
    const { formatDate } = useDateFormat();
    return (
        <View style={styles.container}>
            <GradientCard>
                <View style={styles.topRow}>
                    <View style={styles.names}>
                        <AppText variant="small" color="textOnPrimary">
                            {t('settings.currentDatabase')}
                        </AppText>
                        <AppText variant="sheetTitle">{serverConfig.databaseName}</AppText>
                    </View>
                    <IconButton icon="qrCode" size={28} label={t('settings.share.title')} onPress={onShare} />
                </View>
                <AppText variant="small" color="textOnPrimary">
                    {serverConfig.apiUrl}
                </AppText>
                <AppText variant="small" color="textOnPrimary">
                    {t('settings.savedOn', { date: formatDate(serverConfig.savedAt, 'date') })}
                </AppText>
            </GradientCard>
        </View>
    );
});

const styles = StyleSheet.create({
    container: { marginTop: 4, marginBottom: 8 },
    topRow: { flexDirection: 'row', alignItems: 'flex-start', gap: layout.gap, marginBottom: 10 },
    names: { flex: 1, gap: 2 }
});
