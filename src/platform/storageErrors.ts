/** Android's file errors and SQLite's errors have no usable code, only these messages. */
const STORAGE_FULL_PATTERN = /ENOSPC|No space left|disk is full|enough space/i;
/** NSFileWriteOutOfSpaceError, whose message iOS translates into the phone's language. */
const IOS_STORAGE_FULL_CODE = 'NSCocoaErrorDomain:640';

export function isStorageFullError(error: unknown): boolean {
  const code = error instanceof Error && 'code' in error ? error.code : undefined;
  return code === IOS_STORAGE_FULL_CODE || STORAGE_FULL_PATTERN.test(String(error));
}
