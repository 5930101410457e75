import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { SpbTransfer } from '@/api/schemas';
import { Card } from '@/components/card/card';
import { useWindowClass } from '@/components/layout/useWindowClass';
import { AppText } from '@/components/text/appText';
import { colors, layout } from '@/constants/theme';
import { STATUS_APPEARANCES } from '@/features/common/recordBadge';

const STEPS: SpbTransfer['status'][] = ['pending', 'approved', 'sent', 'completed'];

/** Repeats the status badge as a position in the workflow, so it is hidden from screen readers and does not scale. */
export function TransferProgress({ status }: Pick<SpbTransfer, 'status'>) {
    const { t } = useTranslation();
    const { isNarrow } = useWindowClass();
    const currentIndex = STEPS.indexOf(status);
    if (currentIndex === -1) {
        return null;
    }
    const reachedStyle = { backgroundColor: colors[STATUS_APPEARANCES[status].color] };
    return (
        <Card aria-hidden style={styles.card}>
            {STEPS.map((step, index) => (
                <View key={step} style={[styles.step, !isNarrow && styles.equalWidth]}>
                    <View style={[styles.bar, index <= currentIndex && reachedStyle]} />
                    <AppText
                        variant="caption"
                        color={step === status ? 'text' : 'textMuted'}
                        isBold={step === status}
                        allowFontScaling={false}
                    >
                        {t(`statuses.spb.${step}`)}
                    </AppText>
                </View>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', gap: 4, paddingTop: 15 },
    step: { flexGrow: 1, gap: 8 },
    equalWidth: { flexBasis: 0 },
    bar: { height: 5, borderRadius: layout.pillRadius, backgroundColor: colors.surfaceRaised }
});
