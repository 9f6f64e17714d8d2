import { z } from 'zod';
import {
  MAX_LONG_TEXT_LENGTH,
  MAX_NAME_LENGTH,
  MAX_REPORT_BODY_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
  MIN_TITLE_LENGTH,
} from './limits';

/**
 * NUL and unpaired surrogates, which PostgreSQL cannot store, and runs of combining marks longer
 * than any language uses, which take quadratic time to normalise.
 */
const UNSUPPORTED_CHARACTERS = /[\0\uD800-\uDFFF]|\p{M}{31,}/gu;

export function removeUnsupportedCharacters(text: string): string {
  return text.replace(UNSUPPORTED_CHARACTERS, '');
}

/** Counts code points, so that an emoji or a rare letter counts once. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

function hasLengthAtMost(maxLength: number) {
  return (text: string) => text.length <= maxLength || countCharacters(text) <= maxLength;
}

export const storableTextSchema = z
  .string()
  .refine(text => removeUnsupportedCharacters(text) === text, {
    error: 'unsupportedCharacter',
    abort: true,
  });

const singleLineSchema = storableTextSchema
  .normalize('NFC')
  .overwrite(text => text.replace(/\s+/g, ' '))
  .trim();

const multilineSchema = storableTextSchema
  .normalize('NFC')
  .overwrite(text => text.replace(/\r\n?/g, '\n'))
  .trim();

export const titleSchema = singleLineSchema
  .refine(text => countCharacters(text) >= MIN_TITLE_LENGTH, 'titleLength')
  .refine(hasLengthAtMost(MAX_NAME_LENGTH), 'titleLength');

export const nameSchema = singleLineSchema.refine(hasLengthAtMost(MAX_NAME_LENGTH), 'nameTooLong');

export const requiredNameSchema = nameSchema.min(1, 'required');

export const shortTextSchema = multilineSchema.refine(
  hasLengthAtMost(MAX_SHORT_TEXT_LENGTH),
  'shortTextTooLong',
);

export const longTextSchema = multilineSchema.refine(
  hasLengthAtMost(MAX_LONG_TEXT_LENGTH),
  'longTextTooLong',
);

/** A report body is stored exactly as typed. */
export const reportBodySchema = storableTextSchema.refine(
  hasLengthAtMost(MAX_REPORT_BODY_LENGTH),
  'reportTooLong',
);
