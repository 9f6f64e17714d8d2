import type { LocationFix } from '../../platform/capture';

const MAX_FIX_AGE_MS = 60_000;

/** Whether `fix` can attest where the phone was at `timeMs`. */
export function isFreshLocationFix(fix: LocationFix | null, timeMs: number): fix is LocationFix {
  // A fix from the future means that the clock was changed, so its real age is unknown.
  return fix !== null && Math.abs(timeMs - fix.timestamp) <= MAX_FIX_AGE_MS;
}
