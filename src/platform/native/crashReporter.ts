import type * as CrashlyticsModule from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../system';
import { redactError } from './redactError';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (rejectionId: number, reason: unknown) => void;
  }): void;
};

/** Returns `null` in a build without Firebase's configuration file, where it is not linked. */
function loadCrashlytics(): CrashReporter | null {
  try {
    const library: typeof CrashlyticsModule = require('@react-native-firebase/crashlytics');
    const crashlytics = library.getCrashlytics();
    return { recordError: error => library.recordError(crashlytics, redactError(error)) };
  } catch {
    return null;
  }
}

export function createCrashReporter(): CrashReporter {
  if (__DEV__) {
    // React Native's handler shows a non-fatal error in LogBox, and sends nothing.
    return { recordError: error => ErrorUtils.getGlobalHandler()(error, false) };
  }

  const crashReporter = loadCrashlytics();
  if (!crashReporter) {
    return { recordError: () => {} };
  }

  // `getCrashlytics` has installed a global handler that uploads the error's message.
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => crashlyticsHandler(redactError(error), isFatal));

  // The library's own tracker observes only the Promise polyfill, which Hermes does not use.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, reason) => crashReporter.recordError(reason),
  });
  return crashReporter;
}
