// Usage: node build.mjs [OUTPUT_DIRECTORY]. Plain JavaScript, because a host does not install tsx.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';

const serverDirectory = import.meta.dirname;
const manifest = JSON.parse(readFileSync(path.join(serverDirectory, 'package.json'), 'utf8'));

// The domain workspace is TypeScript source, so it is bundled. Other packages load from
// node_modules, beside their fonts and native binaries.
const installedPackages = Object.keys(manifest.dependencies).filter(
  name => name !== '@jurat/domain',
);

buildSync({
  absWorkingDir: serverDirectory,
  entryPoints: { main: 'src/main.ts', admin: 'src/admin/main.ts' },
  outdir: process.argv[2] ?? 'dist',
  tsconfig: 'tsconfig.json',
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  external: [manifest.name, ...installedPackages],
  logLevel: 'info',
});
