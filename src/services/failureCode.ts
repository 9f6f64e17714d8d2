import { CatalogueError } from '@jurat/domain/errors';
import { NetworkError } from '../api/errors';
import type { errors } from '../i18n/en';

/** A key of the `errors` translations. */
export type FailureCode = keyof typeof errors;

/** Native file and SQLite errors carry no portable code, only these messages. */
const STORAGE_FULL_PATTERN = /ENOSPC|No space left|disk is full|enough space/i;

export function getFailureCode(error: unknown): FailureCode {
  if (error instanceof CatalogueError || error instanceof NetworkError) {
    return error.code;
  }
  return STORAGE_FULL_PATTERN.test(String(error)) ? 'device_storage_full' : 'unexpected';
}
