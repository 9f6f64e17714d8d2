import { once } from 'node:events';
import { mkdir, readdir } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { MAX_MEDIA_BYTES } from '@jurat/domain/model/media';
import {
  computeSha256,
  createFirmWithAdmin,
  pushCase,
  uploadMedia,
} from '../../../test/helpers/apiClient';
import { pushDocumentRow } from '../../../test/helpers/mediaRows';
import { createPdf } from '../../../test/helpers/sampleFiles';
import { setUpTestServer } from '../../../test/helpers/setUpTestServer';

const FILE_PART_HEADER =
  '--boundary\r\nContent-Disposition: form-data; name="file"; filename="scan.pdf"\r\n\r\n';

const server = setUpTestServer();
let admin, upload;

beforeAll(async () => {
  await mkdir(server.dependencies.mediaStorage.temporaryDirectory);
  admin = await createFirmWithAdmin(server.url);
  upload = await pushDocumentRow(admin, await pushCase(admin), createPdf());
});

function listTemporaryFiles() {
  return readdir(server.dependencies.mediaStorage.temporaryDirectory);
}

async function waitForTemporaryFiles(expectedCount) {
  while ((await listTemporaryFiles()).length !== expectedCount) {
    await sleep(10);
  }
}

/** Sends the start of a file and leaves the request open. */
function startUpload(headers = {}) {
  const request = createRequest(`${server.url}/media`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${admin.tokens.accessToken}`,
      'Content-Type': 'multipart/form-data; boundary=boundary',
      ...headers,
    },
  });
  request.write(`${FILE_PART_HEADER}%PDF-1.4`);
  return request;
}

async function readErrorCode(request) {
  const [response] = await once(request, 'response');
  return (await json(response)).error.code;
}

it('accepts the file before the text fields, whatever its name', async () => {
  const formData = new FormData();
  formData.append('file', new Blob([upload.content]), 'État des lieux.PDF');
  formData.append('sha256', computeSha256(upload.content));
  formData.append('kind', upload.kind);
  formData.append('caseId', upload.caseId);
  formData.append('id', upload.id);

  expect((await admin.post('/media', formData)).status).toBe(200);
});

it('accepts a file of exactly 25 MB', async () => {
  const content = Buffer.concat([createPdf()], MAX_MEDIA_BYTES);

  const response = await uploadMedia(admin, await pushDocumentRow(admin, upload.caseId, content));

  expect(response.status).toBe(200);
});

it.each([
  ['file_too_large', MAX_MEDIA_BYTES + 1],
  ['file_empty', 0],
  ['file_truncated', 20],
])('rejects with %s and leaves no temporary file', async (expectedCode, sizeBytes) => {
  const content = Buffer.concat([upload.content], sizeBytes);

  const { body } = await uploadMedia(admin, {
    ...upload,
    content,
    sha256: computeSha256(upload.content),
  });

  expect(body.error.code).toBe(expectedCode);
  expect(await listTemporaryFiles()).toEqual([]);
});

it('rejects an excessive Content-Length without waiting for the body', async () => {
  const request = startUpload({ 'Content-Length': 2 * MAX_MEDIA_BYTES });

  expect(await readErrorCode(request)).toBe('file_too_large');
  request.destroy();
});

it('rejects a request without a file', async () => {
  expect((await admin.post('/media', { id: upload.id })).body.error.code).toBe('file_empty');
});

it('rejects a body without its closing boundary', async () => {
  expect(await readErrorCode(startUpload().end())).toBe('malformed_request');
});

it('removes the temporary file when the connection drops', async () => {
  const request = startUpload();
  await waitForTemporaryFiles(1);

  await once(request.destroy(), 'error');

  await expect(waitForTemporaryFiles(0)).resolves.toBeUndefined();
});
