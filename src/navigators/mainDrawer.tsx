import { StyleSheet } from 'react-native';
import { createDrawerNavigator } from '@react-navigation/drawer';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { colors } from '@/constants/theme';
import { DrawerContent } from '@/features/menu/drawerContent';
import { MainStack } from './mainStack';

const Drawer = createDrawerNavigator<{ Main: undefined }>();

export function MainDrawer() {
    const { t } = useTranslation();
    return (
        <Drawer.Navigator
            drawerContent={(props) => <DrawerContent {...props} />}
            screenOptions={({ route }) => ({
                headerShown: false,
                drawerType: 'front',
                drawerStyle: styles.drawer,
                overlayColor: colors.backdrop,
                overlayAccessibilityLabel: t('common.dismiss'),
                // Elsewhere, a swipe from the edge goes back.
                swipeEnabled: (getFocusedRouteNameFromRoute(route) ?? 'Menu') === 'Menu'
            })}
        >
            <Drawer.Screen name="Main" component={MainStack} />
        </Drawer.Navigator>
    );
}

const styles = StyleSheet.create({
    drawer: { backgroundColor: colors.header, borderTopRightRadius: 0, borderBottomRightRadius: 0 }
});
