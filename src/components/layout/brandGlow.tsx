import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '@/constants/theme';

/** The cobalt glow behind the top of a screen that has no header band. */
export function BrandGlow() {
    const gradientId = useId();
    return (
        <View aria-hidden style={styles.glow}>
            <Svg width="100%" height="100%" viewBox="0 0 4 3" preserveAspectRatio="none">
                <Defs>
                    <RadialGradient id={gradientId} cx={2} cy={0} r={3} gradientUnits="userSpaceOnUse">
                        <Stop offset={0} stopColor={colors.primaryDark} stopOpacity={0.65} />
                        <Stop offset={1} stopColor={colors.primaryDark} stopOpacity={0} />
                    </RadialGradient>
                </Defs>
                <Rect width={4} height={3} fill={`url(#${gradientId})`} />
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 250, pointerEvents: 'none' }
});
