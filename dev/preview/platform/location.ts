import type { LocationFix, LocationProvider } from '../../../src/platform/capture';
import { getDeviceState } from '../device/deviceState';

const COORDINATES = { lat: 51.45064, lng: -2.59471, accuracyM: 6 };
const WATCH_INTERVAL_MS = 1000;

function measureLocation(): LocationFix | null {
  const isGranted = getDeviceState().permissions.location === 'granted';
  return isGranted ? { ...COORDINATES, timestamp: Date.now() } : null;
}

export const location: LocationProvider = {
  getLocationFix: async () => measureLocation(),

  watchLocation(listener) {
    function reportFix() {
      const fix = measureLocation();
      if (fix) {
        listener(fix);
      }
    }
    const firstFixTimer = setTimeout(reportFix, 0);
    const watchTimer = setInterval(reportFix, WATCH_INTERVAL_MS);
    return () => {
      clearTimeout(firstFixTimer);
      clearInterval(watchTimer);
    };
  },
};
