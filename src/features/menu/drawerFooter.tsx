import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { ButtonAction } from '@/components/button/textButton';
import { Touchable } from '@/components/button/touchable';
import { Icon, type IconName } from '@/components/icon/icon';
import { Logo } from '@/components/icon/logo';
import { useWindowClass } from '@/components/layout/useWindowClass';
import { AppText } from '@/components/text/appText';
import { colors, layout, type ColorName } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { signOut } from '@/redux/session/sessionLifecycle';
import { selectServerConfig } from '@/redux/settings/settingsSlice';
import { useServices } from '@/services/servicesContext';

function DrawerButton({ label, icon, color, onPress }: ButtonAction & { icon: IconName; color?: ColorName }) {
    return (
        <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
            <Icon name={icon} color={color} />
            <AppText color={color}>{label}</AppText>
        </Touchable>
    );
}

/** A short window leaves the database and the version to Settings, to keep room for the companies. */
export function DrawerFooter({ onOpenSettings }: { onOpenSettings: () => void }) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { device } = useServices();
    const { isShort } = useWindowClass();
    const serverConfig = useAppSelector(selectServerConfig);

    return (
        <View style={[styles.footer, !isShort && styles.spacious]}>
            <DrawerButton label={t('settings.title')} icon="settings" onPress={onOpenSettings} />
            <DrawerButton
                label={t('menu.logout')}
                icon="logout"
                color="errorText"
                onPress={() => void dispatch(signOut())}
            />
            {!isShort && (
                <View accessible style={styles.about}>
                    <Logo size={30} />
                    <View style={styles.aboutLabels}>
                        <AppText variant="caption" color="textMuted" numberOfLines={1}>
                            {serverConfig?.databaseName}
                        </AppText>
                        <AppText variant="caption" color="textMuted">
                            {t('menu.appVersion', { version: device.getAppVersion() })}
                        </AppText>
                    </View>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    footer: { paddingHorizontal: layout.gutter, paddingVertical: 6 },
    spacious: { gap: 11 },
    button: { minHeight: layout.minTargetSize, flexDirection: 'row', alignItems: 'center', gap: 14 },
    about: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingTop: 16,
        borderTopWidth: 1,
        borderTopColor: colors.divider
    },
    aboutLabels: { flex: 1 }
});
