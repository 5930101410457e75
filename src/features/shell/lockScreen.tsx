import { useEffect, useEffectEvent, useState } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/button/button';
import { Callout } from '@/components/feedback/callout';
import { BrandMark } from '@/components/icon/brandMark';
import { Icon } from '@/components/icon/icon';
import { BrandGlow } from '@/components/layout/brandGlow';
import { ScreenFooter } from '@/components/layout/screen';
import { ScreenScroll } from '@/components/layout/screenScroll';
import { useHardwareBack } from '@/components/layout/useHardwareBack';
import { useWindowClass } from '@/components/layout/useWindowClass';
import { AppText } from '@/components/text/appText';
import { colors, layout } from '@/constants/theme';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { releaseAppLock } from '@/redux/app/appLockSlice';
import { promptBiometrics } from '@/redux/app/biometricPrompt';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { signOut } from '@/redux/session/sessionLifecycle';
import type { BiometricResult } from '@/services/platformServices';

export function LockScreen() {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const insets = useSafeAreaInsets();
    const { isShort } = useWindowClass();
    const isActive = useAppSelector((state) => state.app.status === 'active');
    const [lastResult, setLastResult] = useState<BiometricResult>();
    const [isPrompting, runPrompt] = useExclusiveTask();
    const isUnavailable = lastResult === 'unavailable';

    function requestUnlock() {
        runPrompt(async () => {
            const result = await dispatch(promptBiometrics(t('appLock.prompt')));
            setLastResult(result);
            if (result === 'success') {
                dispatch(releaseAppLock());
            }
        });
    }

    // Only the first prompt is automatic: closing a prompt makes the app active again, which would loop.
    const shouldPrompt = isActive && lastResult === undefined;
    const showFirstPrompt = useEffectEvent(requestUnlock);
    useEffect(() => {
        if (shouldPrompt) {
            showFirstPrompt();
        }
    }, [shouldPrompt]);

    useEffect(() => {
        Keyboard.dismiss();
        // A covered input can still take the focus later.
        const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
        return () => subscription.remove();
    }, []);

    useHardwareBack(() => BackHandler.exitApp());

    return (
        <View style={[StyleSheet.absoluteFill, styles.screen]}>
            <BrandGlow />
            <View style={{ height: insets.top }} />
            <ScreenScroll>
                <View style={styles.content}>
                    <BrandMark isCompact={isShort} />
                    <View style={styles.title}>
                        <Icon name="lock" color="link" />
                        <AppText role="heading" variant="sheetTitle">
                            {t('appLock.title')}
                        </AppText>
                    </View>
                    {isUnavailable ? (
                        <Callout tone="warning" icon="biometrics" message={t('appLock.unavailable')} />
                    ) : (
                        <AppText color="textSecondary" align="center">
                            {t('appLock.message')}
                        </AppText>
                    )}
                </View>
            </ScreenScroll>
            <ScreenFooter>
                {/* Stays after `unavailable`, which can be temporary. */}
                <Button
                    label={t('appLock.unlock')}
                    icon="biometrics"
                    variant={isUnavailable ? 'secondary' : 'primary'}
                    isBusy={isPrompting}
                    onPress={requestUnlock}
                />
                <Button
                    label={t('appLock.signInAgain')}
                    variant={isUnavailable ? 'primary' : 'secondary'}
                    onPress={() => void dispatch(signOut())}
                />
            </ScreenFooter>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { backgroundColor: colors.background },
    content: { flexGrow: 1, justifyContent: 'center', gap: layout.gap },
    title: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8, marginTop: 24 }
});
