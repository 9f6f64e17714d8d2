import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';

export const PLATFORM_NAMES = ['android', 'ios'] as const;
export type PlatformName = (typeof PLATFORM_NAMES)[number];

export const PROJECT_ROOT = dirname(__dirname);

export function getPackageDirectory(packageName: string): string {
  return join(PROJECT_ROOT, 'node_modules', packageName);
}

/** Creates an empty `dist/NAME/PLATFORM` and returns its path. */
export function createOutputDirectory(name: string, platformName: PlatformName): string {
  const outputDirectory = join(PROJECT_ROOT, 'dist', name, platformName);
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  return outputDirectory;
}

/** Runs a script of the react-native package and returns its stdout. Throws if it fails. */
export function runReactNativeScript(scriptPath: string, scriptArguments: string[]): string {
  return execFileSync(
    process.execPath,
    [join(getPackageDirectory('react-native'), scriptPath), ...scriptArguments],
    { cwd: PROJECT_ROOT, encoding: 'utf8' },
  );
}
