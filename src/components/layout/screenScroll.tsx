import { useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, layout } from '@/constants/theme';

// FlashList would keep the old first row in place, and so hide rows that a refresh adds above it.
const NO_POSITION_ANCHOR = { disabled: true };

/** By default, every row that a fast scroll mounted stays mounted. */
const MAX_RECYCLED_ROW_COUNT = 10;

/** Gutters, keyboard behavior and pull to refresh. */
function useScreenScrollProps(onRefresh?: () => Promise<unknown>) {
    const insets = useSafeAreaInsets();
    const [isRefreshing, setIsRefreshing] = useState(false);

    async function handleRefresh() {
        setIsRefreshing(true);
        await onRefresh?.();
        setIsRefreshing(false);
    }

    return {
        keyboardShouldPersistTaps: 'handled',
        indicatorStyle: 'white',
        contentContainerStyle: {
            paddingHorizontal: layout.gutter,
            paddingTop: layout.cardPadding,
            paddingBottom: insets.bottom + layout.gap
        },
        refreshControl: onRefresh && (
            <RefreshControl
                refreshing={isRefreshing}
                onRefresh={() => void handleRefresh()}
                tintColor={colors.link}
                colors={[colors.link]}
                progressBackgroundColor={colors.surfaceRaised}
            />
        )
    } as const;
}

/** The props of a FlashList that fills a screen. */
export function useListScrollProps(onRefresh?: () => Promise<unknown>) {
    return {
        ...useScreenScrollProps(onRefresh),
        maintainVisibleContentPosition: NO_POSITION_ANCHOR,
        maxItemsInRecyclePool: MAX_RECYCLED_ROW_COUNT
    };
}

export function ScreenScroll({ children, onRefresh }: { children: ReactNode; onRefresh?: () => Promise<unknown> }) {
    const scrollProps = useScreenScrollProps(onRefresh);
    return (
        <ScrollView {...scrollProps} contentContainerStyle={[scrollProps.contentContainerStyle, styles.content]}>
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, gap: layout.gap }
});
