import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/icon/icon';
import { AppText } from '@/components/text/appText';
import { getTint, layout, type ColorName } from '@/constants/theme';

export interface BadgeProps {
    label: string;
    color: ColorName;
    icon?: IconName;
}

export function Badge({ label, color, icon }: BadgeProps) {
    return (
        <View style={[styles.badge, { backgroundColor: getTint(color) }]}>
            {icon && <Icon name={icon} size={13} color={color} />}
            <AppText variant="badge" color={color}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: 5,
        paddingHorizontal: 9,
        paddingVertical: 4,
        borderRadius: layout.pillRadius
    }
});
