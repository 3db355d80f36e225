import { nativeComponents } from '@/components/native/nativeComponents';
import type { AppServices } from '@/services/appServices';
import { createPhoneServices } from '@/services/device/phoneServices';
import { consoleCrashReporter } from './standIns/crashReporter';

export async function loadPhoneServices(): Promise<AppServices> {
  return {
    ...createPhoneServices(process.env.EXPO_PUBLIC_API_URL ?? ''),
    ...nativeComponents,
    crashReporter: consoleCrashReporter,
  };
}
