/**
 * Every path is absolute, with no `file://` prefix and no percent-encoding. The base directories
 * can change between launches, so persist only paths that are relative to them.
 */
export interface FileSystem {
  /** Private, persistent and excluded from the OS's cloud backup. */
  dataDirectory: string;
  /** Private, and purged by the OS when space is low. Files to share must be inside it. */
  temporaryDirectory: string;
  /** Creates missing parent directories too. */
  createDirectory(path: string): Promise<void>;
  /** Returns the entry names, or `[]` when the directory is missing. */
  listDirectory(path: string): Promise<string[]>;
  hasFile(path: string): Promise<boolean>;
  getFileSize(path: string): Promise<number>;
  /** Returns the SHA-256 in lower-case hex, without loading the file into JavaScript memory. */
  hashFile(path: string): Promise<string>;
  /** Returns at most `length` bytes, starting at `offset`. */
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array>;
  writeText(path: string, text: string): Promise<void>;
  appendText(path: string, text: string): Promise<void>;
  /** Replaces an existing destination. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Replaces an existing destination. On a phone, it also flushes the file to disk. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing path is ignored. */
  deletePath(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
  /** Returns a URI that `<Image>` can display. */
  getFileUri(path: string): Promise<string>;
}

/** The keychain on iOS and the keystore on Android. */
export interface SecureStorage {
  /** Resolves `null` for a missing entry. A rejection means that the storage is unavailable. */
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

export interface ZipArchiver {
  /** Archives the contents of `sourceDirectory`. `onProgress` receives a fraction from 0 to 1. */
  zipDirectory(
    sourceDirectory: string,
    zipPath: string,
    onProgress: (fraction: number) => void,
    signal?: AbortSignal,
  ): Promise<void>;
}
