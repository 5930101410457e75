import Svg, { Path, Rect } from 'react-native-svg';

import { colors } from '@/constants/theme';

export function Logo({ size }: { size: number }) {
    return (
        <Svg width={size} height={size} viewBox="0 0 96 96" fill="none" strokeWidth={8} aria-hidden>
            <Rect width={96} height={96} rx={20} fill={colors.primary} />
            <Path d="M37 49l17 20 23-27" stroke={colors.accent} />
            <Path d="M24 75V24h20l8 8v9l-8 8H24" stroke={colors.text} />
        </Svg>
    );
}
