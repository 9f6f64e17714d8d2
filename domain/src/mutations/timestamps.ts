/** Returns `timestamp` in UTC, or `receivedAt` if the sender's clock is ahead of it. */
export function capTimestamp(timestamp: string, receivedAt: string): string {
  return new Date(Math.min(Date.parse(timestamp), Date.parse(receivedAt))).toISOString();
}

/** Returns the calendar date at `timestamp`, in the UTC offset that `occurredAt` is written in. */
export function getSenderCalendarDate(timestamp: string, occurredAt: string): string {
  const wallClockAsUtc = occurredAt.replace(/[+-]\d\d:\d\d$/, 'Z');
  const offsetMs = Date.parse(wallClockAsUtc) - Date.parse(occurredAt);
  return new Date(Date.parse(timestamp) + offsetMs).toISOString().slice(0, 'YYYY-MM-DD'.length);
}
