import { randomInt } from 'node:crypto';

/** Omits the characters that people confuse: 0 and O, 1, I and L, U and V. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTWXYZ';

/** Returns a code for a person to read out or type. */
export function generateRandomCode(length: number): string {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}
