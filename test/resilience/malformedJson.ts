import fc from 'fast-check';

const SEED = 1;

/** Set MALFORMED_SAMPLE_COUNT=Infinity to try every value in every field. */
const SAMPLE_COUNT = Number(process.env.MALFORMED_SAMPLE_COUNT ?? 25);

const MALFORMED_STRINGS = [
  ...['', ' ', '\0', 'Mill\0Lane', '\ud800', 'Mill\udc00Lane', '\uffff\u202e\u0085', '\\u0000'],
  ...['__proto__', 'constructor', 'NULL', '{"a",\\}\'', 'a'.repeat(60_001), '\ufdfa'.repeat(120)],
  ...['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'],
  ...['0000-01-01', '2027-02-30', '0000-01-01T00:00:00Z', '+275760-09-13T00:00:00Z', '+23:59'],
  ...['1900-01-01T00:00:00+23:59', '9998-12-31T23:59:59.999999999-23:59', '2016-12-31T23:59:60Z'],
  ...[`2026-01-01T00:00:00.${'9'.repeat(500)}Z`, '0000-0000', '9999-999999999'],
];

/** As JSON text, because `JSON.stringify` cannot write some of them. */
const MALFORMED_VALUES = [
  ...MALFORMED_STRINGS.map(text => JSON.stringify(text)),
  ...['null', 'true', '[]', '{}', '[null]', '{"__proto__":{"id":1},"toString":1,"length":1e9}'],
  ...['0', '-0', '-1', '0.5', '2147483648', '9007199254740993', '1e308', '1e999', '5e-324'],
  '{"\\u0000":"\\ud800"}',
  '['.repeat(8) + ']'.repeat(8),
];

const PLACEHOLDER = '<malformed value>';

interface Corruption {
  path: string[];
  valueJson: string;
}

function listPaths(value: unknown): string[][] {
  const entries = typeof value === 'object' ? Object.entries(value ?? {}) : [];
  return [[], ...entries.flatMap(([key, child]) => listPaths(child).map(path => [key, ...path]))];
}

function insertPlaceholder(value: unknown, [key, ...remainingPath]: string[]): unknown {
  if (key === undefined) {
    return PLACEHOLDER;
  }
  const child = insertPlaceholder(Object(value)[key], remainingPath);
  return Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: child });
}

export function sampleItems<Item>(items: Item[]): Item[] {
  const length = Math.min(SAMPLE_COUNT, items.length);
  const subsets = fc.subarray(items, { minLength: length, maxLength: length });
  return fc.sample(subsets, { seed: SEED, numRuns: 1, unbiased: true }).flat();
}

/** Returns a seeded sample of the ways to replace `validValue`, or one value in it. */
export function sampleCorruptions(validValue: unknown): Corruption[] {
  const corruptions = listPaths(validValue).flatMap(path =>
    MALFORMED_VALUES.map(valueJson => ({ path, valueJson })),
  );
  return sampleItems(corruptions);
}

export function stringifyCorrupted(validValue: unknown, { path, valueJson }: Corruption): string {
  const json = JSON.stringify(insertPlaceholder(validValue, path));
  return json.replace(`"${PLACEHOLDER}"`, () => valueJson);
}
