import { useWindowDimensions } from 'react-native';

import { layout } from '@/constants/theme';

/** Large text on a large phone leaves as little room as normal text on a small one. */
export function useWindowClass() {
    const { width, height, fontScale: systemFontScale } = useWindowDimensions();
    const fontScale = Math.min(systemFontScale, layout.maxFontScale);
    return {
        fontScale,
        isShort: height / fontScale < layout.shortWindowHeight,
        isNarrow: width / fontScale < layout.narrowWindowWidth
    };
}
