import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `message` when it appears. `aria-live` works only on Android, and not for a newly mounted view. */
export function useAnnouncement(message: string | undefined) {
    useEffect(() => {
        if (message) {
            AccessibilityInfo.announceForAccessibility(message);
        }
    }, [message]);
}
