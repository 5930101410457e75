import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowClass } from '@/components/layout/useWindowClass';
import { AppText } from '@/components/text/appText';
import { colors, layout } from '@/constants/theme';
import { Card } from './card';

interface Field {
    label: string;
    value: string;
    /** A second, smaller line below the value. */
    caption?: string;
    /** `muted` is for placeholders such as "Never". */
    emphasis?: 'bold' | 'muted';
    trailing?: ReactNode;
}

function FieldText({ label, value, caption, emphasis }: Field) {
    // A value that does not fit beside its label wraps below it, where it is aligned left.
    const [isWrapped, setIsWrapped] = useState(false);
    return (
        <View accessible style={styles.texts}>
            <AppText variant="label" color="textMuted">
                {label}
            </AppText>
            <View
                onLayout={({ nativeEvent }) => setIsWrapped(nativeEvent.layout.y > 0)}
                style={[styles.values, !isWrapped && styles.inlineValues]}
            >
                <AppText
                    variant="label"
                    color={emphasis === 'muted' ? 'textMuted' : 'text'}
                    isBold={emphasis === 'bold'}
                >
                    {value}
                </AppText>
                {caption ? (
                    <AppText variant="caption" color="textMuted">
                        {caption}
                    </AppText>
                ) : null}
            </View>
        </View>
    );
}

/** Label and value rows: a detail card, or with `isSunken` the receipt on a sheet. Values wrap and are never cut. */
export function FieldTable({ fields, isSunken }: { fields: Field[]; isSunken?: boolean }) {
    const isCompact = useWindowClass().isShort && isSunken;
    return (
        <Card style={[styles.table, isSunken && styles.sunken]}>
            {fields.map((field, index) => (
                <View
                    key={field.label}
                    style={[styles.row, isCompact && styles.compactRow, index > 0 && styles.divided]}
                >
                    <FieldText {...field} />
                    {field.trailing}
                </View>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    table: { paddingVertical: 1 },
    sunken: { backgroundColor: colors.background },
    row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 12 },
    compactRow: { paddingVertical: 7 },
    divided: { borderTopWidth: 1, borderTopColor: colors.divider },
    texts: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: layout.gap,
        rowGap: 2
    },
    values: { maxWidth: '100%', gap: 2 },
    inlineValues: { alignItems: 'flex-end' }
});
