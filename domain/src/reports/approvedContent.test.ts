import {
  buildCase,
  buildDocument,
  buildInventoryItem,
  buildParty,
  buildPhoto,
  buildRowSet,
  buildVisit,
  CREATED_AT,
} from '../../../test/helpers/rowBuilders';
import { buildApprovedContent } from './approvedContent';

const ROWS = buildRowSet({
  photos: [
    buildPhoto({ id: 'first', photoNumber: 1 }),
    buildPhoto({ id: 'second', photoNumber: 2 }),
  ],
  documents: [buildDocument({ id: 'lease' })],
});

function listIncludedMediaIds({ type = 'finding', body = 'Text', mediaOverrides = {} }) {
  const caseRow = buildCase({ type });
  const content = buildApprovedContent({ caseRow, rows: ROWS, body, mediaOverrides });
  return [...content.photos.map(photo => photo.id), ...content.documentIds];
}

describe('buildApprovedContent', () => {
  it('includes all media by default', () => {
    expect(listIncludedMediaIds({})).toEqual(['first', 'second', 'lease']);
  });

  it("excludes an enforcement's photos by default", () => {
    expect(listIncludedMediaIds({ type: 'enforcement' })).toEqual(['lease']);
  });

  it('includes an enforcement photo that the officer chose', () => {
    const ids = listIncludedMediaIds({ type: 'enforcement', mediaOverrides: { second: true } });

    expect(ids).toEqual(['second', 'lease']);
  });

  it('excludes the media that the officer left out', () => {
    const ids = listIncludedMediaIds({ mediaOverrides: { first: false, lease: false } });

    expect(ids).toEqual(['second']);
  });

  it('never excludes a cited photo', () => {
    const ids = listIncludedMediaIds({ body: 'See Photo 1.', mediaOverrides: { first: false } });

    expect(ids).toContain('first');
  });

  it('excludes deleted and retracted rows', () => {
    const rows = buildRowSet({
      photos: [buildPhoto({ deletedAt: CREATED_AT })],
      documents: [buildDocument({ deletedAt: CREATED_AT })],
      caseParties: [buildParty({ deletedAt: CREATED_AT })],
      visits: [buildVisit({ retractedAt: CREATED_AT })],
      inventoryItems: [buildInventoryItem({ deletedAt: CREATED_AT })],
    });

    expect(buildApprovedContent({ caseRow: buildCase(), rows, body: 'Photo 1' })).toMatchObject({
      photos: [],
      documentIds: [],
      caseParties: [],
      visitIds: [],
      inventoryItems: [],
    });
  });
});
