import { getTextDirection } from '@/locales/textDirection';
import { deviceLocale } from '@/services/device/locale';
import type { DeviceLocale } from '@/services/device/types';

export const browserLocale: DeviceLocale = {
  getPreferredLanguage: deviceLocale.getPreferredLanguage,

  async applyLayoutDirection(language) {
    document.documentElement.lang = language;
    document.documentElement.dir = getTextDirection(language);
  },
};
