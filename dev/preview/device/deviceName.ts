export const DEFAULT_DEVICE_NAME = 'Phone 1';

/** Each `?device=NAME` has its own databases, files, secrets and settings. */
export const DEVICE_NAME =
  new URLSearchParams(window.location.search).get('device') || DEFAULT_DEVICE_NAME;

/** Prefixes every storage key and directory of this device. */
export const STORAGE_NAMESPACE = `device-${encodeURIComponent(DEVICE_NAME)}`;
