/**
 * A row as SQLite returns it: `BooleanField`s are 0 or 1, and `JsonField`s are JSON text.
 *
 * Writes pass all their rows as one JSON parameter to `json_each`, so that a page of thousands of
 * rows crosses the native bridge once.
 */
export type StoredRow<
  Row,
  BooleanField extends keyof Row,
  JsonField extends keyof Row = never,
> = Omit<Row, BooleanField | JsonField> & Record<BooleanField, number> & Record<JsonField, string>;
