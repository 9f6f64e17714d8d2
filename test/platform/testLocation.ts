import type { LocationFix, LocationProvider } from '../../src/platform/capture';
import { createListenerSet } from './listenerSet';
import type { TestPermissions } from './testPermissions';

/** Starts with no signal, and reports nothing unless the location permission is granted. */
interface TestLocation extends LocationProvider {
  /** Notifies watchers. `timestamp` defaults to the current time; `null` is no signal. */
  setLocationFix(fix: (Omit<LocationFix, 'timestamp'> & { timestamp?: number }) | null): void;
  countWatchers(): number;
}

export function createTestLocation(permissions: TestPermissions): TestLocation {
  const { subscribe, notifyListeners, countListeners } = createListenerSet<LocationFix>();
  let latestFix: LocationFix | null = null;
  const getPermittedFix = () => (permissions.isGranted('location') ? latestFix : null);

  function reportFix(listener: (fix: LocationFix) => void): void {
    const fix = getPermittedFix();
    if (fix) {
      listener(fix);
    }
  }

  return {
    getLocationFix: async () => getPermittedFix(),
    watchLocation(listener) {
      reportFix(listener);
      return subscribe(listener);
    },
    setLocationFix(fix) {
      latestFix = fix && { timestamp: Date.now(), ...fix };
      reportFix(notifyListeners);
    },
    countWatchers: countListeners,
  };
}
