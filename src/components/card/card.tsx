import { StyleSheet, View, type ViewProps } from 'react-native';

import { Touchable, type TouchableProps } from '@/components/button/touchable';
import { colors, layout } from '@/constants/theme';

export function Card({ style, ...viewProps }: ViewProps) {
    return <View style={[styles.card, style]} {...viewProps} />;
}

export function TouchableCard({ isSelected, style, ...touchableProps }: TouchableProps & { isSelected?: boolean }) {
    return <Touchable style={[styles.card, isSelected && styles.selected, style]} {...touchableProps} />;
}

const styles = StyleSheet.create({
    card: {
        paddingHorizontal: layout.cardPadding - 1,
        paddingVertical: 12,
        borderRadius: layout.cardRadius,
        borderWidth: 1,
        borderColor: 'transparent',
        backgroundColor: colors.surface
    },
    selected: { borderColor: colors.link, backgroundColor: colors.surfaceSelected }
});
