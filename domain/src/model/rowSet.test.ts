import {
  buildCase,
  buildDocument,
  buildInventoryItem,
  buildNote,
  buildParty,
  buildPhoto,
  buildReport,
  buildRowSet,
  buildVisit,
  CASE_ID,
} from '../../../test/helpers/rowBuilders';
import { groupRowsByCase, listRowIds, mergeRowSets, omitRows } from './rowSet';

const rows = {
  cases: [buildCase()],
  photos: [buildPhoto()],
  documents: [buildDocument()],
  notes: [buildNote()],
  reports: [buildReport()],
  caseParties: [buildParty()],
  visits: [buildVisit()],
  inventoryItems: [buildInventoryItem()],
};

it('replaces a row with a later one that has its id', () => {
  const cases = [buildCase({ title: 'Flood' })];

  expect(mergeRowSets([rows, { cases }])).toEqual({ ...rows, cases });
});

it('groups the rows of every table under their case', () => {
  expect(groupRowsByCase(rows, [CASE_ID]).get(CASE_ID)).toEqual(rows);
});

it('gives an unknown case an empty group', () => {
  expect([...groupRowsByCase(rows, ['unknown'])]).toEqual([['unknown', buildRowSet()]]);
});

it('omits the listed rows from every table', () => {
  const childIds = listRowIds({ ...rows, cases: [] });

  expect(omitRows(rows, new Set(childIds))).toEqual(buildRowSet({ cases: rows.cases }));
});
