import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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

/** Label and value rows: a detail card, or with `isSunken` the receipt on a sheet. Values wrap and are never cut. */
export function FieldTable({ fields, isSunken }: { fields: Field[]; isSunken?: boolean }) {
    return (
        <Card style={[styles.table, isSunken && styles.sunken]}>
            {fields.map(({ label, value, caption, emphasis, trailing }, index) => (
                <View key={label} style={[styles.row, index > 0 && styles.divided]}>
                    <View accessible style={styles.texts}>
                        <AppText variant="label" color="textMuted">
                            {label}
                        </AppText>
                        <View style={styles.values}>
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
                    {trailing}
                </View>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    table: { paddingVertical: 1 },
    sunken: { backgroundColor: colors.background },
    row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 12 },
    divided: { borderTopWidth: 1, borderTopColor: colors.divider },
    texts: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: layout.gap,
        rowGap: 2
    },
    values: { maxWidth: '100%', alignItems: 'flex-end', gap: 2 }
});
