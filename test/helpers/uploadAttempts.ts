import { jest } from '@jest/globals';
import type { TestDevice } from './testDevice';

const MAX_ATTEMPT_COUNT = 3;
const LONGER_THAN_BACKOFF_MS = 10_000;

/** Stops `Date.now` at a later time. The calling file must restore its mocks. */
export function advanceClock(durationMs: number): void {
  const timeMs = Date.now() + durationMs;
  jest.spyOn(Date, 'now').mockReturnValue(timeMs);
}

/** Syncs and uploads once for each attempt that an upload has, skipping the backoffs. */
export async function runAllUploadAttempts({ session }: TestDevice): Promise<void> {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    await session.runBackgroundTasks();
    advanceClock(LONGER_THAN_BACKOFF_MS);
  }
}
