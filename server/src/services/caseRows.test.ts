import { randomUUID } from 'node:crypto';
import {
  createFirmWithAdmin,
  pullAll,
  pushAcceptedMutations,
  pushCase,
} from '../../../test/helpers/apiClient';
import {
  buildDocumentCreate,
  buildInventoryItemCreate,
  buildNoteCreate,
  buildPartyCreate,
  buildPhotoCreate,
  buildReportSave,
  buildVisitCreate,
} from '../../../test/helpers/mutationBuilders';
import { setUpTestServer } from '../../../test/helpers/setUpTestServer';
import { saveCaseRows } from './caseRows';
import { runFirmTransaction } from './firmTransaction';

const TIMESTAMP = '2026-03-02T09:00:00.120Z';
const ID = randomUUID();

const server = setUpTestServer();
let admin;

beforeAll(async () => {
  admin = await createFirmWithAdmin(server.url);
  const caseId = await pushCase(admin);
  await pushAcceptedMutations(admin, [
    buildPhotoCreate({ caseId }),
    buildDocumentCreate({ caseId }),
    buildNoteCreate({ caseId }),
    buildReportSave({ caseId }),
    buildPartyCreate({ caseId }),
    buildVisitCreate({ caseId }),
    buildInventoryItemCreate({ caseId }),
  ]);
});

it.each([
  ['cases', { plannedVisitAt: TIMESTAMP, reviewComment: 'Add the time', reviewCommentBy: ID }],
  ['cases', { withdrawnAt: TIMESTAMP, withdrawalReason: 'Duplicate', dueDate: '2026-04-01' }],
  ['cases', { formerDetails: [{ partyId: null, kind: 'name', value: 'Ocafor' }] }],
  ['photos', { caption: 'Hall', areaLabel: 'Ground floor', mediaUrl: '/m', deletedAt: TIMESTAMP }],
  ['documents', { mimeType: 'image/png', mediaUrl: '/m', deletedAt: TIMESTAMP }],
  ['notes', { retractedAt: TIMESTAMP }],
  ['reports', { photoIdsByNumber: { 3: ID }, includedMediaIds: [ID], aiAssisted: true }],
  ['reports', { approvedLabels: { caseType: 'service', language: 'fr', photos: [] } }],
  ['caseParties', { name: 'Ana', role: 'witness', address: 'Bath', deletedAt: TIMESTAMP }],
  ['visits', { leftAt: TIMESTAMP, departureCoordinates: { lat: 51.4, lng: -2.6, accuracyM: 8 } }],
  ['visits', { address: '1 Old Road' }],
  ['visits', { outcome: 'refused', presentPartyIds: [ID], recipientPartyId: ID }],
  [
    'inventoryItems',
    { quantity: 2, unitValue: { cents: 150, currency: 'EUR' }, photoId: ID, deletedAt: TIMESTAMP },
  ],
])('sends an updated row of %s in the next pull (%#)', async (tableName, fields) => {
  const { changes, cursor } = await pullAll(admin);
  const updatedRows = [{ ...changes[tableName][0], ...fields }];

  await runFirmTransaction(server, admin.firm.id, transaction =>
    saveCaseRows(transaction, { [tableName]: updatedRows }),
  );

  expect((await pullAll(admin, cursor)).changes[tableName]).toEqual(updatedRows);
});
