import { createHash } from 'node:crypto';

/** Returns the SHA-256 of `text` encoded as UTF-8, in hexadecimal. */
export function computeSha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}
