import { launchApp } from '@/redux/app/launch';
import { startPlatformListeners } from '@/redux/app/platformListeners';
import { signIn, verifySecondFactor } from '@/redux/session/signIn';
import { saveServerConfig } from '@/redux/settings/settingsThunks';
import { createAppStore } from '@/redux/store';
import type { AppDispatch } from '@/redux/types';
import type { FakeServer, FakeServerOptions } from '../../dev/fakeServer';
import { DATABASES } from '../../dev/server/fixtures';
import type { FakeServices } from '../../dev/standIns/fakeServices';
import { generateTotpCode, TEST_LOGINS, type TestLogin } from '../../dev/testLogins';
import { addCleanupTask, createTestServices, startTestServer, waitForTimers } from './testEnvironment';

export interface StartOptions extends FakeServerOptions {
    /** How far the user got. The default is `signedIn`. */
    stage?: 'freshInstall' | 'signedOut' | 'signedIn';
    login?: TestLogin;
    hasBiometrics?: boolean;
    /** Runs before the first request. */
    prepareServer?: (server: FakeServer) => void;
}

export async function signInStore(dispatch: AppDispatch, login: TestLogin, shouldRemember = false) {
    const { data } = await dispatch(signIn(login.username, login.password));
    if (data?.step === 'secondFactor') {
        await dispatch(verifySecondFactor(generateTotpCode(), shouldRemember));
    }
}

async function launchStore(server: FakeServer, services: FakeServices) {
    const { dispatch, getState } = createAppStore(services).store;
    await dispatch(launchApp());
    const stopListeners = dispatch(startPlatformListeners());
    addCleanupTask(stopListeners);
    return {
        server,
        services,
        dispatch,
        getState,
        stopListeners,
        async restart() {
            // redux-persist writes on a timer.
            await waitForTimers();
            stopListeners();
            return launchStore(server, createTestServices(server, services));
        }
    };
}

/** The real store and API client against a fake server, with no screens. Much faster than `renderApp`. */
export async function startStore(options: StartOptions = {}) {
    const {
        stage = 'signedIn',
        login = TEST_LOGINS.manager,
        hasBiometrics = false,
        prepareServer,
        ...serverOptions
    } = options;
    const server = await startTestServer(serverOptions);
    prepareServer?.(server);
    const services = createTestServices(server);
    services.biometrics.setAvailable(hasBiometrics);

    const app = await launchStore(server, services);
    if (stage !== 'freshInstall') {
        await app.dispatch(saveServerConfig(server.url, DATABASES[0]));
    }
    if (stage === 'signedIn') {
        await signInStore(app.dispatch, login);
    }
    return app;
}
