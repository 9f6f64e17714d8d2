import * as Keychain from 'react-native-keychain';
import { deviceAuthentication } from './deviceAuthentication';

jest.mock('react-native-keychain', () => ({
  ACCESS_CONTROL: { BIOMETRY_ANY_OR_DEVICE_PASSCODE: 'BiometryAnyOrDevicePasscode' },
  ACCESSIBLE: {},
  getGenericPassword: jest.fn(),
  isPasscodeAuthAvailable: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const authenticateUser = () =>
  deviceAuthentication.authenticateUser({ title: 'Unlock Jurat', cancelLabel: 'Cancel' });
const createKeychainError = code => Object.assign(new Error(code), { code });

beforeEach(() => {
  jest.resetAllMocks();
  Keychain.isPasscodeAuthAvailable.mockResolvedValue(true);
  Keychain.getGenericPassword.mockResolvedValue({ password: 'authenticated' });
});

it('succeeds when the OS gives access to the protected entry', async () => {
  expect(await authenticateUser()).toBe(true);
});

it('protects the entry with biometrics or the passcode', async () => {
  await authenticateUser();

  expect(Keychain.setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessControl: 'BiometryAnyOrDevicePasscode',
    authenticationPrompt: { title: 'Unlock Jurat', cancel: 'Cancel' },
  });
});

it('fails on a phone without a screen lock', async () => {
  Keychain.isPasscodeAuthAvailable.mockResolvedValue(false);

  expect(await authenticateUser()).toBe(false);
});

it('fails when the entry is missing, since nothing prompted the user', async () => {
  Keychain.getGenericPassword.mockResolvedValue(false);

  expect(await authenticateUser()).toBe(false);
});

it.each([
  ['setGenericPassword', 'E_AUTH_CANCELED'],
  ['setGenericPassword', 'E_BIOMETRIC_LOCKOUT'],
  ['getGenericPassword', 'E_AUTH_CANCELED'],
  ['getGenericPassword', 'E_AUTH_ERROR'],
])('fails when %s rejects with %s', async (functionName, code) => {
  Keychain[functionName].mockRejectedValue(createKeychainError(code));

  expect(await authenticateUser()).toBe(false);
});

it('rejects on a storage failure', async () => {
  Keychain.setGenericPassword.mockRejectedValue(createKeychainError('E_STORAGE_ACCESS_ERROR'));

  await expect(authenticateUser()).rejects.toThrow('E_STORAGE_ACCESS_ERROR');
});
