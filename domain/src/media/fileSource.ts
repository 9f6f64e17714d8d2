/** Random access to a file, so that a check never loads all of it. */
export interface FileSource {
  sizeBytes: number;
  /** Returns at most `length` bytes, starting at `offset`. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

/** Returns one character per byte, so that a regular expression can match binary content. */
export async function readLatin1(
  file: FileSource,
  offset: number,
  length: number,
): Promise<string> {
  return String.fromCharCode(...(await file.readBytes(offset, length)));
}

/** The view always has `length` bytes; those past the end of the file are 0. */
export async function readDataView(
  file: FileSource,
  offset: number,
  length: number,
): Promise<DataView> {
  const bytes = new Uint8Array(length);
  bytes.set(await file.readBytes(offset, length));
  return new DataView(bytes.buffer);
}
