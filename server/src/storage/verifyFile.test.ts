import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { describeFile } from '../../../test/helpers/apiClient';
import { createPdf } from '../../../test/helpers/sampleFiles';
import { verifyFile } from './verifyFile';

let directory;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'jurat-verify-'));
});

afterAll(() => rm(directory, { recursive: true }));

/** The pattern compresses badly, so most of the file is pixel data. */
function createImage(format) {
  const pixels = Uint8Array.from({ length: 128 * 96 * 3 }, (_, index) => (index * index) % 65_521);
  return sharp(Buffer.from(pixels), { raw: { width: 128, height: 96, channels: 3 } })
    .toFormat(format)
    .toBuffer();
}

async function verifyContent(kind, content, row = describeFile(content)) {
  const filePath = path.join(directory, 'upload');
  await writeFile(filePath, content);
  return verifyFile(filePath, kind, row);
}

describe('content type', () => {
  it.each(['jpeg', 'png', 'webp', 'gif', 'tiff'])('accepts a %s document', async format => {
    expect(await verifyContent('document', await createImage(format))).toBe(`image/${format}`);
  });

  it.each(['heic', 'heix', 'hevc', 'mif1', 'msf1'])('counts the brand %s as HEIC', async brand => {
    const fileTypeBox = Buffer.from(`\0\0\0\x18ftyp${brand}\0\0\0\0mif1heic`);

    expect(await verifyContent('document', fileTypeBox)).toBe('image/heic');
  });

  it('rejects a photo that is not a JPEG', async () => {
    await expect(verifyContent('photo', await createImage('png'))).rejects.toMatchObject({
      code: 'file_type_unsupported',
    });
  });

  it.each(['<html>Letter</html>', '<?xml version="1.0"?><svg/>', 'x'])(
    'rejects the document %s',
    async text => {
      await expect(verifyContent('document', Buffer.from(text))).rejects.toMatchObject({
        code: 'file_type_unsupported',
      });
    },
  );
});

describe('comparison with the row', () => {
  const pdf = createPdf();

  it.each([
    ['file_empty', Buffer.alloc(0)],
    ['file_truncated', pdf.subarray(0, -1)],
    ['file_hash_mismatch', createPdf()],
  ])('rejects with %s', async (code, content) => {
    await expect(verifyContent('document', content, describeFile(pdf))).rejects.toMatchObject({
      code,
    });
  });
});

describe('a file that was truncated before it was hashed', () => {
  it.each(['jpeg', 'png', 'webp'])('rejects half a %s', async format => {
    const image = await createImage(format);

    await expect(
      verifyContent('document', image.subarray(0, image.length / 2)),
    ).rejects.toMatchObject({ code: 'file_truncated' });
  });

  it.each([
    ['a JPEG that ends in its header', Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0x00])],
    ['a PDF without its end marker', createPdf().subarray(0, -10)],
    [
      'a linearised PDF with only its first marker',
      Buffer.from('%PDF-1.6\nstartxref\r\n0\r\n%%EOF\n4 0 obj'),
    ],
  ])('rejects %s', async (_description, content) => {
    await expect(verifyContent('document', content)).rejects.toMatchObject({
      code: 'file_truncated',
    });
  });
});

describe('harmless irregularities', () => {
  const padding = Buffer.alloc(100_000, 1);

  it('accepts a JPEG with trailing bytes', async () => {
    expect(await verifyContent('photo', Buffer.concat([await createImage('jpeg'), padding]))).toBe(
      'image/jpeg',
    );
  });

  it('accepts a JPEG with extraneous bytes before a marker', async () => {
    const jpeg = await createImage('jpeg');
    const scanOffset = jpeg.indexOf('ffda', 'hex');
    const content = Buffer.concat([
      jpeg.subarray(0, scanOffset),
      padding,
      jpeg.subarray(scanOffset),
    ]);

    expect(await verifyContent('photo', content)).toBe('image/jpeg');
  });

  it('accepts a PDF with trailing bytes', async () => {
    expect(await verifyContent('document', Buffer.concat([createPdf(), padding]))).toBe(
      'application/pdf',
    );
  });

  it('accepts a PDF whose end marker spans two read chunks', async () => {
    const content = Buffer.from('%PDF-1.4\n'.padEnd(64 * 1024 - 2) + '%%EOF');

    expect(await verifyContent('document', content)).toBe('application/pdf');
  });
});
