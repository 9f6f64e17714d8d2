/** Builds both release bundles, checks their sources and compiles them to Hermes bytecode. */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';
import {
  createOutputDirectory,
  getPackageDirectory,
  PLATFORM_NAMES,
  PROJECT_ROOT,
  runReactNativeScript,
  type PlatformName,
} from './reactNativeTools';

const TOOLING_PATH_PATTERN = /^(bench|dev|test)[/\\]/;

const HERMESC_PATH_BY_HOST: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

function printFileSize(path: string): void {
  console.log(`${relative(PROJECT_ROOT, path)}: ${(statSync(path).size / 1e6).toFixed(1)} MB`);
}

function buildBundle(platformName: PlatformName): string {
  const outputDirectory = createOutputDirectory('bundle', platformName);
  const bundlePath = join(outputDirectory, 'index.bundle');
  runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platformName}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in the Gradle and Xcode builds, which leave optimisation to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  printFileSize(bundlePath);
  return bundlePath;
}

function assertNoToolingSources(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const toolingSources = sources
    .map(source => relative(PROJECT_ROOT, source))
    .filter(source => TOOLING_PATH_PATTERN.test(source));
  if (toolingSources.length > 0) {
    throw new Error(`${sourceMapPath} lists development files: ${toolingSources.join(', ')}`);
  }
}

function compileBundle(bundlePath: string): void {
  const host = `${process.platform}-${process.arch}`;
  const hermescPath = HERMESC_PATH_BY_HOST[host];
  if (!hermescPath) {
    console.warn(`Bytecode was not compiled: hermes-compiler has no binary for ${host}.`);
    return;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  const compilerPath = join(getPackageDirectory('hermes-compiler'), 'hermesc', hermescPath);
  execFileSync(compilerPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  printFileSize(bytecodePath);
}

for (const platformName of PLATFORM_NAMES) {
  const bundlePath = buildBundle(platformName);
  assertNoToolingSources(`${bundlePath}.map`);
  compileBundle(bundlePath);
}
