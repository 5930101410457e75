import { cleanup, configure, render, waitFor } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { App } from '@/App';
import type { FakeServer } from '../../dev/fakeServer';
import type { FakeServices } from '../../dev/standIns/fakeServices';
import { startStore, type StartOptions } from './startStore';
import { addCleanupTask, createTestServices, waitForTimers } from './testEnvironment';

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

// Responses arrive from a real socket at any time, so React must not expect every update inside act().
beforeEach(() => {
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

interface LaunchOptions {
    hasBiometrics?: boolean;
    /** Runs before the app mounts. */
    prepareServices?: (services: FakeServices) => void;
}

async function mountApp(
    server: FakeServer,
    previousServices: FakeServices,
    { hasBiometrics = false, prepareServices }: LaunchOptions
) {
    const services = createTestServices(server, previousServices);
    services.biometrics.setAvailable(hasBiometrics);
    prepareServices?.(services);
    const { unmount } = render(<App services={services} />);
    addCleanupTask(cleanup);
    await waitFor(() => expect(services.launchScreen.isHidden()).toBe(true));
    return {
        server,
        services,
        /** Ends the process and launches a new one with the same storage. */
        async restart(options?: LaunchOptions) {
            // redux-persist writes on a timer.
            await waitForTimers();
            unmount();
            return mountApp(server, services, { hasBiometrics, ...options });
        }
    };
}

/** Renders the real app against a fake server. By default the manager is signed in and the Menu is shown. */
export async function renderApp({ prepareServices, ...options }: StartOptions & LaunchOptions = {}) {
    const { server, services, stopListeners } = await startStore(options);
    stopListeners();
    server.requests.length = 0;
    return mountApp(server, services, { hasBiometrics: options.hasBiometrics, prepareServices });
}
