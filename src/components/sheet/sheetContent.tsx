import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScrollHandlers } from 'react-native-actions-sheet';
import { LegacyScrollView } from 'react-native-gesture-handler';

import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { AppText } from '@/components/text/appText';
import { colors, layout } from '@/constants/theme';

export interface SheetContentProps {
    title: string;
    /** Scrolls when the sheet does not fit. */
    children: ReactNode;
    /** Stays fixed below the content. */
    footer: ReactNode;
}

export function SheetContent({ title, children, footer }: SheetContentProps) {
    const scrollHandlers = useScrollHandlers<LegacyScrollView>();
    const [viewportHeight, setViewportHeight] = useState(0);
    const [contentHeight, setContentHeight] = useState(0);
    useAnnouncement(title);

    return (
        <>
            {/* Gesture Handler 3's ScrollView ignores `simultaneousHandlers`, so the sheet's swipe would cancel scrolling. */}
            <LegacyScrollView
                {...scrollHandlers}
                onLayout={({ nativeEvent }) => {
                    scrollHandlers.onLayout();
                    setViewportHeight(nativeEvent.layout.height);
                }}
                onContentSizeChange={(_width, height) => setContentHeight(height)}
                bounces={false}
                keyboardShouldPersistTaps="handled"
                indicatorStyle="white"
                persistentScrollbar
                contentContainerStyle={styles.content}
            >
                <AppText role="heading" variant="sheetTitle" maxFontSizeMultiplier={layout.maxFrameFontScale}>
                    {title}
                </AppText>
                {children}
            </LegacyScrollView>
            <View style={[styles.footer, contentHeight - viewportHeight > layout.gap && styles.overflowEdge]}>
                {footer}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    content: { gap: layout.gap, paddingHorizontal: layout.gutter, paddingTop: 8, paddingBottom: 4 },
    footer: { gap: layout.gap, paddingHorizontal: layout.gutter, paddingTop: 10, paddingBottom: layout.gap },
    // Shows that the content continues below the footer.
    overflowEdge: { boxShadow: `0 -1px 0 ${colors.border}, 0 -14px 14px -8px ${colors.backdrop}` }
});
