import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { computeSha256 } from '../../server/src/sha256';
import type { DemoCase, DemoDocument, DemoPhoto } from './demoCase';

export function readDemoPhoto({ image }: DemoPhoto): Promise<Buffer> {
  return readFile(path.join(__dirname, 'photos', `${image}.jpg`));
}

/** Renders a one-page PDF, as the case's client might have sent it. */
export function renderDemoDocument(
  demoCase: DemoCase,
  { label, text }: DemoDocument,
): Promise<Buffer> {
  const pdf = new PDFDocument({ size: 'A4', margin: 72, info: { Title: label } });
  pdf.font('Times-Bold').fontSize(22).text(demoCase.clientName).moveDown(2);
  pdf.fontSize(13).text(label).text(demoCase.address).moveDown();
  pdf.font('Times-Roman').fontSize(12).text(text, { lineGap: 4 });
  pdf.end();
  return buffer(pdf);
}

export function getFileFields(content: Buffer): { sizeBytes: number; sha256: string } {
  return { sizeBytes: content.length, sha256: computeSha256(content) };
}
