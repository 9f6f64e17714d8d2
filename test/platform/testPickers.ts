import { extname } from 'node:path';
import type { PickedFile, Pickers } from '../../src/platform/capture';
import type { TestFileSystem } from './testFileSystem';

/** A file on the phone. The picker reports `null` for an omitted `fileName` or `mimeType`. */
interface PickableFile {
  content: Uint8Array | string;
  fileName?: string | null;
  mimeType?: string | null;
}

/** A picker that opens with nothing queued is cancelled. */
interface TestPickers extends Pickers {
  queuePhotos(photos: PickableFile[]): void;
  queueDocument(file: PickableFile): void;
}

export function createTestPickers(files: TestFileSystem): TestPickers {
  const photoSelections: PickableFile[][] = [];
  const documentSelections: PickableFile[] = [];

  async function writeCopy(file: PickableFile): Promise<PickedFile> {
    const { content, fileName = null, mimeType = null } = file;
    const path = await files.writeTemporaryFile(content, extname(fileName ?? ''));
    return { path, fileName, mimeType };
  }

  return {
    pickPhotos: () => Promise.all((photoSelections.shift() ?? []).map(writeCopy)),
    async pickDocument() {
      const file = documentSelections.shift();
      return file ? writeCopy(file) : null;
    },
    queuePhotos: photos => photoSelections.push(photos),
    queueDocument: file => documentSelections.push(file),
  };
}
