import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import {
  createApiClient,
  createFirmWithAdmin,
  describeFile,
  fetchAuditEvents,
  joinAsMember,
  pullAll,
  pushAcceptedMutations,
  pushCase,
  uploadMedia,
} from '../../../test/helpers/apiClient';
import {
  buildMutation,
  buildPhotoCreate,
  buildReportFinalise,
  buildReportSave,
} from '../../../test/helpers/mutationBuilders';
import { countPdfImages, readPdfText } from '../../../test/helpers/pdfReader';
import { createJpeg } from '../../../test/helpers/sampleFiles';
import { setUpTestServer } from '../../../test/helpers/setUpTestServer';
import { startTestServer } from '../../../test/helpers/startTestServer';

const server = setUpTestServer();
let admin;
let caseId;

beforeAll(async () => {
  admin = await createFirmWithAdmin(server.url);
});

beforeEach(async () => {
  caseId = await pushCase(admin);
});

async function addPendingPhoto() {
  const content = await createJpeg();
  const mutation = buildPhotoCreate({ caseId, ...describeFile(content) });
  await pushAcceptedMutations(admin, [mutation]);
  return { photo: mutation.payload, content };
}

async function addUploadedPhoto() {
  const { photo, content } = await addPendingPhoto();
  await uploadMedia(admin, { id: photo.id, caseId, kind: 'photo', content });
  return photo;
}

/** Returns the path of the report's PDF. */
async function pushReport(buildReportMutation, fields = {}) {
  const mutation = buildReportMutation({ caseId, ...fields });
  await pushAcceptedMutations(admin, [mutation]);
  return `/reports/${mutation.payload.id}/pdf`;
}

describe('GET /reports/:id/pdf for a final report', () => {
  it('sends a PDF named after the reference and version', async () => {
    const { headers } = await admin.get(await pushReport(buildReportFinalise));

    expect(headers.get('Content-Type')).toBe('application/pdf');
    expect(headers.get('Content-Disposition')).toMatch(/filename="?\d{4}-\d{4}-v1\.pdf/);
  });

  it('prints the SHA-256 of the snapshot', async () => {
    const { body } = await admin.get(await pushReport(buildReportFinalise));

    const { changes } = await pullAll(admin);
    const report = changes.reports.find(row => row.caseId === caseId);
    expect(readPdfText(body)).toContain(`SHA-256 of the content ${report.snapshotSha256}`);
  });

  it('embeds only the approved photos', async () => {
    const photos = [await addUploadedPhoto()];
    await addUploadedPhoto();

    const { body } = await admin.get(await pushReport(buildReportFinalise, { photos }));

    expect(countPdfImages(body)).toBe(1);
  });

  it('sends the same bytes after the case has changed', async () => {
    const photo = await addUploadedPhoto();
    const path = await pushReport(buildReportFinalise, { photos: [photo] });
    const original = await admin.get(path);

    await pushAcceptedMutations(admin, [
      buildMutation('case.update', { id: caseId, clientName: 'Another client' }),
      buildMutation('photo.update', { id: photo.id, caseId, caption: 'Another caption' }),
    ]);

    expect(describeFile((await admin.get(path)).body)).toEqual(describeFile(original.body));
  });

  it('answers 409 while an approved photo is not uploaded', async () => {
    const { photo } = await addPendingPhoto();

    const response = await admin.get(await pushReport(buildReportFinalise, { photos: [photo] }));

    expect(response.status).toBe(409);
    expect(JSON.stringify(response.body)).toContain('report_uploads_pending');
  });

  it('answers 500 if the stored file of a photo has been replaced', async () => {
    const path = await pushReport(buildReportFinalise, { photos: [await addUploadedPhoto()] });
    const stream = Readable.from([await createJpeg()]);
    jest.spyOn(server.dependencies.mediaStorage, 'openFile').mockResolvedValueOnce({ stream });

    expect((await admin.get(path)).status).toBe(500);
  });

  it('answers 500 if the snapshot does not match its hash', async () => {
    const path = await pushReport(buildReportFinalise);
    await server.pool.query('UPDATE reports SET snapshot_sha256 = $1 WHERE case_id = $2', [
      '0'.repeat(64),
      caseId,
    ]);

    expect((await admin.get(path)).status).toBe(500);
  });

  it('is audited as an export of the case', async () => {
    await admin.get(await pushReport(buildReportFinalise));

    expect(await fetchAuditEvents(admin, caseId)).toContainEqual(
      expect.objectContaining({
        action: 'export',
        actorId: admin.member.id,
        detail: JSON.stringify({ kind: 'report_pdf', version: 1 }),
      }),
    );
  });
});

describe('GET /reports/:id/pdf for a draft', () => {
  it('prints the saved text without a sign-off', async () => {
    const { body } = await admin.get(await pushReport(buildReportSave, { body: 'A wet wall.' }));

    expect(readPdfText(body)).toContain('A wet wall. Sign-off This is a draft.');
  });

  it('marks a photo that is not uploaded', async () => {
    await addPendingPhoto();

    const { body } = await admin.get(await pushReport(buildReportSave));

    expect(readPdfText(body)).toContain('This photo has not been uploaded yet.');
  });

  it('cites a renumbered photo by its current number', async () => {
    await addPendingPhoto();
    const { photo: renumberedPhoto } = await addPendingPhoto();
    const text = { body: 'A crack (Photo 1).', photoIdsByNumber: { 1: renumberedPhoto.id } };

    const { body } = await admin.get(await pushReport(buildReportSave, text));

    expect(readPdfText(body)).toContain('A crack (Photo 2).');
  });
});

describe('access to GET /reports/:id/pdf', () => {
  it.each([
    ['a clerk', 200, () => joinAsMember(admin, 'clerk')],
    ['an officer who cannot see the case', 404, () => joinAsMember(admin)],
    ["another firm's admin", 404, () => createFirmWithAdmin(server.url)],
    ['a request without a token', 401, () => createApiClient(server.url)],
  ])('answers %s with %i', async (_description, expectedStatus, createClient) => {
    const client = await createClient();

    const response = await client.get(await pushReport(buildReportFinalise));

    expect(response.status).toBe(expectedStatus);
  });

  it('answers 429 past the rate limit of a member', async () => {
    const rateLimits = { reportPdfsPerMember: { maxAttemptCount: 1, windowSeconds: 900 } };
    const limitedServer = await startTestServer({ pool: server.pool, rateLimits });
    const member = await createFirmWithAdmin(limitedServer.url);
    const path = `/reports/${randomUUID()}/pdf`;
    await member.get(path);

    const response = await member.get(path).finally(() => limitedServer.close());

    expect(response.status).toBe(429);
  });

  it('answers 404 for an unknown report', async () => {
    expect((await admin.get(`/reports/${randomUUID()}/pdf`)).status).toBe(404);
  });
});
