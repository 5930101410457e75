import { AppState } from 'react-native';

import type { AppLifecycle, AppStatus } from '@/services/platformServices';

/** `AppState.currentState` can be null or `unknown` during the launch. */
function parseAppStatus(appState: string | null | undefined): AppStatus {
    return appState === 'background' || appState === 'inactive' ? appState : 'active';
}

export const lifecycle: AppLifecycle = {
    getStatus: () => parseAppStatus(AppState.currentState),
    subscribe(listener) {
        const subscription = AppState.addEventListener('change', (appState) => listener(parseAppStatus(appState)));
        return () => subscription.remove();
    }
};
