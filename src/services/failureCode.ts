import { CatalogueError } from '@jurat/domain/errors';
import { NetworkError } from '../api/errors';
import type { errors } from '../i18n/en';

/** A key of the `errors` translations. */
export type FailureCode = keyof typeof errors;

/** Android's file errors and SQLite's errors have no usable code, only these messages. */
const STORAGE_FULL_PATTERN = /ENOSPC|No space left|disk is full|enough space/i;
/** NSFileWriteOutOfSpaceError, whose message iOS translates into the phone's language. */
const IOS_STORAGE_FULL_CODE = 'NSCocoaErrorDomain:640';

function isStorageFullError(error: unknown): boolean {
  const code = error instanceof Error && 'code' in error ? error.code : undefined;
  return code === IOS_STORAGE_FULL_CODE || STORAGE_FULL_PATTERN.test(String(error));
}

export function getFailureCode(error: unknown): FailureCode {
  if (error instanceof CatalogueError || error instanceof NetworkError) {
    return error.code;
  }
  return isStorageFullError(error) ? 'device_storage_full' : 'unexpected';
}
