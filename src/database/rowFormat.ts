/** A row as SQLite returns it: `BooleanField`s are 0 or 1, and `JsonField`s are JSON text. */
export type StoredRow<
  Row,
  BooleanField extends keyof Row,
  JsonField extends keyof Row = never,
> = Omit<Row, BooleanField | JsonField> & Record<BooleanField, number> & Record<JsonField, string>;
