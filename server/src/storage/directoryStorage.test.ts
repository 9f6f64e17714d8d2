import { mkdir, mkdtemp, readdir, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { createDirectoryStorage } from './directoryStorage';
import { removeAbandonedFiles, runWithTemporaryFile } from './temporaryFiles';

let mediaDirectory;
let storage;

beforeEach(async () => {
  mediaDirectory = await mkdtemp(path.join(tmpdir(), 'jurat-storage-'));
  storage = createDirectoryStorage(mediaDirectory);
});

afterEach(() => rm(mediaDirectory, { recursive: true }));

async function writeTemporaryFile(fileName, modifiedAt) {
  const filePath = path.join(storage.temporaryDirectory, fileName);
  await mkdir(storage.temporaryDirectory);
  await writeFile(filePath, 'partial');
  await utimes(filePath, modifiedAt, modifiedAt);
}

it('returns a stored file with its size', async () => {
  await runWithTemporaryFile(storage, async temporaryPath => {
    await writeFile(temporaryPath, 'evidence');
    await storage.storeFile('firm/originals/file', temporaryPath);
  });

  const file = await storage.openFile('firm/originals/file');

  expect(file.sizeBytes).toBe(8);
  expect(await text(file.stream)).toBe('evidence');
});

it('returns null for an unknown key', async () => {
  expect(await storage.openFile('firm/originals/unknown')).toBeNull();
});

it('removes a temporary file when its action fails', async () => {
  const result = runWithTemporaryFile(storage, async temporaryPath => {
    await writeFile(temporaryPath, 'partial');
    throw new Error('Connection reset');
  });

  await expect(result).rejects.toThrow('Connection reset');
  expect(await readdir(storage.temporaryDirectory)).toEqual([]);
});

describe('removeAbandonedFiles', () => {
  it.each([
    ['removes an idle temporary file', 'upload.jurat-tmp', new Date(0), 0],
    ['keeps the file of an upload in progress', 'upload.jurat-tmp', new Date(), 1],
    ['keeps a file of another program', 'notes.txt', new Date(0), 1],
  ])('%s', async (_description, fileName, modifiedAt, expectedFileCount) => {
    await writeTemporaryFile(fileName, modifiedAt);

    await removeAbandonedFiles(storage);

    expect(await readdir(storage.temporaryDirectory)).toHaveLength(expectedFileCount);
  });
});
