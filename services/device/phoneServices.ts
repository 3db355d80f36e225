import { Appearance } from 'react-native';
import type { AppServices } from '../appServices';
import { haptics } from './haptics';
import { linkOpener } from './links';
import { deviceLocale } from './locale';
import { createNetworkMonitor } from './network';
import { createPortableServices } from './portableServices';
import { createReminderScheduler } from './reminders';
import { secureStorage } from './secureStorage';
import { shareSheet } from './shareSheet';

type PhoneServices = Omit<AppServices, 'crashReporter' | 'DateTimePicker' | 'RichTextEditor'>;

export function createPhoneServices(apiUrl: string): PhoneServices {
  return {
    ...createPortableServices(apiUrl),
    secureStorage,
    network: createNetworkMonitor(apiUrl),
    links: linkOpener,
    reminders: createReminderScheduler(),
    shareSheet,
    locale: deviceLocale,
    applyAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    haptics,
  };
}
