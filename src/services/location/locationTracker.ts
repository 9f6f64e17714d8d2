import type { Coordinates } from '@jurat/domain/model/fieldRecords';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocationFix, LocationProvider } from '../../platform/capture';
import type { Unsubscribe } from '../../platform/subscription';
import { isFreshLocationFix } from './locationFreshness';

const SEARCH_TIMEOUT_MS = 20_000;
const EXPIRY_CHECK_INTERVAL_MS = 1000;

interface LocationState {
  fix: LocationFix | null;
  /** `true` until the first fix or the search timeout. Tracking continues after the timeout. */
  isSearching: boolean;
}

interface LocationTracker {
  /** For display only: timers stop in the background, so its `fix` can briefly be stale. */
  state: StoreApi<LocationState>;
  startTracking(): Unsubscribe;
  /** Returns the fix to record at this moment. It never waits for one. */
  getFreshFix(): LocationFix | null;
  /** `getFreshFix` without the timestamp. */
  getFreshCoordinates(): Coordinates | null;
}

export function createLocationTracker(location: LocationProvider): LocationTracker {
  const state = createStore<LocationState>(() => ({ fix: null, isSearching: true }));

  function getFreshFix(): LocationFix | null {
    const { fix } = state.getState();
    return isFreshLocationFix(fix, Date.now()) ? fix : null;
  }

  function getFreshCoordinates(): Coordinates | null {
    const fix = getFreshFix();
    return fix && { lat: fix.lat, lng: fix.lng, accuracyM: fix.accuracyM };
  }

  function startTracking(): Unsubscribe {
    const dropStaleFix = () => state.setState({ fix: getFreshFix() });
    dropStaleFix();
    state.setState({ isSearching: true });

    const searchTimer = setTimeout(() => state.setState({ isSearching: false }), SEARCH_TIMEOUT_MS);
    const expiryTimer = setInterval(dropStaleFix, EXPIRY_CHECK_INTERVAL_MS);
    const unsubscribe = location.watchLocation(fix => {
      if (isFreshLocationFix(fix, Date.now())) {
        state.setState({ fix, isSearching: false });
      }
    });

    return () => {
      clearTimeout(searchTimer);
      clearInterval(expiryTimer);
      unsubscribe();
    };
  }

  return { state, startTracking, getFreshFix, getFreshCoordinates };
}
