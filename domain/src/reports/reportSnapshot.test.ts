import { OCCURRED_AT, OFFICER, RECEIVED_AT } from '../../../test/helpers/applyTestMutation';
import { buildReportFinalise, SAMPLE_CASE_FIELDS } from '../../../test/helpers/mutationBuilders';
import {
  buildCase,
  buildDocument,
  buildFinalReport,
  buildFirm,
  buildParty,
  buildPhoto,
  buildReport,
  buildRowSet,
  buildVisit,
  CASE_ID,
  CREATED_AT,
} from '../../../test/helpers/rowBuilders';
import { mutationSchema } from '../mutations/schemas';
import { buildReportSnapshot } from './reportSnapshot';

function buildSnapshot(approvedFields, rows, report = buildFinalReport()) {
  const mutation = buildReportFinalise({ caseId: CASE_ID, ...approvedFields });
  return buildReportSnapshot({
    report,
    approved: mutationSchema.parse(mutation).payload,
    caseRow: buildCase({ title: 'Title edited meanwhile' }),
    rows: buildRowSet(rows),
    letterhead: buildFirm({ inviteCode: 'ABCD2345' }),
    members: [OFFICER],
    receivedAt: RECEIVED_AT,
  });
}

it('holds the case fields that the officer approved', () => {
  expect(buildSnapshot({ caseFields: SAMPLE_CASE_FIELDS })).toMatchObject(SAMPLE_CASE_FIELDS);
});

it('names the signer, with the times of sign-off and receipt', () => {
  expect(buildSnapshot().signOff).toEqual({
    memberId: OFFICER.id,
    displayName: OFFICER.displayName,
    finalisedAt: CREATED_AT,
    receivedAt: RECEIVED_AT,
  });
});

it('has no sign-off for a draft', () => {
  expect(buildSnapshot({}, {}, buildReport()).signOff).toBeNull();
});

it('leaves out the invite code', () => {
  expect(JSON.stringify(buildSnapshot())).not.toContain('ABCD2345');
});

it('combines the approved caption with the stored hash and coordinates', () => {
  const photo = buildPhoto({ caption: 'Edited meanwhile', lat: 51.45, lng: -2.59 });

  const { photos } = buildSnapshot(
    { photos: [{ ...photo, caption: 'Hall' }] },
    { photos: [photo] },
  );

  expect(photos).toMatchObject([{ caption: 'Hall', sha256: photo.sha256, lat: 51.45, lng: -2.59 }]);
});

it('lists only the approved photos, in the order of their numbers', () => {
  const approvedPhotos = [buildPhoto({ photoNumber: 10 }), buildPhoto({ photoNumber: 2 })];
  const rows = { photos: [...approvedPhotos, buildPhoto({ photoNumber: 1 })] };

  const { photos } = buildSnapshot({ photos: approvedPhotos }, rows);

  expect(photos.map(photo => photo.photoNumber)).toEqual([2, 10]);
});

it('lists only the approved documents', () => {
  const documents = [buildDocument({ label: 'Lease' }), buildDocument({ label: 'Invoice' })];

  const snapshot = buildSnapshot({ documentIds: [documents[0].id] }, { documents });

  expect(snapshot.documents).toMatchObject([{ label: 'Lease' }]);
});

it('lists only the approved visits, in the order of arrival', () => {
  const laterVisit = buildVisit({ arrivedAt: RECEIVED_AT });
  const earlierVisit = buildVisit({ arrivedAt: OCCURRED_AT });
  const rows = { visits: [laterVisit, earlierVisit, buildVisit()] };

  const { visits } = buildSnapshot({ visitIds: [laterVisit.id, earlierVisit.id] }, rows);

  expect(visits.map(visit => visit.id)).toEqual([earlierVisit.id, laterVisit.id]);
});

it('names the parties at a visit as the officer approved them', () => {
  const party = buildParty({ name: 'Edited meanwhile' });
  const visit = buildVisit({ presentPartyIds: [party.id], recipientPartyId: party.id });
  const approvedFields = { visitIds: [visit.id], caseParties: [{ ...party, name: 'Dana' }] };

  const { visits } = buildSnapshot(approvedFields, { visits: [visit], caseParties: [party] });

  expect(visits).toMatchObject([{ presentPartyNames: ['Dana'], recipientName: 'Dana' }]);
});
