import { StyleSheet, View } from 'react-native';

import { getTint, layout } from '@/constants/theme';
import { Icon, type IconName } from './icon';

export function IconTile({ name }: { name: IconName }) {
    return (
        <View style={styles.tile}>
            <Icon name={name} color="link" />
        </View>
    );
}

const styles = StyleSheet.create({
    tile: {
        width: 40,
        height: 40,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: layout.cardRadius,
        backgroundColor: getTint('link')
    }
});
