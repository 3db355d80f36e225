import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Language } from '@/domain/records/fields';
import { enStrings } from './en/strings';
import { heStrings } from './he/strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof enStrings };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: { translation: enStrings }, he: { translation: heStrings } },
    initAsync: false,
    // Strings render as native text. HTML exports escape their own values.
    interpolation: { escapeValue: false },
  });
  return instance;
}
