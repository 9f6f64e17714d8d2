import { LineBreaker } from 'linebreak';
import { splitFontRuns, toPrintableText } from './fonts';
import type { TextStyle } from './styles';

// Lines are wrapped here because pdfkit's own wrapping has no font fallback or widow control.

export type PdfDocument = PDFKit.PDFDocument;

export interface TextLine {
  text: string;
  style: TextStyle;
}

/** A horizontal extent on the page, and the alignment of text within it. */
export interface Column {
  left: number;
  width: number;
  align?: 'left' | 'center' | 'right';
}

const ALIGNMENT_FACTORS = { left: 0, center: 0.5, right: 1 };
/** The distance from the middle of a line down to its baseline, as a share of the font size. */
const BASELINE_OFFSET = 0.33;

function measureText(pdf: PdfDocument, text: string, style: TextStyle): number {
  return splitFontRuns(text, style.font).reduce(
    (width, run) => width + pdf.font(run.fontPath, style.size).widthOfString(run.text),
    0,
  );
}

function* wrapParagraph(pdf: PdfDocument, text: string, style: TextStyle, width: number) {
  const measureVisibleText = (segment: string) => measureText(pdf, segment.trimEnd(), style);
  let line = '';
  let lineWidth = 0;
  for (const { substring: word } of new LineBreaker(text)) {
    for (const segment of measureVisibleText(word) <= width ? [word] : [...word]) {
      if (line !== '' && lineWidth + measureVisibleText(segment) > width) {
        yield line;
        line = '';
        lineWidth = 0;
      }
      line += segment;
      lineWidth += measureText(pdf, segment, style);
    }
  }
  yield line;
}

/** Wraps `text` to `width`. A word that is wider breaks between characters. '' has no lines. */
export function* wrapText(
  pdf: PdfDocument,
  text: string,
  style: TextStyle,
  width: number,
): Generator<TextLine> {
  for (const paragraph of toPrintableText(text).split('\n').filter(Boolean)) {
    for (const line of wrapParagraph(pdf, paragraph, style, width)) {
      yield { text: line.trimEnd(), style };
    }
  }
}

export function drawLine(
  pdf: PdfDocument,
  { text, style }: TextLine,
  column: Column,
  middle: number,
) {
  const unusedWidth = column.width - measureText(pdf, text, style);
  const baseline = middle + style.size * BASELINE_OFFSET;
  let left = column.left + unusedWidth * ALIGNMENT_FACTORS[column.align ?? 'left'];
  pdf.fillColor(style.color);
  for (const run of splitFontRuns(text, style.font)) {
    pdf.font(run.fontPath, style.size);
    pdf.text(run.text, left, baseline, { lineBreak: false, baseline: 'alphabetic' });
    left += pdf.widthOfString(run.text);
  }
}
