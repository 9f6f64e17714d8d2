/** Yields the rows of each page until one is empty. `readPage` gets the previous page's last row. */
export async function* iterateRows<Row>(
  readPage: (lastRow: Row | undefined) => Promise<Row[]>,
): AsyncGenerator<Row> {
  let rows = await readPage(undefined);
  while (rows.length > 0) {
    yield* rows;
    rows = await readPage(rows.at(-1));
  }
}
