import {
  buildCase,
  buildNote,
  buildParty,
  buildPhoto,
  buildRowSet,
  CASE_ID,
  CREATED_AT,
  MEMBER_ID,
} from '../../test/helpers/rowBuilders';
import { createStoreDatabase } from '../../test/helpers/storeDatabase';
import { loadCaseListPage } from './caseListPage';
import { deleteRowSet, upsertRowSet } from './rowSets';
import { parseSearchTerms } from './searchText';
import { deleteStaleRows, markAllRowsStale, unmarkStaleRows } from './staleRows';
import { deleteSyncedRows } from './storeContents';

const NOTE = buildNote({
  text: 'Humidity at 80% near meter_4 [gate] code*. Agent: +33 6 12 34 56 78',
});
const PHOTO = buildPhoto({ caption: 'Œil-de-bœuf', areaLabel: 'Attic' });
const PARTY = buildParty({ name: 'Jean-Noël Weiß', phone: '0117 496 0732' });
const ROWS = {
  cases: [
    buildCase({
      reference: '2026-0042',
      title: 'Dégât des eaux',
      clientName: 'Hélène Lefèvre',
      address: '14 rue de l’Église',
    }),
  ],
  notes: [NOTE],
  photos: [PHOTO],
  caseParties: [PARTY],
};

async function searchCases(database, query) {
  const page = await loadCaseListPage(database, {
    memberId: MEMBER_ID,
    filter: { status: 'all', searchTerms: parseSearchTerms(query) },
    sort: 'dueDate',
    limit: 10,
    today: '2026-03-20',
  });
  return page.items;
}

it.each([
  '2026-0042',
  '2026-',
  '0042 2026',
  '14 2026-0042',
  '2026-0042 14',
  'DEGAT',
  '  eaux   dégât ',
  'Lefevre, Helene',
  "l'eglise",
  'oeil de boeuf',
  'jean noel weiss',
  'attic humidity lefevre weiss',
  '80%',
  'meter_4',
  '[gate]',
  'code*',
  '[',
  '01174960732',
  '0117-496-0732',
  '(0117) 496',
  '+44 117 496 0732',
  '06.12.34.56.78',
  'weiss 06 12 34 56 78 attic',
  '2026-0042 0117 496 0732',
  '06 12 34 56 78 14',
  '0033 (0)6 12 34 56 78',
])('finds the case with "%s"', async query => {
  expect(await searchCases(await createStoreDatabase(ROWS), query)).toHaveLength(1);
});

it.each([
  'degat cellar',
  'hum%ty',
  'h_midity',
  'hum*ty',
  'h[u]midity',
  'ehumidity',
  '0117 496 0733',
  "' OR 1=1 --",
])('finds nothing with "%s"', async query => {
  expect(await searchCases(await createStoreDatabase(ROWS), query)).toEqual([]);
});

it.each([
  ['degat', undefined],
  ['eglise', 'address'],
  ['degat humidity', 'note'],
  ['attic', 'photo'],
  ['01174960732', 'party'],
])('explains the match of "%s" with source %s', async (query, expectedSource) => {
  const [item] = await searchCases(await createStoreDatabase(ROWS), query);

  expect(item.searchMatch?.source).toBe(expectedSource);
});

it.each([
  ['humidity', { notes: [{ ...NOTE, retractedAt: CREATED_AT }] }],
  ['attic', { photos: [{ ...PHOTO, deletedAt: CREATED_AT }] }],
  ['weiss', { caseParties: [{ ...PARTY, deletedAt: CREATED_AT }] }],
])('no longer finds "%s" once its row is retracted or deleted', async (query, changes) => {
  const database = await createStoreDatabase(ROWS);

  await upsertRowSet(database, buildRowSet(changes));

  expect(await searchCases(database, query)).toEqual([]);
});

it('finds a note that arrived before its case', async () => {
  const database = await createStoreDatabase({ notes: [NOTE] });

  await upsertRowSet(database, buildRowSet({ cases: ROWS.cases }));

  expect(await searchCases(database, 'humidity')).toHaveLength(1);
});

it('no longer finds a note that a full pull did not bring', async () => {
  const database = await createStoreDatabase(ROWS);
  await markAllRowsStale(database);
  await unmarkStaleRows(database, [CASE_ID]);

  await deleteStaleRows(database);

  expect(await searchCases(database, 'humidity')).toEqual([]);
});

it.each([
  ['the case is removed', database => deleteRowSet(database, [CASE_ID])],
  ['the synced rows are deleted', deleteSyncedRows],
])('keeps no searchable text once %s', async (_, deleteRows) => {
  const database = await createStoreDatabase(ROWS);

  await deleteRows(database);

  expect(await database.execute('SELECT * FROM search_documents')).toEqual([]);
});
