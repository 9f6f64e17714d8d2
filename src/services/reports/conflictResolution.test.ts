import { randomUUID } from 'node:crypto';
import { listConflictDrafts } from '@jurat/domain/reports/reportSelectors';
import { pushAcceptedMutations, pushCase } from '../../../test/helpers/apiClient';
import { buildReportFinalise, buildReportSave } from '../../../test/helpers/mutationBuilders';
import { setUpFakeServer } from '../../../test/helpers/setUpFakeServer';
import { readCaseRows, syncDevice } from '../../../test/helpers/testDevice';
import { chooseReportText, combineReports } from './conflictResolution';
import { EMPTY_CONTENT } from './draftStorage';

const firm = setUpFakeServer();

it.each([
  [
    'mine over a draft',
    buildReportSave,
    'Mine',
    ['current: Mine', 'superseded: Mine', 'superseded: Theirs'],
  ],
  ['the other draft', buildReportSave, 'Theirs', ['current: Theirs', 'superseded: Mine']],
  [
    'mine over a final version',
    buildReportFinalise,
    'Mine',
    ['current: Mine', 'final: Theirs', 'superseded: Mine'],
  ],
  ['the final version', buildReportFinalise, 'Theirs', ['final: Theirs', 'superseded: Mine']],
])('loses no text when keeping %s', async (_choice, buildLatestReport, body, expectedTexts) => {
  const caseId = await pushCase(firm.admin);
  await pushAcceptedMutations(firm.admin, [
    buildLatestReport({ caseId, body: 'Theirs' }),
    buildReportSave({ caseId, body: 'Mine', baseRevision: randomUUID() }),
  ]);
  const device = await firm.createAdminDevice();
  const { reports } = await readCaseRows(device, caseId);
  const [competingDraft] = listConflictDrafts(reports);

  await chooseReportText(device.session, {
    reports,
    competingDraft,
    content: { ...EMPTY_CONTENT, body },
  });
  await syncDevice(device);

  const rows = await readCaseRows(device, caseId);
  const texts = rows.reports.map(report => `${report.draftState ?? report.status}: ${report.body}`);
  expect(texts.sort()).toEqual(expectedTexts);
});

it('keeps apart two photos that both texts cite by one number', () => {
  const photos = [
    { id: 'door', photoNumber: 1, deletedAt: null },
    { id: 'wall', photoNumber: 2, deletedAt: null },
  ];
  const wallText = { body: 'Wall (Photo 1).', photoIdsByNumber: { 1: 'wall' }, aiAssisted: false };
  const doorText = { body: 'Door (Photo 1).', photoIdsByNumber: { 1: 'door' }, aiAssisted: false };

  expect(combineReports(wallText, doorText, photos, 'en')).toMatchObject({
    body: 'Wall (Photo 2).\n\nDoor (Photo 1).',
    photoIdsByNumber: { 1: 'door', 2: 'wall' },
  });
});
