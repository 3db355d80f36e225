import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';
import { deviceLocale } from '@/services/device/locale';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
const allowRtl = jest.spyOn(I18nManager, 'allowRTL');
const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

beforeEach(() => AsyncStorage.clear());

function applyLanguage(language, { isRtl }) {
  I18nManager.isRTL = isRtl;
  return deviceLocale.applyLayoutDirection(language);
}

test.each([
  [['en', 'he'], 'en'],
  [['iw', 'en'], 'he'],
  [['ru', 'en'], 'en'],
  [['ar'], 'he'],
])('a phone that prefers %j gets %s', (languageCodes, expectedLanguage) => {
  getLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));
  expect(deviceLocale.getPreferredLanguage()).toBe(expectedLanguage);
});

test.each([
  ['he', true],
  ['en', false],
])("%s sets right-to-left to %s whatever the phone's language", async (language, expectedRtl) => {
  await applyLanguage(language, { isRtl: !expectedRtl });
  expect(allowRtl).toHaveBeenCalledWith(expectedRtl);
  expect(forceRtl).toHaveBeenCalledWith(expectedRtl);
});

test('an unchanged direction does not reload the app', async () => {
  await applyLanguage('he', { isRtl: true });
  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('a reload that did not change the direction is not repeated', async () => {
  await applyLanguage('he', { isRtl: false });
  await applyLanguage('he', { isRtl: false });
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('a reload that changed the direction leaves nothing in storage', async () => {
  await applyLanguage('he', { isRtl: false });
  await applyLanguage('he', { isRtl: true });
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
