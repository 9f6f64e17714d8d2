import type { Case } from '../model/case';
import type { RowSet } from '../model/rowSet';
import { getCitedPhotoNumbers } from './photoCitations';
import { selectReportableRows } from './reportableRows';
import type { ApprovedContent } from './reportSnapshot';

interface ApprovedContentInput {
  caseRow: Case;
  rows: RowSet;
  body: string;
  /** The officer's choices by photo or document id: `true` includes it, `false` excludes it. */
  mediaOverrides?: Record<string, boolean>;
}

/**
 * Selects what a report includes. A cited photo is always included. Other media is included by
 * default, except an enforcement's photos, which French law leaves with the officer.
 */
export function buildApprovedContent(input: ApprovedContentInput): ApprovedContent {
  const { body, mediaOverrides = {} } = input;
  const { title, clientName, address, type } = input.caseRow;
  const rows = selectReportableRows(input.rows);
  const citedNumbers = getCitedPhotoNumbers(body);
  const photos = rows.photos.filter(
    photo =>
      citedNumbers.has(photo.photoNumber) || (mediaOverrides[photo.id] ?? type !== 'enforcement'),
  );
  return {
    body,
    caseFields: { title, clientName, address, type },
    photos: photos.map(({ id, photoNumber, caption, areaLabel }) => ({
      id,
      photoNumber,
      caption,
      areaLabel,
    })),
    documentIds: rows.documents.map(({ id }) => id).filter(id => mediaOverrides[id] ?? true),
    caseParties: rows.caseParties.map(party => ({
      id: party.id,
      name: party.name,
      role: party.role,
      address: party.address,
      phone: party.phone,
    })),
    visitIds: rows.visits.map(({ id }) => id),
    inventoryItems: rows.inventoryItems.map(item => ({
      id: item.id,
      description: item.description,
      quantity: item.quantity,
      serialNumber: item.serialNumber,
      unitValue: item.unitValue,
      photoId: item.photoId,
    })),
  };
}
