import { createTestPlatform } from '../../../test/platform/createTestPlatform';
import { createSyncScheduler } from './syncScheduler';

jest.useFakeTimers();

function startScheduler() {
  const platform = createTestPlatform();
  const runSync = jest.fn();
  const stopScheduler = createSyncScheduler(platform, { runSync }).start();
  runSync.mockClear();
  return { platform, runSync, stopScheduler };
}

it('syncs when it starts', () => {
  const runSync = jest.fn();

  createSyncScheduler(createTestPlatform(), { runSync }).start();

  expect(runSync).toHaveBeenCalledTimes(1);
});

it('syncs every 15 seconds', () => {
  const { runSync } = startScheduler();

  jest.advanceTimersByTime(45_000);

  expect(runSync).toHaveBeenCalledTimes(3);
});

it('does not sync while offline', () => {
  const { platform, runSync } = startScheduler();

  platform.connectivity.setConnected(false);
  jest.advanceTimersByTime(45_000);

  expect(runSync).not.toHaveBeenCalled();
});

it('syncs on reconnection', () => {
  const { platform, runSync } = startScheduler();
  platform.connectivity.setConnected(false);

  platform.connectivity.setConnected(true);

  expect(runSync).toHaveBeenCalledTimes(1);
});

it('syncs only once in the background', () => {
  const { platform, runSync } = startScheduler();

  platform.lifecycle.setState('background');
  jest.advanceTimersByTime(45_000);

  expect(runSync).toHaveBeenCalledTimes(1);
});

it('syncs on return to the foreground', () => {
  const { platform, runSync } = startScheduler();

  platform.lifecycle.setState('active');

  expect(runSync).toHaveBeenCalledTimes(1);
});

it('does not sync after it is stopped', () => {
  const { runSync, stopScheduler } = startScheduler();

  stopScheduler();
  jest.advanceTimersByTime(45_000);

  expect(runSync).not.toHaveBeenCalled();
});
