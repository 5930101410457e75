import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/text/appText';
import { fonts } from '@/constants/theme';
import { Logo } from './logo';

/** The logo and the wordmark: stacked, or side by side when `isCompact`. */
export function BrandMark({ isCompact = false }: { isCompact?: boolean }) {
    return (
        <View style={isCompact ? styles.row : styles.column}>
            <Logo size={isCompact ? 40 : 76} />
            <AppText role="heading" variant="amount" allowFontScaling={false} style={styles.wordmark}>
                RUBRICA
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    column: { alignItems: 'center', gap: 20 },
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 12 },
    wordmark: { fontFamily: fonts.display, fontSize: 36, lineHeight: 46, letterSpacing: 2 }
});
