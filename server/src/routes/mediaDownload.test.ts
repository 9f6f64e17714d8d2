import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import {
  createApiClient,
  createFirmWithAdmin,
  joinAsMember,
  pushAcceptedMutations,
  pushCase,
  requireSuccess,
} from '../../../test/helpers/apiClient';
import {
  pushPhotoRow,
  pushUploadedDocument,
  pushUploadedPhoto,
} from '../../../test/helpers/mediaRows';
import { buildMutation } from '../../../test/helpers/mutationBuilders';
import { createJpeg, createPdf } from '../../../test/helpers/sampleFiles';
import { setUpTestServer } from '../../../test/helpers/setUpTestServer';

const server = setUpTestServer();
let admin, caseId;

beforeAll(async () => {
  admin = await createFirmWithAdmin(server.url);
  caseId = await pushCase(admin);
});

describe('an original', () => {
  it('has the uploaded bytes', async () => {
    const content = await createJpeg();
    const { id } = await pushUploadedPhoto(admin, caseId, content);

    expect((await admin.get(`/media/${id}`)).body).toEqual(content);
  });

  it('has headers that prevent caching, sniffing and scripts', async () => {
    const { id } = await pushUploadedDocument(admin, caseId, createPdf());

    const { headers } = await admin.get(`/media/${id}`);

    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'content-disposition': 'attachment',
      'content-security-policy': "default-src 'none'; sandbox",
      'content-type': 'application/pdf',
      'x-content-type-options': 'nosniff',
    });
  });

  it('is a server error when storage has lost the file', async () => {
    const { id } = await pushUploadedDocument(admin, caseId, createPdf());
    jest.spyOn(server.dependencies.mediaStorage, 'openFile').mockResolvedValueOnce(null);

    expect((await admin.get(`/media/${id}`)).body.error.code).toBe('internal_error');
  });
});

describe.each([
  ['an original', ''],
  ['a thumbnail', '/thumbnail'],
])('access to %s', (_description, pathSuffix) => {
  let content, id;

  beforeEach(async () => {
    content = await createJpeg();
    ({ id } = await pushUploadedPhoto(admin, caseId, content));
  });

  async function fetchStatus(client, mediaId = id) {
    return (await client.get(`/media/${mediaId}${pathSuffix}`)).status;
  }

  function assignCase(assigneeId) {
    return pushAcceptedMutations(admin, [buildMutation('case.update', { id: caseId, assigneeId })]);
  }

  it('is allowed for the assignee', async () => {
    const officer = await joinAsMember(admin);
    await assignCase(officer.member.id);

    expect(await fetchStatus(officer)).toBe(200);
  });

  it('ends when the officer loses the case', async () => {
    const officer = await joinAsMember(admin);
    await assignCase(officer.member.id);
    await assignCase(null);

    expect(await fetchStatus(officer)).toBe(404);
  });

  it('is denied to another firm', async () => {
    expect(await fetchStatus(await createFirmWithAdmin(server.url))).toBe(404);
  });

  it('is denied without a token', async () => {
    expect(await fetchStatus(createApiClient(server.url))).toBe(401);
  });

  it('is not gained by pushing a row with the hash of a stored file', async () => {
    const officer = await joinAsMember(admin);
    const copiedRow = await pushPhotoRow(officer, await pushCase(officer), content);

    expect(await fetchStatus(officer, copiedRow.id)).toBe(404);
  });

  it('ends when the photo is deleted', async () => {
    await pushAcceptedMutations(admin, [buildMutation('photo.delete', { id, caseId })]);

    expect(await fetchStatus(admin)).toBe(404);
  });

  it.each([
    ['an unknown', randomUUID()],
    ['a malformed', 'photo.jpg'],
  ])('finds nothing for %s id', async (_kind, mediaId) => {
    expect(await fetchStatus(admin, mediaId)).toBe(404);
  });
});

describe('a thumbnail', () => {
  /** Returns a white 800 × 600 JPEG whose stored pixels have a black square in `corner`. */
  function createMarkedJpeg(orientation, corner) {
    const square = { create: { width: 200, height: 200, channels: 3, background: 'black' } };
    return sharp({ create: { width: 800, height: 600, channels: 3, background: 'white' } })
      .composite([{ input: square, gravity: corner }])
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();
  }

  // The second column is the stored corner that EXIF defines as the picture's top left.
  it.each([
    [1, 'northwest', 400, 300],
    [2, 'northeast', 400, 300],
    [3, 'southeast', 400, 300],
    [4, 'southwest', 400, 300],
    [5, 'northwest', 300, 400],
    [6, 'southwest', 300, 400],
    [7, 'southeast', 300, 400],
    [8, 'northeast', 300, 400],
  ])('is upright for EXIF orientation %i', async (orientation, corner, width, height) => {
    const { id } = await pushUploadedPhoto(
      admin,
      caseId,
      await createMarkedJpeg(orientation, corner),
    );

    const { body } = await admin.get(`/media/${id}/thumbnail`);

    const [topLeftBrightness] = await sharp(body).greyscale().raw().toBuffer();
    expect(topLeftBrightness).toBeLessThan(32);
    expect((await sharp(body).metadata()).autoOrient).toEqual({ width, height });
  });

  it('is stored once', async () => {
    const { id } = await pushUploadedPhoto(admin, caseId, await createJpeg());
    const storeFile = jest.spyOn(server.dependencies.mediaStorage, 'storeFile');

    await requireSuccess(admin.get(`/media/${id}/thumbnail`));
    await requireSuccess(admin.get(`/media/${id}/thumbnail`));

    expect(storeFile).toHaveBeenCalledTimes(1);
  });

  it('is a JPEG for a PNG document', async () => {
    const { id } = await pushUploadedDocument(
      admin,
      caseId,
      await sharp(await createJpeg())
        .png()
        .toBuffer(),
    );

    const { body } = await admin.get(`/media/${id}/thumbnail`);

    expect((await sharp(body).metadata()).format).toBe('jpeg');
  });

  it.each([
    ['a PDF', createPdf()],
    ['a HEIC image', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
    ['a TIFF that cannot be decoded', Buffer.from('II*\0\x08\0\0\0'.padEnd(64, '\0'))],
  ])('does not exist for %s', async (_description, content) => {
    const { id } = await pushUploadedDocument(admin, caseId, content);

    expect((await admin.get(`/media/${id}/thumbnail`)).body.error.code).toBe('not_found');
  });
});
