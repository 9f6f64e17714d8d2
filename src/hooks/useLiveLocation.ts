import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { usePlatform } from '../context/RuntimeContext';
import { createLocationTracker } from '../services/location/locationTracker';
import { useIsScreenActive } from './useIsScreenActive';
import { usePromptedPermission } from './usePromptedPermission';

/** `unavailable`: permitted, but there is no signal or the phone's location is switched off. */
export type LocationStatus = 'searching' | 'located' | 'unavailable' | 'denied';

export type LiveLocation = ReturnType<typeof useLiveLocation>;

/** While `isEnabled`, asks for permission and tracks the location when the screen is active. */
export function useLiveLocation(isEnabled = true) {
  const { location } = usePlatform();
  const { isGranted, isDenied, openSettings } = usePromptedPermission('location', isEnabled);
  const [tracker] = useState(() => createLocationTracker(location));
  const fix = useStore(tracker.state, state => state.fix);
  const isSearching = useStore(tracker.state, state => state.isSearching);
  const isTracking = useIsScreenActive() && isEnabled && isGranted;

  useEffect(() => (isTracking ? tracker.startTracking() : undefined), [isTracking, tracker]);

  function getStatus(): LocationStatus {
    if (fix) {
      return 'located';
    }
    if (isDenied) {
      return 'denied';
    }
    return isSearching ? 'searching' : 'unavailable';
  }

  const { getFreshFix, getFreshCoordinates } = tracker;
  return { status: getStatus(), fix, getFreshFix, getFreshCoordinates, openSettings };
}
