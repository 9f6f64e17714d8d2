/** Runs the two steps of a native build that need no SDK: autolinking and codegen. */
import { readdirSync } from 'node:fs';
import { dependencies } from '../package.json';
import {
  createOutputDirectory,
  getPackageDirectory,
  PLATFORM_NAMES,
  PROJECT_ROOT,
  runReactNativeScript,
  type PlatformName,
} from './reactNativeTools';

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Partial<Record<PlatformName, object | null>> }>;
}

const projectConfig: AutolinkingConfig = require('../react-native.config');
const resolvedConfig: AutolinkingConfig = JSON.parse(runReactNativeScript('cli.js', ['config']));

function hasNativeCode(packageName: string, platformName: PlatformName): boolean {
  const entryNames = readdirSync(getPackageDirectory(packageName));
  return platformName === 'android'
    ? entryNames.includes('android')
    : entryNames.some(entryName => entryName.endsWith('.podspec'));
}

function checkAutolinking(platformName: PlatformName): void {
  const nativePackages = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name, platformName),
  );
  const disabledPackages = nativePackages.filter(
    name => projectConfig.dependencies[name]?.platforms[platformName] === null,
  );
  const expectedPackages = nativePackages.filter(name => !disabledPackages.includes(name));
  const missingPackages = expectedPackages.filter(
    name => !resolvedConfig.dependencies[name]?.platforms[platformName],
  );
  if (missingPackages.length > 0) {
    throw new Error(`Autolinking for ${platformName} did not find ${missingPackages.join(', ')}`);
  }
  console.log(`${platformName}: autolinking found all ${expectedPackages.length} native packages`);
  for (const name of disabledPackages) {
    console.log(`${platformName}: react-native.config.js disables ${name}`);
  }
}

function checkCodegen(platformName: PlatformName): void {
  const outputDirectory = createOutputDirectory('codegen', platformName);
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${PROJECT_ROOT}`,
    `--targetPlatform=${platformName}`,
    `--outputPath=${outputDirectory}`,
    // Otherwise React Native's own specs are written into node_modules.
    '--forceOutputPath',
  ]);
  const entries = readdirSync(outputDirectory, { recursive: true, withFileTypes: true });
  const fileCount = entries.filter(entry => entry.isFile()).length;
  if (fileCount === 0) {
    throw new Error(`Codegen for ${platformName} wrote no files to ${outputDirectory}`);
  }
  console.log(`${platformName}: codegen wrote ${fileCount} files`);
}

for (const platformName of PLATFORM_NAMES) {
  checkAutolinking(platformName);
  checkCodegen(platformName);
}
