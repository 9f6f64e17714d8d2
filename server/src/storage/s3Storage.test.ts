import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { text } from 'node:stream/consumers';
import { startLoopbackServer } from '../../../test/helpers/loopbackServer';
import { createS3Storage } from './s3Storage';
import { initializeMediaStorage } from './storageSettings';
import { runWithTemporaryFile } from './temporaryFiles';

const handleRequest = jest.fn();
let stubServer;
let storage;

async function sendStubResponse(request, response) {
  const { method, url, headers } = request;
  const { status, body } = handleRequest({ method, url, headers, body: await text(request) });
  response.writeHead(status, { 'Content-Length': body.length, Connection: 'close' }).end(body);
}

beforeAll(async () => {
  stubServer = await startLoopbackServer(sendStubResponse);
  const settings = {
    endpoint: stubServer.url,
    region: 'us-east-1',
    bucket: 'evidence',
    accessKeyId: 'test-key',
    secretAccessKey: 'test-secret',
  };
  storage = createS3Storage(settings, tmpdir());
});

afterAll(() => stubServer.close());

function storeText(key, content) {
  return runWithTemporaryFile(storage, async temporaryPath => {
    await writeFile(temporaryPath, content);
    await storage.storeFile(key, temporaryPath);
  });
}

function respondWithError(status, code) {
  handleRequest.mockReturnValue({ status, body: `<Error><Code>${code}</Code></Error>` });
}

it('puts a file in the configured bucket with the configured credentials', async () => {
  handleRequest.mockReturnValue({ status: 200, body: '' });

  await storeText('firm/file', 'content');

  expect(handleRequest).toHaveBeenLastCalledWith({
    method: 'PUT',
    url: expect.stringMatching('^/evidence/firm/file'),
    headers: expect.objectContaining({
      authorization: expect.stringContaining('Credential=test-key/'),
    }),
    body: 'content',
  });
});

it('repeats the put of a small file after a transient failure', async () => {
  handleRequest.mockReturnValue({ status: 200, body: '' });
  handleRequest.mockReturnValueOnce({ status: 500, body: '' });

  await storeText('firm/marker', 'marker');

  expect(handleRequest).toHaveBeenLastCalledWith(expect.objectContaining({ body: 'marker' }));
});

it('puts the whole of a file that is too large to buffer', async () => {
  handleRequest.mockReturnValue({ status: 200, body: '' });

  await storeText('firm/file', 'x'.repeat(2_000_000));

  expect(handleRequest.mock.lastCall[0].body).toHaveLength(2_000_000);
});

it('returns an object with its size', async () => {
  handleRequest.mockReturnValue({ status: 200, body: 'content' });

  const file = await storage.openFile('firm/file');

  expect(file.sizeBytes).toBe(7);
  expect(await text(file.stream)).toBe('content');
});

it('returns null for an unknown key', async () => {
  respondWithError(404, 'NoSuchKey');

  expect(await storage.openFile('firm/unknown')).toBeNull();
});

it('does not report a missing bucket as a missing file', async () => {
  respondWithError(404, 'NoSuchBucket');

  await expect(storage.openFile('firm/file')).rejects.toMatchObject({ name: 'NoSuchBucket' });
});

it('reports a full store', async () => {
  respondWithError(507, 'InsufficientStorage');

  await expect(storeText('firm/file', 'content')).rejects.toMatchObject({
    code: 'server_storage_full',
  });
});

it('names S3_BUCKET at start when the bucket does not exist', async () => {
  respondWithError(404, 'NoSuchBucket');

  const initialization = initializeMediaStorage({
    MEDIA_DIRECTORY: tmpdir(),
    S3_ENDPOINT: stubServer.url,
    S3_BUCKET: 'evidence',
    S3_ACCESS_KEY_ID: 'test-key',
    S3_SECRET_ACCESS_KEY: 'test-secret',
  });

  await expect(initialization).rejects.toThrow('S3_BUCKET cannot be read and written');
});
