import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { createJpeg } from '../helpers/sampleFiles';
import { createTestPlatform } from './createTestPlatform';
import { deleteTestStorage, moveTestStorage } from './testStorage';

async function openNoteDatabase(platform) {
  const database = await platform.sqlite.openDatabase('notes.db');
  await database.execute('CREATE TABLE IF NOT EXISTS notes (text TEXT)');
  return database;
}

it('rolls back a transaction whose callback rejects', async () => {
  const database = await openNoteDatabase(createTestPlatform());

  const transactionResult = database.runTransaction(async transaction => {
    await transaction.execute('INSERT INTO notes VALUES (?)', ['Door was locked']);
    await transaction.execute('SELECT * FROM missing_table');
  });

  await expect(transactionResult).rejects.toThrow('no such table');
  expect(await database.execute('SELECT * FROM notes')).toEqual([]);
});

it('keeps rows after a restart in another root directory', async () => {
  const platform = createTestPlatform();
  const database = await openNoteDatabase(platform);
  await database.execute('INSERT INTO notes VALUES (?)', ['Door was locked']);
  await database.close();

  const reopened = await openNoteDatabase(
    createTestPlatform({}, moveTestStorage(platform.storage)),
  );

  expect(await reopened.execute('SELECT * FROM notes')).toEqual([{ text: 'Door was locked' }]);
});

it('fails a write while the disk is full', async () => {
  const { files } = createTestPlatform();
  files.setDiskFull(true);

  await expect(files.writeText(join(files.dataDirectory, 'a.txt'), 'a')).rejects.toThrow('ENOSPC');
});

it('scales an image down to maxDimension', async () => {
  const { files, imageResizer } = createTestPlatform();
  const sourcePath = await files.writeTemporaryFile(await createJpeg({ width: 400, height: 200 }));

  const path = await imageResizer.resizeToJpeg(sourcePath, { maxDimension: 100, quality: 80 });

  expect(await sharp(path).metadata()).toMatchObject({ format: 'jpeg', width: 100, height: 50 });
});

it('archives nested files under their relative paths', async () => {
  const { files, zipArchiver } = createTestPlatform();
  const zipPath = join(files.temporaryDirectory, 'backup.zip');
  await files.createDirectory(join(files.dataDirectory, 'media'));
  await files.writeText(join(files.dataDirectory, 'media/a.txt'), 'a');

  await zipArchiver.zipDirectory(files.dataDirectory, zipPath, jest.fn());

  expect(Object.keys(unzipSync(readFileSync(zipPath)))).toEqual(['media/a.txt']);
});

it('leaves no file after deleteTestStorage', () => {
  const { storage } = createTestPlatform();

  deleteTestStorage();

  expect(existsSync(storage.rootDirectory)).toBe(false);
});
