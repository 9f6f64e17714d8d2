import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { createLocationProvider } from './location';

jest.mock('@react-native-community/geolocation', () => ({
  clearWatch: jest.fn(),
  getCurrentPosition: jest.fn(),
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(),
}));

const WATCH_ID = 1000;
const permissions = { getPermissionStatus: jest.fn() };
const listener = jest.fn();
let location;

function createPosition({ ageMs = 0, accuracy = 8 } = {}) {
  return { coords: { latitude: 45.76, longitude: 4.83, accuracy }, timestamp: Date.now() - ageMs };
}

function emitPosition(options) {
  Geolocation.watchPosition.mock.lastCall[0](createPosition(options));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Geolocation.watchPosition.mockReturnValue(WATCH_ID);
  permissions.getPermissionStatus.mockResolvedValue('granted');
  location = createLocationProvider(permissions);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('never lets the library prompt for permission', () => {
  expect(Geolocation.setRNConfiguration.mock.lastCall[0].skipPermissionRequests).toBe(true);
});

describe('watchLocation', () => {
  it('reports coordinates with the time of their measurement', () => {
    location.watchLocation(listener);

    emitPosition({ ageMs: 2000 });

    expect(listener).toHaveBeenCalledWith({
      lat: 45.76,
      lng: 4.83,
      accuracyM: 8,
      timestamp: Date.now() - 2000,
    });
  });

  it('asks for precise updates while the phone is stationary', () => {
    location.watchLocation(listener);

    expect(Geolocation.watchPosition.mock.lastCall[2]).toEqual({
      enableHighAccuracy: true,
      distanceFilter: 0,
    });
  });

  it.each([
    ['ten minutes old', { ageMs: 600_000 }],
    ['invalid', { accuracy: -1 }],
  ])('ignores a position that is %s', (_description, options) => {
    location.watchLocation(listener);

    emitPosition(options);

    expect(listener).not.toHaveBeenCalled();
  });

  it('shares one native watch between listeners', () => {
    location.watchLocation(listener);
    location.watchLocation(jest.fn());

    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
  });

  it('keeps the watch while a listener remains', () => {
    location.watchLocation(listener);
    const unsubscribe = location.watchLocation(jest.fn());

    unsubscribe();

    expect(Geolocation.clearWatch).not.toHaveBeenCalled();
  });

  it('stops all updates when the last listener unsubscribes', () => {
    const unsubscribe = location.watchLocation(listener);

    unsubscribe();

    expect(Geolocation.clearWatch).toHaveBeenCalledWith(WATCH_ID);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('polls the network provider on Android only', () => {
    location.watchLocation(listener);

    jest.advanceTimersByTime(10_000);

    expect(Geolocation.getCurrentPosition).toHaveBeenCalledTimes(
      Platform.select({ ios: 0, android: 2 }),
    );
  });

  it('reports a network position while GPS has none', () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    location.watchLocation(listener);

    Geolocation.getCurrentPosition.mock.lastCall[0](createPosition({ accuracy: 60 }));

    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ accuracyM: 60 }));
  });

  it('skips the network poll while GPS reports positions', () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    location.watchLocation(listener);
    Geolocation.getCurrentPosition.mockClear();

    jest.advanceTimersByTime(9000);
    emitPosition();
    jest.advanceTimersByTime(1000);

    expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
  });
});

describe('getLocationFix', () => {
  it('waits past a cached position for a fresh one', async () => {
    const fix = location.getLocationFix({ timeoutMs: 5000 });
    await jest.advanceTimersByTimeAsync(1000);

    emitPosition({ ageMs: 600_000 });
    emitPosition();

    expect(await fix).toMatchObject({ timestamp: Date.now() });
  });

  it('returns null on a timeout', async () => {
    const fix = location.getLocationFix({ timeoutMs: 5000 });

    await jest.advanceTimersByTimeAsync(5000);

    expect(await fix).toBeNull();
  });

  it('stops the watch when it has finished', async () => {
    void location.getLocationFix({ timeoutMs: 5000 });

    await jest.advanceTimersByTimeAsync(5000);

    expect(Geolocation.clearWatch).toHaveBeenCalledWith(WATCH_ID);
  });

  it('returns null without waiting when location is denied', async () => {
    permissions.getPermissionStatus.mockResolvedValue('blocked');

    expect(await location.getLocationFix({ timeoutMs: 5000 })).toBeNull();
  });
});
