import { fork } from 'node:child_process';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { API_PROXY_PATH } from './devApi';
import { exitWithError } from './exitWithError';
import { startDevApi } from './startDevApi';

const METRO_PORT = process.env.RCT_METRO_PORT || '8081';

async function startPreview(apiUrl: string): Promise<string> {
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: path.join(__dirname, 'preview/vite.config.mts'),
    clearScreen: false,
    server: {
      proxy: {
        [`${API_PROXY_PATH}/`]: {
          target: apiUrl,
          rewrite: url => url.slice(API_PROXY_PATH.length),
        },
      },
    },
  });
  await server.listen();
  return `http://localhost:${(server.httpServer?.address() as AddressInfo).port}`;
}

/** The preview and the API keep running if Metro cannot start. */
function startMetro(): string {
  const cliPath = path.resolve(__dirname, '../node_modules/react-native/cli.js');
  const metro = fork(cliPath, ['start', '--no-interactive', '--port', METRO_PORT], {
    execArgv: [],
  });
  process.on('exit', () => metro.kill());
  return `http://localhost:${METRO_PORT}`;
}

async function main(): Promise<void> {
  const apiUrl = await startDevApi();
  const previewUrl = await startPreview(apiUrl);
  const metroUrl = startMetro();
  console.log(`Preview: ${previewUrl}\nAPI:     ${apiUrl}\nMetro:   ${metroUrl}`);
}

main().catch(exitWithError);
