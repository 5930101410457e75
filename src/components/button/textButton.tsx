import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/icon/icon';
import { AppText } from '@/components/text/appText';
import { layout, type ColorName } from '@/constants/theme';
import { Touchable } from './touchable';

export interface ButtonAction {
    label: string;
    onPress: () => void;
}

interface TextButtonProps extends ButtonAction {
    icon?: IconName;
    /** For use beside text of the same color. The label is then underlined. */
    color?: ColorName;
    isDisabled?: boolean;
    /** Limits the label's font scale to that of the header's title. */
    isInHeader?: boolean;
}

export function TextButton({ label, onPress, icon, color, isDisabled, isInHeader }: TextButtonProps) {
    const labelColor = isDisabled ? 'textMuted' : (color ?? 'link');
    return (
        <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress()} style={styles.button}>
            {icon && <Icon name={icon} size={18} color={labelColor} />}
            <AppText
                variant={color ? 'small' : 'label'}
                color={labelColor}
                isBold
                maxFontSizeMultiplier={isInHeader ? layout.maxFrameFontScale : layout.maxFontScale}
                style={color && styles.underlined}
            >
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minWidth: layout.minTargetSize,
        minHeight: layout.minTargetSize,
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6
    },
    underlined: { textDecorationLine: 'underline' }
});
