import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button/button';
import { IconTile } from '@/components/icon/iconTile';
import { Sheet } from '@/components/sheet/sheet';
import type { SheetController } from '@/components/sheet/useSheet';
import { AppText } from '@/components/text/appText';
import { layout } from '@/constants/theme';

const TOPICS = [
    { topic: 'source', icon: 'smartphone' },
    { topic: 'rejected', icon: 'clockAlert' },
    { topic: 'lost', icon: 'key' }
] as const;

export function CodeHelpSheet({ controller }: { controller: SheetController }) {
    const { t } = useTranslation();
    return (
        <Sheet
            controller={controller}
            title={t('auth.help.title')}
            footer={<Button label={t('common.done')} onPress={controller.close} />}
        >
            {TOPICS.map(({ topic, icon }) => (
                <View key={topic} style={styles.topic}>
                    <IconTile name={icon} />
                    <View style={styles.texts}>
                        <AppText isBold>{t(`auth.help.${topic}.title`)}</AppText>
                        <AppText variant="small" color="textSecondary">
                            {t(`auth.help.${topic}.message`)}
                        </AppText>
                    </View>
                </View>
            ))}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    topic: { flexDirection: 'row', gap: layout.gap, paddingVertical: 4 },
    texts: { flex: 1, gap: 2 }
});
