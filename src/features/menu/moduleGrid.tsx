import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { TouchableCard } from '@/components/card/card';
import { Badge } from '@/components/feedback/badge';
import { IconTile } from '@/components/icon/iconTile';
import { useWindowClass } from '@/components/layout/useWindowClass';
import { AppText } from '@/components/text/appText';
import { layout } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { HiddenAmount } from './hiddenAmount';
import type { MenuModule } from './useMenuModules';

/** In a narrower window, "12 pendentes" does not fit beside the icon of a half-width tile. */
const MIN_WINDOW_WIDTH_FOR_BADGE_LABEL = 390;

function ModuleTile({
    title,
    icon,
    routeName,
    pendingCount,
    caption,
    isFullWidth
}: MenuModule & { isFullWidth: boolean }) {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const { width, fontScale } = useWindowDimensions();
    const countLabel = pendingCount === undefined ? undefined : t('menu.pendingCount', { count: pendingCount });
    const isBadgeCompact = !isFullWidth && width / fontScale < MIN_WINDOW_WIDTH_FOR_BADGE_LABEL;

    const renderWithBadge = (element: ReactNode) => (
        <View style={styles.badgeRow}>
            {element}
            {countLabel !== undefined && (
                <Badge
                    label={isBadgeCompact ? String(pendingCount) : countLabel}
                    icon={isBadgeCompact ? 'clock' : undefined}
                    color="warning"
                />
            )}
        </View>
    );
    const iconTile = <IconTile name={icon} />;
    const titleText = <AppText isBold>{title}</AppText>;

    return (
        <TouchableCard
            aria-label={title}
            accessibilityHint={[countLabel, caption ?? t('menu.amountHidden')].filter(Boolean).join(', ')}
            onPress={() => navigation.navigate(routeName)}
            style={isFullWidth ? styles.fullTile : styles.halfTile}
        >
            {isFullWidth ? iconTile : renderWithBadge(iconTile)}
            <View style={isFullWidth && styles.fill}>
                {isFullWidth ? renderWithBadge(titleText) : titleText}
                {caption === null ? (
                    <HiddenAmount variant="caption" color="textMuted" />
                ) : (
                    <AppText variant="caption" color="textMuted">
                        {caption}
                    </AppText>
                )}
            </View>
        </TouchableCard>
    );
}

/** Two columns, or one in a narrow window. An unpaired last tile takes the full width. */
export function ModuleGrid({ modules }: { modules: MenuModule[] }) {
    const { isNarrow } = useWindowClass();
    const pairedTileCount = isNarrow ? 0 : modules.length - (modules.length % 2);
    return (
        <View style={styles.grid}>
            {modules.map((menuModule, index) => (
                <ModuleTile key={menuModule.routeName} {...menuModule} isFullWidth={index >= pairedTileCount} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: layout.gap },
    halfTile: {
        width: '40%',
        flexGrow: 1,
        minHeight: 138,
        justifyContent: 'space-between',
        gap: 8,
        paddingVertical: 15
    },
    fullTile: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: layout.gap },
    fill: { flex: 1 },
    badgeRow: {
        minHeight: 24,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'flex-start',
        justifyContent: 'space-between',
        gap: 4
    }
});
