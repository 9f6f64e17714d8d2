import { buildNoteCreate } from '../../test/helpers/mutationBuilders';
import { CASE_ID } from '../../test/helpers/rowBuilders';
import { createStoreDatabase } from '../../test/helpers/storeDatabase';
import { insertOutboxEntry, listQueuedEntries } from './outbox';
import { copyUnsyncedRows } from './salvage';

it('copies a mutation from a file that lacks a newer required column', async () => {
  const source = await createStoreDatabase({});
  const target = await createStoreDatabase({});
  await insertOutboxEntry(source, buildNoteCreate({ caseId: CASE_ID }));
  await target.execute('ALTER TABLE outbox ADD COLUMN priority INTEGER NOT NULL DEFAULT 0');

  await copyUnsyncedRows(source, target);

  expect(await listQueuedEntries(target)).toHaveLength(1);
});
