import { Platform } from 'react-native';
import { getDeviceNameSync, getModel, getVersion } from 'react-native-device-info';

import type { PlatformServices } from '@/services/platformServices';

/** react-native-device-info's result for a value that it cannot read. */
const UNKNOWN_NAME = 'unknown';

export const device: PlatformServices['device'] = {
    getName() {
        // Android's name needs no permission. Without an entitlement iOS returns "iPhone", so the model says more.
        const deviceName = Platform.OS === 'android' ? getDeviceNameSync() : UNKNOWN_NAME;
        return deviceName === UNKNOWN_NAME ? getModel() : deviceName;
    },
    getAppVersion: getVersion
};
