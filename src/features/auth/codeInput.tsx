import { memo, useState, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/text/appText';
import { VERIFICATION_CODE_LENGTH } from '@/constants/limits';
import { colors, layout } from '@/constants/theme';

interface CodeCellProps {
    digit: string;
    isActive: boolean;
    startsGroup: boolean;
}

const CodeCell = memo(function CodeCell({ digit, isActive, startsGroup }: CodeCellProps) {
    return (
        <View style={[styles.cell, isActive && styles.activeCell, startsGroup && styles.groupStart]}>
            <AppText variant="digit">{digit}</AppText>
        </View>
    );
});

interface CodeInputProps {
    code: string;
    onChangeText: (text: string) => void;
    ref: Ref<TextInput>;
}

/** Six cells under one real input, which keeps autofill, the paste menu and screen readers working. */
export function CodeInput({ code, onChangeText, ref }: CodeInputProps) {
    const { t } = useTranslation();
    const [isFocused, setIsFocused] = useState(false);
    return (
        <View>
            <View aria-hidden style={styles.cells}>
                {Array.from({ length: VERIFICATION_CODE_LENGTH }, (_, index) => (
                    <CodeCell
                        key={index}
                        digit={code.charAt(index)}
                        isActive={isFocused && index === code.length}
                        startsGroup={index === VERIFICATION_CODE_LENGTH / 2}
                    />
                ))}
            </View>
            {/* No maxLength: it would cut a pasted "123 456". */}
            <TextInput
                ref={ref}
                aria-label={t('auth.code.label')}
                value={code}
                onChangeText={onChangeText}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                autoFocus
                caretHidden
                keyboardType="number-pad"
                keyboardAppearance="dark"
                textContentType="oneTimeCode"
                // On Android, "one-time-code" means a code sent by SMS.
                autoComplete={Platform.OS === 'android' ? '2fa-app-otp' : 'one-time-code'}
                selectionColor="transparent"
                style={[StyleSheet.absoluteFill, styles.input]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    cells: { flexDirection: 'row', gap: 8 },
    cell: {
        flex: 1,
        minHeight: 62,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: layout.controlRadius,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface
    },
    activeCell: { borderWidth: 2, borderColor: colors.link },
    groupStart: { marginLeft: 10 },
    // iOS does not deliver touches to a fully transparent view. The tiny font keeps the caret at the end after a tap.
    input: { opacity: 0.02, color: 'transparent', fontSize: 1, padding: 0 }
});
