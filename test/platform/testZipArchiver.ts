import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { zipSync, type Zippable } from 'fflate';
import type { ZipArchiver } from '../../src/platform/storage';
import type { TestFileSystem } from './testFileSystem';

export function createTestZipArchiver(files: TestFileSystem): ZipArchiver {
  return {
    async zipDirectory(sourceDirectory, zipPath, onProgress) {
      const entryNames = readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' }).filter(
        entryName => statSync(join(sourceDirectory, entryName)).isFile(),
      );
      const entries: Zippable = {};
      entryNames.forEach((entryName, index) => {
        entries[entryName] = readFileSync(join(sourceDirectory, entryName));
        onProgress((index + 1) / entryNames.length);
      });
      await files.writeFile(zipPath, zipSync(entries, { level: 1 }));
    },
  };
}
