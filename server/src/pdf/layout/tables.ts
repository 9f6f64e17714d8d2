import {
  buildHeading,
  buildRule,
  isBreakForbiddenAfter,
  keepTogether,
  keepWithNext,
} from './blocks';
import { mapWithYield } from './mapWithYield';
import type { Block } from './pagination';
import { COLORS, CONTENT_LEFT, CONTENT_WIDTH, TEXT_STYLES } from './styles';
import { drawLine, wrapText, type Column, type PdfDocument } from './textLines';

/** The paragraphs of a cell by style. They are printed in the order of these fields. */
export interface Cell {
  label?: string;
  strong?: string;
  text?: string;
  detail?: string;
  hash?: string;
}

export type Field = [label: string, value: Cell];

interface TableColumn extends Pick<Column, 'align'> {
  title: string;
  /** The column's share of the table's width. The shares of a table add up to 1. */
  share: number;
}

interface Table {
  title: string;
  columns: TableColumn[];
  rows: Cell[][];
}

export const ROW_LINE_HEIGHT = TEXT_STYLES.cell.lineHeight;
const COLUMN_GAP = 10;
/** A table of at most this many rows moves to the next page instead of breaking. */
const MAX_UNBROKEN_ROW_COUNT = 8;
const ROW_PADDING: Block = { height: 4.5 };

function wrapCell(pdf: PdfDocument, cell: Cell, width: number) {
  return [
    ...wrapText(pdf, cell.label ?? '', TEXT_STYLES.label, width),
    ...wrapText(pdf, cell.strong ?? '', TEXT_STYLES.cellStrong, width),
    ...wrapText(pdf, cell.text ?? '', TEXT_STYLES.cell, width),
    ...wrapText(pdf, cell.detail ?? '', TEXT_STYLES.detail, width),
    ...wrapText(pdf, cell.hash ?? '', TEXT_STYLES.hash, width),
  ];
}

/** Sets `cells` side by side, one block per line, so that cells taller than a page can break. */
export function buildCellLines(pdf: PdfDocument, columns: Column[], cells: Cell[]): Block[] {
  const wrappedCells = columns.map((column, index) => ({
    column,
    lines: wrapCell(pdf, cells[index] ?? {}, column.width),
  }));
  const lineCount = Math.max(...wrappedCells.map(({ lines }) => lines.length));
  return Array.from({ length: lineCount }, (_, lineIndex) => ({
    height: ROW_LINE_HEIGHT,
    draw: top => {
      for (const { column, lines } of wrappedCells) {
        const line = lines[lineIndex];
        if (line) {
          drawLine(pdf, line, column, top + ROW_LINE_HEIGHT / 2);
        }
      }
    },
  }));
}

function positionColumns(tableColumns: Omit<TableColumn, 'title'>[]): Column[] {
  const textWidth = CONTENT_WIDTH - COLUMN_GAP * (tableColumns.length - 1);
  let left = CONTENT_LEFT;
  return tableColumns.map(({ share, align }) => {
    const column = { left, width: share * textWidth, align };
    left += column.width + COLUMN_GAP;
    return column;
  });
}

function buildRow(pdf: PdfDocument, columns: Column[], cells: Cell[], ruleColor?: string): Block[] {
  const lines = buildCellLines(pdf, columns, cells);
  return keepTogether([ROW_PADDING, ...lines, ROW_PADDING, buildRule(pdf, ruleColor)]);
}

/**
 * Builds a table under its heading, or nothing if it has no rows. The header repeats on each page,
 * and neither the first row nor the last, which may be a total, is ever alone on a page.
 */
export async function buildTitledTable(pdf: PdfDocument, table: Table): Promise<Block[]> {
  if (table.rows.length === 0) {
    return [];
  }
  const columns = positionColumns(table.columns);
  const titles = table.columns.map(({ title }) => ({ label: title }));
  const header = keepWithNext(buildRow(pdf, columns, titles, COLORS.accent));
  const rows = await mapWithYield(table.rows, cells => buildRow(pdf, columns, cells));
  const body = rows
    .flatMap((row, index) => (isBreakForbiddenAfter(index, rows.length) ? keepWithNext(row) : row))
    .map(block => ({ ...block, continuationHeader: header }));
  const blocks = [...buildHeading(pdf, table.title), ...header, ...body];
  return rows.length <= MAX_UNBROKEN_ROW_COUNT ? keepTogether(blocks) : blocks;
}

/** A two-column table of labels and values. */
export function buildFieldTable(pdf: PdfDocument, fields: Field[]): Block[] {
  const columns = positionColumns([{ share: 0.24 }, { share: 0.76 }]);
  const rows = fields.flatMap(([label, value]) => buildRow(pdf, columns, [{ label }, value]));
  return [...keepWithNext([buildRule(pdf)]), ...rows];
}
