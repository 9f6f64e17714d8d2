import type { Readable } from 'node:stream';

export interface StoredFile {
  /** The caller must read it to the end or destroy it. */
  stream: Readable;
  sizeBytes: number;
}

export interface MediaStorage {
  /** A local directory for files that are not stored yet. */
  temporaryDirectory: string;
  /**
   * Stores the file at `temporaryPath`, which is under `temporaryDirectory` and may be moved.
   * Resolves once the file is durable. A reader never sees part of a file.
   */
  storeFile(key: string, temporaryPath: string): Promise<void>;
  /** Resolves to `null` if nothing is stored under `key`. */
  openFile(key: string): Promise<StoredFile | null>;
}

/** The two-character prefix keeps each directory small. */
function getHashPath(sha256: string): string {
  return `${sha256.slice(0, 2)}/${sha256}`;
}

/** Keys derive from content, so no upload can replace a stored file with different bytes. */
export function getMediaKey(firmId: string, sha256: string): string {
  return `${firmId}/originals/${getHashPath(sha256)}`;
}

/** `sha256` is the hash of the original. */
export function getThumbnailKey(firmId: string, sha256: string): string {
  return `${firmId}/thumbnails/${getHashPath(sha256)}`;
}
