import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { createCrashReporter } from './crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const CONFIDENTIAL_ERROR = new TypeError('Mme Dupont');
const REDACTED_ERROR = new Error('TypeError');
const crashlytics = {};
const crashlyticsHandler = jest.fn();
const reactNativeHandler = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  global.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
  ErrorUtils.setGlobalHandler(reactNativeHandler);
  getCrashlytics.mockImplementation(() => {
    ErrorUtils.setGlobalHandler(crashlyticsHandler);
    return crashlytics;
  });
});

describe('in a release build', () => {
  beforeEach(() => {
    jest.replaceProperty(global, '__DEV__', false);
  });

  afterEach(() => jest.restoreAllMocks());

  it('redacts a recorded error', () => {
    createCrashReporter().recordError(CONFIDENTIAL_ERROR);

    expect(recordError.mock.calls).toEqual([[crashlytics, REDACTED_ERROR]]);
  });

  it('redacts an uncaught error', () => {
    createCrashReporter();

    ErrorUtils.getGlobalHandler()(CONFIDENTIAL_ERROR, true);

    expect(crashlyticsHandler.mock.calls).toEqual([[REDACTED_ERROR, true]]);
  });

  it('redacts an unhandled rejection', () => {
    createCrashReporter();
    const [{ onUnhandled }] = global.HermesInternal.enablePromiseRejectionTracker.mock.lastCall;

    onUnhandled(1, CONFIDENTIAL_ERROR);

    expect(recordError.mock.calls).toEqual([[crashlytics, REDACTED_ERROR]]);
  });

  it('records nothing when Firebase is not configured', () => {
    getCrashlytics.mockImplementation(() => {
      throw new Error("No Firebase App '[DEFAULT]' has been created");
    });

    createCrashReporter().recordError(CONFIDENTIAL_ERROR);

    expect(recordError).not.toHaveBeenCalled();
  });
});

describe('in a debug build', () => {
  it('does not start Crashlytics', () => {
    createCrashReporter();

    expect(getCrashlytics).not.toHaveBeenCalled();
  });

  it('shows the developer the whole error', () => {
    createCrashReporter().recordError(CONFIDENTIAL_ERROR);

    expect(reactNativeHandler).toHaveBeenCalledWith(CONFIDENTIAL_ERROR, false);
  });
});
