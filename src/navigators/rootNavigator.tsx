import { DarkTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';

import type { RouteParams } from '@/constants/routes';
import { colors } from '@/constants/theme';
import { useAppSelector } from '@/redux/hooks';
import { selectServerConfig } from '@/redux/settings/settingsSlice';
import { useServices } from '@/services/servicesContext';
import { MainDrawer } from './mainDrawer';
import { SignInNavigator } from './signInNavigator';
import { useSetupLinks } from './useSetupLinks';

const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

export function RootNavigator() {
    const { launchScreen } = useServices();
    const navigationRef = useNavigationContainerRef<RouteParams>();
    const serverConfig = useAppSelector(selectServerConfig);
    const isSignedIn = useAppSelector((state) => state.session !== null);

    useSetupLinks(navigationRef);

    return (
        <NavigationContainer
            // No navigation state survives a sign-in, a sign-out or a change of database.
            key={JSON.stringify([isSignedIn, serverConfig])}
            ref={navigationRef}
            theme={NAVIGATION_THEME}
            onReady={launchScreen.hide}
        >
            {isSignedIn ? <MainDrawer /> : <SignInNavigator hasServerConfig={serverConfig !== null} />}
        </NavigationContainer>
    );
}
