import { StyleSheet, View } from 'react-native';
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

function ModuleTile({
    title,
    icon,
    routeName,
    badgeLabel,
    caption,
    isFullWidth
}: MenuModule & { isFullWidth: boolean }) {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const badge = badgeLabel !== undefined && <Badge label={badgeLabel} color="warning" />;
    const labels = (
        <View style={styles.labels}>
            <AppText isBold>{title}</AppText>
            {caption === null ? (
                <HiddenAmount variant="caption" color="textMuted" />
            ) : (
                <AppText variant="caption" color="textMuted">
                    {caption}
                </AppText>
            )}
        </View>
    );

    return (
        <TouchableCard
            aria-label={title}
            accessibilityHint={[badgeLabel, caption ?? t('menu.amountHidden')].filter(Boolean).join(', ')}
            onPress={() => navigation.navigate(routeName)}
            style={isFullWidth ? styles.fullTile : styles.halfTile}
        >
            {isFullWidth ? (
                <>
                    <IconTile name={icon} />
                    <View style={[styles.badgeRow, styles.fullTileContent]}>
                        {labels}
                        {badge}
                    </View>
                </>
            ) : (
                <>
                    <View style={styles.badgeRow}>
                        <IconTile name={icon} />
                        {badge}
                    </View>
                    {labels}
                </>
            )}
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
    fullTileContent: { flex: 1, alignItems: 'center' },
    badgeRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'flex-start',
        justifyContent: 'space-between',
        gap: 4
    },
    labels: { maxWidth: '100%' }
});
