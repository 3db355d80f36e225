import { registerRootComponent } from 'expo';
import { type ReactNode, Suspense, use } from 'react';
import { Platform } from 'react-native';
import { App } from '@/app/App';
import type { AppServices } from '@/services/appServices';

/* eslint-disable @typescript-eslint/no-require-imports -- Each module loads only on its platform. */
const servicesPromise: Promise<AppServices> =
  Platform.OS === 'web'
    ? require('./browserServices').loadBrowserServices()
    : require('./phoneServices').loadPhoneServices();

function DevApp(): ReactNode {
  return <App services={use(servicesPromise)} />;
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
