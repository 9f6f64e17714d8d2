import { Mutex } from 'async-mutex';
import { millisecondsInMinute } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Platform } from '../platform';
import type { AuthenticationPrompt } from '../platform/system';
import type { Preferences } from './preferences';
import { hasLocalStore, type SessionState } from './session/sessionState';

/** React Native provides this global, but its typings omit it. */
declare const performance: { now(): number };

export const GRACE_PERIOD_MINUTES = 3;
/** Above the drift between the two clocks during one grace period. */
const CLOCK_TOLERANCE_MS = 100;

/**
 * `covered` hides the content without asking for authentication. It lasts from leaving the
 * foreground until the lock has been evaluated, so that no frame of content precedes a lock.
 */
type LockStatus = 'unlocked' | 'covered' | 'locked';

export interface AppLock {
  state: StoreApi<{ status: LockStatus }>;
  /** Leaves the app locked if the user cancels or fails the prompt. */
  requestUnlock(prompt: AuthenticationPrompt): Promise<void>;
  /** Disabling takes effect only if the user passes the prompt. */
  setEnabled(isEnabled: boolean, prompt: AuthenticationPrompt): Promise<void>;
}

interface ClockReading {
  wallMs: number;
  monotonicMs: number;
}

function readClocks(): ClockReading {
  return { wallMs: Date.now(), monotonicMs: performance.now() };
}

/**
 * The monotonic clock pauses while the phone sleeps, and the user can set the wall clock. The time
 * away is known only if both agree, so sleep and any change of the wall clock end the grace period.
 */
function hasGracePeriodEnded(start: ClockReading): boolean {
  const end = readClocks();
  const wallElapsedMs = end.wallMs - start.wallMs;
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;
  const haveClocksDiverged = Math.abs(wallElapsedMs - monotonicElapsedMs) > CLOCK_TOLERANCE_MS;
  return haveClocksDiverged || wallElapsedMs >= GRACE_PERIOD_MINUTES * millisecondsInMinute;
}

export function createAppLock(
  { crashReporter, deviceAuthentication, lifecycle }: Platform,
  preferences: Preferences,
  sessionState: StoreApi<SessionState>,
): AppLock {
  const state = createStore<{ status: LockStatus }>(() => ({ status: 'unlocked' }));
  const transitionLock = new Mutex();
  let backgroundStart: ClockReading | null = null;

  function hasPasscode(): Promise<boolean> {
    return deviceAuthentication.isAvailable().catch(error => {
      crashReporter.recordError(error);
      return true;
    });
  }

  async function isLockApplicable(): Promise<boolean> {
    const { isAppLockEnabled } = preferences.values.getState();
    return hasLocalStore(sessionState.getState()) && isAppLockEnabled && hasPasscode();
  }

  /** Applies transitions in call order. Where the lock does not apply, each ends `unlocked`. */
  function updateStatus(getNextStatus: (status: LockStatus) => LockStatus): Promise<void> {
    return transitionLock.runExclusive(async () => {
      const isApplicable = await isLockApplicable();
      state.setState(({ status }) => ({
        status: isApplicable ? getNextStatus(status) : 'unlocked',
      }));
    });
  }

  async function authenticateUser(prompt: AuthenticationPrompt): Promise<boolean> {
    if ((await hasPasscode()) && !(await deviceAuthentication.authenticateUser(prompt))) {
      return false;
    }
    // Android's passcode prompt sends the app to the background, for as long as the user takes.
    backgroundStart = null;
    await updateStatus(() => 'unlocked');
    return true;
  }

  sessionState.subscribe((current, previous) => {
    const isRestored = previous.status === 'starting' || previous.status === 'start_failed';
    if (isRestored && hasLocalStore(current)) {
      state.setState({ status: 'covered' });
      void updateStatus(() => 'locked');
    } else if (current.status === 'signed_out') {
      void updateStatus(() => 'unlocked');
    }
  });

  lifecycle.subscribe(lifecycleState => {
    if (lifecycleState === 'background') {
      backgroundStart ??= readClocks();
      void updateStatus(status => (status === 'locked' ? 'locked' : 'covered'));
    } else if (lifecycleState === 'active' && backgroundStart) {
      const isLockDue = hasGracePeriodEnded(backgroundStart);
      backgroundStart = null;
      void updateStatus(status => (status === 'locked' || isLockDue ? 'locked' : 'unlocked'));
    }
  });

  return {
    state,
    async requestUnlock(prompt) {
      await authenticateUser(prompt);
    },
    async setEnabled(isEnabled, prompt) {
      if (isEnabled || (await authenticateUser(prompt))) {
        await preferences.updateValues({ isAppLockEnabled: isEnabled });
      }
    },
  };
}
