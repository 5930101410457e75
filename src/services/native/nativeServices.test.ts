import { AppState, Linking, Platform } from 'react-native';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import BootSplash from 'react-native-bootsplash';
import { getDeviceNameSync } from 'react-native-device-info';
import { trigger } from 'react-native-haptic-feedback';

import type { PlatformServices } from '@/services/platformServices';
import { createNativeServices } from './nativeServices';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-clipboard/clipboard', () => ({ getString: async () => '123 456', setString: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-device-info', () => ({ getDeviceNameSync: jest.fn(), getModel: () => 'Model 9' }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-keychain', () => ({ ERROR_CODE: {} }));
jest.mock('react-native-localize', () => ({ getLocales: () => [{ languageTag: 'pt-BR' }, { languageTag: 'en-US' }] }));
jest.mock('react-native-share', () => ({}));

const listener = jest.fn();
let services: PlatformServices;

beforeEach(() => {
    jest.clearAllMocks();
    services = createNativeServices();
});

test('disables reachability polling before any subscription', () => {
    expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
    expect(NetInfo.addEventListener).not.toHaveBeenCalled();
});

test.each([
    [{ isConnected: true, isInternetReachable: false }, true],
    [{ isConnected: null, isInternetReachable: null }, true],
    [{ isConnected: false, isInternetReachable: false }, false]
])('maps network state %j to %s', (state, expectedIsConnected) => {
    services.network.subscribe(listener);
    jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state as NetInfoState);
    expect(listener).toHaveBeenCalledWith(expectedIsConnected);
});

test.each([
    ['background', 'background'],
    ['inactive', 'inactive'],
    ['active', 'active'],
    ['unknown', 'active']
] as const)('maps app state %s to %s', (appState, expectedStatus) => {
    services.lifecycle.subscribe(listener);
    jest.mocked(AppState.addEventListener).mock.lastCall?.[1](appState);
    expect(listener).toHaveBeenCalledWith(expectedStatus);
});

test('passes the URL of a deep link to the listener', () => {
    services.deepLinks.subscribe(listener);
    jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: 'rubrica://setup' });
    expect(listener).toHaveBeenCalledWith('rubrica://setup');
});

test('resolves a null initial URL after a launch without a link', async () => {
    expect(await services.deepLinks.getInitialUrl()).toBeNull();
});

test('names the device by its name on Android and by its model on iOS', () => {
    jest.mocked(getDeviceNameSync).mockReturnValue('Work phone');
    expect(services.device.getName()).toBe(Platform.OS === 'android' ? 'Work phone' : 'Model 9');
});

test('names the device by its model when its name is unknown', () => {
    jest.mocked(getDeviceNameSync).mockReturnValue('unknown');
    expect(services.device.getName()).toBe('Model 9');
});

test.each([
    ['success', 'notificationSuccess'],
    ['warning', 'notificationWarning'],
    ['error', 'notificationError']
] as const)('maps a %s notice to the %s haptic', (noticeType, expectedFeedback) => {
    services.haptics.trigger(noticeType);
    expect(trigger).toHaveBeenCalledWith(expectedFeedback);
});

test('rejects a storage write when the native module fails', async () => {
    await expect(services.storage.setItem('key', 'value')).rejects.toThrow('Native module is null');
});

test('reads and writes clipboard text', async () => {
    services.clipboard.setText('E123');
    expect(Clipboard.setString).toHaveBeenCalledWith('E123');
    expect(await services.clipboard.getText()).toBe('123 456');
});

test('lists language tags in order of preference', () => {
    expect(services.locale.getLanguageTags()).toEqual(['pt-BR', 'en-US']);
});

test('returns distinct random bytes of the requested length', () => {
    const bytes = services.random.getBytes(16);
    expect(bytes).toHaveLength(16);
    expect(services.random.getBytes(16)).not.toEqual(bytes);
});

test('fades out the launch screen', () => {
    services.launchScreen.hide();
    expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
