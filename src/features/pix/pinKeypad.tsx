import { memo, type Dispatch, type SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Touchable } from '@/components/button/touchable';
import { Icon } from '@/components/icon/icon';
import { useWindowClass } from '@/components/layout/useWindowClass';
import { AppText } from '@/components/text/appText';
import { MAX_PIN_LENGTH } from '@/constants/limits';
import { colors, layout } from '@/constants/theme';

const DIGIT_ROWS = ['123', '456', '789'];
/** Larger digits would make the keys taller and push the receipt out of sight. */
const MAX_DIGIT_SCALE = 1.25;

interface PinKeypadProps {
    /** Receives an updater, so that two taps before the next render both count. */
    onChange: Dispatch<SetStateAction<string>>;
    isDisabled: boolean;
}

/** Replaces the system keyboard, which may be a third party's and may learn what is typed. */
export const PinKeypad = memo(function PinKeypad({ onChange, isDisabled }: PinKeypadProps) {
    const { t } = useTranslation();
    const { isShort } = useWindowClass();
    const rowStyle = [styles.row, isShort && styles.shortRow];

    function renderDigitKey(digit: string) {
        return (
            <Touchable
                key={digit}
                aria-label={digit}
                disabled={isDisabled}
                onPress={() => onChange((pin) => (pin + digit).slice(0, MAX_PIN_LENGTH))}
                style={[styles.key, styles.digitKey]}
            >
                <AppText
                    variant="digit"
                    color={isDisabled ? 'textMuted' : 'text'}
                    maxFontSizeMultiplier={MAX_DIGIT_SCALE}
                >
                    {digit}
                </AppText>
            </Touchable>
        );
    }

    return (
        <View style={isShort ? styles.shortKeypad : styles.keypad}>
            {DIGIT_ROWS.map((digits) => (
                <View key={digits} style={rowStyle}>
                    {digits.split('').map(renderDigitKey)}
                </View>
            ))}
            <View style={rowStyle}>
                <View style={styles.key} />
                {renderDigitKey('0')}
                <Touchable
                    aria-label={t('pix.pin.deleteDigit')}
                    disabled={isDisabled}
                    onPress={() => onChange((pin) => pin.slice(0, -1))}
                    onLongPress={() => onChange('')}
                    style={styles.key}
                >
                    <Icon name="backspace" size={26} color={isDisabled ? 'textMuted' : 'text'} />
                </Touchable>
            </View>
        </View>
    );
});

const styles = StyleSheet.create({
    keypad: { gap: 8 },
    shortKeypad: { gap: 4 },
    row: { minHeight: layout.inputHeight, flexDirection: 'row', gap: 8 },
    shortRow: { minHeight: layout.minTargetSize, gap: 4 },
    key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: layout.controlRadius },
    digitKey: { backgroundColor: colors.surfaceRaised }
});
