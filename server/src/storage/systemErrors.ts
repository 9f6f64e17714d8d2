export function hasSystemErrorCode(error: unknown, code: string): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}

export function isDiskFullError(error: unknown): boolean {
  return hasSystemErrorCode(error, 'ENOSPC') || hasSystemErrorCode(error, 'EDQUOT');
}
