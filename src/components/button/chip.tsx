import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/icon/icon';
import { AppText } from '@/components/text/appText';
import { colors, layout } from '@/constants/theme';
import { Touchable } from './touchable';

interface ChipProps {
    label: string;
    onPress: () => void;
    accessibilityLabel?: string;
    icon?: IconName;
    hasDropdown?: boolean;
    isLabelHidden?: boolean;
    /** When given, the chip is a radio button. */
    isSelected?: boolean;
    isDisabled?: boolean;
}

export function Chip({
    label,
    onPress,
    accessibilityLabel,
    icon,
    hasDropdown,
    isLabelHidden,
    isSelected,
    isDisabled
}: ChipProps) {
    const color = isSelected ? 'text' : 'textSecondary';
    return (
        <Touchable
            role={isSelected === undefined ? 'button' : 'radio'}
            aria-label={accessibilityLabel ?? label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={styles.target}
        >
            <View style={[styles.chip, isSelected && styles.selected, isDisabled && styles.disabled]}>
                {icon && <Icon name={icon} size={16} color={color} />}
                {!isLabelHidden && (
                    <AppText
                        variant="small"
                        color={color}
                        isBold={isSelected}
                        numberOfLines={1}
                        maxFontSizeMultiplier={layout.maxFrameFontScale}
                    >
                        {label}
                    </AppText>
                )}
                {hasDropdown && <Icon name="chevronDown" size={16} color={color} />}
            </View>
        </Touchable>
    );
}

/** A row of chips that scrolls from one edge of the screen to the other. */
export function ChipRow({ children }: { children: ReactNode }) {
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.row}
            contentContainerStyle={styles.rowContent}
        >
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    target: { minWidth: layout.minTargetSize, minHeight: layout.minTargetSize, justifyContent: 'center' },
    chip: {
        minHeight: 36,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 7,
        paddingHorizontal: 13,
        borderRadius: layout.pillRadius,
        backgroundColor: colors.surface
    },
    selected: { backgroundColor: colors.primary },
    disabled: { opacity: 0.7 },
    row: { flexGrow: 0, marginHorizontal: -layout.gutter },
    rowContent: { flexGrow: 1, alignItems: 'center', gap: 8, paddingHorizontal: layout.gutter }
});
