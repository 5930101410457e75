import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';

import { colors, layout } from '@/constants/theme';

const QR_CODE_SIZE = 220;
const QUIET_ZONE_MODULE_COUNT = 4;
/** The capacity of the largest QR code at the lowest error correction level. */
const MAX_QR_CODE_BYTES = 2_953;

/** Renders nothing when `text`, which must be ASCII, does not fit in a QR code. */
export function QrCode({ text, label }: { text: string; label: string }) {
    if (text.length > MAX_QR_CODE_BYTES) {
        return null;
    }
    const { data: rows, size } = encode(text, { border: QUIET_ZONE_MODULE_COUNT });
    const path = rows.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : ''))).join('');
    return (
        <View accessible role="img" aria-label={label} style={styles.frame}>
            <Svg width={QR_CODE_SIZE} height={QR_CODE_SIZE} viewBox={`0 0 ${size} ${size}`}>
                <Path d={path} fill={colors.header} />
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { alignSelf: 'center', marginTop: 4, borderRadius: layout.cardRadius, backgroundColor: colors.text }
});
