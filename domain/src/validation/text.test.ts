import { longTextSchema, reportBodySchema, storableTextSchema, titleSchema } from './text';

it.each([
  ['3 letters', 'abc', true],
  ['2 letters between spaces', '  ab  ', false],
  ['120 letters', 'a'.repeat(120), true],
  ['121 letters', 'a'.repeat(121), false],
  ['120 emoji', '🏠'.repeat(120), true],
  ['2 emoji', '🏠🏠', false],
])('validates a title of %s', (_description, title, isValid) => {
  expect(titleSchema.safeParse(title).success).toBe(isValid);
});

it('puts a pasted title on one line', () => {
  expect(titleSchema.parse(' Water\tdamage\r\n report ')).toBe('Water damage report');
});

it('composes accents', () => {
  expect(titleSchema.parse('De\u0301ga\u0302t')).toBe('Dégât');
});

it('converts the line endings of long text', () => {
  expect(longTextSchema.parse('One\r\nTwo\rThree')).toBe('One\nTwo\nThree');
});

it('leaves a report body exactly as typed', () => {
  expect(reportBodySchema.parse('  De\u0301but \n')).toBe('  De\u0301but \n');
});

it.each([
  ['NUL', 'a\0b'],
  ['a lone high surrogate', 'a\uD83Cb'],
  ['a lone low surrogate', 'a\uDFE0b'],
  ['31 combining marks in a row', `a${'\u0301'.repeat(31)}`],
])('rejects text with %s', (_description, text) => {
  expect(storableTextSchema.safeParse(text).error.issues[0].message).toBe('unsupportedCharacter');
});
