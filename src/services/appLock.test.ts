import { setImmediate as waitForPendingTasks } from 'node:timers/promises';
import { setUpFakeServer } from '../../test/helpers/setUpFakeServer';
import {
  signInDevice,
  startDevice,
  stopDevice,
  waitForSessionTransitions,
} from '../../test/helpers/testDevice';
import { GRACE_PERIOD_MINUTES } from './appLock';
import { createRuntime } from './runtime';

const GRACE_PERIOD_MS = GRACE_PERIOD_MINUTES * 60_000;
const PROMPT = { title: 'Unlock Jurat', cancelLabel: 'Cancel' };

const firm = setUpFakeServer();
let device;
let appLock;
let authentication;

beforeEach(async () => {
  device = await startDevice(firm.server.baseUrl);
  appLock = device.runtime.appLock;
  authentication = device.platform.deviceAuthentication;
  authentication.hasPasscode = true;
  await signInDevice(device, firm.admin);
});

afterEach(() => jest.restoreAllMocks());

async function getStatus(lock = appLock) {
  await waitForPendingTasks();
  return lock.state.getState().status;
}

function advanceClocks(wallMs, monotonicMs) {
  const [wallTime, monotonicTime] = [Date.now() + wallMs, performance.now() + monotonicMs];
  jest.spyOn(Date, 'now').mockReturnValue(wallTime);
  jest.spyOn(performance, 'now').mockReturnValue(monotonicTime);
}

async function leaveAndReturn({ wallMs, monotonicMs = wallMs, lifecycleState = 'background' }) {
  advanceClocks(0, 0);
  device.platform.lifecycle.setState(lifecycleState);
  advanceClocks(wallMs, monotonicMs);
  device.platform.lifecycle.setState('active');
  await waitForPendingTasks();
}

async function relaunchApp() {
  await stopDevice(device);
  const runtime = createRuntime(device.platform);
  await runtime.sessionManager.start();
  return runtime.appLock;
}

describe('at launch', () => {
  it('locks a restored session', async () => {
    expect(await getStatus(await relaunchApp())).toBe('locked');
  });

  it('covers the content until the phone says whether it has a passcode', async () => {
    authentication.isAvailable = () => new Promise(() => {});

    expect(await getStatus(await relaunchApp())).toBe('covered');
  });

  it('does not lock right after signing in', async () => {
    expect(await getStatus()).toBe('unlocked');
  });

  it('does not lock a phone without a passcode', async () => {
    authentication.hasPasscode = false;

    expect(await getStatus(await relaunchApp())).toBe('unlocked');
  });
});

describe('on returning to the foreground', () => {
  it.each([
    ['unlocked', 'just inside the grace period', { wallMs: GRACE_PERIOD_MS - 1 }],
    [
      'unlocked',
      'after a long system dialog',
      { wallMs: GRACE_PERIOD_MS, lifecycleState: 'inactive' },
    ],
    ['locked', 'after the grace period', { wallMs: GRACE_PERIOD_MS }],
    ['unlocked', 'after the clocks drifted by 20 ms', { wallMs: 60_020, monotonicMs: 60_000 }],
    ['locked', 'after the phone slept', { wallMs: GRACE_PERIOD_MS, monotonicMs: 1000 }],
    [
      'locked',
      'after the phone slept and its clock was set back into the grace period',
      { wallMs: 120_000, monotonicMs: 30_000 },
    ],
    ['locked', 'after the clock was set back a day', { wallMs: -86_400_000, monotonicMs: 1000 }],
    [
      'locked',
      'after the clock was set back into the grace period',
      { wallMs: 10_000, monotonicMs: GRACE_PERIOD_MS },
    ],
  ])('is %s %s', async (expectedStatus, _description, absence) => {
    await leaveAndReturn(absence);

    expect(await getStatus()).toBe(expectedStatus);
  });

  it('does not lock once the passcode has been removed', async () => {
    authentication.hasPasscode = false;

    await leaveAndReturn({ wallMs: GRACE_PERIOD_MS });

    expect(await getStatus()).toBe('unlocked');
  });
});

describe('while locked', () => {
  beforeEach(() => leaveAndReturn({ wallMs: GRACE_PERIOD_MS }));

  it('unlocks when the prompt succeeds', async () => {
    await appLock.requestUnlock(PROMPT);

    expect(await getStatus()).toBe('unlocked');
  });

  it('stays locked when the prompt fails', async () => {
    authentication.promptResult = false;

    await appLock.requestUnlock(PROMPT);

    expect(await getStatus()).toBe('locked');
  });

  it('stays locked after a short absence', async () => {
    await leaveAndReturn({ wallMs: 1000 });

    expect(await getStatus()).toBe('locked');
  });

  it('does not lock again after a prompt that kept the app in the background', async () => {
    device.platform.lifecycle.setState('background');
    advanceClocks(GRACE_PERIOD_MS, GRACE_PERIOD_MS);

    await appLock.requestUnlock(PROMPT);
    device.platform.lifecycle.setState('active');

    expect(await getStatus()).toBe('unlocked');
  });

  it('reveals the sign-in screen after a forced sign-out', async () => {
    firm.server.expireSessions();

    await device.session.syncEngine.runSync();
    await waitForSessionTransitions(device);

    expect(await getStatus()).toBe('unlocked');
  });
});

describe('the setting', () => {
  it('turns the lock off after a successful prompt', async () => {
    await appLock.setEnabled(false, PROMPT);

    expect(await getStatus(await relaunchApp())).toBe('unlocked');
  });

  it('keeps the lock on after a failed prompt', async () => {
    authentication.promptResult = false;

    await appLock.setEnabled(false, PROMPT);

    expect(await getStatus(await relaunchApp())).toBe('locked');
  });
});
