import type { AppServices } from '@/services/appServices';
import { createPortableServices } from '@/services/device/portableServices';
import { signInFromUrl } from './signInFromUrl';
import { BrowserDateTimePicker } from './standIns/BrowserDateTimePicker';
import { BrowserRichTextEditor } from './standIns/BrowserRichTextEditor';
import { consoleCrashReporter } from './standIns/crashReporter';
import { injectFaults, NO_FAULTS } from './standIns/faultInjection';
import { loadFonts } from './standIns/fonts';
import { browserLinkOpener } from './standIns/links';
import { browserLocale } from './standIns/locale';
import { browserNetworkMonitor } from './standIns/network';
import { subscribeToPanel } from './standIns/panelMessages';
import { browserReminderScheduler } from './standIns/reminders';
import { browserSecureStorage } from './standIns/secureStorage';
import { browserShareSheet } from './standIns/shareSheet';

/** The page's `apiUrl` query parameter overrides the address that the bundle was built with. */
export async function loadBrowserServices(): Promise<AppServices> {
  const apiUrl =
    new URLSearchParams(location.search).get('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('Set the apiUrl query parameter or EXPO_PUBLIC_API_URL');

  let faults = NO_FAULTS;
  subscribeToPanel((message) => {
    if (message.type === 'setFaults') faults = message.faults;
  });

  const portableServices = createPortableServices(apiUrl);
  const services: AppServices = {
    ...portableServices,
    api: injectFaults(portableServices.api, () => faults),
    secureStorage: browserSecureStorage,
    network: browserNetworkMonitor,
    crashReporter: consoleCrashReporter,
    links: browserLinkOpener,
    reminders: browserReminderScheduler,
    shareSheet: browserShareSheet,
    locale: browserLocale,
    applyAppearance: (appearance) => {
      document.documentElement.style.colorScheme =
        appearance === 'system' ? 'light dark' : appearance;
    },
    haptics: { notifySuccess: () => undefined },
    DateTimePicker: BrowserDateTimePicker,
    RichTextEditor: BrowserRichTextEditor,
  };
  await Promise.all([loadFonts(), signInFromUrl(services)]);
  return services;
}
