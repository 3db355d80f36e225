import * as Location from 'expo-location';
import type { Coordinates } from '@/domain/records/fields';
import type { LocationProvider } from './types';

const POSITION_TIMEOUT_MS = 10_000;

/** `getCurrentPositionAsync` has no timeout of its own, and indoors it may never settle. */
function getPositionWithinTimeout(): Promise<Location.LocationObject | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => resolve(Location.getLastKnownPositionAsync()),
      POSITION_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function requestPosition(): Promise<Coordinates | null> {
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    const position = granted ? await getPositionWithinTimeout() : null;
    return position && { lat: position.coords.latitude, lng: position.coords.longitude };
  } catch {
    // The request rejects when location services are turned off.
    return null;
  }
}

export const locationProvider: LocationProvider = { requestPosition };
