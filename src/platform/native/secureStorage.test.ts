import * as Keychain from 'react-native-keychain';
import { secureStorage } from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

it('stores a secret for this device only, readable in the background', async () => {
  Keychain.setGenericPassword.mockResolvedValue({ service: 'session' });

  await secureStorage.setSecret('session', 'tokens');

  expect(Keychain.setGenericPassword).toHaveBeenCalledWith('session', 'tokens', {
    service: 'session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects when the keychain does not store the secret', async () => {
  Keychain.setGenericPassword.mockResolvedValue(false);

  await expect(secureStorage.setSecret('session', 'tokens')).rejects.toThrow('session');
});

it('reads the entry of the given key', async () => {
  Keychain.getGenericPassword.mockImplementation(async ({ service }) => ({
    password: `${service} tokens`,
  }));

  expect(await secureStorage.getSecret('session')).toBe('session tokens');
});

it('returns null for a missing entry', async () => {
  Keychain.getGenericPassword.mockResolvedValue(false);

  expect(await secureStorage.getSecret('session')).toBeNull();
});

it('does not mistake an unavailable keychain for a missing entry', async () => {
  Keychain.getGenericPassword.mockRejectedValue(new Error('locked'));

  await expect(secureStorage.getSecret('session')).rejects.toThrow('locked');
});

it('deletes the entry of the given key', async () => {
  await secureStorage.deleteSecret('session');

  expect(Keychain.resetGenericPassword).toHaveBeenCalledWith({ service: 'session' });
});
