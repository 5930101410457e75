import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/button/iconButton';
import { useWindowClass } from '@/components/layout/useWindowClass';
import { AppText } from '@/components/text/appText';
import { colors, layout } from '@/constants/theme';

interface HeaderProps {
    title: string;
    /** Replaces the back button. */
    leading?: ReactNode;
    /** Usually the company. On a short screen with a back button, it goes below the title. */
    trailing?: ReactNode;
    /** Shown below the title, inside the band: a subtitle or filters. */
    children?: ReactNode;
}

/** The dark band at the top of a screen. On a short screen the title moves into the navigation bar. */
export function Header({ title, leading, trailing, children }: HeaderProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const insets = useSafeAreaInsets();
    const { isShort } = useWindowClass();
    const isStacked = isShort && leading === undefined;

    return (
        <View style={[styles.header, { paddingTop: insets.top + 4 }]}>
            <View style={styles.navigationBar}>
                {leading ?? <IconButton icon="back" label={t('common.back')} onPress={() => navigation.goBack()} />}
                {isShort && (
                    <View style={styles.compactTitle}>
                        <AppText
                            role="heading"
                            variant="cardAmount"
                            numberOfLines={2}
                            maxFontSizeMultiplier={layout.maxFrameFontScale}
                        >
                            {title}
                        </AppText>
                        {isStacked && trailing}
                    </View>
                )}
                {!isStacked && <View style={[styles.trailing, !isShort && styles.fill]}>{trailing}</View>}
            </View>
            {!isShort && (
                <AppText role="heading" variant="title" style={styles.title}>
                    {title}
                </AppText>
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { gap: 2, paddingHorizontal: layout.gutter, paddingBottom: 6, backgroundColor: colors.header },
    navigationBar: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: layout.gap },
    compactTitle: { flex: 1, alignItems: 'flex-start' },
    trailing: { flexShrink: 1, alignItems: 'flex-end' },
    fill: { flex: 1 },
    title: { marginTop: 2, marginBottom: 9 }
});
