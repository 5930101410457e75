import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { colors, layout, typography, type ColorName } from '@/constants/theme';

const DOT_COUNT = 5;

/** Replaces an amount in the text style `variant`, for screen readers too. */
export function HiddenAmount({ variant, color = 'text' }: { variant: keyof typeof typography; color?: ColorName }) {
    const { t } = useTranslation();
    const { fontSize, lineHeight } = typography[variant];
    const dotSize = Math.round(fontSize * 0.4);
    return (
        <View
            accessible
            role="img"
            aria-label={t('menu.amountHidden')}
            style={[styles.row, { height: lineHeight, gap: dotSize / 2 }]}
        >
            {Array.from({ length: DOT_COUNT }, (_, index) => (
                <View key={index} style={[styles.dot, { width: dotSize, backgroundColor: colors[color] }]} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    dot: { aspectRatio: 1, borderRadius: layout.pillRadius }
});
