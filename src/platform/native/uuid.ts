import 'react-native-get-random-values';
import uuid from 'react-native-uuid';
import { convertToTimeOrderedUuid } from '../timeOrderedUuid';

declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

const UUID_BYTE_COUNT = 16;

export function createUuid(): string {
  // Without `random`, react-native-uuid uses Math.random.
  const random = Array.from(crypto.getRandomValues(new Uint8Array(UUID_BYTE_COUNT)));
  return convertToTimeOrderedUuid(uuid.v4({ random }));
}
