import * as Keychain from 'react-native-keychain';
import type { SecureStorage } from '../storage';

export const secureStorage: SecureStorage = {
  async getSecret(key) {
    const entry = await Keychain.getGenericPassword({ service: key });
    return entry ? entry.password : null;
  },

  async setSecret(key, value) {
    const result = await Keychain.setGenericPassword(key, value, {
      service: key,
      // Readable by a background sync on a locked phone, and never restored to another device.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store the entry ${key}`);
    }
  },

  async deleteSecret(key) {
    await Keychain.resetGenericPassword({ service: key });
  },
};
