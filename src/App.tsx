import { useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { colors } from '@/constants/theme';
import { AppShell } from '@/navigators/appShell';
import { createAppStore } from '@/redux/store';
import type { PlatformServices } from '@/services/platformServices';
import { ServicesContext } from '@/services/servicesContext';

export function App({ services }: { services: PlatformServices }) {
    const [{ store, i18n }] = useState(() => createAppStore(services));
    return (
        <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <ServicesContext value={services}>
                    <StoreProvider store={store}>
                        <I18nextProvider i18n={i18n}>
                            <StatusBar barStyle="light-content" />
                            <AppShell />
                        </I18nextProvider>
                    </StoreProvider>
                </ServicesContext>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1, backgroundColor: colors.background }
});
