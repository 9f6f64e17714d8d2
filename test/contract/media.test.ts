import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import {
  computeSha256,
  createApiClient,
  createFirmWithAdmin,
  fetchAuditEvents,
  joinAsMember,
  pullAll,
  pushAcceptedMutations,
  pushCase,
  requireSuccess,
  uploadMedia,
} from '../helpers/apiClient';
import { buildMutation } from '../helpers/mutationBuilders';
import { createJpeg, createPdf } from '../helpers/sampleFiles';
import { pushDocumentRow, pushPhotoRow } from '../helpers/mediaRows';
import { buildErrorResponse, describeContract } from './describeContract';

const NOT_FOUND = buildErrorResponse(404, 'not_found');

describeContract(context => {
  let caseId;
  let photo;
  beforeEach(async () => {
    caseId = await pushCase(context.admin);
    photo = await pushPhotoRow(context.admin, caseId, await createJpeg());
  });

  const uploadAsAdmin = upload => requireSuccess(uploadMedia(context.admin, upload));

  it('serves an uploaded photo at its mediaUrl', async () => {
    const { mediaUrl } = await uploadAsAdmin(photo);

    expect((await context.admin.get(mediaUrl)).body).toEqual(photo.content);
  });

  it('serves a document with its content type', async () => {
    const { mediaUrl } = await uploadAsAdmin(
      await pushDocumentRow(context.admin, caseId, createPdf()),
    );

    expect((await context.admin.get(mediaUrl)).headers.get('Content-Type')).toBe('application/pdf');
  });

  it('serves a JPEG thumbnail', async () => {
    await uploadAsAdmin(photo);

    const { body } = await context.admin.get(`/media/${photo.id}/thumbnail`);

    expect((await sharp(body).metadata()).format).toBe('jpeg');
  });

  it('sends the row again with its mediaUrl', async () => {
    const { cursor } = await pullAll(context.admin);

    const { mediaUrl } = await uploadAsAdmin(photo);

    expect((await pullAll(context.admin, cursor)).changes.photos).toMatchObject([
      { id: photo.id, mediaUrl },
    ]);
  });

  it('records a repeated upload once', async () => {
    const firstResponse = await uploadAsAdmin(photo);
    const auditEvents = await fetchAuditEvents(context.admin, caseId);

    expect(await uploadAsAdmin(photo)).toEqual(firstResponse);
    expect(await fetchAuditEvents(context.admin, caseId)).toEqual(auditEvents);
  });

  it('rejects an upload whose row has not been pushed', async () => {
    const response = await uploadMedia(context.admin, { ...photo, id: randomUUID() });

    expect(response).toMatchObject(buildErrorResponse(422, 'item_not_found'));
  });

  it("rejects a file that does not have its row's hash", async () => {
    const upload = { ...photo, sha256: computeSha256(photo.content), content: await createJpeg() };

    const response = await uploadMedia(context.admin, upload);

    expect(response).toMatchObject(buildErrorResponse(422, 'file_hash_mismatch'));
  });

  it('rejects an empty file', async () => {
    const upload = { ...photo, sha256: computeSha256(photo.content), content: Buffer.alloc(0) };

    expect(await uploadMedia(context.admin, upload)).toMatchObject(
      buildErrorResponse(422, 'file_empty'),
    );
  });

  it('rejects an upload from an officer who cannot see the case', async () => {
    const officer = await joinAsMember(context.admin);

    expect(await uploadMedia(officer, photo)).toMatchObject(
      buildErrorResponse(403, 'case_forbidden'),
    );
  });

  it('has no file before the upload', async () => {
    expect(await context.admin.get(`/media/${photo.id}`)).toMatchObject(NOT_FOUND);
  });

  describe.each([
    ['file', ''],
    ['thumbnail', '/thumbnail'],
  ])('an uploaded %s', (_description, pathSuffix) => {
    beforeEach(() => uploadAsAdmin(photo));

    const downloadAs = client => client.get(`/media/${photo.id}${pathSuffix}`);

    it('is hidden from an officer who cannot see the case', async () => {
      expect(await downloadAs(await joinAsMember(context.admin))).toMatchObject(NOT_FOUND);
    });

    it('is hidden from another firm', async () => {
      const otherAdmin = await createFirmWithAdmin(context.server.baseUrl);

      expect(await downloadAs(otherAdmin)).toMatchObject(NOT_FOUND);
    });

    it('is hidden once the photo is deleted', async () => {
      await pushAcceptedMutations(context.admin, [
        buildMutation('photo.delete', { id: photo.id, caseId }),
      ]);

      expect(await downloadAs(context.admin)).toMatchObject(NOT_FOUND);
    });

    it('needs an access token', async () => {
      expect((await downloadAs(createApiClient(context.server.baseUrl))).status).toBe(401);
    });
  });
});
