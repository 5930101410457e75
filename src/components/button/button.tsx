import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/icon/icon';
import { AppText } from '@/components/text/appText';
import { colors, layout } from '@/constants/theme';
import { Touchable } from './touchable';

export interface ButtonProps {
    label: string;
    onPress: () => void;
    /** `danger` opens a destructive action; `dangerFilled` confirms it. */
    variant?: 'primary' | 'secondary' | 'danger' | 'dangerFilled';
    icon?: IconName;
    isCompact?: boolean;
    isDisabled?: boolean;
    /** The button's own action is running. */
    isBusy?: boolean;
    /** Disabled until something else finishes loading. */
    isLoading?: boolean;
    style?: StyleProp<ViewStyle>;
}

export function Button({
    label,
    onPress,
    variant = 'primary',
    icon,
    isCompact,
    isDisabled,
    isBusy,
    isLoading,
    style
}: ButtonProps) {
    const hasSpinner = isBusy || isLoading;
    const isDimmed = (isDisabled || isLoading) && !isBusy;
    const enabledColor = variant === 'danger' ? 'errorText' : 'text';
    const color = isDimmed ? 'textMuted' : enabledColor;

    return (
        <Touchable
            aria-label={label}
            aria-busy={hasSpinner}
            disabled={isDisabled || hasSpinner}
            onPress={() => onPress()}
            style={[styles.button, styles[variant], isCompact && styles.compact, isDimmed && styles.disabled, style]}
        >
            {/* The label keeps its space under the spinner, so that the button does not change size. */}
            <View style={[styles.label, hasSpinner && styles.hidden]}>
                {icon && <Icon name={icon} color={color} />}
                <AppText
                    variant={isCompact ? 'body' : 'button'}
                    color={color}
                    isBold
                    align="center"
                    maxFontSizeMultiplier={isCompact ? layout.maxFontScale : layout.maxFrameFontScale}
                >
                    {label}
                </AppText>
            </View>
            {hasSpinner && <ActivityIndicator aria-hidden color={colors[color]} style={StyleSheet.absoluteFill} />}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: layout.buttonHeight,
        justifyContent: 'center',
        paddingHorizontal: 14,
        paddingVertical: 5,
        borderRadius: layout.controlRadius,
        borderWidth: 1,
        borderColor: 'transparent'
    },
    label: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 10 },
    hidden: { opacity: 0 },
    compact: { minHeight: 48, paddingHorizontal: 24 },
    primary: { backgroundColor: colors.primary },
    secondary: { borderColor: colors.border },
    danger: { borderColor: colors.errorText },
    dangerFilled: { backgroundColor: colors.errorFill },
    disabled: { backgroundColor: colors.surfaceRaised, borderColor: 'transparent' }
});
