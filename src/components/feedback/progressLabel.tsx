import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/text/appText';
import { colors } from '@/constants/theme';

export function ProgressLabel({ label }: { label: string }) {
    return (
        <View aria-live="polite" collapsable={false} style={styles.row}>
            <ActivityIndicator aria-hidden color={colors.link} />
            <AppText variant="small" color="textSecondary">
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 10 }
});
