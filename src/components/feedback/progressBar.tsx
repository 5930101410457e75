import { StyleSheet, View } from 'react-native';

import { colors, layout, type ColorName } from '@/constants/theme';

interface ProgressBarProps {
    label: string;
    /** From 0 to 1. */
    fraction: number;
    color?: ColorName;
}

export function ProgressBar({ label, fraction, color = 'link' }: ProgressBarProps) {
    const percent = Math.min(100, Math.max(0, fraction * 100));
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(percent)}
            style={styles.track}
        >
            <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: { height: 6, borderRadius: layout.pillRadius, backgroundColor: colors.surfaceRaised, overflow: 'hidden' },
    fill: { height: '100%', borderRadius: layout.pillRadius }
});
