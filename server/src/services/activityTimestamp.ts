const RESOLUTION_MS = 5 * 60 * 1000;

/** "Last seen" and "last synced" are rewritten only when stale, so most requests write nothing. */
export function isActivityTimestampStale(recordedAt: string | null, currentTime: Date): boolean {
  return recordedAt === null || currentTime.getTime() - Date.parse(recordedAt) >= RESOLUTION_MS;
}
