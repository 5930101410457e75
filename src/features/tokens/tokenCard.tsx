import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { Token } from '@/api/schemas';
import { Card } from '@/components/card/card';
import { IconTile } from '@/components/icon/iconTile';
import { AppText } from '@/components/text/appText';
import { colors, layout } from '@/constants/theme';
import { useDateFormat } from '@/hooks/useDateFormat';
import { getTokenLabel } from '@/redux/tokens/deletionNotice';
import { useServices } from '@/services/servicesContext';
import { roundDuration } from '@/util/duration';

function formatLastUse(t: TFunction, { lastUsedAt }: Token, currentTime: number): string {
    if (lastUsedAt === null) {
        return t('tokens.neverUsed');
    }
    // A negative duration, from a server clock that runs ahead, is expressed in seconds too.
    const { unit, count } = roundDuration(currentTime - Date.parse(lastUsedAt));
    return unit === 'second'
        ? t('tokens.usedJustNow')
        : t('tokens.lastUsed', { duration: t(`common.durations.${unit}`, { count }) });
}

interface TokenCardProps {
    token: Token;
    /** For a confirmation sheet, where the label is never cut. */
    isSunken?: boolean;
    trailing?: ReactNode;
}

export function TokenCard({ token, isSunken, trailing }: TokenCardProps) {
    const { t } = useTranslation();
    const { clock } = useServices();
    const { formatDate } = useDateFormat();
    return (
        <Card style={[styles.card, isSunken && styles.sunken]}>
            <IconTile name={token.current ? 'smartphone' : 'key'} />
            <View accessible style={styles.texts}>
                <AppText isBold numberOfLines={isSunken ? undefined : 2}>
                    {getTokenLabel(t, token)}
                </AppText>
                <AppText variant="caption" color="textMuted">
                    {t('tokens.created', { date: formatDate(token.createdAt, 'date') })}
                </AppText>
                <AppText variant="caption" color="textMuted">
                    {formatLastUse(t, token, clock.getTime())}
                </AppText>
            </View>
            {trailing}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: layout.gap },
    sunken: { backgroundColor: colors.background },
    texts: { flex: 1 }
});
