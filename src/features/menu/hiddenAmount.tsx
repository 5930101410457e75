import { StyleSheet, View } from 'react-native';

import { colors, layout, typography, type ColorName } from '@/constants/theme';

const DOT_COUNT = 5;

/** Replaces an amount in the text style `variant`. Its parent supplies the accessibility label. */
export function HiddenAmount({ variant, color = 'text' }: { variant: keyof typeof typography; color?: ColorName }) {
    const { fontSize, lineHeight } = typography[variant];
    const dotSize = Math.round(fontSize * 0.4);
    return (
        <View style={[styles.row, { height: lineHeight, gap: 2 + dotSize / 3 }]}>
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
