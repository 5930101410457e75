import { useWindowDimensions } from 'react-native';

import { typography, type ColorName } from '@/constants/theme';
import { formatAmount, getAmountParts } from '@/util/amount';
import { AppText } from './appText';

const HORIZONTAL_MARGIN = 80;
const AVERAGE_CHARACTER_WIDTH_EM = 0.48;
const AFFIX_SCALE = 0.56;

/** The headline amount. It shrinks to fit the window, because an amount is never truncated or wrapped. */
export function LargeAmount({
    amountCents,
    affixColor = 'textSecondary'
}: {
    amountCents: number;
    affixColor?: ColorName;
}) {
    const { width, fontScale } = useWindowDimensions();
    const { prefix, integer, fraction } = getAmountParts(amountCents);
    const maxFontSize = (width - HORIZONTAL_MARGIN) / (formatAmount(amountCents).length * AVERAGE_CHARACTER_WIDTH_EM);
    const fontSize = Math.min(typography.amount.fontSize * fontScale, maxFontSize);
    const lineHeight = fontSize * 1.25;
    const affixProps = {
        variant: 'amount',
        color: affixColor,
        allowFontScaling: false,
        style: { fontSize: fontSize * AFFIX_SCALE, lineHeight }
    } as const;

    return (
        <AppText variant="amount" allowFontScaling={false} style={{ fontSize, lineHeight }}>
            <AppText {...affixProps}>{prefix}</AppText>
            {integer}
            <AppText {...affixProps}>{fraction}</AppText>
        </AppText>
    );
}
