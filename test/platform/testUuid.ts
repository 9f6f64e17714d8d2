import { randomUUID } from 'node:crypto';
import { convertToTimeOrderedUuid } from '../../src/platform/timeOrderedUuid';

export function createUuid(): string {
  return convertToTimeOrderedUuid(randomUUID());
}
