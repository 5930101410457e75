import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import BootSplash from 'react-native-bootsplash';
import { getLocales } from 'react-native-localize';

import type { PlatformServices } from '@/services/platformServices';
import { createBiometrics } from './biometrics';
import { deepLinks } from './deepLinks';
import { device } from './device';
import { files } from './files';
import { haptics } from './haptics';
import { lifecycle } from './lifecycle';
import { createNetworkMonitor } from './network';
import { random } from './random';
import { secureStorage } from './secureStorage';

/** Call once per process: it configures NetInfo and subscribes to `AppState`. */
export function createNativeServices(): PlatformServices {
    const clock = { getTime: () => new Date().getTime() };
    return {
        fetch: (request) => globalThis.fetch(request),
        // `RCTAsyncStorageExcludeFromBackup` in Info.plist applies to the default instance, not to `createAsyncStorage`.
        storage: AsyncStorage,
        secureStorage,
        biometrics: createBiometrics({ clock, lifecycle }),
        network: createNetworkMonitor(),
        lifecycle,
        deepLinks,
        files,
        haptics,
        clipboard: { getText: () => Clipboard.getString(), setText: (text) => Clipboard.setString(text) },
        device,
        locale: { getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag) },
        clock,
        random,
        launchScreen: { hide: () => void BootSplash.hide({ fade: true }) }
    };
}
