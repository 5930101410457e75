import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Touchable } from '@/components/button/touchable';
import { Icon } from '@/components/icon/icon';
import { AppText } from '@/components/text/appText';
import type { NoticeType } from '@/constants/notices';
import { colors, layout } from '@/constants/theme';

const APPEARANCES = {
    success: { backgroundColor: colors.success, color: 'textOnSuccess', icon: 'circleCheck' },
    warning: { backgroundColor: colors.warning, color: 'header', icon: 'warning' },
    error: { backgroundColor: colors.errorFill, color: 'text', icon: 'circleAlert' }
} as const;

interface NoticeToastProps {
    type: NoticeType;
    message: string;
    onDismiss: () => void;
}

export function NoticeToast({ type, message, onDismiss }: NoticeToastProps) {
    const { t } = useTranslation();
    const { backgroundColor, color, icon } = APPEARANCES[type];
    return (
        <Touchable
            role="alert"
            accessibilityHint={t('common.dismiss')}
            onPress={onDismiss}
            style={[styles.toast, { backgroundColor }]}
        >
            <Icon name={icon} size={22} color={color} />
            <AppText variant="label" color={color} isBold numberOfLines={10}>
                {message}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    toast: {
        alignSelf: 'stretch',
        flexDirection: 'row',
        alignItems: 'center',
        gap: layout.gap,
        marginHorizontal: layout.gap,
        paddingHorizontal: layout.cardPadding,
        paddingVertical: 14,
        borderRadius: layout.cardRadius,
        boxShadow: `0 6px 18px ${colors.backdrop}`
    }
});
