import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** Unpacks a backup into `outputDirectory` with the system's `unzip`. */
export function unpackBackup(zipPath: string, outputDirectory: string) {
  execFileSync('unzip', ['-q', zipPath, '-d', outputDirectory]);
  const readFile = (path: string) => readFileSync(join(outputDirectory, path));
  return {
    filePaths: readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
      .filter(path => statSync(join(outputDirectory, path)).isFile())
      .sort(),
    casesJson: JSON.parse(readFile('cases.json').toString()),
    readFile,
    /** Returns the paths that `sha256sum` accepts, and throws if it rejects any line. */
    verifyChecksums: () =>
      execFileSync('sha256sum', ['--check', '--strict', 'SHA256SUMS'], {
        cwd: outputDirectory,
        encoding: 'utf8',
      })
        .trim()
        .split('\n')
        .map(line => line.slice(0, line.lastIndexOf(':')))
        .sort(),
  };
}
