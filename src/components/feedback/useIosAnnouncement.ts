import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Announces `message` to VoiceOver when it appears, because `aria-live` works only on Android. */
export function useIosAnnouncement(message: string | undefined) {
    useEffect(() => {
        if (message && Platform.OS === 'ios') {
            AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
        }
    }, [message]);
}
