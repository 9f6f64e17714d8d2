import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

/** Returns a real JPEG. A unique id in its metadata gives each one its own hash. */
export function createJpeg({ width = 64, height = 48 } = {}): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .withExif({ IFD0: { ImageDescription: randomUUID() } })
    .jpeg()
    .toBuffer();
}

/** Returns a PDF with no pages, and with the header and trailer that mark a complete file. */
export function createPdf(): Buffer {
  const lines = [
    '%PDF-1.4',
    `%${randomUUID()}`,
    '1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj',
    '2 0 obj <</Type /Pages /Kids [] /Count 0>> endobj',
    'trailer <</Root 1 0 R>>',
    '%%EOF',
  ];
  return Buffer.from(lines.join('\n'));
}
