import { randomUUID } from 'node:crypto';
import {
  createFirmWithAdmin,
  fetchAuditEvents,
  joinAsMember,
  pullAll,
  pushAcceptedMutations,
  pushCase,
  uploadMedia,
} from '../../../test/helpers/apiClient';
import { pushDocumentRow, pushPhotoRow } from '../../../test/helpers/mediaRows';
import { buildMutation, SAMPLE_SHA256 } from '../../../test/helpers/mutationBuilders';
import { createJpeg } from '../../../test/helpers/sampleFiles';
import { setUpTestServer } from '../../../test/helpers/setUpTestServer';

const server = setUpTestServer();
let admin, officer, caseId, photo;

beforeAll(async () => {
  admin = await createFirmWithAdmin(server.url);
  officer = await joinAsMember(admin);
});

beforeEach(async () => {
  caseId = await pushCase(admin, { assigneeId: officer.member.id });
  photo = await pushPhotoRow(officer, caseId, await createJpeg());
});

async function fetchUploadEvents() {
  const auditEvents = await fetchAuditEvents(admin, caseId);
  return auditEvents.filter(event => event.action === 'media.uploaded');
}

function unassignCase() {
  return pushAcceptedMutations(admin, [
    buildMutation('case.update', { id: caseId, assigneeId: null }),
  ]);
}

function replaceNextStoreFile(implementation) {
  jest.spyOn(server.dependencies.mediaStorage, 'storeFile').mockImplementationOnce(implementation);
}

describe('recording an upload', () => {
  it('sends the returned mediaUrl in the next pull', async () => {
    const { cursor } = await pullAll(admin);

    const { body } = await uploadMedia(officer, photo);

    expect(body).toEqual({ id: photo.id, mediaUrl: `/media/${photo.id}` });
    expect((await pullAll(admin, cursor)).changes.photos).toMatchObject([body]);
  });

  it('changes no row when the upload is repeated', async () => {
    const firstResponse = await uploadMedia(officer, photo);
    const { cursor } = await pullAll(admin);

    const secondResponse = await uploadMedia(officer, photo);

    expect(secondResponse.body).toEqual(firstResponse.body);
    expect((await pullAll(admin, cursor)).changes.photos).toEqual([]);
  });

  it('records one event for two simultaneous uploads', async () => {
    const responses = await Promise.all([uploadMedia(officer, photo), uploadMedia(officer, photo)]);

    expect(responses).toMatchObject([{ status: 200 }, { status: 200 }]);
    expect(await fetchUploadEvents()).toMatchObject([
      { actorId: officer.member.id, receivedAfterAccessEnded: false },
    ]);
  });

  it('keeps a caption that is pushed while the file is being stored', async () => {
    const update = buildMutation('photo.update', { id: photo.id, caseId, caption: 'Hall' });
    replaceNextStoreFile(() => pushAcceptedMutations(officer, [update]));

    const { body } = await uploadMedia(officer, photo);

    expect((await pullAll(admin)).changes.photos).toContainEqual(
      expect.objectContaining({ ...body, caption: 'Hall' }),
    );
  });

  it('gives a document its detected content type', async () => {
    const scan = await pushDocumentRow(officer, caseId, await createJpeg(), 'image/heic');

    await uploadMedia(officer, scan);

    expect((await pullAll(admin)).changes.documents).toMatchObject([{ mimeType: 'image/jpeg' }]);
  });

  it('records nothing when the disk is full', async () => {
    replaceNextStoreFile(() => Promise.reject(Object.assign(new Error(), { code: 'ENOSPC' })));

    const { body } = await uploadMedia(officer, photo);

    expect(body.error.code).toBe('server_storage_full');
    expect(await fetchUploadEvents()).toEqual([]);
  });

  it.each([
    ['id', randomUUID(), 'item_not_found'],
    ['kind', 'document', 'item_not_found'],
    ['sha256', SAMPLE_SHA256, 'file_hash_mismatch'],
    ['caseId', 'not-an-id', 'invalid_request'],
  ])('rejects a wrong %s', async (fieldName, value, expectedCode) => {
    const { body } = await uploadMedia(officer, { ...photo, [fieldName]: value });

    expect(body.error.code).toBe(expectedCode);
  });
});

describe('access', () => {
  it('forbids an officer who cannot see the case', async () => {
    const { body } = await uploadMedia(await joinAsMember(admin), photo);

    expect(body.error.code).toBe('case_forbidden');
  });

  it('does not accept the id of a visible case for the row of another', async () => {
    const otherOfficer = await joinAsMember(admin);

    const { body } = await uploadMedia(otherOfficer, {
      ...photo,
      caseId: await pushCase(otherOfficer),
    });

    expect(body.error.code).toBe('item_not_found');
  });

  it('does not find the row of another firm', async () => {
    const { body } = await uploadMedia(await createFirmWithAdmin(server.url), photo);

    expect(body.error.code).toBe('item_not_found');
  });

  it('flags the upload of an author who lost the case', async () => {
    await unassignCase();

    await uploadMedia(officer, photo);

    expect(await fetchUploadEvents()).toMatchObject([{ receivedAfterAccessEnded: true }]);
  });

  it('accepts the author’s file after the grace period', async () => {
    server.setCurrentTime('2020-01-01T09:00:00Z');
    await unassignCase();
    server.setCurrentTime(null);

    expect((await uploadMedia(officer, photo)).status).toBe(200);
  });

  it('accepts the file of a deleted row', async () => {
    await pushAcceptedMutations(admin, [buildMutation('photo.delete', { id: photo.id, caseId })]);

    expect((await uploadMedia(officer, photo)).status).toBe(200);
  });
});
