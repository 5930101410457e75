import { useWindowDimensions } from 'react-native';

import { layout } from '@/constants/theme';

/** Large text on a large phone leaves as little room as normal text on a small one. */
export function useWindowClass() {
    const { width, height, fontScale } = useWindowDimensions();
    return {
        isShort: height / fontScale < layout.shortWindowHeight,
        isNarrow: width / fontScale < layout.narrowWindowWidth
    };
}
