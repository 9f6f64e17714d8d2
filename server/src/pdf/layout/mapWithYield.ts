import { setImmediate } from 'node:timers/promises';

/** Yields to the event loop after each item. Shaping a long report's text takes over a second. */
export async function mapWithYield<Item, Result>(
  items: Iterable<Item>,
  transform: (item: Item, index: number) => Result | Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(await transform(item, results.length));
    await setImmediate();
  }
  return results;
}
