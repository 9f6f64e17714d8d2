import type { SecureStorage } from '../../../src/platform/storage';
import { STORAGE_NAMESPACE } from '../device/deviceName';

const KEY_PREFIX = `${STORAGE_NAMESPACE}/secrets/`;

export const secureStorage: SecureStorage = {
  getSecret: async key => localStorage.getItem(KEY_PREFIX + key),
  setSecret: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  deleteSecret: async key => localStorage.removeItem(KEY_PREFIX + key),
};
