import { Platform } from 'react-native';
import type { ServerPolicy } from '..';

export function getServerPolicy(): ServerPolicy {
  if (__DEV__) {
    // Android's emulator reaches the development machine at 10.0.2.2.
    const host = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';
    return { defaultServerUrl: `http://${host}:3000`, requiresHttps: false };
  }
  return { defaultServerUrl: null, requiresHttps: true };
}
