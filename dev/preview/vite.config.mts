import path from 'node:path';
import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../..');

// The UI libraries ship their browser implementations as `*.web.js`, and JSX in `.js` files.
const EXTENSIONS = ['.web.mjs', '.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const MODULE_TYPES = { '.js': 'jsx' } as const;

const WORKLET_IMPORT = /from ['"]react-native-(reanimated|worklets|gesture-handler)['"]/;
const WORKLET_SOURCES = [
  /^(?!.*\/node_modules\/).*\.tsx?$/,
  /\/react-native-(keyboard-controller|zoom-toolkit)\/.*\.js$/,
];

/** Reanimated finds a worklet's dependencies in the closure that its Babel plugin records. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: WORKLET_SOURCES, code: WORKLET_IMPORT },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          retainLines: true,
          parserOpts: { plugins: ['jsx', 'typescript'] },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return { code: result?.code ?? code, map: null };
      },
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: path.join(REPOSITORY_ROOT, 'node_modules/.vite'),
  plugins: [createWorkletsPlugin()],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  optimizeDeps: {
    // Pre-bundling would separate sqlite-wasm from its `.wasm` file.
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: {
      moduleTypes: MODULE_TYPES,
      plugins: [createWorkletsPlugin()],
      resolve: { extensions: EXTENSIONS },
    },
  },
  worker: { format: 'es' },
  build: {
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { moduleTypes: MODULE_TYPES, checks: { moduleLevelDirective: false } },
  },
}));
