import * as NativeFs from '@dr.pogodin/react-native-fs';
import { files } from './files';
import { network } from './network';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  downloadFile: jest.fn(),
  stopDownload: jest.fn(),
}));
jest.mock('axios', () => ({ getAdapter: jest.fn() }));
jest.mock('./files');
jest.mock('./uuid', () => ({ createUuid: () => 'uuid' }));

const PARTIAL_PATH = '/caches/temporary/uuid.partial';
const REQUEST = {
  url: 'https://jurat.test/media/1',
  headers: { Authorization: 'Bearer token' },
  destinationPath: '/data/1.jpg',
  timeoutMs: 20_000,
};

function stubResponse(getResult) {
  NativeFs.downloadFile.mockImplementation(() => ({ jobId: 7, promise: getResult() }));
}

/** Resolves with the library's options once a transfer has started. The transfer never settles. */
function waitForStalledTransfer() {
  return new Promise(resolve => {
    NativeFs.downloadFile.mockImplementation(options => {
      resolve(options);
      return { jobId: 7, promise: new Promise(() => {}) };
    });
  });
}

beforeEach(() => jest.resetAllMocks());

it('appends a file part by URI, with its name and type', async () => {
  const formData = { append: jest.fn() };

  await network.appendFilePart(formData, 'file', {
    path: '/data/a b.pdf',
    fileName: 'upload.pdf',
    mimeType: 'application/pdf',
  });

  expect(formData.append).toHaveBeenCalledWith('file', {
    uri: 'file:///data/a%20b.pdf',
    name: 'upload.pdf',
    type: 'application/pdf',
  });
});

describe('downloadFile', () => {
  it('sends an uncached request with the headers and the timeout', async () => {
    stubResponse(async () => ({ statusCode: 200 }));

    await network.downloadFile(REQUEST);

    expect(NativeFs.downloadFile.mock.lastCall[0]).toMatchObject({
      fromUrl: REQUEST.url,
      toFile: PARTIAL_PATH,
      headers: REQUEST.headers,
      cacheable: false,
      connectionTimeout: 20_000,
      readTimeout: 20_000,
    });
  });

  it('moves a complete body to the destination', async () => {
    stubResponse(async () => ({ statusCode: 200 }));

    await network.downloadFile(REQUEST);

    expect(files.moveFile).toHaveBeenCalledWith(PARTIAL_PATH, '/data/1.jpg');
  });

  it('returns an error status without creating the destination', async () => {
    stubResponse(async () => ({ statusCode: 401 }));

    expect(await network.downloadFile(REQUEST)).toEqual({ status: 401 });
    expect(files.moveFile).not.toHaveBeenCalled();
  });

  it('deletes the partial file when the connection drops', async () => {
    stubResponse(() => Promise.reject(new Error('connection reset')));

    await expect(network.downloadFile(REQUEST)).rejects.toThrow('connection reset');
    expect(files.deletePath).toHaveBeenCalledWith(PARTIAL_PATH);
  });

  it('rejects when iOS reports a failure only as resumable', async () => {
    const download = network.downloadFile(REQUEST);
    const options = await waitForStalledTransfer();

    options.resumable();

    await expect(download).rejects.toThrow('interrupted');
  });

  it('stops the transfer on abort', async () => {
    const controller = new AbortController();
    const download = network.downloadFile({ ...REQUEST, signal: controller.signal });
    await waitForStalledTransfer();

    controller.abort();

    await expect(download).rejects.toThrow('aborted');
    expect(NativeFs.stopDownload).toHaveBeenCalledWith(7);
  });

  it('starts no transfer when the signal is already aborted', async () => {
    const download = network.downloadFile({ ...REQUEST, signal: AbortSignal.abort() });

    await expect(download).rejects.toThrow('aborted');
    expect(NativeFs.downloadFile).not.toHaveBeenCalled();
  });
});
