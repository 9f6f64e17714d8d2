import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import type { LocationFix, LocationProvider } from '../capture';
import type { Unsubscribe } from '../subscription';
import type { Permissions } from '../system';

const MAX_FIX_AGE_MS = 30_000;
const NETWORK_POLL_INTERVAL_MS = 10_000;

type FixListener = (fix: LocationFix) => void;

/** An error only means that there is no fix yet: updates continue when the signal returns. */
function ignoreError(): void {}

function startLocationUpdates(onFix: FixListener): Unsubscribe {
  let lastFixTimestamp = 0;

  function reportPosition({ coords, timestamp }: GeolocationResponse): void {
    // iOS starts with its cached position, however old, and gives an invalid one a negative accuracy.
    if (Date.now() - timestamp > MAX_FIX_AGE_MS || coords.accuracy < 0) {
      return;
    }
    lastFixTimestamp = timestamp;
    onFix({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, timestamp });
  }

  function pollNetworkProvider(): void {
    if (Date.now() - lastFixTimestamp >= NETWORK_POLL_INTERVAL_MS) {
      Geolocation.getCurrentPosition(reportPosition, ignoreError, {
        enableHighAccuracy: false,
        maximumAge: NETWORK_POLL_INTERVAL_MS,
        timeout: NETWORK_POLL_INTERVAL_MS,
      });
    }
  }

  const watchId = Geolocation.watchPosition(reportPosition, ignoreError, {
    enableHighAccuracy: true,
    // The default reports nothing until the phone has moved 100 m.
    distanceFilter: 0,
  });

  // On Android the watch uses GPS alone, which fails indoors and with approximate permission.
  // iOS combines its sources itself, and there `getCurrentPosition` would end the watch.
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  if (Platform.OS === 'android') {
    pollNetworkProvider();
    pollTimer = setInterval(pollNetworkProvider, NETWORK_POLL_INTERVAL_MS);
  }

  return () => {
    clearInterval(pollTimer);
    Geolocation.clearWatch(watchId);
  };
}

export function createLocationProvider(permissions: Permissions): LocationProvider {
  // The 'playServices' provider ignores `timeout`.
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });

  // Listeners share one watch, because the library can give overlapping watches the same id.
  const listeners = new Set<FixListener>();
  let stopLocationUpdates: Unsubscribe | null = null;

  function watchLocation(listener: FixListener): Unsubscribe {
    listeners.add(listener);
    stopLocationUpdates ??= startLocationUpdates(fix => listeners.forEach(onFix => onFix(fix)));
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) {
        stopLocationUpdates?.();
        stopLocationUpdates = null;
      }
    };
  }

  return {
    watchLocation,

    async getLocationFix({ timeoutMs }) {
      if ((await permissions.getPermissionStatus('location')) !== 'granted') {
        return null;
      }
      return new Promise(resolve => {
        const timer = setTimeout(() => finishRequest(null), timeoutMs);
        const unsubscribe = watchLocation(finishRequest);

        function finishRequest(fix: LocationFix | null): void {
          clearTimeout(timer);
          unsubscribe();
          resolve(fix);
        }
      });
    },
  };
}
