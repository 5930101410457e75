import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TextButton, type ButtonAction } from '@/components/button/textButton';
import { Icon, type IconName } from '@/components/icon/icon';
import { AppText } from '@/components/text/appText';
import { getTint, layout } from '@/constants/theme';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
    info: { color: 'link', icon: 'info' },
    warning: { color: 'warning', icon: 'warning' },
    error: { color: 'errorText', icon: 'circleAlert' }
} as const;

interface CalloutProps {
    tone: keyof typeof TONES;
    icon?: IconName;
    title?: string;
    message: string;
    action?: ButtonAction;
}

/** A message that stays beside the content it is about, unlike a notice. */
export function Callout({ tone, icon, title, message, action }: CalloutProps) {
    const { color, icon: defaultIcon } = TONES[tone];
    const { fontScale } = useWindowDimensions();
    useAnnouncement(tone === 'error' ? (title ?? message) : undefined);
    return (
        <View
            aria-live={tone === 'error' ? 'off' : 'polite'}
            collapsable={false}
            style={[styles.callout, { backgroundColor: getTint(color) }]}
        >
            <Icon name={icon ?? defaultIcon} size={18} color={color} />
            <View style={styles.content}>
                {title !== undefined && (
                    <AppText variant="small" color={color} isBold>
                        {title}
                    </AppText>
                )}
                <AppText variant="small" color={color}>
                    {message}
                </AppText>
                {action && (
                    <View style={fontScale <= 1 && styles.compactAction}>
                        <TextButton {...action} color={color} />
                    </View>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    callout: { flexDirection: 'row', gap: 10, padding: 12, borderRadius: layout.controlRadius },
    content: { flex: 1 },
    compactAction: { marginTop: -8, marginBottom: -12 }
});
