import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import * as Crypto from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import * as SecureStore from 'expo-secure-store';
import { AppState, Linking } from 'react-native';
import { appState } from '../../../src/platform/phone/appState';
import { crypto } from '../../../src/platform/phone/crypto';
import { fileCacheStorage } from '../../../src/platform/phone/fileCacheStorage';
import { haptics } from '../../../src/platform/phone/haptics';
import { links } from '../../../src/platform/phone/links';
import { createNetworkAdapter } from '../../../src/platform/phone/network';
import { secureStorage } from '../../../src/platform/phone/secureStorage';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual<object>('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('expo-crypto');
jest.mock('expo-haptics');
jest.mock('expo-secure-store');

describe('secureStorage', () => {
  test('stores an item so that it cannot leave the device', async () => {
    await secureStorage.setItem('session', 'secret');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'secret', {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });
});

describe('fileCacheStorage', () => {
  afterEach(() => fileCacheStorage.removeAllItems());

  test('returns null for a key that was never written', async () => {
    expect(await fileCacheStorage.getItem('site')).toBeNull();
  });

  test('replaces the previous value of a key', async () => {
    await fileCacheStorage.setItem('site', 'first');

    await fileCacheStorage.setItem('site', 'second °C');

    expect(await fileCacheStorage.getItem('site')).toBe('second °C');
  });

  test('removeAllItems deletes every key', async () => {
    await fileCacheStorage.setItem('site', 'value');

    await fileCacheStorage.removeAllItems();

    expect(await fileCacheStorage.getItem('site')).toBeNull();
  });
});

describe('network', () => {
  test.each([
    [true, true],
    [null, true],
    [false, false],
  ])('reports netinfo isConnected=%s as %s', (isConnected, expected) => {
    const listener = jest.fn();
    createNetworkAdapter().subscribeToConnectivity(listener);

    jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);

    expect(listener).toHaveBeenLastCalledWith(expected);
  });

  test('disables the third-party reachability probe', () => {
    createNetworkAdapter();

    expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
  });
});

describe('appState', () => {
  test.each([
    ['active', true],
    ['inactive', true],
    ['background', false],
  ] as const)('reports %s as isForeground=%s', (state, expected) => {
    const addEventListener = jest.spyOn(AppState, 'addEventListener');
    const listener = jest.fn();
    appState.subscribeToForeground(listener);

    addEventListener.mock.lastCall?.[1](state);

    expect(listener).toHaveBeenLastCalledWith(expected);
  });
});

describe('haptics', () => {
  test('signalFailure requests the error feedback and ignores a rejection', () => {
    jest.mocked(Haptics.notificationAsync).mockRejectedValue(new Error('no vibration motor'));

    haptics.signalFailure();

    expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Error);
  });
});

describe('crypto', () => {
  test('computeSha256 requests the SHA-256 digest', async () => {
    await crypto.computeSha256('salt:123456');

    expect(Crypto.digestStringAsync).toHaveBeenCalledWith('SHA-256', 'salt:123456');
  });

  test('createUuid uses the system’s random source', () => {
    jest.mocked(Crypto.randomUUID).mockReturnValue('3b241101-e2bb-4255-8caf-4136c566a962');

    expect(crypto.createUuid()).toBe('3b241101-e2bb-4255-8caf-4136c566a962');
  });
});

describe('links', () => {
  test('reports the URL that started the app', async () => {
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue('gaugehouse://reset-password?code=A');

    const url = await new Promise((resolve) => links.subscribeToUrls(resolve));

    expect(url).toBe('gaugehouse://reset-password?code=A');
  });

  test('reports a URL that is opened later', () => {
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(null);
    const addEventListener = jest.spyOn(Linking, 'addEventListener');
    const listener = jest.fn();
    links.subscribeToUrls(listener);

    addEventListener.mock.lastCall?.[1]({ url: 'gaugehouse://reset-password?code=B' });

    expect(listener.mock.calls).toEqual([['gaugehouse://reset-password?code=B']]);
  });
});
