import NetInfo from '@react-native-community/netinfo';
import { setStringAsync } from 'expo-clipboard';
import { canOpenURL } from 'expo-linking';
import { setItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';
import { createDeviceDependencies } from './createDeviceDependencies';
import { createDeviceSystemSettings } from './deviceSystemSettings';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), fetch: jest.fn() }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-contacts', () => ({}));
jest.mock('expo-linking', () => ({ canOpenURL: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'CL' }] }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({}));

const { billing, messenger, networkMonitor, secureStorage, systemSettings } =
  createDeviceDependencies();

it.each(['getProduct', 'buy', 'restore'])(
  'billing.%s reports the store as unreachable',
  async (method) => {
    await expect(billing[method]()).rejects.toThrow('no store adapter');
  },
);

it("asks about WhatsApp's own scheme", async () => {
  await messenger.isWhatsAppInstalled();

  expect(canOpenURL).toHaveBeenCalledWith('whatsapp://send');
});

it('copies text to the clipboard', async () => {
  await messenger.copyText('Hola');

  expect(setStringAsync).toHaveBeenCalledWith('Hola');
});

it('turns the reachability probe off', () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('with isConnected %s, isOnline is %s', async (isConnected, expected) => {
  NetInfo.fetch.mockResolvedValue({ isConnected, isInternetReachable: false });

  expect(await networkMonitor.isOnline()).toBe(expected);
});

it('writes secrets that can be read while the phone is locked', async () => {
  await secureStorage.setItem('key', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'afterFirstUnlock',
  });
});

it("reads the phone's region", () => {
  expect(systemSettings.getRegionCode()).toBe('CL');
});

it.each([
  [30, false],
  [31, true],
])('on API level %i, an exact-alarm page on Android is %s', (version, existsOnAndroid) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  expect(createDeviceSystemSettings().openExactAlarmSettings !== null).toBe(
    existsOnAndroid && Platform.OS === 'android',
  );
});
