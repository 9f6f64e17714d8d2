import { access, constants, writeFile } from 'node:fs/promises';
import { z } from 'zod';
import { createDirectoryStorage } from './directoryStorage';
import { hasMarker } from './markers';
import type { MediaStorage } from './mediaStorage';
import { createS3Storage, type S3Settings } from './s3Storage';
import { removeAbandonedFiles, runWithTemporaryFile } from './temporaryFiles';

export const storageSettingsSchema = z.object({
  /** Holds the media files; with an S3 store, only the uploads in progress. */
  MEDIA_DIRECTORY: z.string().optional(),
  S3_ENDPOINT: z.url({ protocol: /^https?$/, error: 'must be an http or https URL' }).optional(),
  S3_BUCKET: z.string().optional(),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  S3_REGION: z.string().optional(),
});

type StorageSettings = z.output<typeof storageSettingsSchema>;

/** Throws for partial settings, which would otherwise put files where no backup expects them. */
function readS3Settings(settings: StorageSettings): S3Settings | null {
  const {
    S3_ENDPOINT: endpoint,
    S3_BUCKET: bucket,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
    // Only part of the request signature. Most self-hosted stores expect this default.
    S3_REGION: region = 'us-east-1',
  } = settings;
  if (endpoint && bucket && accessKeyId && secretAccessKey) {
    return { endpoint, region, bucket, accessKeyId, secretAccessKey };
  }
  if (endpoint || bucket || accessKeyId || secretAccessKey) {
    throw new Error(
      'S3_ENDPOINT, S3_BUCKET, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY must be set together',
    );
  }
  return null;
}

function readMediaDirectory(settings: StorageSettings): string {
  if (!settings.MEDIA_DIRECTORY) {
    throw new Error('MEDIA_DIRECTORY is required');
  }
  return settings.MEDIA_DIRECTORY;
}

/** Builds the storage that `settings` describe, without writing to it. */
export function createMediaStorage(settings: StorageSettings): MediaStorage {
  const mediaDirectory = readMediaDirectory(settings);
  const s3Settings = readS3Settings(settings);
  return s3Settings
    ? createS3Storage(s3Settings, mediaDirectory)
    : createDirectoryStorage(mediaDirectory);
}

async function checkBucket(storage: MediaStorage): Promise<void> {
  try {
    // Without permission to list the bucket, a missing key is reported as an access error.
    await hasMarker(storage, 'startup-check/missing');
    await runWithTemporaryFile(storage, async temporaryPath => {
      await writeFile(temporaryPath, 'ok');
      await storage.storeFile('startup-check/written', temporaryPath);
    });
  } catch (error) {
    throw new Error(
      'S3_BUCKET cannot be read and written at S3_ENDPOINT with S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY',
      { cause: error },
    );
  }
}

/** Builds the storage, checks that it is writable, and prepares its temporary directory. */
export async function initializeMediaStorage(settings: StorageSettings): Promise<MediaStorage> {
  const mediaDirectory = readMediaDirectory(settings);
  const storage = createMediaStorage(settings);
  try {
    await removeAbandonedFiles(storage);
    await access(mediaDirectory, constants.W_OK);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new Error(`MEDIA_DIRECTORY is not writable: ${mediaDirectory} (${code})`);
  }
  if (settings.S3_BUCKET) {
    await checkBucket(storage);
  }
  return storage;
}
