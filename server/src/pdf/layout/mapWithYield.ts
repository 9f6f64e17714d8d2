import { setImmediate } from 'node:timers/promises';

/** Yields to the event loop after each item. Shaping a long report's text takes over a second. */
export async function mapWithYield<Item, Result>(
  items: Item[],
  transform: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    results.push(transform(item, index));
    await setImmediate();
  }
  return results;
}
