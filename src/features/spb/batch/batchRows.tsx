import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SpbTransfer } from '@/api/schemas';
import { Badge, type BadgeProps } from '@/components/feedback/badge';
import { SplitRow } from '@/components/layout/splitRow';
import { useWindowClass } from '@/components/layout/useWindowClass';
import { AppText } from '@/components/text/appText';
import { colors, layout } from '@/constants/theme';
import { formatBankAccount } from '@/features/spb/bankNames';
import { useDateFormat } from '@/hooks/useDateFormat';
import { formatAmount } from '@/util/amount';
import { joinDetails } from '@/util/text';

const MIN_TEXT_WIDTH = 110;

interface BatchRowProps {
    transfer: SpbTransfer;
    badge?: BadgeProps;
    /** A warning, or the reason for the badge. */
    note?: string;
}

export const BatchRow = memo(function BatchRow({ transfer, badge, note }: BatchRowProps) {
    const { formatDate } = useDateFormat();
    const wrappingStyle = { flexGrow: 1, flexBasis: MIN_TEXT_WIDTH * useWindowClass().fontScale };
    return (
        <View accessible role="listitem" style={styles.row}>
            <SplitRow>
                <AppText variant="label" style={wrappingStyle}>
                    {transfer.beneficiaryName}
                </AppText>
                <AppText variant="label" isBold>
                    {formatAmount(transfer.amountCents)}
                </AppText>
            </SplitRow>
            <SplitRow>
                <AppText variant="caption" color="textMuted" style={wrappingStyle}>
                    {joinDetails(
                        badge ? undefined : formatDate(transfer.date, 'dayMonth'),
                        formatBankAccount(transfer)
                    )}
                </AppText>
                {badge && <Badge {...badge} />}
            </SplitRow>
            {note !== undefined && (
                <AppText variant="caption" color={badge?.color ?? 'warning'}>
                    {note}
                </AppText>
            )}
        </View>
    );
});

export function BatchRowList({ children }: { children: ReactNode }) {
    return (
        <View role="list" style={styles.list}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: 1, borderRadius: layout.cardRadius, backgroundColor: colors.divider, overflow: 'hidden' },

    row: { gap: 4, paddingHorizontal: layout.cardPadding, paddingVertical: 12, backgroundColor: colors.background }
});
