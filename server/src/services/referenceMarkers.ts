import { MAX_PUSH_MUTATION_COUNT } from '@jurat/domain/api/sync';
import { hasMarker, storeMarker } from '../storage/markers';
import type { MediaStorage } from '../storage/mediaStorage';

/** One marker covers this many reference numbers. A restore skips the rest of the last block. */
const BLOCK_SIZE = 100;

/** A push marks only the block in which it ends. */
const MAX_UNMARKED_BLOCK_COUNT = MAX_PUSH_MUTATION_COUNT / BLOCK_SIZE;

interface ReferenceCounter {
  firmId: string;
  year: number;
  lastNumber: number;
}

function getBlockKey({ firmId, year }: ReferenceCounter, blockNumber: number): string {
  return `${firmId}/references/${year}-${blockNumber}`;
}

export function markIssuedReferences(
  storage: MediaStorage,
  counter: ReferenceCounter,
): Promise<void> {
  return storeMarker(storage, getBlockKey(counter, Math.ceil(counter.lastNumber / BLOCK_SIZE)));
}

/** Returns a number that no issued reference exceeds, given a `counter` from a backup. */
export async function getIssuedReferenceBound(
  storage: MediaStorage,
  counter: ReferenceCounter,
): Promise<number> {
  let lastBlockNumber = Math.ceil(counter.lastNumber / BLOCK_SIZE);
  let blockNumber = lastBlockNumber;
  while (blockNumber - lastBlockNumber <= MAX_UNMARKED_BLOCK_COUNT) {
    blockNumber += 1;
    if (await hasMarker(storage, getBlockKey(counter, blockNumber))) {
      lastBlockNumber = blockNumber;
    }
  }
  return lastBlockNumber * BLOCK_SIZE;
}
