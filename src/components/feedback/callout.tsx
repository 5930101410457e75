import { StyleSheet, View } from 'react-native';

import { TextButton, type ButtonAction } from '@/components/button/textButton';
import { Icon, type IconName } from '@/components/icon/icon';
import { AppText } from '@/components/text/appText';
import { getTint, layout } from '@/constants/theme';
import { useIosAnnouncement } from './useIosAnnouncement';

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
    useIosAnnouncement(tone === 'error' ? (title ?? message) : undefined);
    return (
        <View aria-live="polite" style={[styles.callout, { backgroundColor: getTint(color) }]}>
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
                    <View style={styles.action}>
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
    action: { marginTop: -8, marginBottom: -12 }
});
