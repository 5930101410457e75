import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';

import { ANIMATION_DURATION_MS } from '@/constants/theme';

/** The ref of a sheet's input, focused once the sheet is in place. `autoFocus` would fire while it is off screen. */
export function useSheetAutoFocus(isEnabled = true) {
    const inputRef = useRef<TextInput>(null);
    useEffect(() => {
        const timeoutId = setTimeout(() => isEnabled && inputRef.current?.focus(), 2 * ANIMATION_DURATION_MS);
        return () => clearTimeout(timeoutId);
    }, [isEnabled]);
    return inputRef;
}
