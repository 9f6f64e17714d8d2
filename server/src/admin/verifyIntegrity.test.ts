import { execFile } from 'node:child_process';
import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import {
  computeSha256,
  createFirmWithAdmin,
  describeFile,
  fetchAuditEvents,
  pushAcceptedMutations,
  pushCase,
  requireSuccess,
  uploadMedia,
} from '../../../test/helpers/apiClient';
import {
  buildDocumentCreate,
  buildMutation,
  buildNoteCreate,
  buildPhotoCreate,
  buildReportFinalise,
} from '../../../test/helpers/mutationBuilders';
import { createJpeg } from '../../../test/helpers/sampleFiles';
import { startTestServer } from '../../../test/helpers/startTestServer';
import { getMediaKey } from '../storage/mediaStorage';
import { verifyIntegrityCommand } from './verifyIntegrity';

let server;
let admin;
let caseId;
let photoId;
let reportId;
let mediaDirectory;
let photoPath;
let headEvent;

beforeEach(async () => {
  server = await startTestServer();
  admin = await createFirmWithAdmin(server.url);
  caseId = await pushCase(admin);
  const content = await createJpeg();
  const photo = buildPhotoCreate({ caseId, ...describeFile(content) });
  const report = buildReportFinalise({ caseId, body: 'The ceiling was damp.' });
  photoId = photo.payload.id;
  reportId = report.payload.id;
  await pushAcceptedMutations(admin, [photo, report]);
  await requireSuccess(uploadMedia(admin, { id: photoId, caseId, kind: 'photo', content }));
  await pushAcceptedMutations(admin, [buildNoteCreate({ caseId })]);
  [headEvent] = await fetchAuditEvents(admin);
  mediaDirectory = path.dirname(server.dependencies.mediaStorage.temporaryDirectory);
  photoPath = path.join(mediaDirectory, getMediaKey(admin.firm.id, computeSha256(content)));
});

afterEach(() => server.close());

async function verifyIntegrity(commandArguments = []) {
  const lines = [];
  const dependencies = { ...server.dependencies, printLine: line => lines.push(line.trim()) };
  const exitCode = await verifyIntegrityCommand.runCommand(dependencies, commandArguments);
  return { exitCode, lines, violations: lines.filter(line => line.startsWith('ALTERED')) };
}

/** Runs `statement` as the database's owner can, with the append-only triggers disabled. */
function alterDatabase(statement) {
  return server.pool.query(`
    ALTER TABLE audit_events DISABLE TRIGGER append_only;
    ALTER TABLE report_snapshots DISABLE TRIGGER append_only;
    ${statement}`);
}

function buildFailure(expectedText) {
  return { exitCode: 1, violations: [expect.stringContaining(expectedText)] };
}

describe('unaltered data', () => {
  it('exits with 0', async () => {
    expect(await verifyIntegrity()).toMatchObject({ exitCode: 0, violations: [] });
  });

  it("prints the chain's head hash", async () => {
    expect((await verifyIntegrity()).lines).toContain(`Head hash: ${headEvent.hash}`);
  });

  it('accepts a deleted photo and a document that is not uploaded yet', async () => {
    await pushAcceptedMutations(admin, [
      buildMutation('photo.delete', { id: photoId, caseId }),
      buildDocumentCreate({ caseId }),
    ]);

    expect((await verifyIntegrity()).violations).toEqual([]);
  });

  it('accepts an earlier head hash after the chain has grown', async () => {
    await pushCase(admin);

    expect((await verifyIntegrity([headEvent.hash])).exitCode).toBe(0);
  });
});

describe('the audit chain', () => {
  it('names a changed event', async () => {
    await alterDatabase(`UPDATE audit_events SET detail = '{"title":"X"}' WHERE event_index = 2`);

    expect(await verifyIntegrity()).toMatchObject(buildFailure('event 2: hash does not match'));
  });

  it('names an event removed from the middle', async () => {
    await alterDatabase('DELETE FROM audit_events WHERE event_index = 2');

    expect(await verifyIntegrity()).toMatchObject(buildFailure('event 2: removed'));
  });

  it('names an event removed from the end', async () => {
    await alterDatabase("DELETE FROM audit_events WHERE action = 'note.created'");

    expect(await verifyIntegrity()).toMatchObject(
      buildFailure(`event ${headEvent.eventIndex}: removed`),
    );
  });

  it('detects a truncated chain with a rewritten head, given the earlier head hash', async () => {
    await alterDatabase(`
      DELETE FROM audit_events WHERE action = 'note.created';
      UPDATE firms SET (last_audit_index, last_audit_hash) =
        (SELECT event_index, hash FROM audit_events ORDER BY event_index DESC LIMIT 1)`);

    expect(await verifyIntegrity([headEvent.hash])).toMatchObject(buildFailure(headEvent.hash));
  });
});

describe('final reports', () => {
  it('names a report whose body changed', async () => {
    await alterDatabase("UPDATE reports SET body = 'The ceiling was dry.'");

    expect(await verifyIntegrity()).toMatchObject(
      buildFailure(`(${reportId}): differs from its snapshot in body`),
    );
  });

  it('names a snapshot rewritten together with its report and stored hashes', async () => {
    await alterDatabase(`
      UPDATE report_snapshots SET snapshot_json = replace(snapshot_json, 'damp', 'dry');
      UPDATE report_snapshots
        SET snapshot_sha256 = encode(sha256(convert_to(snapshot_json, 'UTF8')), 'hex');
      UPDATE reports SET body = replace(body, 'damp', 'dry'),
        snapshot_sha256 = (SELECT snapshot_sha256 FROM report_snapshots)`);

    expect(await verifyIntegrity()).toMatchObject(
      buildFailure(`(${reportId}): snapshot does not match`),
    );
  });

  it('names a report removed with its snapshot', async () => {
    await alterDatabase('DELETE FROM report_snapshots; DELETE FROM reports');

    expect(await verifyIntegrity()).toMatchObject(buildFailure(`report ${reportId}`));
  });
});

describe('media', () => {
  it('names a photo with one changed byte', async () => {
    const content = await readFile(photoPath);
    content[100] = 255 - content[100];
    await writeFile(photoPath, content);

    expect(await verifyIntegrity()).toMatchObject(
      buildFailure(`(${photoId}): file content changed`),
    );
  });

  it('names a photo whose file was removed', async () => {
    await rm(photoPath);

    expect(await verifyIntegrity()).toMatchObject(buildFailure(`(${photoId}): file removed`));
  });

  it.each([
    ['sha256', "repeat('0', 64)"],
    ['media_url', 'NULL'],
    ['deleted_at', 'now()'],
  ])('names a photo whose %s changed', async (column, value) => {
    await alterDatabase(`UPDATE photos SET ${column} = ${value}`);

    expect(await verifyIntegrity()).toMatchObject(
      buildFailure(`(${photoId}): differs from the chain in ${column}`),
    );
  });

  it('names a photo whose row was removed', async () => {
    await alterDatabase('DELETE FROM photos');

    expect(await verifyIntegrity()).toMatchObject(buildFailure(`media ${photoId}`));
  });
});

it('runs as a process that has only the database and media settings', async () => {
  await rm(photoPath);
  const nodeArguments = ['--import', 'tsx', path.join(__dirname, 'main.ts'), 'verify-integrity'];
  const env = { ...process.env, DATABASE_URL: server.databaseUrl, MEDIA_DIRECTORY: mediaDirectory };

  await expect(promisify(execFile)(process.execPath, nodeArguments, { env })).rejects.toMatchObject(
    {
      code: 1,
      stdout: expect.stringContaining('file removed'),
    },
  );
});
