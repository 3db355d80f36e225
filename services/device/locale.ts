import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';
import type { Language } from '@/domain/records/fields';
import { getTextDirection } from '@/locales/textDirection';
import type { DeviceLocale } from './types';

/** Holds the language of a reload whose layout direction has not yet taken effect. */
const PENDING_RELOAD_KEY = 'layoutDirectionReload';

/** Android before version 15 reports Hebrew as "iw". */
const LANGUAGES_BY_CODE: Partial<Record<string, Language>> = { he: 'he', iw: 'he', en: 'en' };

function getPreferredLanguage(): Language {
  const languages = getLocales().map(({ languageCode }) => LANGUAGES_BY_CODE[languageCode ?? '']);
  return languages.find((language) => language !== undefined) ?? 'he';
}

async function applyLayoutDirection(language: Language): Promise<void> {
  const isRtl = getTextDirection(language) === 'rtl';
  // Without allowRTL(false), English would be mirrored on a phone that is set to Hebrew.
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
  if (I18nManager.isRTL === isRtl) {
    await AsyncStorage.removeItem(PENDING_RELOAD_KEY);
    return;
  }

  // Some hosts apply the direction only at a cold start, so a second reload would loop.
  if ((await AsyncStorage.getItem(PENDING_RELOAD_KEY)) === language) return;
  await AsyncStorage.setItem(PENDING_RELOAD_KEY, language);
  await reloadAppAsync('The layout direction changed');
}

export const deviceLocale: DeviceLocale = { getPreferredLanguage, applyLayoutDirection };
