/**
 * Turns a version 4 UUID into a version 7 one (RFC 9562), which starts with the current time. Such
 * ids are appended to an index, whereas random ones rewrite most of its pages at each commit.
 */
export function convertToTimeOrderedUuid(randomUuid: string): string {
  const timestamp = Date.now().toString(16).padStart(12, '0');
  const prefix = `${timestamp.slice(0, 8)}-${timestamp.slice(8)}-7`;
  return prefix + randomUuid.slice(prefix.length);
}
