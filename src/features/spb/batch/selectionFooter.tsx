import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button/button';
import { ScreenFooter } from '@/components/layout/screen';
import { SplitRow } from '@/components/layout/splitRow';
import { AppText } from '@/components/text/appText';
import { layout } from '@/constants/theme';
import { useAppSelector } from '@/redux/hooks';
import { selectLatestRecord } from '@/redux/records/trackedRecordsSlice';
import { formatAmount, sumAmounts } from '@/util/amount';

export function SelectionFooter({ isOffline, onApprove }: { isOffline: boolean; onApprove: () => void }) {
    const { t } = useTranslation();
    const count = useAppSelector((state) => state.selection?.length ?? 0);
    const totalCents = useAppSelector((state) =>
        sumAmounts(state.selection?.map((transfer) => selectLatestRecord(state, transfer)) ?? [])
    );
    return (
        <ScreenFooter isDark>
            <SplitRow>
                <View accessible aria-live="polite" style={styles.total}>
                    <AppText variant="caption" color="textMuted">
                        {t('batch.total', { count })}
                    </AppText>
                    <AppText variant="sheetTitle" maxFontSizeMultiplier={layout.maxFrameFontScale}>
                        {formatAmount(totalCents)}
                    </AppText>
                </View>
                <Button
                    label={count === 0 ? t('spb.approve') : t('batch.approveCount', { count })}
                    isDisabled={count === 0 || isOffline}
                    onPress={onApprove}
                    style={styles.button}
                />
            </SplitRow>
        </ScreenFooter>
    );
}

const styles = StyleSheet.create({
    total: { flexGrow: 1, maxWidth: '100%' },
    button: { flexGrow: 2 }
});
