import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/icon/icon';
import { layout, type ColorName } from '@/constants/theme';
import { Touchable } from './touchable';

interface IconButtonProps {
    icon: IconName;
    label: string;
    onPress: () => void;
    size?: number;
    color?: ColorName;
    isDisabled?: boolean;
}

/** Occupies only the icon's size in the layout; the touch target extends around it. */
export function IconButton({ icon, label, onPress, size = 24, color, isDisabled }: IconButtonProps) {
    return (
        <Touchable
            aria-label={label}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={[styles.button, { margin: (size - layout.minTargetSize) / 2 }]}
        >
            <Icon name={icon} size={size} color={isDisabled ? 'border' : color} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        width: layout.minTargetSize,
        height: layout.minTargetSize,
        alignItems: 'center',
        justifyContent: 'center'
    }
});
