import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, fonts, layout, typography, type ColorName } from '@/constants/theme';

/** Text that is already large grows less, as in the system's own type scale. */
const MAX_SCALED_FONT_SIZE = 40;

interface AppTextProps extends TextProps {
    variant?: keyof typeof typography;
    color?: ColorName;
    isBold?: boolean;
    align?: 'center' | 'right';
}

export function AppText({ variant = 'body', color = 'text', isBold, align, style, ...textProps }: AppTextProps) {
    const textStyle = typography[variant];
    return (
        <Text
            maxFontSizeMultiplier={Math.min(layout.maxFontScale, MAX_SCALED_FONT_SIZE / textStyle.fontSize)}
            style={[styles.text, textStyle, isBold && styles.bold, { color: colors[color], textAlign: align }, style]}
            // Text, unlike View, does not map `aria-live`.
            accessibilityLiveRegion={textProps['aria-live'] === 'polite' ? 'polite' : undefined}
            {...textProps}
        />
    );
}

const styles = StyleSheet.create({
    // Text in a row wraps only if it may shrink.
    text: { flexShrink: 1 },
    bold: { fontFamily: fonts.bold }
});
