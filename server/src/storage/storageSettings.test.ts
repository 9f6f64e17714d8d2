import { tmpdir } from 'node:os';
import { initializeMediaStorage } from './storageSettings';

it('requires MEDIA_DIRECTORY', async () => {
  await expect(initializeMediaStorage({})).rejects.toThrow('MEDIA_DIRECTORY is required');
});

it('names a MEDIA_DIRECTORY that is not writable', async () => {
  await expect(initializeMediaStorage({ MEDIA_DIRECTORY: __filename })).rejects.toThrow(
    `MEDIA_DIRECTORY is not writable: ${__filename} (ENOTDIR)`,
  );
});

it.each(['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'])(
  'rejects S3 settings without %s',
  async variableName => {
    const settings = {
      MEDIA_DIRECTORY: tmpdir(),
      S3_ENDPOINT: 'https://storage.invalid',
      S3_BUCKET: 'evidence',
      S3_ACCESS_KEY_ID: 'test-key',
      S3_SECRET_ACCESS_KEY: 'test-secret',
      [variableName]: undefined,
    };

    await expect(initializeMediaStorage(settings)).rejects.toThrow('must be set together');
  },
);
