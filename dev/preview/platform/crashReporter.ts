import type { CrashReporter } from '../../../src/platform/system';

/** Nothing leaves the browser, so the console gets the whole error, message included. */
export const crashReporter: CrashReporter = {
  recordError: error => console.error('Crash report:', error),
};
