import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/text/appText';
import { colors, getTint, layout } from '@/constants/theme';
import { getInitials } from './initials';

export function Avatar({ name, variant }: { name: string; variant: 'user' | 'company' }) {
    const isUser = variant === 'user';
    return (
        <View aria-hidden style={[styles.avatar, styles[variant]]}>
            <AppText
                variant={isUser ? 'cardAmount' : 'small'}
                color={isUser ? 'text' : 'link'}
                isBold
                allowFontScaling={false}
            >
                {getInitials(name)}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    avatar: { alignItems: 'center', justifyContent: 'center' },
    user: { width: 52, height: 52, borderRadius: layout.pillRadius, backgroundColor: colors.primary },
    company: { width: 40, height: 40, borderRadius: layout.cardRadius, backgroundColor: getTint('link') }
});
