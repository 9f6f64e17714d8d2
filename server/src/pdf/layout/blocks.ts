import type { Block } from './pagination';
import { COLORS, CONTENT_LEFT, CONTENT_WIDTH, TEXT_STYLES, type TextStyle } from './styles';
import { drawLine, wrapText, type Column, type PdfDocument } from './textLines';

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

/** One block per line. Neither the first nor the last line is ever alone on a page. */
export function buildParagraph(
  pdf: PdfDocument,
  text: string,
  style: TextStyle,
  column: Column = FULL_WIDTH,
): Block[] {
  const lines = wrapText(pdf, text, style, column.width);
  return lines.map((line, index) => ({
    height: style.lineHeight,
    keepWithNext: lines.length > 1 && (index === 0 || index === lines.length - 2),
    draw: top => drawLine(pdf, line, column, top + style.lineHeight / 2),
  }));
}

export function buildHeading(pdf: PdfDocument, text: string): Block[] {
  return addSpaceBefore(18, keepWithNext(buildParagraph(pdf, text, TEXT_STYLES.heading)));
}

export function buildSubheading(pdf: PdfDocument, text: string): Block[] {
  return addSpaceBefore(10, keepWithNext(buildParagraph(pdf, text, TEXT_STYLES.subheading)));
}
