import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-actions-sheet';

import { AppText } from '@/components/text/appText';
import { layout } from '@/constants/theme';

export interface SheetContentProps {
    title: string;
    /** Scrolls when the sheet does not fit. */
    children: ReactNode;
    /** Stays fixed below the content. */
    footer: ReactNode;
}

export function SheetContent({ title, children, footer }: SheetContentProps) {
    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(title);
    }, [title]);

    return (
        <>
            <ScrollView
                keyboardShouldPersistTaps="handled"
                indicatorStyle="white"
                contentContainerStyle={styles.content}
            >
                <AppText role="heading" variant="sheetTitle">
                    {title}
                </AppText>
                {children}
            </ScrollView>
            <View style={styles.footer}>{footer}</View>
        </>
    );
}

const styles = StyleSheet.create({
    content: { gap: layout.gap, paddingHorizontal: layout.gutter, paddingTop: 10 },
    footer: { gap: layout.gap, paddingHorizontal: layout.gutter, paddingVertical: layout.gap }
});
