import { createReadStream } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import {
  GetObjectCommand,
  NoSuchKey,
  PutObjectCommand,
  S3Client,
  S3ServiceException,
} from '@aws-sdk/client-s3';
import { CatalogueError } from '@jurat/domain/errors';
import type { MediaStorage } from './mediaStorage';

const CONNECTION_TIMEOUT_MS = 5_000;
const SOCKET_TIMEOUT_MS = 60_000;
const HTTP_INSUFFICIENT_STORAGE = 507;

/** The SDK retries a failed request only if its body is not a stream. */
const MAX_BUFFERED_BYTES = 1024 * 1024;

export interface S3Settings {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

function createS3Client({ endpoint, region, accessKeyId, secretAccessKey }: S3Settings): S3Client {
  return new S3Client({
    // Without any one of these four, the SDK may contact AWS or an instance metadata address.
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: 'standard',
    // Self-hosted stores often lack bucket subdomains and trailing checksums.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: CONNECTION_TIMEOUT_MS, socketTimeout: SOCKET_TIMEOUT_MS },
  });
}

export function createS3Storage(settings: S3Settings, temporaryDirectory: string): MediaStorage {
  const client = createS3Client(settings);
  return {
    temporaryDirectory,

    async storeFile(key, temporaryPath) {
      const { size } = await stat(temporaryPath);
      const stream = size > MAX_BUFFERED_BYTES ? createReadStream(temporaryPath) : null;
      try {
        await client.send(
          new PutObjectCommand({
            Bucket: settings.bucket,
            Key: key,
            Body: stream ?? (await readFile(temporaryPath)),
            ContentLength: size,
          }),
        );
      } catch (error) {
        const isFull =
          error instanceof S3ServiceException &&
          error.$metadata.httpStatusCode === HTTP_INSUFFICIENT_STORAGE;
        throw isFull ? new CatalogueError('server_storage_full') : error;
      } finally {
        stream?.destroy();
      }
    },

    async openFile(key) {
      try {
        const output = await client.send(
          new GetObjectCommand({ Bucket: settings.bucket, Key: key }),
        );
        // The SDK's type also covers browsers; in Node, `Body` is always a `Readable`.
        return { stream: output.Body as Readable, sizeBytes: Number(output.ContentLength) };
      } catch (error) {
        if (error instanceof NoSuchKey) {
          return null;
        }
        throw error;
      }
    },
  };
}
