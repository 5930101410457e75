import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button/button';
import type { ButtonAction } from '@/components/button/textButton';
import { Icon, type IconName } from '@/components/icon/icon';
import { useWindowClass } from '@/components/layout/useWindowClass';
import { AppText } from '@/components/text/appText';
import { colors, getTint, layout, type ColorName } from '@/constants/theme';

export interface StateMessageProps {
    icon: IconName;
    color?: ColorName;
    title: string;
    message?: string;
    action?: ButtonAction;
}

/** An empty, error or no-permission state that takes the place of a screen's content. */
export function StateMessage({ icon, color = 'link', title, message, action }: StateMessageProps) {
    const { isShort } = useWindowClass();
    return (
        <View aria-live="polite" collapsable={false} style={[styles.container, !isShort && styles.spacious]}>
            <View style={[styles.circle, { padding: isShort ? 8 : 14, backgroundColor: `${colors[color]}0d` }]}>
                <View style={[styles.circle, { padding: isShort ? 14 : 24, backgroundColor: getTint(color) }]}>
                    <Icon name={icon} size={isShort ? 28 : 40} color={color} />
                </View>
            </View>
            <View style={styles.texts}>
                <AppText role="heading" variant="sheetTitle" align="center">
                    {title}
                </AppText>
                {message !== undefined && (
                    <AppText color="textSecondary" align="center">
                        {message}
                    </AppText>
                )}
            </View>
            {action && <Button {...action} variant="secondary" isCompact />}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { alignItems: 'center', gap: 18, paddingVertical: 12 },
    spacious: { paddingTop: 84, paddingHorizontal: layout.gutter },
    circle: { borderRadius: layout.pillRadius },
    texts: { alignSelf: 'stretch', gap: 10 }
});
