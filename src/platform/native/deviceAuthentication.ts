import * as Keychain from 'react-native-keychain';
import type { DeviceAuthentication } from '../system';

const SERVICE = 'app.jurat.deviceAuthentication';

/** Cancellation, a wrong passcode, a lockout and the like, as opposed to a storage failure. */
const PROMPT_ERROR_CODE_PATTERN = /^E_(AUTH|BIOMETRIC)_/;

function isPromptError(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && PROMPT_ERROR_CODE_PATTERN.test(String(error.code))
  );
}

/** The OS authenticates the user before it gives access to a protected keychain entry. */
export const deviceAuthentication: DeviceAuthentication = {
  isAvailable: () => Keychain.isPasscodeAuthAvailable(),

  async authenticateUser({ title, cancelLabel }) {
    // Without a screen lock, Android would give access to the entry with no prompt.
    if (!(await Keychain.isPasscodeAuthAvailable())) {
      return false;
    }
    const options = {
      service: SERVICE,
      accessControl: Keychain.ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
      accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      authenticationPrompt: { title, cancel: cancelLabel },
    };
    try {
      // The entry is recreated because removing the screen lock invalidates it permanently.
      // The user sees one prompt: for the write on Android, and for the read on iOS.
      await Keychain.resetGenericPassword({ service: SERVICE });
      await Keychain.setGenericPassword(SERVICE, 'authenticated', options);
      return (await Keychain.getGenericPassword(options)) !== false;
    } catch (error) {
      if (isPromptError(error)) {
        return false;
      }
      throw error;
    }
  },
};
