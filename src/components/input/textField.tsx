import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { AppText } from '@/components/text/appText';
import { colors, fonts, layout, typography } from '@/constants/theme';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
    label: string;
    isLabelHidden?: boolean;
    /** Shown below the field. Use `isInvalid` when the message is shown elsewhere. */
    errorMessage?: string;
    isInvalid?: boolean;
    leading?: ReactNode;
    trailing?: ReactNode;
    /** `sunken` is for fields on a sheet. */
    variant?: 'raised' | 'sunken' | 'pill';
    ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps) {
    const {
        label,
        isLabelHidden,
        errorMessage,
        isInvalid,
        leading,
        trailing,
        variant = 'raised',
        ...inputProps
    } = props;
    const [isFocused, setIsFocused] = useState(false);
    useAnnouncement(errorMessage);

    return (
        <View style={styles.field}>
            {!isLabelHidden && (
                <AppText aria-hidden variant="label" color="textSecondary">
                    {label}
                </AppText>
            )}
            <View
                style={[
                    styles.box,
                    styles[variant],
                    isFocused && styles.focused,
                    (isInvalid || !!errorMessage) && styles.invalid
                ]}
            >
                {leading}
                <TextInput
                    aria-label={label}
                    autoCapitalize="none"
                    autoCorrect={false}
                    keyboardAppearance="dark"
                    maxFontSizeMultiplier={layout.maxFontScale}
                    placeholderTextColor={colors.textMuted}
                    cursorColor={colors.link}
                    {...inputProps}
                    onFocus={() => setIsFocused(true)}
                    onBlur={() => setIsFocused(false)}
                    style={[styles.input, inputProps.multiline && styles.multiline]}
                />
                {trailing}
            </View>
            {errorMessage ? (
                <AppText variant="small" color="errorText">
                    {errorMessage}
                </AppText>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 8 },
    box: {
        minHeight: layout.inputHeight,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingHorizontal: 14,
        borderRadius: layout.controlRadius,
        borderWidth: 1,
        borderColor: colors.border
    },
    raised: { backgroundColor: colors.surface },
    sunken: { backgroundColor: colors.background },
    pill: { minHeight: 48, borderRadius: layout.pillRadius, backgroundColor: colors.surface },
    focused: { borderWidth: 2, paddingHorizontal: 13, borderColor: colors.link },
    invalid: { borderColor: colors.errorText },
    input: {
        flex: 1,
        minWidth: 0,
        alignSelf: 'stretch',
        paddingHorizontal: 0,
        paddingVertical: 8,
        fontFamily: fonts.regular,
        fontSize: typography.body.fontSize,
        color: colors.text
    },
    multiline: { minHeight: 84, maxHeight: 140, paddingVertical: 12, textAlignVertical: 'top' }
});
