import { execFileSync } from 'node:child_process';

// These read a PDF with Poppler, which shares no code with the library that wrote it.

/** Returns the text of each page in drawing order, with each run of whitespace as one space. */
export function readPdfPages(pdf: Buffer): string[] {
  const text = execFileSync('pdftotext', ['-raw', '-', '-'], { input: pdf, encoding: 'utf8' });
  return text
    .split('\f')
    .slice(0, -1)
    .map(page => page.replace(/\s+/g, ' ').trim());
}

export function readPdfText(pdf: Buffer): string {
  return readPdfPages(pdf).join(' ');
}

export function countPdfImages(pdf: Buffer): number {
  const list = execFileSync('pdfimages', ['-list', '-'], { input: pdf, encoding: 'utf8' });
  return list.match(/ image /g)?.length ?? 0;
}
