import { createTestPlatform } from '../../test/platform/createTestPlatform';
import { insertRows } from './insertRows';

it.each([0, 1, 250, 251])('inserts %i rows in order', async rowCount => {
  const database = await createTestPlatform().sqlite.openDatabase('test.sqlite');
  await database.execute('CREATE TABLE items (number INTEGER, label TEXT)');
  const items = Array.from({ length: rowCount }, (_, number) => ({ number, label: `'${number}?` }));

  await insertRows(
    database,
    'INSERT INTO items (number, label)',
    items.map(item => [item.number, item.label]),
  );

  expect(await database.execute('SELECT number, label FROM items')).toEqual(items);
});
