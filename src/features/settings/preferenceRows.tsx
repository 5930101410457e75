import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Touchable } from '@/components/button/touchable';
import { Icon } from '@/components/icon/icon';
import { AppText } from '@/components/text/appText';
import { layout } from '@/constants/theme';
import { useAppSelector } from '@/redux/hooks';
import { useServices } from '@/services/servicesContext';

export const PreferenceRows = memo(function PreferenceRows({ onOpenLanguage }: { onOpenLanguage: () => void }) {
    const { t } = useTranslation();
    const { device } = useServices();
    const languageName = t(`settings.languages.${useAppSelector((state) => state.settings.language)}`);
    return (
        <>
            <Touchable
                aria-label={t('settings.language')}
                accessibilityHint={languageName}
                onPress={onOpenLanguage}
                style={styles.row}
            >
                <Icon name="languages" size={18} color="textSecondary" />
                <AppText variant="label" color="textSecondary" style={styles.label}>
                    {t('settings.language')}
                </AppText>
                <AppText variant="label" align="right">
                    {languageName}
                </AppText>
                <Icon name="chevronRight" size={18} color="textMuted" />
            </Touchable>
            <View accessible style={styles.row}>
                <Icon name="info" size={18} color="textSecondary" />
                <AppText variant="label" color="textSecondary" style={styles.label}>
                    {t('settings.version')}
                </AppText>
                <AppText variant="label" color="textSecondary">
                    {device.getAppVersion()}
                </AppText>
            </View>
        </>
    );
});

const styles = StyleSheet.create({
    row: { minHeight: layout.minTargetSize, flexDirection: 'row', alignItems: 'center', gap: 10 },
    label: { flexGrow: 1, flexShrink: 0 }
});
