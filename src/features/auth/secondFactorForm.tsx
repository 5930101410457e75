import { memo, useEffect, useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Animated from 'react-native-reanimated';

import { TextButton } from '@/components/button/textButton';
import { Card } from '@/components/card/card';
import { Callout } from '@/components/feedback/callout';
import { ProgressLabel } from '@/components/feedback/progressLabel';
import { Header } from '@/components/header/header';
import { SwitchRow } from '@/components/input/switchRow';
import { useShakeAnimation } from '@/components/input/useShakeAnimation';
import { Screen } from '@/components/layout/screen';
import { ScreenScroll } from '@/components/layout/screenScroll';
import { SplitRow } from '@/components/layout/splitRow';
import { useWindowClass } from '@/components/layout/useWindowClass';
import { useSheet } from '@/components/sheet/useSheet';
import { AppText } from '@/components/text/appText';
import { MAX_CODE_ATTEMPTS } from '@/constants/limits';
import type { RouteParams } from '@/constants/routes';
import { useAppSelector } from '@/redux/hooks';
import { CodeHelpSheet } from './codeHelpSheet';
import { CodeHintCallout } from './codeHintCallout';
import { CodeInput } from './codeInput';
import { StepIndicator } from './stepIndicator';
import { useCodeVerification } from './useCodeVerification';

const RememberDeviceCard = memo(function RememberDeviceCard(props: {
    value: boolean;
    isDisabled: boolean;
    onValueChange: (value: boolean) => void;
}) {
    const { t } = useTranslation();
    return (
        <Card style={styles.rememberCard}>
            <SwitchRow label={t('auth.code.remember')} description={t('auth.code.rememberHint')} {...props} />
        </Card>
    );
});

export function SecondFactorForm({ username, wasTrustRejected }: RouteParams['SecondFactor']) {
    const { t } = useTranslation();
    const { isShort, isNarrow } = useWindowClass();
    const helpSheet = useSheet();
    const inputRef = useRef<TextInput>(null);
    const [shouldRemember, setShouldRemember] = useState(false);
    const { shakeStyle, startShake } = useShakeAnimation();
    const { code, hint, attemptsRemaining, isVerifying, changeText, pasteCode, resubmitCode } = useCodeVerification(
        shouldRemember,
        startShake
    );

    // The keyboard returns after the authenticator app, the help sheet and a rejected code.
    const isInForeground = useAppSelector((state) => state.app.status !== 'background');
    const isInputVisible = useIsFocused() && isInForeground && !helpSheet.isMounted;
    useEffect(() => {
        if (isInputVisible) {
            inputRef.current?.focus();
        } else {
            // Android hides the keyboard without a blur, and `focus` does nothing on a focused input.
            inputRef.current?.blur();
        }
    }, [isInputVisible, attemptsRemaining]);

    const instruction = (
        <AppText color="textSecondary" style={styles.instruction}>
            {t('auth.code.instruction')} <AppText isBold>{username}</AppText>.
        </AppText>
    );

    const attemptsLabel = attemptsRemaining < MAX_CODE_ATTEMPTS && (
        <AppText aria-live="polite" variant="label" color="errorText" align="center">
            {t('common.attemptsRemaining', { count: attemptsRemaining })}
        </AppText>
    );
    const hintCallout = hint && <CodeHintCallout hint={hint} onRetry={resubmitCode} />;

    // A short screen is reordered, so that the switch, the cells and the hint are above the keyboard.
    return (
        <>
            <Screen>
                <Header title={t('auth.code.title')} trailing={isShort ? undefined : <StepIndicator />} />
                <ScreenScroll>
                    {!isShort && instruction}
                    <RememberDeviceCard
                        value={shouldRemember}
                        isDisabled={isVerifying}
                        onValueChange={setShouldRemember}
                    />
                    <Animated.View style={[styles.code, shakeStyle]}>
                        <CodeInput ref={inputRef} code={code} onChangeText={changeText} />
                    </Animated.View>
                    {isNarrow && attemptsLabel}
                    {isShort && hintCallout}
                    <View style={styles.links}>
                        <SplitRow>
                            <TextButton icon="paste" label={t('auth.code.paste')} onPress={() => void pasteCode()} />
                            {!isNarrow && attemptsLabel}
                            <TextButton label={t('auth.help.title')} onPress={helpSheet.open} />
                        </SplitRow>
                    </View>
                    {isVerifying && <ProgressLabel label={t('auth.code.verifying')} />}
                    {!isShort && hintCallout}
                    {wasTrustRejected && <Callout tone="info" message={t('auth.code.trustRejected')} />}
                    {isShort && instruction}
                </ScreenScroll>
            </Screen>
            {helpSheet.isMounted && <CodeHelpSheet controller={helpSheet} />}
        </>
    );
}

const styles = StyleSheet.create({
    instruction: { marginVertical: 4 },
    rememberCard: { paddingVertical: 9 },
    code: { marginTop: 4 },
    links: { marginVertical: -8 }
});
