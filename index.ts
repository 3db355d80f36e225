import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from '@/app/App';
import { nativeComponents } from '@/components/native/nativeComponents';
import type { AppServices } from '@/services/appServices';
import { parseApiUrl } from '@/services/device/apiUrl';
import { installCrashReporter } from '@/services/device/crashReporter';
import { createPhoneServices } from '@/services/device/phoneServices';

const services: AppServices = {
  crashReporter: installCrashReporter(),
  ...createPhoneServices(parseApiUrl(process.env.EXPO_PUBLIC_API_URL)),
  ...nativeComponents,
};

void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
