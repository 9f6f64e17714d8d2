import { MAX_MEDIA_BYTES } from '@jurat/domain/model/media';
import { createJpeg, createPdf } from '../../../test/helpers/sampleFiles';
import { createTestPlatform } from '../../../test/platform/createTestPlatform';
import { inspectDocument } from './inspectDocument';

let platform;

beforeEach(() => {
  platform = createTestPlatform();
});

async function inspectContent(content, reportedFields) {
  platform.pickers.queueDocument({ content, ...reportedFields });
  return inspectDocument(platform, await platform.pickers.pickDocument());
}

function createPdfOfSize(sizeBytes) {
  return `${'%PDF-1.4'.padEnd(sizeBytes - '%%EOF'.length)}%%EOF`;
}

it('reads the type and size that the picker does not report', async () => {
  const pdf = createPdf();

  expect(await inspectContent(pdf)).toMatchObject({
    mimeType: 'application/pdf',
    sizeBytes: pdf.length,
    suggestedLabel: '',
  });
});

it('trusts the content over the reported name and type', async () => {
  const reportedFields = { fileName: 'scan.pdf', mimeType: 'application/pdf' };

  expect((await inspectContent(await createJpeg(), reportedFields)).mimeType).toBe('image/jpeg');
});

it('accepts HEIC without decoding it', async () => {
  const heic = '\0\0\0\x18ftypheic\0\0\0\0mif1heic\0\0\0\x0cmdat1234';

  expect((await inspectContent(heic)).mimeType).toBe('image/heic');
});

it('accepts exactly 25 MB', async () => {
  expect((await inspectContent(createPdfOfSize(MAX_MEDIA_BYTES))).sizeBytes).toBe(MAX_MEDIA_BYTES);
});

it.each([
  ['État des lieux 100%.PDF', 'État des lieux 100%'],
  ['E\u0301tat.pdf', 'État'],
  ['Invoice no. 12', 'Invoice no. 12'],
  [`${'a'.repeat(130)}.pdf`, 'a'.repeat(120)],
])('suggests a label for file name %#', async (fileName, expectedLabel) => {
  expect((await inspectContent(createPdf(), { fileName })).suggestedLabel).toBe(expectedLabel);
});

it.each([
  ['an oversized file', 'file_too_large', createPdfOfSize(MAX_MEDIA_BYTES + 1)],
  ['an empty file', 'file_empty', ''],
  ['a truncated PDF', 'file_truncated', createPdf().subarray(0, -10)],
  ['an undecodable JPEG', 'file_truncated', Buffer.from('ffd8ffda0002ffd9', 'hex')],
  ['a web page', 'file_type_unsupported', '<html>Letter</html>'],
])('rejects %s with %s', async (_description, code, content) => {
  await expect(inspectContent(content, { fileName: 'letter.pdf' })).rejects.toMatchObject({ code });
});

it('deletes the copy of a rejected file', async () => {
  await expect(inspectContent('plain text')).rejects.toThrow();

  expect(await platform.files.listDirectory(platform.files.temporaryDirectory)).toEqual([]);
});
