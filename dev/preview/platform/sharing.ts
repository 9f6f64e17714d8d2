import type { Sharing } from '../../../src/platform/system';
import { recordSystemRequest } from '../device/deviceState';
import { getBaseName, readFile, TEMPORARY_DIRECTORY } from './opfs';

async function startBrowserDownload(path: string, mimeType: string): Promise<void> {
  const file = await readFile(path);
  // The bytes are copied because the app may delete the file before the download completes.
  const copy = new Blob([await file.arrayBuffer()], { type: mimeType });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(copy);
  link.download = file.name;
  link.click();
}

export const sharing: Sharing = {
  async shareFile({ path, mimeType }) {
    if (!path.startsWith(`${TEMPORARY_DIRECTORY}/`)) {
      throw new Error(`shareFile requires a path inside ${TEMPORARY_DIRECTORY}: ${path}`);
    }
    await startBrowserDownload(path, mimeType);
    recordSystemRequest({ kind: 'shareFile', content: getBaseName(path) });
  },

  shareText: async text => recordSystemRequest({ kind: 'shareText', content: text }),

  async openFile({ path, mimeType, title }) {
    await startBrowserDownload(path, mimeType);
    recordSystemRequest({ kind: 'openFile', content: title });
    return true;
  },

  async openDirections(address) {
    recordSystemRequest({ kind: 'openDirections', content: address });
    return true;
  },
};
