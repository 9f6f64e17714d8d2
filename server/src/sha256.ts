import { hash } from 'node:crypto';

/** Returns the SHA-256 of `content` in hexadecimal. Text is encoded as UTF-8. */
export function computeSha256(content: string | Buffer): string {
  return hash('sha256', content);
}
