import { StyleSheet, View } from 'react-native';

import { getRecordDate, getRecordName, type FinancialRecord } from '@/api/records';
import { TouchableCard } from '@/components/card/card';
import { Badge } from '@/components/feedback/badge';
import { Icon } from '@/components/icon/icon';
import { useWindowClass } from '@/components/layout/useWindowClass';
import { AppText } from '@/components/text/appText';
import { layout } from '@/constants/theme';
import { useRecordBadge } from '@/features/common/recordBadge';
import { useDateFormat } from '@/hooks/useDateFormat';
import { formatAmount } from '@/util/amount';
import { joinDetails } from '@/util/text';

// When less than these widths is left, the amount or badge moves to its own line instead of being cut.
const MIN_NAME_WIDTH = 120;
const MIN_DATE_LINE_WIDTH = 80;

interface RecordCardProps {
    /** The result of `useLatestRecord`, not the list's row. */
    record: FinancialRecord;
    /** The second line: an account or a key. */
    details: string;
    /** Follows the date on the third line. */
    note?: string;
    /** When given, the card is a checkbox. */
    selection?: 'checked' | 'unchecked' | 'disabled';
    onPress: () => void;
    onLongPress?: () => void;
}

export function RecordCard({ record, details, note, selection, onPress, onLongPress }: RecordCardProps) {
    const { formatDate } = useDateFormat();
    const { isNarrow, fontScale } = useWindowClass();
    const badge = useRecordBadge(record);
    const name = getRecordName(record);
    const amount = formatAmount(record.amountCents);
    const dateLine = joinDetails(formatDate(getRecordDate(record), 'dayMonth'), note);
    const isChecked = selection === 'checked';

    return (
        <TouchableCard
            role={selection ? 'checkbox' : 'button'}
            aria-label={[name, amount, badge.label, details, dateLine].join(', ')}
            aria-checked={selection && isChecked}
            disabled={selection === 'disabled'}
            isSelected={isChecked}
            onPress={onPress}
            onLongPress={onLongPress}
            style={[styles.card, selection === 'disabled' && styles.disabled]}
        >
            {selection && (
                <Icon name={isChecked ? 'squareCheck' : 'square'} size={22} color={isChecked ? 'link' : 'border'} />
            )}
            <View style={styles.lines}>
                <View style={styles.line}>
                    <AppText
                        isBold
                        numberOfLines={isNarrow ? 2 : 1}
                        style={[styles.leadingText, { flexBasis: MIN_NAME_WIDTH * fontScale }]}
                    >
                        {name}
                    </AppText>
                    <AppText variant="cardAmount">{amount}</AppText>
                </View>
                <AppText variant="caption" color="textMuted" numberOfLines={3}>
                    {details}
                </AppText>
                <View style={[styles.line, styles.lastLine]}>
                    <AppText
                        variant="small"
                        color="textSecondary"
                        numberOfLines={isNarrow ? 2 : 1}
                        style={[styles.leadingText, { flexBasis: MIN_DATE_LINE_WIDTH * fontScale }]}
                    >
                        {dateLine}
                    </AppText>
                    <Badge {...badge} />
                </View>
            </View>
        </TouchableCard>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: layout.gap },
    disabled: { opacity: 0.5 },
    lines: { flex: 1, gap: 2 },
    line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10, rowGap: 2 },
    lastLine: { marginTop: 5 },
    leadingText: { flexGrow: 1 }
});
