import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/constants/theme';

/** Puts its children at opposite ends of a row, and on separate lines when they do not fit. */
export function SplitRow({ children }: { children: ReactNode }) {
    return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: layout.gap,
        rowGap: 4
    }
});
