import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/icon/brandMark';
import { BrandGlow } from '@/components/layout/brandGlow';
import { colors } from '@/constants/theme';
import { selectIsLocked } from '@/redux/app/appLockSlice';
import { selectIsPrivacyOverlayVisible } from '@/redux/app/appSlice';
import { useAppSelector } from '@/redux/hooks';
import { LockScreen } from './lockScreen';

/** Covers `children`, which stay mounted. One action swaps the overlay for the lock, so no frame lies between them. */
export function PrivacyLayers({ children }: { children: ReactNode }) {
    // Android calls the newest back handler first, so the lock must not mount before the navigator.
    const isLocked = useAppSelector((state) => selectIsLocked(state) && state.app.launchStatus === 'ready');
    const isOverlayVisible = useAppSelector(selectIsPrivacyOverlayVisible);

    return (
        <>
            {/* If this view were flattened, a sheet's zIndex would lift it above the layers. */}
            <View
                collapsable={false}
                aria-hidden={isLocked || isOverlayVisible}
                style={[styles.content, isLocked && styles.locked]}
            >
                {children}
            </View>
            {isLocked && <LockScreen />}
            {!isLocked && isOverlayVisible && (
                <View testID="privacyOverlay" style={[StyleSheet.absoluteFill, styles.overlay]}>
                    <BrandGlow />
                    <BrandMark />
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    content: { flex: 1 },
    // Not applied under the overlay, which intercepts touches itself: iOS would blur the focused input.
    locked: { pointerEvents: 'none' },
    overlay: { justifyContent: 'center', backgroundColor: colors.background }
});
