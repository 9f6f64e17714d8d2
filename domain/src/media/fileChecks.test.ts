import sharp from 'sharp';
import { createJpeg, createPdf } from '../../../test/helpers/sampleFiles';
import { detectMimeType } from './detectMimeType';
import { isFileTruncated } from './isFileTruncated';

const IMAGE_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'tiff'];
const HEIC = '\0\0\0\x18ftypheic\0\0\0\0mif1heic\0\0\0\x10mdat12345678';

function createSource(content) {
  const bytes = Buffer.from(content, 'latin1');
  return {
    sizeBytes: bytes.length,
    readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}

async function createImage(format) {
  return sharp(await createJpeg({ width: 640, height: 480 }))
    .toFormat(format)
    .toBuffer();
}

describe('detectMimeType', () => {
  it.each(IMAGE_FORMATS)('detects %s', async format => {
    expect(await detectMimeType(createSource(await createImage(format)))).toBe(`image/${format}`);
  });

  it.each([
    ['a PDF after a byte order mark', '\xEF\xBB\xBF\r\n%PDF-1.7', 'application/pdf'],
    ['HEIC', HEIC, 'image/heic'],
    ['an MP4 video', '\0\0\0\x18ftypmp42', null],
    ['a ZIP archive that holds a PDF', 'PK\x03\x04 %PDF-1.7', null],
    ['an empty file', '', null],
  ])('classifies %s', async (_description, content, expectedMimeType) => {
    expect(await detectMimeType(createSource(content))).toBe(expectedMimeType);
  });
});

describe('isFileTruncated', () => {
  it.each(IMAGE_FORMATS)('accepts a complete %s', async format => {
    const source = createSource(await createImage(format));

    expect(await isFileTruncated(source, `image/${format}`)).toBe(false);
  });

  it.each(IMAGE_FORMATS)('detects half a %s', async format => {
    const image = await createImage(format);
    const source = createSource(image.subarray(0, image.length / 2));

    expect(await isFileTruncated(source, `image/${format}`)).toBe(true);
  });

  it('detects a JPEG that lacks only its end marker', async () => {
    const source = createSource((await createJpeg()).subarray(0, -2));

    expect(await isFileTruncated(source, 'image/jpeg')).toBe(true);
  });

  it("ignores the end marker of a JPEG's embedded thumbnail", async () => {
    const source = createSource('\xFF\xD8\xFF\xE1\0\x06\xFF\xD8\xFF\xD9\xFF\xDA\0\x02pixels');

    expect(await isFileTruncated(source, 'image/jpeg')).toBe(true);
  });

  it.each([
    ['complete', HEIC, false],
    ['followed by vendor data', `${HEIC}vendor trailer`, false],
    ['cut inside its pixel data', HEIC.slice(0, -1), true],
  ])('checks a HEIC file that is %s', async (_description, content, expected) => {
    expect(await isFileTruncated(createSource(content), 'image/heic')).toBe(expected);
  });

  it('finds a PDF end marker that spans two read chunks', async () => {
    const source = createSource(Buffer.concat([createPdf(), Buffer.alloc(16 * 1024 - 2)]));

    expect(await isFileTruncated(source, 'application/pdf')).toBe(false);
  });

  it("ignores a linearised PDF's first marker at the start of a read chunk", async () => {
    const source = createSource(`%PDF-1.6\nstartxref\n0\n${'%%EOF'.padEnd(16 * 1024)}`);

    expect(await isFileTruncated(source, 'application/pdf')).toBe(true);
  });
});
