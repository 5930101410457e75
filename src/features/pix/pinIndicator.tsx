import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { Rejection } from '@/api/apiError';
import { useWindowClass } from '@/components/layout/useWindowClass';
import { AppText } from '@/components/text/appText';
import { MIN_PIN_LENGTH } from '@/constants/limits';
import { colors, layout } from '@/constants/theme';
import { getPinHint } from '@/redux/pix/payPixTransfer';

interface PinIndicatorProps {
    digitCount: number;
    /** The rejection of the previous PIN. */
    rejection: Rejection | undefined;
}

/** One dot per digit, with the length rule or the attempts remaining. On a short screen they share a line. */
export function PinIndicator({ digitCount, rejection }: PinIndicatorProps) {
    const { t } = useTranslation();
    const { isShort } = useWindowClass();
    return (
        <View style={[styles.indicator, isShort && styles.shortIndicator]}>
            <View
                accessible
                role="img"
                aria-live="polite"
                aria-label={t('pix.pin.digitCount', { digitCount })}
                style={styles.dots}
            >
                {Array.from({ length: Math.max(MIN_PIN_LENGTH, digitCount) }, (_, index) => (
                    <View
                        key={index}
                        style={[
                            styles.dot,
                            rejection && digitCount === 0 && styles.invalidDot,
                            index < digitCount && styles.filledDot
                        ]}
                    />
                ))}
            </View>
            <AppText variant="caption" color={rejection ? 'errorText' : 'textMuted'} isBold={!!rejection}>
                {rejection ? (getPinHint(t, rejection) ?? t('pix.pin.invalid')) : t('pix.pin.hint')}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    indicator: { alignItems: 'center', gap: 10, paddingTop: 8 },
    shortIndicator: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: 0 },
    dots: { flexDirection: 'row', gap: layout.gap },
    dot: { width: 14, height: 14, borderRadius: layout.pillRadius, borderWidth: 2, borderColor: colors.border },
    invalidDot: { borderColor: colors.errorText },
    filledDot: { borderColor: colors.text, backgroundColor: colors.text }
});
