import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';

import { useHardwareBack } from '@/components/layout/useHardwareBack';
import { ANIMATION_DURATION_MS, colors, layout } from '@/constants/theme';
import { useOpenSheetRegistration } from './openSheets';
import { SheetContent, type SheetContentProps } from './sheetContent';
import type { SheetController } from './useSheet';

const OPEN_ANIMATION = { duration: ANIMATION_DURATION_MS, dampingRatio: 1 };

interface SheetFrameProps {
    controller: SheetController;
    label: string;
    /** While true, the backdrop, a swipe and Android's back button do not close the sheet. */
    isBusy?: boolean;
    children: ReactNode;
}

/** A bottom sheet. Render it as a sibling after `Screen`, while `controller.isMounted`. */
export function Sheet({ controller, isBusy, ...contentProps }: Omit<SheetFrameProps, 'label'> & SheetContentProps) {
    return (
        <SheetFrame controller={controller} label={contentProps.title} isBusy={isBusy}>
            <SheetContent {...contentProps} />
        </SheetFrame>
    );
}

/** For a sheet with several steps, each of which renders its own `SheetContent`. */
export function SheetFrame({ controller, label, isBusy = false, children }: SheetFrameProps) {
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
                accessibilityViewIsModal
                aria-label={label}
                onAccessibilityEscape={requestClose}
                style={[styles.dialog, isClosing && styles.closing]}
            >
                {children}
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
    closing: { pointerEvents: 'none' }
});
