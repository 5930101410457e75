import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHasOpenSheet } from '@/components/sheet/openSheets';
import { colors, layout } from '@/constants/theme';

/** The frame of every screen. A `Sheet` is rendered beside it, not inside, because an open sheet hides it from screen readers. */
export function Screen({ children }: { children: ReactNode }) {
    const insets = useSafeAreaInsets();
    const hasOpenSheet = useHasOpenSheet();
    return (
        // Edge-to-edge Android does not resize the window for the keyboard, so both platforms need the padding.
        <KeyboardAvoidingView
            aria-hidden={hasOpenSheet}
            behavior="padding"
            keyboardVerticalOffset={-insets.bottom}
            style={styles.screen}
        >
            {children}
        </KeyboardAvoidingView>
    );
}

/** Holds a screen's main action above the home indicator and the keyboard. */
export function ScreenFooter({ children, isDark }: { children: ReactNode; isDark?: boolean }) {
    const insets = useSafeAreaInsets();
    return (
        <View style={[styles.footer, isDark && styles.dark, { paddingBottom: insets.bottom + layout.gap }]}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    footer: { gap: layout.gap, paddingHorizontal: layout.gutter, paddingTop: layout.gap },
    dark: { backgroundColor: colors.header }
});
