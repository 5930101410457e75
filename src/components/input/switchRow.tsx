import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Touchable } from '@/components/button/touchable';
import { AppText } from '@/components/text/appText';
import { ANIMATION_DURATION_MS, colors, layout } from '@/constants/theme';

const THUMB_OFFSET = 18;

interface SwitchRowProps {
    label: string;
    description?: string;
    value: boolean;
    onValueChange: (value: boolean) => void;
    isDisabled?: boolean;
}

/** The whole row is the switch, so that its label is a touch target too. */
export function SwitchRow({ label, description, value, onValueChange, isDisabled }: SwitchRowProps) {
    const thumbStyle = useAnimatedStyle(
        () => ({
            transform: [{ translateX: withTiming(value ? THUMB_OFFSET : 0, { duration: ANIMATION_DURATION_MS }) }]
        }),
        [value]
    );

    return (
        <Touchable
            role="switch"
            aria-label={label}
            aria-checked={value}
            accessibilityHint={description}
            disabled={isDisabled}
            onPress={() => onValueChange(!value)}
            style={styles.row}
        >
            <View style={styles.labels}>
                {description ? (
                    <>
                        <AppText isBold>{label}</AppText>
                        <AppText variant="caption" color="textMuted">
                            {description}
                        </AppText>
                    </>
                ) : (
                    <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={layout.maxFrameFontScale}>
                        {label}
                    </AppText>
                )}
            </View>
            <View style={[styles.track, value && styles.trackOn, isDisabled && styles.disabled]}>
                <Animated.View style={[styles.thumb, thumbStyle]} />
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: layout.minTargetSize, flexDirection: 'row', alignItems: 'center', gap: layout.gap },
    labels: { flex: 1 },
    track: { width: 46, height: 28, padding: 3, borderRadius: layout.pillRadius, backgroundColor: colors.border },
    trackOn: { backgroundColor: colors.primary },
    disabled: { opacity: 0.5 },
    thumb: { width: 22, height: 22, borderRadius: layout.pillRadius, backgroundColor: colors.text }
});
