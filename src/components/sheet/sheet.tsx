import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';

import { useHardwareBack } from '@/components/layout/useHardwareBack';
import { AppText } from '@/components/text/appText';
import { ANIMATION_DURATION_MS, colors, layout } from '@/constants/theme';
import { useOpenSheetRegistration } from './openSheets';
import type { SheetController } from './useSheet';

const OPEN_ANIMATION = { duration: ANIMATION_DURATION_MS, dampingRatio: 1 };

interface SheetProps {
    controller: SheetController;
    title: string;
    /** While true, the backdrop, a swipe and Android's back button do not close the sheet. */
    isBusy?: boolean;
    /** Scrolls when the sheet does not fit. */
    children: ReactNode;
    /** Stays fixed below the content. */
    footer: ReactNode;
}

/** A bottom sheet. Render it as a sibling after `Screen`, while `controller.isMounted`. */
export function Sheet({ controller, title, isBusy = false, children, footer }: SheetProps) {
    const { t } = useTranslation();
    const sheetRef = useRef<ActionSheetRef>(null);
    const { isClosing } = controller;

    function requestClose() {
        if (!isBusy) {
            controller.close();
        }
    }

    useOpenSheetRegistration();
    // The library's own back handler keeps its first props and lets the event through to the navigator.
    useHardwareBack(requestClose);

    useEffect(() => {
        if (isClosing) {
            sheetRef.current?.hide();
        } else {
            Keyboard.dismiss();
            sheetRef.current?.show();
        }
    }, [isClosing]);

    useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

    return (
        <ActionSheet
            ref={sheetRef}
            // A native modal would cover the notices and the privacy overlay.
            isModal={false}
            closable={!isBusy || isClosing}
            gestureEnabled={!isBusy}
            closeOnPressBack={false}
            headerAlwaysVisible
            onBeforeClose={controller.close}
            onClose={controller.unmount}
            openAnimationConfig={OPEN_ANIMATION}
            overlayColor={colors.backdrop}
            defaultOverlayOpacity={1}
            disableElevation
            backdropProps={{ role: 'button', 'aria-label': t('common.dismiss'), importantForAccessibility: 'no' }}
            containerStyle={styles.container}
            indicatorStyle={styles.indicator}
        >
            <View
                role="dialog"
                aria-modal
                aria-label={title}
                onAccessibilityEscape={requestClose}
                style={[styles.dialog, isClosing && styles.closing]}
            >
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
            </View>
        </ActionSheet>
    );
}

const styles = StyleSheet.create({
    container: {
        borderTopLeftRadius: layout.sheetRadius,
        borderTopRightRadius: layout.sheetRadius,
        backgroundColor: colors.surface
    },
    indicator: { width: 40, height: 4, marginTop: 10, marginBottom: 6, backgroundColor: colors.border },
    dialog: { flexShrink: 1 },
    closing: { pointerEvents: 'none' },
    content: { gap: layout.gap, paddingHorizontal: layout.gutter, paddingTop: 10 },
    footer: { gap: layout.gap, paddingHorizontal: layout.gutter, paddingVertical: layout.gap }
});
