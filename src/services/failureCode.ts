import { CatalogueError } from '@jurat/domain/errors';
import { NetworkError } from '../api/errors';
import type { errors } from '../i18n/en';
import { isStorageFullError } from '../platform/storageErrors';
import type { CrashReporter } from '../platform/system';

/** A key of the `errors` translations. */
export type FailureCode = keyof typeof errors;

export function getFailureCode(error: unknown): FailureCode {
  if (error instanceof CatalogueError || error instanceof NetworkError) {
    return error.code;
  }
  return isStorageFullError(error) ? 'device_storage_full' : 'unexpected';
}

/** Reports `error` unless it is a known failure, such as a refusal, a timeout or a full disk. */
export function recordUnexpectedError(crashReporter: CrashReporter, error: unknown): void {
  if (getFailureCode(error) === 'unexpected') {
    crashReporter.recordError(error);
  }
}
