import { escapeSpreadsheetText, formatCsv } from './csv';

it.each([
  ['en', '\uFEFF"Clôturé",2,\r\n'],
  ['fr', '\uFEFF"Clôturé";2;\r\n'],
])('writes a byte order mark and the separator of %s', (language, expected) => {
  expect(formatCsv([['Clôturé', 2, null]], language)).toBe(expected);
});

it('keeps quotes, separators and line breaks inside their cell', () => {
  expect(formatCsv([['The "Elms",\nflat']], 'en')).toBe('\uFEFF"The ""Elms"",\nflat"\r\n');
});

it.each(['=SUM(A1)', '+33 1 23', '-wall', '@client', ' =A1'])('disables the formula %j', text => {
  expect(escapeSpreadsheetText(text)).toBe(`'${text}`);
});

it.each(['2027-0001', '007', 'March 2027', '1E5', 'VRAI', '#N/A'])('keeps %j as text', text => {
  expect(escapeSpreadsheetText(text)).toBe(`\t${text}`);
});

it('leaves ordinary text unchanged', () => {
  expect(escapeSpreadsheetText('Dégât des eaux')).toBe('Dégât des eaux');
});
