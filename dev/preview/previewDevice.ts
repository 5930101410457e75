import { createObservable } from '../standIns/emitter';
import type { FakeServices } from '../standIns/fakeServices';
import { createBrowserServices } from './browserServices';
import { CONTROL_PATH, type ServerCommand, type ServerStatus } from './protocol';

export const SETTINGS_KEY = 'rubrica.deviceSettings';

/** The phone's own settings. They survive a reload, as they survive a restart of the app. */
export interface DeviceSettings {
    isAirplaneMode: boolean;
    hasBiometrics: boolean;
    /** Read at launch. */
    fontScale: number;
}

export type PreviewDevice = Awaited<ReturnType<typeof createPreviewDevice>>;

declare global {
    interface Window {
        /** Set on the top-level window. The framed app and the browser tests read it from there. */
        previewDevice: PreviewDevice;
    }
}

function createDeviceSettings({ network, biometrics }: FakeServices) {
    const settings = createObservable<DeviceSettings>({
        isAirplaneMode: false,
        hasBiometrics: true,
        fontScale: 1,
        ...JSON.parse(sessionStorage.getItem(SETTINGS_KEY) ?? '{}')
    });

    function applySettings() {
        const currentSettings = settings.getValue();
        sessionStorage.setItem(SETTINGS_KEY, JSON.stringify(currentSettings));
        network.setConnected(navigator.onLine && !currentSettings.isAirplaneMode);
        biometrics.setAvailable(currentSettings.hasBiometrics);
    }

    applySettings();
    settings.subscribe(applySettings);
    window.addEventListener('online', applySettings);
    window.addEventListener('offline', applySettings);
    return settings;
}

async function postCommand(command: ServerCommand): Promise<ServerStatus> {
    const response = await fetch(CONTROL_PATH, { method: 'POST', body: JSON.stringify(command) });
    if (!response.ok) {
        throw new Error(`Command "${command.type}" failed: ${await response.text()}`);
    }
    return response.json();
}

/** The simulated phone, and its link to the fake server's controls. */
export async function createPreviewDevice() {
    const services = createBrowserServices();
    const settings = createDeviceSettings(services);
    const serverStatus = createObservable(await postCommand({ type: 'getStatus' }));

    function synchronizeClock() {
        services.clock.advance(serverStatus.getValue().clockOffsetMs - services.clock.getOffsetMs());
    }
    synchronizeClock();
    serverStatus.subscribe(synchronizeClock);

    return {
        services,
        settings,
        serverStatus,
        updateSettings: (changes: Partial<DeviceSettings>) => settings.setValue({ ...settings.getValue(), ...changes }),
        sendCommand: async (command: ServerCommand) => serverStatus.setValue(await postCommand(command)),
        /** Restores the server's sample data and reinstalls the app. */
        async resetAll() {
            await postCommand({ type: 'reset' });
            for (const storage of [services.storage, services.secureStorage]) {
                await storage.clear();
                // The app runs until the page unloads, and would store its state again.
                storage.setFailure({ operation: 'write' });
            }
            sessionStorage.removeItem(SETTINGS_KEY);
            location.reload();
        }
    };
}
