import { join } from 'node:path';
import axios from 'axios';
import { startFakeServer } from '../fakeServer/startFakeServer';
import {
  createFirmWithAdmin,
  describeFile,
  pullAll,
  pushAcceptedMutations,
  pushCase,
} from '../helpers/apiClient';
import { buildCaseCreate, buildPhotoCreate } from '../helpers/mutationBuilders';
import { createJpeg } from '../helpers/sampleFiles';
import { createTestPlatform } from './createTestPlatform';

let server;
beforeAll(async () => {
  server = await startFakeServer();
});
afterAll(() => server.close());

async function createDevice() {
  const admin = await createFirmWithAdmin(server.baseUrl);
  const platform = createTestPlatform();
  const headers = { Authorization: `Bearer ${admin.tokens.accessToken}` };
  const adapter = platform.network.httpAdapter;
  const client = axios.create({ baseURL: server.baseUrl, adapter, headers });
  return { ...platform, admin, client, headers };
}

it('fails a request with a network error while disconnected', async () => {
  const { client, connectivity } = await createDevice();
  connectivity.setConnected(false);

  await expect(client.get('/account')).rejects.toMatchObject({ code: 'ERR_NETWORK' });
});

it('times out only the next request to the path', async () => {
  const { client, network } = await createDevice();
  network.timeOutNextRequest('/account');

  await expect(client.get('/account')).rejects.toMatchObject({ code: 'ECONNABORTED' });
  await expect(client.get('/account')).resolves.toMatchObject({ status: 200 });
});

it('delivers a request whose response is dropped', async () => {
  const { admin, client, network } = await createDevice();
  network.dropNextResponse('/sync/push');

  const request = client.post('/sync/push', { mutations: [buildCaseCreate()] });

  await expect(request).rejects.toMatchObject({ code: 'ERR_NETWORK' });
  expect((await pullAll(admin)).changes.cases).toHaveLength(1);
});

it('downloads the bytes that it uploaded', async () => {
  const { admin, client, files, headers, network } = await createDevice();
  const content = await createJpeg();
  const photoCreate = buildPhotoCreate({ caseId: await pushCase(admin), ...describeFile(content) });
  await pushAcceptedMutations(admin, [photoCreate]);
  const { id, caseId, sha256 } = photoCreate.payload;
  const formData = axios.toFormData({ id, caseId, kind: 'photo', sha256 }, new FormData());
  const path = await files.writeTemporaryFile(content);
  await network.appendFilePart(formData, 'file', { path, fileName: id, mimeType: 'image/jpeg' });
  const { data } = await client.postForm('/media', formData);
  const url = server.baseUrl + data.mediaUrl;
  const destinationPath = join(files.dataDirectory, id);

  await network.downloadFile({ url, headers, destinationPath, timeoutMs: 60_000 });

  expect(await files.hashFile(destinationPath)).toBe(sha256);
});
