import type { Language } from '@jurat/domain/model/firm';

export type CsvRow = (string | number | null)[];

/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Where the comma is the decimal mark, spreadsheets expect a semicolon. */
const SEPARATORS: Record<Language, string> = { en: ',', fr: ';' };

const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;
/** Text that a spreadsheet could convert to a number, a date, an error or a boolean. */
const CONVERTIBLE_PATTERN = /\d|^#|^(true|false|vrai|faux)$/i;

/** Prefixes `text` if a spreadsheet would evaluate or convert it, which quotes do not prevent. */
export function escapeSpreadsheetText(text: string): string {
  if (FORMULA_PATTERN.test(text)) {
    return `'${text}`;
  }
  return CONVERTIBLE_PATTERN.test(text) ? `\t${text}` : text;
}

function formatCell(cell: CsvRow[number]): string {
  return typeof cell === 'string' ? `"${cell.replaceAll('"', '""')}"` : String(cell ?? '');
}

export function formatCsv(rows: CsvRow[], language: Language): string {
  const lines = rows.map(row => `${row.map(formatCell).join(SEPARATORS[language])}\r\n`);
  return BYTE_ORDER_MARK + lines.join('');
}
