import { mapWithYield } from './mapWithYield';
import type { Block } from './pagination';
import { COLORS, CONTENT_LEFT, CONTENT_WIDTH, TEXT_STYLES, type TextStyle } from './styles';
import { drawLine, wrapText, type Column, type PdfDocument, type TextLine } from './textLines';

export const FULL_WIDTH: Column = { left: CONTENT_LEFT, width: CONTENT_WIDTH };

export function addSpaceBefore(spaceBefore: number, blocks: Block[]): Block[] {
  return blocks.map((block, index) => (index === 0 ? { ...block, spaceBefore } : block));
}

/** Keeps `blocks` on one page, together with the block that follows them. */
export function keepWithNext(blocks: Block[]): Block[] {
  return blocks.map(block => ({ ...block, keepWithNext: true }));
}

export function keepLastWithNext(blocks: Block[]): Block[] {
  return [...blocks.slice(0, -1), ...keepWithNext(blocks.slice(-1))];
}

export function keepTogether(blocks: Block[]): Block[] {
  return [...keepWithNext(blocks.slice(0, -1)), ...blocks.slice(-1)];
}

export function buildRule(pdf: PdfDocument, color = COLORS.rule): Block {
  const height = 0.5;
  return { height, draw: top => pdf.rect(CONTENT_LEFT, top, CONTENT_WIDTH, height).fill(color) };
}

/** Whether a page break after line or row `index` would isolate the first or last of `count`. */
export function isBreakForbiddenAfter(index: number, count: number): boolean {
  return count > 1 && (index === 0 || index === count - 2);
}

function buildLineBlocks(pdf: PdfDocument, lines: TextLine[], column: Column): Block[] {
  return lines.map((line, index) => ({
    height: line.style.lineHeight,
    keepWithNext: isBreakForbiddenAfter(index, lines.length),
    draw: top => drawLine(pdf, line, column, top + line.style.lineHeight / 2),
  }));
}

/** Returns one block per line. */
export function buildParagraph(
  pdf: PdfDocument,
  text: string,
  style: TextStyle,
  column: Column = FULL_WIDTH,
): Block[] {
  return buildLineBlocks(pdf, [...wrapText(pdf, text, style, column.width)], column);
}

/** Yields to the event loop after each line, because one paragraph can fill the whole report. */
export async function buildBodyParagraph(
  pdf: PdfDocument,
  text: string,
  column: Column = FULL_WIDTH,
): Promise<Block[]> {
  const lines = wrapText(pdf, text, TEXT_STYLES.body, column.width);
  return buildLineBlocks(pdf, await mapWithYield(lines, line => line), column);
}

export function buildHeading(pdf: PdfDocument, text: string): Block[] {
  return addSpaceBefore(18, keepWithNext(buildParagraph(pdf, text, TEXT_STYLES.heading)));
}

export function buildSubheading(pdf: PdfDocument, text: string): Block[] {
  return addSpaceBefore(10, keepWithNext(buildParagraph(pdf, text, TEXT_STYLES.subheading)));
}
