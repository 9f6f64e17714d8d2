import 'react-native-get-random-values';
import uuid from 'react-native-uuid';

declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

const UUID_BYTE_COUNT = 16;

export function createUuid(): string {
  // Without `random`, react-native-uuid uses Math.random.
  return uuid.v4({ random: Array.from(crypto.getRandomValues(new Uint8Array(UUID_BYTE_COUNT))) });
}
