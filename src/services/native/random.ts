import 'react-native-get-random-values';

import type { PlatformServices } from '@/services/platformServices';

/** Installed by react-native-get-random-values. */
declare const crypto: { getRandomValues: (array: Uint8Array) => Uint8Array };

export const random: PlatformServices['random'] = {
    getBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount))
};
