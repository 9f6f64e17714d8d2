import { readFile } from 'node:fs/promises';
import type { FileSystem } from '../../src/platform/storage';
import type { Sharing } from '../../src/platform/system';

interface SharedFile {
  path: string;
  mimeType: string;
  /** Read when the file was shared, because the app may delete it afterwards. */
  content: Buffer;
}

interface TestSharing extends Sharing {
  sharedFiles: SharedFile[];
  sharedTexts: string[];
  openedFiles: (SharedFile & { title: string })[];
  openedAddresses: string[];
  hasFileViewer: boolean;
  hasMapsApp: boolean;
}

export function createTestSharing({ temporaryDirectory }: FileSystem): TestSharing {
  const sharing: TestSharing = {
    async shareFile(file) {
      if (!file.path.startsWith(temporaryDirectory)) {
        throw new Error(`shareFile path is outside temporaryDirectory: ${file.path}`);
      }
      sharing.sharedFiles.push({ ...file, content: await readFile(file.path) });
    },
    async shareText(text) {
      sharing.sharedTexts.push(text);
    },
    async openFile(file) {
      sharing.openedFiles.push({ ...file, content: await readFile(file.path) });
      return sharing.hasFileViewer;
    },
    async openDirections(address) {
      sharing.openedAddresses.push(address);
      return sharing.hasMapsApp;
    },
    sharedFiles: [],
    sharedTexts: [],
    openedFiles: [],
    openedAddresses: [],
    hasFileViewer: true,
    hasMapsApp: true,
  };
  return sharing;
}
