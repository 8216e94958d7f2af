import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { openBrowserAsync } from 'expo-web-browser';
import { AppState, Share } from 'react-native';

import { createDeviceServices } from './createDeviceServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-linking', () => ({ addEventListener: jest.fn(() => ({ remove: jest.fn() })) }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-secure-store', () => {
  const values = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key: string) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => void values.set(key, value)),
  };
});
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const { apiUrl, tokenStorage, linkOpener, deviceEvents } = createDeviceServices(
  'https://api.namiar.test/',
);

test('apiUrl has no trailing slash', () => {
  expect(apiUrl).toBe('https://api.namiar.test');
});

describe('tokenStorage', () => {
  beforeEach(() => tokenStorage.writeValue('token-1'));

  test('reads the written value', async () => {
    expect(await tokenStorage.readValue()).toBe('token-1');
  });

  test('uses a keychain item that does not migrate to another device', () => {
    expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('authentication', 'token-1', {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });
});

describe('linkOpener', () => {
  test('opens a web page in the in-app browser', async () => {
    await linkOpener.openWebPage('https://bulletin.example/1');

    expect(openBrowserAsync).toHaveBeenCalledWith('https://bulletin.example/1', expect.anything());
  });

  test('refuses another scheme', async () => {
    await expect(linkOpener.openWebPage('tel:123456789')).rejects.toThrow('http or https');
  });

  test('shares text through the system sheet', async () => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await linkOpener.shareText('Remont mostu');

    expect(shareSpy).toHaveBeenCalledWith({ message: 'Remont mostu' });
  });
});

describe('deviceEvents', () => {
  test("disables NetInfo's own reachability requests", () => {
    expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
  });

  test.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reports isConnected=%s as %s', (isConnected, expected) => {
    const listener = jest.fn();
    deviceEvents.subscribeToConnectivity(listener);

    jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);

    expect(listener).toHaveBeenCalledWith(expected);
  });

  test.each([
    ['active', true],
    ['inactive', false],
    ['background', false],
  ] as const)('reports the app state %s as isForeground=%s', (state, expected) => {
    const listener = jest.fn();
    deviceEvents.subscribeToForeground(listener);

    jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);

    expect(listener).toHaveBeenCalledWith(expected);
  });

  test('delivers an incoming URL', () => {
    const listener = jest.fn();
    deviceEvents.subscribeToUrls(listener);

    jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: 'namiar://matches' });

    expect(listener).toHaveBeenCalledWith('namiar://matches');
  });
});
