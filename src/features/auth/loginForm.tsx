import { useRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/button/button';
import { IconButton } from '@/components/button/iconButton';
import { BrandMark } from '@/components/icon/brandMark';
import { Icon } from '@/components/icon/icon';
import { PasswordField } from '@/components/input/passwordField';
import { TextField } from '@/components/input/textField';
import { BrandGlow } from '@/components/layout/brandGlow';
import { Screen, ScreenFooter } from '@/components/layout/screen';
import { ScreenScroll } from '@/components/layout/screenScroll';
import { useIsKeyboardVisible } from '@/components/layout/useIsKeyboardVisible';
import { useWindowClass } from '@/components/layout/useWindowClass';
import { AppText } from '@/components/text/appText';
import { layout } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { ServerConfig } from '@/redux/settings/settingsStorage';
import { getServerHost } from '@/util/serverHost';
import { joinDetails } from '@/util/text';
import { useLoginForm } from './useLoginForm';

export function LoginForm({ serverConfig }: { serverConfig: ServerConfig }) {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const insets = useSafeAreaInsets();
    const { isShort } = useWindowClass();
    const isKeyboardVisible = useIsKeyboardVisible();
    const passwordRef = useRef<TextInput>(null);
    const form = useLoginForm();

    return (
        <Screen>
            <BrandGlow />
            <View style={[styles.topBar, { marginTop: insets.top + 4 }]}>
                <View>{isKeyboardVisible && <BrandMark isCompact />}</View>
                <IconButton
                    icon="settings"
                    label={t('settings.title')}
                    isDisabled={form.isSubmitting}
                    onPress={() => navigation.navigate('Settings')}
                />
            </View>
            <ScreenScroll>
                {!isKeyboardVisible && (
                    <View style={[styles.brand, !isShort && styles.spaciousBrand]}>
                        <BrandMark isCompact={isShort} />
                        <AppText color="textSecondary" align="center">
                            {t('auth.tagline')}
                        </AppText>
                    </View>
                )}
                <View style={styles.fields}>
                    <TextField
                        label={t('auth.username')}
                        value={form.usernameText}
                        onChangeText={form.setUsernameText}
                        errorMessage={form.fieldErrors?.username}
                        autoComplete="username"
                        textContentType="username"
                        returnKeyType="next"
                        submitBehavior="submit"
                        onSubmitEditing={() => passwordRef.current?.focus()}
                    />
                    <PasswordField
                        ref={passwordRef}
                        value={form.password}
                        onChangeText={form.setPassword}
                        errorMessage={form.fieldErrors?.password}
                        onSubmitEditing={form.submitForm}
                    />
                </View>
            </ScreenScroll>
            <ScreenFooter>
                <View style={styles.server}>
                    <Icon name="lock" size={14} color="success" />
                    <AppText variant="caption" color="textMuted" numberOfLines={2}>
                        {joinDetails(getServerHost(serverConfig.apiUrl), serverConfig.databaseName)}
                    </AppText>
                </View>
                <Button
                    label={form.countdownText ?? t('auth.signIn')}
                    isDisabled={form.countdownText !== undefined}
                    isBusy={form.isSubmitting}
                    onPress={form.submitForm}
                />
            </ScreenFooter>
        </Screen>
    );
}

const styles = StyleSheet.create({
    topBar: {
        minHeight: 48,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingHorizontal: layout.gutter
    },
    brand: { gap: 10, paddingBottom: 8 },
    spaciousBrand: { paddingTop: 18, paddingBottom: 36 },
    fields: { gap: 18 },
    server: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 }
});
