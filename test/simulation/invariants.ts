import { isDeepStrictEqual } from 'node:util';
import { verifyFirm } from '../../server/src/integrity/verifyFirm';
import { loadRowSet } from '../../src/database/rowSets';
import { rebuildSearchDocuments } from '../../src/database/searchDocuments';
import { pullAll } from '../helpers/apiClient';
import { readQueueCounts } from '../helpers/testDevice';

function haveSameValues(first, second) {
  return [...first].sort().join() === [...second].sort().join();
}

/** Goes through JSON, because Jest gives fetched objects the prototypes of another realm. */
function listRowsById(rows) {
  const allRows = JSON.parse(JSON.stringify(Object.values(rows).flat()));
  return allRows.sort((first, second) => first.id.localeCompare(second.id));
}

/** States the visibility rule again, so that a fault in the product's own version is caught. */
function listVisibleRows(serverRows, member) {
  const visibleCaseIds = serverRows.cases
    .filter(
      row =>
        member.role !== 'officer' || row.assigneeId === member.id || row.createdBy === member.id,
    )
    .map(row => row.id);
  return listRowsById(serverRows).filter(row => visibleCaseIds.includes(row.caseId ?? row.id));
}

async function listPhoneRows({ session }) {
  const { database } = session.store;
  const caseIdRows = await database.execute(
    `SELECT id FROM cases UNION SELECT case_id FROM notes
     UNION SELECT case_id FROM photos UNION SELECT case_id FROM reports`,
  );
  return listRowsById(
    await loadRowSet(
      database,
      caseIdRows.map(row => row.id),
    ),
  );
}

async function hasUnusedServerCopies(database) {
  const rows = await database.execute(
    `SELECT case_id FROM server_copies
     EXCEPT SELECT case_id FROM outbox WHERE state != 'confirmed'`,
  );
  return rows.length > 0;
}

async function listSearchWords(database) {
  const rows = await database.execute('SELECT case_id, search_text FROM search_documents');
  return rows.flatMap(row => row.search_text.split(' ').map(word => `${row.case_id} ${word}`));
}

async function areSearchDocumentsCurrent(database) {
  const storedWords = await listSearchWords(database);
  await rebuildSearchDocuments(database);
  return haveSameValues(storedWords, await listSearchWords(database));
}

async function checkPhone({ device, account, earlierErrors }, serverRows, members) {
  const member = members.find(({ id }) => id === account.member.id);
  const { database } = device.session.store;
  return {
    'a phone holds exactly what its member may see': isDeepStrictEqual(
      await listPhoneRows(device),
      listVisibleRows(serverRows, member),
    ),
    'nothing stays pending': (await readQueueCounts(device)).pendingCount === 0,
    'no server copy outlives its mutations': !(await hasUnusedServerCopies(database)),
    'search documents match the rows': await areSearchDocumentsCurrent(database),
    'no unexpected error occurs':
      earlierErrors.length + device.platform.crashReporter.recordedErrors.length === 0,
  };
}

function checkServer({ cases, notes, photos, reports }, evidence) {
  const getId = row => row.id;
  // A stale finalisation keeps the approved text, which another draft can also hold.
  const savedConflictTexts = reports
    .filter(report => report.draftState === 'conflict' && report.finaliseFailure === null)
    .map(report => `${report.updatedBy} ${report.updatedAt} ${report.body}`);
  return {
    'each note exists once': haveSameValues(notes.map(getId), evidence.noteIds),
    'each photo exists once': haveSameValues(photos.map(getId), evidence.photoIds),
    'each photo has its file': photos.every(
      photo => photo.mediaUrl !== null || photo.deletedAt !== null,
    ),
    'photo numbers are unique in a case':
      new Set(photos.map(photo => `${photo.caseId} ${photo.photoNumber}`)).size === photos.length,
    'no report text is lost': evidence.reportSentences.every(sentence =>
      reports.some(report => report.body.includes(sentence)),
    ),
    'no save is stored twice': new Set(savedConflictTexts).size === savedConflictTexts.length,
    'a case has at most one current draft': cases.every(
      ({ id }) =>
        reports.filter(report => report.caseId === id && report.draftState === 'current').length <=
        1,
    ),
    'references have no gaps': haveSameValues(
      cases.map(row => Number(row.reference.split('-')[1])),
      Array.from({ length: evidence.caseCount }, (_, index) => index + 1),
    ),
    'counters are right': cases.every(
      row =>
        row.photoCount ===
        photos.filter(photo => photo.caseId === row.id && !photo.deletedAt).length,
    ),
  };
}

export async function findViolations({ server, members: [admin], phones, evidence }) {
  const { firms, members, ...serverRows } = (await pullAll(admin)).changes;
  const { violations } = await verifyFirm(server.dependencies, firms[0].id);
  const checks = [
    checkServer(serverRows, evidence),
    { 'the audit chain verifies': violations.length === 0 },
    ...(await Promise.all(phones.map(phone => checkPhone(phone, serverRows, members)))),
  ];
  const failedChecks = checks.flatMap(Object.entries).filter(([, holds]) => !holds);
  return [...new Set(failedChecks.map(([name]) => name))];
}
