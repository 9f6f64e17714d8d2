import type { z } from 'zod';

/** A schema's error is a key of this object, which forms translate and the server expands. */
export const VALIDATION_MESSAGES = {
  required: 'Fill in this field.',
  unsupportedCharacter: 'This text contains a character that cannot be saved. Type it again.',
  titleLength: 'Use 3 to 120 characters.',
  nameTooLong: 'Use at most 120 characters.',
  shortTextTooLong: 'Use at most 500 characters.',
  longTextTooLong: 'Use at most 10,000 characters.',
  reportTooLong: 'A report holds at most 60,000 characters.',
  invalidDate: 'Choose a date.',
  invalidEmail: 'Enter an e-mail address such as name@example.org.',
  passwordTooShort: 'Use at least 10 characters.',
  inviteCodeLength: 'An invite code has 8 letters and digits.',
  resetCodeLength: 'A reset code has 12 letters and digits.',
  invalidTimeZone: 'Choose a time zone.',
  invalidCurrency: 'Choose a currency.',
  invalidQuantity: 'Enter a whole number from 1 to 99,999.',
  amountTooLarge: 'Enter at most 100,000,000.',
  fileEmpty: 'This file is empty.',
  fileTooLarge: 'This file is larger than 25 MB.',
  departureBeforeArrival: 'The departure cannot be earlier than the arrival.',
} as const;

type ValidationKey = keyof typeof VALIDATION_MESSAGES;

export function isValidationKey(message: string): message is ValidationKey {
  return message in VALIDATION_MESSAGES;
}

/** Returns the first issue as `path: message`, for an API error. */
export function describeValidationError(error: z.ZodError): string {
  const { path, message } = error.issues[0] ?? { path: [], message: error.message };
  const text = isValidationKey(message) ? VALIDATION_MESSAGES[message] : message;
  return path.length > 0 ? `${path.join('.')}: ${text}` : text;
}
