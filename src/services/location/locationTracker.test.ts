import { createTestLocation } from '../../../test/platform/testLocation';
import { createTestPermissions } from '../../../test/platform/testPermissions';
import { createLocationTracker } from './locationTracker';

const COORDINATES = { lat: 51.45, lng: -2.59, accuracyM: 6 };
const TEN_MINUTES_MS = 600_000;

function startTracker() {
  const location = createTestLocation(createTestPermissions());
  const tracker = createLocationTracker(location);
  return { location, tracker, stopTracking: tracker.startTracking() };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('returns the coordinates of a fix that is 60 seconds old', () => {
  const { location, tracker } = startTracker();
  location.setLocationFix(COORDINATES);

  jest.advanceTimersByTime(60_000);

  expect(tracker.getFreshCoordinates()).toEqual(COORDINATES);
});

it('returns no coordinates after ten minutes during which no timer ran', () => {
  const { location, tracker } = startTracker();
  location.setLocationFix(COORDINATES);

  jest.setSystemTime(Date.now() + TEN_MINUTES_MS);

  expect(tracker.getFreshCoordinates()).toBeNull();
});

it('keeps searching when the provider reports a ten-minute-old fix', () => {
  const { location, tracker } = startTracker();

  location.setLocationFix({ ...COORDINATES, timestamp: Date.now() - TEN_MINUTES_MS });

  expect(tracker.state.getState()).toEqual({ fix: null, isSearching: true });
});

it('removes an expired fix from its state', () => {
  const { location, tracker } = startTracker();
  location.setLocationFix(COORDINATES);

  jest.advanceTimersByTime(61_000);

  expect(tracker.state.getState().fix).toBeNull();
});

it('ends the search after its timeout', () => {
  const { tracker } = startTracker();

  jest.advanceTimersByTime(20_000);

  expect(tracker.state.getState().isSearching).toBe(false);
});

it('accepts a fix that arrives after the search timeout', () => {
  const { location, tracker } = startTracker();
  jest.advanceTimersByTime(TEN_MINUTES_MS);

  location.setLocationFix(COORDINATES);

  expect(tracker.getFreshCoordinates()).toEqual(COORDINATES);
});

it('unsubscribes from the provider when tracking stops', () => {
  const { location, stopTracking } = startTracker();

  stopTracking();

  expect(location.countWatchers()).toBe(0);
});
