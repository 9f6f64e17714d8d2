import { normaliseSearchText, parseSearchTerms } from './searchText';

it.each([
  ['an upper-case accented letter', 'ÉGLISE', 'eglise'],
  ['a combining accent', 'e\u0301glise', 'eglise'],
  ['a final sigma', 'Οδός', 'ΟΔΟΣ'],
  ['a letter outside the basic plane', '𝐌ill', 'mill'],
  ['a query with Arabic vowel marks in another order', 'د\u064e\u0651', 'د\u0651\u064e'],
  ['Arabic vowel marks that are not in canonical order', 'د\u0651\u064e', 'د\u0651\u064e'],
])('matches %s', (_description, text, query) => {
  expect(parseSearchTerms(query)).toEqual([normaliseSearchText(text)]);
});
