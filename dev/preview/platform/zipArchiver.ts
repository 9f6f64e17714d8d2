import { zipSync, type Zippable } from 'fflate';
import type { ZipArchiver } from '../../../src/platform/storage';
import { openDirectory, readFile, writeFile } from './opfs';

async function listFilePaths(directoryPath: string): Promise<string[]> {
  const filePaths: string[] = [];
  for await (const [name, handle] of await openDirectory(directoryPath)) {
    const path = `${directoryPath}/${name}`;
    filePaths.push(...(handle.kind === 'file' ? [path] : await listFilePaths(path)));
  }
  return filePaths;
}

export const zipArchiver: ZipArchiver = {
  async zipDirectory(sourceDirectory, zipPath, onProgress) {
    const filePaths = await listFilePaths(sourceDirectory);
    const entries: Zippable = {};
    for (const [index, path] of filePaths.entries()) {
      const file = await readFile(path);
      entries[path.slice(sourceDirectory.length + 1)] = new Uint8Array(await file.arrayBuffer());
      onProgress((index + 1) / filePaths.length);
    }
    // Compression would block the page, and JPEGs do not shrink.
    const archive = zipSync(entries, { level: 0 });
    await writeFile(zipPath, new Blob([new Uint8Array(archive)]));
  },
};
