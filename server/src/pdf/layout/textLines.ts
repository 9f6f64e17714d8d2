import { LineBreaker } from 'linebreak';
import { splitFontRuns, convertToPrintableText, type FontRun } from './fonts';
import type { TextStyle } from './styles';
import { convertToVisualOrder } from './visualOrder';

// Lines are wrapped here because pdfkit's own wrapping has no font fallback or widow control.

export type PdfDocument = PDFKit.PDFDocument;

export interface TextLine {
  /** In visual order, from left to right. */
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
/** A character with its marks, or the Thai or Lao vowel AM. The limit keeps it within a column. */
const CLUSTER = /.[\p{Mark}\p{Join_Control}\u0e33\u0eb3]{0,4}/gu;

/** OpenType features that fontkit misapplies, each disabled for a run that has `characters`. */
const FEATURE_OVERRIDES = [
  // It gives a vowel sign its word-initial form inside a word too, which breaks the headline.
  { characters: /\p{Script=Bengali}/u, features: { init: false } },
  // It throws on a vowel mark after the Allah ligature, which is written with a superscript alef.
  { characters: /\u0670/, features: { liga: false } },
];

/** pdfkit passes `features` on to fontkit, but its types lack the form that disables one. */
function getShapingOptions(run: FontRun): object {
  return {
    features: FEATURE_OVERRIDES.find(({ characters }) => characters.test(run.text))?.features,
  };
}

function measureRun(pdf: PdfDocument, run: FontRun, style: TextStyle): number {
  return pdf.font(run.fontPath, style.size).widthOfString(run.text, getShapingOptions(run));
}

function measureRuns(pdf: PdfDocument, runs: FontRun[], style: TextStyle): number {
  return runs.reduce((width, run) => width + measureRun(pdf, run, style), 0);
}

function measureText(pdf: PdfDocument, text: string, style: TextStyle): number {
  return measureRuns(pdf, splitFontRuns(text, style.font), style);
}

/** fontkit expects Arabic and Hebrew in logical order: it shapes them, then reverses them itself. */
function restoreLogicalOrder(run: FontRun): FontRun {
  const isRightToLeft = /[\p{Script=Arabic}\p{Script=Hebrew}]/u.test(run.text);
  return isRightToLeft ? { ...run, text: [...run.text].reverse().join('') } : run;
}

function splitClusters(word: string): string[] {
  return word.match(CLUSTER) ?? [];
}

function* wrapParagraph(pdf: PdfDocument, text: string, style: TextStyle, width: number) {
  const measureVisibleText = (segment: string) => measureText(pdf, segment.trimEnd(), style);
  let line = '';
  let lineWidth = 0;
  for (const { substring: word } of new LineBreaker(text)) {
    for (const segment of measureVisibleText(word) <= width ? [word] : splitClusters(word)) {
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

/** Wraps `text` to `width`. A word that is wider breaks between clusters. '' has no lines. */
export function* wrapText(
  pdf: PdfDocument,
  text: string,
  style: TextStyle,
  width: number,
): Generator<TextLine> {
  for (const paragraph of convertToPrintableText(text).split('\n').filter(Boolean)) {
    for (const line of convertToVisualOrder(
      paragraph,
      wrapParagraph(pdf, paragraph, style, width),
    )) {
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
  const runs = splitFontRuns(text, style.font).map(restoreLogicalOrder);
  const unusedWidth = column.width - measureRuns(pdf, runs, style);
  const baseline = middle + style.size * BASELINE_OFFSET;
  let left = column.left + unusedWidth * ALIGNMENT_FACTORS[column.align ?? 'left'];
  pdf.fillColor(style.color);
  for (const run of runs) {
    pdf.font(run.fontPath, style.size);
    pdf.text(run.text, left, baseline, {
      lineBreak: false,
      baseline: 'alphabetic',
      ...getShapingOptions(run),
    });
    left += measureRun(pdf, run, style);
  }
}
