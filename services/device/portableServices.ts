import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createHttpApiClient } from '../api/httpApiClient';
import type { AppServices } from '../appServices';
import { foregroundMonitor } from './foreground';
import { locationProvider } from './location';

type PortableServices = Pick<
  AppServices,
  'api' | 'storage' | 'clock' | 'createUuid' | 'foreground' | 'location'
>;

/** The services whose libraries work on every platform that React Native supports. */
export function createPortableServices(apiUrl: string): PortableServices {
  return {
    api: createHttpApiClient(apiUrl),
    storage: AsyncStorage,
    clock: { getTime: () => Date.now() },
    createUuid: randomUUID,
    foreground: foregroundMonitor,
    location: locationProvider,
  };
}
