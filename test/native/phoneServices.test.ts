import NetInfo from '@react-native-community/netinfo';
import * as Haptics from 'expo-haptics';
import * as Location from 'expo-location';
import * as SecureStore from 'expo-secure-store';
import { AppState, Linking } from 'react-native';
import { parseApiUrl } from '@/services/device/apiUrl';
import { createPhoneServices } from '@/services/device/phoneServices';

jest.mock('expo-haptics');
jest.mock('expo-location');
jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
}));

let services;
const listener = jest.fn();

beforeEach(() => {
  services = createPhoneServices('https://localhost');
});

describe('API address', () => {
  test.each([
    undefined,
    '',
    'http://localhost',
    'localhost',
    'https://',
    'http://localhost/https://',
  ])('%j is refused', (value) => {
    expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL must be an https:// URL');
  });

  test('a trailing slash is removed', () => {
    expect(parseApiUrl('https://localhost/api/')).toBe('https://localhost/api');
  });
});

describe('network', () => {
  test("reachability is checked against the app's own server", () => {
    expect(NetInfo.configure.mock.lastCall[0]).toMatchObject({
      reachabilityUrl: 'https://localhost/health',
      useNativeReachability: false,
    });
  });

  test.each([
    [{ isConnected: true, isInternetReachable: true }, true],
    [{ isConnected: true, isInternetReachable: null }, true],
    [{ isConnected: true, isInternetReachable: false }, false],
    [{ isConnected: false, isInternetReachable: null }, false],
  ])('%j is reported as online=%s', (state, expectedOnline) => {
    services.network.subscribe(listener);
    NetInfo.addEventListener.mock.lastCall[0](state);
    expect(listener).toHaveBeenCalledWith(expectedOnline);
  });
});

describe('location', () => {
  const position = { coords: { latitude: 32.8, longitude: 35 } };

  beforeEach(() => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    Location.getCurrentPositionAsync.mockResolvedValue(position);
  });
  afterEach(() => jest.useRealTimers());

  test('a granted permission gives the coordinates', async () => {
    expect(await services.location.requestPosition()).toEqual({ lat: 32.8, lng: 35 });
  });

  test('a refused permission gives null', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await services.location.requestPosition()).toBeNull();
  });

  test('disabled location services give null', async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location is unavailable'));
    expect(await services.location.requestPosition()).toBeNull();
  });

  test('a timeout falls back to the last known position', async () => {
    jest.useFakeTimers();
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
    Location.getLastKnownPositionAsync.mockResolvedValue(position);
    const request = services.location.requestPosition();
    await jest.runAllTimersAsync();
    expect(await request).toEqual({ lat: 32.8, lng: 35 });
  });
});

test('the foreground monitor ignores the inactive state', () => {
  services.foreground.subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;
  ['inactive', 'background', 'active'].forEach(emitState);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('a link that no app can open rejects with no_handler_app', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));
  await expect(services.links.openUrl('tel:+972522345678')).rejects.toMatchObject({
    code: 'no_handler_app',
  });
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+972522345678');
});

test('a token is stored for this device only', async () => {
  await services.secureStorage.setItem('session', 'token');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: 'this-device-only',
  });
});

test('a haptics failure is handled', () => {
  const rejection = Promise.reject(new Error('No vibrator'));
  const addRejectionHandler = jest.spyOn(rejection, 'catch');
  Haptics.notificationAsync.mockReturnValue(rejection);
  services.haptics.notifySuccess();
  expect(addRejectionHandler).toHaveBeenCalled();
});
