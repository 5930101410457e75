import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/text/appText';
import { colors, layout } from '@/constants/theme';

export function StepIndicator() {
    const { t } = useTranslation();
    return (
        <View accessible role="img" aria-label={t('auth.code.step')} style={styles.row}>
            <View style={styles.completedStep} />
            <View style={styles.connector} />
            <View style={styles.currentStep}>
                <AppText variant="badge" allowFontScaling={false}>
                    2
                </AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    completedStep: { width: 10, height: 10, borderRadius: layout.pillRadius, backgroundColor: colors.link },
    connector: { width: 16, height: 1, backgroundColor: colors.border },
    currentStep: {
        width: 24,
        height: 24,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: layout.pillRadius,
        backgroundColor: colors.primary
    }
});
