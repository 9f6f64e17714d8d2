import { ERROR_CATALOGUE, type ErrorCode } from '@jurat/domain/errors';

const catalogueMessages = Object.fromEntries(
  Object.entries(ERROR_CATALOGUE).map(([code, { message }]) => [code, message]),
) as Record<ErrorCode, string>;

export const errors = {
  ...catalogueMessages,
  network_unreachable: 'The server cannot be reached. Check your connection and try again.',
  request_timeout: 'The server took too long to answer. Try again.',
  device_storage_full: 'This phone has run out of storage. Free some space and try again.',
  local_file_damaged:
    'This file was not saved completely, perhaps because the phone lost power. Take or add it again.',
  local_file_missing: 'This file is no longer on the phone.',
  unexpected: 'Something went wrong. Try again.',
} as const;
