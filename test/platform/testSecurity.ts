import type { SecureStorage } from '../../src/platform/storage';
import type { DeviceAuthentication } from '../../src/platform/system';
import type { TestStorage } from './testStorage';

interface TestSecureStorage extends SecureStorage {
  /** While `false`, every call rejects, as before the first unlock after a reboot. */
  isAvailable: boolean;
}

interface TestDeviceAuthentication extends DeviceAuthentication {
  /** `false` by default, so that the app lock stays out of unrelated tests. */
  hasPasscode: boolean;
  /** What the next prompts resolve. `true` by default. */
  promptResult: boolean;
  promptCount: number;
}

export function createTestSecureStorage(storage: TestStorage): TestSecureStorage {
  function getSecrets(): Map<string, string> {
    if (!secureStorage.isAvailable) {
      throw new Error('Secure storage is unavailable');
    }
    return storage.secrets;
  }

  const secureStorage: TestSecureStorage = {
    getSecret: async key => getSecrets().get(key) ?? null,
    async setSecret(key, value) {
      getSecrets().set(key, value);
    },
    async deleteSecret(key) {
      getSecrets().delete(key);
    },
    isAvailable: true,
  };
  return secureStorage;
}

export function createTestDeviceAuthentication(): TestDeviceAuthentication {
  const authentication: TestDeviceAuthentication = {
    isAvailable: async () => authentication.hasPasscode,
    async authenticateUser() {
      authentication.promptCount += 1;
      return authentication.promptResult;
    },
    hasPasscode: false,
    promptResult: true,
    promptCount: 0,
  };
  return authentication;
}
